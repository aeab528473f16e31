import type { MediaAdapters } from '@/services/media/adapters';
import { LOOPBACK } from '../../addresses';
import { standInMediaStore } from '../client';
import { browserFiles } from './files';
import { browserPictures } from './pictures';
import { putFile } from './putFile';

export const browserMedia: MediaAdapters = {
  files: browserFiles,
  pictures: browserPictures,
  shareSheet: {
    // A desktop browser has no share sheet, so the file is saved.
    share: async ({ uri, name }) =>
      Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  },
  connectMediaStore: standInMediaStore(LOOPBACK, putFile),
};
