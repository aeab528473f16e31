import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { BASE, destination, HOME, isSafe, ringSquare } from './board';
import { areOneSide, seatOf, tokensOf, type Play } from './play';

export interface TokenRef {
  ownerId: string;
  token: number;
}

export function isSameToken(a: TokenRef, b: TokenRef): boolean {
  return a.ownerId === b.ownerId && a.token === b.token;
}

export interface Move extends TokenRef {
  from: number;
  to: number;
  captures: TokenRef[];
}

function capturesAt(play: Play, moverId: string, position: number): TokenRef[] {
  if (isSafe(position)) return [];
  const square = ringSquare(seatOf(play, moverId), position);
  const captures: TokenRef[] = [];
  for (const ownerId of play.playerIds) {
    if (areOneSide(play, ownerId, moverId)) continue;
    const seat = seatOf(play, ownerId);
    tokensOf(play, ownerId).forEach((at, token) => {
      if (ringSquare(seat, at) === square) captures.push({ ownerId, token });
    });
  }
  return captures;
}

/** What the roll on the table would do with a token, if it can move it. */
export function moveOf(play: Play, token: number): Move | undefined {
  const { state, awaiting, lastRoll, turnOwnerId: ownerId } = play;
  const from = tokensOf(play, ownerId)[token];
  if (state !== 'active' || awaiting !== 'move' || lastRoll === null || from === undefined) return;
  const to = destination(from, lastRoll);
  if (to !== null) return { ownerId, token, from, to, captures: capturesAt(play, ownerId, to) };
}

export function legalMoves(play: Play): Move[] {
  return compact(tokensOf(play, play.turnOwnerId).map((_, token) => moveOf(play, token)));
}

/** Tokens that stand together make the same move, so they are one choice. */
export function distinctMoves(moves: Move[]): Move[] {
  return uniqBy(moves, ({ from }) => from);
}

export type Outcome = 'capture' | 'home' | 'enter' | 'safe' | 'advance';

/** What matters most about a move. */
export function outcomeOf({ from, to, captures }: Move): Outcome {
  if (captures.length > 0) return 'capture';
  if (to === HOME) return 'home';
  if (from === BASE) return 'enter';
  return isSafe(to) ? 'safe' : 'advance';
}
