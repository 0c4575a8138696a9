import { expect, test } from 'vitest';
import { MAX_AMOUNT_MINOR } from './money';
import { validateSaleInput } from './saleInput';

const PIN = {
  input_type: 'none',
  prefixes: [],
  face_value_minor: 30_000,
  min_minor: null,
  max_minor: null,
  account_min_length: null,
  account_max_length: null,
};
const TV = {
  ...PIN,
  input_type: 'account',
  account_min_length: 6,
  account_max_length: 8,
};
const AIRTIME = {
  ...PIN,
  input_type: 'phone',
  prefixes: ['300'],
  face_value_minor: null,
  min_minor: 1000,
  max_minor: 200_000,
};
const AIRTIME_INPUT = { target: '+57 300 123 4567', amount_minor: 10_000 };

test.each([1000, 200_000])(
  'accepts an open amount of %i, at the limit',
  amountMinor => {
    expect(
      validateSaleInput(
        AIRTIME,
        { ...AIRTIME_INPUT, amount_minor: amountMinor },
        '57',
      ),
    ).toEqual({ ok: true, target: '3001234567', amountMinor, quantity: 1 });
  },
);

test('defaults the amount to the face value', () => {
  expect(validateSaleInput(TV, { target: '0012 34' }, '57')).toEqual({
    ok: true,
    target: '001234',
    amountMinor: 30_000,
    quantity: 1,
  });
});

test('drops the target of a product that takes none', () => {
  expect(
    validateSaleInput(PIN, { target: '3001234567', quantity: 5 }, '57'),
  ).toEqual({ ok: true, target: null, amountMinor: 30_000, quantity: 5 });
});

test.each([
  ['target', null, 'phone_required'],
  ['target', '30012345678', 'phone_invalid'],
  ['target', '3101234567', 'phone_prefix'],
  ['amount_minor', null, 'amount_required'],
  ['amount_minor', 1000.5, 'amount_invalid'],
  ['amount_minor', -1000, 'amount_invalid'],
  ['amount_minor', 999, 'amount_below_minimum'],
  ['amount_minor', 200_001, 'amount_above_maximum'],
  ['quantity', 2, 'quantity_invalid'],
])('rejects airtime with %s %j as %s', (field, value, error) => {
  expect(
    validateSaleInput(AIRTIME, { ...AIRTIME_INPUT, [field]: value }, '57'),
  ).toEqual({ ok: false, field, error });
});

test.each([
  [' ', 'account_required'],
  ['12345x', 'account_invalid'],
  ['12345', 'account_length'],
  ['123456789', 'account_length'],
])('rejects account %j as %s', (target, error) => {
  expect(validateSaleInput(TV, { target }, '57')).toEqual({
    ok: false,
    field: 'target',
    error,
  });
});

test.each([0, 6, 1.5])('rejects a PIN quantity of %d', quantity => {
  expect(validateSaleInput(PIN, { quantity }, '57').error).toBe(
    'quantity_invalid',
  );
});

test('rejects an amount other than the face value', () => {
  expect(validateSaleInput(PIN, { amount_minor: 1 }, '57').error).toBe(
    'amount_fixed',
  );
});

test('rejects a total above MAX_AMOUNT_MINOR', () => {
  const product = { ...PIN, face_value_minor: MAX_AMOUNT_MINOR };
  expect(validateSaleInput(product, { quantity: 2 }, '57').error).toBe(
    'amount_too_large',
  );
});
