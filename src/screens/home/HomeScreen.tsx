/** The first tab: the balance, today's sales, shortcuts and recent activity. */

import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState } from '../../components/app';
import { Screen, Skeleton } from '../../components/common';
import { RecentTransactions } from '../../components/history';
import { BalanceHero } from '../../components/home/BalanceHero';
import { HomeGreeting } from '../../components/home/HomeGreeting';
import { HomeShortcuts } from '../../components/home/HomeShortcuts';
import { SaleOutcomeCards } from '../../components/sales';
import { useAccount, useWallet } from '../../hooks';

const HERO_HEIGHT = 196;

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { role } = useAccount();
  const walletQuery = useWallet();

  return (
    <Screen
      header={<HomeGreeting />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <OfflineBanner />
      {role !== 'admin' && (
        <QueryState
          query={walletQuery}
          skeleton={<Skeleton height={HERO_HEIGHT} />}
        >
          {wallet => (
            <BalanceHero
              wallet={wallet}
              updatedAtMs={walletQuery.dataUpdatedAt}
            />
          )}
        </QueryState>
      )}
      <SaleOutcomeCards />
      <HomeShortcuts />
      <RecentTransactions
        title={t('home.recentActivity')}
        onSeeAll={() => navigation.navigate('Tabs', { screen: 'History' })}
      />
    </Screen>
  );
}
