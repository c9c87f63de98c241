import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_INTERVAL_MINUTES = 15;

// The system penalizes an app that does not call `finish`, also after a failure or a timeout.
async function runTask(task, taskId) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundFetch = {
  /** Resolves to false when the user or a device policy has disabled background refresh. */
  start(task) {
    const config = {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    };
    return BackgroundFetch.configure(
      config,
      (taskId) => runTask(task, taskId),
      (taskId) => BackgroundFetch.finish(taskId),
    ).then(
      () => true,
      () => false,
    );
  },

  /** Android only: runs `task` while the app is terminated. */
  registerHeadlessTask(task) {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout: hasTimedOut }) => {
      if (hasTimedOut) {
        BackgroundFetch.finish(taskId);
      } else {
        await runTask(task, taskId);
      }
    });
  },
};
