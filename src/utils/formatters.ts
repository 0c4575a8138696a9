import {
  countDaysBetween,
  formatCount,
  formatDateTime,
  formatDay,
  formatMoney,
  formatTime,
  getNetworkDay,
  type DayStyle,
  type Instant,
  type Locale,
  type NetworkSettings,
} from '@ramal/core';
import type { TFunction } from 'i18next';

type TimeOptions = { showSeconds?: boolean };

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const DAYS_PER_WEEK = 7;

function getElapsedTime(instant: Instant, now: Date) {
  const minutes = Math.floor(
    (now.getTime() - new Date(instant).getTime()) / MINUTE_MS,
  );
  return { minutes, hours: Math.floor(minutes / MINUTES_PER_HOUR) };
}

export function createFormatters(
  network: NetworkSettings,
  locale: Locale,
  t: TFunction,
) {
  const timeZone = network.time_zone;

  /** Returns the `YYYY-MM-DD` day of `instant` in the network's time zone. */
  function getDay(instant: Instant): string {
    return getNetworkDay(instant, timeZone);
  }

  /** Formats `Today`, `Yesterday`, `Jan 7` or, in another year, `Jan 7, 2026`. */
  function formatRelativeDay(day: string, now: Date): string {
    const today = getDay(now);
    if (day === today) {
      return t('common.today');
    }
    if (countDaysBetween(day, today) === 1) {
      return t('common.yesterday');
    }
    return formatShortDay(day, today);
  }

  function formatShortDay(day: string, today: string): string {
    const isSameYear = day.slice(0, 4) === today.slice(0, 4);
    return formatDay(day, locale, isSameYear ? 'short' : 'medium');
  }

  /** Formats `just now`, `6 min ago`, `3 h ago`, `yesterday` or `on Jan 7`, to follow a verb. */
  function formatRelativeTime(instant: Instant, now: Date): string {
    const { minutes, hours } = getElapsedTime(instant, now);
    if (minutes < 1) {
      return t('app.justNow');
    }
    if (hours < 1) {
      return t('app.minutesAgo', { minutes });
    }
    if (hours < HOURS_PER_DAY) {
      return t('app.hoursAgo', { hours });
    }
    const day = getDay(instant);
    const today = getDay(now);
    return countDaysBetween(day, today) === 1
      ? t('app.yesterday')
      : t('app.onDay', { day: formatShortDay(day, today) });
  }

  /** Formats `Now`, `6 min`, `3 h`, `Tue` or `Jan 7`, for the end of a row. */
  function formatAge(instant: Instant, now: Date): string {
    const { minutes, hours } = getElapsedTime(instant, now);
    if (minutes < 1) {
      return t('app.age.now');
    }
    if (hours < 1) {
      return t('app.age.minutes', { minutes });
    }
    if (hours < HOURS_PER_DAY) {
      return t('app.age.hours', { hours });
    }
    const day = getDay(instant);
    const today = getDay(now);
    return countDaysBetween(day, today) < DAYS_PER_WEEK
      ? formatDay(day, locale, 'weekday')
      : formatShortDay(day, today);
  }

  return {
    getDay,
    formatAge,
    formatRelativeDay,
    formatRelativeTime,
    formatMoney: (amountMinor: number, options?: { showSign?: boolean }) =>
      formatMoney(amountMinor, network, locale, options),
    formatCount: (count: number) => formatCount(count, locale),
    formatDay: (day: string, style?: DayStyle) => formatDay(day, locale, style),
    formatTime: (instant: Instant, options?: TimeOptions) =>
      formatTime(instant, timeZone, locale, options),
    formatDateTime: (
      instant: Instant,
      options?: TimeOptions & { dayStyle?: DayStyle },
    ) => formatDateTime(instant, timeZone, locale, options),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
