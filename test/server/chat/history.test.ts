import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { annotationIdFor } from '@/domain/chat/ids';
import { MINUTE } from '@/domain/time';
import { watch } from '@/test/support/chat';
import { openLab } from '@/test/support/chatLab';

const COUNT = 160;
let lab, a, b, id, ids;

const numbers = (from, to) => range(from, to).map(String);

beforeAll(async () => {
  lab = await openLab();
  [a, b] = lab.newMembers(2);
  id = await lab.connect(a, b);
  const past = await lab.beginInThePast([id], (COUNT + 10) * 2 * MINUTE, 2 * MINUTE);
  const fromAna = (body) => ({ conversationId: id, senderId: a.uid, body });
  const byBen = (body, to) => ({
    conversationId: id,
    senderId: b.uid,
    id: annotationIdFor(b.uid, body),
    body,
    to,
  });

  ids = await past.post(numbers(0, 120).map(fromAna));
  await past.markRead(b, id);
  await past.post([
    byBen({ kind: 'hide', targetId: ids[3] }, [b.uid]),
    byBen({ kind: 'reaction', targetId: ids[5], emoji: '🎉' }),
    ...numbers(120, COUNT - 1).map(fromAna),
    fromAna({ kind: 'text', text: 'reply', replyTo: { id: ids[5], senderId: a.uid } }),
  ]);
});

afterAll(() => lab.close());

test('a new device shows the preview and the unread count, without fetching what was read', async () => {
  const ben = await lab.openPhone(b);
  await expect
    .poll(() => ben.chat.inbox.get().chats)
    .toMatchObject([{ unreadCount: 40, lastMessage: { content: { text: 'reply' } } }]);
  expect(await ben.database.all('SELECT id FROM messages')).toHaveLength(40);
});

test('a new device pages back to the beginning, and goes on by itself after being offline', async () => {
  const ben = await lab.openPhone(b);
  const bens = watch(ben, id);
  await expect.poll(() => bens.last()?.quote?.content?.text).toBe('5');
  await expect.poll(() => bens.chat().unreadCount).toBe(40);
  expect(bens.texts()).not.toContain('5');

  ben.setOnline(false);
  while (!bens.get().error) await bens.loadOlder();
  const before = bens.messages().length;
  ben.setOnline(true);
  await expect.poll(() => bens.messages().length).toBeGreaterThan(before);

  while (bens.get().hasOlder) await bens.loadOlder();
  expect(bens.texts()).toEqual([...numbers(0, 3), ...numbers(4, COUNT - 1), 'reply']);
  expect(bens.messages()[4].reactions).toEqual([{ userId: b.uid, emoji: '🎉' }]);
});

test('a chat opens at a message far back, and pages forward from there', async () => {
  const anas = watch(await lab.openPhone(a), id, { around: ids[30] });
  await expect.poll(anas.texts).toEqual(numbers(10, 50));
  expect(anas.get()).toMatchObject({ hasOlder: true, hasNewer: true });

  await anas.loadNewer();
  expect(anas.texts()).toEqual(numbers(10, 99));
  await anas.jumpToLatest();
  expect(anas.texts()).toEqual([...numbers(140, COUNT - 1), 'reply']);
  expect(await anas.jumpTo(ids[0])).toBe(true);
  expect(await anas.jumpTo('no-such-message')).toBe(false);
});

test('a device that missed more than a listener holds gets all of it, and what follows', async () => {
  const [c, d] = lab.newMembers(2);
  const busyId = await lab.connect(c, d);
  const past = await lab.beginInThePast([busyId], 30 * MINUTE, 1000);
  let dev = await lab.openPhone(d);
  await expect.poll(() => dev.chat.inbox.get().chats).toHaveLength(1);
  await dev.kill();
  const fromCleo = (body) => ({ conversationId: busyId, senderId: c.uid, body });
  await past.post(numbers(0, 300).map(fromCleo));

  dev = await dev.restart();
  await expect.poll(() => dev.chat.inbox.get().chats[0].unreadCount).toBe(300);

  for (const total of [315, 330, 345]) {
    await past.post(numbers(0, 15).map(fromCleo));
    await expect
      .poll(() => dev.chat.inbox.get().chats)
      .toMatchObject([{ unreadCount: total, owedReceipt: null }]);
  }
});
