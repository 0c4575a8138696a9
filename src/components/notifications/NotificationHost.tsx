/** Connects the signed-in screens to notifications: the permission, presses and in-app announcements. */

import { notificationSchema } from '@ramal/core';
import { useEffect } from 'react';
import {
  useNotificationCenter,
  useOpenNotification,
  usePlatform,
} from '../../hooks';
import { parseJson } from '../../utils/json';
import { useSnackbar } from '../common';
import { PermissionSheet } from './PermissionSheet';

/** Must be rendered after the navigator, because the press that launched the app is delivered at once. */
export function NotificationHost() {
  const { notifier } = usePlatform();
  const { subscribeToFallback } = useNotificationCenter();
  const openNotification = useOpenNotification();
  const showSnackbar = useSnackbar();

  useEffect(
    () =>
      notifier.subscribeToPresses(data => {
        const result = notificationSchema.safeParse(
          parseJson(data.notification ?? null),
        );
        if (result.success) {
          openNotification(result.data);
        }
      }),
    [notifier, openNotification],
  );

  useEffect(
    () => subscribeToFallback(({ title }) => showSnackbar(title)),
    [showSnackbar, subscribeToFallback],
  );

  return <PermissionSheet />;
}
