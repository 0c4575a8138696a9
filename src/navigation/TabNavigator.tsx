/** The bottom tabs of the user's role. */

import type { Role } from '@ramal/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { createTabIcon, renderTabBar } from '../components/navigation';
import { useAccount } from '../hooks';
import { useOpenRequestTotals } from '../hooks/useBalanceRequests';
import { useHasPainted } from '../hooks/useHasPainted';
import { BusinessesScreen } from '../screens/businesses/BusinessesScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { CategoriesScreen } from '../screens/sales/CategoriesScreen';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const TAB_NAMES: Record<Role, TabName[]> = {
  seller: ['Home', 'History', 'Sell', 'Requests', 'Profile'],
  distributor: ['Home', 'History', 'Sell', 'Requests', 'Businesses'],
  admin: ['Home', 'History', 'Requests', 'Businesses'],
};

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Home: House,
  History: ReceiptText,
  Sell: Zap,
  Requests: HandCoins,
  Businesses: Store,
  Profile: UserRound,
};

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  History: HistoryScreen,
  Sell: CategoriesScreen,
  Requests: RequestsScreen,
  Businesses: BusinessesScreen,
  Profile: ProfileScreen,
};

/** Mounted once Home has painted. They must request nothing until focused. */
const PRELOADED_TAB_NAMES: TabName[] = ['History', 'Sell'];

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { role } = useAccount();
  const openRequestCount = useOpenRequestTotals()?.request_count;
  const preloadedTabNames = useHasPainted() ? PRELOADED_TAB_NAMES : [];
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TAB_NAMES[role].map(name => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={{
            lazy: !preloadedTabNames.includes(name),
            title: t(`app.tabs.${name}`),
            tabBarIcon: createTabIcon(TAB_ICONS[name]),
            tabBarBadge: name === 'Requests' ? openRequestCount : undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
