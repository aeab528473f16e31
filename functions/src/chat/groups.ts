import { difference } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { InputOf } from '@/domain/api';
import type { chatApi } from '@/domain/chat/api';
import type { Conversation } from '@/domain/chat/conversation';
import { add, drop, promote, rename, setPhoto } from '@/domain/chat/group';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { requireOwn } from '../core/ownership';
import { requireConnected } from '../people/relations';
import { changeGroup, notInGroup, writeGroupLines, type Decide } from './changeGroup';
import { conversations, summaryOf } from './documents';
import { createConversation } from './joining';

type Input<Name extends keyof typeof chatApi> = InputOf<(typeof chatApi)[Name]>;

async function addConnections(
  actor: ActorContext,
  transaction: Transaction,
  group: Conversation,
  uids: string[],
) {
  const change = add(group, uids);
  const newcomerIds = difference(change.group.memberIds, group.memberIds);
  await requireConnected(actor, actor.uid, newcomerIds, transaction);
  return change;
}

function changeAsAdmin(actor: ActorContext, conversationId: string, decide: Decide) {
  return changeGroup(actor, conversationId, (group, transaction) => {
    if (!group.memberIds.includes(actor.uid)) throw notInGroup();
    if (!group.adminIds.includes(actor.uid)) {
      throw new Refusal('permission-denied', 'Only an admin can do that.');
    }
    return decide(group, transaction);
  });
}

export async function createGroup(actor: ActorContext, input: Input<'createGroup'>): Promise<void> {
  const { db, uid } = actor;
  const { conversationId: id, name, photoUrl, memberIds } = input;
  requireOwn(actor, photoUrl);

  await db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(conversations(db).doc(id))).data();
    if (existing?.memberIds.includes(uid)) return;
    if (existing) throw notInGroup();

    const alone: Conversation = {
      id,
      type: 'group',
      name,
      photoUrl,
      memberIds: [uid],
      adminIds: [uid],
    };
    const {
      group,
      events: [added],
    } = await addConnections(actor, transaction, alone, memberIds);
    if (!added)
      throw new Refusal('invalid-argument', 'Pick someone besides yourself.', 'memberIds');

    const now = FieldValue.serverTimestamp();
    createConversation(db, transaction, group);
    transaction.create(summaryOf(db, id), {
      to: group.memberIds,
      allDelivered: now,
      allRead: now,
      updatedAt: now,
    });
    writeGroupLines(actor, transaction, { group, events: [{ ...added, event: 'created' }] });
  });
}

export async function renameGroup(
  actor: ActorContext,
  { conversationId, name }: Input<'renameGroup'>,
) {
  await changeAsAdmin(actor, conversationId, (group) => rename(group, name));
}

export async function setGroupPhoto(
  actor: ActorContext,
  { conversationId, photoUrl }: Input<'setGroupPhoto'>,
) {
  requireOwn(actor, photoUrl);
  const before = await changeAsAdmin(actor, conversationId, (group) => setPhoto(group, photoUrl));
  if (before.photoUrl && before.photoUrl !== photoUrl) await actor.media?.delete(before.photoUrl);
}

export async function addMembers(
  actor: ActorContext,
  { conversationId, memberIds }: Input<'addMembers'>,
) {
  await changeAsAdmin(actor, conversationId, (group, transaction) =>
    addConnections(actor, transaction, group, memberIds),
  );
}

export async function removeMember(
  actor: ActorContext,
  { conversationId, memberId }: Input<'removeMember'>,
) {
  const event = memberId === actor.uid ? 'left' : 'removed';
  await changeAsAdmin(actor, conversationId, (group) => drop(group, memberId, event));
}

export async function promoteMember(
  actor: ActorContext,
  { conversationId, memberId }: Input<'promoteMember'>,
) {
  await changeAsAdmin(actor, conversationId, (group) => promote(group, memberId));
}

export async function leaveGroup(actor: ActorContext, { conversationId }: Input<'leaveGroup'>) {
  await changeGroup(actor, conversationId, (group) => drop(group, actor.uid, 'left'));
}
