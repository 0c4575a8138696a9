/** One line of a breakdown. The value moves under the label when both do not fit. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '../../config/theme';
import { AppText } from './AppText';

type DetailRowProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** For totals. */
  emphasized?: boolean;
  /** Identifies the value. */
  testID?: string;
};

export const DetailRow = memo(function MemoizedDetailRow({
  label,
  value,
  valueColor,
  emphasized = false,
  testID,
}: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={emphasized ? 'bodyStrong' : 'detail'}
        color={emphasized ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText
        variant={emphasized ? 'section' : 'label'}
        color={valueColor}
        align="right"
        tabular
        testID={testID}
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: 1,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
