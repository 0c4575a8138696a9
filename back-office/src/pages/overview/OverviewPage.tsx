/** The network at a glance: today's figures, the sales chart, alerts and the latest deposits. */
import { Button, Skeleton, Stack } from '@mantine/core';
import { useIdle } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import {
  Page,
  QueryState,
  SalesChartPanel,
  SplitRow,
  StatGrid,
} from '../../components';
import { useAccount, useFormatters } from '../../hooks';
import { NewBusinessDialog } from '../businesses/NewBusinessDialog';
import { RecordDepositDialog } from '../deposits/RecordDepositDialog';
import { AlertsPanel } from './AlertsPanel';
import { LatestDeposits } from './LatestDeposits';
import { OverviewStats, ProviderBalanceCard } from './OverviewStats';

const REFETCH_INTERVAL_MS = 15_000;
/** Polling stops after this, so that an unattended page lets its session expire. */
const IDLE_TIMEOUT_MS = 3_600_000;
const LATEST_DEPOSIT_COUNT = 5;

const SKELETON = (
  <>
    <StatGrid>
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} height={102} />
      ))}
    </StatGrid>
    <SplitRow>
      <Skeleton height={300} />
      <Skeleton height={300} />
    </SplitRow>
    <Skeleton height={240} />
  </>
);

async function fetchOverview() {
  const [overview, depositPage] = await Promise.all([
    services.overview.getOverview(),
    services.deposits.listDeposits({ query: { limit: LATEST_DEPOSIT_COUNT } }),
  ]);
  return { overview, deposits: depositPage.items };
}

export function OverviewPage() {
  const { t } = useTranslation();
  const { network } = useAccount();
  const { formatDay } = useFormatters();
  const [dialog, setDialog] = useState<'distributor' | 'deposit'>();
  const isIdle = useIdle(IDLE_TIMEOUT_MS, { initialState: false });
  const query = useQuery({
    queryKey: ['overview'],
    queryFn: fetchOverview,
    refetchInterval: REFETCH_INTERVAL_MS,
    enabled: !isIdle,
  });
  const today = query.data?.overview.today.day;
  const closeDialog = () => setDialog(undefined);

  return (
    <Page
      title={t('navigation.overview')}
      subtitle={
        today
          ? `${formatDay(today, 'long')} · ${network.time_zone}`
          : network.time_zone
      }
      actions={
        <>
          <Button variant="outline" onClick={() => setDialog('distributor')}>
            {t('businesses.create.distributor')}
          </Button>
          <Button onClick={() => setDialog('deposit')}>
            {t('deposits.record')}
          </Button>
        </>
      }
    >
      <QueryState query={query} skeleton={SKELETON}>
        {({ overview, deposits }) => (
          <>
            <OverviewStats overview={overview} />
            <SplitRow>
              <SalesChartPanel days={overview.days} />
              <Stack gap="sm">
                <AlertsPanel overview={overview} />
                <ProviderBalanceCard overview={overview} />
              </Stack>
            </SplitRow>
            <LatestDeposits deposits={deposits} today={overview.today.day} />
          </>
        )}
      </QueryState>
      {dialog === 'distributor' && <NewBusinessDialog onClose={closeDialog} />}
      {dialog === 'deposit' && <RecordDepositDialog onClose={closeDialog} />}
    </Page>
  );
}
