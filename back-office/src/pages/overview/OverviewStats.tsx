/** The overview's headline figures. */
import { BASIS_POINTS_SCALE } from '@ramal/core';
import type { Overview } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { StatCard, StatGrid } from '../../components';
import { useFormatters } from '../../hooks';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

const NO_VALUE = '—';

/** Floored to a tenth of a percent, so that a day with a refund never reads 100%. */
function getSuccessRateBps({
  sale_count,
  refunded_count,
}: Overview['today']): number | null {
  const settledCount = sale_count + refunded_count;
  return settledCount === 0
    ? null
    : Math.floor((sale_count * BASIS_POINTS_SCALE) / settledCount / 10) * 10;
}

export function OverviewStats({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent, getCountOptions } = useFormatters();
  const { today, ledger_check } = overview;
  const formatRecentTime = useRecentTimeFormatter(today.day);
  const successRateBps = getSuccessRateBps(today);

  return (
    <StatGrid>
      <StatCard
        label={t('overview.soldToday')}
        value={formatMoney(today.face_value_minor)}
        detail={t('overview.saleCount', getCountOptions(today.sale_count))}
      />
      <StatCard
        label={t('overview.successRate')}
        value={
          successRateBps === null ? NO_VALUE : formatPercent(successRateBps)
        }
        detail={t(
          'overview.refundedCount',
          getCountOptions(today.refunded_count),
        )}
      />
      <StatCard
        label={t('overview.heldInBalances')}
        value={formatMoney(overview.balance_minor)}
        detail={t(
          'overview.businessCount',
          getCountOptions(overview.business_count),
        )}
      />
      {ledger_check ? (
        <StatCard
          label={t('overview.ledger')}
          value={t(
            ledger_check.is_balanced
              ? 'overview.balanced'
              : 'overview.unbalanced',
          )}
          tone={ledger_check.is_balanced ? 'success' : 'danger'}
          detail={t('overview.checkedAt', {
            time: formatRecentTime(ledger_check.checked_at),
          })}
        />
      ) : (
        <StatCard
          label={t('overview.ledger')}
          value={NO_VALUE}
          detail={t('overview.notChecked')}
        />
      )}
    </StatGrid>
  );
}

export function ProviderBalanceCard({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatRecentTime = useRecentTimeFormatter(overview.today.day);
  const account = overview.provider_account;
  const isEmpty = overview.alerts.some(({ type }) => type === 'provider_empty');
  return (
    <StatCard
      label={t('overview.providerBalance')}
      value={account ? formatMoney(account.balance_minor) : NO_VALUE}
      tone={isEmpty ? 'danger' : undefined}
      detail={
        account
          ? t('overview.checkedAt', {
              time: formatRecentTime(account.checked_at),
            })
          : t('overview.notChecked')
      }
    />
  );
}
