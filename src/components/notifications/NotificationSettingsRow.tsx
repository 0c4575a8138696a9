/** Profile's entry to the notification settings. */

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useNotificationSettings } from '../../hooks';
import { MenuRow } from '../common';

export function NotificationSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useNotificationSettings();
  const state = permission === 'granted' ? 'on' : 'off';
  return (
    <MenuRow
      icon={Bell}
      label={t('notifications.title')}
      value={permission && t(`notifications.settings.${state}`)}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
