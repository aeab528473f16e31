import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { mapValues } from 'es-toolkit';
import { signOut } from 'firebase/auth';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK } from '@/dev/addresses';
import { emulatorSettings } from '@/dev/emulators';
import { accountApi } from '@/domain/account/api';
import { pairId } from '@/domain/ids';
import { DAY, HOUR } from '@/domain/time';
import { deviceIdsOf, signedInApp } from '@/test/support/accountApp';
import { db } from '@/test/support/admin';
import { admit, stopClients } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';
import { createMember } from '@/test/support/members';
import { connect } from '@/test/support/people';

afterEach(() => void vi.useRealTimers());
afterEach(stopClients);

/** A network that takes every connection and answers none, until it is cut altogether. */
async function silentNetwork() {
  const sockets = [];
  const server = createServer((socket) => sockets.push(socket.on('error', () => {})));
  await once(server.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => void server.close());

  const { options, emulators } = emulatorSettings(LOOPBACK);
  const ports = mapValues(emulators.ports, () => server.address().port);
  return {
    firebase: { options, emulators: { host: LOOPBACK, ports } },
    cut() {
      server.on('connection', (socket) => socket.destroy());
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

async function restartWithNoNetwork(app) {
  const { firebase, cut } = await silentNetwork();
  cut();
  return app.restart({ firebase });
}

/** Reads an observable that works only while something is subscribed. */
function watch(observable) {
  onTestFinished(observable.subscribe(() => {}));
  return observable.get;
}

test('a cold start with an expired token opens the session while Firebase still waits', async () => {
  const member = await createMember();
  const app = await signedInApp(member);
  const { firebase, cut } = await silentNetwork();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 2 * HOUR });

  const offline = await app.restart({ firebase });
  expect(offline.session().uid).toBe(member.uid);
  expect(offline.backend.auth.currentUser).toBeNull();

  cut();
  await offline.backend.auth.authStateReady();
  expect(offline.state()).toBe('signedIn');

  const online = await offline.restart();
  await online.backend.call(accountApi.checkIn, {});
  expect(online.state()).toBe('signedIn');
});

test('a member whose database is damaged can sign out, which erases it', async () => {
  const member = await createMember();
  const app = await signedInApp(member);
  const file = `${app.disk.folder}/morrow-${member.uid}.db`;
  await app.kill();
  await writeFile(file, 'not a database '.repeat(100));

  const crashes = { report: vi.fn(), identify() {} };
  const damaged = await app.restart({ crashes });
  expect(crashes.report).toHaveBeenCalledOnce();
  expect(damaged.state()).toBe('failed');
  await damaged.account.signOut();

  expect(damaged.state()).toBe('signedOut');
  expect(damaged.holdsDataOf(member)).toBe(false);
  await expect.poll(() => deviceIdsOf(member)).toEqual([]);
});

test('a device that is signed out from another erases itself: at once, or at its next start', async () => {
  const member = await createMember();
  const [running, closed] = [await signedInApp(member), await signedInApp(member)];
  const { call } = await admit(member);
  await closed.kill();
  await call(accountApi.signOutOtherDevices, {});
  expect(closed.holdsDataOf(member)).toBe(true);

  for (const app of [running, await closed.restart()]) {
    await expect.poll(app.state).toBe('signedOut');
    await expect.poll(() => app.holdsDataOf(member)).toBe(false);
  }
});

test('signing out with no network erases at once, and reaches the server later', async () => {
  const member = await createMember();
  const offline = await restartWithNoNetwork(await signedInApp(member));
  await offline.account.signOut();
  expect(offline.holdsDataOf(member)).toBe(false);
  expect(await deviceIdsOf(member)).toHaveLength(1);

  expect((await offline.restart()).state()).toBe('signedOut');
  await expect.poll(() => deviceIdsOf(member)).toEqual([]);
});

test('a lapse keeps queued messages and drafts for their member, and shows them to no other', async () => {
  const [member, friend, guest] = await Promise.all([
    createMember(),
    createMember(),
    createMember(),
  ]);
  await connect(member, friend);
  const id = pairId(member.uid, friend.uid);
  const [first, other] = [await signedInApp(member), await signedInApp(member)];
  await expect.poll(watch(first.session().chat.chat(id))).toBeTruthy();

  first.setOnline(false);
  await first.session().chat.sendText(id, 'queued');
  first.session().chat.saveDraft(id, 'half a thought');
  await other.account.changePassword(member.password, 'a new one 2');
  first.setOnline(true);
  await expect.poll(first.state).toBe('signedOut');

  const app = await first.restart();
  await app.account.signIn(guest);
  await expect.poll(watch(app.session().chat.inbox)).toMatchObject({ isLoading: false, chats: [] });
  expect(JSON.stringify(app.store.getState())).not.toContain(friend.uid);
  await app.account.signOut();

  await app.account.signIn({ ...member, password: 'a new one 2' });
  await expect.poll(watch(app.session().chat.chat(id))).toMatchObject({ draft: 'half a thought' });
  const sent = db.collection(`conversations/${id}/messages`).where('text', '==', 'queued');
  await expect.poll(async () => (await sent.get()).size).toBe(1);
});

test('a device that loses its token is taken off the list, and can still be erased from afar', async () => {
  const member = await createMember();
  const [app, other] = await Promise.all([signedInApp(member), admit(member)]);
  await signOut(app.backend.auth);

  await expect.poll(() => deviceIdsOf(member)).toEqual([other.deviceId]);
  expect(app.state()).toBe('signedOut');
  expect(app.holdsDataOf(member)).toBe(true);

  await other.call(accountApi.signOutOtherDevices, {});
  await app.restart();
  await expect.poll(() => app.holdsDataOf(member)).toBe(false);
});

test("the server's clock is measured at the start, on reconnecting and on coming back", async () => {
  const app = await (await signedInApp(await createMember())).restart();
  const { clock } = app.backend;
  const daysAhead = () => Math.round((clock.now() - Date.now()) / DAY);
  await expect.poll(clock.isMeasured).toBe(true);

  for (const [index, set] of [app.setOnline, app.setForeground].entries()) {
    set(false);
    await moveClock(DAY);
    set(true);
    await expect.poll(daysAhead).toBe(index + 1);
  }
});
