import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeLeft } from '@/domain/futurelock/countdown';
import { dayAfter, OUT_OF_RANGE } from '@/domain/futurelock/days';
import { checkOpenDay, opensAtFor } from '@/domain/futurelock/opensAt';
import { DAY, HOUR, MINUTE } from '@/domain/time';

test.each([
  ['2027-03-15', 'America/New_York', '2027-03-15T04:00Z'],
  ['2027-06-01', 'Asia/Kathmandu', '2027-05-31T18:15Z'],
  ['2027-06-01', 'Pacific/Kiritimati', '2027-05-31T10:00Z'],
  ['2027-06-01', 'GMT+05:30', '2027-05-31T18:30Z'],
  // No midnight, two midnights, an evening that repeats its last hour, and a day that never was.
  ['2027-09-05', 'America/Santiago', '2027-09-05T04:00Z'],
  ['2027-11-07', 'America/Havana', '2027-11-07T04:00Z'],
  ['2027-04-04', 'America/Santiago', '2027-04-04T04:00Z'],
  ['2011-12-30', 'Pacific/Apia', '2011-12-30T10:00Z'],
])('%s in %s begins at %s', (day, zone, instant) => {
  expect(opensAtFor(day, zone)).toEqual(new Date(instant));
});

test('in any zone, it is that day at the opening time and not a moment before', () => {
  const days = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (date, timeZone) => {
      const day = date.toISOString().slice(0, 10);
      const { format } = new Intl.DateTimeFormat('sv', { timeZone });
      const opensAt = opensAtFor(day, timeZone).getTime();
      expect([format(opensAt - 1), format(opensAt)]).toEqual([dayAfter(day, { days: -1 }), day]);
    }),
    { numRuns: 500 },
  );
});

const lateInLondon = Date.parse('2028-02-28T23:30Z');

test.each([
  ['2028-02-29', 'Europe/London'],
  ['2038-02-28', 'Europe/London'],
  ['2028-03-01', 'Asia/Tokyo'],
  ['2038-02-28', 'Asia/Tokyo'],
])('%s can be chosen in %s', (day, zone) => {
  expect(() => checkOpenDay(day, zone, lateInLondon)).not.toThrow();
});

test.each([
  ['2028-02-28', 'Europe/London'],
  ['2038-03-01', 'Europe/London'],
  ['2028-02-29', 'Asia/Tokyo'],
  ['2029-02-29', 'UTC'],
  ['2029-1-1', 'UTC'],
  ['2029-01-01T12:00', 'UTC'],
])('%s is refused in %s', (day, zone) => {
  expect(() => checkOpenDay(day, zone, lateInLondon)).toThrow(OUT_OF_RANGE);
});

test.each(['Mars/Olympus', '+99:00', 'constructor'])('%s is no zone', (zone) => {
  expect(() => checkOpenDay('2029-01-01', zone, lateInLondon)).toThrow('time zone');
});

test('the countdown reads zero only once the time has come', () => {
  expect(timeLeft(3 * DAY + 2 * HOUR + MINUTE, 0)).toEqual({
    days: 3,
    hours: 2,
    minutes: 1,
    seconds: 0,
  });
  expect(timeLeft(DAY, DAY - 1)).toEqual({ days: 0, hours: 0, minutes: 0, seconds: 1 });
  expect(timeLeft(DAY, 2 * DAY)).toEqual({ days: 0, hours: 0, minutes: 0, seconds: 0 });
});
