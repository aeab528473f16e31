import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { MUTED_ALWAYS } from '@/domain/chat/conversation';
import { MINUTE } from '@/domain/time';
import { db } from '@/test/support/admin';
import { makeGroup, messageDocument, newPair, post, watch } from '@/test/support/chat';
import { openPhone, stopClients } from '@/test/support/client';

let a, b, id, ana, ben, anas, bens;

beforeEach(async () => {
  [a, b, id] = await newPair(['Ana', 'José García']);
  await post(a, id, 'Café at nine?');
  [ana, ben] = await Promise.all([openPhone(a), openPhone(b)]);
  [anas, bens] = [watch(ana, id), watch(ben, id)];
  await expect.poll(() => anas.last() && bens.last()).toBeTruthy();
});

afterEach(stopClients);

test('a quote follows an edit, and a deletion erases it with the preview and the unread count', async () => {
  ben.setOnline(false);
  await ben.chat.sendText(id, 'Yes', { replyTo: bens.last() });
  expect(bens.last().quote.content.text).toBe('Café at nine?');
  ben.setOnline(true);
  await expect.poll(anas.texts).toHaveLength(2);

  await ana.chat.edit(anas.messages()[0], 'Café at ten?');
  await expect
    .poll(() => bens.last().quote.content)
    .toMatchObject({ text: 'Café at ten?', isEdited: true });

  await ana.chat.sendText(id, 'Wrong chat');
  await expect.poll(() => [bens.chat().unreadCount, ana.chat.unsentCount.get()]).toEqual([2, 0]);
  await ana.chat.deleteForEveryone(anas.messages()[0]);
  await ana.chat.deleteForEveryone(anas.last());
  await expect.poll(bens.texts).toEqual(['deleted', 'Yes', 'deleted']);
  expect(bens.messages()[1].quote.content).toEqual({ kind: 'deleted' });
  expect(bens.chat()).toMatchObject({
    unreadCount: 0,
    lastMessage: { content: { kind: 'deleted' } },
  });
  expect(await ben.chat.searchMessages('cafe')).toEqual([]);
});

test('history cannot be changed offline, or once the time for it is over on the server', async () => {
  ana.setOnline(false);
  await expect(ana.chat.edit(anas.last(), 'Offline')).rejects.toThrow("You're offline.");
  ana.setOnline(true);

  const message = anas.last();
  await messageDocument(message).update({ sentAt: Timestamp.fromMillis(Date.now() - 61 * MINUTE) });
  await expect(ana.chat.edit(message, 'Late')).rejects.toThrow('no longer be edited');
  await expect(ana.chat.deleteForEveryone(message)).rejects.toThrow('no longer be deleted');
});

test('reactions queue offline, replace each other and count as nothing unread', async () => {
  ben.setOnline(false);
  await ben.chat.react(bens.last(), '👍');
  await ben.chat.react(bens.last(), '❤️');
  expect(bens.last().reactions).toEqual([{ userId: b.uid, emoji: '❤️' }]);

  ben = await ben.restart();
  await expect.poll(() => anas.last().reactions).toEqual([{ userId: b.uid, emoji: '❤️' }]);
  expect(anas.chat()).toMatchObject({ unreadCount: 0, lastMessage: { id: anas.last().id } });
  await ben.chat.react(anas.last(), null);
  await expect.poll(() => anas.last().reactions).toEqual([]);
});

test("a poll gathers each member's latest vote", async () => {
  const groupId = await makeGroup(a, [b]);
  const [anasGroup, bensGroup] = [watch(ana, groupId), watch(ben, groupId)];
  await ana.chat.sendPoll(groupId, {
    text: 'When?',
    options: ['Fri', 'Sat', 'Sun'],
    allowsSeveral: true,
  });
  await expect.poll(bensGroup.texts).toEqual(['When?']);

  await ben.chat.vote(bensGroup.last(), [0]);
  await ben.chat.vote(bensGroup.last(), [0, 2]);
  await expect.poll(() => anasGroup.last().votes).toEqual([{ userId: b.uid, choices: [0, 2] }]);
});

test("delete for me, mute, pin and archive hold on all of one's devices, and on nobody else's", async () => {
  const groupId = await makeGroup(a, [b]);
  const tablet = await openPhone(b);
  const tablets = watch(tablet, id);
  const listed = (list) => list.get().chats.map((chat) => chat.id);
  await expect.poll(() => listed(tablet.chat.inbox)).toEqual([groupId, id]);

  ben.setOnline(false);
  await ben.chat.deleteForMe(bens.last());
  await ben.chat.changeSettings(id, { isPinned: true });
  await ben.chat.changeSettings(id, { mutedUntil: MUTED_ALWAYS });
  const changed = { lastMessage: null, unreadCount: 0, isPinned: true, mutedUntil: MUTED_ALWAYS };
  expect(bens.chat()).toMatchObject(changed);
  ben.setOnline(true);

  await expect.poll(tablets.chat).toMatchObject(changed);
  expect([tablets.texts(), bens.texts(), anas.texts()]).toEqual([[], [], ['Café at nine?']]);
  expect(listed(tablet.chat.inbox)).toEqual([id, groupId]);

  await tablet.chat.changeSettings(groupId, { isArchived: true });
  await ben.chat.archive.loadMore();
  await expect.poll(ben.chat.totals.get).toMatchObject({ archivedChats: 1 });
  expect([listed(ben.chat.inbox), listed(ben.chat.archive)]).toEqual([[id], [groupId]]);
  expect(listed(ana.chat.inbox)).toEqual([groupId, id]);
});

test('typing costs one write for many keystrokes, and ends with the message', async () => {
  ben.clock.measure(Date.now());
  const typing = ben.chat.typing(id);
  typing.subscribe(() => {});
  const writtenAt = async () =>
    (await db.doc(`conversations/${id}/typing/${a.uid}`).get()).updateTime;

  ana.chat.announceTyping(id);
  await expect.poll(typing.get).toEqual([a.uid]);
  const first = await writtenAt();
  ana.chat.announceTyping(id);
  await ana.chat.sendText(id, 'Done');
  await expect.poll(bens.texts).toContain('Done');
  expect(typing.get()).toEqual([]);
  expect(await writtenAt()).toEqual(first);
});

test('search finds chats and messages offline, whatever their case and accents', async () => {
  const groupId = await makeGroup(a, [b], 'Überflieger');
  await post(b, groupId, '明日は東京で会いましょう 100%');
  await expect
    .poll(() => ana.chat.searchMessages('東京'))
    .toMatchObject([{ conversationId: groupId }]);
  await expect.poll(() => ana.chat.searchChats('UBER')).toMatchObject([{ id: groupId }]);
  ana.setOnline(false);

  expect(await ana.chat.searchChats('jose')).toMatchObject([{ id }]);
  expect(await ana.chat.searchMessages('NINE cafe')).toMatchObject([{ id: anas.last().id }]);
  expect(await ana.chat.searchMessages('%')).toHaveLength(1);
  expect(await ana.chat.searchMessages('cafe', groupId)).toEqual([]);
  expect(await ana.chat.searchMessages("' OR 1=1 --")).toEqual([]);
});
