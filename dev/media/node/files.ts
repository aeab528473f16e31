import { randomUUID } from 'node:crypto';
import { existsSync, openAsBlob } from 'node:fs';
import { appendFile, copyFile, mkdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { DeviceFiles, Folder } from '@/services/media/deviceFiles';

function openFolder(directory: string): Folder {
  const uriOf = (name: string) => pathToFileURL(join(directory, name)).href;

  async function make(name: string, fill: (draft: string) => Promise<void>) {
    const draft = join(directory, `${randomUUID()}.part`);
    await mkdir(directory, { recursive: true });
    try {
      await fill(draft);
      await rename(draft, join(directory, name));
      return uriOf(name);
    } finally {
      await rm(draft, { force: true });
    }
  }

  const write: Folder['write'] = (name, fill) =>
    make(name, (draft) => fill((bytes) => appendFile(draft, bytes)));

  return {
    find: async (name) => (existsSync(join(directory, name)) ? uriOf(name) : null),
    copyIn: (name, uri) => make(name, (draft) => copyFile(fileURLToPath(uri), draft)),
    moveIn: (name, uri) => make(name, (draft) => rename(fileURLToPath(uri), draft)),
    write,
    async download(name, url, { signal } = {}) {
      const { ok, status, body } = await fetch(url, { signal });
      if (!ok || !body) throw new Error(`The download answered ${status}.`);
      return write(name, (append) => body.pipeTo(new WritableStream({ write: append })));
    },
    delete: (name) => rm(join(directory, name), { force: true }),
    erase: () => rm(directory, { recursive: true, force: true }),
  };
}

/** A device's files under `root`, in its folders `durable` and `cache`. */
export function nodeFiles(root: string): DeviceFiles {
  return {
    folder: (lifetime, name) => openFolder(join(root, lifetime, name)),
    size: async (uri) => (await stat(fileURLToPath(uri))).size,
    async read(uri, offset, length) {
      const range = (await openAsBlob(fileURLToPath(uri))).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    },
    discard: (uri) => rm(fileURLToPath(uri), { force: true }),
  };
}
