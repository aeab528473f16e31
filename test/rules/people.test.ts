import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { describe, test } from 'vitest';
import { pairId } from '@/domain/ids';
import {
  asMember,
  asSignedOut,
  assertFails,
  assertSucceeds,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

const [ana, ben, stranger] = await Promise.all([asMember(), asMember(), asMember()]);
const callers = { ana, ben, stranger, unadmitted: asUnadmitted(ana.uid), signedOut: asSignedOut() };

const documents = [
  {
    name: 'a connection',
    path: `connections/${pairId(ana.uid, ben.uid)}`,
    data: { memberIds: [ana.uid, ben.uid], status: 'pending' },
    readers: ['ana', 'ben'],
  },
  {
    name: 'a mirror',
    path: `profiles/${ana.uid}/friends/${ben.uid}`,
    data: { username: 'ben' },
    readers: ['ana'],
  },
  {
    name: 'a block',
    path: `blocks/${ana.uid}_${ben.uid}`,
    data: { blockerId: ana.uid, blockedId: ben.uid },
    readers: ['ana'],
  },
  {
    name: 'a report',
    path: `reports/${newId()}`,
    data: { reporterId: ana.uid, targetUserId: ben.uid, status: 'open' },
    readers: [],
  },
];

describe.each(documents)('$name', ({ path, data, readers }) => {
  test('is written by no client', async () => {
    for (const { db } of Object.values(callers)) await assertFails(setDoc(doc(db, path), data));
    await seed({ [path]: data });
    for (const { db } of Object.values(callers)) {
      await assertFails(setDoc(doc(db, path), { ...data, status: 'accepted' }));
      await assertFails(deleteDoc(doc(db, path)));
    }
  });

  test(`is read by ${readers.join(' and ') || 'nobody'}`, async () => {
    await seed({ [path]: data });
    for (const [name, { db }] of Object.entries(callers)) {
      await (readers.some((reader) => reader === name) ? assertSucceeds : assertFails)(
        getDoc(doc(db, path)),
      );
    }
  });
});

test('nobody can ask who has blocked them', async () => {
  const blocksWhere = ({ db, uid }, side) =>
    getDocs(query(collection(db, 'blocks'), where(side, '==', uid)));
  await assertSucceeds(blocksWhere(ana, 'blockerId'));
  await assertFails(blocksWhere(ben, 'blockedId'));
  await assertFails(getDoc(doc(ben.db, `blocks/${stranger.uid}_${ben.uid}`)));
});

test("nobody can list another's connections", async () => {
  const anas = ({ db }) =>
    getDocs(query(collection(db, 'connections'), where('memberIds', 'array-contains', ana.uid)));
  await assertSucceeds(anas(ana));
  await assertFails(anas(ben));
  await assertFails(getDocs(collection(ben.db, `profiles/${ana.uid}/friends`)));
});
