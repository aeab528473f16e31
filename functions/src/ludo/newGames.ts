import { randomBytes } from 'node:crypto';
import { filterAsync, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { hashSeed } from '@/domain/ludo/dice';
import { fromStored, type Game } from '@/domain/ludo/game';
import { emptyTable, withInvitees, withPartner } from '@/domain/ludo/invitation';
import { areOneSide } from '@/domain/ludo/play';
import { notOpen } from '@/domain/ludo/refusals';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { areConnected, requireConnected } from '../people/relations';
import { games, seeds, writeGame } from './documents';
import { tellPlayers } from './notices';
import type { Input } from './request';

type NewGame = Input<'create'> & { partnerId?: string };

async function readGame({ db }: ActorContext, transaction: Transaction, id: string) {
  const stored = (await transaction.get(games(db).doc(id))).data();
  return stored && fromStored(stored);
}

function openTable(context: ActorContext, transaction: Transaction, request: NewGame): Game {
  const { db, uid: hostId, now } = context;
  const { gameId: id, mode, inviteeIds, partnerId } = request;
  const seed = randomBytes(32).toString('hex');
  const table = emptyTable({ id, mode, hostId, seedHash: hashSeed(seed) }, now);
  const game = withPartner(withInvitees(table, inviteeIds, now), partnerId);
  writeGame(context, transaction, game);
  transaction.create(seeds(db).doc(id), { seed });
  return game;
}

export async function createGame(context: ActorContext, request: NewGame): Promise<void> {
  const created = await context.db.runTransaction(async (transaction) => {
    const existing = await readGame(context, transaction, request.gameId);
    if (existing?.hostId === context.uid) return null;
    if (existing) throw notOpen();
    await requireConnected(context, context.uid, request.inviteeIds, transaction);
    return openTable(context, transaction, request);
  });
  await tellPlayers(context, null, created);
}

/** The same mode and teams, with those of the players whom the caller may invite. */
export async function offerRematch(
  context: ActorContext,
  { gameId, rematchId }: Input<'rematch'>,
): Promise<Game> {
  const { db, uid } = context;
  const { game, isNew } = await db.runTransaction(async (transaction) => {
    const last = await readGame(context, transaction, gameId);
    if (!last?.playerIds.includes(uid)) throw notOpen();
    if (last.state === 'inviting' || last.state === 'active') {
      throw new Refusal('failed-precondition', 'Finish this game first.');
    }

    const offered = await readGame(context, transaction, last.rematchId ?? rematchId);
    const isLive = offered?.state === 'inviting' || offered?.state === 'active';
    if (isLive && offered.playerIds.includes(uid)) return { game: offered, isNew: false };
    if (await readGame(context, transaction, rematchId)) throw notOpen();

    const inviteeIds = await filterAsync(without(last.playerIds, uid), (other) =>
      areConnected(context, uid, other, transaction),
    );
    if (inviteeIds.length === 0) {
      throw new Refusal('permission-denied', "You're not connected with anyone from this game.");
    }
    const partnerId = inviteeIds.find((other) => areOneSide(last, uid, other));
    const request = { gameId: rematchId, mode: last.mode, inviteeIds, partnerId };
    transaction.update(games(db).doc(gameId), { rematchId });
    return { game: openTable(context, transaction, request), isNew: true };
  });
  if (isNew) await tellPlayers(context, null, game);
  return game;
}
