import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { timerCollection } from '@/dev/functions/time';
import { callApi } from '@/domain/call/api';
import { SECOND } from '@/domain/time';
import { call as callArea } from '@/functions/src/call';
import { signalsOf } from '@/functions/src/call/documents';
import { db, serverContext } from '@/test/support/admin';
import {
  callsOf,
  createCircle,
  linesBeside,
  outcomesOf,
  signalsIn,
} from '@/test/support/callRecords';
import { admit, randomId } from '@/test/support/client';
import { dueTimersRun, moveClock, moveClockTo, runSweep, serverNow } from '@/test/support/clock';
import { block } from '@/test/support/people';
import { pushInbox } from '@/test/support/push';

const admitCircle = async (...names) =>
  Promise.all((await createCircle(...names)).map((each) => admit(each)));
const place = (caller, { uid }, callId = randomId()) =>
  caller.call(callApi.place, { callId, calleeId: uid, kind: 'video' });
const answer = (device, { id }) => device.call(callApi.answer, { callId: id });
const leave = (device, { id }) => device.call(callApi.leave, { callId: id });
const pulse = async ({ uid }, { id }) =>
  signalsOf(db, id)
    .doc(`${uid}_pulse`)
    .set({ authorId: uid, kind: 'pulse', at: Timestamp.fromMillis(await serverNow()) });

test('a call rings, is answered and leaves one line, though every step comes twice', async () => {
  const [ana, ben] = await admitCircle('Ana', 'Ben');
  const inbox = await pushInbox(ben);

  const call = await place(ana, ben);
  expect(await place(ana, ben, call.id)).toEqual(call);
  expect(await inbox.notices()).toMatchObject([
    { title: 'Ana', body: 'Incoming video call', rings: true },
  ]);

  const { answeredAt } = await answer(ben, call);
  await answer(ben, call);
  expect(await inbox.notices()).toEqual([]);

  await pulse(ben, call);
  await moveClockTo(answeredAt + 12 * SECOND);
  const [{ endedAt }] = await Promise.all([leave(ana, call), leave(ben, call)]);
  const durationSec = Math.floor((endedAt - answeredAt) / SECOND);
  expect(durationSec).toBeGreaterThanOrEqual(12);
  expect(await linesBeside(call)).toMatchObject([
    { kind: 'call', callKind: 'video', outcome: 'completed', senderId: ana.uid, durationSec },
  ]);
  expect(await signalsIn(call)).toEqual([]);
  expect(await inbox.pushes()).toHaveLength(2);
});

test("the server's timer ends an unanswered call at 45 s, with no app running", async () => {
  const [ana, ben] = await admitCircle('Ana', 'Ben');
  const inbox = await pushInbox(ben);
  const call = await place(ana, ben);

  await moveClockTo(call.startedAt + 31 * SECOND);
  await dueTimersRun();
  expect(await outcomesOf(ana)).toEqual([null]);

  await moveClockTo(call.startedAt + 45 * SECOND);
  await expect.poll(inbox.notices).toMatchObject([{ title: 'Ana', body: 'Missed video call' }]);
  expect(await linesBeside(call)).toMatchObject([{ outcome: 'missed', durationSec: 0 }]);
});

test('the sweep ends a call whose timer was lost', async () => {
  const [ana, ben] = await admitCircle('Ana', 'Ben');
  const call = await place(ana, ben);
  const timers = await timerCollection().where('id', '==', call.id).get();
  await timers.docs[0].ref.delete();
  await moveClock(45 * SECOND);
  await runSweep();
  expect(await outcomesOf(ana)).toEqual(['missed']);
});

test('signs of life keep a call going, and it fails 30 s after the last', async () => {
  const [ana, ben] = await admitCircle('Ana', 'Ben');
  const call = await answer(ben, await place(ana, ben));
  for (const end of [ana, ben, ana, ben]) {
    await moveClock(15 * SECOND);
    await pulse(end, call);
    await dueTimersRun();
  }
  expect(await outcomesOf(ana)).toEqual([null]);

  await moveClock(30 * SECOND);
  await expect.poll(() => outcomesOf(ana)).toEqual(['failed']);
});

test('a member in a call is busy to others, and can place no second one', async () => {
  const [ana, ben, cleo] = await admitCircle('Ana', 'Ben', 'Cleo');
  await answer(ben, await place(ana, ben));
  const inbox = await pushInbox(ana);

  const refused = await place(cleo, ana);
  expect(refused).toMatchObject({ outcome: 'missed', wasBusy: true });
  expect(await linesBeside(refused)).toMatchObject([{ outcome: 'missed' }]);
  expect(await inbox.notices()).toMatchObject([{ title: 'Cleo', body: 'Missed video call' }]);

  await expect(place(await admit(ana), cleo)).rejects.toThrow("You're already in a call.");
  await expect(place(await admit(ben), ana)).rejects.toThrow("You're already in a call.");
  expect(await callsOf(ben)).toMatchObject([{ state: 'answered' }]);
});

test('only connections call, and only the two ends touch a call', async () => {
  const [ana, ben, cleo] = await admitCircle('Ana', 'Ben', 'Cleo');
  await expect(place(ben, cleo)).rejects.toThrow("You're not connected");
  await expect(place(ana, ana)).rejects.toThrow("You're not connected");
  await expect(place(ana, ben, 'a/signals/b')).rejects.toMatchObject({ code: 'invalid-argument' });

  const call = await place(ana, ben);
  await expect(answer(cleo, call)).rejects.toMatchObject({ code: 'not-found' });
  await expect(leave(cleo, call)).rejects.toMatchObject({ code: 'not-found' });
  await expect(place(cleo, ana, call.id)).rejects.toMatchObject({ code: 'already-exists' });
  expect(await callsOf(ana)).toEqual([call]);
});

test('a block ends the call between those two, and no other', async () => {
  const [ana, ben, cleo] = await admitCircle('Ana', 'Ben', 'Cleo');
  await answer(ben, await place(ana, ben));
  await block(ana, cleo);
  expect(await outcomesOf(ana)).toEqual([null]);
  await block(ana, ben);
  expect(await outcomesOf(ana)).toEqual(['completed']);
  await expect(place(ben, ana)).rejects.toThrow("You're not connected");
});

test("erasing a member ends their call, and removes their records but not the chat's lines", async () => {
  const [ana, ben] = await admitCircle('Ana', 'Ben');
  await leave(ana, await place(ben, ana));
  const call = await answer(ben, await place(ana, ben));
  await pulse(ana, call);

  await callArea.eraseMember(await serverContext(), ana.uid);
  await callArea.eraseMember(await serverContext(), ana.uid);
  expect(await callsOf(ben)).toEqual([]);
  expect(await signalsIn(call)).toEqual([]);
  expect(await linesBeside(call)).toHaveLength(2);
});

test('the 31st call in ten minutes is refused', async () => {
  const [ana, ben] = await admitCircle('Ana', 'Ben');
  const call = await leave(ana, await place(ana, ben));
  for (let count = 2; count <= 30; count++) await place(ana, ben, call.id);
  await expect(place(ana, ben)).rejects.toMatchObject({ code: 'resource-exhausted' });
});
