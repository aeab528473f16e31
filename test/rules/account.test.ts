import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import {
  asMember,
  asSignedOut,
  assertFails,
  assertSucceeds,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

const owner = await asMember();
const callers = {
  owner,
  stranger: await asMember(),
  unadmitted: asUnadmitted(owner.uid),
  signedOut: asSignedOut(),
};

async function whoMay(operation) {
  const allowed = await Promise.all(
    Object.entries(callers).map(([name, { db }]) =>
      operation(db).then(
        () => [name],
        (error) => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
      ),
    ),
  );
  return allowed.flat();
}

test.each([
  ['a profile', 'profiles', owner.uid, ['owner', 'stranger']],
  ['the private account', `profiles/${owner.uid}/private`, 'account', ['owner']],
  ['a device', 'devices', owner.deviceId, ['owner']],
  ['a lapsed device', 'lapsedDevices', newId(), []],
  ['a username', 'usernames', newId(), []],
  ['a contact', 'contacts', newId(), []],
  ['a code', 'codes', newId(), []],
  ['a rate limit', 'rateLimits', newId(), []],
  ['an erasure', 'erasures', owner.uid, []],
])(
  'only the server writes or lists %s, and only its readers get it',
  async (_, path, id, readers) => {
    const data = { uid: owner.uid };
    const unused = path === 'devices' ? newId() : id;
    expect(await whoMay((db) => setDoc(doc(db, path, unused), data))).toEqual([]);
    await seed({ [`${path}/${id}`]: data });

    expect(await whoMay((db) => getDoc(doc(db, path, id)))).toEqual(readers);
    expect(await whoMay((db) => getDocs(collection(db, path)))).toEqual([]);
    expect(await whoMay((db) => updateDoc(doc(db, path, id), { twoStepEnabled: false }))).toEqual(
      [],
    );
    expect(await whoMay((db) => deleteDoc(doc(db, path, id)))).toEqual([]);
  },
);

test('only a member lists their own devices', async () => {
  const list = (db) => getDocs(query(collection(db, 'devices'), where('uid', '==', owner.uid)));
  expect(await whoMay(list)).toEqual(['owner']);
});

test("a token that names someone else's device opens nothing", async () => {
  const { uid, deviceId, db } = await asMember();
  await assertSucceeds(getDoc(doc(db, 'profiles', uid)));
  await seed({ [`devices/${deviceId}`]: { uid: newId() } });
  await assertFails(getDoc(doc(db, 'profiles', uid)));
});
