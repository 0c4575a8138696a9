import { z } from 'zod';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields';
import { notificationContentSchema } from './notificationContent';
import { defineRoutes, ROLES } from './route';

/** A notification changes once, from unread to read, so a read copy is always the newer one. */
export const notificationSchema = z
  .object({
    id: idSchema,
    /** Null on a notice to the whole network. */
    user_id: idSchema.nullable(),
    read: z.boolean(),
    created_at: timestampSchema,
  })
  .and(notificationContentSchema);
export type UserNotification = z.output<typeof notificationSchema>;

export const unreadCountSchema = z.object({
  count: z.int(),
  /** Of two counts, the one with the higher version is newer. */
  version: z.int(),
});
export type UnreadCount = z.output<typeof unreadCountSchema>;

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    access: ROLES,
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: ROLES,
    params: idParamsSchema,
    response: unreadCountSchema,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Mark every notification as read',
    access: ROLES,
    response: unreadCountSchema,
  },
});
