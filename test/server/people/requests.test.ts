import { beforeEach, expect, test, vi } from 'vitest';
import { pairId } from '@/domain/ids';
import { peopleApi } from '@/domain/people/api';
import { DAY } from '@/domain/time';
import { block } from '@/functions/src/people/blocks';
import { db, serverContext } from '@/test/support/admin';
import { moveClock } from '@/test/support/clock';
import { connect, sendRequest } from '@/test/support/people';
import { newCaller } from '@/test/support/peopleCallers';
import { pushInbox } from '@/test/support/push';

let ana, ben;
beforeEach(async () => {
  [ana, ben] = await Promise.all([newCaller(), newCaller()]);
});

const act = (member, action, other) => member.call(peopleApi[action], { uid: other.uid });
const stored = async (path) => (await db.doc(path).get()).data();
const connection = () => stored(`connections/${pairId(ana.uid, ben.uid)}`);
const mirrors = () =>
  Promise.all([
    stored(`profiles/${ana.uid}/friends/${ben.uid}`),
    stored(`profiles/${ben.uid}/friends/${ana.uid}`),
  ]);

test('an accepted request connects both, opens their chat and tells each once', async () => {
  const [anasInbox, bensInbox] = [await pushInbox(ana), await pushInbox(ben)];
  await act(ana, 'request', ben);
  await act(ana, 'request', ben);
  await act(ana, 'accept', ben);
  expect(await connection()).toMatchObject({ status: 'pending', requesterId: ana.uid });
  expect(await bensInbox.pushes()).toMatchObject([
    { notice: { title: ana.displayName, link: 'discover' } },
  ]);

  await act(ben, 'accept', ana);
  await act(ben, 'accept', ana);
  expect(await mirrors()).toMatchObject([{ username: ben.username }, { username: ana.username }]);
  expect(await stored(`conversations/${pairId(ana.uid, ben.uid)}`)).toMatchObject({
    type: 'direct',
  });
  expect(await anasInbox.pushes()).toMatchObject([{ notice: { body: 'Accepted your request.' } }]);
  expect(await bensInbox.notices()).toEqual([]);
});

test('requests that cross connect the pair', async () => {
  await Promise.all([sendRequest(ana, ben), sendRequest(ben, ana)]);
  expect(await connection()).toMatchObject({ status: 'accepted' });
});

test('cancelling takes the request and its notice back', async () => {
  const inbox = await pushInbox(ben);
  await act(ana, 'request', ben);
  await act(ana, 'cancel', ben);
  await expect(act(ben, 'accept', ana)).rejects.toThrow('no longer open');
  expect(await inbox.notices()).toEqual([]);
});

test('the 30 days after a decline survive a block and an unblock', async () => {
  await act(ana, 'request', ben);
  await act(ben, 'decline', ana);
  await act(ana, 'block', ben);
  await act(ana, 'unblock', ben);

  await moveClock(28 * DAY);
  await expect(act(ana, 'request', ben)).rejects.toThrow('again in 2 days');
  await moveClock(2 * DAY);
  await act(ana, 'request', ben);
  expect(await connection()).toMatchObject({ status: 'pending' });
});

test('a block ends the connection and stops requests both ways; unblocking restores nothing', async () => {
  await connect(ana, ben);
  await act(ana, 'block', ben);
  await expect(act(ben, 'request', ana)).rejects.toThrow("This person isn't available.");
  await expect(act(ana, 'request', ben)).rejects.toThrow("This person isn't available.");

  await act(ben, 'unblock', ana);
  expect(await stored(`blocks/${ana.uid}_${ben.uid}`)).toMatchObject({ blockerId: ana.uid });
  await act(ana, 'unblock', ben);
  expect(await mirrors()).toEqual([undefined, undefined]);
});

test('to the blocked member, a block looks just like a removal', async () => {
  const withoutTimes = (data) => ({ ...data, createdAt: 0, respondedAt: 0, expiresAt: 0 });
  await connect(ana, ben);
  await act(ana, 'remove', ben);
  const afterRemoval = await connection();
  await connect(ana, ben);
  const inbox = await pushInbox(ben);
  await act(ana, 'block', ben);

  expect(withoutTimes(await connection())).toEqual(withoutTimes(afterRemoval));
  expect(await inbox.pushes()).toEqual([]);
});

test('a block reaches every area, through the sweep if one of them fails', async () => {
  const context = await serverContext();
  const onBlockChange = vi.fn().mockRejectedValueOnce(new Error('cut short'));
  const areas = { ...context.areas, ludo: { ...context.areas.ludo, onBlockChange } };

  const reportError = vi.fn();
  await block({ ...context, areas, reportError, uid: ana.uid }, ben.uid);
  expect(reportError).toHaveBeenCalledOnce();
  await areas.people.sweep({ ...context, areas });
  await areas.people.sweep({ ...context, areas });

  const change = { blockerId: ana.uid, blockedId: ben.uid, isBlocked: true };
  expect(onBlockChange.mock.calls.map(([, told]) => told)).toEqual([change, change]);
  expect(await connection()).toBeUndefined();
});

test.each(['request', 'block'])(
  '%s refuses oneself, nobody, and an id that is a path',
  async (action) => {
    await expect(act(ana, action, ana)).rejects.toMatchObject({ code: 'not-found' });
    await expect(act(ana, action, { uid: 'nobody' })).rejects.toMatchObject({ code: 'not-found' });
    await expect(act(ana, action, { uid: 'a/b/c' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  },
);
