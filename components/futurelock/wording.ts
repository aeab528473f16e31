import { startOfDay } from 'date-fns/startOfDay';
import type { Lock } from '@/domain/futurelock/lock';
import { formatLongDate, formatTime } from '@/utils/dates';

export function standingOf({ state, opensAt, openedAt, recipientId }: Lock, uid: string): string {
  if (openedAt !== null) return `Opened ${formatLongDate(openedAt)}`;
  if (state === 'locked') return `Opens ${formatLongDate(opensAt)}`;
  return recipientId === uid ? 'Ready to open' : 'Not opened yet';
}

/** A sentence to follow the standing, under a sealed envelope. */
export function noteOn(
  { state, senderId, recipientId, createdAt, opensAt }: Lock,
  uid: string,
): string {
  if (state !== 'locked') {
    return recipientId === uid
      ? `It has waited for you since ${formatLongDate(createdAt)}.`
      : `Its day came on ${formatLongDate(opensAt)}.`;
  }
  // The sender's midnight is some other hour in another zone.
  const time =
    startOfDay(opensAt).getTime() === opensAt ? 'then' : `${formatTime(opensAt)} that day`;
  return `It stays sealed until ${time}${senderId === uid ? ', even to you' : ''}.`;
}
