import type { Stored, Visual } from '../media/types';
import { DAY, SECOND } from '../time';

export const STATUS_LIFETIME = DAY;
export const MAX_STATUS_LENGTH = 700;
export const MAX_STATUS_VIDEO_SEC = 30;
export const MAX_LIVE_STATUSES = 30;

/** How long a text or a photo shows. */
export const STILL_DURATION = 5 * SECOND;

export const STATUS_COLORS = ['Orchid', 'Rose', 'Ember', 'Pine', 'Ocean', 'Iris', 'Slate'] as const;
export type StatusColor = (typeof STATUS_COLORS)[number];

/** On a photo or a video, `text` is the caption, and may be empty. */
export type StatusContent = { text: string } & (
  { kind: 'text'; bgColor: StatusColor } | Stored<Visual>
);

/** The app's SDK and the server's each have a Timestamp of their own, hence the parameter. */
export type StatusDocument<Time> = StatusContent & {
  ownerId: string;
  createdAt: Time;
  expiresAt: Time;
};

/** What a connection knows of a status before opening it: enough to draw a ring. */
export interface StatusEntry {
  id: string;
  createdAt: number;
}

export interface StatusView {
  viewerId: string;
  viewedAt: number;
}

export function expiryOf({ createdAt }: Pick<StatusEntry, 'createdAt'>): number {
  return createdAt + STATUS_LIFETIME;
}

export function mediaKeyOf(content?: StatusContent): string | undefined {
  return content?.kind === 'text' ? undefined : content?.mediaKey;
}
