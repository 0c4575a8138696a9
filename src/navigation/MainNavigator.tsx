/** The signed-in screens: the tabs, and every screen pushed over them. */

import { CatalogIndexer } from '../components/catalog';
import { NotificationHost } from '../components/notifications';
import { SaleMonitor } from '../components/sales';
import { useAccount, useLiveUpdates } from '../hooks';
import { MainStack } from './MainStack';
import { historyRoutes } from './routes/historyRoutes';
import { networkRoutes } from './routes/networkRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { saleRoutes } from './routes/saleRoutes';
import { TabNavigator } from './TabNavigator';

export function MainNavigator() {
  useLiveUpdates();
  const canSell = useAccount().business_id !== null;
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
      {canSell && <CatalogIndexer />}
      <NotificationHost />
    </>
  );
}
