import {DAY} from '../../contract/limits';
import {NOT_STARTED} from '../../contract/timer';
import {fromWire, isFurther} from '../../logic/progress';
import {filterValues} from '../../logic/records';
import {createStoredState} from '../storedState';

const KEEP_MS = 90 * DAY;
const UNREAD = {progress: NOT_STARTED, row: 0, sawLastVerse: false};

/**
 * By mission: the progress that the server has confirmed, and the place reached.
 * They are the reader's own, so they outlast a removal from the room.
 */
export const useReadings = createStoredState('readings', {byMission: {}});

export const selectReading = (state, missionId) =>
  state.byMission[missionId] ?? UNREAD;

export const readingOf = (missionId) =>
  selectReading(useReadings.getState(), missionId);

function changeReading(missionId, change) {
  const now = Date.now();
  useReadings.update(({byMission}) => ({
    byMission: {
      ...filterValues(byMission, ({usedAt}) => now - usedAt < KEEP_MS),
      [missionId]: {...readingOf(missionId), ...change, usedAt: now},
    },
  }));
}

/** Answers can overtake each other, so progress only ever moves forward. */
export function rememberProgress(missionId, wireProgress) {
  const progress = fromWire(wireProgress);
  if (isFurther(progress, readingOf(missionId).progress)) {
    changeReading(missionId, {progress});
  }
}

export const rememberPlace = (missionId, {row, atLastVerse}) =>
  changeReading(missionId, {row, ...(atLastVerse && {sawLastVerse: true})});
