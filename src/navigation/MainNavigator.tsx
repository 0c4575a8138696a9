/** The signed-in screens: the tabs, and every screen pushed over them. */

import { MainStack } from './MainStack';
import { historyRoutes } from './routes/historyRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { TabNavigator } from './TabNavigator';

export function MainNavigator() {
  return (
    <MainStack.Navigator screenOptions={{ headerShown: false }}>
      <MainStack.Screen name="Tabs" component={TabNavigator} />
      {historyRoutes}
      {profileRoutes}
    </MainStack.Navigator>
  );
}
