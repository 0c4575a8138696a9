import { Platform as Device } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../types';

/** The shortest interval that Android and iOS accept. */
const REFRESH_INTERVAL_MINUTES = 15;

export function createBackgroundRefresh(): BackgroundRefresh {
  let registeredTask: (() => Promise<void>) | null = null;

  async function runTask(taskId: string): Promise<void> {
    try {
      await registeredTask?.();
    } finally {
      // The system throttles an app that leaves a task unfinished.
      BackgroundFetch.finish(taskId);
    }
  }

  return {
    registerTask(task) {
      registeredTask = task;
      BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
        if (timeout) {
          BackgroundFetch.finish(taskId);
        } else {
          await runTask(taskId);
        }
      });
    },
    async start() {
      // When the user restricts background work, iOS rejects `configure`.
      // Android accepts it, and runs the task once the restriction is lifted.
      const status = await BackgroundFetch.status();
      if (Device.OS === 'ios' && status !== BackgroundFetch.STATUS_AVAILABLE) {
        return;
      }
      await BackgroundFetch.configure(
        {
          minimumFetchInterval: REFRESH_INTERVAL_MINUTES,
          requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
          enableHeadless: true,
          startOnBoot: true,
          stopOnTerminate: false,
        },
        runTask,
        timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
      );
    },
    async stop() {
      await BackgroundFetch.stop();
    },
  };
}
