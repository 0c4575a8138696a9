/** A balance, amount or phone number in the largest type that fits one line. */

import { useWindowDimensions } from 'react-native';
import {
  AVERAGE_GLYPH_WIDTH_EM,
  GUTTER,
  SPACING,
  TEXT_STYLES,
} from '../../config/theme';
import { AppText, type AppTextProps } from './AppText';

type DisplayTextProps = Omit<AppTextProps, 'variant' | 'style'> & {
  children: string;
};

export function DisplayText(props: DisplayTextProps) {
  const cardContentWidth =
    useWindowDimensions().width - 2 * (GUTTER + SPACING.xl);
  const fontSize = Math.min(
    TEXT_STYLES.display.fontSize,
    cardContentWidth / (props.children.length * AVERAGE_GLYPH_WIDTH_EM),
  );
  return (
    <AppText
      {...props}
      variant="display"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={{ fontSize }}
    />
  );
}
