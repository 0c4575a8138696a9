/** The first tab: the balance and today's sales. */

import { useQueryClient } from '@tanstack/react-query';
import { OfflineBanner, QueryState } from '../../components/app';
import { Screen, Skeleton } from '../../components/common';
import { BalanceHero } from '../../components/home/BalanceHero';
import { HomeGreeting } from '../../components/home/HomeGreeting';
import { useAccount, useWallet } from '../../hooks';

const HERO_HEIGHT = 196;

export function HomeScreen() {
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
    </Screen>
  );
}
