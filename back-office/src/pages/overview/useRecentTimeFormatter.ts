import { useFormatters } from '../../hooks';

/** Returns a formatter that shows only the time on `today`, and adds the date on other days. */
export function useRecentTimeFormatter(
  today: string,
): (instant: string) => string {
  const { formatDateTime, formatTime, getDay } = useFormatters();
  return instant =>
    getDay(instant) === today
      ? formatTime(instant)
      : formatDateTime(instant, { dayStyle: 'short' });
}
