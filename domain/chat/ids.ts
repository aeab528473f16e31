import type { Annotation } from './content';

const GROUP_PREFIX = 'group-';

/** A direct conversation's id is the `pairId` of its members. */
export function groupIdFor(randomId: string): string {
  return GROUP_PREFIX + randomId;
}

export function isGroupId(conversationId: string): boolean {
  return conversationId.startsWith(GROUP_PREFIX);
}

/** A member's ids start with their uid, so nobody can take an id that another will need. */
export function messageIdFor(uid: string, randomId: string): string {
  return `${uid}_${randomId.slice(0, 16)}`;
}

/** A member has one annotation of each kind to a message. */
export function annotationIdFor(uid: string, { kind, targetId }: Annotation): string {
  return `${uid}_${kind}_${targetId}`;
}

/** Text that sorts as messages do: by the server's time, then by id. */
export type Position = string;

const TIME_DIGITS = 14;

export const BEGINNING: Position = '';
export const END: Position = '~';

export function positionOf({ sentAt, id }: { sentAt: number; id: string }): Position {
  return String(sentAt).padStart(TIME_DIGITS, '0') + id;
}

export function partsOf(position: Position): { sentAt: number; id: string } {
  return { sentAt: Number(position.slice(0, TIME_DIGITS)), id: position.slice(TIME_DIGITS) };
}
