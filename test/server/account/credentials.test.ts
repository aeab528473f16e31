import { confirmPasswordReset, deleteUser, updateEmail } from 'firebase/auth';
import { afterEach, expect, test } from 'vitest';
import { PROJECT_ID } from '@/dev/addresses';
import { localUrl } from '@/dev/urls';
import { accountApi } from '@/domain/account/api';
import { deviceIdsOf, launchApp, signedInApp } from '@/test/support/accountApp';
import { admit, stopClients } from '@/test/support/client';
import { waitForCode, waitForMail } from '@/test/support/inbox';
import { createMember, newDetails, newPhoneNumber } from '@/test/support/members';
import { passwordHolder } from '@/test/support/visitors';

afterEach(stopClients);

const password = 'a new one 2';

async function resetLinkCode({ contact }) {
  const response = await fetch(`${localUrl('auth')}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.findLast(({ email }) => email === contact).oobCode;
}

test.each([
  ['moved to another address', (user) => updateEmail(user, newDetails().contact)],
  ['deleted', deleteUser],
])('a reset by code restores an Auth user that the old password %s', async (_, damage) => {
  const member = await createMember();
  await admit(member);
  const old = await passwordHolder(member);
  await damage((await passwordHolder(member)).user);

  const app = await launchApp();
  await app.account.sendResetCode(member.contact);
  await app.account.resetPassword({ ...member, password, code: await waitForCode(member.contact) });

  expect(app.session().uid).toBe(member.uid);
  expect(await deviceIdsOf(member)).toEqual([app.session().deviceId]);
  expect((await passwordHolder({ ...member, password })).user.uid).toBe(member.uid);
  await expect(old.call(accountApi.admit, { deviceName: 'Pixel' })).rejects.toThrow('Wrong');
});

test('after a reset by link, the next sign-in drops the older devices', async () => {
  const member = await createMember();
  await admit(member);
  const nextSecond = Math.ceil(Date.now() / 1000) * 1000;
  const app = await launchApp();
  await app.account.sendResetLink(member.contact);
  // Firebase dates a reset in whole seconds.
  await expect.poll(Date.now).toBeGreaterThan(nextSecond);
  await confirmPasswordReset(app.backend.auth, await resetLinkCode(member), password);

  await app.account.signIn({ ...member, password });
  expect(await deviceIdsOf(member)).toEqual([app.session().deviceId]);
});

test('asking to reset an unknown contact looks the same, and sends it no code', async () => {
  const { contact } = newDetails();
  const { account } = await launchApp();
  await account.sendResetLink(contact);
  await account.sendResetCode(contact);

  expect((await waitForMail(contact)).text).not.toMatch(/\d{6}/);
  await expect(account.resetPassword({ contact, password, code: '123456' })).rejects.toThrow(
    "isn't right",
  );
});

test('a new password keeps this device signed in, and lapses the others', async () => {
  const member = await createMember();
  const [app, other] = [await signedInApp(member), await signedInApp(member)];
  const { deviceId } = app.session();
  await app.account.changePassword(member.password, password);

  await expect.poll(other.state).toBe('signedOut');
  expect(other.holdsDataOf(member)).toBe(true);
  await expect(other.account.signIn(member)).rejects.toThrow('Wrong');
  await other.account.signIn({ ...member, password });
  await waitForMail(member.contact, /password was just changed/);

  const restarted = await app.restart();
  await restarted.backend.call(accountApi.checkIn, {});
  expect(restarted.session().deviceId).toBe(deviceId);
});

test('a new contact takes the password and a code, and frees the old one', async () => {
  const member = await createMember();
  const contact = newPhoneNumber();
  const app = await signedInApp(member);
  await expect(app.account.changeContact(member)).rejects.toMatchObject({ field: 'contact' });

  const request = await app.account.changeContact({ ...member, contact });
  await request.submit(await waitForCode(contact));

  await waitForMail(member.contact, /another e-mail or phone/);
  await expect(passwordHolder(member)).rejects.toThrow();
  expect((await signedInApp({ ...member, contact })).session().uid).toBe(member.uid);
  expect(await deviceIdsOf(member)).toContain(app.session().deviceId);
  await app.account.turnOffTwoStep(member.password);
  expect((await createMember({ contact: member.contact })).uid).not.toBe(member.uid);
});

test("another account's contact cannot be taken over", async () => {
  const [member, other] = await Promise.all([createMember(), createMember()]);
  const { account } = await signedInApp(member);
  const request = await account.changeContact({ ...member, contact: other.contact });

  await expect(request.submit(await waitForCode(other.contact))).rejects.toMatchObject({
    field: 'contact',
  });
  expect((await passwordHolder(other)).user.uid).toBe(other.uid);
});
