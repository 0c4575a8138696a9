import type { Reconciliation } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';

export function usePeriodFormatter(): (run: Reconciliation) => string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  return ({ from_day, to_day, cutoff_time }) => {
    const days =
      from_day === to_day
        ? formatDay(to_day)
        : `${formatDay(from_day, 'short')} – ${formatDay(to_day)}`;
    return cutoff_time
      ? t('reconciliation.periodUntil', { days, time: cutoff_time })
      : days;
  };
}
