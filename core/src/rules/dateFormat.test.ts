import { afterEach, expect, test, vi } from 'vitest';
import {
  formatDateTime,
  formatDay,
  formatDayRange,
  formatTime,
} from './dateFormat';

const BOGOTA = 'America/Bogota';
const INSTANT = '2027-01-08T02:41:07Z';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['en', 'Jan 7, 2027, 9:41 PM'],
  ['es', '7 ene 2027, 9:41 p.m.'],
])('formats an instant in %s as %s', (locale, expected) => {
  expect(formatDateTime(INSTANT, BOGOTA, locale)).toBe(expected);
});

test('formats a timeline entry with seconds', () => {
  expect(
    formatDateTime(INSTANT, BOGOTA, 'en', {
      dayStyle: 'short',
      showSeconds: true,
    }),
  ).toBe('Jan 7, 9:41:07 PM');
});

test('formats an hour that the device time zone skips', () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(formatTime('2024-03-10T07:30:00Z', BOGOTA, 'en')).toBe('2:30 AM');
});

test.each([
  ['en', 'long', 'Thursday, January 7'],
  ['es', 'long', 'jueves, 7 de enero'],
  ['en', 'weekday', 'Thu'],
  ['es', 'short', '7 ene'],
])('formats a day in %s, %s, as %s', (locale, style, expected) => {
  expect(formatDay('2027-01-07', locale, style)).toBe(expected);
});

test.each([
  ['2027-01-07', '2027-01-07', 'en', 'Jan 7'],
  ['2027-01-01', '2027-01-07', 'en', 'Jan 1 – 7'],
  ['2027-01-01', '2027-01-07', 'es', '1 – 7 ene'],
  ['2027-01-25', '2027-02-07', 'es', '25 ene – 7 feb'],
  ['2026-01-09', '2027-01-07', 'en', 'Jan 9, 2026 – Jan 7, 2027'],
])('formats %s to %s in %s as %s', (fromDay, toDay, locale, expected) => {
  expect(formatDayRange(fromDay, toDay, locale)).toBe(expected);
});
