import { chunk } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { messageIdFor } from '@/domain/chat/ids';
import { messageFields } from '../chat';
import { randomId } from '../client';

async function backdate(chat, time) {
  const batch = chat.firestore.batch().update(chat, { createdAt: time, lastMessageAt: time });
  for (const receipt of await chat.collection('receipts').listDocuments()) {
    const marks =
      receipt.id === 'summary' ? ['allDelivered', 'allRead'] : ['deliveredUpTo', 'readUpTo'];
    batch.update(receipt, Object.fromEntries(marks.map((mark) => [mark, time])));
  }
  for (const line of await chat.collection('messages').listDocuments()) {
    batch.update(line, { sentAt: time, updatedAt: time });
  }
  await batch.commit();
}

/** Moves new chats' beginnings back by `ago`, so that they can be given a history, a message every `step`. */
export async function beginInThePast(db, conversationIds, ago, step) {
  let now = Date.now() - ago;
  const chatOf = (id) => db.doc(`conversations/${id}`);
  const membersOf = {};
  for (const id of conversationIds) {
    await backdate(chatOf(id), Timestamp.fromMillis(now));
    membersOf[id] = (await chatOf(id).get()).get('memberIds');
  }

  return {
    /** Each message is `{ conversationId, senderId, body }`, and may name its `id` and `to`. Gives the ids. */
    async post(messages) {
      const all = messages.map((each) => ({
        id: messageIdFor(each.senderId, randomId()),
        ...each,
      }));
      for (const part of chunk(all, 400)) {
        const batch = db.batch();
        const lastAt = new Map();
        for (const { conversationId, id, senderId, body, to = membersOf[conversationId] } of part) {
          now += step;
          lastAt.set(conversationId, Timestamp.fromMillis(now));
          batch.create(
            chatOf(conversationId).collection('messages').doc(id),
            messageFields(senderId, conversationId, to, body, now),
          );
        }
        lastAt.forEach((lastMessageAt, id) => batch.update(chatOf(id), { lastMessageAt }));
        await batch.commit();
      }
      return all.map(({ id }) => id);
    },

    async markRead({ uid }, conversationId) {
      const time = Timestamp.fromMillis(now);
      await chatOf(conversationId)
        .collection('receipts')
        .doc(uid)
        .update({ deliveredUpTo: time, readUpTo: time });
    },
  };
}
