import { hasMedia, isAnnotation } from '@/domain/chat/content';
import { DAY, MINUTE } from '@/domain/time';
import type { Context } from '../core/server';
import { conversations, type StoredMessage } from './documents';
import { announce, withdrawAnnouncement, type SentMessage } from './notices';
import { updateIfUnchanged } from './updateIfUnchanged';

/** Every member reads each change of the conversation's document. */
const LAST_MESSAGE_PRECISION = MINUTE;

/** An erased account's whole history is deleted at once, and its old notices are long gone. */
const NOTICE_LIFETIME = DAY;

interface MessageChange {
  id: string;
  before?: StoredMessage;
  after?: StoredMessage;
}

async function afterSending(context: Context, message: SentMessage) {
  const snapshot = await conversations(context.db).doc(message.conversationId).get();
  const conversation = snapshot.data();
  if (!conversation) return;

  await announce(context, message, conversation.name);
  if (message.sentAt.toMillis() - conversation.lastMessageAt.toMillis() >= LAST_MESSAGE_PRECISION) {
    await updateIfUnchanged(snapshot, { lastMessageAt: message.sentAt });
  }
}

export async function afterMessage(context: Context, { id, before, after }: MessageChange) {
  if (!after || isAnnotation(after)) return;
  const message = { ...after, id };

  if (!before) {
    await afterSending(context, message);
  } else if (after.deletedForAll) {
    const age = after.updatedAt.toMillis() - after.sentAt.toMillis();
    if (age < NOTICE_LIFETIME) await withdrawAnnouncement(context, message);
    if (hasMedia(before)) await context.media?.delete(before.mediaKey);
  }
}
