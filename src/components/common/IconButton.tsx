/** A round button that shows only an icon, with an optional count. */

import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { OPACITY, RADII, SIZES } from '../../config/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'filled' | 'plain';
  iconSize?: number;
  count?: number;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  iconSize,
  count = 0,
  loading = false,
  disabled = false,
  testID,
}: IconButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === 'filled' ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={
        count > 0 ? t('common.labelWithCount', { label, count }) : label
      }
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={[
        styles.button,
        variant !== 'plain' && styles[variant],
        disabled && styles.disabled,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={iconSize} />
      )}
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.hairline },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: OPACITY.disabled },
}));
