import {useState} from 'react';
import {MINUTE} from '../../contract/limits';
import {serverNow} from '../../data/serverClock';

const IDLE_MS = 30 * MINUTE;

function createIdleClock() {
  let idleAt = 0;
  function restart() {
    idleAt = serverNow() + IDLE_MS;
  }
  return {
    restart,
    idleAt: () => idleAt,
    // A touch that wakes a sleeping device does not make the sleep count.
    touch() {
      if (serverNow() < idleAt) restart();
    },
  };
}

/** Knows when the reader will have gone 30 minutes without a touch or scroll. */
export default function useIdleClock() {
  return useState(createIdleClock)[0];
}
