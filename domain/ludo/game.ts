import { MINUTE, SECOND } from '../time';
import type { Mode, Play, PlayEvent } from './play';
import { applyEvent } from './rules';

export const TURN_TIME = 30 * SECOND;
export const INVITE_TIME = 30 * MINUTE;

export const LIVE_STATES = ['inviting', 'active'];
export const ENDED_STATES = ['finished', 'abandoned'];

/** An event, with the state number that it answered. */
export type LogEntry = PlayEvent & { n: number };

/** A map, since Firestore holds no array directly in another. */
interface Team {
  playerIds: string[];
}

// `Time` is epoch milliseconds, except in Firestore.

interface GameBasics<Time> {
  id: string;
  mode: Mode;
  hostId: string;
  playerIds: string[];
  /** The host's team is the first. */
  teams: Team[] | null;
  seedHash: string;
  salts: Record<string, string>;
  /** When the invite lapses, the turn times out, or the game ended. */
  deadline: Time;
}

export interface Invitation<Time = number> extends GameBasics<Time> {
  state: 'inviting';
  /** Those of `playerIds` who have not joined yet. */
  pendingIds: string[];
  declinedIds: string[];
}

export interface StartedGame<Time = number> extends GameBasics<Time>, Play {
  /** The latest entries. Earlier ones are in the game's log pages. */
  moveLog: LogEntry[];
  /** Revealed when the game ends. */
  seed: string | null;
  rematchId: string | null;
}

export type Game<Time = number> = Invitation<Time> | StartedGame<Time>;

export interface LogPage {
  entries: LogEntry[];
}

export type StoredGame<Time> = Game<Time> & { expiresAt: Time };

export function fromStored({ expiresAt, ...game }: StoredGame<{ toMillis(): number }>): Game {
  return { ...game, deadline: game.deadline.toMillis() };
}

/** Applies an event, logs it, and winds the clock if a new roll or a new player is due. */
export function recordEvent(game: StartedGame, event: PlayEvent, now: number): StartedGame {
  const play = applyEvent(game, event);
  const isNewRoll = event.kind !== 'leave' && play.awaiting === 'roll';
  const turnEnd =
    isNewRoll || play.turnUserId !== game.turnUserId ? now + TURN_TIME : game.deadline;
  return {
    ...game,
    ...play,
    moveLog: [...game.moveLog, { ...event, n: game.stateNumber }],
    deadline: play.state === 'active' ? turnEnd : now,
  };
}
