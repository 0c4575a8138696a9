/** A labelled action. */

import type { LucideIcon } from 'lucide-react-native';
import { useContext } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName } from '../../config/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { GridCellContext } from './Layout';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outline: 'primary',
  danger: 'onPrimary',
  dangerOutline: 'danger',
  accent: 'onAccent',
  link: 'primary',
} satisfies Record<string, ColorName>;

/** The optional button of a notice, section header or empty state. */
export type Action = { label: string; onPress: () => void };

type ButtonProps = Action & {
  variant?: keyof typeof LABEL_COLORS;
  compact?: boolean;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Disables the button and is shown under it. */
  disabledReason?: string;
  'aria-label'?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = variant === 'link' || variant === 'accent',
  icon,
  loading = false,
  disabled = false,
  disabledReason,
  'aria-label': ariaLabel = label,
  testID,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const cellStyle = useContext(GridCellContext) && styles.gridCell;
  const isUnavailable = !loading && (disabled || Boolean(disabledReason));
  const color = isUnavailable ? 'muted' : LABEL_COLORS[variant];
  return (
    <View style={[styles.container, cellStyle]}>
      <Touchable
        aria-label={ariaLabel}
        aria-busy={loading}
        accessibilityHint={disabledReason}
        disabled={isUnavailable || loading}
        onPress={() => onPress()}
        testID={testID}
        style={[
          styles.button,
          cellStyle,
          compact && styles.compact,
          styles[variant],
          isUnavailable && variant !== 'link' && styles.unavailable,
        ]}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !loading && <Icon icon={icon} color={color} />}
        <AppText
          variant={compact ? 'label' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {isUnavailable && disabledReason ? (
        <AppText variant="caption" color="muted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { gap: SPACING.sm, maxWidth: '100%' },
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  gridCell: { flexGrow: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger },
  accent: {
    backgroundColor: colors.accent,
    borderRadius: RADII.pill,
    paddingHorizontal: SPACING.lg,
  },
  link: { paddingHorizontal: 0 },
  unavailable: {
    backgroundColor: colors.hairline,
    borderColor: colors.hairline,
  },
}));
