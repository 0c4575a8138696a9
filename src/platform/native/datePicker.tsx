import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarProps, DatePicker, DatePickerOptions } from '../types';

// The pickers use the device's time zone, and so do parseISO and formatISO.
// `new Date('YYYY-MM-DD')` is UTC, which is the previous day in the Americas.
function parseOptions({ value, minDate, maxDate }: DatePickerOptions) {
  return {
    value: parseISO(value),
    minimumDate: minDate === undefined ? undefined : parseISO(minDate),
    maximumDate: maxDate === undefined ? undefined : parseISO(maxDate),
  };
}

function formatCalendarDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function pickDate(options: DatePickerOptions): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...parseOptions(options),
      mode: 'date',
      onValueChange: (_event, date) => resolve(formatCalendarDay(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** The iOS month view. */
function Calendar({
  locale,
  accentColor,
  accessibilityLabel,
  onChange,
  ...options
}: CalendarProps) {
  return (
    <DateTimePicker
      {...parseOptions(options)}
      mode="date"
      display="inline"
      locale={locale}
      accentColor={accentColor}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatCalendarDay(date))}
    />
  );
}

export const androidDatePicker: DatePicker = {
  presentation: 'dialog',
  pickDate,
};

export const iosDatePicker: DatePicker = { presentation: 'inline', Calendar };
