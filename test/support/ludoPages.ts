import { legalMoves } from '@/domain/ludo/moves';
import { describePlayer } from '@/domain/ludo/narration';
import { applyEvent } from '@/domain/ludo/rules';
import { choicesAt, playUntil } from './ludo';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const openLobby = (page) => page.getByRole('tab', { name: 'Ludo' }).click();

/** Opens the game whose row in the lobby says this. */
export async function openGame(page, row: RegExp) {
  await openLobby(page);
  await page.getByRole('button', { name: row }).click();
}

/** Plays on until the next roll allows a wanted move, and gives that roll with the move. */
export async function playUntilRollFor(gameId, isWanted) {
  const wantedAfter = ({ after }) => legalMoves(after).find((move) => isWanted(move, after));
  const step = await playUntil(gameId, wantedAfter);
  return {
    uid: step.event.uid,
    play: step.before,
    move: wantedAfter(step),
    isForced: choicesAt({ before: step.after }) === 1,
  };
}

export const wins = ({ token }, play) =>
  applyEvent(play, { kind: 'move', uid: play.turnUserId, token }).state === 'finished';

/** Rolls once the board has caught up with the server. */
export async function roll(page, { uid, play }) {
  for (const player of play.playerIds) {
    await page
      .getByRole('button', { name: describePlayer({ uid }, play, player) })
      .first()
      .waitFor();
  }
  await button(page, 'Roll').click();
}

export async function rollAndMove(page, { move, isForced, ...turn }) {
  await roll(page, turn);
  if (!isForced) await button(page, `Token ${move.token + 1}`).click();
}
