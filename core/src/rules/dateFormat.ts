import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import {
  getNetworkDay,
  toDeviceDate,
  toWallClockDate,
  type Instant,
} from './calendar';
import type { Locale } from './locale';

/** In English: `Tue`, `Jan 7`, `Jan 7, 2027` and `Thursday, January 7`. */
export type DayStyle = 'weekday' | 'short' | 'medium' | 'long';

type TimeOptions = { showSeconds?: boolean };

const DATE_FNS_LOCALES = { en: enUS, es };

const DAY_PATTERNS: Record<Locale, Record<DayStyle, string>> = {
  en: {
    weekday: 'EEE',
    short: 'MMM d',
    medium: 'MMM d, y',
    long: 'EEEE, MMMM d',
  },
  es: {
    weekday: 'EEE',
    short: 'd MMM',
    medium: 'd MMM y',
    long: "EEEE, d 'de' MMMM",
  },
};

// Colombia uses the 12-hour clock, unlike the default of date-fns for Spanish.
const DAY_PERIOD_PATTERNS: Record<Locale, string> = { en: 'a', es: 'aaaa' };

function formatDate(date: Date, pattern: string, locale: Locale): string {
  return format(date, pattern, { locale: DATE_FNS_LOCALES[locale] });
}

/** Formats a `YYYY-MM-DD` day, by default as `Jan 7, 2027` or `7 ene 2027`. */
export function formatDay(
  day: string,
  locale: Locale,
  style: DayStyle = 'medium',
): string {
  return formatDate(toDeviceDate(day), DAY_PATTERNS[locale][style], locale);
}

/** Formats `2:41 PM` or `2:41 p.m.`. */
export function formatTime(
  instant: Instant,
  timeZone: string,
  locale: Locale,
  { showSeconds = false }: TimeOptions = {},
): string {
  const wallClock = toWallClockDate(instant, timeZone);
  // On the real day, the device's own zone might skip this hour for DST.
  const time = toDeviceDate('2001-01-10');
  time.setHours(
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    wallClock.getUTCSeconds(),
  );
  const clockPattern = showSeconds ? 'h:mm:ss' : 'h:mm';
  return formatDate(
    time,
    `${clockPattern} ${DAY_PERIOD_PATTERNS[locale]}`,
    locale,
  );
}

/** Formats `Jan 7, 2027, 2:41 PM` or `7 ene 2027, 2:41 p.m.`. */
export function formatDateTime(
  instant: Instant,
  timeZone: string,
  locale: Locale,
  options: TimeOptions & { dayStyle?: DayStyle } = {},
): string {
  const day = formatDay(
    getNetworkDay(instant, timeZone),
    locale,
    options.dayStyle,
  );
  return `${day}, ${formatTime(instant, timeZone, locale, options)}`;
}

/** Formats `Jan 1 – 7` or `1 – 7 ene`. Years appear only if they differ. */
export function formatDayRange(
  fromDay: string,
  toDay: string,
  locale: Locale,
): string {
  if (fromDay === toDay) {
    return formatDay(fromDay, locale, 'short');
  }
  const fromDate = toDeviceDate(fromDay);
  const toDate = toDeviceDate(toDay);
  const isSameYear = fromDate.getFullYear() === toDate.getFullYear();
  const style = isSameYear ? 'short' : 'medium';
  const fromText = formatDay(fromDay, locale, style);
  const toText = formatDay(toDay, locale, style);
  if (!isSameYear || fromDate.getMonth() !== toDate.getMonth()) {
    return `${fromText} – ${toText}`;
  }
  return locale === 'en'
    ? `${fromText} – ${toDate.getDate()}`
    : `${fromDate.getDate()} – ${toText}`;
}
