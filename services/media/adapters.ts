import type { DeviceFiles } from './deviceFiles';
import type { ConnectMediaStore } from './mediaStore';
import type { Pictures } from './pictures';
import type { ShareSheet } from './shareSheet';

export interface MediaAdapters {
  files: DeviceFiles;
  pictures: Pictures;
  shareSheet: ShareSheet;
  /** Without it, the controls for photos, videos and voice notes say that they are not set up. */
  connectMediaStore?: ConnectMediaStore;
}
