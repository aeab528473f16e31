import { tzOffset } from '@date-fns/tz';
import { Refusal } from '../refusal';
import { DAY, MINUTE } from '../time';
import { isWithin, openDaysFrom, OUT_OF_RANGE, type Day } from './days';

// For the server alone: Hermes cannot be relied on for another zone's offset.

const offsetAt = (instant: number, zone: string) => tzOffset(zone, new Date(instant)) * MINUTE;

/** The first instant of a day in a zone, also where its midnight is skipped or comes twice. */
export function opensAtFor(day: Day, zone: string): Date {
  const midnight = Date.parse(`${day}T00:00Z`);
  const candidates = [midnight - DAY, midnight + DAY]
    .map((nearby) => midnight - offsetAt(nearby, zone))
    .filter((instant) => instant + offsetAt(instant, zone) >= midnight);
  return new Date(Math.min(...candidates));
}

/** Refuses a day that is too near or too far, by the calendar of the sender's zone. */
export function checkOpenDay(day: Day, zone: string, now: number): void {
  const offset = offsetAt(now, zone);
  if (Number.isNaN(offset) || Math.abs(offset) >= DAY) {
    throw new Refusal('invalid-argument', "Morrow doesn't know this phone's time zone.", 'zone');
  }
  const today = new Date(now + offset).toISOString().slice(0, 10);
  if (!isWithin(day, openDaysFrom(today)))
    throw new Refusal('invalid-argument', OUT_OF_RANGE, 'day');
}
