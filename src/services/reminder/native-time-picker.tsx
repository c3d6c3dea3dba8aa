import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { combineDateAndTime, toTimeOfDay } from '../../domain/reminder';
import type { TimePickerProps } from './time-picker';

/** The picker edits a whole `Date`, and today can lack an hour because of daylight saving. */
const REFERENCE_DATE = '2026-01-15';

export function NativeTimePicker({
  label,
  language,
  time,
  onSelect,
  renderButton,
}: TimePickerProps) {
  const pickerProps = {
    mode: 'time',
    value: combineDateAndTime(REFERENCE_DATE, time),
    onValueChange: (_event: unknown, date: Date) => onSelect(toTimeOfDay(date)),
  } as const;

  if (Platform.OS === 'android') return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant="light"
      locale={language}
      accessibilityLabel={label}
    />
  );
}
