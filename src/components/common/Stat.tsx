/** A small label above a figure. */

import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../config/theme';
import { AppText } from './AppText';

type StatProps = {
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
}: StatProps) {
  return (
    <View accessible style={styles.stat}>
      <AppText
        variant="caption"
        color={onHero ? 'onHeroMuted' : 'muted'}
        align={align}
      >
        {label}
      </AppText>
      <AppText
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
});
