import { difference, without } from 'es-toolkit';
import { linkTo } from '@/domain/links';
import type { Game } from '@/domain/ludo/game';
import { MODE_NAMES, timeoutsOf } from '@/domain/ludo/play';
import { MAX_TIMEOUTS } from '@/domain/ludo/rules';
import type { Context } from '../core/server';
import { displayNameOf } from '../people/relations';
import { notify, withdrawNotice } from '../push/notify';

const pendingIn = (game: Game | null) => (game?.state === 'inviting' ? game.pendingIds : []);

/** A game has one notice at a time: each replaces the one before. */
const noticeId = ({ id }: Game) => `ludo-${id}`;

function tell(context: Context, uids: string[], game: Game, body: string) {
  const title = `Ludo: ${MODE_NAMES[game.mode]}`;
  const link = linkTo.ludoGame(game.id);
  return notify(context, uids, { kind: 'ludo', id: noticeId(game), title, body, link });
}

function timeoutWarning(count: number): string {
  return count < MAX_TIMEOUTS
    ? `You missed your turn. Miss ${MAX_TIMEOUTS - count} more and you're out.`
    : `You missed ${MAX_TIMEOUTS} turns, so you're out of the game.`;
}

/** Sends the notices that a change calls for. Null is a game not yet made, or removed. */
export async function tellPlayers(context: Context, before: Game | null, after: Game | null) {
  if (before) {
    await withdrawNotice(
      context,
      difference(pendingIn(before), pendingIn(after)),
      noticeId(before),
    );
  }
  if (!after) return;

  if (after.state === 'inviting') {
    const invited = difference(after.pendingIds, pendingIn(before));
    if (invited.length === 0) return;
    const host = await displayNameOf(context, after.hostId);
    await tell(context, invited, after, `${host} invited you to play.`);
  } else if (before?.state === 'inviting') {
    await tell(context, without(after.playerIds, after.hostId), after, 'The game has started.');
  } else if (before) {
    const count = timeoutsOf(after, before.turnUserId);
    if (count === timeoutsOf(before, before.turnUserId)) return;
    await tell(context, [before.turnUserId], after, timeoutWarning(count));
  }
}
