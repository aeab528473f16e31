import type { MediaFile } from '@/domain/media/types';
import type { Transfer } from '@/services/media/mediaStore';
import { oneAtATime } from '@/utils/oneAtATime';
import type { SessionCore } from '../session/core';
import type { WithStore } from './reachStore';
import { nameOf, stillNameOf, type Shelves } from './shelves';

export function createDownloads(
  { adapters }: SessionCore,
  { cached, outgoing }: Shelves,
  withStore: WithStore,
) {
  const underWay = new Map<string, Promise<string>>();
  // A phone has few video decoders, and a gallery asks for many stills at once.
  const inTurn = oneAtATime();

  /** Those who ask for a file while it is on its way share the one transfer. */
  function once(name: string, obtain: () => Promise<string>) {
    const transfer = underWay.get(name) ?? obtain().finally(() => underWay.delete(name));
    underWay.set(name, transfer);
    return transfer;
  }

  async function findOnDevice(file: MediaFile) {
    const name = nameOf(file);
    const uri = await cached.find(name);
    if (uri) return uri;
    const unsent = await outgoing.find(name);
    return unsent && cached.copyIn(name, unsent);
  }

  const fetchFile = (file: MediaFile, { signal: cancel, onProgress }: Transfer = {}) =>
    withStore(
      async (store, signal) =>
        cached.download(nameOf(file), await store.getUrl(file.mediaKey), { signal, onProgress }),
      cancel,
    );

  const streamFile = ({ mediaKey }: MediaFile) => withStore((store) => store.getUrl(mediaKey));

  const locate = async (file: MediaFile) =>
    once(nameOf(file), async () => {
      const uri = await findOnDevice(file);
      return uri ?? (file.kind === 'video' ? streamFile(file) : fetchFile(file));
    });

  return {
    /** A URI to draw or play. A video streams; anything else is fetched once, and then read from disk. */
    locate,

    /** The whole file, on this device. */
    download: async (file: MediaFile, transfer?: Transfer) =>
      (await findOnDevice(file)) ?? fetchFile(file, transfer),

    /** A video's first frame, for which only its start is fetched. */
    async stillOf(video: MediaFile) {
      const name = stillNameOf(video);
      const capture = async () => adapters.pictures.stillOf(await locate(video));
      return once(name, async () => {
        const uri = await cached.find(name);
        return uri ?? cached.moveIn(name, await inTurn(() => withStore(capture)));
      });
    },

    /** Erases this device's copies. */
    async forget(file: MediaFile) {
      const names = [...new Set([nameOf(file), stillNameOf(file)])];
      for (const name of names) {
        void underWay
          .get(name)
          ?.then(() => cached.delete(name))
          .catch(() => undefined);
      }
      await Promise.all([outgoing.delete(nameOf(file)), ...names.map(cached.delete)]);
    },
  };
}

export type Downloads = ReturnType<typeof createDownloads>;
