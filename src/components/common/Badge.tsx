/** A status word on its tint. */

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

type BadgeProps = { label: string; tone?: Tone; testID?: string };

export const Badge = memo(function MemoizedBadge({
  label,
  tone = 'neutral',
  testID,
}: BadgeProps) {
  const { tints } = useTheme();
  return (
    <View style={styles.row}>
      <View
        testID={testID}
        style={[styles.badge, { backgroundColor: tints[tone] }]}
      >
        <AppText variant="badge" color={TONE_COLORS[tone]}>
          {label}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the badge at its content width inside a stretching column.
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.badge,
  },
});
