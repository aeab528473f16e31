import type { Game } from '@/domain/ludo/game';
import type { Context } from '../core/server';

/** A running game has one timer, which sets itself again for the deadline that it finds. A move sets none. */
export async function setTimer({ timers }: Context, game: Game | null): Promise<void> {
  if (game?.state === 'active')
    await timers.schedule({ area: 'ludo', id: game.id, at: game.deadline });
}
