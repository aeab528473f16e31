import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { MB } from '@/domain/media/limits';
import { Refusal } from '@/domain/refusal';
import { openPhone } from '@/test/support/client';
import { localPhoto, localVideo, localVoice, padTo } from '@/test/support/mediaFiles';
import { connectStandIn, isStored, storedBytes } from '@/test/support/mediaStore';
import { createMember } from '@/test/support/members';

const bytesAt = (uri) => readFileSync(fileURLToPath(uri));
const mediaOn = ({ disk }) =>
  readdirSync(disk.folder, { recursive: true }).filter((name) =>
    /\.(jpg|mp4|m4a|part)$/.test(name),
  );

/** A phone whose store has some of its methods replaced. */
async function newPhone(replace = (_store) => ({})) {
  function connectMediaStore(getIdToken) {
    const store = connectStandIn(getIdToken);
    return { ...store, ...replace(store) };
  }
  return openPhone(await createMember(), { adapters: { connectMediaStore } });
}

test('an upload can be cancelled, shows its progress, and is safe to repeat', async () => {
  const { media } = await newPhone();
  const local = await localVideo();
  await padTo(fileURLToPath(local.uri), 10 * MB);
  const video = await media.keep(local);
  const cancel = new AbortController();
  media.uploadProgress.subscribe(
    () => media.uploadProgress.get()[video.mediaKey] > 0.3 && cancel.abort(),
  );

  await expect(media.upload(video, cancel)).rejects.toMatchObject({ code: 'unavailable' });
  expect(await isStored(video.mediaKey)).toBe(false);

  await media.upload(video);
  await media.upload(video);
  expect((await storedBytes(video.mediaKey)).length).toBe(10 * MB);
  expect(media.uploadProgress.get()).toEqual({});
});

test('a file that is neither on the phone nor in the store is not called uploaded', async () => {
  const { media } = await newPhone();
  const photo = await media.keep(await localPhoto());
  await media.forget(photo);
  await expect(media.upload(photo)).rejects.toMatchObject({ code: 'not-found' });
});

test.each([new Error('socket closed'), new Refusal('unauthenticated', 'Sign in first.')])(
  'after "%s" the file is still there, and worth sending again',
  async (error) => {
    const { media } = await newPhone(() => ({ put: () => Promise.reject(error) }));
    const photo = await localPhoto();
    await expect(media.publish(photo)).rejects.toMatchObject({ code: 'unavailable' });
    expect(existsSync(fileURLToPath(photo.uri))).toBe(true);
  },
);

test('a photo is fetched once, however many ask, and also after a restart; a video streams', async () => {
  const asked = [];
  const ana = await newPhone();
  const ben = await newPhone((store) => ({
    getUrl: (key) => (asked.push(key), store.getUrl(key)),
  }));
  const local = await localPhoto();
  const original = bytesAt(local.uri);
  const photo = await ana.media.publish(local);

  await Promise.all([ben.media.locate(photo), ben.media.locate(photo)]);
  const { media } = await ben.restart();
  expect(bytesAt(await media.locate(photo)).equals(original)).toBe(true);
  expect(asked).toEqual([photo.mediaKey]);

  expect(await media.locate(await ana.media.publish(await localVideo()))).toMatch(/^http/);
  expect(mediaOn(ben)).toHaveLength(1);
});

test('a copy outlives its original', async () => {
  const [ana, ben] = [await newPhone(), await newPhone()];
  const note = await ana.media.publish(await localVoice());
  const original = await storedBytes(note.mediaKey);
  const key = ben.media.newKey();

  await ben.media.copy(note, key);
  await ana.media.remove(note);
  await ben.media.forget(note);
  await ben.media.copy(note, key);

  expect(await isStored(note.mediaKey)).toBe(false);
  expect(mediaOn(ana)).toEqual([]);
  expect((await storedBytes(key)).equals(original)).toBe(true);
});

test('a file that is deleted while it downloads does not stay on the phone', async () => {
  const [ana, ben] = [await newPhone(), await newPhone()];
  const photo = await ana.media.publish(await localPhoto());
  await Promise.all([ben.media.locate(photo), ben.media.forget(photo)]);
  await expect.poll(() => mediaOn(ben)).toEqual([]);
});

test("a key from another member's document cannot name a path", async () => {
  const { media } = await newPhone();
  await expect(media.locate({ kind: 'photo', mediaKey: '../secret' })).rejects.toThrow(
    "isn't valid",
  );
});

test('signing out erases every file of the member', async () => {
  const ana = await newPhone();
  await ana.media.keep(await localPhoto());
  await ana.media.publish(await localVoice());
  await ana.media.drafts.moveIn('draft.jpg', (await localPhoto()).uri);
  expect(mediaOn(ana)).toHaveLength(4);

  await ana.close({ erase: true });
  expect(mediaOn(ana)).toEqual([]);
});

test('without a store, it says that media is not set up', async () => {
  const { media } = await openPhone(await createMember(), {
    adapters: { connectMediaStore: undefined },
  });
  expect(media.isSetUp).toBe(false);
  await expect(media.publish(await localPhoto())).rejects.toThrow("aren't set up");
});
