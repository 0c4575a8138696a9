// Finds a sheet's header row and maps its cells to the caller's columns.
import { normalizeLabel, type CellParser } from './cellParsers';
import { MAX_HEADER_SEARCH_ROWS } from './importLimits';
import type { Sheet, SheetRow } from './sheet';
import { createProblem, type TableProblem } from './tableProblems';

export type TableColumn<Value = unknown> = {
  /** Accepted titles besides the column's key. Case, accents and punctuation are ignored. */
  headers: readonly string[];
  parse: CellParser<Value>;
  /** The column must be present, and filled in on every row. */
  required?: boolean;
};

export type TableColumns = Record<string, TableColumn>;

type MatchedColumn = TableColumn & {
  key: string;
  title: string;
  columnIndex: number;
};

export type TableHeader = {
  row: SheetRow;
  matchedColumns: MatchedColumn[];
  ignoredTitles: string[];
  missingKeys: string[];
};

/** A unit or hint after a title, as in `Amount (COP)`. */
const TITLE_ANNOTATION = /[([][^()[\]]*[)\]]$/;

function createHeaderMatcher(
  columns: TableColumns,
): (row: SheetRow) => TableHeader {
  const columnsByLabel = new Map<string, TableColumn & { key: string }>();
  for (const [key, column] of Object.entries(columns)) {
    for (const title of [key, ...column.headers]) {
      columnsByLabel.set(normalizeLabel(title), { ...column, key });
    }
  }
  const requiredKeys = Object.keys(columns).filter(
    key => columns[key]?.required,
  );

  return row => {
    const matchedColumns: MatchedColumn[] = [];
    const ignoredTitles: string[] = [];
    for (const [columnIndex, { text: title }] of row.cellsByColumnIndex) {
      const column =
        columnsByLabel.get(normalizeLabel(title)) ??
        columnsByLabel.get(normalizeLabel(title.replace(TITLE_ANNOTATION, '')));
      if (column) {
        matchedColumns.push({ ...column, title, columnIndex });
      } else {
        ignoredTitles.push(title);
      }
    }
    const missingKeys = requiredKeys.filter(
      key => !matchedColumns.some(column => column.key === key),
    );
    return { row, matchedColumns, ignoredTitles, missingKeys };
  };
}

/**
 * Returns the first row that names every required column, else the row that
 * names the most columns, else null.
 */
export async function findHeader(
  sheet: Sheet,
  columns: TableColumns,
): Promise<TableHeader | null> {
  const matchHeader = createHeaderMatcher(columns);
  let bestHeader: TableHeader | null = null;
  let searchedRowCount = 0;
  for await (const { rows } of sheet.readChunks()) {
    for (const row of rows) {
      const header = matchHeader(row);
      const matchCount = header.matchedColumns.length;
      if (matchCount > 0 && header.missingKeys.length === 0) {
        return header;
      }
      if (matchCount > (bestHeader?.matchedColumns.length ?? 0)) {
        bestHeader = header;
      }
      searchedRowCount++;
      if (searchedRowCount === MAX_HEADER_SEARCH_ROWS) {
        return bestHeader;
      }
    }
  }
  return bestHeader;
}

export function validateHeader({
  row,
  matchedColumns,
  missingKeys,
}: TableHeader): TableProblem[] {
  const problems = missingKeys.map(key =>
    createProblem('column_missing', { row: row.rowNumber, column: key }),
  );
  for (const key of new Set(matchedColumns.map(column => column.key))) {
    const [, duplicate] = matchedColumns.filter(column => column.key === key);
    if (duplicate) {
      problems.push(
        createProblem('column_duplicate', {
          row: row.rowNumber,
          column: key,
          value: duplicate.title,
        }),
      );
    }
  }
  return problems;
}
