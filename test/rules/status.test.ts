import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from 'firebase/firestore';
import { describe, test } from 'vitest';
import { pairId } from '@/domain/ids';
import { DAY, HOUR, SECOND } from '@/domain/time';
import { asMember, assertFails, assertSucceeds, newId, seed } from '@/test/support/rules';

const [owner, friend, otherFriend, blocked, asking, stranger] = await Promise.all([
  asMember(),
  asMember(),
  asMember(),
  asMember(),
  asMember(),
  asMember(),
]);
const outsiders = [blocked, asking, stranger];
const connection = ({ uid }) => `connections/${pairId(owner.uid, uid)}`;
await seed({
  [connection(friend)]: { status: 'accepted' },
  [connection(otherFriend)]: { status: 'accepted' },
  [connection(asking)]: { status: 'pending' },
  [connection(blocked)]: { status: 'cancelled' },
  [`blocks/${owner.uid}_${blocked.uid}`]: { blockerId: owner.uid, blockedId: blocked.uid },
});

const statusData = (timeLeft) => ({
  ownerId: owner.uid,
  kind: 'text',
  text: 'Hello',
  bgColor: 'Ocean',
  createdAt: Timestamp.fromMillis(Date.now() + timeLeft - DAY),
  expiresAt: Timestamp.fromMillis(Date.now() + timeLeft),
});

async function seedStatus(timeLeft = HOUR) {
  const id = `${owner.uid}_${newId()}`;
  await seed({ [`statuses/${id}`]: statusData(timeLeft) });
  return id;
}

const status = ({ db }, id) => doc(db, `statuses/${id}`);
const viewOf = ({ db }, id, { uid }) => doc(db, `statuses/${id}/views/${uid}`);
const view = (caller, statusId, fields = {}, viewer = caller) =>
  setDoc(viewOf(caller, statusId, viewer), {
    statusId,
    viewerId: viewer.uid,
    viewedAt: serverTimestamp(),
    ...fields,
  });

describe('a status', () => {
  test('is refused to one who is blocked, or has only asked to connect', async () => {
    const id = await seedStatus();
    for (const caller of [blocked, asking]) await assertFails(getDoc(status(caller, id)));
  });

  test('is refused once it has expired', async () => {
    const id = await seedStatus(-SECOND);
    await assertFails(getDoc(status(await asMember(friend.uid), id)));
    await assertFails(view(friend, id));
  });
});

describe('a view', () => {
  test("is never the owner's or an outsider's, or written for someone else", async () => {
    const id = await seedStatus();
    for (const caller of [owner, ...outsiders]) await assertFails(view(caller, id));
    for (const caller of [owner, otherFriend]) await assertFails(view(caller, id, {}, friend));
  });

  test.each([
    { viewedAt: Timestamp.fromMillis(0) },
    { statusId: 'another' },
    { viewerId: 'another' },
    { note: 'Hi' },
  ])('takes no %o', async (fields) => {
    await assertFails(view(friend, await seedStatus(), fields));
  });

  test('is found by its viewer, who cannot ask who else has viewed', async () => {
    const id = await seedStatus();
    await Promise.all([view(friend, id), view(otherFriend, id)]);
    const all = ({ db }) => getDocs(collection(db, `statuses/${id}/views`));
    const madeBy = ({ db }, { uid }) =>
      getDocs(query(collectionGroup(db, 'views'), where('viewerId', '==', uid)));

    await assertSucceeds(madeBy(friend, friend));
    await assertFails(all(friend));
    await assertFails(madeBy(friend, otherFriend));
    await assertFails(getDoc(viewOf(friend, id, otherFriend)));
  });
});
