import {withoutKey} from '../logic/records';
import {verseKey} from '../logic/verses';
import {serverNow} from './serverClock';
import {createStoredState} from './storedState';

// Kept by verse, so that a highlight shows in every room that reads it.
const useHighlights = createStoredState('highlights', {byVerse: {}});

export const useIsHighlighted = (verse) =>
  useHighlights(({byVerse}) => verseKey(verse) in byVerse);

export function toggleHighlight(verse, missionId) {
  const key = verseKey(verse);
  useHighlights.update(({byVerse}) => ({
    byVerse:
      key in byVerse
        ? withoutKey(byVerse, key)
        : {...byVerse, [key]: {missionId, createdAt: serverNow()}},
  }));
}
