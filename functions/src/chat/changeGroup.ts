import { difference, union } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Conversation } from '@/domain/chat/conversation';
import type { GroupChange } from '@/domain/chat/group';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { conversations, receiptsOf, summaryOf, typingOf } from './documents';
import { createReceipts } from './joining';
import { writeLine } from './lines';

export type Decide = (
  group: Conversation,
  transaction: Transaction,
) => GroupChange | Promise<GroupChange>;

export const notInGroup = () => new Refusal('permission-denied', "You're not in this group.");

/** A leaver gets the line of their leaving: it is how their devices learn of it. */
export function writeGroupLines(
  actor: ActorContext,
  transaction: Transaction,
  { group, events }: GroupChange,
): void {
  const changeId = conversations(actor.db).doc().id;
  events.forEach((event, index) =>
    writeLine(actor, transaction, {
      conversationId: group.id,
      id: `line-${changeId}-${index}`,
      senderId: actor.uid,
      to: union(group.memberIds, event.targetIds),
      content: { kind: 'group', name: group.name ?? '', ...event },
    }),
  );
}

/** Changes a group with its receipts, summary and lines, in one step. Gives the group as it was. */
export function changeGroup(
  actor: ActorContext,
  id: string,
  decide: Decide,
): Promise<Conversation> {
  const { db } = actor;
  const now = FieldValue.serverTimestamp();

  return db.runTransaction(async (transaction) => {
    const ref = conversations(db).doc(id);
    const stored = (await transaction.get(ref)).data();
    if (!stored) throw notInGroup();
    const before = { ...stored, id };
    const change = await decide(before, transaction);
    if (change.events.length === 0) return before;

    const { name, photoUrl, memberIds, adminIds } = change.group;
    transaction.update(ref, {
      name,
      photoUrl,
      memberIds,
      adminIds,
      updatedAt: now,
      lastMessageAt: now,
    });
    writeGroupLines(actor, transaction, change);

    if (memberIds.length !== before.memberIds.length) {
      transaction.update(summaryOf(db, id), { to: memberIds, updatedAt: now });
      createReceipts(db, transaction, change.group, difference(memberIds, before.memberIds));
      for (const leaverId of difference(before.memberIds, memberIds)) {
        transaction.delete(receiptsOf(db, id).doc(leaverId));
        transaction.delete(typingOf(db, id).doc(leaverId));
      }
    }
    return before;
  });
}
