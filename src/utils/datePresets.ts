import { addDays, formatDayRange, type Locale } from '@ramal/core';
import type { TFunction } from 'i18next';

/** Network days, both inclusive. */
export type DayRange = { from: string; to: string };

export const DATE_PRESETS = [
  'all',
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
] as const;

/** A preset is kept by name, so that its range moves when the day changes. */
export type DateSelection = (typeof DATE_PRESETS)[number] | DayRange;

function getMonthToDate(day: string): DayRange {
  return { from: `${day.slice(0, 7)}-01`, to: day };
}

/** Returns undefined for all dates. */
export function resolveDayRange(
  selection: DateSelection,
  today: string,
): DayRange | undefined {
  switch (selection) {
    case 'all':
      return undefined;
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return { from: addDays(today, -1), to: addDays(today, -1) };
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addDays(getMonthToDate(today).from, -1));
    default:
      return selection;
  }
}

export function formatDateSelection(
  selection: DateSelection,
  locale: Locale,
  t: TFunction,
): string {
  return typeof selection === 'string'
    ? t(`history.dates.presets.${selection}`)
    : formatDayRange(selection.from, selection.to, locale);
}
