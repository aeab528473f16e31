import type { CalendarProps, DatePicker } from '@/services/futurelock/datePicker';

function Calendar({ day, range, onChange, accentColor, scheme }: CalendarProps) {
  return (
    <input
      type="date"
      aria-label="Day"
      defaultValue={day}
      min={range.first}
      max={range.last}
      onChange={({ target }) => onChange(target.value)}
      style={{
        colorScheme: scheme,
        alignSelf: 'stretch',
        padding: 16,
        border: `1px solid ${accentColor}`,
        borderRadius: 20,
        background: 'none',
        font: '16px system-ui',
      }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: 'inline', Calendar };
