import { fastForward } from '@/dev/ludo/autoplay';
import { hashSeed } from '@/domain/ludo/dice';
import { fromStored } from '@/domain/ludo/game';
import { distinctMoves, legalMoves } from '@/domain/ludo/moves';
import { games, seeds } from '@/functions/src/ludo/documents';
import { join, start } from '@/functions/src/ludo/invites';
import { createGame } from '@/functions/src/ludo/newGames';
import { db, serverContext } from './admin';
import { randomId } from './client';
import { createMember } from './members';
import { connect } from './people';

const NAMES = ['Ana Silva', 'Ben Okafor', 'Cleo Marsh', 'Dev Patel'];

export const as = async ({ uid }) => ({ ...(await serverContext()), uid });

/** Members who are all connected with the first. */
export async function createPlayers(count: number) {
  const players = await Promise.all(
    NAMES.slice(0, count).map((displayName) => createMember({ displayName })),
  );
  for (const guest of players.slice(1)) await connect(players[0], guest);
  return players;
}

export async function storedGame(gameId: string) {
  const stored = (await games(db).doc(gameId).get()).data();
  return stored && fromStored(stored);
}

export async function inviteTo(mode, [host, ...guests]) {
  const gameId = randomId();
  const inviteeIds = guests.map(({ uid }) => uid);
  await createGame(await as(host), { gameId, mode, inviteeIds, partnerId: inviteeIds[1] });
  return gameId;
}

/** A running game, seated in the order given, whose dice are the same in every run. */
export async function startedGame(mode, players, seed = 'a fixed seed') {
  const gameId = await inviteTo(mode, players);
  await seeds(db).doc(gameId).set({ seed });
  await games(db)
    .doc(gameId)
    .update({ seedHash: hashSeed(seed) });
  const salt = '0'.repeat(32);
  for (const guest of players.slice(1)) await join(await as(guest), { gameId, salt });
  await start(await as(players[0]), { gameId, salt });
  return gameId;
}

export async function playUntil(gameId: string, until?) {
  return fastForward(await serverContext(), gameId, until);
}

/** How many different moves the player of this step had. With more than one, they must pick. */
export const choicesAt = ({ before }) => distinctMoves(legalMoves(before)).length;
