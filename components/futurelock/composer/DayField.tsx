import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Chip, cn, InlineError, LinkRow, Text } from '@/components/ui';
import { dayAfter, isWithin, localDayOf, openDaysFrom, type Day } from '@/domain/futurelock/days';
import { MINUTE } from '@/domain/time';
import { useAdapters } from '@/hooks/useClient';
import { useServerTime } from '@/hooks/useServerTime';
import { formatLongDate } from '@/utils/dates';
import { CalendarSheet } from './CalendarSheet';

const QUICK_CHOICES = [
  { label: 'In a week', wait: { weeks: 1 } },
  { label: 'In a month', wait: { months: 1 } },
  { label: 'In a year', wait: { years: 1 } },
];

interface Props {
  day: Day;
  error?: string;
  onChange: (day: Day) => void;
}

export function DayField({ day, error, onChange }: Props) {
  const { datePicker } = useAdapters();
  const [marked, setMarked] = useState<Day | null>(null);
  const today = localDayOf(useServerTime(MINUTE));
  const range = openDaysFrom(today);

  function pick() {
    const start = isWithin(day, range) ? day : range.first;
    if (datePicker.kind === 'dialog') datePicker.open({ day: start, range, onChange });
    else setMarked(start);
  }

  return (
    <View className="gap-2">
      <Text aria-hidden variant="label" className="px-1">
        Opens
      </Text>
      <View role="radiogroup" aria-label="Opens" className="flex-row flex-wrap gap-2">
        {QUICK_CHOICES.map(({ label, wait }) => (
          <Chip
            key={label}
            label={label}
            selected={day === dayAfter(today, wait)}
            className="grow"
            onPress={() => onChange(dayAfter(today, wait))}
          />
        ))}
      </View>
      <Card className={cn('rounded-control p-0', error && 'border-danger')}>
        <LinkRow
          icon={CalendarDays}
          label={day ? formatLongDate(parseISO(day)) : 'Choose a day'}
          description={
            day ? 'As the day begins, in your time zone' : 'From tomorrow to 10 years ahead'
          }
          onPress={pick}
        />
      </Card>
      <InlineError message={error} className="px-1" />
      {datePicker.kind === 'inline' && (
        <CalendarSheet
          Calendar={datePicker.Calendar}
          marked={marked}
          range={range}
          onMark={setMarked}
          onChoose={onChange}
        />
      )}
    </View>
  );
}
