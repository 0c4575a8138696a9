import type {
  BackgroundRefresh,
  ForegroundService,
  Unsubscribe,
} from '../../src/platform';
import { device } from './deviceState';

export const backgroundRefresh: BackgroundRefresh = {
  registerTask(task) {
    device.backgroundTask = task;
  },
  async start() {
    device.isBackgroundRefreshStarted = true;
  },
  async stop() {
    device.isBackgroundRefreshStarted = false;
  },
};

export function createForegroundService(): ForegroundService {
  let startTask: (() => Unsubscribe) | undefined;
  let stopTask: Unsubscribe | undefined;

  return {
    registerTask(task) {
      startTask = task;
    },
    async start() {
      device.isForegroundServiceRunning = true;
      stopTask ??= startTask?.();
    },
    async stop() {
      device.isForegroundServiceRunning = false;
      stopTask?.();
      stopTask = undefined;
    },
  };
}
