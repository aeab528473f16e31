import { existsSync } from 'node:fs';
import { range } from 'es-toolkit';
import { waitForPendingWrites } from 'firebase/firestore';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { statusApi } from '@/domain/status/api';
import { MAX_LIVE_STATUSES } from '@/domain/status/status';
import { DAY } from '@/domain/time';
import { selectStories } from '@/features/status/slice';
import {
  deleteStatus,
  eraseExpired,
  eraseIfExpired,
  eraseStatusesOf,
} from '@/functions/src/status/erasure';
import { db, serverContext } from '@/test/support/admin';
import { openPhone, randomId, stopClients } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';
import { localPhoto } from '@/test/support/mediaFiles';
import { isStored } from '@/test/support/mediaStore';
import { createMember } from '@/test/support/members';
import { block, connect, disconnect } from '@/test/support/people';
import { post, textStatus, viewersOf } from '@/test/support/status';

let ana, ben;
beforeEach(async () => {
  [ana, ben] = await Promise.all(range(2).map(async () => openPhone(await createMember())));
  await connect(ana, ben);
});
afterEach(stopClients);

const newId = ({ uid }) => `${uid}_${randomId()}`;
const postAs = (phone, id, content) => phone.call(statusApi.post, { id, content });
const stored = async (id) => (await db.doc(`statuses/${id}`).get()).data();
const idsOn = (phone, section = 'unviewed') =>
  selectStories(phone.store.getState())[section].flatMap(({ entries }) =>
    entries.map(({ id }) => id),
  );

async function postViewedPhoto() {
  const [id, file] = [newId(ana), await ana.media.publish(await localPhoto({ color: 'red' }))];
  await postAs(ana, id, { ...file, text: 'Sunset' });
  await expect.poll(() => idsOn(ben)).toEqual([id]);
  const uriOnBens = await ben.media.locate(await ben.status.fetch(id));
  ben.status.markViewed({ id, ownerId: ana.uid });
  await expect.poll(() => viewersOf(id)).toEqual([ben.uid]);

  const traces = async () =>
    [await stored(id), (await viewersOf(id))[0], await isStored(file.mediaKey)].filter(Boolean);
  expect(await traces()).toHaveLength(3);
  return { id, traces, isOnBensDisk: () => existsSync(new URL(uriOnBens)) };
}

describe('posting', () => {
  test('a status lasts exactly 24 hours, whatever is asked for, and a repeat makes no second', async () => {
    const id = newId(ana);
    await postAs(ana, id, {
      ...textStatus(),
      expiresAt: Date.now() + 9 * DAY,
      ownerId: ben.uid,
    });
    const first = await stored(id);
    await postAs(ana, id, textStatus());

    expect(first?.expiresAt.toMillis() - first?.createdAt.toMillis()).toBe(DAY);
    expect(await stored(id)).toEqual({ ...first, ownerId: ana.uid });
    await expect.poll(() => idsOn(ben)).toEqual([id]);
  });

  test('each refusal names its limit', async () => {
    const attempt = (content) => postAs(ana, newId(ana), content);
    const video = { kind: 'video', width: 9, height: 16, mediaKey: ana.media.newKey() };
    await attempt(textStatus('👨‍👩‍👧‍👦'.repeat(700)));
    await attempt({ ...video, durationSec: 30 });

    await expect(attempt(textStatus('a'.repeat(701)))).rejects.toThrow('at most 700 characters');
    await expect(attempt(textStatus(' \n '))).rejects.toThrow('Write something first.');
    await expect(attempt({ ...video, durationSec: 31 })).rejects.toThrow(
      'up to 30 s long. This one is 31 s.',
    );

    const another = (await stored(await post(ana, textStatus())))!;
    await Promise.all(
      range(3, MAX_LIVE_STATUSES).map(() => db.collection('statuses').add(another)),
    );
    await expect(attempt(textStatus())).rejects.toThrow('up to 30 statuses');
    await eraseStatusesOf(await serverContext(), ana.uid);
  });

  test('giving up while a post is under way leaves no status and no file', async () => {
    const tries = ana.status.beginPosting();
    const file = await tries.upload(await localPhoto({ color: 'red' }));
    await Promise.all([tries.post({ ...file, text: '' }), tries.end()]);
    expect([await stored(tries.id), await isStored(file.mediaKey)]).toEqual([undefined, false]);
  });

  test("nobody posts over, deletes, or names the file of another's status", async () => {
    const id = await post(ana, textStatus());
    const photo = { kind: 'photo', width: 1, height: 1, mediaKey: ana.media.newKey() };
    await expect(postAs(ben, id, textStatus('Mine'))).rejects.toThrow('only what is your own');
    await expect(postAs(ben, newId(ben), photo)).rejects.toThrow('only what is your own');
    await ben.call(statusApi.delete, { id });
    expect(await stored(id)).toMatchObject({ text: 'Hello' });
  });
});

describe('viewing', () => {
  test('one viewer, twice, on two devices, makes one view with the first time; the owner makes none', async () => {
    const id = await post(ana, textStatus());
    const place = { id, ownerId: ana.uid };
    const bensTablet = await openPhone(ben);
    let views;
    ana.status.watchViews(id, (latest) => (views = latest));

    bensTablet.setOnline(false);
    for (const phone of [bensTablet, ana, ben, ben]) phone.status.markViewed(place);
    await expect.poll(() => views).toMatchObject([{ viewerId: ben.uid }]);
    const [{ viewedAt }] = views;
    bensTablet.setOnline(true);
    await waitForPendingWrites(bensTablet.firestore);

    const { docs } = await db.collection(`statuses/${id}/views`).get();
    expect(docs.map((view) => Math.floor(view.get('viewedAt').toMillis()))).toEqual([
      Math.floor(viewedAt),
    ]);
    await expect.poll(() => idsOn(bensTablet, 'viewed')).toEqual([id]);
  });

  test('a removal or a block hides a status at once, and a new connection shows an earlier one', async () => {
    const id = await post(ana, textStatus());
    for (const part of [disconnect, block]) {
      await connect(ana, ben);
      await expect.poll(() => idsOn(ben)).toEqual([id]);
      await part(ana, ben);
      await expect(ben.status.fetch(id)).rejects.toThrow('no longer available');
      await expect.poll(() => idsOn(ben)).toEqual([]);
    }
  });
});

describe('the end of a status', () => {
  test("at 24 hours its timer erases it with its views and its file, also from a viewer's phone", async () => {
    const { id, traces, isOnBensDisk } = await postViewedPhoto();
    await eraseIfExpired(await serverContext(), id);
    expect([(await traces()).length, isOnBensDisk()]).toEqual([3, true]);

    await moveClock(DAY);
    await expect.poll(traces).toEqual([]);
    await expect.poll(() => [idsOn(ben, 'viewed'), isOnBensDisk()]).toEqual([[], false]);
  });

  test("a phone that is offline drops it by the server's clock", async () => {
    const id = await post(ana, textStatus());
    await expect.poll(() => idsOn(ben)).toEqual([id]);
    ben.setOnline(false);
    ben.clock.measure((await stored(id))?.expiresAt.toMillis() - 200);
    expect(idsOn(ben)).toEqual([id]);
    await expect.poll(() => idsOn(ben)).toEqual([]);
  });

  test('a deletion that is cut short hides it all the same, and the sweep finishes it', async () => {
    const { id, traces } = await postViewedPhoto();
    const context = { ...(await serverContext()), uid: ana.uid, deviceId: ana.deviceId };
    const media = { delete: () => Promise.reject(new Error('down')) };
    await expect(deleteStatus({ ...context, media }, { id })).rejects.toThrow('down');
    await expect(ben.status.fetch(id)).rejects.toThrow('no longer available');

    await eraseExpired(context);
    expect(await traces()).toEqual([]);
  });

  test("a deleted member's statuses and views go", async () => {
    const { id, traces } = await postViewedPhoto();
    await eraseStatusesOf(await serverContext(), ben.uid);
    expect(await viewersOf(id)).toEqual([]);
    await eraseStatusesOf(await serverContext(), ana.uid);
    expect(await traces()).toEqual([]);
  });
});
