import { ok } from 'node:assert';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { legalMoves } from '@/domain/ludo/moves';
import { openingPlay } from '@/domain/ludo/play';
import { applyEvent } from '@/domain/ludo/rules';

const GAMES_PER_MODE = 2000;
const LONGEST_GAME = 10_000;

// The referee below shares no code with the rules that it judges.
const SAFE = [0, 8, 13, 21, 26, 34, 39, 47];
const PARTNER = { a: 'c', b: 'd', c: 'a', d: 'b' };

const sideOf = ({ mode }, uid) => (mode === 'teamUp' ? [uid, PARTNER[uid]] : [uid]);
const isDone = ({ tokens }, uid) => tokens[uid].every((at) => at === 57);

function squareOf({ playerIds }, uid, at) {
  const entry = playerIds.indexOf(uid) * (playerIds.length === 2 ? 26 : 13);
  return at >= 1 && at <= 51 ? (entry + at - 1) % 52 : NaN;
}

function refereeRoll(before, { value }, after) {
  const canMove = before.tokens[before.turnOwnerId].some((at) =>
    at === 0 ? value === 6 : at + value <= 57,
  );
  const isThirdSix = value === 6 && before.sixesInARow === 2;
  ok(
    (after.awaiting === 'move') === (canMove && !isThirdSix),
    'a move is asked for when there is one',
  );
  ok(after.tokens === before.tokens, 'a roll moves nothing');
}

function refereeMove(before, { token }, after) {
  const { turnOwnerId: owner, lastRoll } = before;
  const from = before.tokens[owner][token];
  const to = from === 0 ? 1 : from + lastRoll;
  ok(to <= 57 && (from > 0 || lastRoll === 6), 'out on a 6, home on an exact roll');
  const square = squareOf(before, owner, to);
  const side = sideOf(before, owner);

  for (const uid in before.tokens) {
    before.tokens[uid].forEach((at, index) => {
      const isHit =
        squareOf(before, uid, at) === square && !side.includes(uid) && !SAFE.includes(square);
      const expected = uid === owner && index === token ? to : isHit ? 0 : at;
      ok(after.tokens[uid][index] === expected, 'only the mover and the captured change place');
    });
  }
  ok(
    (after.state === 'finished') === side.every((uid) => isDone(after, uid)),
    'a side wins when all is home',
  );
  ok(lastRoll !== 6 || isDone(after, owner) || after.turnOwnerId === owner, 'a 6 keeps the turn');
}

function refereeTurn(play) {
  const { turnOwnerId, turnUserId, leftIds } = play;
  ok(!leftIds.includes(turnUserId) && !isDone(play, turnOwnerId), 'the turn can be played');
  ok(
    turnUserId === (leftIds.includes(turnOwnerId) ? PARTNER[turnOwnerId] : turnOwnerId),
    'by its own side',
  );
  ok((play.timeouts[turnUserId] ?? 0) < 3, 'three timeouts remove a player');
}

/** Most games begin near their end, which is quicker and where the rare cases are. */
function randomStart(mode, count, below) {
  const opening = openingPlay({ mode, playerIds: ['a', 'b', 'c', 'd'].slice(0, count) });
  if (below(10) === 0) return opening;
  const scatter = () => [below(57), below(2) ? 57 : 30 + below(27), 57, 57];
  return { ...opening, tokens: mapValues(opening.tokens, scatter) };
}

function randomEvent(play, below) {
  const uid = play.turnUserId;
  const staying = play.playerIds.filter((id) => !play.leftIds.includes(id));
  if (below(2000) === 0) return { kind: 'leave', uid: staying[below(staying.length)] };
  if (below(250) === 0) return { kind: 'timeout', uid };
  if (play.awaiting === 'roll') return { kind: 'roll', uid, value: below(6) + 1 };
  const moves = legalMoves(play);
  return { kind: 'move', uid, token: moves[below(moves.length)].token };
}

test.each([
  ['classic', 2],
  ['teamUp', 4],
])('every %s game ends, breaks no rule, and replays from its log', (mode, fewest) => {
  const endings = new Set();
  const game = fc.property(
    fc.integer({ min: fewest, max: 4 }),
    fc.noBias(fc.integer({ min: 1, max: 2 ** 31 - 2 })),
    (count, seed) => {
      const below = (limit) => (seed = (seed * 48_271) % (2 ** 31 - 1)) % limit;
      const opening = randomStart(mode, count, below);
      const log = [];
      let play = opening;

      while (play.state === 'active') {
        ok(log.length < LONGEST_GAME, 'the game ends');
        refereeTurn(play);
        const event = randomEvent(play, below);
        const next = applyEvent(play, event);
        if (event.kind === 'roll') refereeRoll(play, event, next);
        if (event.kind === 'move') refereeMove(play, event, next);
        log.push(event);
        play = next;
      }

      endings.add(play.state);
      const side = sideOf(play, play.winnerIds[0]).filter((uid) => !play.leftIds.includes(uid));
      expect(play.winnerIds).toEqual(side);
      expect(log.reduce(applyEvent, opening)).toEqual(play);
    },
  );

  fc.assert(game, { numRuns: GAMES_PER_MODE });
  expect(endings).toEqual(new Set(['finished', 'abandoned']));
});
