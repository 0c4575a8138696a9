/** The signed-in screens: the tabs, and every screen pushed over them. */

import { NotificationHost } from '../components/notifications';
import { SaleMonitor } from '../components/sales';
import { useLiveUpdates } from '../hooks';
import { MainStack } from './MainStack';
import { historyRoutes } from './routes/historyRoutes';
import { networkRoutes } from './routes/networkRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { saleRoutes } from './routes/saleRoutes';
import { TabNavigator } from './TabNavigator';

export function MainNavigator() {
  useLiveUpdates();
  return (
    <>
      <MainStack.Navigator screenOptions={{ headerShown: false }}>
        <MainStack.Screen name="Tabs" component={TabNavigator} />
        {historyRoutes}
        {networkRoutes}
        {notificationRoutes}
        {profileRoutes}
        {saleRoutes}
      </MainStack.Navigator>
      <SaleMonitor />
      <NotificationHost />
    </>
  );
}
