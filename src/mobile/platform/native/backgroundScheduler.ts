import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../adapters';

/** The shortest interval that either system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

const FETCH_CONFIG: BackgroundFetchConfig = {
  minimumFetchInterval: FETCH_INTERVAL_MINUTES,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/** `prepareTask` runs at each wake-up, before the registered task. */
export function createBackgroundFetchScheduler(
  prepareTask: () => Promise<void>,
): BackgroundScheduler {
  return {
    registerTask(task) {
      async function handleWakeUp(taskId: string, hasTimedOut: boolean): Promise<void> {
        try {
          if (hasTimedOut) return;
          await prepareTask();
          await task();
        } finally {
          // Both systems throttle an app that leaves a task unfinished.
          BackgroundFetch.finish(taskId);
        }
      }

      BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) => handleWakeUp(taskId, timeout));
      // Rejects on iOS while Background App Refresh is off; the app then syncs only when open.
      BackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => handleWakeUp(taskId, false),
        taskId => handleWakeUp(taskId, true),
      ).catch(() => {});
    },
  };
}
