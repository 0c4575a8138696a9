/** A bar for each day's sales. Touching or dragging across the bars selects a day. */

import type { DailySales } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useFormatters, useNow, useTheme } from '../../hooks';
import { AppText, Card, Row, Stat } from '../common';

type SalesChartProps = {
  /** Oldest first. */
  days: readonly DailySales[];
};

const PLOT_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SalesChart({ days }: SalesChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatRelativeDay } = useFormatters();
  const now = useNow();
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const [plotWidth, setPlotWidth] = useState(0);

  const amountsMinor = days.map(day => day.face_value_minor);
  const maxAmountMinor = Math.max(1, ...amountsMinor);
  const slotWidth = plotWidth / days.length;
  const selectedAmount = formatMoney(amountsMinor[selectedIndex] ?? 0);

  function formatDayAt(index: number): string {
    const sales = days[index];
    return sales ? formatRelativeDay(sales.day, now) : '';
  }

  function selectIndex(index: number) {
    setSelectedIndex(Math.min(Math.max(index, 0), lastIndex));
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent) {
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));
  }

  function renderBar(amountMinor: number, index: number) {
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (amountMinor / maxAmountMinor) * PLOT_HEIGHT,
    );
    const unselectedColor = amountMinor > 0 ? colors.chartBar : colors.hairline;
    return (
      <Rect
        key={index}
        x={slotWidth * (index + (1 - BAR_WIDTH_RATIO) / 2)}
        y={PLOT_HEIGHT - height}
        width={slotWidth * BAR_WIDTH_RATIO}
        height={height}
        rx={Math.min(MIN_BAR_HEIGHT, height / 2)}
        fill={index === selectedIndex ? colors.accent : unselectedColor}
      />
    );
  }

  return (
    <Card gap="md">
      <Row wrap justify="space-between" align="flex-start">
        <Stat
          label={t('businesses.chartTitle')}
          value={formatMoney(
            amountsMinor.reduce((sum, amount) => sum + amount, 0),
          )}
          valueVariant="title"
          testID="chart-total"
        />
        <Stat
          align="right"
          label={formatDayAt(selectedIndex)}
          value={selectedAmount}
          testID="chart-day-total"
        />
      </Row>
      <View
        accessible
        role="slider"
        aria-label={t('businesses.chartTitle')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${formatDayAt(selectedIndex)}, ${selectedAmount}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(
            selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
        style={styles.plot}
      >
        <Svg width={plotWidth} height={PLOT_HEIGHT}>
          {amountsMinor.map(renderBar)}
        </Svg>
      </View>
      <Row justify="space-between" aria-hidden>
        {[0, Math.ceil(lastIndex / 2), lastIndex].map(index => (
          <AppText
            key={index}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.2}
          >
            {formatDayAt(index)}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With box-only, a touch's locationX is relative to the plot instead of a bar.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});
