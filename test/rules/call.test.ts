import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { test } from 'vitest';
import { asMember, assertFails, assertSucceeds, newId, seed } from '@/test/support/rules';

const [caller, callee, stranger] = await Promise.all([asMember(), asMember(), asMember()]);

async function seedCall(state = 'answered') {
  const path = `callLogs/${newId()}`;
  const deviceIds = state === 'ringing' ? [caller.deviceId] : [caller.deviceId, callee.deviceId];
  await seed({ [path]: { state, memberIds: [caller.uid, callee.uid], deviceIds } });
  return path;
}

const offer = { kind: 'transport', number: 0, payload: 'offer' };
const presence = { kind: 'presence', isMuted: true, isCameraOn: false };
const pulse = { kind: 'pulse', at: serverTimestamp() };

const write = ({ db, uid }, call, slot, signal) =>
  setDoc(doc(db, `${call}/signals/${uid}_${slot}`), { authorId: uid, ...signal });

test('each end writes and rewrites its own signals', async () => {
  const call = await seedCall();
  for (const end of [caller, callee]) {
    await assertSucceeds(write(end, call, 0, offer));
    await assertSucceeds(write(end, call, 0, { ...offer, number: 100 }));
    await assertSucceeds(write(end, call, 'presence', presence));
    await assertSucceeds(write(end, call, 'pulse', pulse));
  }
});

test("nobody writes another's signal, and a third member writes none", async () => {
  const call = await seedCall();
  await write(caller, call, 0, offer);
  await assertFails(
    write({ ...callee, uid: caller.uid }, call, 0, { ...offer, authorId: callee.uid }),
  );
  await assertFails(write(callee, call, 0, { ...offer, authorId: caller.uid }));
  await assertFails(write(stranger, call, 0, offer));
});

test('only a device that is in the call signals, and only while it lasts', async () => {
  const ringing = await seedCall('ringing');
  await assertSucceeds(write(caller, ringing, 0, offer));
  await assertFails(write(callee, ringing, 0, offer));
  await assertFails(write(await asMember(callee.uid), await seedCall(), 0, offer));
  await assertFails(write(caller, await seedCall('ended'), 0, offer));
});

test('a signal of the wrong shape, size or place is refused', async () => {
  const call = await seedCall();
  for (const [slot, signal] of [
    [100, offer],
    ['pulse', offer],
    [0, pulse],
    [0, { ...offer, payload: 'x'.repeat(30_001) }],
    [0, { ...offer, number: '0' }],
    [0, { ...offer, extra: true }],
    ['presence', { ...presence, isMuted: 'yes' }],
    ['pulse', { ...pulse, at: Timestamp.fromMillis(Date.now() + 3_600_000) }],
  ]) {
    await assertFails(write(caller, call, slot, signal));
  }
});
