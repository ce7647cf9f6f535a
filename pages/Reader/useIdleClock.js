import {useState} from 'react';
import {MINUTE} from '../../contract/limits';
import {serverNow} from '../../data/serverClock';

const IDLE_MS = 30 * MINUTE;

/** Knows when the reader will have gone 30 minutes without a touch or scroll. */
export default function useIdleClock() {
  const [clock] = useState(() => {
    let touchedAt = serverNow();
    return {
      touch() {
        touchedAt = serverNow();
      },
      idleAt: () => touchedAt + IDLE_MS,
    };
  });
  return clock;
}
