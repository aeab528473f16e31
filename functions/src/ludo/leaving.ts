import { LIVE_STATES, recordEvent } from '@/domain/ludo/game';
import { withoutGuest } from '@/domain/ludo/invitation';
import { stayingIds } from '@/domain/ludo/play';
import type { BlockChange } from '../core/area';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { changeGame } from './changeGame';
import { games } from './documents';

function liveGamesOf({ db }: Context, uid: string) {
  return games(db)
    .where('playerIds', 'array-contains', uid)
    .where('state', 'in', LIVE_STATES)
    .orderBy('deadline', 'desc');
}

export async function leave(context: Context, gameId: string, uid: string): Promise<void> {
  await changeGame(context, gameId, (game) => {
    if (game.state !== 'inviting') {
      const isPlaying = stayingIds(game).includes(uid);
      return isPlaying ? recordEvent(game, { kind: 'leave', uid }, context.now) : game;
    }
    if (!game.playerIds.includes(uid)) return game;
    if (uid === game.hostId) return null;
    return { ...withoutGuest(game, uid), declinedIds: [...game.declinedIds, uid] };
  });
}

export function leaveAllGames(context: Context, uid: string): Promise<void> {
  return forEachDocument(liveGamesOf(context, uid), ({ id }) => leave(context, id, uid));
}

/** Takes back the invites that either made to the other. A game that has started goes on. */
export async function withdrawInvites(context: Context, change: BlockChange): Promise<void> {
  const { blockerId, blockedId, isBlocked } = change;
  if (!isBlocked) return;
  await forEachDocument(liveGamesOf(context, blockerId), async (found) => {
    // The block has ended their connection, so no game can gain them both from here on.
    if (!found.data().playerIds.includes(blockedId)) return;
    await changeGame(context, found.id, (game) => {
      if (game.state !== 'inviting' || !game.playerIds.includes(blockedId)) return game;
      if (game.hostId === blockerId) return withoutGuest(game, blockedId);
      return game.hostId === blockedId ? withoutGuest(game, blockerId) : game;
    });
  });
}
