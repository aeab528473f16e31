import { fileNameFor } from '@/domain/media/formats';
import { mediaKeySchema } from '@/domain/media/keys';
import type { MediaFile } from '@/domain/media/types';
import type { Folder, Lifetime } from '@/services/media/deviceFiles';
import type { SessionCore } from '../session/core';

/** A key comes from another member's document, so it is checked before it names a file. */
export function nameOf({ mediaKey, kind }: MediaFile): string {
  return fileNameFor(mediaKeySchema.required().validateSync(mediaKey), kind);
}

/** A video's still is filed as the photo of the same key. */
export const stillNameOf = ({ mediaKey }: MediaFile) => nameOf({ mediaKey, kind: 'photo' });

/** The folders that hold one member's files on this device. */
export function openShelves({ adapters, uid, onErase }: SessionCore) {
  function folder(lifetime: Lifetime, name: string): Folder {
    const opened = adapters.files.folder(lifetime, `${uid}-${name}`);
    onErase(opened.erase);
    return opened;
  }

  return {
    folder,
    /** Picked or recorded, and not yet sent. */
    drafts: folder('cache', 'media-drafts'),
    /** Sent, and not yet in the store. */
    outgoing: folder('durable', 'media-outgoing'),
    /** What the screens draw from. All of it can be had again. */
    cached: folder('cache', 'media'),
  };
}

export type Shelves = ReturnType<typeof openShelves>;
