import Handshake from 'lucide-react-native/icons/handshake';
import X from 'lucide-react-native/icons/x';
import { PersonRow } from '@/components/people/PersonRow';
import { IconButton, Text } from '@/components/ui';
import { ludoApi } from '@/domain/ludo/api';
import type { Invitation } from '@/domain/ludo/game';
import { usePerson } from '@/hooks/people/usePerson';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';

interface Props {
  game: Invitation;
  uid: string;
}

function HostActions({ game, uid }: Props) {
  const { call } = useSession();
  const { displayName } = usePerson(uid);
  const guest = { gameId: game.id, guestId: uid };
  const pair = useAction(() => call(ludoApi.choosePartner, guest));
  const drop = useAction(() => call(ludoApi.drop, guest));
  const isOpponent = game.teams?.[1]?.playerIds.includes(uid);

  return (
    <>
      {isOpponent && (
        <IconButton
          icon={Handshake}
          label={`Team up with ${displayName}`}
          variant="soft"
          busy={pair.isPending}
          onPress={() => pair.run()}
        />
      )}
      <IconButton
        icon={X}
        label={`Remove ${displayName}`}
        variant="neutral"
        busy={drop.isPending}
        onPress={() => drop.run()}
      />
    </>
  );
}

export function SeatRow({ game, uid }: Props) {
  const viewerId = useSession().uid;
  const isHost = uid === game.hostId;
  const isPending = game.pendingIds.includes(uid);

  return (
    <PersonRow
      uid={uid}
      subtitle={
        <Text
          variant="caption"
          tone={isPending ? 'muted' : 'success'}
          className="text-left font-medium"
        >
          {isPending ? 'Invited' : isHost ? 'Host' : 'Joined'}
        </Text>
      }
      actions={viewerId === game.hostId && !isHost && <HostActions game={game} uid={uid} />}
    />
  );
}
