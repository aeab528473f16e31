import { pick } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { hasMedia } from '@/domain/chat/content';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { personOf } from '../people/relations';
import { conversations, messagesOf, receiptsOf, typingOf } from './documents';
import { leaveGroup } from './groups';

function sentBy(db: Firestore, uid: string, kinds: string[]) {
  return db.collectionGroup('messages').where('senderId', '==', uid).where('kind', 'in', kinds);
}

/** The chat stays for the peer to read, unless the peer's account has gone too. */
async function leaveDirectChat(context: Context, id: string, uid: string, peerId = uid) {
  const { db, media } = context;
  const withoutMarksOf = (memberId: string) =>
    db.batch().delete(receiptsOf(db, id).doc(memberId)).delete(typingOf(db, id).doc(memberId));
  await withoutMarksOf(uid).commit();
  if (!(await personOf(context, peerId)).isDeleted) return;

  await forEachDocument(messagesOf(db, id), async (document) => {
    const message = document.data();
    if (hasMedia(message)) await media?.delete(message.mediaKey);
    await document.ref.delete();
  });
  // The peer's own erasure may be yet to come, and would no longer find this chat.
  await withoutMarksOf(peerId).delete(conversations(db).doc(id)).commit();
}

export async function eraseMember(context: Context, uid: string): Promise<void> {
  const { db } = context;
  await forEachDocument(conversations(db).where('memberIds', 'array-contains', uid), (document) => {
    const { type, memberIds } = document.data();
    if (type === 'group') return leaveGroup({ ...context, uid }, { conversationId: document.id });
    return leaveDirectChat(
      context,
      document.id,
      uid,
      memberIds.find((each) => each !== uid),
    );
  });

  const settings = db.collectionGroup('chatSettings').where('to', 'array-contains', uid);
  await forEachDocument(settings.orderBy('updatedAt'), ({ ref }) => ref.delete());
  await forEachDocument(sentBy(db, uid, ['hide']), ({ ref }) => ref.delete());
}

/** Deletes for everyone all that a member ever sent, and withdraws their reactions and votes. */
export async function eraseSentContent({ db, media }: Context, uid: string): Promise<void> {
  const updatedAt = FieldValue.serverTimestamp();

  await forEachDocument(
    sentBy(db, uid, ['text', 'photo', 'video', 'voice', 'poll']),
    async (document) => {
      const { mediaKey, ...message } = document.data();
      if (mediaKey) await media?.delete(mediaKey);
      const envelope = pick(message, ['conversationId', 'senderId', 'to', 'sentAt']);
      await document.ref.set({ ...envelope, kind: 'deleted', deletedForAll: true, updatedAt });
    },
  );
  // An empty one is left alone, or each pass would send it to all its readers again.
  await forEachDocument(sentBy(db, uid, ['reaction', 'vote']), async (document) => {
    const { emoji, choices } = document.data();
    if (emoji) await document.ref.update({ emoji: null, updatedAt });
    if (choices?.length) await document.ref.update({ choices: [], updatedAt });
  });
}
