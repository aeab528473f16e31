import { replaceEqualDeep } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit/array/keyBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Annotation } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import { STATE_AT, type OutgoingMessage } from '@/domain/chat/outgoing';
import { stateOf, type Marks } from '@/domain/chat/receipts';
import { textLength } from '@/domain/text';
import type { Original, StoredMessage } from '@/services/chat/local/messages';

type Row = StoredMessage | OutgoingMessage;

/** All that decides how a message looks, besides its own row. */
interface Surroundings {
  uid: string;
  ticks: Marks;
  foldedIds: string[];
  /** This member's own that are still in the outbox, oldest first. */
  unsentAnnotations: Annotation[];
  /** What replies quote, by id, where their rows do not hold it. */
  originals: Record<string, Original | null>;
}

function annotationsOn(row: Row, { uid, unsentAnnotations, foldedIds }: Surroundings) {
  if ('stage' in row || row.content.kind === 'deleted') return [];
  const unsent = unsentAnnotations.filter(({ targetId }) => targetId === row.id);
  const all = [...row.annotations, ...unsent.map((annotation) => ({ ...annotation, userId: uid }))];
  const latest = Object.values(keyBy(all, ({ kind, userId }) => kind + userId));
  return sortBy(latest, ['userId']).filter(
    ({ kind, userId }) => kind === 'vote' || !foldedIds.includes(userId),
  );
}

export function lacksOriginal(row: Row): boolean {
  return 'stage' in row || row.original === null;
}

function quoteIn(row: Row, { originals }: Surroundings): Message['quote'] {
  const { replyTo } = row.content;
  if (!replyTo) return null;
  const original = ('original' in row && row.original) || originals[replyTo.id];
  return {
    id: replyTo.id,
    senderId: (original ?? replyTo).senderId,
    content: original?.content ?? null,
  };
}

function present(row: Row, surroundings: Surroundings): Message {
  const { conversationId, id, senderId, sentAt, content } = row;
  const annotations = annotationsOn(row, surroundings);
  return {
    conversationId,
    id,
    senderId,
    sentAt,
    content,
    state:
      'stage' in row ? STATE_AT[row.stage] : stateOf(row, surroundings.uid, surroundings.ticks),
    quote: quoteIn(row, surroundings),
    reactions: annotations.flatMap((each) =>
      // The rules cannot count characters, so a changed app could react with words.
      each.kind === 'reaction' && each.emoji && textLength(each.emoji) === 1
        ? { userId: each.userId, emoji: each.emoji }
        : [],
    ),
    votes: annotations.flatMap((each) =>
      each.kind === 'vote' && each.choices.length > 0
        ? { userId: each.userId, choices: each.choices }
        : [],
    ),
    isFolded: content.kind !== 'group' && surroundings.foldedIds.includes(senderId),
  };
}

/** Turns rows into messages. One that looks as it did is the same object, so it is not drawn again. */
export function createPresenter() {
  let last: Surroundings | undefined;
  let shown = new Map<string, { row: Row; message: Message }>();

  return (rows: Row[], next: Surroundings): Message[] => {
    const surroundings = replaceEqualDeep(last, next);
    const before = shown;
    shown = new Map();
    for (const row of rows) {
      // For a moment, a message is both stored and in the outbox.
      if (shown.has(row.id)) continue;
      const known = before.get(row.id);
      const isCurrent = known?.row === row && surroundings === last;
      shown.set(
        row.id,
        isCurrent
          ? known
          : { row, message: replaceEqualDeep(known?.message, present(row, surroundings)) },
      );
    }
    last = surroundings;
    return Array.from(shown.values(), ({ message }) => message);
  };
}
