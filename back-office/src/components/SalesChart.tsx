/** One bar per day, ending with today's in the accent colour. Arrow keys move through the days. */
import { BarChart } from '@mantine/charts';
import { Paper, Text } from '@mantine/core';
import type { DailySales } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks';

interface SalesChartProps {
  days: DailySales[];
}

/** Replaces the `cursorFill` prop, which Mantine also forwards to the DOM. */
const CHART_STYLE = { '--chart-cursor-fill': 'var(--ramal-panel)' };

/** The chart passes the active day as `label`. */
function DayTooltip({ days, label }: SalesChartProps & { label?: string }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney, getCountOptions } = useFormatters();
  const sales = days.find(({ day }) => day === label);
  return (
    sales && (
      <Paper withBorder shadow="md" px="sm" py="xs">
        <Text size="xs" c="dimmed">
          {formatDay(sales.day, 'long')}
        </Text>
        <Text fw={700}>{formatMoney(sales.face_value_minor)}</Text>
        <Text size="xs" c="dimmed">
          {t('overview.saleCount', getCountOptions(sales.sale_count))}
        </Text>
      </Paper>
    )
  );
}

export function SalesChart({ days }: SalesChartProps) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatters();
  const today = days.at(-1)?.day;
  const tickIndexes = [0, Math.floor(days.length / 2), days.length - 1];

  return (
    <BarChart
      role="group"
      aria-label={t('overview.chartTitle')}
      h="100%"
      data={days.map(sales => ({
        ...sales,
        color: sales.day === today ? 'var(--ramal-chart-highlight)' : undefined,
      }))}
      dataKey="day"
      series={[
        {
          name: 'face_value_minor',
          label: t('navigation.sales'),
          color: 'var(--ramal-chart-bar)',
        },
      ]}
      valueFormatter={amountMinor => formatMoney(amountMinor)}
      gridAxis="none"
      tickLine="none"
      withYAxis={false}
      minBarSize={2}
      style={CHART_STYLE}
      barProps={{ radius: 3 }}
      barChartProps={{
        barCategoryGap: '16%',
      }}
      yAxisProps={{ domain: [0, 'dataMax'] }}
      xAxisProps={{
        ticks: days
          .filter((_sales, index) => tickIndexes.includes(index))
          .map(({ day }) => day),
        tickFormatter: (day: string) =>
          day === today ? t('common.today') : formatDay(day, 'short'),
      }}
      tooltipProps={{ content: <DayTooltip days={days} /> }}
    />
  );
}
