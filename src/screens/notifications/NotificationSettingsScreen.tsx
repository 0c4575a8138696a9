/** This phone's notification permission and background options. */

import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import {
  MenuRow,
  Notice,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/common';
import {
  NotificationHint,
  StayConnectedRow,
} from '../../components/notifications';
import { useNotificationSettings, usePlatform } from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';

export function NotificationSettingsScreen({
  navigation,
}: MainScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const { notifier } = usePlatform();
  const { permission, preferences, canStayConnected, updatePreferences } =
    useNotificationSettings();
  const isGranted = permission === 'granted';
  const staysConnected = preferences?.staysConnected ?? false;
  const androidMode = staysConnected ? 'connected' : 'periodic';
  const backgroundMode = canStayConnected ? androidMode : 'systemScheduled';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('notifications.settings.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <NotificationHint />
      {isGranted && (
        <Notice
          tone={staysConnected ? 'success' : 'brand'}
          title={t('notifications.settings.enabled')}
          message={t(`notifications.settings.background.${backgroundMode}`)}
        />
      )}
      <RowGroup>
        {canStayConnected && (
          <StayConnectedRow
            value={staysConnected}
            onChange={value => updatePreferences({ staysConnected: value })}
            needsPermission={!isGranted}
          />
        )}
        <MenuRow
          icon={Settings}
          label={t('notifications.settings.system')}
          description={t('notifications.settings.systemHint')}
          onPress={notifier.openSettings}
        />
      </RowGroup>
    </Screen>
  );
}
