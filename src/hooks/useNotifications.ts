import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getNotificationCenter } from '../services/notifications/notificationCenter';
import {
  getNotificationListQuery,
  UNREAD_COUNT_QUERY,
} from '../services/queries/notifications';
import { flattenPages } from '../services/queries/pages';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRuntime } from './useRuntime';
import { useServices, useSession } from './useSession';

export function useNotificationCenter() {
  return getNotificationCenter(useSession(), useRuntime());
}

/** `data` holds every loaded page. While the calling screen is visible, nothing is announced. */
export function useNotifications() {
  const { watchList } = useNotificationCenter();
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible ? watchList() : undefined),
    [isVisible, watchList],
  );

  return useInfiniteQuery({
    ...getNotificationListQuery(useServices()),
    select: flattenPages,
  });
}

export function useUnreadCount(): number {
  return useQuery(UNREAD_COUNT_QUERY).data?.count ?? 0;
}

/** Suppresses the notifications with `watchKey` (see `getWatchKey`) while the calling screen is visible. */
export function useWatchedRecord(watchKey: string | undefined): void {
  const { watchRecord } = useNotificationCenter();
  const isVisible = useIsScreenVisible();
  useEffect(
    () => (isVisible && watchKey ? watchRecord(watchKey) : undefined),
    [isVisible, watchKey, watchRecord],
  );
}
