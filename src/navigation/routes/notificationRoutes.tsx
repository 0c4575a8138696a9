import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import { MainStack } from '../MainStack';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationRoutes = (
  <MainStack.Group>
    <MainStack.Screen name="Notifications" component={NotificationsScreen} />
    <MainStack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
  </MainStack.Group>
);
