import { pick } from 'es-toolkit/object/pick';
import { outcomeOf } from '@/domain/ludo/moves';
import type { Play } from '@/domain/ludo/play';
import type { Step } from '@/domain/ludo/step';

/**
 * What the board shows. A step is first acted out (the die tumbles, a token hops), then its result
 * settles, and with no step left the board waits.
 */
export interface Scene {
  phase: 'acting' | 'settling' | 'waiting';
  play: Play;
  /** The step on show, or the last one shown. */
  step: Step | null;
}

/** In milliseconds. */
export const PACE = { tumble: 350, hop: 130, glide: 200, flight: 550, glance: 300, dwell: 700 };

export const acting = (step: Step): Scene => ({ phase: 'acting', step, play: step.before });

/** The result is drawn, but the turn has not passed yet. */
export const settling = (step: Step): Scene => ({
  phase: 'settling',
  step,
  play: { ...step.before, ...pick(step.after, ['tokens', 'lastRoll', 'timeouts', 'leftIds']) },
});

export const waiting = (play: Play, step: Step | null = null): Scene => ({
  phase: 'waiting',
  step,
  play,
});

export function actingTime({ event, move }: Step): number {
  if (move) return (move.to - move.from) * PACE.hop;
  return event.kind === 'roll' ? PACE.tumble : 0;
}

/** Whatever sets a player back stays up long enough to be understood. */
export function settlingTime({ move, after }: Step): number {
  const isSetback = move ? outcomeOf(move) === 'capture' : after.awaiting === 'roll';
  return isSetback ? PACE.dwell : PACE.glance;
}

/** The game as it stood when the board was last still. */
export function lastStill({ phase, play, step }: Scene): Play {
  return phase === 'waiting' || !step ? play : step.before;
}

/** The roll to show beside a seat: its own, from when the die lands until the next is thrown. */
export function lastRollFor({ phase, play, step }: Scene, ownerId: string): number | null {
  if (step?.before.turnOwnerId !== ownerId) return null;
  const hasLanded = step.move !== undefined || (step.event.kind === 'roll' && phase !== 'acting');
  return hasLanded ? play.lastRoll : null;
}

/** The face of the die in play, or null while it waits to be thrown. */
export function dieOf({ phase, play, step }: Scene): number | null {
  const hasJustLanded = phase === 'settling' && step?.event.kind === 'roll';
  return hasJustLanded || play.awaiting === 'move' ? play.lastRoll : null;
}
