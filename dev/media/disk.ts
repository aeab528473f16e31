import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FORMATS } from '@/domain/media/formats';

/** The stand-in's files: one for each key, with the extension of its type. */
export function openDisk(directory: string) {
  const find = (mediaKey: string) =>
    Object.values(FORMATS)
      .map(({ extension }) => `${mediaKey}.${extension}`)
      .find((name) => existsSync(join(directory, name)));

  return {
    find,

    /** The first file under a key stays, so that nothing can be swapped after it was sent. */
    async save(mediaKey: string, extension: string, body: Readable) {
      const draft = join(directory, `${randomUUID()}.part`);
      await mkdir(directory, { recursive: true });
      try {
        await pipeline(body, createWriteStream(draft));
        if (!find(mediaKey)) await rename(draft, join(directory, `${mediaKey}.${extension}`));
      } finally {
        await rm(draft, { force: true });
      }
    },

    async delete(mediaKey: string) {
      const name = find(mediaKey);
      if (name) await rm(join(directory, name), { force: true });
    },
  };
}
