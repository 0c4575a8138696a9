/** Renders only while notifications are off. */

import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useNotificationSettings } from '../../hooks';
import { Notice } from '../common';

export function NotificationHint() {
  const { t } = useTranslation();
  const { permission, enableNotifications } = useNotificationSettings();
  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('notifications.offHint')}
      action={{
        label: t('notifications.turnOn'),
        onPress: enableNotifications,
      }}
      testID="notification-hint"
    />
  );
}
