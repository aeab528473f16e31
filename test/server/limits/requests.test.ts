import { range } from 'es-toolkit';
import { TaskQueue } from 'firebase-admin/functions';
import { expect, onTestFinished, test, vi } from 'vitest';
import { positionOf } from '@/domain/chat/ids';
import { peopleApi } from '@/domain/people/api';
import { MAX_SEARCH_LENGTH, searchFieldsOf } from '@/domain/people/search';
import { DAY } from '@/domain/time';
import { announce } from '@/functions/src/chat/notices';
import { taskQueue } from '@/functions/src/core/taskQueue';
import { searchPeople } from '@/functions/src/people/search';
import { registerAddress } from '@/functions/src/push/addresses';
import { fetchHistory } from '@/services/chat/remote/reads';
import { countQueryReads, writeAll } from '@/test/support/bench/reads';
import { fullGroup } from '@/test/support/limits/heaviest';
import { scratchContext } from '@/test/support/limits/scratchServer';
import { asMember, newId, seed } from '@/test/support/rules';

test('a search whose text unfolds to more than a filter takes still finds by name', async () => {
  const context = scratchContext({ uid: 'ana' });
  const ligature = '\uFDFA';
  const names = { username: 'ben', displayName: ligature.repeat(2) };
  await context.db.doc('profiles/ben').set({ ...names, ...searchFieldsOf(names), deletedAt: null });

  const { text } = peopleApi.search.input.validateSync({
    text: ligature.repeat(MAX_SEARCH_LENGTH),
  });
  expect(await searchPeople(context, text)).toMatchObject([{ uid: 'ben' }]);
});

test('a push address that is too long for a filter is refused', async () => {
  const context = scratchContext({ deviceId: 'phone' });
  const device = context.db.doc('devices/phone');
  await device.set({ uid: 'ana' });
  const longest = `${'é'.repeat(749)}x`;

  await registerAddress(context, { address: longest });
  await expect(registerAddress(context, { address: `${longest}x` })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
  expect((await device.get()).get('pushAddress')).toBe(longest);
});

test('a notice to a full group reads no more when many outside it have blocked the sender', async () => {
  const context = scratchContext({ push: { send: vi.fn() }, reportError: vi.fn() });
  const to = fullGroup();
  const [senderId] = to;
  const message = { id: 'm', conversationId: 'c', senderId, to, kind: 'text', text: 'Hello' };
  await context.db.doc('conversations/c/messages/m').set({ deletedForAll: false });
  const reads = () => countQueryReads(() => announce(context, message, 'Everyone'));

  const usual = await reads();
  await writeAll(
    context.db,
    range(50).map((n) => [`blocks/${n}_${senderId}`, { blockerId: `${n}`, blockedId: senderId }]),
  );
  expect(usual).toBeGreaterThan(0);
  expect(await reads()).toBe(usual);
  expect(context.reportError).not.toHaveBeenCalled();
});

test("the rules let a gallery page back through a chat's photos and videos", async () => {
  const [{ uid, db: firestore }, conversationId] = [await asMember(), newId()];
  const messages = ['photo', 'text', 'video', 'voice'].map((kind, index) => {
    const sentAt = new Date(index + 1);
    const data = { conversationId, kind, to: [uid], sentAt, updatedAt: sentAt };
    return [`conversations/${conversationId}/messages/${kind}`, data];
  });
  await seed(Object.fromEntries(messages));
  const below = (floor) =>
    fetchHistory({ firestore, uid }, floor, { conversationId, scope: 'gallery', size: 1 });

  const [newer, floor] = await below(positionOf({ sentAt: Date.now(), id: '' }));
  const [older] = await below(floor.position);
  expect([newer.id, older.id]).toEqual(['video', 'photo']);
});

test('Cloud Tasks is given no timer that is 30 days away', async () => {
  const enqueue = vi.spyOn(TaskQueue.prototype, 'enqueue').mockResolvedValue();
  onTestFinished(() => enqueue.mockRestore());
  const [near, far] = [28, 30].map((days) => ({
    area: 'futurelock',
    id: 'a',
    at: Date.now() + days * DAY,
  }));

  await Promise.all([taskQueue.schedule(near), taskQueue.schedule(far)]);
  expect(enqueue.mock.calls).toEqual([[near, { scheduleTime: new Date(near.at) }]]);
});
