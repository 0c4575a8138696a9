import type { SyncBatch, SyncSubscription } from '@ramal/core';
import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Unencrypted storage. Never holds tokens, passwords, PINs or PIN codes. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export const SECURE_STORE_KEYS = ['session', 'latestSaleCodes'] as const;

export type SecureStoreKey = (typeof SECURE_STORE_KEYS)[number];

/**
 * Encrypted storage that never leaves this device. A background task can read
 * it while the phone is locked, once it has been unlocked after booting.
 */
export interface SecureStore {
  getItem(key: SecureStoreKey): Promise<string | null>;
  setItem(key: SecureStoreKey, value: string): Promise<void>;
  removeItem(key: SecureStoreKey): Promise<void>;
  clear(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface SharedFile {
  /** `data:<media type>;base64,<content>` */
  dataUrl: string;
  /** Includes the extension, for example `history.xlsx`. */
  fileName: string;
}

/** The system share sheet. Both methods also resolve when the user cancels. */
export interface Share {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

/** Every date is a calendar day formatted as `YYYY-MM-DD`; bounds are inclusive. */
export interface DatePickerOptions {
  value: string;
  minDate?: string;
  maxDate?: string;
}

export interface CalendarProps extends DatePickerOptions {
  locale: string;
  accentColor: string;
  accessibilityLabel: string;
  onChange(date: string): void;
}

/** Android opens a system dialog; iOS has a view for the app to put in a sheet. */
export type DatePicker =
  | {
      presentation: 'dialog';
      /** Resolves to null when the user dismisses the dialog. */
      pickDate(options: DatePickerOptions): Promise<string | null>;
    }
  | { presentation: 'inline'; Calendar: ComponentType<CalendarProps> };

export interface Connectivity {
  /** Reports whether the API is reachable, once known and on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** An Android notification channel; `name` appears in the system settings. */
interface NotificationChannel {
  id: string;
  name: string;
}

export type NotificationData = Record<string, string>;

interface NotificationContent {
  title: string;
  body: string;
  channel: NotificationChannel;
}

export interface LocalNotification extends NotificationContent {
  /** Showing the same `id` again replaces the earlier notification. */
  id: string;
  /** Passed to the press listener. */
  data: NotificationData;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Reports presses in the foreground and the background. A press that arrives
   * with no listener, as on a cold start, is delivered to the next listener.
   * `data` is empty for the foreground service's notification.
   */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface PushHandler {
  /** Called for each connection, so that it resumes from the current cursor. */
  getSubscription(): SyncSubscription;
  /** Each event of a batch has a type and the changed record. A heartbeat is an empty batch. */
  onBatch(batch: SyncBatch): void;
  /** A connection did not last one heartbeat interval, or its token was rejected. The channel retries. */
  onConnectionFailure(): void;
}

/** Delivers the server's changes as they commit. */
export interface PushChannel {
  subscribe(handler: PushHandler): Unsubscribe;
  /** Whether notifications may be shown. Changes are delivered either way. */
  getPermission(): Promise<NotificationPermission>;
}

/** Periodic work that the system schedules, at most every 15 minutes. */
export interface BackgroundRefresh {
  /**
   * Call once from the entry module, outside React: Android runs `task` with no
   * component mounted. `task` has about 30 seconds and must not await a timer,
   * because Android pauses timers while the activity is in the background.
   */
  registerTask(task: () => Promise<void>): void;
  /** Call on every launch with a session: iOS holds a due refresh until then. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Keeps the process running behind an ongoing notification. */
export interface ForegroundService {
  /**
   * Call once from the entry module, outside React. `startTask` runs when the
   * service starts, and the function it returns runs when the service stops.
   */
  registerTask(startTask: () => Unsubscribe): void;
  /** Only allowed in the foreground. Calling it again updates the notification. */
  start(content: NotificationContent): Promise<void>;
  stop(): Promise<void>;
}

/** Everything the app needs from the device it runs on. */
export interface Platform {
  storage: KeyValueStorage;
  /** The phone's own settings. A sign-out keeps it, so it holds no user data. */
  installationStorage: KeyValueStorage;
  secureStore: SecureStore;
  clipboard: Clipboard;
  share: Share;
  datePicker: DatePicker;
  connectivity: Connectivity;
  notifier: Notifier;
  backgroundRefresh: BackgroundRefresh;
  /** Null on iOS, which has no foreground services. */
  foregroundService: ForegroundService | null;
  /** A BCP 47 tag, for example `es-CO`. */
  deviceLocale: string;
  /** The model, for example `samsung SM-A055M` or `iPhone`. */
  deviceName: string;
  appVersion: string;
  /** The API's `https://` address, with no trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  pushChannel: PushChannel;
}
