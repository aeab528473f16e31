import { createHash, createHmac } from 'node:crypto';
import { countBy, range, sumBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { auditGame } from '@/domain/ludo/audit';
import { hashSeed, rollDie } from '@/domain/ludo/dice';
import { playedGame, SALTS, SEED } from './playedGame';

const source = { seed: SEED, playerIds: ['a', 'b'], salts: SALTS };
const rollsOf = (from, count = 40) => range(count).map((n) => rollDie(from, n));

describe('the dice', () => {
  test('can be worked out with other tools, as the docs say', () => {
    const byHand = range(500).map((n) => {
      const digest = createHmac('sha256', SEED).update(`${SALTS.a}:${SALTS.b}:${n}`).digest();
      return (digest.find((byte) => byte < 252) % 6) + 1;
    });
    expect(rollsOf(source, 500)).toEqual(byHand);
    expect(hashSeed(SEED)).toBe(createHash('sha256').update(SEED).digest('hex'));
  });

  test('favour no face', () => {
    const counts = Object.values(countBy(rollsOf(source, 6000), (face) => face));
    expect(counts).toHaveLength(6);
    // Chi-squared with five degrees of freedom passes 20.5 once in a thousand.
    expect(sumBy(counts, (count) => (count - 1000) ** 2 / 1000)).toBeLessThan(20.5);
  });

  test("depend on the seed and on every player's value", () => {
    for (const change of [
      { seed: 'other' },
      { salts: { ...SALTS, a: 'x' } },
      { salts: { ...SALTS, b: 'x' } },
    ]) {
      expect(rollsOf({ ...source, ...change })).not.toEqual(rollsOf(source));
    }
  });
});

describe('checking the dice', () => {
  const game = playedGame();
  const witness = { uid: 'b', seedHash: hashSeed(SEED), salt: SALTS.b };

  test('passes an honest game', () => {
    const audit = auditGame(game, game.moveLog, witness);
    expect(audit).toMatchObject({ isFair: true, isSaltKept: true, wrongRolls: [] });
    expect(audit.rolls).toHaveLength(game.rollCount);
    expect(auditGame(game, game.moveLog)).toMatchObject({ isFair: true, isSaltKept: null });
  });

  test('catches one altered roll in a game that is otherwise sound', () => {
    const rigged = playedGame({ alter: (value, n) => (n === 41 ? (value % 6) + 1 : value) });
    expect(auditGame(rigged, rigged.moveLog, witness)).toMatchObject({
      isFair: false,
      isLogWhole: true,
      wrongRolls: [{ number: 42, expected: rollDie(source, 41) }],
    });
  });

  test('catches a seed that was swapped together with its hash', () => {
    const rigged = playedGame({ seed: 'chosen later' });
    expect(auditGame(rigged, rigged.moveLog, witness)).toMatchObject({
      isFair: false,
      isSeedKept: false,
      wrongRolls: [],
    });
  });

  test("catches a player's value being replaced", () => {
    expect(auditGame(game, game.moveLog, { ...witness, salt: 'mine' })).toMatchObject({
      isFair: false,
      isSaltKept: false,
    });
  });

  test('catches a log with a gap, and a result that the log does not give', () => {
    const firstMove = game.moveLog.find(({ kind }) => kind === 'move');
    const gapped = game.moveLog.filter((entry) => entry !== firstMove);
    expect(auditGame(game, gapped)).toMatchObject({ isFair: false, isLogWhole: false });
    expect(auditGame({ ...game, winnerIds: ['a', 'b'] }, game.moveLog).isFair).toBe(false);
  });
});
