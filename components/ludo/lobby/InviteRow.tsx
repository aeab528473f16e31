import X from 'lucide-react-native/icons/x';
import { PersonRow } from '@/components/people/PersonRow';
import { Button, IconButton } from '@/components/ui';
import { ludoApi } from '@/domain/ludo/api';
import type { Invitation } from '@/domain/ludo/game';
import { MODE_NAMES } from '@/domain/ludo/play';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';

export function InviteRow({ game }: { game: Invitation }) {
  const { call, ludo } = useSession();
  const navigation = useAppNavigation();
  const open = () => navigation.navigate('LudoGame', { gameId: game.id });
  const join = useAction(() => ludo.join(game).then(open));
  const decline = useAction(() => call(ludoApi.leave, { gameId: game.id }));

  return (
    <PersonRow
      uid={game.hostId}
      subtitle={`${MODE_NAMES[game.mode]} · ${game.playerIds.length} players`}
      onPress={open}
      actions={
        <>
          <IconButton
            icon={X}
            label="Decline"
            variant="neutral"
            busy={decline.isPending}
            onPress={() => decline.run()}
          />
          <Button label="Join" size="small" busy={join.isPending} onPress={() => join.run()} />
        </>
      }
    />
  );
}
