/** The Ramal mark: a trunk that branches to three shops. */

import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

type RamalMarkProps = {
  size?: number;
  /** Draws only the branch, in white. */
  monochrome?: boolean;
};

export function RamalMark({ size = 64, monochrome = false }: RamalMarkProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72" fill="none">
        {!monochrome && (
          <Rect width={72} height={72} rx={20} fill={colors.hero} />
        )}
        <Path
          d="M36 54V23M36 47c0-7-13-4-13-15M36 47c0-7 13-4 13-15"
          stroke={colors.onHero}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G fill={monochrome ? colors.onHero : colors.accent}>
          <Circle cx={36} cy={21} r={5} />
          <Circle cx={23} cy={30} r={5} />
          <Circle cx={49} cy={30} r={5} />
        </G>
      </Svg>
    </View>
  );
}
