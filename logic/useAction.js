import {useCallback, useInsertionEffect, useRef, useState} from 'react';

/**
 * Runs something that the user asked for, once at a time however often they
 * tap, and keeps its failure for the screen to show. `run` never changes.
 */
export default function useAction(action) {
  const [status, setStatus] = useState({busy: false, failure: null});
  const running = useRef(false);
  const latest = useRef(action);
  useInsertionEffect(() => {
    latest.current = action;
  });

  const run = useCallback(async (...args) => {
    if (running.current) return;
    running.current = true;
    setStatus({busy: true, failure: null});
    try {
      await latest.current(...args);
      setStatus({busy: false, failure: null});
    } catch (failure) {
      setStatus({busy: false, failure});
    } finally {
      running.current = false;
    }
  }, []);

  const clearFailure = () =>
    setStatus((now) => (now.failure ? {...now, failure: null} : now));

  return {...status, run, clearFailure};
}
