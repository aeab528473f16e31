import { skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '../useSession';

export function useStatusContent(id: string | undefined) {
  const { status } = useSession();
  const { data, error, refetch } = useQuery({
    queryKey: ['status', id],
    queryFn: id ? () => status.fetch(id) : skipToken,
    staleTime: Infinity,
  });
  return { content: data, error, retry: refetch };
}
