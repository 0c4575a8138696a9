// Soft hyphen, zero-width characters, direction marks and isolates, and the BOM.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const UNICODE_DASHES = /[\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Drops invisible characters, maps dashes to `-` and collapses whitespace. */
export function normalizeTypedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(UNICODE_DASHES, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Splits on spaces and `, ; | /`. */
export function splitTypedList(text: string): string[] {
  return normalizeTypedText(text).match(/[^ ,;|/]+/g) ?? [];
}

/** Folds case, accents and spacing. Apply it to both sides of a comparison. */
export function normalizeSearchText(text: string): string {
  return normalizeTypedText(
    text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, ''),
  );
}

export function normalizeEmail(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
}

/** Compares by code unit, which is the same on every device and faster than `localeCompare`. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
