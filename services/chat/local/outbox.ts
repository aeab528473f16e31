import type { Outgoing } from '@/domain/chat/outgoing';
import { EACH, type Sql } from '../../database';

export async function readOutbox(sql: Sql): Promise<Outgoing[]> {
  const rows = await sql.all<{ outgoing: string }>('SELECT outgoing FROM outbox ORDER BY turn');
  return rows.map(({ outgoing }) => JSON.parse(outgoing) as Outgoing);
}

export function insertOutgoing(sql: Sql, outgoing: Outgoing) {
  return sql.run('INSERT INTO outbox (conversationId, id, outgoing) VALUES (?, ?, ?)', [
    outgoing.conversationId,
    outgoing.id,
    JSON.stringify(outgoing),
  ]);
}

export function updateOutgoing(sql: Sql, outgoing: Outgoing) {
  return sql.run('UPDATE outbox SET outgoing = ? WHERE id = ?', [
    JSON.stringify(outgoing),
    outgoing.id,
  ]);
}

export async function deleteOutgoing(sql: Sql, ids: string[]): Promise<void> {
  if (ids.length > 0)
    await sql.run(`DELETE FROM outbox WHERE id IN ${EACH}`, [JSON.stringify(ids)]);
}
