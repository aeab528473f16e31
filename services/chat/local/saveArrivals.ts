import { hasMedia, isNews, textOf, type Content } from '@/domain/chat/content';
import { positionOf } from '@/domain/chat/ids';
import type { MediaFile } from '@/domain/media/types';
import { foldForSearch } from '@/domain/text';
import type { Sql } from '../../database';
import type { Arrival } from '../arrival';
import { saveChatFacts } from './chatFacts';
import { upsert } from './upsert';

function saveAnnotations(sql: Sql, annotations: Arrival<'annotation'>[]) {
  return upsert(
    sql,
    annotations.map((each) => ({ ...each, ...each.annotation })),
    {
      table: 'annotations',
      columns: ['conversationId', 'targetId', 'kind', 'userId', 'updatedAt', 'annotation'],
    },
  );
}

function saveMessages(sql: Sql, messages: Arrival<'message'>[]) {
  const rows = messages.map((message) => ({
    ...message,
    position: positionOf(message),
    isNews: isNews(message.content),
    isVisual: message.content.kind === 'photo' || message.content.kind === 'video',
    replyToId: message.content.replyTo?.id,
    searchText: foldForSearch(textOf(message.content)) || null,
  }));
  return upsert(sql, rows, {
    table: 'messages',
    // prettier-ignore
    columns: [
      'conversationId', 'id', 'position', 'senderId', 'sentAt', 'updatedAt',
      'isNews', 'isVisual', 'replyToId', 'searchText', 'content',
    ],
    where: `NOT EXISTS (
      SELECT 1 FROM annotations
      WHERE conversationId = value ->> 'conversationId' AND targetId = value ->> 'id' AND kind = 'hide')`,
  });
}

/** Deletes the messages that are hidden or deleted for everyone, and gives the files that they named. */
async function eraseMessages(sql: Sql, arrivals: Arrival[]): Promise<MediaFile[]> {
  const keys = arrivals.flatMap((each) => {
    if (each.type === 'message' && each.content.kind === 'deleted')
      return [[each.conversationId, each.id]];
    if (each.type !== 'annotation' || each.annotation.kind !== 'hide') return [];
    return [[each.conversationId, each.annotation.targetId]];
  });
  if (keys.length === 0) return [];

  const erased = await sql.all<{ content: string }>(
    `DELETE FROM messages
     WHERE (conversationId, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))
     RETURNING content`,
    [JSON.stringify(keys)],
  );
  return erased.map(({ content }) => JSON.parse(content) as Content).filter(hasMedia);
}

function lowerFloor(sql: Sql, { conversationId, scope, position }: Arrival<'floor'>) {
  const columns = scope === 'all' ? ['floor', 'galleryFloor'] : ['galleryFloor'];
  return sql.run(
    `UPDATE chats SET ${columns.map((name) => `${name} = min(${name}, ?)`)} WHERE id = ?`,
    [...columns.map(() => position), conversationId],
  );
}

/** Gives the files that no message names any more. */
export async function saveArrivals(
  sql: Sql,
  uid: string,
  arrivals: Arrival[],
): Promise<MediaFile[]> {
  await saveChatFacts(sql, uid, arrivals);
  await saveAnnotations(
    sql,
    arrivals.filter((each) => each.type === 'annotation'),
  );
  const orphans = await eraseMessages(sql, arrivals);
  await saveMessages(
    sql,
    arrivals.filter((each) => each.type === 'message'),
  );
  for (const floor of arrivals.filter((each) => each.type === 'floor'))
    await lowerFloor(sql, floor);
  await upsert(
    sql,
    arrivals.filter((each) => each.type === 'cursor'),
    {
      table: 'cursors',
      columns: ['feed', 'updatedAt'],
    },
  );
  return orphans;
}
