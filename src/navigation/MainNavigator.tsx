/** The signed-in screens: the tabs, and every screen pushed over them. */

import { SaleMonitor } from '../components/sales';
import { MainStack } from './MainStack';
import { historyRoutes } from './routes/historyRoutes';
import { networkRoutes } from './routes/networkRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { saleRoutes } from './routes/saleRoutes';
import { TabNavigator } from './TabNavigator';

export function MainNavigator() {
  return (
    <>
      <MainStack.Navigator screenOptions={{ headerShown: false }}>
        <MainStack.Screen name="Tabs" component={TabNavigator} />
        {historyRoutes}
        {networkRoutes}
        {profileRoutes}
        {saleRoutes}
      </MainStack.Navigator>
      <SaleMonitor />
    </>
  );
}
