import type { MediaInfo, Stored } from '../media/types';

interface TextContent {
  kind: 'text';
  text: string;
}

export type MediaContent<Info = MediaInfo> = Stored<Info> & {
  /** The caption, or nothing. */
  text: string;
  /** Shared by the files that were sent together. */
  albumId?: string;
};

export interface PollContent {
  kind: 'poll';
  /** The question. */
  text: string;
  options: string[];
  allowsSeveral: boolean;
}

/** Written by the server. Its sender is the caller. */
export interface CallLine {
  kind: 'call';
  callKind: 'voice' | 'video';
  outcome: 'completed' | 'missed' | 'declined' | 'failed';
  durationSec: number;
}

/** Written by the server. Its sender is the member who acted. */
export interface GroupLine {
  kind: 'group';
  /** `succeeded`: the target became admin because the last one went. */
  event:
    | 'created'
    | 'renamed'
    | 'photoChanged'
    | 'added'
    | 'removed'
    | 'left'
    | 'promoted'
    | 'succeeded';
  targetIds: string[];
  /** The group's name after the event. */
  name: string;
}

/** A reply only points at its original, so whatever erases the original leaves no copy behind. */
export interface MessageRef {
  id: string;
  senderId: string;
}

export interface StatusRef {
  id: string;
  kind: 'text' | 'photo' | 'video';
}

export interface Answering {
  replyTo?: MessageRef;
  /** A status of the peer's. */
  replyToStatus?: StatusRef;
}

interface Labels extends Answering {
  isForwarded?: boolean;
  isEdited?: boolean;
}

/** What a member writes. */
export type Composed = (TextContent | MediaContent | PollContent) & Labels;

/** Whatever takes a row in a conversation. */
export type Content = Composed | ((CallLine | GroupLine | { kind: 'deleted' }) & Labels);

/**
 * What a member attaches to a message. It travels as a message of that member's own, so nobody
 * writes in another's document. `hide` is "delete for me", and goes to its author alone.
 */
export type Annotation = { targetId: string } & (
  | { kind: 'reaction'; emoji: string | null }
  | { kind: 'vote'; choices: number[] }
  | { kind: 'hide' }
);

export function isAnnotation(body: Content | Annotation): body is Annotation {
  return 'targetId' in body;
}

export function hasMedia(body: Content | Annotation): body is MediaContent {
  return 'mediaKey' in body;
}

/** The words that a member wrote: a text, a caption or a question. */
export function textOf(content: Content): string {
  return 'text' in content ? content.text : '';
}

/** Whether it asks for the recipient's attention: it counts as unread, and raises a notice. */
export function isNews(content: Content): boolean {
  if (content.kind === 'call') return content.outcome === 'missed';
  return content.kind !== 'group' && content.kind !== 'deleted';
}

export function isDeparture(content: Content): content is GroupLine {
  return content.kind === 'group' && (content.event === 'left' || content.event === 'removed');
}
