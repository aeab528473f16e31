import { Timestamp } from 'firebase-admin/firestore';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { futureLockApi } from '@/domain/futurelock/api';
import { DAY, HOUR } from '@/domain/time';
import { settle } from '@/functions/src/futurelock/delivery';
import { openLock } from '@/functions/src/futurelock/opening';
import { unblock as liftBlock } from '@/functions/src/people/blocks';
import { db, server, serverContext } from '@/test/support/admin';
import { admit } from '@/test/support/client';
import { moveClockTo, runSweep } from '@/test/support/clock';
import {
  dayIn,
  documentsOf,
  letterFor,
  released,
  seal,
  SECRET_TEXT,
  storedLock,
} from '@/test/support/futurelock';
import { createMember } from '@/test/support/members';
import { block, connect, disconnect, unblock } from '@/test/support/people';
import { pushInbox } from '@/test/support/push';

let ana, ben, inbox;

async function newInbox() {
  inbox = await pushInbox(ben);
}

async function newFriends() {
  [ana, ben] = await Promise.all([createMember({ displayName: 'Ana Silva' }), createMember()]);
  await connect(ana, ben);
  await newInbox();
}

const outage = () => Promise.reject(new Error('The service is down.'));
const settleAt = (now, { id }) => settle({ ...server, now }, id);
const openAt = (now, letter) => openLock({ ...server, now, uid: ben.uid }, letter);
const listedForBen = async () =>
  (await db.collection(`profiles/${ben.uid}/receivedLocks`).get()).docs.map(({ id }) => id);

describe('release', () => {
  beforeAll(newFriends);
  beforeEach(newInbox);

  test('the timer notifies the recipient once, with nothing of the content', async () => {
    const letter = letterFor(ana, ben);
    await (await admit(ana)).call(futureLockApi.seal, letter);
    await settleAt(letter.opensAt - 1, letter);
    expect(await inbox.pushes()).toEqual([]);

    await moveClockTo(letter.opensAt);
    await expect.poll(inbox.notices).toEqual([
      {
        kind: 'futurelock',
        id: `futurelock-${letter.id}`,
        title: 'A FutureLock from Ana Silva',
        body: expect.stringMatching(/^Sealed [12] days? ago, and ready to open\.$/),
        link: `futurelock/${letter.id}`,
      },
    ]);
    await settleAt(letter.opensAt, letter);
    expect(await inbox.pushes()).toHaveLength(1);

    await openAt(letter.opensAt, letter);
    expect(await inbox.notices()).toEqual([]);
  });

  test('the sweep releases one whose timer was lost, and leaves the rest', async () => {
    const due = await seal(ana, ben, { daysAgo: 3000, day: dayIn(-4) });
    const later = await seal(ana, ben);
    await runSweep();
    expect([(await storedLock(due)).state, (await storedLock(later)).state]).toEqual([
      'openable',
      'locked',
    ]);
    await settleAt(Date.now() + HOUR, due);
    expect(await inbox.pushes()).toHaveLength(1);
  });

  test('a timer and a sweep that meet send one notice', async () => {
    const letter = await seal(ana, ben);
    await Promise.all([settleAt(letter.opensAt, letter), settleAt(letter.opensAt, letter)]);
    expect(await inbox.pushes()).toHaveLength(1);
  });

  test('removing the connection changes nothing', async () => {
    const letter = await seal(ana, ben);
    await disconnect(ben, ana);
    expect(await openAt(letter.opensAt, letter)).toMatchObject({ text: SECRET_TEXT });
  });
});

describe('a block by the recipient', () => {
  beforeEach(newFriends);

  test("hides it for as long as it stands, and does not touch the sender's document", async () => {
    const letter = await seal(ana, ben);
    const writtenAt = async () => (await db.doc(`futureLocks/${letter.id}`).get()).updateTime;
    const before = await writtenAt();

    await block(ben, ana);
    expect(await listedForBen()).toEqual([]);
    await unblock(ben, ana);
    expect(await listedForBen()).toEqual([letter.id]);
    expect(await writtenAt()).toEqual(before);
    expect(await openAt(letter.opensAt, letter)).toMatchObject({ text: SECRET_TEXT });
  });

  test('holds nothing back after an unblocking that was cut short', async () => {
    const letter = await seal(ana, ben);
    await block(ben, ana);
    const context = await serverContext();
    const futurelock = { ...server.areas.futurelock, onBlockChange: outage };
    const areas = { ...server.areas, futurelock };
    await liftBlock({ ...context, areas, reportError: vi.fn(), uid: ben.uid }, ana.uid);

    await server.areas.people.sweep(context);
    expect(await openAt(letter.opensAt, letter)).toMatchObject({ text: SECRET_TEXT });
  });

  test('that stands on the day stops it for good, and to the sender it only looks unopened', async () => {
    const letter = await seal(ana, ben);
    const sealed = await storedLock(letter);
    await block(ben, ana);
    await settleAt(letter.opensAt, letter);
    await unblock(ben, ana);

    expect([await listedForBen(), await inbox.notices()]).toEqual([[], []]);
    await expect(openAt(letter.opensAt + DAY, letter)).rejects.toMatchObject({ code: 'not-found' });
    expect(await storedLock(letter)).toEqual({ ...sealed, state: 'openable' });
  });

  test('is judged as of the day, however late the release runs', async () => {
    const before = await seal(ana, ben, { daysAgo: 9, day: dayIn(-3) });
    const during = await seal(ana, ben);
    await block(ben, ana);
    await expect(openAt(Date.now(), before)).rejects.toMatchObject({ code: 'not-found' });

    await moveClockTo(during.opensAt + HOUR);
    await unblock(ben, ana);
    expect(await listedForBen()).toEqual([before.id]);
  });

  test("takes a notice back, where the sender's own block changes nothing", async () => {
    const letter = await released(ana, ben);
    await block(ana, ben);
    expect(await listedForBen()).toEqual([letter.id]);
    expect(await inbox.notices()).toHaveLength(1);
    await block(ben, ana);
    expect([await listedForBen(), await inbox.notices()]).toEqual([[], []]);
  });
});

describe('a deleted account', () => {
  beforeEach(newFriends);

  const close = ({ uid }) => db.doc(`profiles/${uid}`).set({ deletedAt: Timestamp.now() });
  const erase = async ({ uid }) => server.areas.futurelock.eraseMember(await serverContext(), uid);

  test('takes all with it but what it has already delivered', async () => {
    const delivered = await released(ana, ben);
    const others = [
      await seal(ana, ben),
      await seal(ben, ana),
      await released(ben, ana),
      await released(ana, ana),
    ];
    await close(ana);
    await erase(ana);
    await erase(ana);
    for (const letter of others) expect(await documentsOf(letter)).toEqual([]);
    expect(await openAt(Date.now(), delivered)).toMatchObject({ text: SECRET_TEXT });
  });

  test.each(['sender', 'recipient'])(
    'as the %s stops delivery, even before it is erased',
    async (side) => {
      const member = side === 'sender' ? ana : ben;
      const letter = await seal(ana, ben);
      await close(member);
      await settleAt(letter.opensAt, letter);
      expect([await listedForBen(), await inbox.pushes()]).toEqual([[], []]);
      await erase(member);
      expect(await documentsOf(letter)).toEqual([]);
    },
  );
});
