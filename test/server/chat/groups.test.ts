import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { chatApi } from '@/domain/chat/api';
import { groupIdFor } from '@/domain/chat/ids';
import { addMembers, leaveGroup, removeMember } from '@/functions/src/chat/groups';
import * as writes from '@/services/chat/remote/writes';
import { actingAs, newGroup, newPair, post, watch } from '@/test/support/chat';
import { admit, openPhone, randomId, stopClients } from '@/test/support/client';
import { localPhoto } from '@/test/support/mediaFiles';
import { isStored } from '@/test/support/mediaStore';
import { createMember } from '@/test/support/members';
import { block, connect, unblock } from '@/test/support/people';

afterEach(stopClients);

test('an admin makes and changes a group, each step once however often it is sent', async () => {
  const [a, b] = await newPair();
  const c = await createMember();
  await connect(a, c);
  const ana = await openPhone(a);
  const conversationId = groupIdFor(randomId());
  const anas = watch(ana, conversationId);
  const { mediaKey } = await ana.media.publish(await localPhoto({ color: 'teal' }));

  for (const [action, input] of [
    [chatApi.createGroup, { name: ' Climbers ', photoUrl: mediaKey, memberIds: [b.uid, b.uid] }],
    [chatApi.renameGroup, { name: 'Boulderers' }],
    [chatApi.setGroupPhoto, { photoUrl: null }],
    [chatApi.addMembers, { memberIds: [b.uid, c.uid] }],
    [chatApi.promoteMember, { memberId: c.uid }],
    [chatApi.removeMember, { memberId: b.uid }],
  ]) {
    await ana.call(action, { conversationId, ...input });
    await ana.call(action, { conversationId, ...input });
  }

  await expect
    .poll(anas.events)
    .toEqual(['created', 'renamed', 'photoChanged', 'added', 'promoted', 'removed']);
  await expect.poll(anas.chat).toMatchObject({
    name: 'Boulderers',
    memberIds: [a.uid, c.uid],
    adminIds: [a.uid, c.uid],
    unreadCount: 0,
  });
  expect(await isStored(mediaKey)).toBe(false);
});

test('the server refuses what a member may not do to a group', async () => {
  const [a, b, c, conversationId] = await newGroup();
  const stranger = await admit(await createMember());
  const [ana, ben] = await Promise.all([admit(a), admit(b)]);
  const fresh = {
    conversationId: groupIdFor(randomId()),
    name: 'New',
    photoUrl: null,
    memberIds: [b.uid],
  };
  const { id: messageId } = await post(a, conversationId, 'mine');

  for (const [caller, action, input, reason] of [
    [ben, chatApi.renameGroup, { name: 'Mine' }, 'Only an admin'],
    [ben, chatApi.setGroupPhoto, { photoUrl: null }, 'Only an admin'],
    [ben, chatApi.addMembers, { memberIds: [a.uid] }, 'Only an admin'],
    [ben, chatApi.promoteMember, { memberId: b.uid }, 'Only an admin'],
    [ben, chatApi.removeMember, { memberId: c.uid }, 'Only an admin'],
    [ben, chatApi.messageInfo, { messageId }, "isn't one of yours"],
    [stranger, chatApi.renameGroup, { name: 'Mine' }, 'not in this group'],
    [stranger, chatApi.createGroup, { ...fresh, conversationId }, 'not in this group'],
    [ana, chatApi.addMembers, { memberIds: [stranger.uid] }, 'not connected'],
    [ana, chatApi.promoteMember, { memberId: stranger.uid }, 'no longer in this group'],
    [ana, chatApi.renameGroup, { name: 'x'.repeat(51) }, 'at most 50'],
    [ana, chatApi.createGroup, { ...fresh, memberIds: [a.uid] }, 'besides yourself'],
    [
      ana,
      chatApi.createGroup,
      { ...fresh, memberIds: Array.from({ length: 256 }, randomId) },
      '256',
    ],
    [ana, chatApi.createGroup, { ...fresh, photoUrl: `${b.uid}_${randomId()}` }, 'your own'],
  ]) {
    await expect(caller.call(action, { conversationId, ...input })).rejects.toThrow(reason);
  }
});

test('ticks wait for all who were members at sending and still are', async () => {
  const [a, b, c, d, conversationId] = await newGroup(['Ana', 'Ben', 'Cleo', 'Dev']);
  const [ana, ben, cleo] = await Promise.all([a, b, c].map((member) => openPhone(member)));
  const anas = watch(ana, conversationId);
  ben.chat.view(conversationId);
  await ana.chat.sendText(conversationId, 'Tonight?');
  await expect.poll(anas.states).toEqual(['sent']);

  const newcomer = await createMember();
  await connect(a, newcomer);
  await addMembers(await actingAs(a), { conversationId, memberIds: [newcomer.uid] });

  const info = async () => {
    const states = await ana.call(chatApi.messageInfo, {
      conversationId,
      messageId: anas.last().id,
    });
    return Object.fromEntries(states.map(({ userId, state }) => [userId, state]));
  };
  await expect.poll(info).toEqual({ [b.uid]: 'read', [c.uid]: 'delivered', [d.uid]: 'sent' });
  expect(anas.states()).toEqual(['sent']);

  await leaveGroup(await actingAs(d), { conversationId });
  await expect.poll(anas.states).toEqual(['delivered']);
  cleo.chat.view(conversationId);
  await expect.poll(anas.states).toEqual(['read']);
});

test('a queued message goes to the members of the moment; a newcomer and a leaver see their own part', async () => {
  const [a, b, c, conversationId] = await newGroup();
  const d = await createMember();
  await connect(a, d);
  await post(a, conversationId, 'before');
  const [ben, cleo, dev] = await Promise.all([b, c, d].map((member) => openPhone(member)));
  const [bens, cleos, devs] = [ben, cleo, dev].map((phone) => watch(phone, conversationId));
  await expect.poll(() => [bens.texts(), cleos.texts()]).toEqual([['before'], ['before']]);

  ben.setOnline(false);
  await ben.chat.sendText(conversationId, 'after', { replyTo: bens.last() });
  await removeMember(await actingAs(a), { conversationId, memberId: c.uid });
  await addMembers(await actingAs(a), { conversationId, memberIds: [d.uid] });
  ben.setOnline(true);

  await expect.poll(devs.texts).toEqual(['after']);
  expect(devs.last().quote.content).toBeNull();
  await expect.poll(() => cleos.chat().isMember).toBe(false);
  await cleo.chat.sendText(conversationId, 'wait');
  await expect.poll(cleos.states).toEqual(['sent', 'failed']);
  expect(cleos.texts()).toEqual(['before', 'wait']);

  await addMembers(await actingAs(a), { conversationId, memberIds: [c.uid] });
  await expect.poll(() => cleos.chat().isMember).toBe(true);
});

test('a message is sent again if a member was out only while it was being written', async () => {
  const [a, b, c, conversationId] = await newGroup();
  const ben = await openPhone(b);
  const bens = watch(ben, conversationId);
  await expect.poll(bens.chat).toBeTruthy();

  const { writeMessage } = writes;
  const write = vi.spyOn(writes, 'writeMessage').mockImplementationOnce(async (...args) => {
    await removeMember(await actingAs(a), { conversationId, memberId: c.uid });
    const isWritten = await writeMessage(...args);
    await addMembers(await actingAs(a), { conversationId, memberIds: [c.uid] });
    return isWritten;
  });
  onTestFinished(() => write.mockRestore());

  await ben.chat.sendText(conversationId, 'Still on?');
  await expect.poll(bens.states).toEqual(['sent']);
  expect(write).toHaveNthResolvedWith(1, false);
});

test('when the only admin leaves, the longest-standing member takes over', async () => {
  const [a, b, c, conversationId] = await newGroup();
  await (await admit(a)).call(chatApi.leaveGroup, { conversationId });
  const cleos = watch(await openPhone(c), conversationId);
  await expect.poll(cleos.events).toEqual(['created', 'left', 'succeeded']);
  expect(cleos.chat().adminIds).toEqual([b.uid]);
});

test("a blocked member's messages are folded away, and neither counted nor previewed", async () => {
  const [a, b, c, conversationId] = await newGroup();
  await post(c, conversationId, 'welcome');
  await post(b, conversationId, 'unwelcome');
  const ana = await openPhone(a);
  const anas = watch(ana, conversationId);
  await expect.poll(() => anas.chat()?.unreadCount).toBe(2);

  await block(a, b);
  await expect.poll(anas.chat).toMatchObject({ unreadCount: 1, lastMessage: { senderId: c.uid } });
  expect(anas.messages().map(({ isFolded }) => isFolded)).toEqual([false, true]);
  expect(await ana.chat.searchMessages('welcome')).toHaveLength(1);

  await unblock(a, b);
  await expect.poll(() => anas.last().isFolded).toBe(false);
});
