import type { Transaction } from 'firebase-admin/firestore';
import type { Game, Invitation } from '@/domain/ludo/game';
import {
  startGame,
  withInvitees,
  withJoined,
  withoutGuest,
  withPartner,
} from '@/domain/ludo/invitation';
import { notOpen } from '@/domain/ludo/refusals';
import { Refusal } from '@/domain/refusal';
import type { ActorContext } from '../core/caller';
import { requireConnected } from '../people/relations';
import { changeGame } from './changeGame';
import type { Input } from './request';

function openInvitation({ uid, now }: ActorContext, game: Game): Invitation {
  if (game.state === 'inviting' && game.playerIds.includes(uid) && now < game.deadline) return game;
  throw notOpen();
}

function hostedInvitation(context: ActorContext, game: Game): Invitation {
  const invitation = openInvitation(context, game);
  if (invitation.hostId === context.uid) return invitation;
  throw new Refusal('permission-denied', 'Only the host can do that.');
}

async function changeAsHost(
  context: ActorContext,
  gameId: string,
  change: (invitation: Invitation, transaction: Transaction) => Game | Promise<Game>,
): Promise<void> {
  const changed = await changeGame(context, gameId, (game, { transaction }) =>
    change(hostedInvitation(context, game), transaction),
  );
  if (!changed) throw notOpen();
}

export function invite(context: ActorContext, { gameId, inviteeIds }: Input<'invite'>) {
  return changeAsHost(context, gameId, async (game, transaction) => {
    await requireConnected(context, context.uid, inviteeIds, transaction);
    return withInvitees(game, inviteeIds, context.now);
  });
}

export function drop(context: ActorContext, { gameId, guestId }: Input<'drop'>) {
  return changeAsHost(context, gameId, (game) =>
    guestId === game.hostId ? game : withoutGuest(game, guestId),
  );
}

export function choosePartner(context: ActorContext, { gameId, guestId }: Input<'choosePartner'>) {
  return changeAsHost(context, gameId, (game) => withPartner(game, guestId));
}

/** A repeat succeeds. Another value is refused, or its phone would later miss it among the dice. */
function hasAdded(game: Game, uid: string, salt: string): boolean {
  const added = game.salts[uid];
  if (added && added !== salt) throw new Refusal('already-exists', "You're already in this game.");
  return added === salt;
}

export async function join(context: ActorContext, { gameId, salt }: Input<'join'>) {
  const { uid } = context;
  const joined = await changeGame(context, gameId, async (game, { transaction }) => {
    if (hasAdded(game, uid, salt)) return game;
    const invitation = openInvitation(context, game);
    await requireConnected(context, uid, game.hostId, transaction);
    return withJoined(invitation, uid, salt);
  });
  if (!joined) throw notOpen();
}

/** The host's random value comes only now, so that it too follows the publishing of the hash. */
export async function start(context: ActorContext, { gameId, salt }: Input<'start'>) {
  const started = await changeGame(context, gameId, (game) =>
    hasAdded(game, context.uid, salt)
      ? game
      : startGame(hostedInvitation(context, game), salt, context.now),
  );
  if (!started) throw notOpen();
}
