import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../clock';
import { getNextCheckDelayMs } from './schedule';

function listCheckAgesMs(startAgeMs) {
  const agesMs = [startAgeMs];
  while (agesMs.at(-1) < DAY_MS) {
    agesMs.push(agesMs.at(-1) + getNextCheckDelayMs(agesMs.at(-1)));
  }
  return agesMs;
}

it('checks every 5 seconds at first', () => {
  expect(listCheckAgesMs(0).slice(1, 4)).toEqual([5_000, 10_000, 15_000]);
});

it('backs off to fewer than 200 checks in 24 hours', () => {
  expect(listCheckAgesMs(0).length).toBeLessThan(200);
});

it('always checks at exactly 10 minutes and 24 hours', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10 * MINUTE_MS }), startAgeMs => {
      expect(listCheckAgesMs(startAgeMs)).toEqual(
        expect.arrayContaining([10 * MINUTE_MS, DAY_MS]),
      );
    }),
    { seed: 1 },
  );
});
