/** The teal card with the mark as a watermark. Its text uses the onHero colours. */

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { RamalMark } from './RamalMark';

type HeroCardProps = { children: ReactNode; testID?: string };

export function HeroCard({ children, testID }: HeroCardProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      <View style={styles.watermark}>
        <RamalMark size={210} monochrome />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.lg,
    padding: 20,
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -42, right: -44, opacity: 0.09 },
}));
