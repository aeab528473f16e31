import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, test } from 'vitest';
import { pairId } from '@/domain/ids';
import { DAY, HOUR, SECOND } from '@/domain/time';
import {
  asMember,
  asSignedOut,
  assertFails,
  assertSucceeds,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

const [owner, friend, otherFriend, blocked, asking, stranger] = await Promise.all([
  asMember(),
  asMember(),
  asMember(),
  asMember(),
  asMember(),
  asMember(),
]);
const outsiders = [blocked, asking, stranger, asUnadmitted(friend.uid)];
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
  test('is read by its owner and their connections alone', async () => {
    const id = await seedStatus();
    for (const caller of [owner, friend]) await assertSucceeds(getDoc(status(caller, id)));
    for (const caller of [...outsiders, asUnadmitted(owner.uid), asSignedOut()])
      await assertFails(getDoc(status(caller, id)));
  });

  test('is refused once it has expired', async () => {
    const id = await seedStatus(-SECOND);
    await assertFails(getDoc(status(await asMember(friend.uid), id)));
    await assertFails(view(friend, id));
  });

  test('is listed only by its owner', async () => {
    const list = ({ db }) =>
      getDocs(query(collection(db, 'statuses'), where('ownerId', '==', owner.uid)));
    await assertSucceeds(list(owner));
    await assertFails(list(friend));
  });

  test('is written only through the server, so that nobody stretches expiresAt', async () => {
    const id = await seedStatus();
    for (const caller of [owner, friend]) {
      await assertFails(setDoc(status(caller, `${owner.uid}_${newId()}`), statusData(2 * DAY)));
      await assertFails(
        updateDoc(status(caller, id), { expiresAt: statusData(2 * DAY).expiresAt }),
      );
      await assertFails(deleteDoc(status(caller, id)));
    }
  });
});

describe('a view', () => {
  test('is written once, and stays', async () => {
    const id = await seedStatus();
    await assertSucceeds(view(friend, id));
    await assertFails(view(friend, id));
    for (const caller of [friend, owner]) await assertFails(deleteDoc(viewOf(caller, id, friend)));
  });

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

  test('is read by the owner and that viewer; a viewer cannot ask who else has viewed', async () => {
    const id = await seedStatus();
    await Promise.all([view(friend, id), view(otherFriend, id)]);
    const all = ({ db }) => getDocs(collection(db, `statuses/${id}/views`));
    const madeBy = ({ db }, { uid }) =>
      getDocs(query(collectionGroup(db, 'views'), where('viewerId', '==', uid)));

    await assertSucceeds(all(owner));
    await assertSucceeds(madeBy(friend, friend));
    await assertFails(all(friend));
    await assertFails(all(asUnadmitted(owner.uid)));
    await assertFails(madeBy(friend, otherFriend));
    await assertFails(getDoc(viewOf(friend, id, otherFriend)));
  });
});
