// Value encodings of SpreadsheetML (ECMA-376), shared by the reader and writer.

const DAY_SECONDS = 86_400;
const UNIX_EPOCH_SERIAL = { 1900: 25_569, 1904: 24_107 };

export type DateSystem = keyof typeof UNIX_EPOCH_SERIAL;

// Characters that XML cannot hold or would normalize, and any underscore that
// would be read as the start of an escape sequence.
const ESCAPED_CHARACTERS = /[^\t\n\x20-\ufffd]|_(?=x[0-9A-Fa-f]{4})/g;

/** Encodes the UTC fields of `wallClock` as a serial of the 1900 date system. */
export function encodeDateSerial(wallClock: Date): number {
  const epochSeconds = Math.floor(wallClock.getTime() / 1000);
  return epochSeconds / DAY_SECONDS + UNIX_EPOCH_SERIAL[1900];
}

/** Returns a Date whose UTC fields are the serial's wall-clock time. */
export function decodeDateSerial(serial: number, dateSystem: DateSystem): Date {
  const epochDays = serial - UNIX_EPOCH_SERIAL[dateSystem];
  return new Date(Math.round(epochDays * DAY_SECONDS) * 1000);
}

/** Escapes `text` for use as element content or an attribute value. */
export function escapeXlsxText(text: string): string {
  return text
    .replace(ESCAPED_CHARACTERS, character => {
      const hex = character.charCodeAt(0).toString(16).toUpperCase();
      return `_x${hex.padStart(4, '0')}_`;
    })
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

/** Decodes `_xHHHH_` sequences. The XML parser has already decoded entities. */
export function unescapeXlsxText(text: string): string {
  return text.replace(/_x([0-9A-Fa-f]{4})_/g, (_sequence, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** Returns `A` for 0 and `AA` for 26. */
export function getColumnLetters(columnIndex: number): string {
  const lastLetter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? lastLetter
    : getColumnLetters(Math.floor(columnIndex / 26) - 1) + lastLetter;
}

/** Parses a reference such as `AA12` into column index 26 and row number 12. */
export function parseCellReference(reference: string): {
  columnIndex: number;
  rowNumber: number;
} {
  const digitsIndex = reference.search(/\d/);
  let columnNumber = 0;
  for (let index = 0; index < digitsIndex; index++) {
    columnNumber = columnNumber * 26 + reference.charCodeAt(index) - 64;
  }
  return {
    columnIndex: columnNumber - 1,
    rowNumber: Number(reference.slice(digitsIndex)),
  };
}
