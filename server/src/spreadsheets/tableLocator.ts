// Picks the worksheet, or the CSV delimiter, that yields the caller's columns.
import { isUtf8 } from 'node:buffer';
import { openCsvCandidates } from './csvReader';
import type { Sheet } from './sheet';
import { findHeader, type TableColumns, type TableHeader } from './tableHeader';
import { TableFileError } from './tableProblems';
import { openXlsxSheets } from './xlsxReader';

const ZIP_SIGNATURE = '504b0304';

// OLE compound files (.xls and password-protected .xlsx), and PDF.
const UNSUPPORTED_SIGNATURES = ['d0cf11e0', '25504446'];

export type LocatedTable = { sheet: Sheet; header: TableHeader };

/** Returns the sheets that name any of `columns`, best match first. */
async function rankSheets(
  sheets: Sheet[],
  columns: TableColumns,
): Promise<LocatedTable[]> {
  const tables: LocatedTable[] = [];
  for (const sheet of sheets) {
    const header = await findHeader(sheet, columns);
    if (header) {
      tables.push({ sheet, header });
    }
  }
  return tables.sort(
    ({ header: left }, { header: right }) =>
      left.missingKeys.length - right.missingKeys.length ||
      right.matchedColumns.length - left.matchedColumns.length,
  );
}

async function rankXlsxTables(
  file: Buffer,
  columns: TableColumns,
): Promise<LocatedTable[]> {
  const tables = await rankSheets(await openXlsxSheets(file), columns);
  const matchingSheetNames = tables
    .filter(({ header }) => header.missingKeys.length === 0)
    .map(({ sheet }) => sheet.name);
  if (matchingSheetNames.length > 1) {
    throw new TableFileError('multiple_sheets', {
      value: matchingSheetNames.join(', '),
    });
  }
  return tables;
}

async function rankCsvTables(
  file: Buffer,
  columns: TableColumns,
): Promise<LocatedTable[]> {
  if (!isUtf8(file)) {
    throw new TableFileError('file_not_utf8');
  }
  return rankSheets(openCsvCandidates(file), columns);
}

export async function locateTable(
  file: Buffer,
  columns: TableColumns,
): Promise<LocatedTable> {
  const signature = file.toString('hex', 0, 4);
  if (UNSUPPORTED_SIGNATURES.includes(signature)) {
    throw new TableFileError('file_unsupported');
  }
  const [table] =
    signature === ZIP_SIGNATURE
      ? await rankXlsxTables(file, columns)
      : await rankCsvTables(file, columns);
  if (!table) {
    throw new TableFileError(
      file.length === 0 ? 'file_empty' : 'header_not_found',
    );
  }
  return table;
}
