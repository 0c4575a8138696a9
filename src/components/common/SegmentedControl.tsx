/** Switches between two or three views of a screen. */

import { View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            testID={option.testID}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'text' : 'muted'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.panel,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.panel,
  },
  selected: {
    borderColor: colors.hairline,
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.card,
  },
}));
