// Worksheets are streamed through a SAX parser rather than read with
// read-excel-file, which blocks the event loop, reads `#N/A` as an empty cell
// and returns the same 0.5 for the cells `50%` and `0.5`.
import { MAX_ROW_LENGTH, MAX_XLSX_COLUMNS } from './importLimits';
import {
  createTextCell,
  type Cell,
  type CellRange,
  type Sheet,
  type SheetChunk,
} from './sheet';
import { TableFileError } from './tableProblems';
import {
  openArchive,
  streamXmlPart,
  type XlsxArchive,
  type XmlAttributes,
  type XmlHandlers,
} from './xlsxArchive';
import {
  decodeDateSerial,
  parseCellReference,
  unescapeXlsxText,
} from './xlsxFormat';
import { isTextRun, readWorkbook, type Workbook } from './xlsxWorkbook';

/** Spreadsheets keep 15 significant digits; the rest is floating-point noise. */
const SIGNIFICANT_DIGITS = 15;

/** A `<c>` element, whose `t` attribute is its data type and `s` its style. */
type CellElement = {
  attributes: XmlAttributes;
  value: string;
  formula: string | null;
};

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
}

function createNumericCell(
  { attributes, value }: CellElement,
  workbook: Workbook,
): Cell {
  const number = Number(value);
  if (!Number.isFinite(number)) {
    return { type: 'error', text: value };
  }
  const style = workbook.numberStyles[Number(attributes.s ?? 0)];
  switch (style?.type) {
    case 'percent':
      return { type: 'percent', text: `${formatNumber(number * 100)}%` };
    case 'date': {
      const date = decodeDateSerial(number, workbook.dateSystem);
      return Number.isNaN(date.getTime())
        ? { type: 'error', text: value }
        : { type: 'date', text: date.toISOString().replace('.000Z', '') };
    }
    default:
      return {
        type: 'number',
        text: formatNumber(number).padStart(style?.minDigits ?? 0, '0'),
      };
  }
}

function createCell(element: CellElement, workbook: Workbook): Cell | null {
  const { attributes, value, formula } = element;
  if (value === '') {
    const isUncalculated = formula !== null && attributes.t !== 'str';
    return isUncalculated ? { type: 'error', text: `=${formula}` } : null;
  }
  switch (attributes.t) {
    case 's': {
      const sharedString = workbook.sharedStrings[Number(value)];
      if (sharedString === undefined) {
        throw new TableFileError('file_corrupt');
      }
      return createTextCell(sharedString);
    }
    case 'inlineStr':
    case 'str':
      return createTextCell(unescapeXlsxText(value));
    case 'b':
      return createTextCell(
        value === '1' || value === 'true' ? 'TRUE' : 'FALSE',
      );
    case 'd':
      return { type: 'date', text: value.replace(/Z$/, '') };
    case 'e':
      return { type: 'error', text: value };
    default:
      return createNumericCell(element, workbook);
  }
}

function parseCellRange(reference: string): CellRange {
  const [start = '', end = start] = reference.split(':');
  return { start: parseCellReference(start), end: parseCellReference(end) };
}

/** Returns handlers that append completed rows and merged ranges to `output`. */
function createWorksheetHandlers(
  workbook: Workbook,
  output: SheetChunk,
): XmlHandlers {
  let rowNumber = 0;
  let rowLength = 0;
  let columnIndex = -1;
  let cellsByColumnIndex = new Map<number, Cell>();
  let element: CellElement = { attributes: {}, value: '', formula: null };

  function addCell(cell: Cell): void {
    if (columnIndex < 0 || columnIndex >= MAX_XLSX_COLUMNS) {
      throw new TableFileError('file_corrupt');
    }
    rowLength += cell.text.length;
    if (rowLength > MAX_ROW_LENGTH) {
      throw new TableFileError('row_too_long', { row: rowNumber });
    }
    cellsByColumnIndex.set(columnIndex, cell);
  }

  return {
    // A row or cell without an `r` attribute follows the previous one.
    onOpen(name, attributes) {
      if (name === 'c') {
        columnIndex = attributes.r
          ? parseCellReference(attributes.r).columnIndex
          : columnIndex + 1;
        element = { attributes, value: '', formula: null };
      } else if (name === 'row') {
        rowNumber = Number(attributes.r) || rowNumber + 1;
        rowLength = 0;
        columnIndex = -1;
        cellsByColumnIndex = new Map();
      } else if (name === 'mergeCell' && attributes.ref) {
        output.mergedRanges.push(parseCellRange(attributes.ref));
      }
    },
    onClose(name, text, parentName) {
      if (name === 'v' || isTextRun(name, parentName)) {
        element.value += text;
      } else if (name === 'f') {
        element.formula = text;
      } else if (name === 'c') {
        const cell = createCell(element, workbook);
        if (cell) {
          addCell(cell);
        }
      } else if (name === 'row' && cellsByColumnIndex.size > 0) {
        output.rows.push({ rowNumber, cellsByColumnIndex });
      }
    },
  };
}

async function* readWorksheetChunks(
  archive: XlsxArchive,
  workbook: Workbook,
  path: string,
): AsyncGenerator<SheetChunk> {
  const pending: SheetChunk = { rows: [], mergedRanges: [] };
  const handlers = createWorksheetHandlers(workbook, pending);
  const chunks = streamXmlPart(archive, path, handlers);
  try {
    while (!(await chunks.next()).done) {
      yield {
        rows: pending.rows.splice(0),
        mergedRanges: pending.mergedRanges.splice(0),
      };
    }
  } finally {
    await chunks.return(undefined);
  }
}

/** Returns the visible worksheets of `file`, in tab order. */
export async function openXlsxSheets(file: Buffer): Promise<Sheet[]> {
  const archive = await openArchive(file);
  const workbook = await readWorkbook(archive);
  return [...workbook.visibleSheetNamesByPath].map(([path, name]) => ({
    name,
    readChunks: () => readWorksheetChunks(archive, workbook, path),
  }));
}
