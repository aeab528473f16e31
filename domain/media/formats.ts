import type { FileKind } from './types';

export const FORMATS = {
  photo: { extension: 'jpg', contentType: 'image/jpeg' },
  video: { extension: 'mp4', contentType: 'video/mp4' },
  voice: { extension: 'm4a', contentType: 'audio/mp4' },
  sealed: { extension: 'bin', contentType: 'application/octet-stream' },
} satisfies Record<FileKind, { extension: string; contentType: string }>;

/** iOS picks a player, and the share sheet its apps, by a file's extension. */
export function fileNameFor(stem: string, kind: FileKind): string {
  return `${stem}.${FORMATS[kind].extension}`;
}
