import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { memoize } from 'es-toolkit/function/memoize';

type Instant = number | Date;

/** A formatter is costly to make and keeps the zone it was made in, so there is one per offset. */
function formatter(options: Intl.DateTimeFormatOptions) {
  const forOffset = memoize((_offset: number) => new Intl.DateTimeFormat(undefined, options));
  return (at: Instant) => forOffset(new Date().getTimezoneOffset()).format(at);
}

const shortWeekday = formatter({ weekday: 'short' });
const longWeekday = formatter({ weekday: 'long' });

const weekdayAndDate = formatter({ weekday: 'short', day: 'numeric', month: 'long' });
const numericDate = formatter({ day: 'numeric', month: 'numeric', year: '2-digit' });

/** "9:41 AM" */
export const formatTime = formatter({ hour: 'numeric', minute: '2-digit' });

/** "Mar 15" */
export const formatDayAndMonth = formatter({ day: 'numeric', month: 'short' });

/** "March 15, 2027" */
export const formatLongDate = formatter({ day: 'numeric', month: 'long', year: 'numeric' });

/** For a list's row: "9:41 AM", "Yesterday", "Mon", "Mar 15" or "3/15/25". */
export function formatListTime(at: Instant, now: Instant = Date.now()): string {
  const days = differenceInCalendarDays(now, at);
  if (days === 0) return formatTime(at);
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return shortWeekday(at);
  return isSameYear(at, now) ? formatDayAndMonth(at) : numericDate(at);
}

/** Above a day's messages: "Today", "Yesterday", "Monday", "Mon, March 15" or the long date. */
export function formatDayLine(at: Instant, now: Instant = Date.now()): string {
  const days = differenceInCalendarDays(now, at);
  if (days === 0) return 'Today';
  if (days === 1) return 'Yesterday';
  if (days > 1 && days < 7) return longWeekday(at);
  return isSameYear(at, now) ? weekdayAndDate(at) : formatLongDate(at);
}

/** "Yesterday, 9:41 AM" */
export function formatDayAndTime(at: Instant, now: Instant = Date.now()): string {
  return `${formatDayLine(at, now)}, ${formatTime(at)}`;
}

/** "Just now", "5 min ago", "3 h ago", "Yesterday", "4 days ago", then the date. */
export function formatTimeAgo(at: Instant, now: Instant = Date.now()): string {
  const minutes = differenceInMinutes(now, at);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 24 * 60) return `${Math.floor(minutes / 60)} h ago`;
  const days = differenceInCalendarDays(now, at);
  return days > 1 && days < 7 ? `${days} days ago` : formatListTime(at, now);
}
