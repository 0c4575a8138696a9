/** A table described by its columns. It scrolls sideways when they do not fit. */
import { Table, Text, VisuallyHidden } from '@mantine/core';
import type { MouseEvent, ReactNode } from 'react';
import { useFormatters } from '../hooks';
import classes from './components.module.css';

export interface Column<Row> {
  header: string;
  render(row: Row): ReactNode;
  /** `numeric` and `actions` align right, `actions` hides its header, and none of the three wraps. */
  kind?: 'numeric' | 'singleLine' | 'actions';
  /** Hides the column when the table is narrow, as on a tablet. */
  secondary?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey(row: Row, index: number): string | number;
  /** A shortcut for pointers. The row also needs a link or a button for the keyboard. */
  onRowClick?(row: Row): void;
}

const CELL_CLASSES = {
  numeric: classes.numericCell,
  actions: classes.numericCell,
  singleLine: classes.singleLineCell,
};

function getCellClassName<Row>({ kind, secondary }: Column<Row>): string {
  return [kind && CELL_CLASSES[kind], secondary && classes.secondaryCell]
    .filter(Boolean)
    .join(' ');
}

/** False for a click on a control, inside a portal, or at the end of a text selection. */
function isRowClick({ target, currentTarget }: MouseEvent): boolean {
  return (
    target instanceof Element &&
    currentTarget.contains(target) &&
    !target.closest('a, button, input, label') &&
    !window.getSelection()?.toString()
  );
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  onRowClick,
}: DataTableProps<Row>) {
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className={`mantine-focus-auto ${classes.tableScroller}`}
    >
      <Table aria-label={label} highlightOnHover={Boolean(onRowClick)}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(column => (
              <Table.Th
                key={column.header}
                scope="col"
                className={getCellClassName(column)}
              >
                {column.kind === 'actions' ? (
                  <VisuallyHidden>{column.header}</VisuallyHidden>
                ) : (
                  column.header
                )}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr
              key={getRowKey(row, index)}
              className={onRowClick && classes.clickableRow}
              onClick={event => isRowClick(event) && onRowClick?.(row)}
            >
              {columns.map(column => (
                <Table.Td
                  key={column.header}
                  className={getCellClassName(column)}
                >
                  {column.render(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}

/** A cell's main text, with a muted line under it. */
export function CellText({
  children,
  detail,
}: {
  children: ReactNode;
  detail?: ReactNode;
}) {
  return (
    <>
      <Text component="div" inherit fw={600}>
        {children}
      </Text>
      {detail && (
        <Text component="div" size="xs" c="dimmed">
          {detail}
        </Text>
      )}
    </>
  );
}

/** A day with its time under it, which keeps a date column narrow. */
export function DateTimeCell({ instant }: { instant: string }) {
  const { formatDay, formatTime, getDay } = useFormatters();
  return (
    <time dateTime={instant} className={classes.singleLineCell}>
      {formatDay(getDay(instant))}
      <Text component="span" display="block" size="xs" c="dimmed">
        {formatTime(instant)}
      </Text>
    </time>
  );
}
