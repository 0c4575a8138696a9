import { expect, test } from 'vitest';
import { getCreditExposure } from './credit';

test.each([
  [0, 0, 0],
  [5000, 1000, 1000],
  [-400, 1000, 1000],
  [-3000, 1000, 3000],
])(
  'credit exposure with balance %i and credit %i is %i',
  (balance, creditLimit, expected) => {
    expect(getCreditExposure(creditLimit, balance)).toBe(expected);
  },
);
