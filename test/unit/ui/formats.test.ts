import { expect, test } from 'vitest';
import { formatDayLine, formatListTime, formatTimeAgo } from '@/utils/dates';
import { formatDuration } from '@/utils/durations';
import { initialsOf } from '@/utils/initials';

const now = new Date(2027, 2, 15, 0, 5);
const minutesAgo = (minutes) => new Date(now.getTime() - minutes * 60_000);

test('a day ends at midnight, not after 24 hours', () => {
  expect(formatDayLine(minutesAgo(4), now)).toBe('Today');
  expect(formatDayLine(minutesAgo(6), now)).toBe('Yesterday');
  expect(formatListTime(minutesAgo(6), now)).toBe('Yesterday');
});

test('a weekday stands alone only while it can mean one day', () => {
  const weekday = (date) => date.toLocaleDateString(undefined, { weekday: 'long' });
  const [sixDaysAgo, aWeekAgo] = [new Date(2027, 2, 9), new Date(2027, 2, 8)];
  expect(formatDayLine(sixDaysAgo, now)).toBe(weekday(sixDaysAgo));
  expect(formatDayLine(aWeekAgo, now)).not.toBe(weekday(aWeekAgo));
});

test('only another year is named', () => {
  expect(formatDayLine(new Date(2026, 11, 31), now)).toContain('2026');
  expect(formatDayLine(new Date(2027, 0, 1), now)).not.toContain('2027');
});

test.each([
  [-10, 'Just now'],
  [0.9, 'Just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [1439, '23 h ago'],
  [3.5 * 1440, '4 days ago'],
])('%d minutes ago is "%s"', (minutes, text) => {
  expect(formatTimeAgo(minutesAgo(minutes), now)).toBe(text);
});

test.each([
  [7.9, '0:07'],
  [750, '12:30'],
  [3723, '1:02:03'],
  [-1, '0:00'],
  [NaN, '0:00'],
  [Infinity, '0:00'],
])('%d seconds are "%s"', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  [' ana  maria silva ', 'AS'],
  ['e\u0301mile', 'E\u0301'],
  ['👨‍👩‍👧‍👦 family', '👨‍👩‍👧‍👦F'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
