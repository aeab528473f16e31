import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { localDayOf } from '@/domain/futurelock/days';
import type { CalendarProps, DatePicker, DayChoice } from './datePicker';

function optionsFor({ day, range, onChange }: DayChoice) {
  return {
    mode: 'date',
    // The picker carries the time over to the chosen day, and every day has a noon.
    value: parseISO(`${day}T12:00`),
    minimumDate: parseISO(range.first),
    maximumDate: endOfDay(parseISO(range.last)),
    onValueChange: (_event: unknown, date: Date) => onChange(localDayOf(date)),
  } as const;
}

function Calendar({ accentColor, scheme, ...choice }: CalendarProps) {
  return (
    <DateTimePicker
      {...optionsFor(choice)}
      display="inline"
      accentColor={accentColor}
      themeVariant={scheme}
    />
  );
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: (choice) => DateTimePickerAndroid.open(optionsFor(choice)) }
    : { kind: 'inline', Calendar };
