import { futureLockApi } from '@/domain/futurelock/api';
import { sealedFileOf, type Attachment } from '@/domain/futurelock/lock';
import { toRefusal } from '@/domain/refusal';
import type { Transfer } from '@/services/media/mediaStore';
import { createObservable, type Observable } from '@/utils/observable';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';
import type { Drafts } from './drafts';

export type Sending = { kind: 'uploading'; progress: number; cancel(): void } | { kind: 'sealing' };

/** Sends the draft. It goes on when the composer is left, and a failure leaves the draft as it was. */
export function createSender({ call }: SessionCore, media: Media, drafts: Drafts) {
  const state = createObservable<Sending | null>(null);
  const sending: Observable<Sending | null> = state;
  let underWay: Promise<void> | null = null;

  /** Deleting a FutureLock erases its file, so no two may share one. */
  async function duplicate(attachment: Attachment, transfer: Transfer): Promise<Attachment> {
    const mediaKey = media.newKey();
    await media.copy(sealedFileOf(attachment), mediaKey, transfer);
    return { ...attachment, mediaKey };
  }

  async function deliver(transfer: Required<Transfer>) {
    const draft = await drafts.read();
    const { attachment } = draft;
    if (attachment) {
      transfer.onProgress(0);
      await media.upload(sealedFileOf(attachment), transfer);
      if (transfer.signal.aborted) return;
      state.set({ kind: 'sealing' });
    }
    try {
      await call(futureLockApi.seal, {
        ...draft,
        zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      });
    } catch (error) {
      if (toRefusal(error).code === 'already-exists') {
        await drafts.fork({ attachment: attachment && (await duplicate(attachment, transfer)) });
      }
      throw error;
    }
    await drafts.finishIfAmong([draft]);
  }

  async function run() {
    const upload = new AbortController();
    const cancel = () => upload.abort();
    const onProgress = (progress: number) => state.set({ kind: 'uploading', progress, cancel });
    // The list can show it sealed while the server's answer is slow or lost.
    const listed = new Promise<void>((resolve) =>
      upload.signal.addEventListener('abort', drafts.onSealed(resolve)),
    );
    state.set({ kind: 'sealing' });
    try {
      await Promise.race([deliver({ signal: upload.signal, onProgress }), listed]);
    } catch (error) {
      if (!upload.signal.aborted) throw error;
    } finally {
      cancel();
      underWay = null;
      state.set(null);
    }
  }

  return { sending, send: () => (underWay ??= run()) };
}
