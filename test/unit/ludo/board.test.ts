import { range, uniqBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { pointOf, ringPoint } from '@/components/ludo/board/geometry';
import { placeTokens } from '@/components/ludo/board/placement';
import { SEATS } from '@/domain/ludo/board';
import { legalMoves } from '@/domain/ludo/moves';
import { describeChoice, describePlayer, tellStanding, tellStep } from '@/domain/ludo/narration';
import { stepOf } from '@/domain/ludo/step';
import { after, leave, move, position, roll, timeout } from './positions';

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

describe('the drawing', () => {
  test('the ring has 52 different squares', () => {
    expect(uniqBy(range(52).map(ringPoint), ({ x, y }) => `${x} ${y}`)).toHaveLength(52);
  });

  test.each(SEATS)('from corner %i, each step leads to a neighbouring square', (corner) => {
    for (const at of range(1, 57)) {
      expect(distance(pointOf(corner, at), pointOf(corner, at + 1))).toBeLessThan(1.5);
    }
  });

  test.each(['a', 'b', 'c', 'd'])('%s sees their own base at the bottom left', (viewer) => {
    const nearest = placeTokens(position({ a: [], b: [], c: [], d: [] }), viewer).filter(
      ({ x, y }) => x < 0 && y > 0,
    );
    expect(nearest.map(({ ownerId }) => ownerId)).toEqual(Array(4).fill(viewer));
  });

  test("no token of a stack covers another's middle", () => {
    const tokens = placeTokens(position({ a: [14, 14, 14], b: [1], c: [] }), 'b');
    for (const token of tokens) {
      expect(tokens.filter((other) => distance(token, other) < other.size / 2)).toEqual([token]);
    }
  });
});

describe('the telling', () => {
  const ana = { uid: 'a', nameOf: (uid) => ({ b: 'Ben', c: 'Cleo', d: 'Dev' })[uid] };
  const start = position({ a: [14, 55, 7], b: [3], c: [], d: [] }, 'teamUp');
  const told = (before, event) =>
    tellStep(ana, stepOf(before, { uid: before.turnUserId, ...event }));

  test('says what each choice would do', () => {
    expect(legalMoves(after(start, roll(2))).map((choice) => describeChoice(ana, choice))).toEqual([
      "Move token 1 from safe square 14 to square 16, capturing Ben's token",
      'Move token 2 from column square 4 to home',
      'Move token 3 from square 7 to safe square 9',
    ]);
  });

  test("counts everyone's squares from the listener's start", () => {
    expect(describePlayer(ana, start, 'b')).toBe(
      'Tokens: square 16; base; base; base. 0 of 3 turns missed.',
    );
  });

  test('says what happened', () => {
    expect(told(start, roll(2))).toBe('You rolled a 2.');
    expect(told(after(start, roll(2)), move(0))).toBe("You captured Ben's token!");
    expect(told(after(start, timeout, timeout), roll(4))).toBe('Cleo rolled a 4. No move.');
    expect(told({ ...start, sixesInARow: 2 }, roll(6))).toBe(
      'You rolled a third 6 and lost the turn.',
    );
  });

  test('says whose turn it is, and who won', () => {
    expect(tellStanding(ana, after(start, timeout))).toBe("Ben's turn");
    expect(tellStanding(ana, after(start, leave('c'), timeout, timeout))).toBe(
      "Your turn, with Cleo's tokens",
    );
    expect(tellStanding(ana, after(start, leave('b'), leave('d')))).toBe('You and Cleo won');
  });
});
