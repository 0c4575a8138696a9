import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getLiveConnection } from '../services/sync/liveConnection';
import { startPolling } from '../services/sync/polling';
import { logError } from '../utils/logError';
import { useIsInForeground } from './useIsInForeground';
import { useNotificationSettings } from './useNotificationSettings';
import { usePlatform, useRuntime } from './useRuntime';
import { useSession } from './useSession';

/** Applies the Stay connected setting. There is no cleanup, because the service outlives the screens. */
function useForegroundService(): void {
  const { t } = useTranslation();
  const { foregroundService } = usePlatform();
  const { permission, preferences } = useNotificationSettings();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!foregroundService || !isInForeground || !permission || !preferences) {
      return;
    }
    if (permission === 'granted' && preferences.staysConnected) {
      const content = {
        title: t('notifications.service.title'),
        body: t('notifications.service.body'),
        channel: { id: 'connection', name: t('notifications.stayConnected') },
      };
      foregroundService.start(content).catch(logError);
    } else {
      foregroundService.stop().catch(logError);
    }
  }, [foregroundService, isInForeground, permission, preferences, t]);
}

/** Keeps the session's data current in the foreground, and schedules the background work. */
export function useLiveUpdates(): void {
  const runtime = useRuntime();
  const session = useSession();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) {
      return;
    }
    const releaseConnection = getLiveConnection(session, runtime).acquire(
      'screens',
    );
    const stopPolling = startPolling(session, runtime);
    return () => {
      releaseConnection();
      stopPolling();
    };
  }, [isInForeground, runtime, session]);

  useEffect(() => {
    runtime.platform.backgroundRefresh.start().catch(logError);
  }, [runtime]);

  useForegroundService();
}
