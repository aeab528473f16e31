import { pick, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { placeCall } from '@/domain/call/machine';
import { convertTimes } from '@/domain/call/record';
import { emptyTable } from '@/domain/ludo/invitation';
import { DAY, HOUR } from '@/domain/time';
import { erase, finishErasures } from '@/functions/src/account/deletion';
import { updateMirrors } from '@/functions/src/people/mirrors';
import { writeAll } from '@/test/support/bench/reads';
import { scratchContext, STUCK_FILE } from '@/test/support/limits/scratchServer';

const longAgo = Date.now() - DAY;
const due = new Date(longAgo);

/** They sort as they count, so the first is at the head of a sweep's query. */
const idsUpTo = (count) => range(count).map((n) => String(n).padStart(3, '0'));
const idsIn = async (query) => (await query.get()).docs.map(({ id }) => id);

function ringingCall(id) {
  const placing = { id, kind: 'voice', callerId: `a${id}`, calleeId: `b${id}`, deviceId: id };
  return convertTimes(placeCall({ ...placing, wasBusy: false }, longAgo), (time) => new Date(time));
}

// FutureLock's sweep has such a test in upkeep.test.ts.
test.each([
  {
    area: 'account',
    collection: 'erasures',
    backlog: 3,
    overdue: () => ({ eraseMessages: false, photoKey: null, sweepAt: due }),
    damage: { photoKey: STUCK_FILE },
  },
  {
    area: 'people',
    collection: 'blockChanges',
    backlog: 101,
    overdue: (id) => ({ blockerId: id, blockedId: 'ben' }),
    damage: { blockerId: 'no/id' },
  },
  {
    area: 'call',
    collection: 'callLogs',
    backlog: 101,
    overdue: ringingCall,
    damage: { startedAt: null },
    unfinished: (calls) => calls.where('state', '==', 'ringing'),
  },
  {
    area: 'status',
    collection: 'statuses',
    backlog: 21,
    overdue: (id) => ({ ownerId: id, kind: 'photo', mediaKey: id, expiresAt: due }),
    damage: { mediaKey: STUCK_FILE },
  },
  {
    area: 'ludo',
    collection: 'ludoGames',
    backlog: 101,
    overdue: (id) => ({
      ...emptyTable({ id, mode: 'classic', hostId: id, seedHash: id }, longAgo),
      deadline: due,
    }),
    beside: (id) => [[`ludoSeeds/${id}`, { seed: id }]],
    damage: { state: 'active' },
  },
])(
  'the $area sweep pages past an item that fails at its head, and a later one takes that up',
  async ({
    area,
    collection,
    backlog,
    overdue,
    damage,
    beside = () => [],
    unfinished = (all) => all,
  }) => {
    const context = scratchContext();
    const { sweep } = context.areas[area];
    const items = context.db.collection(collection);
    const ids = idsUpTo(backlog);
    const [head] = ids;
    await writeAll(
      context.db,
      ids.flatMap((id) => [[`${collection}/${id}`, overdue(id)], ...beside(id)]),
    );
    await items.doc(head).update(damage);

    await expect(sweep(context)).rejects.toThrow(AggregateError);
    expect(await idsIn(unfinished(items))).toEqual([head]);

    await items.doc(head).update(pick(overdue(head), Object.keys(damage)));
    await sweep({ ...context, now: context.now + HOUR });
    expect(await idsIn(unfinished(items))).toEqual([]);
  },
);

test('erasures run one at a time, and one that dies with its function goes behind the rest', async () => {
  const context = scratchContext();
  const ids = idsUpTo(3);
  await writeAll(
    context.db,
    ids.map((id) => [`erasures/${id}`, { sweepAt: due }]),
  );
  const eraseMember = vi.fn();
  const sweep = (now) => finishErasures({ ...context, now, areas: { chat: { eraseMember } } });

  await new Promise((died) => {
    eraseMember.mockImplementationOnce(() => new Promise(() => died()));
    sweep(context.now);
  });
  await sweep(context.now + HOUR);

  expect(eraseMember.mock.calls.map(([, uid]) => uid)).toEqual([...ids, ids[0]]);
  expect(await idsIn(context.db.collection('erasures'))).toEqual([]);
});

test("files that cannot be deleted hold back nothing else of a busy member's erasure", async () => {
  const context = scratchContext();
  const { db } = context;
  const envelope = { conversationId: 'c', senderId: 'ana', to: ['ana', 'ben'], sentAt: due };
  const stuck = { kind: 'photo', mediaKey: STUCK_FILE };
  await writeAll(db, [
    ['erasures/ana', { eraseMessages: true, photoKey: null, sweepAt: due }],
    ['statuses/stuck', { ...stuck, ownerId: 'ana' }],
    ['statuses/other/views/ana', { viewerId: 'ana' }],
    ['futureLocks/stuck', { senderId: 'ben', recipientId: 'ana', state: 'locked' }],
    ['futureLockSeals/stuck', { mediaKey: STUCK_FILE }],
    ['futureLocks/sent', { senderId: 'ana', recipientId: 'ben', state: 'locked' }],
    ['futureLockSeals/sent', { mediaKey: null }],
    ['conversations/c/messages/stuck', { ...envelope, ...stuck }],
    ...idsUpTo(101).flatMap((id) => [
      [`conversations/c/messages/text${id}`, { ...envelope, kind: 'text', text: 'Hello' }],
      [`conversations/c/messages/reaction${id}`, { ...envelope, kind: 'reaction', emoji: '👍' }],
    ]),
  ]);
  const messages = db.collection('conversations/c/messages');
  const remains = async () => ({
    statuses: await idsIn(db.collection('statuses')),
    views: await idsIn(db.collectionGroup('views')),
    locks: await idsIn(db.collection('futureLocks')),
    messages: await idsIn(messages.where('kind', 'in', ['text', 'photo'])),
    reactions: await idsIn(messages.where('emoji', '==', '👍')),
  });
  const only = (ids) => ({ statuses: ids, views: [], locks: ids, messages: ids, reactions: [] });

  await expect(erase(context, 'ana')).rejects.toThrow(AggregateError);
  expect(await remains()).toEqual(only(['stuck']));

  await erase({ ...context, media: { delete: vi.fn() } }, 'ana');
  expect(await remains()).toEqual(only([]));
});

test('a change reaches the mirrors of more connections than a page holds', async () => {
  const context = scratchContext();
  const ids = idsUpTo(501);
  await writeAll(
    context.db,
    ids.flatMap((id) => [
      [`profiles/ana/friends/${id}`, {}],
      [`profiles/${id}/friends/ana`, {}],
    ]),
  );

  await updateMirrors(context, 'ana', async () => ({ displayName: 'Anna' }));
  const renamed = context.db.collectionGroup('friends').where('displayName', '==', 'Anna');
  expect((await renamed.count().get()).data().count).toBe(ids.length);
});
