import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyMove, WAIT_AFTER_DECLINE } from '@/domain/people/connection';
import { Refusal } from '@/domain/refusal';
import { DAY } from '@/domain/time';

const move = (by, step, now = 0) => ({ by, step, now, other: by === 'ana' ? 'ben' : 'ana' });
const after = (...moves) => moves.reduce((current, next) => applyMove(current, next), undefined);

const histories = fc.array(
  fc.tuple(
    fc.constantFrom('ana', 'ben'),
    fc.constantFrom('request', 'request', 'accept', 'decline', 'cancel', 'end'),
    fc.nat(20),
  ),
  { maxLength: 30, size: 'max' },
);

/** The moves of a history that were not refused, each with the connection before and after. */
function* play(history) {
  let [before, now] = [after(), 0];
  for (const [by, step, days] of history) {
    const made = move(by, step, (now += days * DAY));
    try {
      const result = applyMove(before, made);
      yield { made, before, result };
      before = result;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  }
}

test('requests that cross connect the pair', () => {
  expect(after(move('ana', 'request'), move('ben', 'request')).status).toBe('accepted');
});

test('a cancelled request can be sent again, but not accepted', () => {
  const cancelled = [move('ana', 'request'), move('ana', 'cancel')];
  expect(after(...cancelled, move('ana', 'request')).status).toBe('pending');
  expect(() => after(...cancelled, move('ben', 'accept'))).toThrow('no longer open');
});

test('a decline binds the one who asked, for exactly 30 days', () => {
  const declined = [move('ana', 'request'), move('ben', 'decline')];
  expect(() => after(...declined, move('ana', 'request', 30 * DAY - 1))).toThrow('in a day');
  expect(after(...declined, move('ana', 'request', 30 * DAY)).status).toBe('pending');
  expect(after(...declined, move('ben', 'request')).status).toBe('pending');
});

test('nobody is connected without both having asked for it', () => {
  fc.assert(
    fc.property(histories, (history) => {
      for (const { made, before, result } of play(history)) {
        if (result?.status !== 'accepted' || result === before) continue;
        expect(before).toMatchObject({ status: 'pending', requesterId: made.other });
        expect(['accept', 'request']).toContain(made.step);
      }
    }),
  );
});

test('no detour short of connecting gets round the 30 days', () => {
  fc.assert(
    fc.property(histories, (history) => {
      let freeAt = {};
      for (const { made, before, result } of play(history)) {
        if (result === before) continue;
        if (result?.status === 'accepted') freeAt = {};
        if (result?.status === 'declined') freeAt[made.other] = made.now + WAIT_AFTER_DECLINE;
        if (result?.status === 'pending')
          expect(made.now).toBeGreaterThanOrEqual(freeAt[made.by] ?? 0);
      }
    }),
  );
});

test('a move made twice changes nothing more', () => {
  fc.assert(
    fc.property(histories, (history) =>
      [...play(history)].every(({ made, result }) => applyMove(result, made) === result),
    ),
  );
});
