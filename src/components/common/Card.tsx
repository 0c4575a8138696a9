/** A hairline card or a filled panel, tappable when it has `onPress`. */

import { View, type FlexStyle, type ViewProps } from 'react-native';
import { RADII, SPACING, type SpacingName } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

type CardProps = Pick<
  ViewProps,
  'children' | 'style' | 'testID' | 'aria-label'
> & {
  variant?: 'card' | 'panel';
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  onPress?: () => void;
};

export function Card({
  variant = 'card',
  gap = 'sm',
  align,
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles[variant],
    { gap: SPACING[gap], alignItems: align },
    style,
  ];
  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View
      role={viewProps['aria-label'] ? 'group' : undefined}
      {...viewProps}
      style={cardStyle}
    />
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  panel: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.panel,
  },
}));
