// Soft hyphen, zero-width characters, direction marks and isolates, and the BOM.
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const UNICODE_DASHES = /[\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

const TAX_ID_LABEL = /^(NIT|C\.?C|RUT|RFC)[.: ]+(?=[^ ])/;
const MIN_TAX_ID_LENGTH = 5;
const MAX_TAX_ID_LENGTH = 20;

export const MAX_ACCOUNT_NUMBER_LENGTH = 32;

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

/**
 * Turns `NIT 900.123.456 – 7` into `900123456-7`. Only the dash before a check
 * digit is kept. Returns null if `text` cannot be a tax ID.
 */
export function normalizeTaxId(text: string): string | null {
  const compact = normalizeTypedText(text)
    .toUpperCase()
    .replace(TAX_ID_LABEL, '')
    .replace(/[ .,'’]/g, '');
  if (!/^[0-9A-ZÑ&]+(-[0-9A-ZÑ&]+)*$/.test(compact) || !/\d/.test(compact)) {
    return null;
  }
  const taxId = compact.replace(/-(?!.$)/g, '');
  return taxId.length >= MIN_TAX_ID_LENGTH && taxId.length <= MAX_TAX_ID_LENGTH
    ? taxId
    : null;
}

/** Returns the digits, with leading zeros, or null for any other content. */
export function normalizeAccountNumber(text: string): string | null {
  const digits = normalizeTypedText(text).replace(/[ .-]/g, '');
  return /^\d+$/.test(digits) && digits.length <= MAX_ACCOUNT_NUMBER_LENGTH
    ? digits
    : null;
}

/** Groups a normalized account number in fours: `0012 3456 4471`. */
export function formatAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/(.{4})(?=.)/g, '$1 ');
}

/** Shows only the last four digits: `•••• 4471`. */
export function maskAccountNumber(accountNumber: string): string {
  return `•••• ${accountNumber.slice(-4)}`;
}

/** Compares by code unit, which is the same on every device and faster than `localeCompare`. */
export function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}
