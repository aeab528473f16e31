import { isSameDay } from 'date-fns/isSameDay';
import { shallowEqual } from 'react-redux';
import { hasMedia, textOf } from '@/domain/chat/content';
import { isUnsent, type Message } from '@/domain/chat/message';
import { MINUTE } from '@/domain/time';
import type { TimelineState } from '@/features/chat/types';

/** After a longer pause, the same sender is named again. */
const RUN_GAP = 10 * MINUTE;

export interface TimelineRow {
  /** One message, or the photos and videos that were sent together. */
  messages: [Message, ...Message[]];
  startsDay: boolean;
  /** The first of several in a row from one sender. */
  startsRun: boolean;
  /** Above zero on the row where the unread messages begin. */
  unreadCount: number;
}

export function isLine({ content }: Message): boolean {
  return content.kind === 'group' || content.kind === 'call';
}

/** A file with something of its own to show, such as a reaction or a failure, leaves its album. */
function albumOf({ content, reactions, state, isFolded }: Message) {
  const isPlain = reactions.length === 0 && state !== 'failed' && !isFolded;
  return isPlain && hasMedia(content) ? content.albumId : undefined;
}

function joinsAlbum(message: Message, first: Message): boolean {
  const album = albumOf(message);
  return (
    album !== undefined &&
    album === albumOf(first) &&
    message.senderId === first.senderId &&
    isUnsent(message) === isUnsent(first) &&
    !textOf(message.content)
  );
}

function gatherAlbums(messages: Message[]) {
  const groups: TimelineRow['messages'][] = [];
  for (const message of messages) {
    const last = groups.at(-1);
    if (last && joinsAlbum(message, last[0])) last.push(message);
    else groups.push([message]);
  }
  return groups;
}

function createRow(
  messages: TimelineRow['messages'],
  above: Message | undefined,
  unreadCount: number,
): TimelineRow {
  const [{ senderId, sentAt }] = messages;
  const startsDay = !above || !isSameDay(above.sentAt, sentAt);
  const continuesRun =
    above?.senderId === senderId && !isLine(above) && sentAt - above.sentAt < RUN_GAP;
  return {
    messages,
    startsDay,
    startsRun: startsDay || unreadCount > 0 || !continuesRun,
    unreadCount,
  };
}

// It keeps the time of the message above, not the message: that would chain the whole history.
const drawn = new WeakMap<Message, { row: TimelineRow; aboveSentAt?: number }>();

/** A row that looks as it did is the same object as before, so the list does not draw it again. */
export function toRows(
  { messages, unread, hasOlder, error }: TimelineState,
  startId?: string,
): TimelineRow[] {
  const rows = gatherAlbums(messages).map((group, index, groups) => {
    const above = groups[index - 1]?.[0];
    const unreadCount = unread && group.some(({ id }) => id === unread.firstId) ? unread.count : 0;

    const last = drawn.get(group[0]);
    const isUnchanged =
      last?.row.unreadCount === unreadCount &&
      last.aboveSentAt === above?.sentAt &&
      shallowEqual(last.row.messages, group);
    if (isUnchanged) return last.row;

    const row = createRow(group, above, unreadCount);
    drawn.set(group[0], { row, aboveSentAt: above?.sentAt });
    return row;
  });

  // The oldest row waits for what comes before it, which may change its height under the reader.
  const isOldestUnsettled =
    hasOlder && !error && rows.length > 1 && indexOfMessage(rows.slice(0, 1), startId) !== 0;
  return isOldestUnsettled ? rows.slice(1) : rows;
}

export function indexOfMessage(rows: TimelineRow[], messageId: string | undefined) {
  const index = messageId
    ? rows.findIndex((row) => row.messages.some(({ id }) => id === messageId))
    : -1;
  return index < 0 ? undefined : index;
}
