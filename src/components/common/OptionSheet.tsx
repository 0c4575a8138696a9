/** Picks one option from a short list, then closes. */

import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../../config/theme';
import { Icon } from './Icon';
import { ListRow, RowGroup } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

type OptionSheetProps<Value> = SheetProps & {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onSelect: (value: NoInfer<Value>) => void;
};

export function OptionSheet<Value extends string | null | undefined>({
  options,
  value,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        <RowGroup>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  sheetProps.onClose();
                  onSelect(option.value);
                }}
                style={styles.option}
              >
                <ListRow
                  title={option.label}
                  titleColor={isSelected ? 'primary' : 'text'}
                  subtitle={option.description}
                  trailing={isSelected && <Icon icon={Check} color="primary" />}
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZES.control, justifyContent: 'center' },
});
