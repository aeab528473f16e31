import type { MediaFile } from '../media/types';
import { hasMedia, type Annotation, type Composed } from './content';
import type { ChatSettings } from './conversation';
import type { BareMessage, MessageKey } from './message';

export interface OutgoingMessage extends BareMessage {
  type: 'message';
  content: Composed;
  /** `written` lasts from the server's answer until its copy of the message is stored. */
  stage: 'uploading' | 'ready' | 'writing' | 'written' | 'failed';
  /** The file that a forward's own is copied from. */
  copyOf?: MediaFile;
}

export interface OutgoingAnnotation extends MessageKey {
  type: 'annotation';
  annotation: Annotation;
}

export interface OutgoingSettings extends MessageKey {
  type: 'settings';
  change: Partial<ChatSettings>;
}

/** A write that waits in the outbox. */
export type Outgoing = OutgoingMessage | OutgoingAnnotation | OutgoingSettings;

export const STATE_AT = {
  uploading: 'queued',
  ready: 'queued',
  writing: 'queued',
  written: 'sent',
  failed: 'failed',
} as const;

export function isReady(outgoing: Outgoing): boolean {
  return outgoing.type !== 'message' || outgoing.stage === 'ready' || outgoing.stage === 'writing';
}

/** Whether the SDK has it, which gives nothing back. */
export function hasLeft(outgoing: Outgoing): boolean {
  return (
    outgoing.type === 'message' && (outgoing.stage === 'writing' || outgoing.stage === 'written')
  );
}

/** Whether refusing it costs the member nothing. The outbox may hold a recording's only copy. */
export function canHandBack(outgoing: Outgoing): boolean {
  const holdsOriginal =
    outgoing.type === 'message' && hasMedia(outgoing.content) && !outgoing.copyOf;
  return !holdsOriginal && !hasLeft(outgoing);
}
