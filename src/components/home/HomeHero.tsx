/** The hero card of Home: the business's wallet or, for an admin, the whole network. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount, useWallet } from '../../hooks';
import { useNetworkSummary } from '../../hooks/useBusinesses';
import { QueryState } from '../app';
import { Skeleton } from '../common';
import { BalanceHero } from './BalanceHero';

const HERO_HEIGHT = 196;

export function HomeHero() {
  return useAccount().role === 'admin' ? <NetworkHero /> : <WalletHero />;
}

function WalletHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useAccount();
  const query = useWallet();
  const canRequestBalance =
    business?.status === 'active' && business.parent_business_id !== null;
  const requestAction = {
    label: t('requests.form.title'),
    onPress: () => navigation.navigate('BalanceRequestForm'),
  };
  return (
    <QueryState query={query} skeleton={<Skeleton height={HERO_HEIGHT} />}>
      {wallet => (
        <BalanceHero
          label={t('common.balance')}
          wallet={wallet}
          updatedAtMs={query.dataUpdatedAt}
          action={canRequestBalance ? requestAction : undefined}
        />
      )}
    </QueryState>
  );
}

function NetworkHero() {
  const { t } = useTranslation();
  const query = useNetworkSummary();
  return (
    <QueryState query={query} skeleton={<Skeleton height={HERO_HEIGHT} />}>
      {summary => (
        <BalanceHero
          label={t('network.summary.networkBalance')}
          wallet={{ ...summary, credit_limit_minor: 0 }}
          updatedAtMs={query.dataUpdatedAt}
        />
      )}
    </QueryState>
  );
}
