import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanceCall, placeCall, type CallEvent } from '@/domain/call/machine';
import { endPhaseFor } from '@/domain/call/phase';
import { talkSeconds } from '@/domain/call/record';

const ana = { uid: 'ana', deviceId: 'ana-phone' };
const ben = { uid: 'ben', deviceId: 'ben-phone' };
const bensTablet = { uid: 'ben', deviceId: 'ben-tablet' };
const stranger = { uid: 'eve', deviceId: 'eve-phone' };

const place = (wasBusy = false) =>
  placeCall(
    { id: 'one', kind: 'video', callerId: 'ana', calleeId: 'ben', deviceId: ana.deviceId, wasBusy },
    0,
  );
const answer = (who): CallEvent => ({ kind: 'answer', ...who });
const leave = (who, hasFailed = false): CallEvent => ({ kind: 'leave', ...who, hasFailed });
const check = (lastPulseAt = 0): CallEvent => ({ kind: 'check', lastPulseAt });

const ringing = place();
const answered = advanceCall(ringing, answer(ben), 5000);

describe('a ringing call', () => {
  test.each([
    ['rings on just short of 45 s', check(), 44_999, 'ringing', null],
    ['is missed at 45 s', check(), 45_000, 'ended', 'missed'],
    ['is not kept ringing by a sign of life', check(44_000), 45_000, 'ended', 'missed'],
    ['can be answered just short of 45 s', answer(ben), 44_999, 'answered', null],
    ['cannot be answered at 45 s', answer(ben), 45_000, 'ended', 'missed'],
    ['cannot be answered by its caller', answer(ana), 1, 'ringing', null],
    ['is missed if the caller gives up', leave(ana), 1, 'ended', 'missed'],
    ['is declined from any device of the callee', leave(bensTablet), 1, 'ended', 'declined'],
    ['fails if the callee cannot take it', leave(ben, true), 1, 'ended', 'failed'],
  ])('%s', (_, event, now, state, outcome) => {
    expect(advanceCall(ringing, event, now)).toMatchObject({ state, outcome });
  });
});

describe('an answered call', () => {
  test.each([
    ['is completed by the caller', leave(ana), 9000, 'completed'],
    ['is completed by the callee', leave(ben), 9000, 'completed'],
    ['is ended by the server for a member', leave({ uid: 'ben' }), 9000, 'completed'],
    ['survives a late Decline on another device', leave(bensTablet), 9000, null],
    ['survives just short of 30 s of silence', check(60_000), 89_999, null],
    ['fails after 30 s of silence', check(60_000), 90_000, 'failed'],
    ['fails if it never connects', check(), 35_000, 'failed'],
  ])('%s', (_, event, now, outcome) => {
    expect(advanceCall(answered, event, now).outcome).toBe(outcome);
  });

  test('lasts from the answer to the end', () => {
    expect(talkSeconds(advanceCall(answered, leave(ana), 67_900), 99_000)).toBe(62);
  });
});

test.each([
  ['ringing', ringing, [null, null, null]],
  ['answered', answered, [null, null, 'elsewhere']],
  ['busy', place(true), ['busy', 'ended', 'ended']],
  ['missed', advanceCall(ringing, check(), 45_000), ['unanswered', 'ended', 'ended']],
  ['declined', advanceCall(ringing, leave(ben), 1), ['declined', 'ended', 'ended']],
  ['completed', advanceCall(answered, leave(ben), 9000), ['ended', 'ended', 'elsewhere']],
  ['failed', advanceCall(answered, check(), 99_000), ['failed', 'failed', 'elsewhere']],
])('each device knows where it stands in a call that is %s', (_, call, phases) => {
  expect([ana, ben, bensTablet].map((device) => endPhaseFor(call, device))).toEqual(phases);
});

describe('whatever happens, in whatever order', () => {
  const anyone = fc.constantFrom(ana, ben, bensTablet, stranger);
  const anyEvent = fc.oneof(
    { weight: 3, arbitrary: anyone.map(answer) },
    { weight: 1, arbitrary: fc.tuple(anyone, fc.boolean()).map((args) => leave(...args)) },
    { weight: 2, arbitrary: fc.nat(120_000).map(check) },
  );
  const anyHistory = fc.array(fc.tuple(anyEvent, fc.nat(25_000)), { maxLength: 12 });

  const atEveryStep = (verify) =>
    fc.assert(
      fc.property(anyHistory, (history) => {
        let before = ringing;
        let now = 0;
        for (const [event, wait] of history) {
          now += wait;
          const after = advanceCall(before, event, now);
          verify({ before, event, now, after });
          before = after;
        }
      }),
      { numRuns: 300 },
    );

  test('a call only moves forward, and its outcome is final', () => {
    const order = ['ringing', 'answered', 'ended'];
    atEveryStep(({ before, after }) => {
      expect(order.indexOf(after.state)).toBeGreaterThanOrEqual(order.indexOf(before.state));
      expect(after.outcome !== null).toBe(after.state === 'ended');
      if (before.outcome) expect(after).toBe(before);
    });
  });

  test('an event that comes twice counts once', () => {
    atEveryStep(({ event, now, after }) => expect(advanceCall(after, event, now)).toBe(after));
  });

  test('a stranger changes nothing', () => {
    atEveryStep(({ before, event, after }) => {
      if (event.uid === stranger.uid) expect(after).toBe(before);
    });
  });

  test('one device of the callee gets it, and only an answered call is completed', () => {
    atEveryStep(({ after: { deviceIds, answeredAt, outcome } }) => {
      const answerers = answeredAt === null ? [] : [expect.stringMatching(/^ben-/)];
      expect(deviceIds).toEqual([ana.deviceId, ...answerers]);
      expect(answeredAt === null ? ['completed'] : ['missed', 'declined']).not.toContain(outcome);
    });
  });

  test('left alone, it is over by its deadline', () => {
    atEveryStep(({ after }) =>
      expect(advanceCall(after, check(), after.deadline).state).toBe('ended'),
    );
  });
});
