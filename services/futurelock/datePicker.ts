import type { ComponentType } from 'react';
import type { Day, DayRange } from '@/domain/futurelock/days';

export interface DayChoice {
  day: Day;
  range: DayRange;
  onChange(day: Day): void;
}

export interface CalendarProps extends DayChoice {
  accentColor: string;
  scheme: 'light' | 'dark';
}

/** The system's way to choose a day: a dialog of its own, or a calendar for the app to place. */
export type DatePicker =
  | { kind: 'dialog'; open(choice: DayChoice): void }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };
