import {useMemo} from 'react';
import {shownState} from '../../contract/timer';
import {replay} from '../../logic/progress';
import {serverNow} from '../serverClock';
import {eventsOf, useQueue} from './queue';
import {selectReading, useReadings} from './readings';

/**
 * This member's progress on a mission, queued events included. Its `state` is
 * 'willSync' until the server has accepted Complete.
 */
export default function useMyProgress(missionId) {
  const confirmed = useReadings(
    (state) => selectReading(state, missionId).progress,
  );
  const events = useQueue((state) => state.events);

  return useMemo(() => {
    const progress = replay(confirmed, eventsOf(events, missionId));
    const willSync =
      progress.state === 'finished' && confirmed.state !== 'finished';
    return {
      progress,
      state: willSync ? 'willSync' : shownState(progress, serverNow()),
    };
  }, [confirmed, events, missionId]);
}
