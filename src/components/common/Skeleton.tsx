/** Shimmering placeholders shaped like the content that is loading. */

import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type DimensionValue,
} from 'react-native';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADII, SIZES } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column, Row } from './Layout';

let gradientCount = 0;

// createShimmerPlaceholder is typed to accept only a class component.
class ShimmerGradient extends Component<{ colors: string[] }> {
  private readonly gradientId = `shimmer-${gradientCount++}`;

  override render() {
    const { colors } = this.props;
    return (
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={this.gradientId}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${this.gradientId})`} />
      </Svg>
    );
  }
}

const Shimmer = createShimmerPlaceholder(ShimmerGradient);

type SkeletonProps = { width?: DimensionValue; height?: number };

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps) {
  const { colors } = useTheme();
  const sweepDistance = useWindowDimensions().width;
  const borderRadius = height >= SIZES.touchTarget ? RADII.card : RADII.badge;
  return (
    <Shimmer
      width={sweepDistance}
      height={height}
      duration={1400}
      isInteraction={false}
      shimmerColors={[colors.hairline, colors.panel, colors.hairline]}
      style={{ width, borderRadius }}
    />
  );
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={SIZES.touchTarget} height={SIZES.touchTarget} />
          <Column fill gap="sm">
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </Column>
          <Skeleton width={64} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
});
