import { createUserWithEmailAndPassword } from 'firebase/auth';
import { afterEach, expect, test } from 'vitest';
import { accountApi } from '@/domain/account/api';
import { launchApp } from '@/test/support/accountApp';
import { auth, db } from '@/test/support/admin';
import { stopClients } from '@/test/support/client';
import { waitForCode } from '@/test/support/inbox';
import { createMember, newDetails, newPhoneNumber } from '@/test/support/members';
import { visitor } from '@/test/support/visitors';

afterEach(stopClients);

/** Asks for the code, and gives the step that uses it. */
async function beginSignUp(details) {
  const { call } = await visitor();
  await call(accountApi.requestSignUp, details);
  const code = await waitForCode(details.contact);
  return (changes = {}) =>
    call(accountApi.signUp, { ...details, code, deviceName: 'Pixel', ...changes });
}

test('a phone number signs up by SMS, and the profile keeps 40 emoji but no contact', async () => {
  const details = { ...newDetails(), contact: newPhoneNumber(), displayName: '👨‍👩‍👧‍👦'.repeat(40) };
  const app = await launchApp();
  const request = await app.account.signUp(details);
  expect(app.state()).toBe('signedOut');
  await request.submit(await waitForCode(details.contact));

  const profile = db.doc(`profiles/${app.session().uid}`);
  const shown = (await profile.get()).data();
  expect(shown).toMatchObject({ displayName: details.displayName, username: details.username });
  expect(JSON.stringify(shown)).not.toContain(details.contact.slice(1));
  expect((await profile.collection('private').doc('account').get()).data()).toEqual({
    contact: details.contact,
    twoStepEnabled: false,
  });
});

test("the server applies the form's limits itself", async () => {
  const finish = await beginSignUp(newDetails());
  await expect(finish({ displayName: 'a'.repeat(41) })).rejects.toMatchObject({
    field: 'displayName',
  });
  await expect(finish({ username: 'a/b' })).rejects.toMatchObject({ field: 'username' });
  await expect(finish({ password: 'no digits' })).rejects.toMatchObject({ field: 'password' });
  await expect(finish({ contact: '12025550143@phone.invalid' })).rejects.toMatchObject({
    field: 'contact',
  });
  await expect(finish({ contact: null })).rejects.toMatchObject({ field: 'contact' });
  await expect(finish({ username: `__${newDetails().username}__` })).resolves.toMatchObject({
    kind: 'admitted',
  });
});

test('of two who take Sam and sam at once, one gets it and the other is told', async () => {
  const { username } = newDetails();
  const rivals = [username, username.toUpperCase()].map((each) => ({
    ...newDetails(),
    username: each,
  }));
  const finishers = await Promise.all(rivals.map(beginSignUp));
  const outcomes = await Promise.allSettled(finishers.map((finish) => finish()));

  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const loser = outcomes.findIndex(({ status }) => status === 'rejected');
  expect(outcomes[loser].reason).toMatchObject({ code: 'already-exists', field: 'username' });
  await expect(auth.getUserByEmail(rivals[loser].contact)).rejects.toThrow();
});

test.each(['signIn', 'signUp'])('killed between the code and Chats, %s works', async (again) => {
  const details = newDetails();
  const { uid } = await (await beginSignUp(details))();

  const app = await launchApp();
  await app.account[again](details);
  expect(app.session().uid).toBe(uid);
});

test('only one who has the code learns that a contact has an account', async () => {
  const { contact } = await createMember();
  const app = await launchApp();
  const request = await app.account.signUp({ ...newDetails(), contact });

  await expect(request.submit(await waitForCode(contact))).rejects.toMatchObject({
    code: 'already-exists',
    field: 'contact',
  });
  expect(app.state()).toBe('signedOut');
});

test('an address registered through Firebase alone admits nobody, and goes to its owner', async () => {
  const details = newDetails();
  const squatter = await visitor();
  const { user } = await createUserWithEmailAndPassword(
    squatter.auth,
    details.contact,
    'squatter 1',
  );
  await expect(squatter.call(accountApi.admit, { deviceName: 'Pixel' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });

  const { uid } = await (await beginSignUp(details))();
  expect(uid).not.toBe(user.uid);
  expect((await auth.getUserByEmail(details.contact)).uid).toBe(uid);
});
