import { useState } from 'react';
import { legalMoves } from '@/domain/ludo/moves';
import { askedOf, type Playing, type Table } from '@/features/ludo/table';
import { useAttempt } from '../useAttempt';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** What the viewer can do at the table right now. */
export function useTurn(table: Table, playing: Playing) {
  const { uid } = useSession();
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const [rolledAt, setRolledAt] = useState<number>();

  const { game, scene } = playing;
  const asked = isOnline ? askedOf(uid, playing) : null;
  const isRollSent = asked === 'roll' && rolledAt === game.stateNumber;

  function roll() {
    setRolledAt(game.stateNumber);
    const rolling = table.roll();
    rolling.catch(() => setRolledAt(undefined));
    attempt(rolling);
  }

  return {
    canRoll: asked === 'roll' && !isRollSent,
    isRolling: isRollSent || (scene.phase === 'acting' && scene.step?.event.kind === 'roll'),
    moves: asked === 'move' ? legalMoves(game) : [],
    roll,
    move: (token: number) => attempt(table.move(token)),
  };
}

export type Turn = ReturnType<typeof useTurn>;
