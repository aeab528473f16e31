import { difference, without } from 'es-toolkit';
import { isNews, type Content } from '@/domain/chat/content';
import { previewOf } from '@/domain/chat/preview';
import { linkTo } from '@/domain/links';
import { findAmong } from '../core/filters';
import type { Context } from '../core/server';
import { blocks } from '../people/documents';
import { displayNameOf } from '../people/relations';
import { notify, withdrawNotice } from '../push/notify';
import { messagesOf, settingsOf, type StoredMessage } from './documents';

export type SentMessage = StoredMessage & Content & { id: string };

const noticeIdOf = ({ id }: SentMessage) => `message-${id}`;

/** A missed call is announced by the calls area. */
function audienceOf(message: SentMessage): string[] {
  if (message.kind === 'group') {
    return message.event === 'created' || message.event === 'added' ? message.targetIds : [];
  }
  return isNews(message) && message.kind !== 'call' ? without(message.to, message.senderId) : [];
}

/** Only the audience's blocks are read: any number of others may have blocked the sender. */
async function whoWantsQuiet(
  { db, now }: Context,
  { conversationId, senderId }: SentMessage,
  audience: string[],
) {
  const [muted, blocking] = await Promise.all([
    settingsOf(db, conversationId).where('mutedUntil', '>', new Date(now)).get(),
    findAmong(blocks(db).where('blockedId', '==', senderId), 'blockerId', audience),
  ]);
  return [...muted.docs.map(({ id }) => id), ...blocking.map((block) => block.data().blockerId)];
}

async function isDeleted({ db }: Context, { conversationId, id }: SentMessage) {
  return (await messagesOf(db, conversationId).doc(id).get()).data()?.deletedForAll ?? true;
}

export function withdrawAnnouncement(context: Context, message: SentMessage): Promise<void> {
  return withdrawNotice(context, without(message.to, message.senderId), noticeIdOf(message));
}

export async function announce(context: Context, message: SentMessage, groupName: string | null) {
  const audience = audienceOf(message);
  if (!context.push || audience.length === 0) return;

  const [quiet, sender, isTooLate] = await Promise.all([
    whoWantsQuiet(context, message, audience),
    displayNameOf(context, message.senderId),
    isDeleted(context, message),
  ]);
  if (isTooLate) return;

  const inGroup =
    message.kind === 'group' ? `${sender} added you` : `${sender}: ${previewOf(message)}`;
  await notify(context, difference(audience, quiet), {
    kind: 'message',
    id: noticeIdOf(message),
    title: groupName ?? sender,
    body: groupName ? inGroup : previewOf(message),
    link: linkTo.conversation(message.conversationId),
  });
  // Triggers run in any order, so the deletion's may have withdrawn this before it was sent.
  if (await isDeleted(context, message)) await withdrawAnnouncement(context, message);
}
