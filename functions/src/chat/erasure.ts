import { pick } from 'es-toolkit';
import { FieldValue, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { finishInTurn } from '../core/finishAll';
import { deleteAll, forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { personOf } from '../people/relations';
import { conversations, messagesOf, receiptsOf, typingOf } from './documents';
import { leaveGroup } from './groups';

const updatedAt = FieldValue.serverTimestamp();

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

  // Many chats go at once, and a page of each with its texts might not fit in memory.
  await forEachDocument(messagesOf(db, id).select('mediaKey'), async (document) => {
    const { mediaKey } = document.data();
    if (mediaKey) await media?.delete(mediaKey);
    await document.ref.delete();
  });
  // The peer's own erasure may be yet to come, and would no longer find this chat.
  await withoutMarksOf(peerId).delete(conversations(db).doc(id)).commit();
}

function leaveChats(context: Context, uid: string): Promise<void> {
  const joined = conversations(context.db).where('memberIds', 'array-contains', uid);
  return forEachDocument(joined, (document) => {
    const { type, memberIds } = document.data();
    if (type === 'group') return leaveGroup({ ...context, uid }, { conversationId: document.id });
    return leaveDirectChat(
      context,
      document.id,
      uid,
      memberIds.find((each) => each !== uid),
    );
  });
}

export function eraseMember(context: Context, uid: string): Promise<void> {
  const { db } = context;
  const settings = db.collectionGroup('chatSettings').where('to', 'array-contains', uid);
  return finishInTurn([
    () => leaveChats(context, uid),
    () => deleteAll(settings.orderBy('updatedAt')),
    () => deleteAll(sentBy(db, uid, ['hide'])),
  ]);
}

async function emptyMessage({ media }: Context, document: QueryDocumentSnapshot) {
  const { mediaKey, ...message } = document.data();
  if (mediaKey) await media?.delete(mediaKey);
  const envelope = pick(message, ['conversationId', 'senderId', 'to', 'sentAt']);
  await document.ref.set({ ...envelope, kind: 'deleted', deletedForAll: true, updatedAt });
}

/** An empty one is left alone, or each pass would send it to all its readers again. */
async function emptyResponse(document: QueryDocumentSnapshot) {
  const { emoji, choices } = document.data();
  if (emoji) await document.ref.update({ emoji: null, updatedAt });
  if (choices?.length) await document.ref.update({ choices: [], updatedAt });
}

/** Deletes for everyone all that a member ever sent, and withdraws their reactions and votes. */
export function eraseSentContent(context: Context, uid: string): Promise<void> {
  const { db } = context;
  const messages = sentBy(db, uid, ['text', 'photo', 'video', 'voice', 'poll']);
  return finishInTurn([
    () => forEachDocument(messages, (message) => emptyMessage(context, message)),
    () => forEachDocument(sentBy(db, uid, ['reaction', 'vote']), emptyResponse),
  ]);
}
