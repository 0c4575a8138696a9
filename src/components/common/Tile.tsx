/** The tinted shapes that lead a row: an icon, an operator's letter or initials. */

import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, TONE_COLORS, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type TileProps = { tone: Tone; round?: boolean; children: ReactNode };

function Tile({ tone, round = false, children }: TileProps) {
  const { tints } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        round && styles.round,
        { backgroundColor: tints[tone] },
      ]}
    >
      {children}
    </View>
  );
}

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon, tone = 'neutral' }: IconTileProps) {
  return (
    <Tile tone={tone}>
      <Icon icon={icon} color={TONE_COLORS[tone]} size={22} />
    </Tile>
  );
}

const MONOGRAM_TONES: Tone[] = [
  'success',
  'blue',
  'danger',
  'brand',
  'violet',
  'warning',
];

function listInitials(name: string): string[] {
  return name
    .split(/\s+/)
    .flatMap(word => word.toUpperCase().match(/[0-9A-ZÀ-Ý]/) ?? []);
}

/** The word count separates operators that share their first letter. */
function selectMonogramTone(initials: string[]): Tone {
  const hash = initials.join('').charCodeAt(0) + initials.length;
  return MONOGRAM_TONES[hash % MONOGRAM_TONES.length] ?? 'brand';
}

type MonogramProps = { name: string; muted?: boolean };

export const Monogram = memo(function MemoizedMonogram({
  name,
  muted = false,
}: MonogramProps) {
  const initials = listInitials(name);
  const tone = muted ? 'neutral' : selectMonogramTone(initials);
  return (
    <Tile tone={tone}>
      <AppText
        variant="section"
        color={TONE_COLORS[tone]}
        allowFontScaling={false}
      >
        {initials[0]}
      </AppText>
    </Tile>
  );
});

function formatInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = listInitials(name);
  return firstInitial + (otherInitials.at(-1) ?? '');
}

export function Avatar({ name }: { name: string }) {
  return (
    <Tile tone="brand" round>
      <AppText variant="label" color="primary" allowFontScaling={false}>
        {formatInitials(name)}
      </AppText>
    </Tile>
  );
}

type AvatarButtonProps = { name: string; label: string; onPress: () => void };

export function AvatarButton({ name, label, onPress }: AvatarButtonProps) {
  // Voice control needs the visible initials in the accessible name.
  return (
    <Touchable
      aria-label={`${label}, ${formatInitials(name)}`}
      onPress={() => onPress()}
    >
      <Avatar name={name} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  round: { borderRadius: RADII.pill },
});
