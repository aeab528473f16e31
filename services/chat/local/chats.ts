import type { ChatSettings } from '@/domain/chat/conversation';
import type { Position } from '@/domain/chat/ids';
import type { SqlValue } from '@/lib/sqlite';
import { EACH, type Sql } from '../../database';
import type { Cursors, FeedName } from '../arrival';
import { toChats, type ChatRow } from './chatRow';

export interface Reader {
  database: Sql;
  uid: string;
}

async function select({ database, uid }: Reader, clauses: string, params: SqlValue[] = []) {
  return toChats(await database.all<ChatRow>(`SELECT * FROM chats WHERE ${clauses}`, params), uid);
}

export async function readChat(reader: Reader, id: string) {
  return (await select(reader, 'id = ?', [id]))[0] ?? null;
}

export function readChatsBefore(
  reader: Reader,
  isArchived: boolean,
  before: Position,
  size: number,
) {
  return select(
    reader,
    'conversation IS NOT NULL AND isArchived = ? AND position < ? ORDER BY position DESC LIMIT ?',
    [Number(isArchived), before, size],
  );
}

export function readChatsOwingReceipts(reader: Reader) {
  return select(reader, 'owesReceipt');
}

/** The groups whose names hold all the words, and the chats with these ids. */
export function findChats(reader: Reader, words: string[], ids: string[], size: number) {
  const isNamed = words.map(() => 'instr(searchName, ?)').join(' AND ');
  return select(reader, `(${isNamed}) OR id IN ${EACH} ORDER BY activeAt DESC LIMIT ?`, [
    ...words,
    JSON.stringify(ids),
    size,
  ]);
}

export async function readGroupIds(sql: Sql): Promise<string[]> {
  const rows = await sql.all<{ id: string }>(
    `SELECT id FROM chats WHERE conversation ->> 'type' = 'group'`,
  );
  return rows.map(({ id }) => id);
}

export async function readCursors(sql: Sql): Promise<Cursors> {
  const rows = await sql.all<{ feed: FeedName; updatedAt: number }>('SELECT * FROM cursors');
  return Object.fromEntries(rows.map(({ feed, updatedAt }) => [feed, updatedAt]));
}

export function saveDraft(sql: Sql, id: string, draft: string) {
  return sql.run(
    'INSERT INTO chats (id, draft) VALUES (?, ?) ON CONFLICT DO UPDATE SET draft = excluded.draft',
    [id, draft],
  );
}

export function patchSettings(sql: Sql, id: string, change: Partial<ChatSettings>) {
  return sql.run(
    `UPDATE chats SET settings = json_patch(coalesce(settings, '{}'), ?) WHERE id = ?`,
    [JSON.stringify(change), id],
  );
}

/** On a new device: what these chats hold below the floor is still on the server. */
export function awaitBackfill(sql: Sql, ids: string[], floor: Position) {
  return sql.run(
    `UPDATE chats SET floor = ?, galleryFloor = ?, needsBackfill = 1 WHERE id IN ${EACH}`,
    [floor, floor, JSON.stringify(ids)],
  );
}

export function finishBackfill(sql: Sql, id: string) {
  return sql.run('UPDATE chats SET needsBackfill = 0 WHERE id = ?', [id]);
}
