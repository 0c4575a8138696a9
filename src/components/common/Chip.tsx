/** A pill that selects one choice or opens a filter. */

import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useContext, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER, RADII, SIZES, SPACING } from '../../config/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { GridCellContext } from './Layout';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  selected?: boolean;
  icon?: LucideIcon;
  /** The chip opens a sheet, so it is a button with a chevron instead of a radio. */
  dropdown?: boolean;
  onPress: () => void;
  'aria-label'?: string;
  testID?: string;
};

export function Chip({
  label,
  selected = false,
  icon,
  dropdown = false,
  onPress,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles();
  const isGridCell = useContext(GridCellContext);
  const color = selected ? 'onPrimary' : 'muted';
  return (
    <Touchable
      {...touchableProps}
      role={dropdown ? 'button' : 'radio'}
      aria-checked={dropdown ? undefined : selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isGridCell && styles.gridCell,
        selected && styles.selected,
      ]}
    >
      {icon && <Icon icon={icon} color={color} size={SIZES.iconSmall} />}
      <AppText
        variant="label"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {dropdown && !icon && (
        <Icon icon={ChevronDown} color={color} size={SIZES.iconSmall} />
      )}
    </Touchable>
  );
}

/** Scrolls chips sideways, past the screen's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  gridCell: { paddingHorizontal: 2 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
}));
