import type { MediaAdapters } from '@/services/media/adapters';
import { LOOPBACK } from '../../addresses';
import { standInMediaStore } from '../client';
import { nodeFiles } from './files';
import { putFile } from './putFile';

/** For a client with no screens, whose device is the folder `root`. */
export function nodeMedia(root: string) {
  return {
    files: nodeFiles(root),
    connectMediaStore: standInMediaStore(LOOPBACK, putFile),
  } satisfies Partial<MediaAdapters>;
}
