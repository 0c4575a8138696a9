// The form in which the CSV and .xlsx readers deliver their content.

/**
 * A non-empty cell. CSV has only `text` cells. The text of the other types is
 * locale-independent: `10000.5`, `5.25%`, `2027-01-07T14:41:00` and `#N/A`.
 */
export type Cell = {
  type: 'text' | 'number' | 'percent' | 'date' | 'error';
  text: string;
};

export type SheetRow = {
  rowNumber: number;
  cellsByColumnIndex: Map<number, Cell>;
  /** CSV only: the number of fields, empty ones included. */
  fieldCount?: number;
  /** CSV only: the reason that the row could not be split into fields. */
  syntaxError?: 'row_quotes_invalid' | 'row_too_long';
};

type CellPosition = { rowNumber: number; columnIndex: number };
export type CellRange = { start: CellPosition; end: CellPosition };

/** Non-empty rows, few enough to process in one turn of the event loop. */
export type SheetChunk = { rows: SheetRow[]; mergedRanges: CellRange[] };

export type Sheet = {
  name: string;
  /** Each call reads from the first row again. */
  readChunks: () => AsyncIterable<SheetChunk>;
};

/** Returns null for blank `text`. */
export function createTextCell(text: string): Cell | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : { type: 'text', text: trimmedText };
}
