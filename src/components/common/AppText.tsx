/** Text in one of the theme's type styles and colours. */

import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  TEXT_STYLES,
  type ColorName,
  type TextVariant,
} from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for amounts in columns and countdowns. */
  tabular?: boolean;
};

export const AppText = memo(function MemoizedAppText({
  variant = 'body',
  color = 'text',
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const headingLevel = variant === 'section' ? 2 : 1;
  return (
    <Text
      aria-level={textProps.role === 'heading' ? headingLevel : undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
