import { PassThrough, Readable } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  BASIS_POINTS_SCALE,
  getCurrencyUnitMinor,
  toWallClockDate,
  type CurrencySettings,
  type Instant,
} from '@ramal/core';
import { ZipFile } from 'yazl';
import {
  encodeDateSerial,
  escapeXlsxText,
  getColumnLetters,
} from './xlsxFormat';
import {
  renderWorkbookParts,
  renderWorksheetStart,
  STYLE_INDEXES,
  WORKSHEET_END,
  WORKSHEET_PATH,
} from './xlsxTemplate';

/** The format's limit of 1,048,576 rows, less the header. */
const MAX_XLSX_DATA_ROWS = 1_048_575;

const XML_CHUNK_LENGTH = 64 * 1024;
const DEFAULT_COLUMN_WIDTHS = {
  text: 22,
  integer: 10,
  percent: 10,
  money: 16,
  day: 12,
  dateTime: 20,
};

/**
 * `getValue` returns minor units for `money`, basis points for `percent`,
 * `YYYY-MM-DD` for `day`, and null for an empty cell. `width` is in characters.
 */
export type ExportColumn<Row> = { header: string; width?: number } & (
  | { type: 'text' | 'day'; getValue: (row: Row) => string | null }
  | {
      type: 'integer' | 'money' | 'percent';
      getValue: (row: Row) => number | null;
    }
  | { type: 'dateTime'; getValue: (row: Row) => Instant | null }
);

export type XlsxExport<Row> = {
  /** At most 31 characters, none of them `\ / ? * [ ] :`. */
  sheetName: string;
  columns: readonly ExportColumn<Row>[];
  batches: AsyncIterable<readonly Row[]> | Iterable<readonly Row[]>;
  currency: CurrencySettings;
  timeZone: string;
};

// An inline string is never evaluated as a formula or converted to a number.
function renderTextCell(
  reference: string,
  styleIndex: number,
  text: string,
): string {
  return `<c r="${reference}" s="${styleIndex}" t="inlineStr"><is><t xml:space="preserve">${escapeXlsxText(text)}</t></is></c>`;
}

function encodeNumber<Row>(
  type: Exclude<ExportColumn<Row>['type'], 'text'>,
  value: number | Instant,
  { currency, timeZone }: XlsxExport<Row>,
): number {
  switch (type) {
    case 'integer':
      return Number(value);
    case 'money':
      // A quotient of up to 15 significant digits prints as the exact decimal.
      return Number(value) / getCurrencyUnitMinor(currency);
    case 'percent':
      return Number(value) / BASIS_POINTS_SCALE;
    case 'day':
      return encodeDateSerial(new Date(value));
    case 'dateTime':
      return encodeDateSerial(toWallClockDate(new Date(value), timeZone));
  }
}

function renderRow<Row>(
  row: Row,
  rowNumber: number,
  options: XlsxExport<Row>,
): string {
  const cells = options.columns.map(({ type, getValue }, columnIndex) => {
    const value = getValue(row);
    if (value === null) {
      return '';
    }
    const reference = `${getColumnLetters(columnIndex)}${rowNumber}`;
    return type === 'text'
      ? renderTextCell(reference, STYLE_INDEXES.text, String(value))
      : `<c r="${reference}" s="${STYLE_INDEXES[type]}"><v>${encodeNumber(type, value, options)}</v></c>`;
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

function renderHeader<Row>(columns: readonly ExportColumn<Row>[]): string {
  const widths = columns.map(
    ({ header, type, width }) =>
      width ?? Math.max(DEFAULT_COLUMN_WIDTHS[type], header.length + 2),
  );
  const cells = columns.map(({ header }, columnIndex) =>
    renderTextCell(
      `${getColumnLetters(columnIndex)}1`,
      STYLE_INDEXES.header,
      header,
    ),
  );
  return `${renderWorksheetStart(widths)}<row r="1">${cells.join('')}</row>`;
}

async function* renderWorksheet<Row>(
  options: XlsxExport<Row>,
): AsyncGenerator<string> {
  let chunk = renderHeader(options.columns);
  let dataRowCount = 0;
  for await (const batch of options.batches) {
    for (const row of batch) {
      dataRowCount++;
      if (dataRowCount > MAX_XLSX_DATA_ROWS) {
        throw new RangeError(
          `batches must hold at most ${MAX_XLSX_DATA_ROWS} rows`,
        );
      }
      chunk += renderRow(row, dataRowCount + 1, options);
      if (chunk.length >= XML_CHUNK_LENGTH) {
        yield chunk;
        chunk = '';
        await yieldToEventLoop();
      }
    }
  }
  yield chunk + WORKSHEET_END;
}

/**
 * Streams a one-sheet workbook. `batches` is pulled only as fast as the stream
 * is read, and is closed if the stream is destroyed. An error in `batches`
 * destroys the stream, so a partial export is never a valid file.
 */
export function createXlsxStream<Row>(options: XlsxExport<Row>): Readable {
  const archive = new ZipFile();
  const parts = renderWorkbookParts(options.sheetName, options.currency);
  for (const [path, xml] of Object.entries(parts)) {
    archive.addBuffer(Buffer.from(xml), path);
  }
  const worksheet = Readable.from(renderWorksheet(options), {
    objectMode: false,
  });
  archive.addReadStream(worksheet, WORKSHEET_PATH);
  archive.end();

  // yazl propagates neither errors nor cancellation between its streams.
  const output = archive.outputStream.pipe(new PassThrough());
  worksheet.on('error', error => output.destroy(error));
  archive.on('error', error => output.destroy(error));
  output.on('close', () => worksheet.destroy());
  return output;
}
