import type { notificationRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { createNotFoundError } from '../network/scope';
import { markNotificationsRead } from './markRead';
import {
  getUnreadCount,
  listNotifications,
  loadNotifications,
} from './notificationQueries';

export const notificationHandlers: Handlers<typeof notificationRoutes> = {
  listNotifications: ({ context, user, query }) =>
    listNotifications(context.db, user.id, query),
  async markNotificationRead({ context, user, params }) {
    const [notification] = await loadNotifications(context.db, [
      { userId: user.id, notificationId: params.id },
    ]);
    if (!notification) {
      throw createNotFoundError();
    }
    await markNotificationsRead(context, user, notification.id);
    return getUnreadCount(context.db, user.id);
  },
  async markAllNotificationsRead({ context, user }) {
    await markNotificationsRead(context, user);
    return getUnreadCount(context.db, user.id);
  },
};
