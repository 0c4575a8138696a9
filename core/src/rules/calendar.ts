// A day is a `YYYY-MM-DD` string in the network's time zone.

/** A Date, or an ISO 8601 string with an offset. */
export type Instant = Date | string;

const DAY_MS = 86_400_000;

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

function getUtcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}

/**
 * Returns a Date whose UTC fields (`getUTCHours` and so on) are the wall-clock
 * time of `instant` in `timeZone`, whatever the device's own zone is.
 */
export function toWallClockDate(instant: Instant, timeZone: string): Date {
  const date = new Date(instant);
  // Only the digits are read: the punctuation varies between ICU versions.
  const [month, day, year, hour, minute, second] =
    getWallClockFormatter(timeZone).format(date).match(/\d+/g) ?? [];
  const wallClock = new Date(date);
  wallClock.setUTCFullYear(Number(year), Number(month) - 1, Number(day));
  // Hermes on Android formats the hour after midnight as 24, even with `h23`.
  wallClock.setUTCHours(Number(hour) % 24, Number(minute), Number(second));
  return wallClock;
}

export function getNetworkDay(instant: Instant, timeZone: string): string {
  return getUtcDay(toWallClockDate(instant, timeZone));
}

function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  return toWallClockDate(new Date(epochMs), timeZone).getTime() - epochMs;
}

/** Returns the first instant of `day`, also where DST skips or repeats midnight. */
export function getDayStart(day: string, timeZone: string): Date {
  const utcMidnightMs = Date.parse(day);
  const candidatesMs = [utcMidnightMs - DAY_MS, utcMidnightMs + DAY_MS].map(
    epochMs => utcMidnightMs - getUtcOffsetMs(epochMs, timeZone),
  );
  const earliest = new Date(Math.min(...candidatesMs));
  return getNetworkDay(earliest, timeZone) === day
    ? earliest
    : new Date(Math.max(...candidatesMs));
}

export function addDays(day: string, count: number): string {
  return getUtcDay(new Date(Date.parse(day) + count * DAY_MS));
}

/** Returns `toDay` − `fromDay` in calendar days. */
export function countDaysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}

/** Returns noon of `day` in the device's zone, for date pickers and date-fns. */
export function toDeviceDate(day: string): Date {
  const [year, month, dayOfMonth] = day.split('-');
  return new Date(Number(year), Number(month) - 1, Number(dayOfMonth), 12);
}

/** Returns the day of `date` in the device's zone, as a date picker shows it. */
export function getDeviceDay(date: Date): string {
  return getUtcDay(
    new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())),
  );
}
