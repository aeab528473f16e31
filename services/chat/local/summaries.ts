import { EACH, type Sql } from '../../database';
import { toChats, type ChatRow } from './chatRow';

export interface ChatTotals {
  /** Chats with unread messages, outside the archive. */
  unreadChats: number;
  archivedChats: number;
}

export const NO_TOTALS: ChatTotals = { unreadChats: 0, archivedChats: 0 };

const SHOWN = `
  FROM messages WHERE conversationId = chats.id
  AND (senderId NOT IN ${EACH} OR chats.conversation ->> 'type' = 'direct')`;

const AFTER_READ = `printf('%014d', chats.readUpTo + 1)`;

const SUMMARIZE = `
  UPDATE chats SET
    (unreadCount, firstUnread) = (
      SELECT count(*), min(position) ${SHOWN}
      AND position >= max(chats.floor, ${AFTER_READ})
      AND isNews AND senderId != ?),
    lastMessage = (
      SELECT candidate FROM (
        SELECT outgoing AS candidate FROM outbox
        WHERE conversationId = chats.id AND outgoing ->> 'type' = 'message'
        UNION ALL
        SELECT (
          SELECT json_object('conversationId', conversationId, 'id', id, 'senderId', senderId,
                             'sentAt', sentAt, 'content', json(content)) ${SHOWN}
          AND position >= chats.floor ORDER BY position DESC LIMIT 1))
      ORDER BY candidate ->> 'sentAt' DESC LIMIT 1)
  WHERE id IN ${EACH}
  RETURNING *`;

/** Works out these chats' previews and unread counts, so that the list reads one row for each. */
export async function summarize(sql: Sql, ids: string[], uid: string, blockedIds: string[]) {
  const blocked = JSON.stringify(blockedIds);
  return toChats(
    await sql.all<ChatRow>(SUMMARIZE, [blocked, uid, blocked, JSON.stringify(ids)]),
    uid,
  );
}

/**
 * Reads the chats that are on screen. One whose only news is the member's own needs no reading: a
 * group's ticks would otherwise wait for the sender of a forward.
 */
export function markRead(sql: Sql, ids: string[], uid: string, onScreenIds: string[]) {
  return sql.run(
    `UPDATE chats SET readUpTo = receivedUpTo
     WHERE id IN ${EACH} AND receivedUpTo > readUpTo
     AND (id IN ${EACH} OR (
       conversation ->> 'type' = 'group' AND floor <= ${AFTER_READ} AND NOT EXISTS (
         SELECT 1 FROM messages WHERE conversationId = chats.id AND position >= ${AFTER_READ}
         AND senderId != ? AND content ->> 'kind' != 'group')))`,
    [JSON.stringify(ids), JSON.stringify(onScreenIds), uid],
  );
}

export async function readTotals(sql: Sql): Promise<ChatTotals> {
  const count = 'SELECT count(*) FROM chats WHERE conversation IS NOT NULL';
  const [totals = NO_TOTALS] = await sql.all<ChatTotals>(
    `SELECT (${count} AND isArchived = 0 AND unreadCount > 0) AS unreadChats,
            (${count} AND isArchived = 1) AS archivedChats`,
  );
  return totals;
}
