/** A row with a tile, a title and subtitle, and a value and detail at its end. */

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { SPACING, type ColorName } from '../../config/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { estimateLongestWordWidth } from '../../utils/textWidth';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

type ListRowProps = Pick<ViewProps, 'aria-label' | 'testID'> & {
  leading?: ReactNode;
  title: string;
  titleColor?: ColorName;
  /** Text or a badge under the title. */
  subtitle?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  /** Text or a badge under the value. */
  detail?: ReactNode;
  /** An icon, or a control if the row has no `onPress`. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Removes the vertical padding, for a row inside a card. */
  flush?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

/** Below this width the value wraps under the title instead of squeezing it. */
const MIN_TITLE_WIDTH = 100;

function renderCaption(content: ReactNode) {
  if (typeof content !== 'string') {
    return content;
  }
  return content ? (
    <AppText variant="caption" color="muted">
      {content}
    </AppText>
  ) : null;
}

export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  value,
  valueColor,
  detail,
  trailing,
  chevron = false,
  flush = false,
  disabled = false,
  onPress,
  ...viewProps
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useLargeText();
  const titleWidth = Math.max(
    MIN_TITLE_WIDTH,
    estimateLongestWordWidth(title, 'bodyStrong'),
  );
  const rowStyle = [styles.row, !flush && styles.padded];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.titles, { flexBasis: titleWidth * fontScale }]}>
          <AppText variant="bodyStrong" color={disabled ? 'muted' : titleColor}>
            {title}
          </AppText>
          {renderCaption(subtitle)}
        </View>
        {value || detail ? (
          <View style={styles.values}>
            {value ? (
              <AppText
                variant="bodyStrong"
                color={disabled ? 'muted' : valueColor}
                align="right"
                tabular
              >
                {value}
              </AppText>
            ) : null}
            {renderCaption(detail)}
          </View>
        ) : null}
      </View>
      {trailing}
      {chevron && !isLargeText && <Icon icon={ChevronRight} color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable
      {...viewProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View {...viewProps} style={rowStyle}>
      {content}
    </View>
  );
}

/** Stacks a few rows with dividers between them. Long lists use ScreenList. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  padded: { paddingVertical: 11 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 1 },
  values: { flexShrink: 1, alignItems: 'flex-end', gap: 1 },
});
