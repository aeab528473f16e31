import type { StartedGame } from '@/domain/ludo/game';
import { selectLiveGame } from '@/features/ludo/slice';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useLiveState } from '../useLiveState';
import { useToast } from '../useOverlays';
import { useSession } from '../useSession';

export function useRematch(game: StartedGame) {
  const { ludo, uid } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const isOffered = useLiveState((state) => Boolean(selectLiveGame(state, game.rematchId)));

  const action = useAction(async () => {
    const { id, hostId, playerIds } = await ludo.rematch(game.id);
    const isShort = !isOffered && hostId === uid && playerIds.length < game.playerIds.length;
    if (isShort) toast('Only your connections were invited.');
    if (navigation.isFocused()) navigation.replace('LudoGame', { gameId: id });
  });

  return { ...action, isOffered };
}
