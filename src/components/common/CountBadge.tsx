/** A count over the corner of an icon. The parent's label speaks it. */

import { View } from 'react-native';
import { RADII } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="tab" color="onCountBadge" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.countBadge,
  },
}));
