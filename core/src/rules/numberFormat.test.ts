import { expect, test } from 'vitest';
import { formatCount, formatPercent } from './numberFormat';

test.each([
  [0, 'en', '0%'],
  [1000, 'en', '10%'],
  [550, 'es', '5,5%'],
  [525, 'en', '5.25%'],
  [5, 'en', '0.05%'],
])('formats %i basis points in %s as %s', (basisPoints, locale, expected) => {
  expect(formatPercent(basisPoints, locale)).toBe(expected);
});

test.each([
  ['en', '5,204'],
  ['es', '5.204'],
])('groups a count in %s as %s', (locale, expected) => {
  expect(formatCount(5204, locale)).toBe(expected);
});
