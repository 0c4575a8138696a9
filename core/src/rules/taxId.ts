import { normalizeTypedText } from './text';

const TAX_ID_LABEL = /^(NIT|C\.?C|RUT|RFC)[.: ]+(?=[^ ])/;
const MIN_TAX_ID_LENGTH = 5;
const MAX_TAX_ID_LENGTH = 20;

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
