import {
  NOT_FOUND,
  OWN_RECORDS,
  SIGNED_IN,
  type AccessRows,
} from '../accessTable';

export const notifications: AccessRows<'notifications'> = {
  listNotifications: {
    expected: OWN_RECORDS,
    sendRequest: ({ api }) =>
      api.notifications.listNotifications({ query: {} }),
  },
  markNotificationRead: {
    expected: { ...NOT_FOUND, owner: 'ok' },
    async sendRequest({ api }, { server, owner }) {
      const { id } = await server.db
        .selectFrom('notifications')
        .select('id')
        .where('user_id', '=', owner.userId)
        .executeTakeFirstOrThrow();
      return api.notifications.markNotificationRead({ params: { id } });
    },
  },
  markAllNotificationsRead: {
    expected: SIGNED_IN,
    sendRequest: ({ api }) => api.notifications.markAllNotificationsRead(),
  },
};
