/**
 * Lets `work` run once at a time. Calls made during a run share one further
 * run, so that each caller waits for work that began after it asked.
 */
export default function coalesce(work) {
  let running = null;
  let next = null;

  return function run() {
    if (!running) {
      running = work().finally(() => {
        running = null;
      });
      return running;
    }
    const runAgain = () => {
      next = null;
      return run();
    };
    next ??= running.then(runAgain, runAgain);
    return next;
  };
}
