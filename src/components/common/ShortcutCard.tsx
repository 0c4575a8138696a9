/** A tappable grid cell with an icon tile: a Home shortcut or a category. */

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../../config/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './Tile';

type ShortcutCardProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** "inline" and "stacked" suit two columns; "centered" suits three. Large text is always "inline". */
  layout?: 'inline' | 'stacked' | 'centered';
  onPress: () => void;
  testID?: string;
};

export function ShortcutCard({
  icon,
  tone,
  title,
  subtitle,
  layout: preferredLayout = 'stacked',
  onPress,
  testID,
}: ShortcutCardProps) {
  const layout = useLargeText() ? 'inline' : preferredLayout;
  const isCentered = layout === 'centered';
  return (
    <Card
      onPress={onPress}
      testID={testID}
      style={[styles.card, styles[layout]]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText
          variant={isCentered ? 'label' : 'bodyStrong'}
          align={isCentered ? 'center' : 'left'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
  },
  stacked: { gap: 20, paddingLeft: 14, paddingRight: 2 },
  centered: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
  },
  texts: { flexShrink: 1 },
});
