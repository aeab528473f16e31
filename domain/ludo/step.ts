import { moveOf, type Move } from './moves';
import type { Play, PlayEvent } from './play';
import { applyEvent } from './rules';

/** One event with all that it takes to draw it or tell of it. */
export interface Step {
  before: Play;
  event: PlayEvent;
  move?: Move;
  after: Play;
}

export function stepOf(before: Play, event: PlayEvent): Step {
  const move = event.kind === 'move' ? moveOf(before, event.token) : undefined;
  return { before, event, move, after: applyEvent(before, event) };
}
