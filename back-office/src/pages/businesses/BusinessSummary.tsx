/** The notices and headline figures at the top of a business's page. */
import type { DailySales } from '@ramal/core';
import type { BusinessDetail } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { Notice, StatCard, StatGrid } from '../../components';
import { useFormatters } from '../../hooks';

export function BusinessNotices({ business }: { business: BusinessDetail }) {
  const { t } = useTranslation('translation', {
    keyPrefix: 'businesses.notices',
  });
  const { status, suspended_by, owner_status, email } = business;
  return (
    <>
      {suspended_by && (
        <Notice tone="warning">{t(`suspendedBy.${suspended_by}`)}</Notice>
      )}
      {owner_status === 'invited' && email && (
        <Notice>{t('invited', { email })}</Notice>
      )}
      {owner_status === 'deletion_requested' && (
        <Notice>{t('deletionRequested')}</Notice>
      )}
      {owner_status === null && status !== 'removed' && (
        <Notice tone="warning">{t('noOwner')}</Notice>
      )}
    </>
  );
}

export function BusinessStats({
  business,
  days,
}: {
  business: BusinessDetail;
  days: DailySales[];
}) {
  const { t } = useTranslation();
  const { formatMoney, getCountOptions } = useFormatters();
  const soldMinor = days.reduce(
    (total, day) => total + day.face_value_minor,
    0,
  );
  const saleCount = days.reduce((total, day) => total + day.sale_count, 0);

  return (
    <StatGrid>
      <StatCard
        label={t('common.balance')}
        value={formatMoney(business.balance_minor)}
        tone={business.balance_minor < 0 ? 'danger' : undefined}
        detail={t('businesses.creditLimitDetail', {
          amount: formatMoney(business.credit_limit_minor),
        })}
      />
      <StatCard
        label={t('businesses.soldInPeriod')}
        value={formatMoney(soldMinor)}
        detail={t('overview.saleCount', getCountOptions(saleCount))}
      />
      {business.is_distributor && (
        <>
          <StatCard
            label={t('businesses.allowance')}
            value={formatMoney(business.credit_allowance_minor)}
            detail={t('businesses.allowanceUsed', {
              amount: formatMoney(business.credit_used_minor),
            })}
          />
          <StatCard
            label={t('businesses.accruedCommission')}
            value={formatMoney(business.accrued_commission_minor)}
            detail={t('businesses.commissionHint')}
          />
        </>
      )}
    </StatGrid>
  );
}
