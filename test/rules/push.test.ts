import { doc, getDoc, setDoc } from 'firebase/firestore';
import { test } from 'vitest';
import { NOTICE_KINDS, notificationSettingsPath } from '@/domain/push/notice';
import { asMember, assertFails, assertSucceeds } from '@/test/support/rules';

const ana = await asMember();
const settingsFor = ({ db }) => doc(db, notificationSettingsPath(ana.uid));

test('a member turns each kind of notification on and off', async () => {
  await assertSucceeds(getDoc(settingsFor(ana)));
  for (const kind of NOTICE_KINDS)
    await assertSucceeds(setDoc(settingsFor(ana), { [kind]: false }, { merge: true }));
});

test('the settings take no other field or value', async () => {
  await assertFails(setDoc(settingsFor(ana), { twoStepEnabled: false }));
  await assertFails(setDoc(settingsFor(ana), { message: 'no' }));
});
