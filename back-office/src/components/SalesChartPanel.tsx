/** The 30-day sales chart in its panel. The chart library loads on first use. */
import { Box, Skeleton } from '@mantine/core';
import type { DailySales } from '@ramal/core';
import { ChartColumn } from 'lucide-react';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Panel } from './Panel';

const SalesChart = lazy(async () => ({
  default: (await import('./SalesChart')).SalesChart,
}));

export function SalesChartPanel({ days }: { days: DailySales[] }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('overview.chartTitle')}>
      {days.some(day => day.sale_count > 0) ? (
        <Box pos="relative" flex={1} mih="12.5rem">
          <Box pos="absolute" inset={0}>
            <Suspense fallback={<Skeleton h="100%" />}>
              <SalesChart days={days} />
            </Suspense>
          </Box>
        </Box>
      ) : (
        <EmptyState
          icon={ChartColumn}
          tone="neutral"
          title={t('overview.noSales')}
        />
      )}
    </Panel>
  );
}
