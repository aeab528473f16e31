import { DiceReport } from '@/components/ludo/dice/DiceReport';
import { ErrorState, FormScreen, OfflineState, ScreenHeader, Spinner } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { useDiceCheck } from '@/hooks/ludo/useDiceCheck';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/types/routes';

function Content({ gameId }: { gameId: string }) {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useDiceCheck(gameId);

  if (data) return <DiceReport {...data} />;
  if (!isOnline) return <OfflineState />;
  if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />;
  return <Spinner label="Checking the dice" className="py-14" />;
}

export function DiceScreen({ route }: ScreenProps<'LudoDice'>) {
  return (
    <FormScreen header={<ScreenHeader title="Check the dice" />}>
      <Content gameId={route.params.gameId} />
    </FormScreen>
  );
}
