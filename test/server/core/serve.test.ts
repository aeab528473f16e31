import { beforeAll, expect, test, vi } from 'vitest';
import { object } from 'yup';
import { action, defineApi } from '@/domain/api';
import { idSchema } from '@/domain/ids';
import { HOUR } from '@/domain/time';
import { serve } from '@/functions/src/core/serve';
import { db, server } from '@/test/support/admin';
import { randomId } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';

const api = defineApi('people', {
  echo: action('member', object({ id: idSchema })).answers(),
  scarce: action('member', object(), { count: 2, per: HOUR }).answers(),
  broken: action('member', object()).answers(),
  withPassword: action('password', object()).answers(),
});
const reportError = vi.fn();
const callable = serve({ ...server, reportError }, api, {
  echo: async (_context, input) => input,
  scarce: async () => 'done',
  broken: () => Promise.reject(new Error('table secrets is missing')),
  withPassword: async () => 'done',
});

const uid = randomId();
const deviceId = randomId();
const token = { deviceId, firebase: { sign_in_provider: 'custom' } };
const run = (name, input = {}, auth = { uid, token }) =>
  callable.run({ auth, data: { action: name, input } }).then(({ output }) => output);

beforeAll(() => db.doc(`devices/${deviceId}`).set({ uid }));

test('a handler gets only the fields that its schema names', async () => {
  expect(await run('echo', { id: 'a1', isAdmin: true })).toEqual({ id: 'a1' });
});

test.each([
  ['no token', null],
  ['a token without a device', { uid, token: { firebase: { sign_in_provider: 'password' } } }],
  ['a device that was signed out', { uid, token: { ...token, deviceId: randomId() } }],
  ["another member's device", { uid: randomId(), token }],
])('a member action refuses %s', async (_name, auth) => {
  await expect(run('echo', { id: 'a1' }, auth)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("a device's token does not stand in for the password", async () => {
  await expect(run('withPassword')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each(['a/b', '..', '__name__', '', 'a'.repeat(201)])('the id %j is refused', async (id) => {
  await expect(run('echo', { id })).rejects.toMatchObject({
    details: { code: 'invalid-argument', field: 'id' },
  });
});

test.each(['missing', 'constructor', '__proto__'])('there is no action %s', async (name) => {
  await expect(run(name)).rejects.toMatchObject({ code: 'not-found' });
});

test('past its limit an action says when to try again, and then works again', async () => {
  await run('scarce');
  await run('scarce');
  await expect(run('scarce')).rejects.toThrow(/Try again in (60 minutes|1 hour)\./);
  await moveClock(HOUR);
  expect(await run('scarce')).toBe('done');
});

test("a fault is reported with the member's id, and its text stays on the server", async () => {
  await expect(run('broken')).rejects.toThrow(/^Something went wrong\. Please try again\.$/);
  expect(reportError).toHaveBeenCalledExactlyOnceWith(new Error('table secrets is missing'), uid);
});
