import { openingPlay } from '@/domain/ludo/play';
import { applyEvent } from '@/domain/ludo/rules';

/** A game of the players named, in that order. Tokens that are not given are in base. */
export function position(tokens: Record<string, number[]>, mode = 'classic') {
  return {
    ...openingPlay({ mode, playerIds: Object.keys(tokens) }),
    tokens: Object.fromEntries(
      Object.entries(tokens).map(([uid, given]) => [uid, [...given, 0, 0, 0, 0].slice(0, 4)]),
    ),
  };
}

export const roll = (value) => ({ kind: 'roll', value });
export const move = (token) => ({ kind: 'move', token });
export const timeout = { kind: 'timeout' };
export const leave = (uid) => ({ kind: 'leave', uid });

/** An event that names no one is that of the player whose turn it is. */
export function after(start, ...events) {
  return events.reduce(
    (play, event) => applyEvent(play, { uid: play.turnUserId, ...event }),
    start,
  );
}
