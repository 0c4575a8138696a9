import type { Notifier } from '../../src/platform';
import { device } from './deviceState';

const permission = device.notificationPermission;

export const notifier: Notifier = {
  getPermission: async () => permission.getValue(),
  async requestPermission() {
    if (permission.getValue() === 'undetermined') {
      permission.setValue('granted');
    }
    return permission.getValue();
  },
  async openSettings() {
    device.banner.setValue({
      title: 'System settings',
      body: 'A phone opens its notification settings here.',
    });
  },
  async showNotification(notification) {
    if (permission.getValue() !== 'granted') {
      return;
    }
    const otherNotifications = device.notifications.filter(
      ({ id }) => id !== notification.id,
    );
    device.notifications = [...otherNotifications, notification];
    device.banner.setValue({
      ...notification,
      onPress: () => device.pressNotification(notification),
    });
  },
  async cancelNotification(id) {
    device.notifications = device.notifications.filter(item => item.id !== id);
  },
  async cancelAllNotifications() {
    device.notifications = [];
    device.banner.setValue(null);
  },
  subscribeToPresses(listener) {
    const launchPress = device.launchPress.getValue();
    if (launchPress) {
      device.launchPress.setValue(null);
      listener(launchPress);
    }
    device.pressListeners.add(listener);
    return () => device.pressListeners.delete(listener);
  },
};
