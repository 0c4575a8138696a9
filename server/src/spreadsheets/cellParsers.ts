import {
  MAX_CURRENCY_DECIMALS,
  normalizeSearchText,
  normalizeTypedText,
  parseAmount,
  parsePercent,
  splitTypedList,
  type CurrencySettings,
  type TableProblemCode,
} from '@ramal/core';
import type { Cell } from './sheet';

export type CellResult<Value> =
  { ok: true; value: Value } | { ok: false; code: TableProblemCode };

/** Never called for an empty cell or an error cell. */
export type CellParser<Value> = (cell: Cell) => CellResult<Value>;

const CONTROL_CHARACTERS = /(?![\t\n\r])\p{Cc}/u;

// A spreadsheet keeps 15 digits of a number, and saves long ones to CSV as `5.73001E+11`.
const ROUNDED_NUMBER = /[1-9]\d{15}/;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

// Without a percent sign, `0.05` is more likely 5% that lost its cell format.
const MIN_UNMARKED_PERCENT_BPS = 25;

/** Folds case, accents and punctuation, so `Valor_Mínimo:` equals `valor minimo`. */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text).replace(/[^a-z0-9]/g, '');
}

/** Rejects a value that the spreadsheet has converted to a date or rounded. */
export function createTextParser(maxLength: number): CellParser<string> {
  return ({ type, text }) => {
    if (type === 'date' || CONTROL_CHARACTERS.test(text)) {
      return { ok: false, code: 'text_invalid' };
    }
    if (
      SCIENTIFIC_NOTATION.test(text) ||
      (type === 'number' && ROUNDED_NUMBER.test(text))
    ) {
      return { ok: false, code: 'number_truncated' };
    }
    const value = text.normalize('NFC');
    return value.length > maxLength
      ? { ok: false, code: 'text_too_long' }
      : { ok: true, value };
  };
}

/** Parses a non-negative amount in currency units into minor units. */
export function createMoneyParser(
  currency: CurrencySettings,
): CellParser<number> {
  return ({ type, text }) => {
    if (SCIENTIFIC_NOTATION.test(text)) {
      return { ok: false, code: 'number_truncated' };
    }
    // In a numeric cell, the point of 10.125 is never a group separator.
    const [, fractionDigits = ''] = text.split('.');
    if (type === 'number' && fractionDigits.length > MAX_CURRENCY_DECIMALS) {
      return { ok: false, code: 'amount_fraction' };
    }
    const result = parseAmount(text, currency);
    return result.ok
      ? { ok: true, value: result.amountMinor }
      : { ok: false, code: result.error };
  };
}

/** Parses basis points from what the cell shows: `5` and `5%` are both 500. */
export function parsePercentCell({ text }: Cell): CellResult<number> {
  const result = parsePercent(text);
  if (!result.ok) {
    return { ok: false, code: result.error };
  }
  const value = result.basisPoints;
  const isAmbiguous =
    !text.includes('%') && value > 0 && value < MIN_UNMARKED_PERCENT_BPS;
  return isAmbiguous
    ? { ok: false, code: 'percent_ambiguous' }
    : { ok: true, value };
}

/** Parses an integer from `min` to `max` inclusive. `12,00` is 12; `1.000` is rejected. */
export function createIntegerParser(
  min: number,
  max: number,
): CellParser<number> {
  return ({ text }) => {
    const [, digits] =
      /^(-?\d+)(?:[.,]00?)?$/.exec(normalizeTypedText(text)) ?? [];
    if (digits === undefined) {
      return { ok: false, code: 'integer_invalid' };
    }
    const value = Number(digits);
    return value >= min && value <= max
      ? { ok: true, value }
      : { ok: false, code: 'integer_out_of_range' };
  };
}

const TRUE_WORDS = ['true', 'verdadero', 'yes', 'y', 'si', 's', '1'];
const FALSE_WORDS = ['false', 'falso', 'no', 'n', '0'];

export function parseBooleanCell({ text }: Cell): CellResult<boolean> {
  const word = normalizeSearchText(text);
  const value = TRUE_WORDS.includes(word);
  return value || FALSE_WORDS.includes(word)
    ? { ok: true, value }
    : { ok: false, code: 'boolean_invalid' };
}

/** Matches a key of `labelsByValue` or one of its labels, as `normalizeLabel` folds them. */
export function createChoiceParser<Value extends string>(
  labelsByValue: Record<Value, readonly string[]>,
): CellParser<Value> {
  const valuesByLabel = new Map<string, Value>();
  for (const value in labelsByValue) {
    for (const label of [value, ...labelsByValue[value]]) {
      valuesByLabel.set(normalizeLabel(label), value);
    }
  }
  return ({ text }) => {
    const value = valuesByLabel.get(normalizeLabel(text));
    return value === undefined
      ? { ok: false, code: 'choice_invalid' }
      : { ok: true, value };
  };
}

/** Splits on spaces and `, ; | /`, drops repeats and tests each item against `itemPattern`. */
export function createListParser(itemPattern: RegExp): CellParser<string[]> {
  return ({ text }) => {
    const items = splitTypedList(text);
    return items.length > 0 && items.every(item => itemPattern.test(item))
      ? { ok: true, value: [...new Set(items)] }
      : { ok: false, code: 'list_invalid' };
  };
}
