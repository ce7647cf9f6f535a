import {useEffect, useEffectEvent} from 'react';
import {SECOND} from '../../contract/limits';
import {reportCrash} from '../../data/device/crashReports';
import {keepScreenAwake} from '../../data/device/keepAwake';
import {serverNow} from '../../data/serverClock';
import {noteStillReading, pauseRunningSession} from '../../data/timer/queue';
import useOnScreen from '../parts/useOnScreen';

const CHECK_MS = 5 * SECOND;

/**
 * While the timer runs: keeps the screen awake, notes the moment in case the app
 * is killed, and pauses on leaving, in the background and when idle.
 */
export default function useAutoPause({mission, running, idleClock, onIdle}) {
  const watching = useOnScreen() && running;
  const reportIdle = useEffectEvent(onIdle);

  useEffect(() => {
    if (!watching) return undefined;
    const pause = () =>
      pauseRunningSession(Math.min(serverNow(), idleClock.idleAt())).catch(
        reportCrash,
      );

    function check() {
      if (serverNow() < idleClock.idleAt()) {
        noteStillReading(mission).catch(reportCrash);
      } else {
        pause().then(() => reportIdle());
      }
    }

    idleClock.restart();
    check();
    keepScreenAwake(true);
    const timer = setInterval(check, CHECK_MS);
    return () => {
      clearInterval(timer);
      keepScreenAwake(false);
      pause();
    };
  }, [watching, mission, idleClock]);
}
