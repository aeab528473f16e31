import { doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { db as admin } from '@/test/support/admin';
import {
  asMember,
  asSignedOut,
  assertFails,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

test.each([
  ['a member', asMember],
  ['an unadmitted device', asUnadmitted],
  ['someone signed out', asSignedOut],
])('a collection that no rule names is closed to %s', async (_who, as) => {
  const path = `unnamed/${newId()}`;
  await seed({ [path]: { value: 'kept' } });
  const { db } = await as();

  await assertFails(getDoc(doc(db, path)));
  await assertFails(setDoc(doc(db, path), { value: 'changed' }));
  expect((await admin.doc(path).get()).data()).toEqual({ value: 'kept' });
});
