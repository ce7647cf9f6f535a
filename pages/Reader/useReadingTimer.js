import {useState} from 'react';
import {markSeen, useRooms} from '../../data/rooms/store';
import {recordTimerEvent} from '../../data/timer/queue';
import {selectReading, useReadings} from '../../data/timer/readings';
import useMyProgress from '../../data/timer/useMyProgress';
import useLeaveGuard from '../parts/useLeaveGuard';
import useAutoPause from './useAutoPause';

/** The timer of the mission on screen: where it stands, and how to move it. */
export default function useReadingTimer({roomId, mission}, idleClock) {
  const {progress, state} = useMyProgress(mission.id);
  const [idled, setIdled] = useState(false);
  const sawLastVerse = useReadings(
    (readings) => selectReading(readings, mission.id).sawLastVerse,
  );
  const isCurrent = useRooms(
    ({byId}) => byId[roomId]?.currentMission?.id === mission.id,
  );
  const alone = useRooms(
    ({byId, seen}) =>
      byId[roomId]?.members.length === 1 && !seen[roomId].warnedAlone,
  );

  const ready = sawLastVerse && (state === 'reading' || state === 'paused');
  const movesOnAlone = isCurrent && alone;
  const guard = useLeaveGuard(ready);
  useAutoPause({
    mission,
    running: state === 'reading',
    idleClock,
    onIdle: () => setIdled(true),
  });

  async function send(action) {
    await recordTimerEvent(mission, action);
    setIdled(false);
    if (action !== 'complete') return;
    if (movesOnAlone) markSeen(roomId, {warnedAlone: true});
    guard.leave();
  }

  return {progress, state, idled, ready, isCurrent, movesOnAlone, guard, send};
}
