import { afterEach, expect, test } from 'vitest';
import { MINUTE } from '@/domain/time';
import { writeLine } from '@/functions/src/chat/lines';
import { db, server } from '@/test/support/admin';
import { newPair, post, watch } from '@/test/support/chat';
import { fillableDisk } from '@/test/support/chatFaults';
import { openPhone, stopClients } from '@/test/support/client';
import { connect, disconnect } from '@/test/support/people';

afterEach(stopClients);

const storedTexts = async (id) =>
  (await db.collection(`conversations/${id}/messages`).orderBy('sentAt').get()).docs.map((each) =>
    each.get('text'),
  );

test('a message is drawn at once, and its ticks follow the peer', async () => {
  const [a, b, id] = await newPair();
  const ana = await openPhone(a);
  const anas = watch(ana, id);
  await expect.poll(() => anas.get().isLoading).toBe(false);

  void ana.chat.sendText(id, '  Hello  ');
  expect(anas.last()).toMatchObject({ state: 'queued', content: { text: 'Hello' } });
  await expect.poll(anas.states).toEqual(['sent']);

  const ben = await openPhone(b);
  ben.setForeground(false);
  ben.chat.view(id);
  await expect.poll(anas.states).toEqual(['delivered']);
  expect(ben.chat.inbox.get().chats).toMatchObject([{ id, peerId: a.uid, unreadCount: 1 }]);
  expect(ben.chat.totals.get().unreadChats).toBe(1);

  ben.setForeground(true);
  await expect.poll(anas.states).toEqual(['read']);
  expect(anas.chat().lastMessage.state).toBe('read');
  expect(ben.chat.totals.get().unreadChats).toBe(0);
});

test('messages queued offline outlive a restart, and arrive once and in order', async () => {
  const [a, b, id] = await newPair();
  let ana = await openPhone(a);
  await expect.poll(() => ana.chat.inbox.get().chats).toHaveLength(1);
  ana.setOnline(false);
  await Promise.all(['one', 'two', 'three'].map((text) => ana.chat.sendText(id, text)));
  expect(ana.chat.unsentCount.get()).toBe(3);
  expect(ana.chat.inbox.get().chats[0].lastMessage).toMatchObject({
    state: 'queued',
    content: { text: 'three' },
  });

  ana = await ana.restart();
  await expect.poll(watch(await openPhone(b), id).texts).toEqual(['one', 'two', 'three']);
  await expect.poll(ana.chat.unsentCount.get).toBe(0);
});

test('an app that dies after the write, and before it has kept the answer, sends one message', async () => {
  const [a, , id] = await newPair();
  const disk = fillableDisk();
  let ana = await openPhone(a, { disk });
  await expect.poll(watch(ana, id).chat).toBeTruthy();
  ana.setOnline(false);
  await ana.chat.sendText(id, 'once');
  disk.setFull(true);
  ana.setOnline(true);
  await expect.poll(() => storedTexts(id)).toEqual(['once']);
  await ana.kill();

  disk.setFull(false);
  ana = await ana.restart();
  await ana.chat.sendText(id, 'next');
  await expect.poll(watch(ana, id).states).toEqual(['sent', 'sent']);
  expect(await storedTexts(id)).toEqual(['once', 'next']);
});

test('a message that can be neither stored nor sent is refused, and says why', async () => {
  const [a, , id] = await newPair();
  const disk = fillableDisk();
  const ana = await openPhone(a, { disk });
  ana.setOnline(false);
  disk.setFull(true);
  await expect(ana.chat.sendText(id, 'no room')).rejects.toThrow('storage is full');
  await expect(ana.chat.sendText(id, ' \u200b ')).rejects.toThrow('Write a message');
  await expect(ana.chat.sendText(id, 'x'.repeat(5001))).rejects.toThrow('5,000');
  expect(ana.chat.unsentCount.get()).toBe(0);
});

test('a refused message shows as failed and holds no later one back', async () => {
  const [a, b, id] = await newPair();
  const ana = await openPhone(a);
  const anas = watch(ana, id);
  await expect.poll(anas.chat).toBeTruthy();
  ana.setOnline(false);
  await ana.chat.sendPoll(id, {
    text: 'Polls are for groups',
    options: ['a', 'b'],
    allowsSeveral: false,
  });
  await ana.chat.sendText(id, '👨‍👩‍👧‍👦'.repeat(5000));
  ana.setOnline(true);
  await expect.poll(anas.states).toEqual(['sent', 'failed']);
  await ana.chat.discard(anas.last());

  await disconnect(b, a);
  await ana.chat.sendText(id, 'still there?');
  await expect.poll(anas.states).toEqual(['sent', 'failed']);
  await connect(b, a);
  await ana.chat.retry(anas.last());
  await expect.poll(anas.states).toEqual(['sent', 'sent']);
});

test('both sides show one order when a clock is ten minutes slow', async () => {
  const [a, b, id] = await newPair();
  const [ana, ben] = await Promise.all([openPhone(a), openPhone(b)]);
  ben.clock.now = () => Date.now() - 10 * MINUTE;
  const [anas, bens] = [watch(ana, id), watch(ben, id)];

  await ana.chat.sendText(id, 'question');
  await expect.poll(bens.texts).toEqual(['question']);
  await ben.chat.sendText(id, 'answer');
  expect(bens.chat().lastMessage.content.text).toBe('answer');
  await expect.poll(anas.texts).toEqual(['question', 'answer']);
  expect(bens.texts()).toEqual(['question', 'answer']);
});

test('an arrival leaves every other message and chat the same object', async () => {
  const [a, b, id] = await newPair();
  const [c] = await newPair(['Cleo', 'Dev']);
  await connect(a, c);
  await post(b, id, 'first');
  const ana = await openPhone(a);
  const anas = watch(ana, id);
  await expect.poll(() => anas.chat()?.unreadCount).toBe(1);
  await expect.poll(anas.texts).toEqual(['first']);
  const [first] = anas.messages();
  const [, quiet] = ana.chat.inbox.get().chats;

  await post(b, id, 'second');
  await expect.poll(() => anas.chat().unreadCount).toBe(2);
  expect(anas.messages()[0]).toBe(first);
  expect(ana.chat.inbox.get().chats[1]).toBe(quiet);
  expect(anas.get().unread).toEqual({ firstId: first.id, count: 2 });
});

test('a phone that was cut off catches up, and tells later what it read meanwhile', async () => {
  const [a, b, id] = await newPair();
  const [ana, ben, tablet] = await Promise.all([openPhone(a), openPhone(b), openPhone(b)]);
  const [anas, bens, tablets] = [ana, ben, tablet].map((phone) => watch(phone, id));
  await expect.poll(bens.chat).toBeTruthy();
  ben.setOnline(false);
  await ana.chat.sendText(id, 'missed');
  await expect.poll(() => tablets.chat()?.unreadCount).toBe(1);
  ben.setOnline(true);
  await expect.poll(() => bens.chat().unreadCount).toBe(1);

  ben.setOnline(false);
  ben.chat.view(id);
  await expect.poll(() => bens.chat().unreadCount).toBe(0);
  await ben.restart();
  await expect.poll(anas.states).toEqual(['read']);
  await expect.poll(() => tablets.chat().unreadCount).toBe(0);
});

test('a draft outlives a kill, and goes when it is sent', async () => {
  const [a, , id] = await newPair();
  let ana = await openPhone(a);
  await expect.poll(() => ana.chat.inbox.get().chats).toHaveLength(1);
  ana.chat.view(id);
  ana.chat.saveDraft(id, 'See you at');

  ana = await ana.restart();
  const draft = () => ana.chat.inbox.get().chats[0].draft;
  expect(draft()).toBe('See you at');
  await ana.chat.sendText(id, 'Nice view', { replyToStatus: { id: 'status1', kind: 'photo' } });
  expect(draft()).toBe('See you at');
  await ana.chat.sendText(id, 'See you at six');
  expect(draft()).toBe('');
});

test('of call lines, only a missed one is unread, and only for the one who was called', async () => {
  const [a, b, id] = await newPair();
  for (const outcome of ['completed', 'missed']) {
    const content = { kind: 'call', callKind: 'voice', outcome, durationSec: 0 };
    await db.runTransaction(async (transaction) =>
      writeLine(server, transaction, {
        conversationId: id,
        id: `call-${outcome}`,
        senderId: a.uid,
        to: [a.uid, b.uid],
        content,
      }),
    );
  }
  const [anas, bens] = [watch(await openPhone(a), id), watch(await openPhone(b), id)];
  await expect.poll(() => [anas.texts().length, bens.texts().length]).toEqual([2, 2]);
  expect([anas.chat().unreadCount, bens.chat().unreadCount]).toEqual([0, 1]);
});
