/** The first tab: the balance, today's sales, shortcuts and recent activity. */

import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/app';
import { Screen } from '../../components/common';
import { RecentTransactions } from '../../components/history';
import { HomeGreeting } from '../../components/home/HomeGreeting';
import { HomeHero } from '../../components/home/HomeHero';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { NetworkOverview } from '../../components/home/NetworkOverview';
import { PinLockNotice, SuspensionNotice } from '../../components/network';
import { SaleOutcomeCards } from '../../components/sales';
import { TransferNotices } from '../../components/transfers';
import { useAccount } from '../../hooks';
import { useHasPainted } from '../../hooks/useHasPainted';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { role } = useAccount();
  // The rows are last on the screen, so the balance can appear before they render.
  const showsActivity = useHasPainted();

  return (
    <Screen
      header={<HomeGreeting />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <OfflineBanner />
      <SuspensionNotice />
      <PinLockNotice />
      <HomeHero />
      <TransferNotices />
      <SaleOutcomeCards />
      <HomeShortcuts />
      {role !== 'seller' && <NetworkOverview />}
      {showsActivity && (
        <RecentTransactions
          title={t('home.recentActivity')}
          onSeeAll={() => navigation.navigate('Tabs', { screen: 'History' })}
        />
      )}
    </Screen>
  );
}
