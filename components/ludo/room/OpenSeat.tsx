import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { ConnectionPicker } from '@/components/people/ConnectionPicker';
import { Button, Sheet } from '@/components/ui';
import { ludoApi } from '@/domain/ludo/api';
import type { Invitation } from '@/domain/ludo/game';
import { MAX_PLAYERS } from '@/domain/ludo/invitation';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';

export function OpenSeat({ game }: { game: Invitation }) {
  const { call } = useSession();
  const [isPicking, setIsPicking] = useState(false);
  const invite = useAction((uid: string) =>
    call(ludoApi.invite, { gameId: game.id, inviteeIds: [uid] }),
  );

  function pick(uid: string) {
    setIsPicking(false);
    invite.run(uid);
  }

  return (
    <>
      {game.playerIds.length < MAX_PLAYERS && (
        <Button
          label="Invite someone"
          icon={UserRoundPlus}
          variant="soft"
          className="mx-4 mb-2.5"
          busy={invite.isPending}
          onPress={() => setIsPicking(true)}
        />
      )}
      <Sheet fill visible={isPicking} title="Invite someone" onClose={() => setIsPicking(false)}>
        <ConnectionPicker exclude={game.playerIds} onPick={pick} />
      </Sheet>
    </>
  );
}
