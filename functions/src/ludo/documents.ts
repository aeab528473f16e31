import {
  Timestamp,
  type DocumentData,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  fromStored,
  type Game,
  type LogPage,
  type StartedGame,
  type StoredGame,
} from '@/domain/ludo/game';
import { DAY } from '@/domain/time';
import { typedCollection } from '../core/collection';
import type { Context } from '../core/server';

const KEPT_FOR = 90 * DAY;

/** Every move sends the whole game to each player, so its log is cut back whenever it is this long. */
const LONGEST_LOG = 24;
/** What stays is enough for a board that is a few events behind to play them. */
const SHORTEST_LOG = 8;

export const games = (db: Firestore) => typedCollection<StoredGame<Timestamp>>(db, 'ludoGames');

export const seeds = (db: Firestore) => typedCollection<{ seed: string }>(db, 'ludoSeeds');

export const logPages = (db: Firestore, gameId: string) =>
  typedCollection<LogPage & { expiresAt: Timestamp }>(db, `ludoGames/${gameId}/logPages`);

/** A game that is not over, with its secret seed. Both come in one trip to the database. */
export async function readLiveGame({ db }: Context, transaction: Transaction, id: string) {
  const [game, secret] = await transaction.getAll<DocumentData, DocumentData>(
    games(db).doc(id),
    seeds(db).doc(id),
  );
  if (!game?.exists || !secret?.exists) return undefined;
  return {
    game: fromStored(game.data() as StoredGame<Timestamp>),
    seed: secret.get('seed') as string,
  };
}

function withShortLog(context: Context, transaction: Transaction, game: StartedGame): StartedGame {
  if (game.moveLog.length < LONGEST_LOG) return game;
  transaction.create(logPages(context.db, game.id).doc(String(game.stateNumber)), {
    entries: game.moveLog.slice(0, -SHORTEST_LOG),
    // A day longer than the game, which must not outlive its log.
    expiresAt: Timestamp.fromMillis(context.now + KEPT_FOR + DAY),
  });
  return { ...game, moveLog: game.moveLog.slice(-SHORTEST_LOG) };
}

export function writeGame(context: Context, transaction: Transaction, game: Game): void {
  transaction.set(games(context.db).doc(game.id), {
    ...(game.state === 'inviting' ? game : withShortLog(context, transaction, game)),
    deadline: Timestamp.fromMillis(game.deadline),
    expiresAt: Timestamp.fromMillis(context.now + KEPT_FOR),
  });
}
