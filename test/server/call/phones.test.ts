import { range } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { SECOND } from '@/domain/time';
import { call as callArea } from '@/functions/src/call';
import { serverContext } from '@/test/support/admin';
import { openCallPhone, talk } from '@/test/support/callPhones';
import { callsOf, createCircle, outcomesOf, signalsIn } from '@/test/support/callRecords';
import { openPhone, stopClients } from '@/test/support/client';
import { moveClock, moveClockTo } from '@/test/support/clock';
import { eventually } from '@/test/support/eventually';

afterEach(stopClients);
afterEach(() => vi.useRealTimers());

const openCircle = async (...names) =>
  Promise.all((await createCircle(...names)).map((member) => openCallPhone(member)));

test('the callee opens nothing and sends nothing before Accept', async () => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  ana.calls.place(ben.uid, 'video');
  await expect.poll(() => ben.shown()?.peer).toEqual({ isMuted: false, isCameraOn: true });

  const signals = await signalsIn((await callsOf(ana))[0]);
  expect(signals).toContainEqual(expect.objectContaining({ payload: 'offer' }));
  expect(signals.filter(({ authorId }) => authorId === ben.uid)).toEqual([]);
  expect(ben.ends).toEqual([]);
});

test('the controls reach the transport and the peer, and the background takes only the camera', async () => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  await talk(ana, ben, 'voice');
  expect(ana.ends).toMatchObject([{ isMicrophoneOn: true, camera: null, isSpeakerOn: false }]);

  ana.calls.setControls({ isMuted: true, isCameraOn: true, facing: 'back', isSpeakerOn: true });
  expect(ana.ends).toMatchObject([{ isMicrophoneOn: false, camera: 'back', isSpeakerOn: true }]);
  await expect.poll(() => ben.shown().peer).toEqual({ isMuted: true, isCameraOn: true });

  ana.calls.setControls({ isMuted: false });
  ana.setForeground(false);
  expect(ana.ends).toMatchObject([{ isMicrophoneOn: true, camera: null }]);
  await expect.poll(() => ben.shown().peer).toEqual({ isMuted: false, isCameraOn: false });
  ana.setForeground(true);
  expect(ana.ends).toMatchObject([{ camera: 'back' }]);
});

test('signals arrive once and in order, through a drop and past the last slot', async () => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  await talk(ana, ben);
  const { received } = ben.ends[0];
  const sent = range(110).map(String);

  sent.slice(0, 90).forEach(ana.ends[0].send);
  await expect.poll(() => received.at(-1)).toBe('89');
  ana.setOnline(false);
  ana.ends[0].onLink(false);
  await ana.reaches('reconnecting');
  sent.slice(90).forEach(ana.ends[0].send);
  ana.setOnline(true);
  ana.ends[0].onLink(true);

  await expect.poll(() => received).toEqual(['offer', 'linked', ...sent]);
  await ana.reaches('connected');
  expect(await outcomesOf(ana)).toEqual([null]);
});

test('a linked end keeps giving signs of life, and gives up by itself once cut off', async () => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  vi.useFakeTimers({ toFake: ['setInterval'] });
  await talk(ana, ben);
  const [call] = await callsOf(ana);
  const lastPulse = async () =>
    (await signalsIn(call))
      .find(({ kind, authorId }) => kind === 'pulse' && authorId === ana.uid)
      .at.toMillis();
  const first = await eventually(lastPulse);
  vi.advanceTimersByTime(10 * SECOND).useRealTimers();
  await expect.poll(lastPulse).toBeGreaterThan(first);

  ana.setOnline(false);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  ana.ends[0].onLink(false);
  vi.advanceTimersByTime(30 * SECOND);
  expect(ana.shown().phase).toBe('reconnecting');
  vi.advanceTimersByTime(5 * SECOND).useRealTimers();
  expect(ana.ends).toMatchObject([{ isClosed: true }]);
  await ben.reaches('failed');
});

test('two who call each other at once get one call, each with the camera that they chose', async () => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  ana.calls.place(ben.uid, 'video');
  ben.calls.place(ana.uid, 'voice');
  await ana.reaches('connected');
  await ben.reaches('connected');
  expect(await callsOf(ana)).toMatchObject([{ state: 'answered' }]);
  expect([...ana.ends, ...ben.ends]).toMatchObject([{ camera: 'front' }, { camera: null }]);
});

test('a third person is told busy, and the call goes on', async () => {
  const [ana, ben, cleo] = await openCircle('Ana', 'Ben', 'Cleo');
  await talk(ana, ben);
  cleo.calls.place(ana.uid, 'voice');
  await cleo.reaches('busy');
  expect(cleo.ends).toEqual([]);
  expect(ana.shown()).toMatchObject({ peerId: ben.uid, phase: 'connected' });
});

test.each([-2000, -20, 0])(
  'both ends agree when Accept comes %i ms from the timeout',
  async (offset) => {
    const [ana, ben] = await openCircle('Ana', 'Ben');
    ana.calls.place(ben.uid, 'voice');
    await ben.reaches('incoming');
    await moveClockTo((await callsOf(ana))[0].deadline + offset);
    ben.calls.accept();

    await expect.poll(() => ana.shown()?.phase).toBeOneOf(['connected', 'unanswered']);
    const isAnswered = ana.shown().phase === 'connected';
    await expect
      .poll(() => ben.shown()?.phase)
      .toBeOneOf(isAnswered ? ['connected'] : ['ended', undefined]);
    expect(await outcomesOf(ana)).toEqual([isAnswered ? null : 'missed']);
  },
);

test('every device rings, and the first answer stops the rest', async () => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  const [tablet, spare] = await Promise.all([openCallPhone(ben), openCallPhone(ben)]);
  ana.calls.place(ben.uid, 'video');
  for (const device of [ben, tablet, spare]) await device.reaches('incoming');

  ben.calls.accept();
  tablet.calls.accept();
  await ana.reaches('connected');
  await spare.reaches();

  const [{ deviceIds }] = await callsOf(ana);
  const [winner, loser] = deviceIds.includes(ben.deviceId) ? [ben, tablet] : [tablet, ben];
  await winner.reaches('connected');
  await expect
    .poll(() => loser.ends)
    .toMatchObject([{ isClosed: true, isMicrophoneOn: false, camera: null }]);
  expect(ana.ends[0].received).toEqual(['answer']);
});

test.each([
  ['the caller hangs up', (ana) => ana.calls.leave(), ['completed']],
  ['the callee hangs up', (_, ben) => ben.calls.leave(), ['completed']],
  ['an app restarts', (ana) => ana.restart(), ['failed']],
  ['an app dies', (ana) => ana.kill().then(() => moveClock(31 * SECOND)), ['failed']],
  ['an account is erased', async (ana) => callArea.eraseMember(await serverContext(), ana.uid), []],
])('both ends let go of camera and microphone when %s', async (_, end, outcomes) => {
  const [ana, ben] = await openCircle('Ana', 'Ben');
  await talk(ana, ben);
  await end(ana, ben);
  await expect
    .poll(() => [...ana.ends, ...ben.ends])
    .toMatchObject([{ isClosed: true }, { isClosed: true }]);
  expect(await outcomesOf(ben)).toEqual(outcomes);
});

test('a call that is cancelled before the server answers does not stand in the way of the next', async () => {
  const [ana, ben, cleo] = await openCircle('Ana', 'Ben', 'Cleo');
  ana.calls.place(ben.uid, 'voice');
  ana.calls.place(ben.uid, 'voice');
  ana.calls.leave();
  await talk(ana, cleo);
  await ben.reaches();
  expect(await outcomesOf(ana)).toEqual(['missed', null]);
});

test('a broken camera leaves the sound, and a broken microphone ends the call', async () => {
  const [ana, ben] = await createCircle('Ana', 'Ben');
  const [blind, sound] = await Promise.all([
    openCallPhone(ana, { lacks: 'camera' }),
    openCallPhone(ben),
  ]);
  await talk(blind, sound);
  expect(blind.shown().problem).toBe("The camera isn't available.");
  await expect.poll(() => sound.shown().peer.isCameraOn).toBe(false);
  await blind.kill();
  sound.calls.leave();

  const mute = await openCallPhone(ana, { lacks: 'microphone' });
  sound.calls.place(ana.uid, 'voice');
  await mute.reaches('incoming');
  mute.calls.accept();
  await sound.reaches('failed');
  expect(mute.shown()).toMatchObject({
    phase: 'failed',
    problem: "The microphone isn't available.",
  });
});

test('with no transport there are no calls', async () => {
  const [ana] = await createCircle('Ana');
  expect((await openPhone(ana)).calls).toBeUndefined();
});
