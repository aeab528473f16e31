import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Refusal } from '../refusal';
import { hashSeed, rollDie } from './dice';
import type { LogEntry, StartedGame } from './game';
import { openingPlay } from './play';
import { applyEvent } from './rules';

/** What a phone noted as its player joined, so that the check need not take the server's word. */
export interface Witness {
  uid: string;
  seedHash: string;
  salt: string;
}

interface CheckedRoll {
  /** Counted from 1. */
  number: number;
  uid: string;
  value: number;
  expected: number;
}

export interface Audit {
  isFair: boolean;
  /** The revealed seed is the one whose hash was published before anyone joined. */
  isSeedKept: boolean;
  /** Null on a phone that the player did not join from. */
  isSaltKept: boolean | null;
  /** The log is a legal game that ends as this one did. */
  isLogWhole: boolean;
  rolls: CheckedRoll[];
  wrongRolls: CheckedRoll[];
}

function replaysTo(game: StartedGame, log: LogEntry[]): boolean {
  try {
    return isEqual(game, { ...game, ...log.reduce(applyEvent, openingPlay(game)) });
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** Works every roll of an ended game out again, from its revealed seed. */
export function auditGame(game: StartedGame, log: LogEntry[], witness?: Witness): Audit {
  const { seed, playerIds, salts } = game;
  if (seed === null) {
    throw new Refusal('failed-precondition', 'The dice can be checked once the game is over.');
  }
  const rolls = log
    .filter((entry) => entry.kind === 'roll')
    .map(({ uid, value }, n) => ({
      number: n + 1,
      uid,
      value,
      expected: rollDie({ seed, playerIds, salts }, n),
    }));
  const wrongRolls = rolls.filter(({ value, expected }) => value !== expected);
  const isSeedKept = hashSeed(seed) === (witness ?? game).seedHash;
  const isSaltKept = witness ? salts[witness.uid] === witness.salt : null;
  const isLogWhole = replaysTo(game, log);
  const isFair = isSeedKept && isSaltKept !== false && isLogWhole && wrongRolls.length === 0;
  return { isFair, isSeedKept, isSaltKept, isLogWhole, rolls, wrongRolls };
}
