import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import Papa from 'papaparse';
import { MAX_ROW_LENGTH } from './importLimits';
import {
  createTextCell,
  type Cell,
  type Sheet,
  type SheetChunk,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16 * 1024;

type CsvRecord = {
  fields: string[];
  startIndex: number;
  hasInvalidQuotes: boolean;
};

function* decodeChunks(
  file: Buffer,
): Generator<{ text: string; isLast: boolean }> {
  const decoder = new TextDecoder();
  for (let start = 0; start < file.length;) {
    // A CRLF pair split across two chunks would count as two line breaks.
    const splitsCrlf =
      file.toString(
        'latin1',
        start + CHUNK_BYTES - 1,
        start + CHUNK_BYTES + 1,
      ) === '\r\n';
    const end = start + CHUNK_BYTES + (splitsCrlf ? 1 : 0);
    const text = decoder.decode(file.subarray(start, end), { stream: true });
    yield { text: text.replace(/\r\n?/g, '\n'), isLast: end >= file.length };
    start = end;
  }
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let startIndex = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      records.push({
        fields: data,
        startIndex,
        hasInvalidQuotes: errors.length > 0,
      });
      startIndex = meta.cursor;
    },
  });
  return records;
}

function createRow(
  { fields, hasInvalidQuotes }: CsvRecord,
  rowNumber: number,
): SheetRow {
  const cellsByColumnIndex = new Map<number, Cell>();
  fields.forEach((field, columnIndex) => {
    const cell = createTextCell(field);
    if (cell) {
      cellsByColumnIndex.set(columnIndex, cell);
    }
  });
  return {
    rowNumber,
    cellsByColumnIndex,
    fieldCount: fields.length,
    syntaxError: hasInvalidQuotes ? 'row_quotes_invalid' : undefined,
  };
}

async function* readCsvChunks(
  file: Buffer,
  delimiter: string,
): AsyncGenerator<SheetChunk> {
  let unparsedText = '';
  let nextRowNumber = 1;
  for (const { text, isLast } of decodeChunks(file)) {
    if (unparsedText.length > MAX_ROW_LENGTH) {
      // Not thrown: a valid file also gets here when read with the wrong delimiter.
      const row: SheetRow = {
        rowNumber: nextRowNumber,
        cellsByColumnIndex: new Map(),
        syntaxError: 'row_too_long',
      };
      yield { rows: [row], mergedRanges: [] };
      return;
    }
    unparsedText += text;
    const records = parseRecords(unparsedText, delimiter);
    if (!isLast) {
      // The last record may continue in the next chunk.
      unparsedText = unparsedText.slice(records.pop()?.startIndex);
    }
    const rows = records
      .map((record, index) => createRow(record, nextRowNumber + index))
      .filter(row => row.cellsByColumnIndex.size > 0);
    nextRowNumber += records.length;
    yield { rows, mergedRanges: [] };
    await yieldToEventLoop();
  }
}

/**
 * Returns one reading of the UTF-8 `file` per delimiter. The caller picks the
 * one that has its header, since title rows mislead Papa Parse's own guess.
 */
export function openCsvCandidates(file: Buffer): Sheet[] {
  return DELIMITERS.map(delimiter => ({
    name: delimiter,
    readChunks: () => readCsvChunks(file, delimiter),
  }));
}
