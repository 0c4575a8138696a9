/** Opens Notifications, and shows the unread count. */

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../hooks';
import { IconButton } from '../common';

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      count={useUnreadCount()}
      onPress={() => navigation.navigate('Notifications')}
      testID="notification-bell"
    />
  );
}
