import { notificationSettingsPath, type Notice, type PushContent } from '@/domain/push/notice';
import { shorten, textLength } from '@/domain/text';
import type { Context } from '../core/server';
import { addressesOf } from './addresses';

/** A lock screen shows less than this. */
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 180;

/** Apple and Google take 4 KB to a push, and a single emoji can be 35 bytes. */
const MAX_TEXT_BYTES = 1000;

function fit(text: string, maxLength: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(MAX_TEXT_BYTES));
  if (read === text.length) return shorten(text, maxLength);
  // The last character may have been cut through, so the ellipsis takes its place.
  const start = text.slice(0, read);
  return shorten(`${start}…`, Math.min(maxLength, textLength(start)));
}

async function whoWants({ db }: Context, uids: string[], { kind }: Notice): Promise<string[]> {
  const settings = await db.getAll(...uids.map((uid) => db.doc(notificationSettingsPath(uid))));
  return uids.filter((_, index) => settings[index]?.get(kind) !== false);
}

/** A failed push is reported and not thrown: what it tells of has happened all the same. */
async function push(context: Context, uids: string[], content: PushContent): Promise<boolean> {
  if (!context.push || uids.length === 0) return true;
  try {
    const wanted = content.kind === 'show' ? await whoWants(context, uids, content.notice) : uids;
    const deliveries = (await addressesOf(context, wanted)).map(({ uid, address }) => ({
      address,
      push: { ...content, to: uid },
    }));
    if (deliveries.length > 0) await context.push.send(deliveries);
    return true;
  } catch (error) {
    await context.reportError(error);
    return false;
  }
}

/** Shows a notice on every device of those members who have its kind turned on. False if that failed. */
export function notify(context: Context, uids: string[], notice: Notice): Promise<boolean> {
  const title = fit(notice.title, MAX_TITLE_LENGTH);
  const body = fit(notice.body, MAX_BODY_LENGTH);
  return push(context, uids, { kind: 'show', notice: { ...notice, title, body } });
}

/** Takes a notice off those members' devices. */
export async function withdrawNotice(
  context: Context,
  uids: string[],
  noticeId: string,
): Promise<void> {
  await push(context, uids, { kind: 'withdraw', noticeId });
}
