import type { MediaAdapters } from './adapters';
import { phoneFiles } from './phoneFiles';
import { phonePictures } from './phonePictures';
import { phoneShareSheet } from './phoneShareSheet';

export const phoneMedia: MediaAdapters = {
  files: phoneFiles,
  pictures: phonePictures,
  shareSheet: phoneShareSheet,
};
