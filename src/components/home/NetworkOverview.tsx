/** Home's sections about the managed businesses: those running low, and their totals. */

import type { NetworkSummary } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters } from '../../hooks';
import { useNetworkSummary } from '../../hooks/useBusinesses';
import { useTodaySalesText } from '../../hooks/useTodaySalesText';
import { QueryState } from '../app';
import { BusinessRow } from '../businesses';
import {
  AppText,
  Card,
  Column,
  DetailRow,
  Divider,
  RowGroup,
  SectionHeader,
  Skeleton,
} from '../common';
import { CreditMeter } from './CreditMeter';

type SummaryProps = { summary: NetworkSummary };

const TOTALS_HEIGHT = 220;

export function NetworkOverview() {
  return (
    <QueryState
      query={useNetworkSummary()}
      skeleton={<Skeleton height={TOTALS_HEIGHT} />}
    >
      {summary => (
        <>
          {summary.low_balance_count > 0 && (
            <LowBalanceSection summary={summary} />
          )}
          <TotalsSection summary={summary} />
        </>
      )}
    </QueryState>
  );
}

function LowBalanceSection({ summary }: SummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column testID="running-low">
      <SectionHeader
        title={t('network.summary.runningLow')}
        action={{
          label: t('common.seeAll'),
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Businesses',
              params: { filterName: 'low' },
            }),
        }}
      />
      <RowGroup>
        {summary.low_balance_businesses.map(business => (
          <BusinessRow
            key={business.id}
            business={business}
            showStatus={false}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

function TotalsSection({ summary }: SummaryProps) {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormatters();
  const isAdmin = useAccount().role === 'admin';
  const todaySalesText = useTodaySalesText(summary.today);
  return (
    <Column gap="sm" testID="network-totals">
      <SectionHeader
        title={t(
          isAdmin
            ? 'network.summary.adminTitle'
            : 'network.summary.distributorTitle',
        )}
      />
      <Card gap="md">
        {isAdmin ? (
          <DetailRow
            label={t('network.summary.businessCount')}
            value={formatCount(summary.business_count)}
          />
        ) : (
          <DetailRow
            label={t('network.summary.shopSales')}
            value={todaySalesText}
          />
        )}
        <Divider />
        <Column gap="xs">
          <DetailRow
            label={t('network.summary.commission')}
            value={formatMoney(summary.accrued_commission_minor)}
            valueColor={
              summary.accrued_commission_minor > 0 ? 'success' : 'text'
            }
          />
          <AppText variant="caption" color="muted">
            {t('network.summary.commissionHint')}
          </AppText>
        </Column>
        <Divider />
        <CreditMeter
          usedMinor={summary.credit_used_minor}
          allowanceMinor={summary.credit_allowance_minor}
        />
        {summary.debt_minor > 0 && (
          <DetailRow
            label={t('network.summary.debt')}
            value={formatMoney(summary.debt_minor)}
            valueColor="danger"
          />
        )}
      </Card>
    </Column>
  );
}
