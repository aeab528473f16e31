import type { MediaFile } from '@/domain/media/types';
import type { SessionCore } from '../session/core';
import { createDownloads } from './downloads';
import { reachStore } from './reachStore';
import { openShelves } from './shelves';
import { createUploads } from './uploads';

export function startMedia(core: SessionCore) {
  const shelves = openShelves(core);
  const withStore = reachStore(core);
  const downloads = createDownloads(core, shelves, withStore);

  // Whatever was picked and left unsent when the app last ended is of no use now.
  shelves.drafts.erase().catch(core.reportError);

  return {
    isSetUp: core.adapters.connectMediaStore !== undefined,
    /** A folder of this member's, erased at sign-out. */
    folder: shelves.folder,
    drafts: shelves.drafts,
    ...downloads,
    ...createUploads(core, shelves, withStore, downloads),

    /** Erases one's own file from this device and from the store. */
    async remove(file: MediaFile) {
      await downloads.forget(file);
      await withStore((store) => store.delete(file.mediaKey));
    },
  };
}

export type Media = ReturnType<typeof startMedia>;
