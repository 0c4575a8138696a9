import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getDayStart,
  getDeviceDay,
  getNetworkDay,
  toDeviceDate,
  toWallClockDate,
} from './calendar';

const BOGOTA = 'America/Bogota';
const TIME_ZONES = [
  BOGOTA,
  'America/Santiago',
  'America/Havana',
  'America/Tijuana',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

test.each([
  ['2026-09-08T02:23:00Z', '2026-09-07'],
  ['2027-01-01T04:59:59.999Z', '2026-12-31'],
  ['2027-01-01T05:00:00Z', '2027-01-01'],
])('%s is on %s in Bogotá', (instant, expected) => {
  expect(getNetworkDay(instant, BOGOTA)).toBe(expected);
});

test('toWallClockDate stores the wall-clock time in the UTC fields', () => {
  expect(toWallClockDate(new Date('2027-01-07T19:41:07.250Z'), BOGOTA)).toEqual(
    new Date('2027-01-07T14:41:07.250Z'),
  );
});

test.each([
  ['a fixed offset', '2027-01-07', BOGOTA, '2027-01-07T05:00Z'],
  ['a skipped midnight', '2023-09-03', 'America/Santiago', '2023-09-03T04:00Z'],
  [
    'a repeated hour before midnight',
    '2023-04-02',
    'America/Santiago',
    '2023-04-02T04:00Z',
  ],
  ['a repeated midnight', '2023-11-05', 'America/Havana', '2023-11-05T04:00Z'],
])('getDayStart handles %s', (_description, day, timeZone, expected) => {
  expect(getDayStart(day, timeZone)).toEqual(new Date(expected));
});

test('getDayStart is the boundary between consecutive days', () => {
  fc.assert(
    fc.property(
      fc.nat(4000),
      fc.constantFrom(...TIME_ZONES),
      (dayCount, timeZone) => {
        const day = addDays('2020-01-01', dayCount);
        const start = getDayStart(day, timeZone);
        expect(getNetworkDay(start, timeZone)).toBe(day);
        expect(getNetworkDay(new Date(start.getTime() - 1), timeZone)).toBe(
          addDays(day, -1),
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-07', -29, '2026-12-09'],
])('%s plus %i days is %s', (day, count, expected) => {
  expect(addDays(day, count)).toBe(expected);
});

test('countDaysBetween spans a year boundary', () => {
  expect(countDaysBetween('2026-12-09', '2027-01-07')).toBe(29);
});

test.each(TIME_ZONES)('a day round-trips through a device in %s', timeZone => {
  vi.stubEnv('TZ', timeZone);
  expect(getDeviceDay(toDeviceDate('2023-09-03'))).toBe('2023-09-03');
});

test('reads hour 24, as Hermes on Android formats it, as the same day', () => {
  vi.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(
    () => '01/07/2027, 24:30:00',
  );
  expect(getNetworkDay('2027-01-07T05:30:00Z', BOGOTA)).toBe('2027-01-07');
});
