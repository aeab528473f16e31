import { difference } from 'es-toolkit/array/difference';
import { without } from 'es-toolkit/array/without';
import { zip } from 'es-toolkit/array/zip';
import { omit } from 'es-toolkit/object/omit';
import { Refusal } from '../refusal';
import { counted } from '../wording';
import { SEATS } from './board';
import { INVITE_TIME, TURN_TIME, type Invitation, type StartedGame } from './game';
import { openingPlay, type Mode } from './play';

export const MAX_PLAYERS = SEATS.length;
export const MIN_PLAYERS: Record<Mode, number> = { classic: 2, teamUp: MAX_PLAYERS };

const hostsPartner = ({ teams }: Invitation) => teams?.[0]?.playerIds[1];

/** With no partner named, the last guest to fill the table takes the place. */
export function withPartner(game: Invitation, partnerId = hostsPartner(game)): Invitation {
  if (game.mode !== 'teamUp') return game;
  const guests = without(game.playerIds, game.hostId);
  const partners = partnerId && guests.includes(partnerId) ? [partnerId] : guests.slice(2);
  const teams = [[game.hostId, ...partners], difference(guests, partners)];
  return { ...game, teams: teams.map((playerIds) => ({ playerIds })) };
}

/** A table with only its host at it. */
export function emptyTable(
  basics: Pick<Invitation, 'id' | 'mode' | 'hostId' | 'seedHash'>,
  now: number,
): Invitation {
  return {
    ...basics,
    state: 'inviting',
    playerIds: [basics.hostId],
    pendingIds: [],
    declinedIds: [],
    teams: null,
    salts: {},
    deadline: now + INVITE_TIME,
  };
}

export function withInvitees(game: Invitation, uids: string[], now: number): Invitation {
  const added = difference(uids, game.playerIds);
  if (added.length === 0) return game;
  if (game.playerIds.length + added.length > MAX_PLAYERS) {
    throw new Refusal('failed-precondition', `A game has at most ${MAX_PLAYERS} players.`);
  }
  return withPartner({
    ...game,
    playerIds: [...game.playerIds, ...added],
    pendingIds: [...game.pendingIds, ...added],
    declinedIds: [],
    deadline: now + INVITE_TIME,
  });
}

export function withoutGuest(game: Invitation, uid: string): Invitation {
  return withPartner({
    ...game,
    playerIds: without(game.playerIds, uid),
    pendingIds: without(game.pendingIds, uid),
    salts: omit(game.salts, [uid]),
  });
}

export function withJoined(game: Invitation, uid: string, salt: string): Invitation {
  return {
    ...game,
    pendingIds: without(game.pendingIds, uid),
    salts: { ...game.salts, [uid]: salt },
  };
}

/** Why the game cannot start yet, or null if it can. */
export function obstacleToStart({ mode, playerIds, pendingIds }: Invitation): string | null {
  const missing = MIN_PLAYERS[mode] - playerIds.length;
  if (missing > 0) return `This game needs ${counted(missing, 'more player')}.`;
  return pendingIds.length > 0 ? 'Waiting for everyone to join.' : null;
}

/** The host rolls first, and teams take turns, which seats partners opposite. */
function turnOrder({ teams, playerIds }: Invitation): string[] {
  return teams ? zip(...teams.map((team) => team.playerIds)).flat() : playerIds;
}

export function startGame(game: Invitation, hostSalt: string, now: number): StartedGame {
  const obstacle = obstacleToStart(game);
  if (obstacle) throw new Refusal('failed-precondition', obstacle);
  const { pendingIds, declinedIds, ...basics } = withJoined(game, game.hostId, hostSalt);
  return {
    ...basics,
    ...openingPlay({ mode: game.mode, playerIds: turnOrder(game) }),
    moveLog: [],
    seed: null,
    rematchId: null,
    deadline: now + TURN_TIME,
  };
}
