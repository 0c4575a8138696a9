/** A large round icon over a title and subtitle, announcing an outcome. */

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONE_COLORS, type Tone } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ResultHeroProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  testID?: string;
};

export function ResultHero({
  icon,
  tone,
  title,
  subtitle,
  testID,
}: ResultHeroProps) {
  const { tints } = useTheme();
  useAnnouncement(title);
  return (
    <View testID={testID} style={styles.hero}>
      <View style={[styles.circle, { backgroundColor: tints[tone] }]}>
        <Icon icon={icon} color={TONE_COLORS[tone]} size={40} />
      </View>
      <AppText
        role="heading"
        variant="largeTitle"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="muted" align="center">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, paddingTop: SPACING.md },
  circle: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
