/** The corners of the board, clockwise. */
export const SEATS = [0, 1, 2, 3] as const;
export type Seat = (typeof SEATS)[number];

// A token's position counts from its own seat: base, the track, the home column, then home.
export const BASE = 0;
export const START = 1;
export const TRACK_END = 51;
export const HOME = 57;

export const TOKENS_EACH = 4;
export const SIX = 6;

/** The ring is four like quarters. Each begins at a seat's start and has one star. */
export const QUARTER = 13;
export const STAR = 8;

/** The ring square under a position, or null off the ring, where no two seats can meet. */
export function ringSquare(seat: Seat, position: number): number | null {
  if (position < START || position > TRACK_END) return null;
  return (seat * QUARTER + position - START) % (SEATS.length * QUARTER);
}

/** The quarters are alike, so a position is safe for every seat or for none. */
export function isSafe(position: number): boolean {
  const square = ringSquare(0, position);
  return square === null || square % QUARTER === 0 || square % QUARTER === STAR;
}

/** Where a roll takes a token, or null if it cannot be played. */
export function destination(position: number, roll: number): number | null {
  if (position === BASE) return roll === SIX ? START : null;
  return position + roll <= HOME ? position + roll : null;
}
