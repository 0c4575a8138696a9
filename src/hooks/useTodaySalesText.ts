import type { DailySales } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

const NO_SALES = { sale_count: 0, face_value_minor: 0 };

/** Formats `4 sales · $52,000`. Cached totals of an earlier day read as no sales. */
export function useTodaySalesText(dailySales: DailySales): string {
  const { t } = useTranslation();
  const { formatMoney, formatCount, getDay } = useFormatters();
  const sales = dailySales.day === getDay(useNow()) ? dailySales : NO_SALES;
  return t('home.salesTotal', {
    count: sales.sale_count,
    saleCount: formatCount(sales.sale_count),
    total: formatMoney(sales.face_value_minor),
  });
}
