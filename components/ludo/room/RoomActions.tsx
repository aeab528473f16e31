import { Button, Text } from '@/components/ui';
import type { Invitation } from '@/domain/ludo/game';
import { obstacleToStart } from '@/domain/ludo/invitation';
import { useLeaveGame } from '@/hooks/ludo/useLeaveGame';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';

const CANCELLING = {
  title: 'Cancel this game?',
  message: 'Your invites are taken back.',
  confirmLabel: 'Cancel game',
  cancelLabel: 'Keep waiting',
};

/** What the viewer can do about an invite: as an invitee, as a guest who has joined, or as its host. */
export function RoomActions({ game }: { game: Invitation }) {
  const { ludo, uid } = useSession();
  const isHost = uid === game.hostId;
  const enter = useAction(() => (isHost ? ludo.start(game) : ludo.join(game)));
  const { leave, isLeaving } = useLeaveGame(game.id);
  const obstacle = obstacleToStart(game);
  const way = {
    in: { busy: enter.isPending, onPress: () => enter.run() },
    out: { variant: 'plain', size: 'small', busy: isLeaving },
  } as const;

  if (game.pendingIds.includes(uid)) {
    return (
      <>
        <Button label="Join" {...way.in} />
        <Button label="Decline" {...way.out} onPress={() => leave()} />
      </>
    );
  }
  return (
    <>
      <Text role="status" variant="note" tone="muted" className="pb-1 text-center">
        {obstacle ?? (isHost ? 'Everyone is here.' : 'Waiting for the host to start.')}
      </Text>
      {isHost && <Button label="Start game" disabled={obstacle !== null} {...way.in} />}
      <Button
        label={isHost ? 'Cancel game' : 'Leave'}
        {...way.out}
        onPress={() => leave(isHost ? CANCELLING : undefined)}
      />
    </>
  );
}
