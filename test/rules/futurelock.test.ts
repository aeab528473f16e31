import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, test } from 'vitest';
import {
  asMember,
  asSignedOut,
  assertFails,
  assertSucceeds,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

const [sender, recipient, stranger] = await Promise.all([asMember(), asMember(), asMember()]);
const everyone = [
  sender,
  recipient,
  stranger,
  asUnadmitted(sender.uid),
  asUnadmitted(recipient.uid),
  asSignedOut(),
];

const id = `${sender.uid}_${newId()}`;
const lock = {
  senderId: sender.uid,
  recipientId: recipient.uid,
  opensAt: Timestamp.fromDate(new Date('2100-01-01')),
  state: 'locked',
};
const copies = `profiles/${recipient.uid}/receivedLocks`;
await seed({
  [`futureLocks/${id}`]: lock,
  [`${copies}/${id}`]: lock,
  [`futureLockSeals/${id}`]: lock,
});

describe.each([
  { name: "the sender's document", path: 'futureLocks', reader: sender },
  { name: "the recipient's copy", path: copies, reader: recipient },
  { name: 'the sealed content', path: 'futureLockSeals', reader: null },
])('$name', ({ path, reader }) => {
  test(`is read by ${reader ? 'that member alone' : 'nobody'}`, async () => {
    for (const caller of everyone) {
      await (caller === reader ? assertSucceeds : assertFails)(getDoc(doc(caller.db, path, id)));
    }
  });

  test('is not created, moved, opened or deleted by either side', async () => {
    for (const { db } of [sender, recipient]) {
      await assertFails(setDoc(doc(db, path, `${id}2`), lock));
      await assertFails(updateDoc(doc(db, path, id), { opensAt: Timestamp.now() }));
      await assertFails(updateDoc(doc(db, path, id), { state: 'openable' }));
      await assertFails(deleteDoc(doc(db, path, id)));
    }
  });
});

test('each side lists only its own', async () => {
  const sent = ({ db }) =>
    getDocs(query(collection(db, 'futureLocks'), where('senderId', '==', sender.uid)));
  await assertSucceeds(sent(sender));
  await assertFails(sent(recipient));
  await assertSucceeds(getDocs(collection(recipient.db, copies)));
  await assertFails(getDocs(collection(sender.db, copies)));
  await assertFails(getDocs(collection(sender.db, 'futureLockSeals')));
});
