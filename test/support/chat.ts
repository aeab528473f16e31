import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { groupIdFor, messageIdFor } from '@/domain/chat/ids';
import { pairId } from '@/domain/ids';
import { createGroup } from '@/functions/src/chat/groups';
import { db, serverContext } from './admin';
import { randomId } from './client';
import { createMember } from './members';
import { connect } from './people';

export const actingAs = async ({ uid }) => ({ ...(await serverContext()), uid });

/** Two connected members, and the id of their chat. */
export async function newPair(names = ['Ana', 'Ben']) {
  const [a, b] = await Promise.all(names.map((displayName) => createMember({ displayName })));
  await connect(a, b);
  return [a, b, pairId(a.uid, b.uid)];
}

/** A group of members who are already connected with its admin. Gives its id. */
export async function makeGroup(admin, others, name = 'Climbers') {
  const conversationId = groupIdFor(randomId());
  const memberIds = others.map(({ uid }) => uid);
  await createGroup(await actingAs(admin), { conversationId, name, photoUrl: null, memberIds });
  return conversationId;
}

/** New members, of whom the first is the admin, and then the id of their group. */
export async function newGroup(names = ['Ana', 'Ben', 'Cleo']) {
  const [admin, ...others] = await Promise.all(
    names.map((displayName) => createMember({ displayName })),
  );
  for (const other of others) await connect(admin, other);
  return [admin, ...others, await makeGroup(admin, others)];
}

export const messageDocument = ({ conversationId, id }) =>
  db.doc(`conversations/${conversationId}/messages/${id}`);

/** What a member's phone would write. `body` is a text, or the fields of any kind. */
export function messageFields(senderId, conversationId, to, body, sentAt?: number) {
  const time = sentAt ? Timestamp.fromMillis(sentAt) : FieldValue.serverTimestamp();
  const fields = typeof body === 'string' ? { kind: 'text', text: body } : body;
  return {
    ...fields,
    conversationId,
    senderId,
    to,
    deletedForAll: false,
    sentAt: time,
    updatedAt: time,
  };
}

/** Writes a message for a member who has no phone open. */
export async function post({ uid }, conversationId, body, sentAt?: number) {
  const to = (await db.doc(`conversations/${conversationId}`).get()).get('memberIds');
  const key = { conversationId, id: messageIdFor(uid, randomId()) };
  await messageDocument(key).create(messageFields(uid, conversationId, to, body, sentAt));
  return { ...key, senderId: uid };
}

/** Keeps a chat's timeline open on a phone, as a screen would, without reading it. */
export function watch(phone, conversationId, options?) {
  const timeline = phone.chat.timeline(conversationId, options);
  timeline.subscribe(() => {});
  const messages = () => timeline.get().messages.filter(({ content }) => content.kind !== 'group');
  return {
    ...timeline,
    messages,
    last: () => messages().at(-1),
    texts: () => messages().map(({ content }) => content.text || content.kind),
    states: () => messages().map(({ state }) => state),
    events: () => timeline.get().messages.flatMap(({ content }) => content.event ?? []),
    chat: () => phone.chat.chat(conversationId).get(),
  };
}
