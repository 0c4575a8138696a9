import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateCommission, priceSale } from './price';
import { validateProductTerms } from './productTerms';

const FIXED_TERMS = {
  input_type: 'phone',
  prefixes: [],
  face_value_minor: 10_000,
  min_minor: null,
  max_minor: null,
  discount_bps: 500,
  unit_cost_minor: null,
  commission_bps: 0,
  account_min_length: null,
  account_max_length: null,
};
const OPEN_VALUE = {
  face_value_minor: null,
  min_minor: 1_000,
  max_minor: 5_000,
};
const UNIT_COST = { discount_bps: null, unit_cost_minor: 9_000 };

test.each([
  {},
  OPEN_VALUE,
  { discount_bps: 0 },
  { ...UNIT_COST, unit_cost_minor: 10_000 },
  { input_type: 'account', account_min_length: 8, account_max_length: 8 },
])('accepts %j', changes => {
  expect(validateProductTerms({ ...FIXED_TERMS, ...changes })).toEqual([]);
});

test.each([
  ['amount_zero', 'face_value_minor', { face_value_minor: 0 }],
  ['amount_zero', 'min_minor', { ...OPEN_VALUE, min_minor: 0 }],
  ['amount_zero', 'unit_cost_minor', { ...UNIT_COST, unit_cost_minor: 0 }],
  ['value_required', 'face_value_minor', { face_value_minor: null }],
  ['value_conflict', 'face_value_minor', { min_minor: 1_000 }],
  [
    'pin_needs_face_value',
    'face_value_minor',
    { ...OPEN_VALUE, input_type: 'none' },
  ],
  ['range_incomplete', 'max_minor', { ...OPEN_VALUE, max_minor: null }],
  ['range_inverted', 'max_minor', { ...OPEN_VALUE, max_minor: 999 }],
  ['price_required', 'discount_bps', { discount_bps: null }],
  ['price_conflict', 'unit_cost_minor', { unit_cost_minor: 9_000 }],
  ['discount_too_large', 'discount_bps', { discount_bps: 10_000 }],
  ['cost_needs_face_value', 'unit_cost_minor', { ...OPEN_VALUE, ...UNIT_COST }],
  [
    'cost_above_face_value',
    'unit_cost_minor',
    { ...UNIT_COST, unit_cost_minor: 10_001 },
  ],
  ['commission_above_charge', 'commission_bps', { commission_bps: 9_501 }],
  [
    'commission_above_charge',
    'commission_bps',
    { ...UNIT_COST, commission_bps: 9_001 },
  ],
  [
    'prefixes_need_phone',
    'prefixes',
    { input_type: 'none', prefixes: ['300'] },
  ],
  ['length_needs_account', 'account_max_length', { account_max_length: 12 }],
  [
    'range_inverted',
    'account_max_length',
    { input_type: 'account', account_min_length: 9, account_max_length: 8 },
  ],
])('reports %s on %s', (code, field, changes) => {
  expect(validateProductTerms({ ...FIXED_TERMS, ...changes })).toEqual([
    { field, code },
  ]);
});

test('valid terms charge above zero, at most the face value and at least the commission', () => {
  const basisPoints = fc.nat(10_000);
  const price = fc.oneof(
    fc.record({ discount_bps: basisPoints }),
    fc.record({
      discount_bps: fc.constant(null),
      unit_cost_minor: fc.nat(2_000),
    }),
  );
  const property = fc.property(
    fc.nat(2_000),
    price,
    basisPoints,
    (face_value_minor, pricing, commission_bps) => {
      const terms = {
        ...FIXED_TERMS,
        ...pricing,
        face_value_minor,
        commission_bps,
      };
      fc.pre(validateProductTerms(terms).length === 0);

      const { chargedMinor } = priceSale(terms, face_value_minor, 1);

      expect(chargedMinor).toBeGreaterThan(0);
      expect(chargedMinor).toBeLessThanOrEqual(face_value_minor);
      expect(chargedMinor).toBeGreaterThanOrEqual(
        calculateCommission(face_value_minor, commission_bps),
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});
