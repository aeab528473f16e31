import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

/** A day of the calendar, in no zone: "2027-03-15". Days compare as text. */
export type Day = string;

export interface DayRange {
  first: Day;
  last: Day;
}

const MAX_YEARS_AHEAD = 10;

export const OUT_OF_RANGE = `Choose a day from tomorrow to ${MAX_YEARS_AHEAD} years ahead.`;

const isDay = (text: string) => /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

/** The day of an instant, in this device's zone. */
export const localDayOf = (at: number | Date): Day => formatISO(at, { representation: 'date' });

export const dayAfter = (day: Day, wait: Duration): Day => localDayOf(add(parseISO(day), wait));

export function openDaysFrom(today: Day): DayRange {
  return { first: dayAfter(today, { days: 1 }), last: dayAfter(today, { years: MAX_YEARS_AHEAD }) };
}

export const isWithin = (day: Day, { first, last }: DayRange) =>
  isDay(day) && first <= day && day <= last;
