import { useQuery } from '@tanstack/react-query';
import { logError } from '../utils/logError';
import { usePlatform } from './useRuntime';
import { useSession } from './useSession';

const PERMISSION_QUERY_KEY = ['notificationPermission'];
const PREFERENCES_KEY = 'notificationPreferences';

interface NotificationPreferences {
  hasAnsweredPrompt: boolean;
  staysConnected: boolean;
}

const DEFAULT_PREFERENCES: NotificationPreferences = {
  hasAnsweredPrompt: false,
  staysConnected: false,
};

/** This device's notification settings. `permission` and `preferences` are undefined until read. */
export function useNotificationSettings() {
  const { pushChannel, notifier, foregroundService } = usePlatform();
  const { queryClient, storage } = useSession();
  // Read again whenever the app regains focus, as it does after the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushChannel.getPermission(),
  });
  const { data: preferences } = useQuery({
    queryKey: [PREFERENCES_KEY],
    queryFn: async () =>
      (await storage.getItem<NotificationPreferences>(PREFERENCES_KEY)) ??
      DEFAULT_PREFERENCES,
    staleTime: 'static',
  });

  function updatePreferences(changes: Partial<NotificationPreferences>): void {
    const updated = { ...DEFAULT_PREFERENCES, ...preferences, ...changes };
    queryClient.setQueryData([PREFERENCES_KEY], updated);
    storage.setItem(PREFERENCES_KEY, updated).catch(logError);
  }

  /** The system prompts only once. After a denial, only its settings can grant the permission. */
  async function enableNotifications(): Promise<void> {
    if (permission === 'denied') {
      await notifier.openSettings();
    } else {
      await notifier.requestPermission();
      await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    }
  }

  return {
    permission,
    preferences,
    canStayConnected: foregroundService !== null,
    updatePreferences,
    enableNotifications,
  };
}
