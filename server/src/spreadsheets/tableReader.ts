import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_PROBLEMS,
  MAX_IMPORT_ROWS,
} from './importLimits';
import {
  validateHeader,
  type TableColumn,
  type TableColumns,
} from './tableHeader';
import { locateTable, type LocatedTable } from './tableLocator';
import {
  limitProblems,
  TableFileError,
  type TableProblem,
} from './tableProblems';
import { parseRow, validateMergedRange } from './tableRows';

/** An optional column is null where its cell is empty or the column is absent. */
type TableValues<Columns extends TableColumns> = {
  [Key in keyof Columns]: Columns[Key] extends TableColumn<infer Value>
    ? Columns[Key] extends { required: true }
      ? Value
      : Value | null
    : never;
};

export type TableRow<Columns extends TableColumns> = {
  /** 1-based, as a spreadsheet numbers it. */
  row: number;
  values: TableValues<Columns>;
};

export type Table<Columns extends TableColumns> = {
  /** The valid rows. They are the whole file only if `problems` is empty. */
  rows: TableRow<Columns>[];
  problems: TableProblem[];
  /** Keys of the columns that the file has. */
  presentColumns: (keyof Columns)[];
  /** Titles that match no column. Show them, since one may be a misspelling. */
  ignoredHeaders: string[];
};

export type TableLimits = { maxBytes?: number; maxRows?: number };

async function readDataRows<Columns extends TableColumns>(
  { sheet, header }: LocatedTable,
  columns: Columns,
  maxRows: number,
): Promise<Pick<Table<Columns>, 'rows' | 'problems'>> {
  const nullValues = Object.fromEntries(
    Object.keys(columns).map(key => [key, null]),
  );
  const rows: TableRow<Columns>[] = [];
  const problems: TableProblem[] = [];
  for await (const chunk of sheet.readChunks()) {
    for (const row of chunk.rows) {
      if (row.rowNumber <= header.row.rowNumber) {
        continue;
      }
      const parsedRow = parseRow(row, header);
      problems.push(...parsedRow.problems);
      if (parsedRow.problems.length === 0) {
        const values = {
          ...nullValues,
          ...parsedRow.values,
        } as TableValues<Columns>;
        rows.push({ row: row.rowNumber, values });
      }
    }
    problems.push(
      ...chunk.mergedRanges.flatMap(range =>
        validateMergedRange(range, header),
      ),
    );
    if (rows.length > maxRows) {
      throw new TableFileError('too_many_rows', { value: maxRows });
    }
    if (problems.length > MAX_IMPORT_PROBLEMS) {
      return { rows, problems: limitProblems(problems) };
    }
  }
  if (rows.length === 0 && problems.length === 0) {
    throw new TableFileError('file_empty');
  }
  return { rows, problems };
}

/**
 * Reads a UTF-8 CSV or .xlsx `file`, yielding to the event loop between chunks.
 * Invalid content is returned in `problems` and never thrown.
 */
export async function readTable<const Columns extends TableColumns>(
  file: Buffer,
  columns: Columns,
  {
    maxBytes = MAX_IMPORT_FILE_BYTES,
    maxRows = MAX_IMPORT_ROWS,
  }: TableLimits = {},
): Promise<Table<Columns>> {
  try {
    if (file.length > maxBytes) {
      throw new TableFileError('file_too_large', { value: maxBytes });
    }
    const table = await locateTable(file, columns);
    const headerProblems = validateHeader(table.header);
    const content =
      headerProblems.length > 0
        ? { rows: [], problems: headerProblems }
        : await readDataRows(table, columns, maxRows);
    return {
      ...content,
      presentColumns: table.header.matchedColumns.map(({ key }) => key),
      ignoredHeaders: table.header.ignoredTitles,
    };
  } catch (error) {
    if (error instanceof TableFileError) {
      return {
        rows: [],
        problems: [error.problem],
        presentColumns: [],
        ignoredHeaders: [],
      };
    }
    throw error;
  }
}
