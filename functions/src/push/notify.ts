import { notificationSettingsPath, type Notice, type PushContent } from '@/domain/push/notice';
import { shorten } from '@/domain/text';
import type { Context } from '../core/server';
import { addressesOf } from './addresses';

/** Apple and Google take 4 KB to a push, and a lock screen shows less than this. */
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 180;

async function whoWants({ db }: Context, uids: string[], { kind }: Notice): Promise<string[]> {
  const settings = await db.getAll(...uids.map((uid) => db.doc(notificationSettingsPath(uid))));
  return uids.filter((_, index) => settings[index]?.get(kind) !== false);
}

/** A failed push is reported and not thrown: what it tells of has happened all the same. */
async function push(context: Context, uids: string[], content: PushContent): Promise<void> {
  if (!context.push || uids.length === 0) return;
  try {
    const wanted = content.kind === 'show' ? await whoWants(context, uids, content.notice) : uids;
    const deliveries = (await addressesOf(context, wanted)).map(({ uid, address }) => ({
      address,
      push: { ...content, to: uid },
    }));
    if (deliveries.length > 0) await context.push.send(deliveries);
  } catch (error) {
    await context.reportError(error);
  }
}

/** Shows a notice on every device of those members who have its kind turned on. */
export function notify(context: Context, uids: string[], notice: Notice): Promise<void> {
  const title = shorten(notice.title, MAX_TITLE_LENGTH);
  const body = shorten(notice.body, MAX_BODY_LENGTH);
  return push(context, uids, { kind: 'show', notice: { ...notice, title, body } });
}

/** Takes a notice off those members' devices. */
export function withdrawNotice(context: Context, uids: string[], noticeId: string): Promise<void> {
  return push(context, uids, { kind: 'withdraw', noticeId });
}
