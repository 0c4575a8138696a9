import { listAmountPresets } from './amountPresets';

test.each([
  [
    'a Colombian top-up',
    1_000,
    200_000,
    1,
    [2_000, 3_000, 5_000, 10_000, 20_000, 50_000],
  ],
  [
    'a TV recharge',
    10_000,
    300_000,
    1,
    [10_000, 20_000, 30_000, 50_000, 100_000, 200_000],
  ],
  [
    'a Mexican top-up',
    10_00,
    500_00,
    100,
    [20_00, 30_00, 50_00, 100_00, 200_00, 500_00],
  ],
  [
    'a minimum of one peso',
    1,
    200_000,
    1,
    [2_000, 3_000, 5_000, 10_000, 20_000, 50_000],
  ],
  ['a range with no round amount', 7_100, 7_900, 1, []],
])('lists presets for %s', (_name, minMinor, maxMinor, unitMinor, expected) => {
  expect(listAmountPresets(minMinor, maxMinor, unitMinor)).toEqual(expected);
});
