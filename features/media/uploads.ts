import { omit } from 'es-toolkit/object/omit';
import { FORMATS } from '@/domain/media/formats';
import { mediaKeyFor } from '@/domain/media/keys';
import type { FileKind, Local, MediaFile, Stored } from '@/domain/media/types';
import type { Transfer } from '@/services/media/mediaStore';
import { createObservable, type Observable } from '@/utils/observable';
import type { SessionCore } from '../session/core';
import type { Downloads } from './downloads';
import type { WithStore } from './reachStore';
import { nameOf, type Shelves } from './shelves';

type LocalFile = Local<{ kind: FileKind }>;
type StoredFrom<File> = File extends LocalFile ? Stored<Omit<File, 'uri'>> : never;

/** How far each running upload has come, from 0 to 1, by media key. */
type Progress = Record<string, number>;

export function createUploads(
  { uid, randomId }: SessionCore,
  { cached, outgoing }: Shelves,
  withStore: WithStore,
  { download }: Downloads,
) {
  const progress = createObservable<Progress>({});
  const uploadProgress: Observable<Progress> = progress;
  const newKey = () => mediaKeyFor(uid, randomId());

  function withKey<File extends LocalFile>(local: File, mediaKey: string) {
    return { ...omit(local, ['uri']), mediaKey } as StoredFrom<File>;
  }

  async function put({ mediaKey, kind }: MediaFile, uri: string, transfer: Transfer = {}) {
    const file = { uri, contentType: FORMATS[kind].contentType };
    function onProgress(fraction: number) {
      progress.set({ ...progress.get(), [mediaKey]: fraction });
      transfer.onProgress?.(fraction);
    }
    try {
      await withStore(
        (store, signal) => store.put(mediaKey, file, { signal, onProgress }),
        transfer.signal,
      );
    } finally {
      progress.set(omit(progress.get(), [mediaKey]));
    }
  }

  async function upload(file: MediaFile, transfer?: Transfer) {
    const uri = await outgoing.find(nameOf(file));
    if (uri) {
      await put(file, uri, transfer);
      await outgoing.delete(nameOf(file));
    } else {
      // An earlier try should have got through; the store refuses this if none did.
      await withStore((store) => store.getUrl(file.mediaKey), transfer?.signal);
    }
  }

  return {
    newKey,
    uploadProgress,

    /** Takes a local file over, under a new key, and holds it safe until it is uploaded. */
    async keep<File extends LocalFile>(local: File) {
      const file = { kind: local.kind, mediaKey: newKey() };
      await outgoing.copyIn(nameOf(file), local.uri);
      await cached.moveIn(nameOf(file), local.uri);
      return withKey(local, file.mediaKey);
    },

    /** Uploads a kept file. It is safe to repeat, and worth repeating after `unavailable`. */
    upload,

    /** Uploads a local file at once, and takes it over only if that succeeds. */
    async publish<File extends LocalFile>(local: File, transfer?: Transfer) {
      const file = { kind: local.kind, mediaKey: newKey() };
      await put(file, local.uri, transfer);
      await cached.moveIn(nameOf(file), local.uri);
      return withKey(local, file.mediaKey);
    },

    /** Stores a file again under one's own key, so that it outlives the original. */
    async copy(source: MediaFile, mediaKey: string, transfer?: Transfer) {
      const file = { kind: source.kind, mediaKey };
      if (!(await outgoing.find(nameOf(file)))) {
        const uri =
          (await cached.find(nameOf(file))) ??
          (await cached.copyIn(nameOf(file), await download(source, { signal: transfer?.signal })));
        await outgoing.copyIn(nameOf(file), uri);
      }
      await upload(file, transfer);
    },
  };
}
