import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';
import { useIsOnline, useRuntime } from './useRuntime';

/** Describes a query's `dataUpdatedAt`: relative while online, exact while offline. */
export function useLastSyncedText(updatedAtMs: number): string {
  const { t } = useTranslation();
  const { formatRelativeTime, formatTime, formatDateTime, getDay } =
    useFormatters();
  const syncedAt = useRuntime().clock.toServerTime(updatedAtMs);
  const isOnline = useIsOnline();
  const now = useNow();

  if (isOnline) {
    return t('app.synced', { relativeTime: formatRelativeTime(syncedAt, now) });
  }
  return getDay(syncedAt) === getDay(now)
    ? t('app.lastSyncedToday', { time: formatTime(syncedAt) })
    : t('app.lastSynced', {
        dateTime: formatDateTime(syncedAt, { dayStyle: 'short' }),
      });
}
