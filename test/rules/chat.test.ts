import {
  collection,
  collectionGroup,
  deleteField,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, test } from 'vitest';
import { pairId } from '@/domain/ids';
import { MINUTE } from '@/domain/time';
import {
  asMember,
  assertFails,
  assertSucceeds,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

const [ana, ben, newcomer, removed, stranger] = await Promise.all(
  [1, 2, 3, 4, 5].map(() => asMember()),
);
const unadmitted = asUnadmitted(ana.uid);

const direct = { id: pairId(ana.uid, ben.uid), type: 'direct', memberIds: [ana.uid, ben.uid] };
const ended = {
  id: pairId(ana.uid, removed.uid),
  type: 'direct',
  memberIds: [ana.uid, removed.uid],
};
const group = {
  id: `group-${newId()}`,
  type: 'group',
  memberIds: [ana.uid, ben.uid, newcomer.uid],
};
const earlierMembers = [ana.uid, ben.uid, removed.uid];

const now = serverTimestamp();
const ago = (minutes) => Timestamp.fromMillis(Date.now() - minutes * MINUTE);
const keyOf = ({ uid }) => `${uid}_${'a'.repeat(32)}`;
const idBy = ({ uid }) => `${uid}_${newId().slice(0, 16)}`;
const pathOf = (chat, rest = '') => `conversations/${chat.id}/${rest}`;

const text = { kind: 'text', text: 'Hello' };
const photo = {
  kind: 'photo',
  text: '',
  mediaKey: keyOf(ana),
  width: 8,
  height: 6,
  placeholder: null,
};
const video = { ...photo, kind: 'video', durationSec: 180, placeholder: 'UqJ?;{S%Wpjt' };
const voice = { kind: 'voice', text: '', mediaKey: keyOf(ana), durationSec: 900, waveform: '0af' };
const poll = { kind: 'poll', text: 'When?', options: ['Fri', 'Sat'], allowsSeveral: false };
const twelveOptions = [...'abcdefghijkl'];

function message(by, chat, fields) {
  const envelope = { conversationId: chat.id, senderId: by.uid, to: chat.memberIds };
  return { ...envelope, sentAt: now, updatedAt: now, deletedForAll: false, ...fields };
}

const send = (by, chat, fields, id = idBy(by)) =>
  setDoc(doc(by.db, pathOf(chat, `messages/${id}`)), message(by, chat, fields));

/** One of Ana's, already there. */
async function existing(chat, fields = text, minutes = 1) {
  const id = idBy(ana);
  const path = pathOf(chat, `messages/${id}`);
  await seed({
    [path]: message(ana, chat, { sentAt: ago(minutes), updatedAt: ago(minutes), ...fields }),
  });
  return { id, as: ({ db }) => doc(db, path) };
}

beforeAll(() =>
  seed({
    ...Object.fromEntries(
      [direct, ended, group].map((chat) => [
        pathOf(chat),
        { ...chat, name: null, lastMessageAt: now },
      ]),
    ),
    [`connections/${direct.id}`]: { status: 'accepted' },
    [`connections/${ended.id}`]: { status: 'cancelled' },
  }),
);

describe('a new message', () => {
  test.each([
    ['5,000 family emoji', { ...text, text: '👨‍👩‍👧‍👦'.repeat(5000) }],
    ['a forwarded photo in an album', { ...photo, isForwarded: true, albumId: newId() }],
    ['a video in reply', { ...video, replyTo: { id: idBy(ben), senderId: ben.uid } }],
    [
      'a voice note in reply to a status',
      { ...voice, replyToStatus: { id: newId(), kind: 'text' } },
    ],
    ['a poll of 12 options', { ...poll, options: twelveOptions }],
  ])('may be %s', (_, fields) => assertSucceeds(send(ana, group, fields)));

  test.each([
    ['leave a member out', { ...text, to: [ana.uid, ben.uid] }],
    ['go to a removed member', { ...text, to: earlierMembers }],
    ['name a member twice', { ...text, to: [...group.memberIds, ben.uid] }],
    ['name another sender', { ...text, senderId: ben.uid }],
    ['name another conversation', { ...text, conversationId: direct.id }],
    ['choose its time', { ...text, sentAt: ago(1) }],
    ["move its readers' cursors", { ...text, updatedAt: ago(-60) }],
    ['be blank', { ...text, text: '  ' }],
    ['be too long', { ...text, text: 'x'.repeat(200_001) }],
    ['hold an unknown field', { ...text, isAdmin: true }],
    ["name someone else's file", { ...photo, mediaKey: keyOf(ben) }],
    ['hide a file in a text', { ...text, mediaKey: keyOf(ben) }],
    ['be a video over 3 minutes', { ...video, durationSec: 181 }],
    ['reply to a path', { ...text, replyTo: { id: '../x', senderId: ben.uid } }],
    ['offer an option that is no text', { ...poll, options: ['Fri', { a: 1 }] }],
    ['pose as a group line', { kind: 'group', event: 'removed', targetIds: [ben.uid], name: 'x' }],
    ['pose as a call', { kind: 'call', callKind: 'voice', outcome: 'missed', durationSec: 0 }],
  ])('may not %s', (_, fields) => assertFails(send(ana, group, fields)));

  test('comes from a member, under an id of their own', async () => {
    for (const by of [removed, stranger]) await assertFails(send(by, group, text));
    await assertFails(send(ana, group, text, idBy(ben)));
    await assertFails(
      setDoc(doc(ana.db, `profiles/${ana.uid}/messages/${idBy(ana)}`), message(ana, group, text)),
    );
  });

  test('needs a standing connection in a direct chat', async () => {
    await assertSucceeds(send(ana, direct, text));
    await assertFails(send(ana, ended, text));
  });
});

describe('a sent message', () => {
  const edit = { text: 'Hullo', isEdited: true, updatedAt: now };
  const deletion = { kind: 'deleted', text: deleteField(), deletedForAll: true, updatedAt: now };

  test('is read by those it was sent to, also after they are removed', async () => {
    const { as } = await existing(group, { ...text, to: earlierMembers });
    await assertSucceeds(getDoc(as(removed)));
    await assertFails(getDoc(as(newcomer)));
  });

  test.each(['messages', 'receipts', 'chatSettings'])(
    "is in a feed of %s that is one's own",
    async (name) => {
      const feed = ({ db }) =>
        getDocs(
          query(
            collectionGroup(db, name),
            where('to', 'array-contains', ana.uid),
            orderBy('updatedAt'),
          ),
        );
      await assertSucceeds(feed(ana));
      for (const reader of [ben, unadmitted]) await assertFails(feed(reader));
    },
  );

  test('is not sent again', async () => {
    const { id } = await existing(direct);
    await assertFails(send(ana, direct, text, id));
  });

  test('is edited by its sender, openly, for 15 minutes', async () => {
    const { as } = await existing(direct, text, 14);
    await assertFails(updateDoc(as(ana), { text: 'Hullo', updatedAt: now }));
    await assertFails(updateDoc(as(ana), { ...edit, to: [stranger.uid] }));
    await assertSucceeds(updateDoc(as(ana), edit));
    await assertFails(updateDoc((await existing(direct, text, 16)).as(ana), edit));
    await assertFails(updateDoc((await existing(ended)).as(ana), edit));
  });

  test('is emptied by its sender, for good, within an hour', async () => {
    const { as } = await existing(ended, text, 59);
    await assertFails(updateDoc(as(removed), deletion));
    await assertFails(updateDoc(as(ana), { ...deletion, text: 'Hello' }));
    await assertFails(updateDoc(as(ana), { ...deletion, to: [stranger.uid] }));
    await assertSucceeds(updateDoc(as(ana), deletion));
    await assertFails(updateDoc(as(ana), { ...edit, kind: 'text' }));

    const old = await existing(direct, text, 61);
    await assertFails(updateDoc(old.as(ana), deletion));
    await assertFails(updateDoc(old.as(ana), { ...deletion, sentAt: now }));
  });
});

describe('an annotation', () => {
  const to = [ana.uid, ben.uid];
  let targetId;
  const annotate = (by, fields, owner = by) =>
    send(
      by,
      group,
      { targetId, to, ...fields },
      `${owner.uid}_${fields.kind}_${fields.targetId ?? targetId}`,
    );

  beforeAll(async () => {
    targetId = (await existing(group, { ...poll, to: earlierMembers })).id;
  });

  test("is its author's own, and goes to those of its target's readers who are still members", async () => {
    const reaction = { kind: 'reaction', emoji: '👍' };
    await assertSucceeds(annotate(ben, reaction));
    await assertSucceeds(annotate(ben, { ...reaction, emoji: null }));
    await assertFails(annotate(ana, reaction, ben));
    await assertFails(annotate(ben, { ...reaction, to: group.memberIds }));
    await assertFails(annotate(ben, { ...reaction, emoji: 'x'.repeat(41) }));
    for (const by of [newcomer, removed]) await assertFails(annotate(by, reaction));
  });

  test('votes for options that the poll has, each once', async () => {
    await assertSucceeds(annotate(ben, { kind: 'vote', choices: [1] }));
    await assertSucceeds(annotate(ben, { kind: 'vote', choices: [] }));
    for (const choices of [[2], [0, 1], ['0']])
      await assertFails(annotate(ben, { kind: 'vote', choices }));

    const open = await existing(group, {
      ...poll,
      to,
      options: twelveOptions,
      allowsSeveral: true,
    });
    await assertSucceeds(annotate(ben, { kind: 'vote', targetId: open.id, choices: [0, 11] }));
    await assertFails(annotate(ben, { kind: 'vote', targetId: open.id, choices: [0, 0] }));
  });

  test('hides a message from its author alone', async () => {
    await assertSucceeds(annotate(removed, { kind: 'hide', to: [removed.uid] }));
    await assertFails(annotate(ben, { kind: 'hide' }));
  });
});

test("a receipt is its member's to move, forward and no further than now", async () => {
  const marks = { deliveredUpTo: ago(10), readUpTo: ago(10), deliveredAt: null, readAt: null };
  const path = pathOf(group, `receipts/${ana.uid}`);
  await seed({
    [path]: { ...marks, userId: ana.uid, to: [ana.uid], messageId: null, updatedAt: now },
  });
  const move = { deliveredUpTo: ago(5), deliveredAt: now, messageId: 'm', updatedAt: now };

  await assertFails(getDoc(doc(ben.db, path)));
  for (const wrong of [
    { deliveredUpTo: ago(20) },
    { deliveredUpTo: ago(-5) },
    { readUpTo: ago(1), readAt: now },
    { to: [stranger.uid] },
  ]) {
    await assertFails(updateDoc(doc(ana.db, path), { ...move, ...wrong }));
  }
  await assertSucceeds(updateDoc(doc(ana.db, path), move));
  await assertFails(
    setDoc(doc(removed.db, pathOf(group, `receipts/${removed.uid}`)), { ...marks, ...move }),
  );
});

test("a chat's settings go to their owner alone, and are checked by type", async () => {
  const path = pathOf(direct, `chatSettings/${ana.uid}`);
  const settings = { to: [ana.uid], updatedAt: now, isPinned: true, mutedUntil: ago(-60) };
  await assertSucceeds(setDoc(doc(ana.db, path), settings));
  await assertFails(setDoc(doc(ana.db, path), { ...settings, to: [ben.uid] }));
  await assertFails(setDoc(doc(ana.db, path), { ...settings, mutedUntil: 'always' }));
});

test('typing is told by its member, to members, while the chat takes messages', async () => {
  const type = (by, chat, fields = { typedAt: now }) =>
    setDoc(doc(by.db, pathOf(chat, `typing/${ana.uid}`)), fields);
  await assertSucceeds(type(ana, group));
  await assertFails(type(ana, ended));
  await assertFails(type(ana, group, { typedAt: now, text: 'psst' }));
  await assertSucceeds(getDocs(collection(ben.db, pathOf(group, 'typing'))));
  await assertFails(getDocs(collection(removed.db, pathOf(group, 'typing'))));
});
