import { doc, getDoc } from 'firebase/firestore';
import { afterEach, expect, test } from 'vitest';
import { accountApi } from '@/domain/account/api';
import { peopleApi } from '@/domain/people/api';
import { admitDevice } from '@/functions/src/account/admission';
import { replaceCredentials } from '@/functions/src/account/authUsers';
import { deviceIdsOf, launchApp, signedInApp } from '@/test/support/accountApp';
import { auth, db, serverContext } from '@/test/support/admin';
import { admit, stopClients } from '@/test/support/client';
import { waitForCode } from '@/test/support/inbox';
import { codeOtherThan, createMember, newDetails } from '@/test/support/members';
import { passwordHolder } from '@/test/support/visitors';

afterEach(stopClients);

const deviceName = 'Pixel';
const accountOf = ({ uid }) => db.doc(`profiles/${uid}/private/account`);

test('a wrong password and an unknown contact get the same answer, and spaces count', async () => {
  const member = await createMember({ password: ' spaced out 1 ' });
  const app = await launchApp();
  const refusalOf = (credentials) => app.account.signIn(credentials).catch((refusal) => refusal);

  const wrong = await refusalOf({ ...member, password: member.password.trim() });
  expect(wrong.message).toMatch(/^Wrong e-mail, phone or password/);
  expect(await refusalOf(newDetails())).toEqual(wrong);

  await app.account.signIn(member);
  expect(app.session().uid).toBe(member.uid);
});

test('a suspended member is told so', async () => {
  const member = await createMember();
  await auth.updateUser(member.uid, { disabled: true });
  await expect((await launchApp()).account.signIn(member)).rejects.toThrow('suspended');
});

test('a sign-in that a change of password overtakes admits no device', async () => {
  const { uid, contact } = await createMember();
  const applicant = { uid, deviceName, hasCode: false, provedAt: Date.now() };
  await replaceCredentials(auth, uid, { contact, password: 'another one 2' });

  await expect(admitDevice(await serverContext(), applicant)).rejects.toThrow(/^Wrong e-mail/);
  expect(await deviceIdsOf({ uid })).toEqual([]);
});

test('with two-step on, the password alone reads nothing and calls nothing', async () => {
  const member = await createMember();
  await accountOf(member).update({ twoStepEnabled: true });
  await admit(member);
  const { call, proof, openFirestore } = await passwordHolder(member);

  expect(await call(accountApi.admit, { deviceName })).toEqual({ kind: 'codeSent' });
  const code = codeOtherThan(await waitForCode(member.contact));
  await expect(call(accountApi.admitByCode, { code, deviceName })).rejects.toThrow("isn't right");

  const { firestore } = openFirestore();
  for (const path of [`profiles/${member.uid}`, accountOf(member).path]) {
    await expect(getDoc(doc(firestore, path))).rejects.toMatchObject({ code: 'permission-denied' });
  }
  const endpoints = [...Object.values(accountApi), ...Object.values(peopleApi)];
  for (const endpoint of endpoints.filter(({ access }) => access === 'member')) {
    await expect(call(endpoint, { proof })).rejects.toMatchObject({ code: 'unauthenticated' });
  }
  expect(await deviceIdsOf(member)).toHaveLength(1);
});

test('two-step takes a code to turn on, signs the others out, and takes the password to turn off', async () => {
  const member = await createMember();
  const [app] = await Promise.all([signedInApp(member), admit(member)]);
  const isOn = async () => (await accountOf(member).get()).get('twoStepEnabled');

  const request = await app.account.turnOnTwoStep(member.contact);
  expect(await isOn()).toBe(false);
  await request.submit(await waitForCode(member.contact));
  expect(await isOn()).toBe(true);
  expect(await deviceIdsOf(member)).toEqual([app.session().deviceId]);

  await expect(app.account.turnOffTwoStep('wrong 123')).rejects.toMatchObject({
    field: 'password',
  });
  expect(await isOn()).toBe(true);
  await app.account.turnOffTwoStep(member.password);
  expect(await isOn()).toBe(false);
});

test("a device's own token, or another member's password, proves no password", async () => {
  const { call, backend } = await admit(await createMember());
  const other = await passwordHolder(await createMember());
  const input = { ...newDetails(), confirmation: 'DELETE', eraseMessages: false };

  for (const proof of [await backend.auth.currentUser.getIdToken(), other.proof, 'nonsense']) {
    for (const name of [
      'turnOffTwoStep',
      'changePassword',
      'requestContactChange',
      'deleteAccount',
    ]) {
      await expect(call(accountApi[name], { ...input, proof })).rejects.toThrow(
        "password isn't right",
      );
    }
  }
  await expect(call(accountApi.admit, { deviceName })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test("knowing a device's id is not enough to sign it out", async () => {
  const member = await createMember();
  const { deviceId } = await admit(member);
  const { call } = await admit(await createMember());

  await call(accountApi.signOutDevice, { deviceId });
  await call(accountApi.strikeOffDevice, { deviceKey: deviceId });
  await call(accountApi.lapseDevice, { deviceKey: deviceId });
  expect(await deviceIdsOf(member)).toEqual([deviceId]);
});
