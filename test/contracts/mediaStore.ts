import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { beforeAll, describe, expect, test } from 'vitest';
import { mediaKeyFor } from '@/domain/media/keys';
import { MB } from '@/domain/media/limits';
import type { MediaEraser } from '@/functions/src/core/server';
import type { MediaStore } from '@/services/media/mediaStore';
import { randomId } from '@/test/support/client';
import { padTo, scratchPath } from '@/test/support/mediaFiles';

interface Subject {
  eraser: MediaEraser;
  /** A new member's store, and a way to sign their device out from elsewhere. */
  join(): Promise<{ uid: string; store: MediaStore; signOut(): Promise<unknown> }>;
}

async function newFile(size = 1000, contentType = 'video/mp4') {
  const path = scratchPath('bin');
  const bytes = randomBytes(size);
  await writeFile(path, bytes);
  return { path, bytes, uri: pathToFileURL(path).href, contentType };
}

const keyOf = ({ uid }) => mediaKeyFor(uid, randomId());
const refusal = (code) => ({ name: 'Refusal', code });

/** What Morrow relies on in a `MediaStore` and the `MediaEraser` that goes with it. */
export function mediaContract(name: string, { eraser, join }: Subject) {
  describe(`${name} as a MediaStore`, () => {
    let ana, ben;
    beforeAll(async () => {
      [ana, ben] = await Promise.all([join(), join()]);
    });

    async function put(file) {
      const key = keyOf(ana);
      await ana.store.put(key, file);
      return key;
    }

    async function expectServed(key, bytes, headers = {}) {
      const response = await fetch(await ben.store.getUrl(key), { headers });
      expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
      return response;
    }

    const expectMissing = (key) =>
      expect(ben.store.getUrl(key)).rejects.toMatchObject(refusal('not-found'));

    test.each(['image/jpeg', 'video/mp4', 'audio/mp4', 'application/octet-stream'])(
      'another member gets a file of type %s back as it was put',
      async (contentType) => {
        const file = await newFile(300_000, contentType);
        const { headers } = await expectServed(await put(file), file.bytes);
        expect(headers.get('content-type')).toBe(contentType);
      },
    );

    test('a player can ask for a range', async () => {
      const file = await newFile();
      const { status } = await expectServed(await put(file), file.bytes.subarray(100, 200), {
        range: 'bytes=100-199',
      });
      expect(status).toBe(206);
    });

    test('progress rises to 1', async () => {
      const seen = [];
      await ana.store.put(keyOf(ana), await newFile(5 * MB), {
        onProgress: (fraction) => seen.push(fraction),
      });
      expect(seen).toEqual(seen.toSorted((a, b) => a - b));
      expect(seen.at(-1)).toBe(1);
    });

    test('putting a key again succeeds, and cannot swap what was sent', async () => {
      const file = await newFile();
      const key = await put(file);
      await ana.store.put(key, await newFile());
      await expectServed(key, file.bytes);
    });

    test('a cancelled upload leaves no file, and can be made again', async () => {
      const [key, file, cancel] = [keyOf(ana), await newFile(20 * MB), new AbortController()];
      await expect(
        ana.store.put(key, file, {
          signal: cancel.signal,
          onProgress: (fraction) => fraction > 0.5 && cancel.abort(),
        }),
      ).rejects.toThrow();
      await expectMissing(key);

      await ana.store.put(key, file);
      await expectServed(key, file.bytes);
    });

    test('it takes the largest video, and refuses a larger one for good', async () => {
      const [largest, larger] = [await newFile(), await newFile()];
      await padTo(largest.path, 100 * MB);
      await padTo(larger.path, 102 * MB);

      await ana.store.delete(await put(largest));
      await expect(put(larger)).rejects.toMatchObject(refusal('invalid-argument'));
    });

    test("no member puts or deletes another's key", async () => {
      const file = await newFile();
      const key = await put(file);
      await expect(ben.store.put(keyOf(ana), file)).rejects.toMatchObject(
        refusal('permission-denied'),
      );
      await expect(ben.store.delete(key)).rejects.toMatchObject(refusal('permission-denied'));
      await expectServed(key, file.bytes);
    });

    test.each([
      ['the uploader', (key) => ana.store.delete(key)],
      ['the server', (key) => eraser.delete(key)],
    ])(
      '%s deletes a file, twice if need be, and its address stops working',
      async (_who, remove) => {
        const key = await put(await newFile());
        const url = await ben.store.getUrl(key);
        await remove(key);
        await remove(key);
        await expectMissing(key);
        expect((await fetch(url)).ok).toBe(false);
      },
    );

    test("one file's address opens no other", async () => {
      const [known, other] = [await put(await newFile()), await put(await newFile())];
      const url = await ben.store.getUrl(known);
      const guess = url.includes(known) ? url.replace(known, other) : new URL(other, url);
      expect((await fetch(guess)).ok).toBe(false);
    });

    test('a device that was signed out can do nothing, though its token has not run out', async () => {
      const [cat, file] = [await join(), await newFile()];
      const key = keyOf(cat);
      await cat.store.put(key, file);
      await cat.signOut();

      await expect(cat.store.getUrl(key)).rejects.toMatchObject(refusal('unauthenticated'));
      await expect(cat.store.put(keyOf(cat), file)).rejects.toMatchObject(
        refusal('unauthenticated'),
      );
      await expect(cat.store.delete(key)).rejects.toMatchObject(refusal('unauthenticated'));
    });

    test('what is no key is refused', async () => {
      await expect(ana.store.put(`../${keyOf(ana)}`, await newFile())).rejects.toMatchObject({
        name: 'Refusal',
      });
    });
  });
}
