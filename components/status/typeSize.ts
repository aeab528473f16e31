import { clamp } from 'es-toolkit/math/clamp';
import { textLength } from '@/domain/text';

/** A line that is broken early takes the room of about this many characters. */
const LINE_BREAK_COST = 20;

/** Type that gives any text about the same share of the screen. */
export function typeSizeFor(text: string): number {
  const room = textLength(text) + text.split('\n').length * LINE_BREAK_COST;
  return clamp(Math.round(380 / Math.sqrt(room)), 17, 40);
}
