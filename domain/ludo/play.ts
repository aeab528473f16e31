import { BASE, SEATS, TOKENS_EACH, type Seat } from './board';

export const MODES = ['classic', 'teamUp'] as const;
export type Mode = (typeof MODES)[number];

export const MODE_NAMES: Record<Mode, string> = { classic: 'Classic', teamUp: 'Team Up' };

/** All that the rules know of a game that has started. */
export interface Play {
  mode: Mode;
  /** In turn order. Those who leave stay in it, so no seat ever changes. */
  playerIds: string[];
  state: 'active' | 'finished' | 'abandoned';
  /** Goes up by one with each event. */
  stateNumber: number;
  /** Whose tokens move next. */
  turnOwnerId: string;
  /** Who moves them: their owner, or the partner of an owner who left. */
  turnUserId: string;
  awaiting: 'roll' | 'move';
  lastRoll: number | null;
  sixesInARow: number;
  rollCount: number;
  tokens: Record<string, number[]>;
  timeouts: Record<string, number>;
  leftIds: string[];
  winnerIds: string[];
}

export type PlayEvent = { uid: string } & (
  | { kind: 'roll'; value: number }
  | { kind: 'move'; token: number }
  | { kind: 'timeout' }
  | { kind: 'leave' }
);

type Seating = Pick<Play, 'mode' | 'playerIds'>;

export function openingPlay({ mode, playerIds }: Seating): Play {
  const [first = ''] = playerIds;
  return {
    mode,
    playerIds,
    state: 'active',
    stateNumber: 0,
    turnOwnerId: first,
    turnUserId: first,
    awaiting: 'roll',
    lastRoll: null,
    sixesInARow: 0,
    rollCount: 0,
    tokens: Object.fromEntries(
      playerIds.map((uid) => [uid, Array<number>(TOKENS_EACH).fill(BASE)]),
    ),
    timeouts: {},
    leftIds: [],
    winnerIds: [],
  };
}

/** Two players sit opposite. */
export function seatsFor(playerCount: number): Seat[] {
  return playerCount === 2 ? [0, 2] : SEATS.slice(0, playerCount);
}

export function seatOf({ playerIds }: Seating, uid: string): Seat {
  return seatsFor(playerIds.length)[playerIds.indexOf(uid)] ?? SEATS[0];
}

/** A player's seat as another sees it, who sits at 0 themselves. */
export function cornerOf(seating: Seating, uid: string, viewerId: string): Seat {
  return SEATS.at(seatOf(seating, uid) - seatOf(seating, viewerId)) ?? SEATS[0];
}

/** Everyone is on their own side, and in Team Up on that of the player opposite. */
export function areOneSide(seating: Seating, a: string, b: string): boolean {
  return seating.mode === 'teamUp' ? seatOf(seating, a) % 2 === seatOf(seating, b) % 2 : a === b;
}

export function tokensOf({ tokens }: Pick<Play, 'tokens'>, uid: string): number[] {
  return tokens[uid] ?? [];
}

export function timeoutsOf({ timeouts }: Play, uid: string): number {
  return timeouts[uid] ?? 0;
}

export function stayingIds({ playerIds, leftIds }: Play): string[] {
  return playerIds.filter((uid) => !leftIds.includes(uid));
}
