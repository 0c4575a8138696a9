import { useQuery } from '@tanstack/react-query';
import { logError } from '../utils/logError';
import { usePlatform } from './useRuntime';
import { useSession } from './useSession';

const PERMISSION_QUERY_KEY = ['notificationPermission'];
const PREFERENCES_QUERY_KEY = ['notificationPreferences'];
const PROMPT_ANSWERED_KEY = 'hasAnsweredPrompt';
const STAY_CONNECTED_KEY = 'staysConnected';

interface NotificationPreferences {
  /** Lasts until sign-out. */
  hasAnsweredPrompt: boolean;
  /** Outlives a sign-out, like the permission, because the prompt that offers it does not return. */
  staysConnected: boolean;
}

/** This device's notification settings. `permission` and `preferences` are undefined until read. */
export function useNotificationSettings() {
  const { pushChannel, notifier, foregroundService, installationStorage } =
    usePlatform();
  const { queryClient, storage } = useSession();
  // Read again whenever the app regains focus, as it does after the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushChannel.getPermission(),
  });
  const { data: preferences } = useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: async (): Promise<NotificationPreferences> => ({
      hasAnsweredPrompt: (await storage.getItem(PROMPT_ANSWERED_KEY)) === true,
      staysConnected:
        (await installationStorage.getItem(STAY_CONNECTED_KEY)) === 'true',
    }),
    staleTime: 'static',
  });

  function updatePreferences(changes: Partial<NotificationPreferences>): void {
    if (!preferences) {
      return;
    }
    const updated = { ...preferences, ...changes };
    queryClient.setQueryData(PREFERENCES_QUERY_KEY, updated);
    Promise.all([
      storage.setItem(PROMPT_ANSWERED_KEY, updated.hasAnsweredPrompt),
      installationStorage.setItem(
        STAY_CONNECTED_KEY,
        String(updated.staysConnected),
      ),
    ]).catch(logError);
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
