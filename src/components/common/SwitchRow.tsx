/** An on/off setting. Tapping its text toggles it too. */

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, Switch } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

type SwitchRowProps = {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
};

export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
  disabled = false,
  testID,
}: SwitchRowProps) {
  const { colors } = useTheme();
  // react-native-web takes the colour of the on state from activeThumbColor.
  const thumbColors = {
    thumbColor: colors.onHero,
    activeThumbColor: colors.onHero,
  };
  return (
    <Row>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <ListRow
          leading={icon && <IconTile icon={icon} />}
          title={label}
          subtitle={description}
          disabled={disabled}
        />
      </Touchable>
      <Row>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.fieldBorder, true: colors.primary }}
          {...thumbColors}
          testID={testID}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
