import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { isSafe, ringSquare, SEATS } from '@/domain/ludo/board';
import { seatOf } from '@/domain/ludo/play';
import { eventsOfRoll } from '@/domain/ludo/rules';
import { after, leave, move, position, roll, timeout } from './positions';

describe('rolling', () => {
  test('only a 6 brings a token out, and it gives another roll', () => {
    const start = position({ a: [], b: [] });
    expect(after(start, roll(5))).toMatchObject({ turnUserId: 'b', tokens: start.tokens });
    expect(after(start, roll(6), move(2))).toMatchObject({
      turnUserId: 'a',
      awaiting: 'roll',
      tokens: { a: [0, 0, 1, 0] },
    });
  });

  test('the only token out is on 55 and the roll is 3: the turn passes, with no timeout', () => {
    const play = after(position({ a: [55], b: [] }), roll(3));
    expect(play).toMatchObject({ turnUserId: 'b', awaiting: 'roll', tokens: { a: [55, 0, 0, 0] } });
    expect(play.timeouts).toEqual({});
  });

  test('a 6 that cannot be played still rolls again', () => {
    expect(after(position({ a: [55, 57, 57, 57], b: [] }), roll(6))).toMatchObject({
      turnUserId: 'a',
      awaiting: 'roll',
    });
  });

  test('6, 6, 6: two moves stand, and the next player starts with no sixes', () => {
    const play = after(position({ a: [], b: [] }), roll(6), move(0), roll(6), move(0), roll(6));
    expect(play).toMatchObject({ tokens: { a: [7, 0, 0, 0] }, turnUserId: 'b', sixesInARow: 0 });
    expect(after(play, roll(6))).toMatchObject({ turnUserId: 'b', awaiting: 'move' });
  });

  test('a move plays itself only when there is no choice', () => {
    const kinds = (a, value) =>
      eventsOfRoll(position({ a, b: [] }), 'a', value).map(({ kind }) => kind);
    expect(kinds([], 6)).toEqual(['roll', 'move']);
    expect(kinds([4, 4], 2)).toEqual(['roll', 'move']);
    expect(kinds([4], 6)).toEqual(['roll']);
    expect(kinds([], 2)).toEqual(['roll']);
  });

  test.each([
    ["It isn't your turn.", [{ ...roll(1), uid: 'b' }]],
    ["You're no longer in this game.", [leave('stranger')]],
    ['Move a token first.', [roll(1), roll(1)]],
    ["That token can't move.", [move(0)]],
    ["That token can't move.", [roll(1), move(1)]],
    ['This game is over.', [leave('b'), roll(1)]],
  ])('refuses: %s', (message, events) => {
    expect(() => after(position({ a: [4], b: [] }), ...events)).toThrow(message);
  });
});

describe('capturing', () => {
  test.each(SEATS)('seat %i finds the same eight squares safe', (seat) => {
    const safe = range(1, 52)
      .filter(isSafe)
      .map((at) => ringSquare(seat, at));
    expect(safe.sort((a, b) => a - b)).toEqual([0, 8, 13, 21, 26, 34, 39, 47]);
  });

  test.each([
    ['16 and 3 are both ring square 15', 16, 3, 0],
    ['14 and 1 are the safe square 13', 14, 1, 1],
    ['53 and 53 are in separate columns', 53, 53, 53],
    ['a token that is passed stays', 17, 3, 3],
    ['the ring closes behind the first seat', 3, 42, 0],
  ])('%s', (_, lands, stands, endsOn) => {
    const play = after(position({ a: [lands - 2], b: [stands], c: [] }), roll(2), move(0));
    expect([play.tokens.a[0], play.tokens.b[0]]).toEqual([lands, endsOn]);
  });

  test('a stack is no blockade: all of it is captured, and that gives no further roll', () => {
    expect(after(position({ a: [28], b: [17, 17], c: [4] }), roll(2), move(0))).toMatchObject({
      tokens: { b: [0, 0, 0, 0], c: [0, 0, 0, 0] },
      turnUserId: 'b',
    });
  });

  test('two players sit opposite', () => {
    const start = position({ a: [28], b: [4] });
    expect(seatOf(start, 'b')).toBe(2);
    expect(after(start, roll(2), move(0)).tokens.b[0]).toBe(0);
  });

  test('teammates share a square', () => {
    const play = after(position({ a: [28], b: [], c: [4], d: [] }, 'teamUp'), roll(2), move(0));
    expect(play.tokens).toMatchObject({ a: [30, 0, 0, 0], c: [4, 0, 0, 0] });
  });
});

describe('the end of Classic', () => {
  test('the first with four tokens home wins', () => {
    expect(after(position({ a: [55, 57, 57, 57], b: [], c: [] }), roll(2), move(0))).toMatchObject({
      state: 'finished',
      winnerIds: ['a'],
    });
  });

  test('a timeout passes the turn, even with a 6 on the table', () => {
    expect(after(position({ a: [4], b: [] }), roll(6), timeout)).toMatchObject({
      turnUserId: 'b',
      awaiting: 'roll',
      timeouts: { a: 1 },
    });
  });

  test('the third timeout in a game removes a player and their tokens, in a row or not', () => {
    const others = [roll(1), roll(1)];
    const twice = after(
      position({ a: [55], b: [], c: [] }),
      timeout,
      ...others,
      timeout,
      ...others,
      roll(5),
      ...others,
    );
    expect(twice.leftIds).toEqual([]);
    const play = after(twice, timeout);
    expect(play).toMatchObject({ state: 'active', leftIds: ['a'], turnUserId: 'b' });
    expect(Object.keys(play.tokens)).toEqual(['b', 'c']);
    expect(after(play, ...others).turnUserId).toBe('b');
  });

  test("a leaver does not disturb another's turn, and the last one left wins", () => {
    const play = after(position({ a: [4], b: [], c: [] }), roll(6), leave('b'));
    expect(play).toMatchObject({ turnUserId: 'a', awaiting: 'move', lastRoll: 6 });
    expect(after(play, leave('a'))).toMatchObject({ state: 'abandoned', winnerIds: ['c'] });
  });
});

describe('the end of Team Up', () => {
  const nearlyHome = [56, 57, 57, 57];

  test('a seat with four home is skipped, and the team wins with eight', () => {
    const start = position({ a: nearlyHome, b: [], c: nearlyHome, d: [] }, 'teamUp');
    const play = after(start, roll(1), move(0), roll(2), roll(2), roll(2));
    expect(play).toMatchObject({ state: 'active', turnUserId: 'b' });
    expect(after(play, roll(2), roll(1), move(0))).toMatchObject({
      state: 'finished',
      winnerIds: ['a', 'c'],
    });
  });

  test("the partner plays a leaver's seat, from the roll on the table, and wins alone", () => {
    const start = position({ a: nearlyHome, b: [], c: [57, 57, 57, 57], d: [] }, 'teamUp');
    const play = after(start, roll(1), leave('a'));
    expect(play).toMatchObject({ turnOwnerId: 'a', turnUserId: 'c', awaiting: 'move' });
    expect(after(play, timeout).timeouts).toEqual({ c: 1 });
    expect(after(play, move(0))).toMatchObject({ state: 'finished', winnerIds: ['c'] });
  });

  test('with one side left, the game is abandoned to it', () => {
    const start = position({ a: [], b: [], c: [], d: [] }, 'teamUp');
    expect(after(start, leave('a'), leave('b')).state).toBe('active');
    expect(after(start, leave('a'), leave('c'))).toMatchObject({
      state: 'abandoned',
      winnerIds: ['b', 'd'],
    });
  });
});
