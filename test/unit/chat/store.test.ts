import fc from 'fast-check';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';
import { BEGINNING, END } from '@/domain/chat/ids';
import { readChatsBefore } from '@/services/chat/local/chats';
import { readAffected, readOlder, readOnwards } from '@/services/chat/local/messages';
import { saveArrivals } from '@/services/chat/local/saveArrivals';
import { CHAT_MIGRATIONS } from '@/services/chat/local/schema';
import { readTotals, summarize } from '@/services/chat/local/summaries';
import { openDatabase } from '@/services/database';
import { nodeSqlConnection } from '@/test/support/sqlFiles';

const conversationId = 'group-1';
const source = { conversationId, scope: 'all' };

const arrival = (type, fields) => ({ type, conversationId, ...fields });
const message = (id, sentAt, content, updatedAt = sentAt) =>
  arrival('message', { id, senderId: 'ben', sentAt, updatedAt, content, isInTurn: true });
const annotation = (updatedAt, body) =>
  arrival('annotation', { userId: 'me', updatedAt, annotation: body });
const named = (name, updatedAt) =>
  arrival('conversation', {
    conversation: {
      id: conversationId,
      type: 'group',
      name,
      memberIds: ['me', 'ben'],
      adminIds: ['me'],
    },
    updatedAt,
    lastMessageAt: updatedAt,
  });

const STORY = [
  named('Old name', 1),
  named('New name', 2),
  message('read', 10, { kind: 'text', text: 'typo' }),
  message('read', 10, { kind: 'text', text: 'mended' }, 11),
  arrival('receipt', { deliveredUpTo: 1, readUpTo: 1 }),
  arrival('receipt', { deliveredUpTo: 10, readUpTo: 10 }),
  annotation(12, { kind: 'reaction', targetId: 'read', emoji: '👍' }),
  annotation(13, { kind: 'reaction', targetId: 'read', emoji: '🎉' }),
  message('deleted', 20, { kind: 'text', text: 'oops' }),
  message('deleted', 20, { kind: 'deleted' }, 21),
  message('unread', 30, { kind: 'text', text: 'news' }),
  message('hidden', 40, { kind: 'text', text: 'spoiler' }),
  annotation(41, { kind: 'hide', targetId: 'hidden' }),
  message('line', 50, { kind: 'group', event: 'removed', targetIds: ['me'], name: 'New name' }),
];

async function newStore() {
  const database = await openDatabase(nodeSqlConnection());
  await database.migrate('chat', CHAT_MIGRATIONS);
  return database;
}

test('arrivals leave the same store in any order, in any batches, and twice over', () => {
  const twice = [...STORY, ...STORY];
  const orders = fc.shuffledSubarray(twice, { minLength: twice.length });
  return fc.assert(
    fc.asyncProperty(orders, fc.integer({ min: 1, max: 30 }), async (arrivals, size) => {
      const database = await newStore();
      for (const batch of chunk(arrivals, size)) await saveArrivals(database, 'me', batch);

      expect(await summarize(database, [conversationId], 'me', [])).toMatchObject([
        {
          name: 'New name',
          isMember: false,
          unreadCount: 1,
          firstUnreadId: 'unread',
          owedReceipt: { deliveredUpTo: 40, readUpTo: 10 },
        },
      ]);
      expect(await readOlder(database, source, END, BEGINNING, 10)).toMatchObject([
        { id: 'line' },
        { id: 'unread' },
        { content: { kind: 'deleted' } },
        { content: { text: 'mended' }, annotations: [{ emoji: '🎉' }] },
      ]);
    }),
  );
});

test('opening a chat or the list scans neither all messages nor all chats', async () => {
  const database = await newStore();
  const steps = [];
  const planner = {
    async all(sql, params) {
      steps.push(
        ...(await database.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail),
      );
      return [];
    },
  };

  await readChatsBefore({ database: planner, uid: 'me' }, false, END, 20);
  await readOlder(planner, source, END, BEGINNING, 20);
  await readOnwards(planner, { ...source, scope: 'gallery' }, BEGINNING, 20);
  expect(steps.join()).not.toContain('TEMP B-TREE');
  await readAffected(planner, source, ['m']);
  await summarize(planner, [conversationId], 'me', []);
  await readTotals(planner);
  expect(steps.join()).toContain('messages_visual');
  expect(steps.filter((step) => /SCAN (messages|shown|chats|annotations)/.test(step))).toEqual([]);
});
