import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test, vi } from 'vitest';
import { LOOPBACK } from '@/dev/addresses';
import { localPushService } from '@/dev/push/localPushService';
import { storedPushes } from '@/dev/push/mailbox';
import { peopleApi } from '@/domain/people/api';
import { notify, withdrawNotice } from '@/functions/src/push/notify';
import { auth, db, serverContext } from '@/test/support/admin';
import { openPhone, randomId } from '@/test/support/client';
import { createMember } from '@/test/support/members';
import { newCaller } from '@/test/support/peopleCallers';
import { pushInbox, sampleNotice } from '@/test/support/push';
import { memoryTray } from '@/test/support/pushTray';

const tell = async ({ uid }, fields = {}) =>
  notify(await serverContext(), [uid], sampleNotice(fields));

async function openRegisteredPhone() {
  const tray = memoryTray();
  const adapters = { notificationTray: tray, connectPushService: localPushService(LOOPBACK, tray) };
  const phone = await openPhone(await createMember(), { adapters });
  await expect
    .poll(async () => (await db.doc(`devices/${phone.deviceId}`).get()).get('pushAddress'))
    .toBeDefined();
  return { ...phone, shownIds: () => tray.shown().map(({ id }) => id) };
}

test('a kind that is turned off reaches none of the devices', async () => {
  const phone = await openPhone(await createMember());
  const inboxes = [await pushInbox(phone), await pushInbox(phone)];
  await phone.push.settings.change({ ludo: false });
  await tell(phone, { kind: 'ludo' });
  await tell(phone, { kind: 'call' });
  for (const inbox of inboxes)
    expect(await inbox.pushes()).toMatchObject([{ notice: { kind: 'call' } }]);
});

test('a device from before a password reset is dropped, and told nothing', async () => {
  const ana = await createMember();
  await auth.revokeRefreshTokens(ana.uid);
  const [old, recent] = [await pushInbox(ana), await pushInbox(ana)];
  const oldRecord = db.doc(`devices/${old.deviceId}`);
  await oldRecord.update({ admittedAt: Timestamp.fromMillis(0) });

  await tell(ana);
  expect(await recent.notices()).toHaveLength(1);
  expect(await old.notices()).toEqual([]);
  expect((await oldRecord.get()).exists).toBe(false);
});

test('an address belongs to the last device that registered it', async () => {
  const [ana, ben] = await Promise.all([newCaller(), newCaller()]);
  const address = randomId();
  for (const member of [ana, ben]) await member.call(peopleApi.registerForPush, { address });
  const { docs } = await db.collection('devices').where('pushAddress', '==', address).get();
  expect(docs.map(({ id }) => id)).toEqual([ben.deviceId]);
});

test('255 recipients make one send, of a shortened text', async () => {
  const uids = range(255).map(randomId);
  const devices = db.batch();
  for (const uid of uids)
    devices.set(db.doc(`devices/${uid}`), {
      uid,
      admittedAt: Timestamp.fromMillis(Date.now() + 60_000),
      pushAddress: uid,
    });
  await Promise.all([auth.importUsers(uids.map((uid) => ({ uid }))), devices.commit()]);

  const send = vi.fn();
  await notify(
    { ...(await serverContext()), push: { send } },
    uids,
    sampleNotice({ body: 'a'.repeat(5000) }),
  );
  expect(send).toHaveBeenCalledOnce();
  const deliveries = send.mock.lastCall?.[0];
  expect(deliveries.map(({ address }) => address).sort()).toEqual(uids.sort());
  expect(deliveries[0].push.notice.body).toHaveLength(180);
});

test('a push stays under 4 KB, however many bytes its characters take', async () => {
  const ana = await createMember();
  const inbox = await pushInbox(ana);
  await tell(ana, { title: `Ana${'\u0301'.repeat(700)}`, body: '👨‍👩‍👧‍👦'.repeat(180) });
  const [push] = await inbox.pushes();
  expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(4000);
  expect(push.notice).toMatchObject({ title: 'An…', body: `${'👨‍👩‍👧‍👦'.repeat(39)}…` });
});

test('a failing sender is reported, and fails nothing else', async () => {
  const ana = await createMember();
  await pushInbox(ana);
  const [outage, reportError] = [new Error('down'), vi.fn()];
  const push = { send: () => Promise.reject(outage) };
  await notify({ ...(await serverContext()), push, reportError }, [ana.uid], sampleNotice());
  expect(reportError).toHaveBeenCalledWith(outage);
});

test("a phone shows notices, but not a withdrawn one, another member's, or that of the screen in view", async () => {
  const phone = await openRegisteredPhone();
  phone.push.setLinkInView('chat/open');
  await tell(phone, { id: 'withdrawn' });
  await withdrawNotice(await serverContext(), [phone.uid], 'withdrawn');
  await tell(phone, { id: 'in view', link: 'chat/open' });
  await storedPushes.send([
    { address: phone.deviceId, push: { kind: 'show', to: 'another', notice: sampleNotice() } },
  ]);
  await tell(phone, { id: 'elsewhere', link: 'chat/other' });
  await expect.poll(phone.shownIds).toEqual(['elsewhere']);

  phone.push.setLinkInView('chat/other');
  await expect.poll(phone.shownIds).toEqual([]);
});
