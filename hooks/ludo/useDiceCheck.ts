import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

export function useDiceCheck(gameId: string) {
  const { ludo } = useSession();
  return useQuery({
    queryKey: ['ludo', 'dice', gameId],
    queryFn: () => ludo.checkDice(gameId),
    enabled: useIsOnline(),
  });
}
