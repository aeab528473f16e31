import { doc, getDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { asMember, assertFails, assertSucceeds, newId, seed } from '@/test/support/rules';

test("a token that names someone else's device opens nothing", async () => {
  const { uid, deviceId, db } = await asMember();
  await assertSucceeds(getDoc(doc(db, 'profiles', uid)));
  await seed({ [`devices/${deviceId}`]: { uid: newId() } });
  await assertFails(getDoc(doc(db, 'profiles', uid)));
});
