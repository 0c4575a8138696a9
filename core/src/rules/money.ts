import type { Locale } from './locale';
import { formatDecimal } from './numberFormat';

export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

/** With 3 decimals, a typed `10.000` could mean ten or ten thousand. */
export const MAX_CURRENCY_DECIMALS = 2;

export type CurrencySettings = { currency: string; currency_decimals: number };

const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

const CURRENCY_SYMBOLS: Record<string, string> = {
  ARS: '$',
  BOB: 'Bs',
  BRL: 'R$',
  CLP: '$',
  COP: '$',
  CRC: '₡',
  DOP: 'RD$',
  EUR: '€',
  GTQ: 'Q',
  HNL: 'L',
  MXN: '$',
  NIO: 'C$',
  PEN: 'S/',
  USD: '$',
  UYU: '$',
};

/** Returns the minor units in one currency unit: 1 at 0 decimals, 100 at 2. */
export function getCurrencyUnitMinor(currency: CurrencySettings): number {
  return 10 ** currency.currency_decimals;
}

/** Returns the local symbol, or the ISO 4217 code if none is listed. */
export function getCurrencySymbol({ currency }: CurrencySettings): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** Formats `$248,500` or `−$9,500`; `showSign` adds `+` to positive amounts. */
export function formatMoney(
  amountMinor: number,
  currency: CurrencySettings,
  locale: Locale,
  { showSign = false }: { showSign?: boolean } = {},
): string {
  const symbol = getCurrencySymbol(currency);
  const prefix =
    symbol === currency.currency ? symbol + NO_BREAK_SPACE : symbol;
  const unsigned =
    prefix +
    formatDecimal(Math.abs(amountMinor), currency.currency_decimals, locale);
  if (amountMinor < 0) {
    return MINUS_SIGN + unsigned;
  }
  return showSign && amountMinor > 0 ? `+${unsigned}` : unsigned;
}
