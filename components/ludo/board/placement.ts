import { groupBy } from 'es-toolkit/array/groupBy';
import { BASE, HOME, type Seat } from '@/domain/ludo/board';
import type { TokenRef } from '@/domain/ludo/moves';
import { cornerOf, seatOf, tokensOf, type Play } from '@/domain/ludo/play';
import { pointOf, type Point } from './geometry';

/** A token's width, in squares. */
export const TOKEN_SIZE = { base: 1.6, alone: 1.2, pair: 0.88, crowd: 0.72, home: 0.72 };

const STACK_RADIUS = 0.3;

export interface PlacedToken extends TokenRef, Point {
  seat: Seat;
  corner: Seat;
  size: number;
}

function sizeAt(position: number): number {
  if (position === BASE) return TOKEN_SIZE.base;
  return position === HOME ? TOKEN_SIZE.home : TOKEN_SIZE.alone;
}

function fanOut(stack: PlacedToken[]): PlacedToken[] {
  if (stack.length === 1) return stack;
  return stack.map((token, index) => {
    const angle = Math.PI * (1.25 + (2 * index) / stack.length);
    return {
      ...token,
      x: token.x + STACK_RADIUS * Math.cos(angle),
      y: token.y + STACK_RADIUS * Math.sin(angle),
      size: stack.length === 2 ? TOKEN_SIZE.pair : TOKEN_SIZE.crowd,
    };
  });
}

/** Every token as the viewer sees it. Those on one square stand side by side, so none is hidden. */
export function placeTokens(play: Play, viewerId: string): PlacedToken[] {
  const centred = play.playerIds.flatMap((ownerId) => {
    const owner = {
      ownerId,
      seat: seatOf(play, ownerId),
      corner: cornerOf(play, ownerId, viewerId),
    };
    return tokensOf(play, ownerId).map((position, token) => ({
      ...owner,
      ...pointOf(owner.corner, position, token),
      token,
      size: sizeAt(position),
    }));
  });
  const stacks = Object.values(groupBy(centred, ({ x, y }) => `${x} ${y}`));
  return stacks.flatMap(fanOut).sort((a, b) => a.seat - b.seat || a.token - b.token);
}
