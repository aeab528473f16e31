import { uniq } from 'es-toolkit/array/uniq';
import { listNames } from '../wording';
import { BASE, HOME, isSafe, ringSquare, START, TRACK_END } from './board';
import { outcomeOf, type Move } from './moves';
import { cornerOf, timeoutsOf, tokensOf, type Play } from './play';
import { forfeitsTurn, MAX_TIMEOUTS } from './rules';
import type { Step } from './step';

/** Who is listening, and what the others are called. */
export interface Audience {
  uid: string;
  nameOf(uid: string): string;
}

export const who = (to: Audience, uid: string) => (uid === to.uid ? 'You' : to.nameOf(uid));

const whose = (to: Audience, uid: string) => (uid === to.uid ? 'your' : `${to.nameOf(uid)}'s`);

/** "You, Ben and Cy": the listener comes first. */
export function listPlayers(to: Audience, uids: string[]): string {
  const others = uids.filter((uid) => uid !== to.uid).map((uid) => to.nameOf(uid));
  return listNames(uids.includes(to.uid) ? ['You', ...others] : others);
}

const squareName = (number: number, safe: boolean) => `${safe ? 'safe ' : ''}square ${number}`;

function placeOf(position: number): string {
  if (position === BASE) return 'base';
  if (position === HOME) return 'home';
  if (position > TRACK_END) return `column square ${position - TRACK_END}`;
  return squareName(position, isSafe(position));
}

function victims(to: Audience, { captures }: Move): string {
  const owners = uniq(captures.map(({ ownerId }) => whose(to, ownerId)));
  return `${listNames(owners)} ${captures.length === 1 ? 'token' : 'tokens'}`;
}

function tellMove(to: Audience, move: Move): string {
  const steps = move.to - move.from;
  return {
    capture: `captured ${victims(to, move)}!`,
    home: 'brought a token home!',
    enter: 'brought a token out.',
    safe: `moved ${steps} to safety.`,
    advance: `moved ${steps}.`,
  }[outcomeOf(move)];
}

export function tellStep(to: Audience, { before, event, move, after }: Step): string {
  const actor = who(to, event.uid);
  if (move) return `${actor} ${tellMove(to, move)}`;
  if (event.kind === 'roll') {
    if (forfeitsTurn(before, event.value)) return `${actor} rolled a third 6 and lost the turn.`;
    return `${actor} rolled a ${event.value}.${after.awaiting === 'move' ? '' : ' No move.'}`;
  }
  if (event.kind === 'leave') return `${actor} left the game.`;
  return after.leftIds.includes(event.uid)
    ? `${actor} missed ${MAX_TIMEOUTS} turns and left the game.`
    : `${actor} ran out of time.`;
}

/** Whose turn it is, or who won. */
export function tellStanding(to: Audience, play: Play): string {
  const { state, winnerIds, turnUserId, turnOwnerId } = play;
  if (state !== 'active') return `${listPlayers(to, winnerIds)} won`;
  const turn = turnUserId === to.uid ? 'Your turn' : `${whose(to, turnUserId)} turn`;
  if (turnOwnerId === turnUserId) return turn;
  return `${turn}, with ${whose(to, turnOwnerId)} tokens`;
}

export function describeChoice(to: Audience, move: Move): string {
  const capturing = move.captures.length > 0 ? `, capturing ${victims(to, move)}` : '';
  return `Move token ${move.token + 1} from ${placeOf(move.from)} to ${placeOf(move.to)}${capturing}`;
}

/** Track squares are counted from the listener's start, so that distances can be heard. */
export function describePlayer(to: Audience, play: Play, uid: string): string {
  const places = tokensOf(play, uid).map((position) => {
    const square = ringSquare(cornerOf(play, uid, to.uid), position);
    return square === null ? placeOf(position) : squareName(square + START, isSafe(position));
  });
  return [
    play.leftIds.includes(uid) && 'Left the game.',
    places.length > 0 && `Tokens: ${places.join('; ')}.`,
    `${timeoutsOf(play, uid)} of ${MAX_TIMEOUTS} turns missed.`,
  ]
    .filter(Boolean)
    .join(' ');
}
