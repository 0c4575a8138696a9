import type { Page, UnreadCount, UserNotification } from '@ramal/core';
import {
  infiniteQueryOptions,
  queryOptions,
  skipToken,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { AppServices } from '../appServices';
import { getReplacementKey } from '../notifications/notificationKeys';
import {
  compareNewestFirst,
  CURSOR_PAGING_OPTIONS,
  flattenPages,
  removeItem,
  upsertItem,
} from './pages';
import { replaceData, updateQueries } from './patchQueries';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'] as const;
export const UNREAD_COUNT_QUERY_KEY = ['unreadCount'] as const;

/** A page that new notifications have grown past this is fetched again. */
const MAX_PAGE_SIZE = 200;

type NotificationPages = InfiniteData<Page<UserNotification>>;

export function getNotificationListQuery(services: AppServices) {
  return infiniteQueryOptions({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      services.notifications.listNotifications({
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGING_OPTIONS,
  });
}

/** Never fetched: sync batches and the mark-as-read responses carry the count. */
export const UNREAD_COUNT_QUERY = queryOptions<UnreadCount>({
  queryKey: UNREAD_COUNT_QUERY_KEY,
  queryFn: skipToken,
});

export function cacheUnreadCount(
  queryClient: QueryClient,
  unread: UnreadCount,
): void {
  queryClient.setQueryData<UnreadCount>(UNREAD_COUNT_QUERY_KEY, cached =>
    cached && cached.version > unread.version ? cached : unread,
  );
}

export function listCachedNotifications(
  queryClient: QueryClient,
): UserNotification[] {
  const data = queryClient.getQueryData<NotificationPages>(
    NOTIFICATIONS_QUERY_KEY,
  );
  return data ? flattenPages(data) : [];
}

function storeInPages(
  data: NotificationPages,
  notification: UserNotification,
): NotificationPages {
  const key = getReplacementKey(notification);
  const cached = flattenPages(data).find(
    item => getReplacementKey(item) === key,
  );
  const isOutdated =
    cached?.id === notification.id
      ? cached.read
      : cached && compareNewestFirst(cached, notification) < 0;
  if (isOutdated) {
    return data;
  }
  const remainingData = cached ? removeItem(data, cached.id) : data;
  return upsertItem(remainingData, notification, compareNewestFirst);
}

/** Stores `notification` in the cached list. An older copy never replaces a newer one. */
export function cacheNotification(
  queryClient: QueryClient,
  notification: UserNotification,
): void {
  updateQueries(queryClient, NOTIFICATIONS_QUERY_KEY, query => {
    const data = queryClient.getQueryData<NotificationPages>(query.queryKey);
    if (data) {
      replaceData(queryClient, query, storeInPages(data, notification));
    }
    if (data?.pages.some(page => page.items.length > MAX_PAGE_SIZE)) {
      query.invalidate();
    }
  });
}
