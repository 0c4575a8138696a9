import { formatSaleTitle } from '@ramal/core';
import { OVERDUE_SALE_MINUTES, type Alert } from '@ramal/core/admin';
import {
  BookX,
  CircleSlash,
  Clock,
  HandCoins,
  LayoutGrid,
  Network,
  Scale,
  ShieldCheck,
  Wallet,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale } from '../../hooks';
import type { Tone } from '../../theme/colors';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

export interface AlertPresentation {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  /** The page on which the admin follows the alert up. */
  path: string;
}

export function useAlertPresenter(
  today: string,
): (alert: Alert) => AlertPresentation {
  const { t } = useTranslation('translation', { keyPrefix: 'overview.alerts' });
  const locale = useLocale();
  const { formatMoney, getCountOptions } = useFormatters();
  const formatRecentTime = useRecentTimeFormatter(today);

  return alert => {
    switch (alert.type) {
      case 'ledger_unbalanced':
        return {
          icon: BookX,
          tone: 'danger',
          title: t('ledgerUnbalanced'),
          detail:
            alert.difference_minor === 0
              ? t('ledgerMismatch')
              : t('ledgerDifference', {
                  amount: formatMoney(alert.difference_minor, {
                    showSign: true,
                  }),
                }),
          path: alert.business_id
            ? `/distributors/${alert.business_id}`
            : '/audit-log',
        };
      case 'provider_empty':
        return {
          icon: Wallet,
          tone: 'danger',
          title: t('providerEmpty'),
          detail: t('since', { time: formatRecentTime(alert.since) }),
          path: '/sales?status=refunded',
        };
      case 'provider_low':
        return {
          icon: Wallet,
          tone: 'warning',
          title: t('providerLow'),
          detail: t('providerLowDetail', {
            amount: formatMoney(alert.daily_sales_minor),
          }),
          path: '/sales',
        };
      case 'overdue_sales':
        return {
          icon: Clock,
          tone: 'warning',
          title: t('overdueSales', {
            ...getCountOptions(alert.count),
            minutes: OVERDUE_SALE_MINUTES,
          }),
          detail: t('oldest', { time: formatRecentTime(alert.since) }),
          path: '/sales?status=pending',
        };
      case 'open_discrepancies':
        return {
          icon: Scale,
          tone: 'danger',
          title: t('discrepancies', getCountOptions(alert.count)),
          detail: t('toResolve', { amount: formatMoney(alert.amount_minor) }),
          path: '/reconciliation',
        };
      case 'debts_over_limit':
        return {
          icon: HandCoins,
          tone: 'warning',
          title: t('debts', getCountOptions(alert.count)),
          detail: t('owed', { amount: formatMoney(alert.amount_minor) }),
          path: '/distributors?balance=owing',
        };
      case 'deletion_requests':
        return {
          icon: ShieldCheck,
          tone: 'blue',
          title: t('deletions', getCountOptions(alert.count)),
          detail: t('nextErasure', {
            time: formatRecentTime(alert.next_due_at),
          }),
          path: '/deletion-requests',
        };
      case 'operator_unavailable':
        return {
          icon: CircleSlash,
          tone: 'neutral',
          title: t('operatorUnavailable', {
            product: formatSaleTitle(alert, locale),
          }),
          detail: t('since', { time: formatRecentTime(alert.since) }),
          path: `/catalog?q=${encodeURIComponent(alert.operator_name)}`,
        };
      case 'no_products':
        return {
          icon: LayoutGrid,
          tone: 'brand',
          title: t('noProducts'),
          detail: t('noProductsHint'),
          path: '/catalog',
        };
      case 'no_distributors':
        return {
          icon: Network,
          tone: 'brand',
          title: t('noDistributors'),
          detail: t('noDistributorsHint'),
          path: '/distributors',
        };
    }
  };
}
