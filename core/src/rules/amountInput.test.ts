import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseAmount, parsePercent } from './amountInput';
import { LOCALES } from './locale';
import { formatMoney, MAX_AMOUNT_MINOR } from './money';
import { formatPercent } from './numberFormat';

const COP = { currency: 'COP', currency_decimals: 0 };
const MXN = { currency: 'MXN', currency_decimals: 2 };
const PEN = { currency: 'PEN', currency_decimals: 2 };
const KES = { currency: 'KES', currency_decimals: 2 };

describe('parseAmount', () => {
  test.each([
    '10000',
    '10.000',
    '10,000',
    '$ 10.000',
    '10.000,00',
    '10,000.00',
    '10 000',
    '10\u202f000',
    ' 10000 ',
    '010000',
    '10.000$',
    'COP $10.000',
    '10000 cop',
    '\u202a10.000\u202c',
  ])('reads %j as ten thousand', text => {
    expect(parseAmount(text, COP)).toEqual({ ok: true, amountMinor: 10_000 });
  });

  test.each(["1'500.000", '1’500,000', '1´500.000', '1.500.000'])(
    'reads %j as a million and a half',
    text => {
      expect(parseAmount(text, COP)).toEqual({
        ok: true,
        amountMinor: 1_500_000,
      });
    },
  );

  test.each([
    ['10.000', 1_000_000],
    ['10,000', 1_000_000],
    ['10.000,00', 1_000_000],
    ['1,234.56', 123_456],
    ['1.234,5', 123_450],
    ['19.99', 1999],
    ['0,07', 7],
    ['0', 0],
  ])('reads %j as %i centavos', (text, amountMinor) => {
    expect(parseAmount(text, MXN)).toEqual({ ok: true, amountMinor });
  });

  test.each([
    '10.00.0',
    '1e4',
    '-5000',
    '−5000',
    '(5000)',
    '0x10',
    '10k',
    'NaN',
    '10.',
    '1,00,000',
    '10.000.00',
    '1,000.000',
    '1000.000',
    '10.0000',
    '10 00',
    'USD 10',
    '10%',
  ])('rejects %j as invalid', text => {
    expect(parseAmount(text, COP)).toEqual({
      ok: false,
      error: 'amount_invalid',
    });
  });

  test.each([
    ['10,5', COP],
    ['10.000,50', COP],
    ['0.500', COP],
    ['0.005', MXN],
    ['1,234.567', MXN],
  ])('does not round %j', (text, currency) => {
    expect(parseAmount(text, currency)).toEqual({
      ok: false,
      error: 'amount_fraction',
    });
  });

  test.each(['', '  ', '$'])('reports %j as missing', text => {
    expect(parseAmount(text, COP)).toEqual({
      ok: false,
      error: 'amount_required',
    });
  });

  test.each([
    ['1.000.000.000.001', COP],
    ['10,000,000,000.01', MXN],
    ['9'.repeat(30), COP],
  ])('rejects %j as too large', (text, currency) => {
    expect(parseAmount(text, currency)).toEqual({
      ok: false,
      error: 'amount_too_large',
    });
  });

  test('inverts formatMoney', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
        fc.constantFrom(COP, MXN, PEN, KES),
        fc.constantFrom(...LOCALES),
        (amountMinor, currency, locale) => {
          const text = formatMoney(amountMinor, currency, locale);
          expect(parseAmount(text, currency)).toEqual({
            ok: true,
            amountMinor,
          });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('parsePercent', () => {
  test.each([
    ['5', 500],
    ['5,5 %', 550],
    ['5.25%', 525],
    ['0.07', 7],
    ['4.350', 435],
    ['0', 0],
    ['100', 10_000],
  ])('reads %j as %i basis points', (text, basisPoints) => {
    expect(parsePercent(text)).toEqual({ ok: true, basisPoints });
  });

  test.each([
    ['', 'percent_required'],
    ['-5', 'percent_invalid'],
    ['5%%', 'percent_invalid'],
    ['5.255', 'percent_fraction'],
    ['100.01', 'percent_too_large'],
  ])('rejects %j with %s', (text, error) => {
    expect(parsePercent(text)).toEqual({ ok: false, error });
  });

  test('inverts formatPercent', () => {
    fc.assert(
      fc.property(
        fc.nat(10_000),
        fc.constantFrom(...LOCALES),
        (basisPoints, locale) => {
          expect(parsePercent(formatPercent(basisPoints, locale))).toEqual({
            ok: true,
            basisPoints,
          });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
