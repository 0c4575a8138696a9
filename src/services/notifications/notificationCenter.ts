/** Announces a session's new notifications and marks them as read. */

import {
  formatMoney,
  type Account,
  type UnreadCount,
  type UserNotification,
} from '@ramal/core';
import type { Unsubscribe } from '../../platform';
import { logError } from '../../utils/logError';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { resolveLocale } from '../language';
import { ACCOUNT_QUERY_KEY } from '../queries/account';
import {
  cacheNotification,
  cacheUnreadCount,
  listCachedNotifications,
} from '../queries/notifications';
import type { Runtime } from '../runtime';
import { isRecordedSale } from '../sales/saleOrder';
import { getSaleTracker } from '../sales/saleTracker';
import type { Session } from '../session/session';
import { getReplacementKey, getWatchKey } from './notificationKeys';
import { formatNotification, type NotificationText } from './notificationText';

/** Of a longer backlog, only the newest are announced. The list has the rest. */
const MAX_ANNOUNCEMENTS_PER_BATCH = 5;

export interface NotificationCenter {
  /** Announces each unread notification once, and removes the read ones from the tray. */
  announceNotifications(notifications: UserNotification[]): Promise<void>;
  markAsRead(notification: UserNotification): Promise<void>;
  markAllRead(): Promise<void>;
  /** While a record is on screen, its notifications are marked as read instead of announced. */
  watchRecord(watchKey: string): Unsubscribe;
  /** While the list is on screen, nothing is announced. */
  watchList(): Unsubscribe;
  /** `listener` receives the announcements that the system has no permission to show. */
  subscribeToFallback(listener: (text: NotificationText) => void): Unsubscribe;
}

/** Android lets the user silence each channel separately. */
function getChannelId({ type }: UserNotification) {
  if (type.startsWith('operator_')) {
    return 'availability';
  }
  if (type.startsWith('request_')) {
    return 'requests';
  }
  return type.startsWith('sale_') ? 'sales' : 'balance';
}

function addToSet<Item>(items: Set<Item>, item: Item): Unsubscribe {
  items.add(item);
  return () => items.delete(item);
}

function createNotificationCenter(
  session: Session,
  { i18n, isOnline, platform }: Runtime,
): NotificationCenter {
  const { queryClient, services } = session;
  const handledIds = new Set<string>();
  const watchedKeys = new Set<string | null>();
  const fallbackListeners = new Set<(text: NotificationText) => void>();
  let isListWatched = false;

  /** The result screen can learn a sale's outcome before its notification arrives. */
  function wasWatched(notification: UserNotification): boolean {
    const watchKey = getWatchKey(notification);
    const trackedSales = getSaleTracker(session, isOnline).sales.getValue();
    return (
      watchedKeys.has(watchKey) ||
      trackedSales.some(
        ({ attempt, isOutcomeSeen }) =>
          isOutcomeSeen &&
          isRecordedSale(attempt) &&
          attempt.id === watchKey &&
          notification.type === `sale_${attempt.status}`,
      )
    );
  }

  async function removeFromTray(
    notifications: UserNotification[],
  ): Promise<void> {
    for (const notification of notifications) {
      await platform.notifier.cancelNotification(
        getReplacementKey(notification),
      );
    }
  }

  function applyReadState(
    notifications: UserNotification[],
    unread: UnreadCount,
  ): void {
    for (const notification of notifications) {
      cacheNotification(queryClient, { ...notification, read: true });
    }
    cacheUnreadCount(queryClient, unread);
    removeFromTray(notifications).catch(logError);
  }

  async function markAsRead(notification: UserNotification): Promise<void> {
    const unread = await services.notifications.markNotificationRead({
      params: { id: notification.id },
    });
    applyReadState([notification], unread);
  }

  async function showNotification(
    notification: UserNotification,
  ): Promise<void> {
    const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    if (!account || isListWatched) {
      return;
    }
    const locale = resolveLocale(i18n.language);
    const text = formatNotification(notification, {
      t: i18n.t,
      locale,
      formatMoney: amountMinor =>
        formatMoney(amountMinor, account.network, locale),
    });
    if ((await platform.pushChannel.getPermission()) !== 'granted') {
      fallbackListeners.forEach(listener => listener(text));
      return;
    }
    const channelId = getChannelId(notification);
    await session.showNotification({
      ...text,
      id: getReplacementKey(notification),
      channel: {
        id: channelId,
        name: i18n.t(`notifications.channels.${channelId}`),
      },
      data: { notification: JSON.stringify(notification) },
    });
  }

  return {
    async announceNotifications(notifications) {
      const watched: UserNotification[] = [];
      const unwatched: UserNotification[] = [];
      for (const notification of notifications) {
        if (!notification.read && !handledIds.has(notification.id)) {
          const group = wasWatched(notification) ? watched : unwatched;
          group.push(notification);
        }
        handledIds.add(notification.id);
      }
      await removeFromTray(notifications.filter(({ read }) => read));
      for (const notification of unwatched.slice(
        -MAX_ANNOUNCEMENTS_PER_BATCH,
      )) {
        await showNotification(notification);
      }
      // A failed request only leaves the notification unread.
      await Promise.allSettled(watched.map(markAsRead));
    },
    markAsRead,
    async markAllRead() {
      const notifications = listCachedNotifications(queryClient).filter(
        notification => !notification.read,
      );
      const unread = await services.notifications.markAllNotificationsRead();
      applyReadState(notifications, unread);
    },
    watchRecord: watchKey => addToSet(watchedKeys, watchKey),
    watchList() {
      isListWatched = true;
      return () => {
        isListWatched = false;
      };
    },
    subscribeToFallback: listener => addToSet(fallbackListeners, listener),
  };
}

export const getNotificationCenter = memoizeByKey(createNotificationCenter);
