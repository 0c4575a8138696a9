import {
  getCurrencySymbol,
  MAX_AMOUNT_MINOR,
  MAX_CURRENCY_DECIMALS,
  type CurrencySettings,
} from './money';
import { BASIS_POINTS_SCALE } from './price';
import { normalizeTypedText } from './text';

export type AmountError =
  'amount_required' | 'amount_invalid' | 'amount_fraction' | 'amount_too_large';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; error: AmountError };

type PercentError =
  | 'percent_required'
  | 'percent_invalid'
  | 'percent_fraction'
  | 'percent_too_large';

export type ParsedPercent =
  { ok: true; basisPoints: number } | { ok: false; error: PercentError };

// Each pattern captures the integer part and the fraction. The first match
// wins, so a separator followed by three digits groups thousands. In Colombia
// an apostrophe often marks the millions: 1'500.000.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:['’´]\d{3})?(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?:['’´]\d{3})?(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:[ '’´]\d{3})+)(?:[.,](\d+))?$/,
  /^(\d+)(?:[.,](\d+))?$/,
];
const PERCENT_PATTERN = /^(\d+)(?:[.,](\d+))?$/;
const PERCENT_DECIMALS = 2;

/** Returns the number × 10^`decimals`, or null if that would need rounding. */
function scaleDecimal(
  integerDigits: string,
  fractionDigits: string,
  decimals: number,
): number | null {
  if (/[1-9]/.test(fractionDigits.slice(decimals))) {
    return null;
  }
  return Number(
    integerDigits + fractionDigits.slice(0, decimals).padEnd(decimals, '0'),
  );
}

function stripAffix(text: string, affix: string): string {
  if (text.startsWith(affix)) {
    return text.slice(affix.length).trim();
  }
  return text.endsWith(affix) ? text.slice(0, -affix.length).trim() : text;
}

function stripCurrency(text: string, currency: CurrencySettings): string {
  const withoutCode = stripAffix(text.toUpperCase(), currency.currency);
  return stripAffix(withoutCode, getCurrencySymbol(currency).toUpperCase());
}

/** Parses a non-negative amount in either locale's notation. Never rounds. */
export function parseAmount(
  text: string,
  currency: CurrencySettings,
): ParsedAmount {
  const numberText = stripCurrency(normalizeTypedText(text), currency);
  if (numberText === '') {
    return { ok: false, error: 'amount_required' };
  }
  const pattern = AMOUNT_PATTERNS.find(candidate => candidate.test(numberText));
  const [, integerPart, fractionDigits = ''] = pattern?.exec(numberText) ?? [];
  if (integerPart === undefined) {
    return { ok: false, error: 'amount_invalid' };
  }
  const amountMinor = scaleDecimal(
    integerPart.replace(/\D/g, ''),
    fractionDigits,
    currency.currency_decimals,
  );
  if (amountMinor === null) {
    return { ok: false, error: 'amount_fraction' };
  }
  // `1000.000` and `10.0000` are misplaced group separators, not 1000 and 10.
  if (fractionDigits.length > MAX_CURRENCY_DECIMALS) {
    return { ok: false, error: 'amount_invalid' };
  }
  if (amountMinor > MAX_AMOUNT_MINOR) {
    return { ok: false, error: 'amount_too_large' };
  }
  return { ok: true, amountMinor };
}

/** Parses `5`, `5,5 %` or `5.25%`, from 0 to 100, into basis points. */
export function parsePercent(text: string): ParsedPercent {
  const numberText = stripAffix(normalizeTypedText(text), '%');
  if (numberText === '') {
    return { ok: false, error: 'percent_required' };
  }
  const [, integerDigits, fractionDigits = ''] =
    PERCENT_PATTERN.exec(numberText) ?? [];
  if (integerDigits === undefined) {
    return { ok: false, error: 'percent_invalid' };
  }
  const basisPoints = scaleDecimal(
    integerDigits,
    fractionDigits,
    PERCENT_DECIMALS,
  );
  if (basisPoints === null) {
    return { ok: false, error: 'percent_fraction' };
  }
  if (basisPoints > BASIS_POINTS_SCALE) {
    return { ok: false, error: 'percent_too_large' };
  }
  return { ok: true, basisPoints };
}
