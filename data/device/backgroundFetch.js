import BackgroundFetch from 'react-native-background-fetch';
import {reportCrash} from './crashReports';

const SHORTEST_INTERVAL_MINUTES = 15;

// The system gives fewer turns to an app that leaves a task unfinished.
async function runTask(taskId, work) {
  try {
    await work();
  } catch (error) {
    reportCrash(error);
  }
  BackgroundFetch.finish(taskId);
}

/** Resolves false when the person has turned background refresh off (iOS). */
export function scheduleBackgroundWork(work) {
  return BackgroundFetch.configure(
    {
      minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    (taskId) => runTask(taskId, work),
    (taskId) => BackgroundFetch.finish(taskId),
  ).then(
    () => true,
    () => false,
  );
}

/** Android runs this work, with no screen, after the app has been closed. */
export function registerHeadlessWork(work) {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, work),
  );
}
