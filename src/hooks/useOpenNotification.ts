import type { UserNotification } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getNotificationAction } from '../navigation/notificationAction';
import { useNotificationCenter } from './useNotifications';
import { useAccount } from './useSession';

/** Returns a function that opens a notification's record and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { role } = useAccount();
  const { markAsRead } = useNotificationCenter();
  return useCallback(
    (notification: UserNotification) => {
      navigation.dispatch(getNotificationAction(notification, role));
      if (!notification.read) {
        // Offline, the record still opens and the notification stays unread.
        void Promise.allSettled([markAsRead(notification)]);
      }
    },
    [markAsRead, navigation, role],
  );
}
