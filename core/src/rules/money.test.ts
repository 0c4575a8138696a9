import { expect, test } from 'vitest';
import { formatMoney, getCurrencyUnitMinor } from './money';

const COP = { currency: 'COP', currency_decimals: 0 };
const MXN = { currency: 'MXN', currency_decimals: 2 };

test.each([
  [248_500, 'en', '$248,500'],
  [248_500, 'es', '$248.500'],
  [1000, 'es', '$1.000'],
  [-9500, 'en', '−$9,500'],
  [-0, 'en', '$0'],
  [Number.MAX_SAFE_INTEGER, 'en', '$9,007,199,254,740,991'],
])('formats %d COP in %s as %s', (amountMinor, locale, expected) => {
  expect(formatMoney(amountMinor, COP, locale)).toBe(expected);
});

test.each([
  [123_450, 'en', '$1,234.50'],
  [123_450, 'es', '$1.234,50'],
  [-5, 'en', '−$0.05'],
])('formats %d centavos in %s as %s', (amountMinor, locale, expected) => {
  expect(formatMoney(amountMinor, MXN, locale)).toBe(expected);
});

test.each([
  [200_000, '+$200,000'],
  [-1, '−$1'],
  [0, '$0'],
])('showSign formats %d as %s', (amountMinor, expected) => {
  expect(formatMoney(amountMinor, COP, 'en', { showSign: true })).toBe(
    expected,
  );
});

test('uses the ISO code of a currency with no listed symbol', () => {
  expect(
    formatMoney(150, { currency: 'KES', currency_decimals: 2 }, 'en'),
  ).toBe('KES\u00a01.50');
});

test('derives the currency unit from the network decimals', () => {
  expect([COP, MXN].map(getCurrencyUnitMinor)).toEqual([1, 100]);
});
