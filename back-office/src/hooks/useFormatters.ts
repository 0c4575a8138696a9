import {
  formatCount,
  formatDateTime,
  formatDay,
  formatMoney,
  formatPercent,
  formatTime,
  getNetworkDay,
  type DayStyle,
  type Instant,
} from '@ramal/core';
import { useAccount } from './useAccount';
import { useLocale } from './useLocale';

/** Binds core's formatters to the admin's language and the network's currency and time zone. */
export function useFormatters() {
  const { network } = useAccount();
  const locale = useLocale();
  const timeZone = network.time_zone;
  return {
    formatMoney: (amountMinor: number, options?: { showSign?: boolean }) =>
      formatMoney(amountMinor, network, locale, options),
    formatCount: (count: number) => formatCount(count, locale),
    /** Options for a plural text: `count` selects the form and `total` is displayed. */
    getCountOptions: (count: number) => ({
      count,
      total: formatCount(count, locale),
    }),
    formatPercent: (basisPoints: number) => formatPercent(basisPoints, locale),
    formatDay: (day: string, style?: DayStyle) => formatDay(day, locale, style),
    formatTime: (instant: Instant) => formatTime(instant, timeZone, locale),
    formatDateTime: (
      instant: Instant,
      options?: { showSeconds?: boolean; dayStyle?: DayStyle },
    ) => formatDateTime(instant, timeZone, locale, options),
    getDay: (instant: Instant) => getNetworkDay(instant, timeZone),
  };
}

export type Formatters = ReturnType<typeof useFormatters>;
