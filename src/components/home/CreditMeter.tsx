/** How much of the credit allowance is in use, in figures and as a bar. */

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook, useFormatters } from '../../hooks';
import { Column, DetailRow } from '../common';

type CreditMeterProps = { usedMinor: number; allowanceMinor: number };

export function CreditMeter({ usedMinor, allowanceMinor }: CreditMeterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const label = t('network.summary.creditUsed');
  if (usedMinor === 0 && allowanceMinor === 0) {
    return <DetailRow label={label} value={t('network.summary.noAllowance')} />;
  }

  const usedPercent = (100 * usedMinor) / Math.max(usedMinor, allowanceMinor);
  return (
    <Column gap="sm">
      <DetailRow
        label={label}
        value={t('network.summary.creditUsedOf', {
          used: formatMoney(usedMinor),
          allowance: formatMoney(allowanceMinor),
        })}
        valueColor={usedMinor > allowanceMinor ? 'danger' : 'text'}
      />
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${usedPercent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.hairline },
  fill: {
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.chartBar,
  },
}));
