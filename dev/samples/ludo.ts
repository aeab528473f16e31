import { randomBytes } from 'node:crypto';
import type { Mode } from '@/domain/ludo/play';
import type { Context } from '@/functions/src/core/server';
import { join, start } from '@/functions/src/ludo/invites';
import { createGame } from '@/functions/src/ludo/newGames';
import { fastForward } from '../ludo/autoplay';

const randomId = () => randomBytes(16).toString('hex');

/** Two results whose dice can be checked, and an invite. A running game would only time out. */
export async function sampleLudo(context: Context, uid: string, friendIds: string[]) {
  async function invite(hostId: string, mode: Mode, inviteeIds: string[]) {
    const gameId = randomId();
    await createGame({ ...context, uid: hostId }, { gameId, mode, inviteeIds });
    return gameId;
  }

  async function play(mode: Mode, guestIds: string[]) {
    const gameId = await invite(uid, mode, guestIds);
    for (const guestId of guestIds)
      await join({ ...context, uid: guestId }, { gameId, salt: randomId() });
    await start({ ...context, uid }, { gameId, salt: randomId() });
    await fastForward(context, gameId);
  }

  await play('teamUp', friendIds);
  await play('classic', friendIds.slice(0, 1));
  for (const friendId of friendIds.slice(0, 1)) await invite(friendId, 'classic', [uid]);
}
