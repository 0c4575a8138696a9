/** A checkbox with its sentence and error. */

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type CheckboxRowProps = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  testID?: string;
};

export function CheckboxRow({
  label,
  value,
  onChange,
  error,
  testID,
}: CheckboxRowProps) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-label={label}
        onPress={() => onChange(!value)}
        testID={testID}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            Boolean(error) && styles.invalid,
            value && styles.checked,
          ]}
        >
          {value && (
            <Icon icon={Check} color="onPrimary" size={SIZES.iconSmall} />
          )}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  box: {
    width: SIZES.iconLarge,
    height: SIZES.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.badge,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
  },
  invalid: { borderColor: colors.danger },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
