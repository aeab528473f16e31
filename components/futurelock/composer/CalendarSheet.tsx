import { use, type ComponentType } from 'react';
import { Button, InlineError, Sheet } from '@/components/ui';
import { isWithin, OUT_OF_RANGE, type Day, type DayRange } from '@/domain/futurelock/days';
import { SchemeContext, useColors } from '@/hooks/useColors';
import type { CalendarProps } from '@/services/futurelock/datePicker';

interface Props {
  Calendar: ComponentType<CalendarProps>;
  /** The day that is marked. Without one, the sheet is closed. */
  marked: Day | null;
  range: DayRange;
  onMark: (day: Day | null) => void;
  onChoose: (day: Day) => void;
}

export function CalendarSheet({ Calendar, marked, range, onMark, onChoose }: Props) {
  const { accent } = useColors();
  const scheme = use(SchemeContext);
  const day = marked ?? range.first;
  const isAllowed = isWithin(day, range);

  function finish() {
    onMark(null);
    onChoose(day);
  }

  return (
    <Sheet
      visible={marked !== null}
      title="When does it open?"
      contentClassName="items-center gap-2"
      footer={<Button label="Choose this day" disabled={!isAllowed} onPress={finish} />}
      onClose={() => onMark(null)}
    >
      <Calendar day={day} range={range} accentColor={accent} scheme={scheme} onChange={onMark} />
      <InlineError message={isAllowed ? null : OUT_OF_RANGE} />
    </Sheet>
  );
}
