/** A small label above a figure. */

import { StyleSheet, View, type TextProps } from 'react-native';
import type { TextVariant } from '../../config/theme';
import { AppText } from './AppText';

type StatProps = Pick<TextProps, 'maxFontSizeMultiplier'> & {
  label: string;
  value: string;
  valueVariant?: TextVariant;
  align?: 'left' | 'center' | 'right';
  onHero?: boolean;
  /** Identifies the value. */
  testID?: string;
};

export function Stat({
  label,
  value,
  valueVariant = 'bodyStrong',
  align,
  onHero = false,
  testID,
  ...textProps
}: StatProps) {
  return (
    <View
      accessible
      style={[styles.stat, align === 'right' && styles.rightAligned]}
    >
      <AppText
        {...textProps}
        variant="caption"
        color={onHero ? 'onHeroMuted' : 'muted'}
        align={align}
      >
        {label}
      </AppText>
      <AppText
        {...textProps}
        variant={valueVariant}
        color={onHero ? 'onHero' : 'text'}
        align={align}
        testID={testID}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { maxWidth: '100%' },
  rightAligned: { marginLeft: 'auto' },
});
