import type { DeviceFiles, Folder } from '@/services/media/deviceFiles';

export const blobAt = async (uri: string) => (await fetch(uri)).blob();

/** The blob URI that was handed out for each file, by its path. */
const handedOut = new Map<string, { uri: string; remove(): Promise<void> }>();

function revoke(path: string) {
  URL.revokeObjectURL(handedOut.get(path)?.uri ?? '');
  handedOut.delete(path);
}

function unlessMissing(error: unknown) {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** A folder of the origin's private file system. */
function openFolder(folderName: string): Folder {
  const pathOf = (name: string) => `${folderName}/${name}`;
  const root = () => navigator.storage.getDirectory();
  const directory = async (create = false) =>
    (await root()).getDirectoryHandle(folderName, { create });
  const open = async (name: string, create = false) =>
    (await directory(create)).getFileHandle(name, { create });

  async function remove(name: string) {
    revoke(pathOf(name));
    await directory()
      .then((opened) => opened.removeEntry(name))
      .catch(unlessMissing);
  }

  async function find(name: string) {
    const file = await open(name)
      .then((handle) => handle.getFile())
      .catch(unlessMissing);
    // A file stays empty until its writer has closed.
    return file?.size ? uriOf(name, file) : null;
  }

  function uriOf(name: string, file: File) {
    const entry = handedOut.get(pathOf(name)) ?? {
      uri: URL.createObjectURL(file),
      remove: () => remove(name),
    };
    handedOut.set(pathOf(name), entry);
    return entry.uri;
  }

  async function make(name: string, fill: (writer: FileSystemWritableFileStream) => Promise<void>) {
    const handle = await open(name, true);
    const writer = await handle.createWritable();
    try {
      await fill(writer);
    } catch (error) {
      await writer.abort();
      throw error;
    }
    await writer.close();
    revoke(pathOf(name));
    return uriOf(name, await handle.getFile());
  }

  const copyIn: Folder['copyIn'] = (name, uri) =>
    make(name, async (writer) => writer.write(await blobAt(uri)));

  return {
    find,
    copyIn,
    async moveIn(name, uri) {
      const moved = await copyIn(name, uri);
      await browserFiles.discard(uri);
      return moved;
    },
    write: (name, fill) => make(name, (writer) => fill((bytes) => writer.write(bytes.slice()))),
    async download(name, url, { signal, onProgress } = {}) {
      const { ok, status, headers, body } = await fetch(url, { signal });
      if (!ok || !body) throw new Error(`The download answered ${status}.`);
      let received = 0;
      return make(name, (writer) =>
        body.pipeTo(
          new WritableStream({
            write(bytes) {
              received += bytes.length;
              onProgress?.(received / Number(headers.get('content-length')));
              return writer.write(bytes);
            },
          }),
        ),
      );
    },
    delete: remove,
    async erase() {
      [...handedOut.keys()].filter((path) => path.startsWith(pathOf(''))).forEach(revoke);
      await (await root()).removeEntry(folderName, { recursive: true }).catch(unlessMissing);
    },
  };
}

export const browserFiles: DeviceFiles = {
  folder: (lifetime, name) => openFolder(`${lifetime}-${name}`),
  size: async (uri) => (await blobAt(uri)).size,
  async read(uri, offset, length) {
    const range = (await blobAt(uri)).slice(offset, offset + length);
    return new Uint8Array(await range.arrayBuffer());
  },
  async discard(uri) {
    await [...handedOut.values()].find((entry) => entry.uri === uri)?.remove();
    URL.revokeObjectURL(uri);
  },
};
