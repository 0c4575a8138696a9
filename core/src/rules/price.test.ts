import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_AMOUNT_MINOR } from './money';
import {
  calculateCommission,
  canAfford,
  MAX_DISCOUNT_BPS,
  priceSale,
} from './price';

const amounts = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
const rates = fc.nat(MAX_DISCOUNT_BPS);

function createDiscount(basisPoints) {
  return { discount_bps: basisPoints, unit_cost_minor: null };
}

describe('priceSale', () => {
  test('subtracts the discount from the face value', () => {
    expect(priceSale(createDiscount(500), 10_000, 1)).toEqual({
      unitChargeMinor: 9500,
      chargedMinor: 9500,
      earnedMinor: 500,
    });
  });

  test('floors the discount per unit', () => {
    expect(priceSale(createDiscount(500), 1019, 5).earnedMinor).toBe(250);
  });

  test('multiplies a fixed unit cost', () => {
    expect(
      priceSale({ discount_bps: null, unit_cost_minor: 29_100 }, 30_000, 2),
    ).toEqual({
      unitChargeMinor: 29_100,
      chargedMinor: 58_200,
      earnedMinor: 1800,
    });
  });

  test('stays exact where amount × rate exceeds 2^53', () => {
    expect(
      priceSale(createDiscount(9999), 999_999_990_001, 1).chargedMinor,
    ).toBe(100_000_000);
  });

  test('charges more than zero and at most the face value', () => {
    fc.assert(
      fc.property(amounts, rates, (amountMinor, rate) => {
        const { chargedMinor } = priceSale(
          createDiscount(rate),
          amountMinor,
          1,
        );
        expect(chargedMinor).toBeGreaterThan(0);
        expect(chargedMinor).toBeLessThanOrEqual(amountMinor);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

test('calculateCommission equals floored BigInt arithmetic', () => {
  fc.assert(
    fc.property(amounts, rates, (amountMinor, rate) => {
      const expected = (BigInt(amountMinor) * BigInt(rate)) / 10_000n;
      expect(calculateCommission(amountMinor, rate)).toBe(Number(expected));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [9500, 0, true],
  [9499, 0, false],
  [-500, 10_000, true],
  [-501, 10_000, false],
])(
  'canAfford 9,500 with balance %i and credit %i is %s',
  (balance, creditLimit, expected) => {
    expect(
      canAfford(
        { balance_minor: balance, credit_limit_minor: creditLimit },
        9500,
      ),
    ).toBe(expected);
  },
);
