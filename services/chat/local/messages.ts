import type { Annotation, Content } from '@/domain/chat/content';
import type { Position } from '@/domain/chat/ids';
import type { BareMessage, MessageKey } from '@/domain/chat/message';
import type { SqlValue } from '@/lib/sqlite';
import { EACH, type Sql } from '../../database';
import type { Scope } from '../arrival';

export type Original = Pick<BareMessage, 'senderId' | 'content'>;

export interface StoredMessage extends BareMessage {
  position: Position;
  /** What it replies to, if that is stored. */
  original: Original | null;
  annotations: (Annotation & { userId: string })[];
}

interface MessageRow extends Omit<StoredMessage, 'content' | 'original' | 'annotations'> {
  content: string;
  original: string | null;
  annotations: string;
}

export interface Source {
  conversationId: string;
  scope: Scope;
}

const SELECT = `
  SELECT conversationId, id, position, senderId, sentAt, content,
    (SELECT json_object('senderId', senderId, 'content', json(content)) FROM messages
     WHERE conversationId = shown.conversationId AND id = shown.replyToId) AS original,
    (SELECT json_group_array(json_set(annotation, '$.userId', userId)) FROM annotations
     WHERE conversationId = shown.conversationId AND targetId = shown.id) AS annotations
  FROM messages AS shown WHERE`;

const WITHIN = { all: 'conversationId = ?', gallery: 'conversationId = ? AND isVisual' };

async function select(sql: Sql, clauses: string, params: SqlValue[]): Promise<StoredMessage[]> {
  const rows = await sql.all<MessageRow>(`${SELECT} ${clauses}`, params);
  return rows.map((row) => ({
    ...row,
    content: JSON.parse(row.content) as Content,
    original: JSON.parse(row.original ?? 'null') as Original | null,
    annotations: JSON.parse(row.annotations) as StoredMessage['annotations'],
  }));
}

/** Newest first. */
export function readOlder(
  sql: Sql,
  source: Source,
  before: Position,
  floor: Position,
  size: number,
) {
  return select(
    sql,
    `${WITHIN[source.scope]} AND position < ? AND position >= ? ORDER BY position DESC LIMIT ?`,
    [source.conversationId, before, floor, size],
  );
}

/** Oldest first, starting with the one at that position. */
export function readOnwards(sql: Sql, source: Source, from: Position, size: number) {
  return select(sql, `${WITHIN[source.scope]} AND position >= ? ORDER BY position LIMIT ?`, [
    source.conversationId,
    from,
    size,
  ]);
}

/** Those messages, and the replies that quote them. */
export function readAffected(sql: Sql, { conversationId, scope }: Source, ids: string[]) {
  const among = (column: string) =>
    `SELECT rowid FROM messages WHERE conversationId = ? AND ${column} IN ${EACH}`;
  const params = [conversationId, JSON.stringify(ids)];
  return select(
    sql,
    `rowid IN (${among('id')} UNION ${among('replyToId')}) ${scope === 'gallery' ? 'AND isVisual' : ''}`,
    [...params, ...params],
  );
}

export async function readMessage(sql: Sql, { conversationId, id }: MessageKey) {
  return (await select(sql, 'conversationId = ? AND id = ?', [conversationId, id]))[0] ?? null;
}

/**
 * The newest messages that hold all the words. SQLite in the browser has no full-text search, and a
 * scan of one narrow index also finds parts of words, and text in scripts that use no spaces.
 */
export function findMessages(sql: Sql, words: string[], size: number, conversationId?: string) {
  const matches = [
    'searchText IS NOT NULL',
    ...words.map(() => 'instr(searchText, ?)'),
    'position >= (SELECT floor FROM chats WHERE id = shown.conversationId)',
  ].join(' AND ');
  return conversationId === undefined
    ? select(sql, `${matches} ORDER BY sentAt DESC LIMIT ?`, [...words, size])
    : select(sql, `${matches} AND conversationId = ? ORDER BY position DESC LIMIT ?`, [
        ...words,
        conversationId,
        size,
      ]);
}
