import { getDeviceDay, toDeviceDate } from '@ramal/core';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { CalendarProps, DatePicker, DatePickerOptions } from '../types';

function parseOptions({ value, minDate, maxDate }: DatePickerOptions) {
  return {
    value: toDeviceDate(value),
    minimumDate: minDate === undefined ? undefined : toDeviceDate(minDate),
    maximumDate: maxDate === undefined ? undefined : toDeviceDate(maxDate),
  };
}

function pickDate(options: DatePickerOptions): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...parseOptions(options),
      mode: 'date',
      onValueChange: (_event, date) => resolve(getDeviceDay(date)),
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
      onValueChange={(_event, date) => onChange(getDeviceDay(date))}
    />
  );
}

export const androidDatePicker: DatePicker = {
  presentation: 'dialog',
  pickDate,
};

export const iosDatePicker: DatePicker = { presentation: 'inline', Calendar };
