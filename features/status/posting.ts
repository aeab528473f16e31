import { noop } from 'es-toolkit/function/noop';
import type { Local, MediaFile, Visual } from '@/domain/media/types';
import { statusApi } from '@/domain/status/api';
import { mediaKeyOf, type StatusContent } from '@/domain/status/status';
import type { StatusFiles } from '@/services/status/statusFiles';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';

/** The tries at posting one status. They share an id, so a lost answer makes no second status. */
export function beginPosting(
  { uid, call, randomId }: SessionCore,
  media: Media,
  files: StatusFiles,
) {
  const id = `${uid}_${randomId()}`;
  const uploaded: MediaFile[] = [];
  let transfer: AbortController | undefined;
  let lastTry: Promise<void> | undefined;
  let posted: StatusContent | undefined;

  return {
    id,

    async upload(file: Local<Visual>, onProgress?: (fraction: number) => void) {
      transfer = new AbortController();
      const stored = await media.publish(file, { signal: transfer.signal, onProgress });
      uploaded.push(stored);
      return stored;
    },

    async post(content: StatusContent): Promise<void> {
      lastTry = call(statusApi.post, { id, content });
      await lastTry;
      posted = content;
      await files.note(id, content);
    },

    /** Takes back all that the member has not seen posted, in case it reached the server. */
    async end(): Promise<void> {
      transfer?.abort();
      const kept = posted;
      if (lastTry && !kept) await lastTry.catch(noop).then(() => call(statusApi.delete, { id }));
      await Promise.all(
        uploaded.filter(({ mediaKey }) => mediaKey !== mediaKeyOf(kept)).map(media.remove),
      );
    },
  };
}
