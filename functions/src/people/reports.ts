import { Timestamp } from 'firebase-admin/firestore';
import type { InputOf } from '@/domain/api';
import { hasMedia, isAnnotation, textOf } from '@/domain/chat/content';
import type { peopleApi } from '@/domain/people/api';
import { Refusal } from '@/domain/refusal';
import { messagesOf } from '../chat/documents';
import type { ActorContext } from '../core/caller';
import { personOf } from './relations';

type Report = InputOf<typeof peopleApi.report>;

/** The server takes the copy, so a reporter can neither forge a message nor reach another's chat. */
async function copyOfMessage({ db, uid }: ActorContext, { uid: targetId, message }: Report) {
  if (!message) return null;
  const { conversationId, messageId } = message;
  const stored = (await messagesOf(db, conversationId).doc(messageId).get()).data();
  if (!stored?.to.includes(uid) || stored.senderId !== targetId || isAnnotation(stored)) {
    throw new Refusal('not-found', 'This message is no longer available.');
  }
  return {
    conversationId,
    kind: stored.kind,
    text: [textOf(stored), ...(stored.kind === 'poll' ? stored.options : [])].join('\n'),
    mediaKey: hasMedia(stored) ? stored.mediaKey : null,
    sentAt: stored.sentAt,
  };
}

export async function fileReport(context: ActorContext, report: Report): Promise<void> {
  const { db, uid, now } = context;
  const [target, message] = await Promise.all([
    personOf(context, report.uid),
    copyOfMessage(context, report),
  ]);
  if (target.uid === uid || (target.isDeleted && !message)) {
    throw new Refusal('not-found', "This account can't be reported.");
  }

  const ref = db.doc(`reports/${uid}_${report.reportId}`);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(ref)).exists) return;
    transaction.create(ref, {
      reporterId: uid,
      targetUserId: target.uid,
      targetMessageId: report.message?.messageId ?? null,
      message,
      reason: report.reason,
      note: report.note || null,
      createdAt: Timestamp.fromMillis(now),
      status: 'open',
    });
  });
}
