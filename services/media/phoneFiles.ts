import { delay } from 'es-toolkit/promise/delay';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { randomId } from '../random';
import type { DeviceFiles, Folder } from './deviceFiles';

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

async function withOpen<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result | Promise<Result>,
) {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

function openFolder(directory: Directory): Folder {
  /** A file takes its name only once it is whole. */
  async function make(name: string, fill: (draft: File) => Promise<unknown>) {
    directory.create({ intermediates: true, idempotent: true });
    const draftName = `${randomId()}.part`;
    try {
      await fill(new File(directory, draftName));
      const file = new File(directory, name);
      await new File(directory, draftName).move(file, { overwrite: true });
      return file.uri;
    } finally {
      remove(new File(directory, draftName));
    }
  }

  return {
    async find(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },
    copyIn: (name, uri) => make(name, (draft) => new File(uri).copy(draft)),
    moveIn: (name, uri) => make(name, (draft) => new File(uri).move(draft)),
    write: (name, fill) =>
      make(name, (draft) => {
        draft.create();
        return withOpen(draft, FileMode.WriteOnly, (handle) =>
          fill(async (bytes) => {
            handle.writeBytes(bytes);
            // A handle blocks the thread, so the screen gets a turn between pieces.
            await delay(0);
          }),
        );
      }),
    download: (name, url, { signal, onProgress } = {}) =>
      make(name, (draft) =>
        File.downloadFileAsync(url, draft, {
          signal,
          onProgress({ bytesWritten, totalBytes }) {
            if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
          },
        }),
      ),
    delete: async (name) => remove(new File(directory, name)),
    erase: async () => remove(directory),
  };
}

export const phoneFiles: DeviceFiles = {
  folder: (lifetime, name) =>
    openFolder(new Directory(lifetime === 'durable' ? Paths.document : Paths.cache, name)),
  size: async (uri) => new File(uri).size,
  read: (uri, offset, length) =>
    withOpen(new File(uri), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  discard: async (uri) => remove(new File(uri)),
};
