import type { MediaFile, Visual } from '../media/types';

export const MAX_LOCK_TEXT_LENGTH = 5000;

/** All that is known of a FutureLock without opening it. */
export interface LockDocument<Time> {
  senderId: string;
  recipientId: string;
  createdAt: Time;
  opensAt: Time;
  state: 'locked' | 'openable' | 'opened';
  openedAt: Time | null;
  /** Which edit of the sender's draft was sealed. It is random, and tells nothing else. */
  revision: string;
}

export interface Lock extends LockDocument<number> {
  id: string;
}

/** What it takes to decrypt a file, and to know it for the one that was sealed. */
export interface FileSecret {
  fileKey: string;
  digest: string;
}

export interface Attachment extends FileSecret {
  mediaKey: string;
  visual: Visual;
}

export interface LockContent {
  text: string;
  attachment: Attachment | null;
}

export const isNoteToSelf = ({ senderId, recipientId }: LockDocument<unknown>) =>
  senderId === recipientId;

export const sealedFileOf = ({ mediaKey }: Attachment): MediaFile => ({ kind: 'sealed', mediaKey });
