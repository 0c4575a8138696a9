/** Flexbox containers whose gaps come from the spacing scale. */

import { Children, createContext, memo, type ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type SpacingName } from '../../config/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { createStylesHook } from '../../hooks/useTheme';

type ColumnProps = ViewProps & {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
};

export function Column({
  gap = 'none',
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: ColumnProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

type RowProps = ColumnProps & { wrap?: boolean };

export function Row({ wrap = false, style, ...columnProps }: RowProps) {
  const styles = useStyles();
  return (
    <Column
      gap="md"
      align="center"
      {...columnProps}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

/** True inside a Grid, where a control takes the size of its cell. */
export const GridCellContext = createContext(false);

type GridProps = {
  columnCount: number;
  gap?: SpacingName;
  children: ReactNode;
};

/** Equal-width cells. Large text collapses them to one column. */
export function Grid({ columnCount, gap = 'md', children }: GridProps) {
  const styles = useStyles();
  const rowLength = useLargeText() ? 1 : columnCount;
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / rowLength);
  return (
    <Column gap={gap}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: rowLength }, (_cell, columnIndex) => (
            <View key={columnIndex} style={styles.fill}>
              <GridCellContext value>
                {cells[rowIndex * rowLength + columnIndex]}
              </GridCellContext>
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** Pushes the following siblings to the end of the container. */
export function Spacer() {
  return <View style={useStyles().spacer} />;
}

export const Divider = memo(function MemoizedDivider({
  onHero = false,
}: {
  onHero?: boolean;
}) {
  const styles = useStyles();
  return <View style={[styles.divider, onHero && styles.heroDivider]} />;
});

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spacer: { flexGrow: 1 },
  divider: { height: 1, backgroundColor: colors.hairline },
  heroDivider: { backgroundColor: colors.heroHairline },
}));
