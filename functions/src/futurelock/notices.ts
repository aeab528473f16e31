import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isNoteToSelf } from '@/domain/futurelock/lock';
import { linkTo } from '@/domain/links';
import type { Context } from '../core/server';
import { displayNameOf } from '../people/relations';
import { notify, withdrawNotice } from '../push/notify';
import type { StoredLock } from './documents';

const noticeIdOf = (id: string) => `futurelock-${id}`;

export async function announce(context: Context, id: string, lock: StoredLock): Promise<boolean> {
  const sender = isNoteToSelf(lock)
    ? 'your past self'
    : await displayNameOf(context, lock.senderId);
  const age = formatDistanceStrict(context.now, lock.createdAt.toMillis());
  return notify(context, [lock.recipientId], {
    kind: 'futurelock',
    id: noticeIdOf(id),
    title: `A FutureLock from ${sender}`,
    body: `Sealed ${age} ago, and ready to open.`,
    link: linkTo.futureLock(id),
  });
}

export function withdrawAnnouncement(
  context: Context,
  id: string,
  recipientId: string,
): Promise<void> {
  return withdrawNotice(context, [recipientId], noticeIdOf(id));
}
