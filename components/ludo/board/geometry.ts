import { BASE, HOME, QUARTER, ringSquare, TRACK_END, type Seat } from '@/domain/ludo/board';

/** In squares from the middle of the board, with y running down. */
export interface Point {
  x: number;
  y: number;
}

/** Fifteen squares and a rim. */
export const BOARD_SPAN = 15.4;

/** Turns a point clockwise by quarter turns. All is laid out once, for the bottom left corner. */
function turned({ x, y }: Point, quarters: number): Point {
  return quarters === 0 ? { x, y } : turned({ x: -y, y: x }, quarters - 1);
}

export const YARD: Point = { x: -4.5, y: 4.5 };
const SOCKET_SPREAD = 0.98;

/** Three along the base of the home triangle, and one in its tip. */
const homePlace = (token: number): Point =>
  token < 3 ? { x: (token - 1) * 0.64, y: 1.14 } : { x: 0, y: 0.56 };

/** Up the bottom arm, out along the left arm, and round its tip. */
export function ringPoint(square: number): Point {
  const step = square % QUARTER;
  const quarters = Math.floor(square / QUARTER);
  if (step < 5) return turned({ x: -1, y: 6 - step }, quarters);
  if (step < 11) return turned({ x: 3 - step, y: 1 }, quarters);
  return turned({ x: -7, y: 11 - step }, quarters);
}

function offRingPoint(position: number, token: number): Point {
  if (position === HOME) return homePlace(token);
  if (position !== BASE) return { x: 0, y: 7 - (position - TRACK_END) };
  return {
    x: YARD.x + (token % 2 === 0 ? -SOCKET_SPREAD : SOCKET_SPREAD),
    y: YARD.y + (token < 2 ? -SOCKET_SPREAD : SOCKET_SPREAD),
  };
}

/** Where a token of the player in this corner stands. In base and at home, each has its own place. */
export function pointOf(corner: Seat, position: number, token = 0): Point {
  const square = ringSquare(corner, position);
  return square === null ? turned(offRingPoint(position, token), corner) : ringPoint(square);
}

/** The style of a square view, `side` points wide, that is centred on a point of the board. */
export function centredOn({ x, y }: Point, side: number, square: number) {
  const middle = (BOARD_SPAN * square - side) / 2;
  return {
    position: 'absolute',
    left: middle + x * square,
    top: middle + y * square,
    width: side,
    height: side,
  } as const;
}
