import { difference } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { InputOf } from '@/domain/api';
import type { chatApi } from '@/domain/chat/api';
import type { Conversation } from '@/domain/chat/conversation';
import { add, drop, promote, rename, setPhoto } from '@/domain/chat/group';
import { uploaderOf } from '@/domain/media/keys';
import { Refusal } from '@/domain/refusal';
import { requireConnected } from '../people/relations';
import { changeGroup, notInGroup, writeGroupLines, type Actor, type Decide } from './changeGroup';
import { conversations, summaryOf } from './documents';
import { createConversation } from './joining';

type Input<Name extends keyof typeof chatApi> = InputOf<(typeof chatApi)[Name]>;

/** A replaced photo is erased, so nobody may name another member's file. */
function requireOwnPhoto({ uid }: Actor, photoUrl: string | null): void {
  if (photoUrl !== null && uploaderOf(photoUrl) !== uid) {
    throw new Refusal('permission-denied', 'Choose a photo of your own.', 'photoUrl');
  }
}

async function addConnections(
  actor: Actor,
  transaction: Transaction,
  group: Conversation,
  uids: string[],
) {
  const change = add(group, uids);
  const newcomerIds = difference(change.group.memberIds, group.memberIds);
  await requireConnected(actor, actor.uid, newcomerIds, transaction);
  return change;
}

function changeAsAdmin(actor: Actor, conversationId: string, decide: Decide) {
  return changeGroup(actor, conversationId, (group, transaction) => {
    if (!group.memberIds.includes(actor.uid)) throw notInGroup();
    if (!group.adminIds.includes(actor.uid)) {
      throw new Refusal('permission-denied', 'Only an admin can do that.');
    }
    return decide(group, transaction);
  });
}

export async function createGroup(actor: Actor, input: Input<'createGroup'>): Promise<void> {
  const { db, uid } = actor;
  const { conversationId: id, name, photoUrl, memberIds } = input;
  requireOwnPhoto(actor, photoUrl);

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

export async function renameGroup(actor: Actor, { conversationId, name }: Input<'renameGroup'>) {
  await changeAsAdmin(actor, conversationId, (group) => rename(group, name));
}

export async function setGroupPhoto(
  actor: Actor,
  { conversationId, photoUrl }: Input<'setGroupPhoto'>,
) {
  requireOwnPhoto(actor, photoUrl);
  const before = await changeAsAdmin(actor, conversationId, (group) => setPhoto(group, photoUrl));
  if (before.photoUrl && before.photoUrl !== photoUrl) await actor.media?.delete(before.photoUrl);
}

export async function addMembers(actor: Actor, { conversationId, memberIds }: Input<'addMembers'>) {
  await changeAsAdmin(actor, conversationId, (group, transaction) =>
    addConnections(actor, transaction, group, memberIds),
  );
}

export async function removeMember(
  actor: Actor,
  { conversationId, memberId }: Input<'removeMember'>,
) {
  const event = memberId === actor.uid ? 'left' : 'removed';
  await changeAsAdmin(actor, conversationId, (group) => drop(group, memberId, event));
}

export async function promoteMember(
  actor: Actor,
  { conversationId, memberId }: Input<'promoteMember'>,
) {
  await changeAsAdmin(actor, conversationId, (group) => promote(group, memberId));
}

export async function leaveGroup(actor: Actor, { conversationId }: Input<'leaveGroup'>) {
  await changeGroup(actor, conversationId, (group) => drop(group, actor.uid, 'left'));
}
