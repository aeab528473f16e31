import { omit } from 'es-toolkit/object/omit';
import { Refusal } from '../refusal';
import { BASE, HOME, SIX } from './board';
import { distinctMoves, legalMoves, moveOf, type TokenRef } from './moves';
import { areOneSide, stayingIds, timeoutsOf, tokensOf, type Play, type PlayEvent } from './play';

export const MAX_TIMEOUTS = 3;
const FORFEITING_SIXES = 3;

const refuse = (message: string) => new Refusal('failed-precondition', message);

const isAllHome = (play: Play, uid: string) => tokensOf(play, uid).every((at) => at === HOME);

function stayingOnSideOf(play: Play, uid: string): string[] {
  return stayingIds(play).filter((other) => areOneSide(play, uid, other));
}

function playerFor(play: Play, ownerId: string): string | undefined {
  return play.leftIds.includes(ownerId) ? stayingOnSideOf(play, ownerId)[0] : ownerId;
}

function passTurn(play: Play): Play {
  const next = play.playerIds.indexOf(play.turnOwnerId) + 1;
  for (const turnOwnerId of [...play.playerIds.slice(next), ...play.playerIds.slice(0, next)]) {
    const turnUserId = playerFor(play, turnOwnerId);
    if (turnUserId && !isAllHome(play, turnOwnerId)) {
      return { ...play, turnOwnerId, turnUserId, awaiting: 'roll', sixesInARow: 0 };
    }
  }
  throw new Error('An active game has no seat left to play.');
}

function endRoll(play: Play): Play {
  const rollsAgain = play.lastRoll === SIX && !isAllHome(play, play.turnOwnerId);
  return rollsAgain ? { ...play, awaiting: 'roll' } : passTurn(play);
}

export function forfeitsTurn(play: Play, value: number): boolean {
  return value === SIX && play.sixesInARow + 1 === FORFEITING_SIXES;
}

function roll(play: Play, value: number): Play {
  if (play.awaiting !== 'roll') throw refuse('Move a token first.');
  const rolled: Play = {
    ...play,
    awaiting: 'move',
    lastRoll: value,
    rollCount: play.rollCount + 1,
    sixesInARow: value === SIX ? play.sixesInARow + 1 : 0,
  };
  if (forfeitsTurn(play, value)) return passTurn(rolled);
  return legalMoves(rolled).length > 0 ? rolled : endRoll(rolled);
}

function put(play: Play, { ownerId, token }: TokenRef, position: number): Play {
  const positions = tokensOf(play, ownerId).map((at, index) => (index === token ? position : at));
  return { ...play, tokens: { ...play.tokens, [ownerId]: positions } };
}

function move(play: Play, token: number): Play {
  const chosen = moveOf(play, token);
  if (!chosen) throw refuse("That token can't move.");
  const { ownerId, to, captures } = chosen;
  const moved = captures.reduce((board, taken) => put(board, taken, BASE), put(play, chosen, to));
  const side = play.playerIds.filter((uid) => areOneSide(play, ownerId, uid));
  return side.every((uid) => isAllHome(moved, uid))
    ? { ...moved, state: 'finished', winnerIds: stayingOnSideOf(play, ownerId) }
    : endRoll(moved);
}

function leave(play: Play, uid: string): Play {
  const left: Play = {
    ...play,
    leftIds: [...play.leftIds, uid],
    tokens: play.mode === 'classic' ? omit(play.tokens, [uid]) : play.tokens,
  };
  const staying = stayingIds(left);
  if (staying.every((a) => staying.every((b) => areOneSide(play, a, b)))) {
    return { ...left, state: 'abandoned', winnerIds: staying };
  }
  const turnUserId = playerFor(left, left.turnOwnerId);
  return turnUserId ? { ...left, turnUserId } : passTurn(left);
}

function timeOut(play: Play, uid: string): Play {
  const count = timeoutsOf(play, uid) + 1;
  const passed = passTurn({ ...play, timeouts: { ...play.timeouts, [uid]: count } });
  return count === MAX_TIMEOUTS ? leave(passed, uid) : passed;
}

/** The game after one event. An event that the rules do not allow is refused. */
export function applyEvent(before: Play, event: PlayEvent): Play {
  if (before.state !== 'active') throw refuse('This game is over.');
  if (!stayingIds(before).includes(event.uid)) throw refuse("You're no longer in this game.");
  if (event.kind !== 'leave' && event.uid !== before.turnUserId)
    throw refuse("It isn't your turn.");

  const play = { ...before, stateNumber: before.stateNumber + 1 };
  switch (event.kind) {
    case 'roll':
      return roll(play, event.value);
    case 'move':
      return move(play, event.token);
    case 'timeout':
      return timeOut(play, event.uid);
    case 'leave':
      return leave(play, event.uid);
  }
}

/** A roll, followed by its move if it leaves no choice. */
export function eventsOfRoll(play: Play, uid: string, value: number): PlayEvent[] {
  const rolled: PlayEvent = { kind: 'roll', uid, value };
  const [only, another] = distinctMoves(legalMoves(applyEvent(play, rolled)));
  return only && !another ? [rolled, { kind: 'move', uid, token: only.token }] : [rolled];
}
