import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Lock } from '@/domain/futurelock/lock';
import { describeError } from '@/domain/refusal';
import { useSession } from '../useSession';

/** Fetches the content of an opened FutureLock at once, and that of a sealed one when asked to. */
export function useOpening({ id, state }: Lock) {
  const { futureLocks } = useSession();
  const [isUnsealed, setIsUnsealed] = useState(state === 'opened');
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['futurelock', 'content', id],
    queryFn: () => futureLocks.open(id),
    enabled: state === 'opened',
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    content: data,
    error: error && !isFetching ? describeError(error) : null,
    isFetching,
    open: () => void refetch(),
    isUnsealed,
    finishUnsealing: () => setIsUnsealed(true),
  };
}

export type Opening = ReturnType<typeof useOpening>;
