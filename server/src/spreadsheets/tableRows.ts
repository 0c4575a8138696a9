// Validates the rows under a header and parses their cells.
import type { CellResult } from './cellParsers';
import type { Cell, CellRange, SheetRow } from './sheet';
import type { TableColumn, TableHeader } from './tableHeader';
import { createProblem, type TableProblem } from './tableProblems';

type ParsedRow = { values: Record<string, unknown>; problems: TableProblem[] };

function parseCell(
  cell: Cell | undefined,
  column: TableColumn,
): CellResult<unknown> {
  if (!cell) {
    return column.required
      ? { ok: false, code: 'cell_required' }
      : { ok: true, value: null };
  }
  return cell.type === 'error'
    ? { ok: false, code: 'cell_error' }
    : column.parse(cell);
}

function validateCsvStructure(
  row: SheetRow,
  headerRow: SheetRow,
): TableProblem | null {
  if (row.syntaxError) {
    return createProblem(row.syntaxError, { row: row.rowNumber });
  }
  // An unquoted `10,000` adds a field and shifts later cells to the wrong column.
  if ((row.fieldCount ?? 0) > (headerRow.fieldCount ?? 0)) {
    return createProblem('row_extra_cells', { row: row.rowNumber });
  }
  return null;
}

/** `values` has an entry for each of the header's columns if `problems` is empty. */
export function parseRow(row: SheetRow, header: TableHeader): ParsedRow {
  const structureProblem = validateCsvStructure(row, header.row);
  if (structureProblem) {
    return { values: {}, problems: [structureProblem] };
  }
  const parsedRow: ParsedRow = { values: {}, problems: [] };
  for (const column of header.matchedColumns) {
    const cell = row.cellsByColumnIndex.get(column.columnIndex);
    const result = parseCell(cell, column);
    if (result.ok) {
      parsedRow.values[column.key] = result.value;
    } else {
      parsedRow.problems.push(
        createProblem(result.code, {
          row: row.rowNumber,
          column: column.key,
          value: cell?.text,
        }),
      );
    }
  }
  return parsedRow;
}

/** A merge shows one value on several rows, but the file holds it only in the first. */
export function validateMergedRange(
  { start, end }: CellRange,
  header: TableHeader,
): TableProblem[] {
  if (
    start.rowNumber <= header.row.rowNumber ||
    start.rowNumber === end.rowNumber
  ) {
    return [];
  }
  return header.matchedColumns
    .filter(
      ({ columnIndex }) =>
        columnIndex >= start.columnIndex && columnIndex <= end.columnIndex,
    )
    .map(({ key }) =>
      createProblem('cell_merged', { row: start.rowNumber, column: key }),
    );
}
