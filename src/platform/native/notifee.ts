// The only module that imports Notifee, which is no longer maintained.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform as Device, Linking } from 'react-native';
import type {
  ForegroundService,
  KeyValueStorage,
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifier,
} from '../types';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const SERVICE_NOTIFICATION_ID = 'foreground-service';
/** Android 13 made notifications a runtime permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#0C4A5E',
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default' },
};

async function getPermission(
  installationStorage: KeyValueStorage,
): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied = authorizationStatus === AuthorizationStatus.DENIED;
  // Android has no undetermined state: it starts denied from version 13, and granted before.
  if (Device.OS === 'android') {
    const isDeniedByDefault = Device.Version >= RUNTIME_PERMISSION_API_LEVEL;
    const flag = await installationStorage.getItem(PERMISSION_REQUESTED_KEY);
    if (flag === null && isDenied === isDeniedByDefault) {
      return 'undetermined';
    }
  }
  return isDenied ? 'denied' : 'granted';
}

function openSettings(): Promise<void> {
  // Notifee's method is a no-op on iOS.
  return Device.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/** Android parses titles and bodies as HTML, and they can quote user input. */
function escapeText(text: string): string {
  return Device.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function showNotification({
  id,
  title,
  body,
  data,
  channel,
}: LocalNotification): Promise<void> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel.id,
      showTimestamp: true,
      // The default style truncates the body to one line.
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  });
}

function getNotificationData({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, String(value)]),
  );
}

function createPressSubscriber(): Notifier['subscribeToPresses'] {
  const listeners = new Set<(data: NotificationData) => void>();
  let pendingPress: Notification | null = null;
  let isFirstSubscription = true;

  function deliverPendingPress(): void {
    if (pendingPress !== null && listeners.size > 0) {
      const data = getNotificationData(pendingPress);
      pendingPress = null;
      listeners.forEach(listener => listener(data));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      pendingPress = detail.notification;
      deliverPendingPress();
    }
  }

  async function deliverInitialPress(): Promise<void> {
    const initialPress = await notifee.getInitialNotification();
    pendingPress ??= initialPress?.notification ?? null;
    deliverPendingPress();
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    // iOS queues a press until JavaScript starts; Android can drop the event.
    if (isFirstSubscription && Device.OS === 'android') {
      void deliverInitialPress();
    } else {
      deliverPendingPress();
    }
    isFirstSubscription = false;
    return () => listeners.delete(listener);
  };
}

export function createNotifier(installationStorage: KeyValueStorage): Notifier {
  return {
    getPermission: () => getPermission(installationStorage),
    async requestPermission() {
      await notifee.requestPermission();
      await installationStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission(installationStorage);
    },
    openSettings,
    showNotification,
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToPresses: createPressSubscriber(),
  };
}

export function createForegroundService(): ForegroundService {
  let isStarted = false;
  /** A restart before Android has run the first task leaves two tasks running. */
  const taskResolvers: (() => void)[] = [];

  return {
    registerTask(startTask) {
      // The service, and JavaScript timers, run until this promise resolves.
      notifee.registerForegroundService(async () => {
        // Android starts the service asynchronously, possibly after `stop`.
        if (!isStarted) {
          return;
        }
        const stopTask = startTask();
        await new Promise<void>(resolve => taskResolvers.push(resolve));
        stopTask();
      });
    },
    async start({ title, body, channel }) {
      isStarted = true;
      await notifee.createChannel({
        ...channel,
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      await notifee.displayNotification({
        id: SERVICE_NOTIFICATION_ID,
        title: escapeText(title),
        body: escapeText(body),
        android: {
          ...ANDROID_DEFAULTS,
          channelId: channel.id,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
          autoCancel: false,
          ongoing: true,
        },
      });
    },
    async stop() {
      isStarted = false;
      taskResolvers.splice(0).forEach(resolve => resolve());
      await notifee.stopForegroundService();
    },
  };
}
