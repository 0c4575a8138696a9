/** How many orders of a statement match, differ or are missing on either side. */
import {
  FINDING_KIND_LABELS,
  type ReconciliationTotals,
} from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { Notice, StatCard, StatGrid } from '../../components';
import { useFormatters, useLocale } from '../../hooks';

const MISMATCH_KINDS = [
  'amount_differs',
  'missing_at_provider',
  'missing_in_network',
] as const;

export function StatementTotals({ totals }: { totals: ReconciliationTotals }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatCount, formatMoney } = useFormatters();
  return (
    <>
      <StatGrid>
        <StatCard
          label={t('reconciliation.matched')}
          value={formatCount(totals.matched_count)}
          detail={t('reconciliation.matchedDetail', {
            amount: formatMoney(totals.matched_value_minor),
          })}
          tone={totals.matched_count > 0 ? 'success' : undefined}
        />
        {MISMATCH_KINDS.map(kind => (
          <StatCard
            key={kind}
            label={FINDING_KIND_LABELS[kind][locale]}
            value={formatCount(totals[`${kind}_count`])}
            detail={t(`reconciliation.kindDetails.${kind}`)}
            tone={totals[`${kind}_count`] > 0 ? 'danger' : undefined}
          />
        ))}
      </StatGrid>
      {totals.unsettled_count > 0 && (
        <Notice>
          {t('reconciliation.unsettledNotice', {
            count: totals.unsettled_count,
            number: formatCount(totals.unsettled_count),
          })}
        </Notice>
      )}
    </>
  );
}
