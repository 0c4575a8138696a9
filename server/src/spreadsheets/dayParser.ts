import { getDeviceDay, getNetworkDay, normalizeSearchText } from '@ramal/core';
import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';
import type { CellParser, CellResult } from './cellParsers';

export type DateOrder = 'day_first' | 'month_first';

// The patterns apply to lower-case text.
const TIME_SUFFIX =
  /(?:t|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.? ?m\.?)?$/;
const ISO_INSTANT =
  /^(\d{4}-\d\d-\d\d)[t ](\d\d:\d\d[\d:.]*) ?(?:z|utc|([+-]\d\d):?(\d\d)?)$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;
const NAMED_MONTH_PATTERNS = ['d MMMM yyyy', 'MMMM d yyyy'];

function createDay(
  year: number,
  month: number,
  dayOfMonth: number,
): CellResult<string> {
  if (!isExists(year, month - 1, dayOfMonth)) {
    return { ok: false, code: 'date_invalid' };
  }
  const date = new Date(Date.UTC(year, month - 1, dayOfMonth));
  return { ok: true, value: date.toISOString().slice(0, 10) };
}

function inferDateOrder(first: number, second: number): DateOrder | null {
  if (first > 12 || first === second) {
    return 'day_first';
  }
  return second > 12 ? 'month_first' : null;
}

function parseNamedMonthDay(text: string): CellResult<string> {
  const words = text.replace(/ de |[-/., ]+/g, ' ');
  for (const locale of [enUS, es]) {
    for (const pattern of NAMED_MONTH_PATTERNS) {
      const date = parse(words, pattern, 0, { locale });
      // date-fns would read a two-digit year as the first century.
      if (date.getFullYear() >= 1000) {
        return { ok: true, value: getDeviceDay(date) };
      }
    }
  }
  return { ok: false, code: 'date_invalid' };
}

function parseDayText(text: string, dateOrder?: DateOrder): CellResult<string> {
  const yearFirstMatch = YEAR_FIRST.exec(text);
  if (yearFirstMatch) {
    const [, year, month, dayOfMonth] = yearFirstMatch;
    return createDay(Number(year), Number(month), Number(dayOfMonth));
  }
  const yearLastMatch = YEAR_LAST.exec(text);
  if (!yearLastMatch) {
    return parseNamedMonthDay(text);
  }
  const [, first = 0, second = 0, year = 0] = yearLastMatch.map(Number);
  switch (dateOrder ?? inferDateOrder(first, second)) {
    case 'day_first':
      return createDay(year, second, first);
    case 'month_first':
      return createDay(year, first, second);
    case null:
      return { ok: false, code: 'date_ambiguous' };
  }
}

/**
 * Parses a network day. A time with a UTC offset is converted to `timeZone`;
 * any other time is ignored. Without `dateOrder`, `01/02/2027` is rejected.
 */
export function createDayParser(
  timeZone: string,
  dateOrder?: DateOrder,
): CellParser<string> {
  return cell => {
    const text = normalizeSearchText(cell.text);
    const [, day, time, offsetHours = '+00', offsetMinutes = '00'] =
      ISO_INSTANT.exec(text) ?? [];
    if (day === undefined) {
      return parseDayText(text.replace(TIME_SUFFIX, ''), dateOrder);
    }
    const instant = new Date(`${day}T${time}${offsetHours}:${offsetMinutes}`);
    return parseDayText(day).ok && !Number.isNaN(instant.getTime())
      ? { ok: true, value: getNetworkDay(instant, timeZone) }
      : { ok: false, code: 'date_invalid' };
  };
}
