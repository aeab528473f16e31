import { sealedFileOf, type Attachment } from '@/domain/futurelock/lock';
import { fileNameFor } from '@/domain/media/formats';
import type { Local, Visual } from '@/domain/media/types';
import { Refusal } from '@/domain/refusal';
import { newKey } from '@/services/futurelock/cipher';
import { decryptFile, encryptFile } from '@/services/futurelock/sealedFile';
import { readerOf } from '@/services/media/deviceFiles';
import type { Transfer } from '@/services/media/mediaStore';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';

/** Readable files exist only among the media drafts, which are erased at each start. */
export function createAttachments(
  { adapters: { cipher, files }, randomId }: SessionCore,
  media: Media,
) {
  async function forget(attachment: Attachment | null): Promise<void> {
    if (attachment) await media.forget(sealedFileOf(attachment));
  }

  return {
    /** Erases this device's encrypted copies. */
    forget,

    /** Encrypts a picked file, keeps that for uploading, and deletes the original. */
    async encrypt({ uri, ...visual }: Local<Visual>): Promise<Attachment> {
      const fileKey = newKey(randomId);
      let digest = '';
      try {
        const sealed = await media.drafts.write(
          fileNameFor(randomId(), 'sealed'),
          async (append) => {
            ({ digest } = await encryptFile(cipher, fileKey, await readerOf(files, uri), append));
          },
        );
        const { mediaKey } = await media.keep({ kind: 'sealed', uri: sealed });
        return { visual, mediaKey, fileKey, digest };
      } finally {
        await files.discard(uri);
      }
    },

    /** Makes a readable copy, which is the caller's to discard. */
    async decrypt(attachment: Attachment, transfer?: Transfer): Promise<Local<Visual>> {
      const { visual } = attachment;
      const sealed = await readerOf(
        files,
        await media.download(sealedFileOf(attachment), transfer),
      );
      try {
        const name = fileNameFor(randomId(), visual.kind);
        return {
          ...visual,
          uri: await media.drafts.write(name, (append) =>
            decryptFile(cipher, attachment, sealed, append),
          ),
        };
      } catch (error) {
        // The damage may be in this copy alone, so the next try fetches another.
        if (error instanceof Refusal) await forget(attachment);
        throw error;
      }
    },
  };
}

export type Attachments = ReturnType<typeof createAttachments>;
