/** The browser's date input, in place of the iOS calendar. */

import type { CalendarProps } from '../../src/platform';

export function DateInput({
  value,
  minDate,
  maxDate,
  accessibilityLabel,
  onChange,
}: CalendarProps) {
  return (
    <input
      key={accessibilityLabel}
      type="date"
      required
      className="date-input"
      aria-label={accessibilityLabel}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
