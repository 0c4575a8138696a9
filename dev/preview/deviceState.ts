/** The state of the simulated phone. Browser tests reach it as `window.device`. */

import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  SharedFile,
} from '../../src/platform';
import { parseJson } from '../../src/utils/json';
import { createStore, type Store } from '../../src/utils/store';

export interface Banner {
  title: string;
  body: string;
  onPress?: () => void;
}

/** A store that survives a reload, as a phone's settings survive an app restart. */
function createSetting<Value>(name: string, defaultValue: Value): Store<Value> {
  const key = `device:${name}`;
  const store = createStore(
    (parseJson(localStorage.getItem(key)) as Value | null) ?? defaultValue,
  );
  store.subscribe(() =>
    localStorage.setItem(key, JSON.stringify(store.getValue())),
  );
  return store;
}

export const device = {
  isAirplaneMode: createSetting('isAirplaneMode', false),
  notificationPermission: createSetting<NotificationPermission>(
    'notificationPermission',
    'undetermined',
  ),
  /** The press that launches the app after the next reload. */
  launchPress: createSetting<NotificationData | null>('launchPress', null),
  banner: createStore<Banner | null>(null),
  copiedTexts: [] as string[],
  sharedTexts: [] as string[],
  sharedFiles: [] as SharedFile[],
  notifications: [] as LocalNotification[],
  pressListeners: new Set<(data: NotificationData) => void>(),
  backgroundTask: null as (() => Promise<void>) | null,
  isBackgroundRefreshStarted: false,
  isForegroundServiceRunning: false,

  pressNotification({ data }: LocalNotification): void {
    device.banner.setValue(null);
    device.pressListeners.forEach(listener => listener(data));
  },

  async runBackgroundRefresh(): Promise<void> {
    if (device.isBackgroundRefreshStarted) {
      await device.backgroundTask?.();
    }
  },
};

declare global {
  interface Window {
    device: typeof device;
  }
}
