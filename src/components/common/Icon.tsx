/** A decorative Lucide icon in a theme colour. */

import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { SIZES, type ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

type IconProps = { icon: LucideIcon; color?: ColorName; size?: number };

export const Icon = memo(function MemoizedIcon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
