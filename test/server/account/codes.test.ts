import { countBy, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { accountApi } from '@/domain/account/api';
import { MINUTE } from '@/domain/time';
import { sendCode } from '@/functions/src/account/codes';
import { db, serverContext } from '@/test/support/admin';
import { admit } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';
import { waitForCode } from '@/test/support/inbox';
import { codeOtherThan, createMember, newDetails } from '@/test/support/members';
import { visitor } from '@/test/support/visitors';

async function challenge() {
  const member = await createMember();
  const { call } = await admit(member);
  return {
    member,
    send: () => call(accountApi.requestTwoStep, {}).then(() => waitForCode(member.contact)),
    enter: (code) => call(accountApi.turnOnTwoStep, { code }),
  };
}

test('a code is stored hashed, serves one purpose, and works once', async () => {
  const { member, send, enter } = await challenge();
  const code = await send();
  const stored = (await db.collection('codes').get()).docs.map((each) => each.data());
  expect(stored.flatMap(Object.values).map(String)).not.toContain(code);

  const reset = { ...member, code, deviceName: 'Pixel' };
  const anyone = await visitor();
  await expect(anyone.call(accountApi.resetPassword, reset)).rejects.toMatchObject({
    field: 'code',
  });
  await enter(code);
  await expect(enter(code)).rejects.toMatchObject({ field: 'code' });
});

test('a code is good for ten minutes', async () => {
  const { send, enter } = await challenge();
  const late = await send();
  await moveClock(10 * MINUTE);
  await expect(enter(late)).rejects.toThrow('expired');

  const inTime = await send();
  await moveClock(9 * MINUTE);
  await enter(inTime);
});

test('a resend gives no new tries, and after the fifth even the right code waits', async () => {
  const { send, enter } = await challenge();
  const first = await send();
  for (let tries = 0; tries < 4; tries++)
    await expect(enter(codeOtherThan(first))).rejects.toThrow("isn't right");

  const second = await send();
  await expect(enter(codeOtherThan(second))).rejects.toThrow("isn't right");
  await expect(enter(second)).rejects.toThrow('Try again in 10 minutes');
  await expect(send()).rejects.toThrow('Try again in 10 minutes');

  await moveClock(10 * MINUTE);
  await enter(await send());
});

test('two guesses at once cannot share the last try', async () => {
  const { send, enter } = await challenge();
  const wrong = codeOtherThan(await send());
  const guess = () => enter(wrong).catch((refusal) => refusal.code);
  for (let tries = 0; tries < 4; tries++) await guess();

  const answers = await Promise.all(range(2).map(guess));
  expect(countBy(answers, String)).toEqual({ 'permission-denied': 1, 'resource-exhausted': 1 });
});

test('a contact gets six codes an hour, and is told when the next can come', async () => {
  const { send } = await challenge();
  const codes = new Set();
  for (let sent = 0; sent < 6; sent++) codes.add(await send());
  expect(codes.size).toBeGreaterThan(1);
  await expect(send()).rejects.toThrow(/Try again in (60 minutes|1 hour)/);
});

test('a mail that fails is refused to the member, and reported without the contact', async () => {
  vi.stubEnv('CODE_SECRET', 'a secret of this test');
  onTestFinished(() => void vi.unstubAllEnvs());
  const { contact } = newDetails();
  const bounce = Object.assign(new Error(`550 <${contact}> unknown`), { code: 'EENVELOPE' });
  const context = {
    ...(await serverContext()),
    mail: { send: () => Promise.reject(bounce) },
    reportError: vi.fn(),
  };

  await expect(sendCode(context, { purpose: 'signUp', contact })).rejects.toThrow("couldn't send");
  expect(context.reportError).toHaveBeenCalledWith(
    new Error('Delivery by email failed: EENVELOPE'),
  );
});
