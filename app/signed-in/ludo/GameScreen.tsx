import Dices from 'lucide-react-native/icons/dices';
import { GameTable } from '@/components/ludo/game/GameTable';
import { WaitingRoom } from '@/components/ludo/room/WaitingRoom';
import { EmptyState, OfflineState, Screen, ScreenHeader, Spinner } from '@/components/ui';
import { useTable } from '@/hooks/ludo/useTable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/types/routes';

function Game({ gameId }: { gameId: string }) {
  const navigation = useAppNavigation();
  const { table, state } = useTable(gameId);
  const isOnline = useIsOnline();

  return (
    <Screen>
      {state.kind === 'playing' && <GameTable table={table} playing={state} />}
      {state.kind === 'inviting' && <WaitingRoom game={state.game} />}
      {(state.kind === 'loading' || state.kind === 'gone') && <ScreenHeader title="Ludo" />}
      {state.kind === 'loading' && (isOnline ? <Spinner className="py-14" /> : <OfflineState />)}
      {state.kind === 'gone' && (
        <EmptyState
          icon={Dices}
          title="This game is no longer open."
          message="It was cancelled, its invite ran out, or you aren't in it."
          action={{ label: 'New game', onPress: () => navigation.replace('NewLudoGame') }}
        />
      )}
    </Screen>
  );
}

export function GameScreen({ route: { params } }: ScreenProps<'LudoGame'>) {
  // A link to another game reuses the screen that is up.
  return <Game key={params.gameId} gameId={params.gameId} />;
}
