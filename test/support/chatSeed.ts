import { chunk, range } from 'es-toolkit';
import { groupIdFor, messageIdFor } from '@/domain/chat/ids';
import { HOUR, MINUTE } from '@/domain/time';
import { saveArrivals } from '@/services/chat/local/saveArrivals';
import { summarize } from '@/services/chat/local/summaries';
import { mixedContent } from './chatContent';

// These fill a device's own database through the app's store, and tell the server nothing.
// `sql` is anything with the `all` and `run` of a session's database.

const randomId = () => crypto.randomUUID().replaceAll('-', '');

function history(conversationId, memberIds, count, endsAt, contentBy) {
  const messages = range(count).map((index) => {
    const senderId = memberIds[Math.floor(index * 0.7) % memberIds.length];
    const sentAt = endsAt - (count - 1 - index) * MINUTE;
    const id = messageIdFor(senderId, randomId());
    return {
      type: 'message',
      conversationId,
      id,
      senderId,
      sentAt,
      updatedAt: sentAt,
      content: contentBy(senderId, index),
    };
  });
  const marks = { conversationId, deliveredUpTo: endsAt, readUpTo: endsAt };
  return [...messages, { type: 'receipt', ...marks }, { type: 'ticks', ...marks }];
}

async function store(sql, uid, arrivals, chatIds) {
  for (const part of chunk(arrivals, 10_000)) await saveArrivals(sql, uid, part);
  await summarize(sql, chatIds, uid, []);
}

/** Gives a chat that many messages, all read, the last of them an hour old. */
export async function seedMessages(
  sql,
  uid,
  { conversationId, memberIds, count, contentBy = mixedContent() },
) {
  await store(sql, uid, history(conversationId, memberIds, count, Date.now() - HOUR, contentBy), [
    conversationId,
  ]);
}

/** Adds groups named "Group 1" and so on, the first the newest, with a few messages each. Gives their ids. */
export async function seedChats(sql, uid, { memberIds, count, contentBy = mixedContent() }) {
  const ids = range(count).map(() => groupIdFor(randomId()));
  const arrivals = ids.flatMap((id, index) => {
    const at = Date.now() - (index + 1) * HOUR;
    const conversation = {
      id,
      type: 'group',
      name: `Group ${index + 1}`,
      photoUrl: null,
      memberIds,
      adminIds: [uid],
    };
    return [
      { type: 'conversation', conversationId: id, conversation, updatedAt: at, lastMessageAt: at },
      ...history(id, memberIds, 5, at, contentBy),
    ];
  });
  await store(sql, uid, arrivals, ids);
  return ids;
}
