import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { FileKind, Showable } from '@/domain/media/types';
import { describeError, toRefusal } from '@/domain/refusal';
import { MINUTE, SECOND } from '@/domain/time';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

/** Well within the hour for which the store's addresses hold. */
const FRESH_FOR = 30 * MINUTE;
const LONGEST_WAIT = 30 * SECOND;

/** Where to draw or play a file from or, with `stillOf`, a stored video's first frame. */
export function useMediaUri(
  file: Showable<{ kind: FileKind }> | null,
  find: 'locate' | 'stillOf' = 'locate',
) {
  const { media } = useSession();
  const isOnline = useIsOnline();
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const stored = file && !('uri' in file) ? file : null;

  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: ['media', find, stored?.mediaKey],
    queryFn: stored ? () => media[find](stored) : skipToken,
    staleTime: FRESH_FOR,
    refetchInterval: ({ state }) =>
      isOnline &&
      state.error !== null &&
      toRefusal(state.error).code === 'unavailable' &&
      Math.min(state.errorUpdateCount ** 2 * SECOND, LONGEST_WAIT),
  });

  const uri = file && 'uri' in file ? file.uri : data;
  const attempt = `${uri} ${dataUpdatedAt}`;
  const isBroken = attempt === failedAttempt;
  return {
    uri: isBroken ? undefined : uri,
    error:
      error && (isBroken || !uri)
        ? describeError(error)
        : isBroken
          ? "This file can't be opened."
          : null,
    retry: () => (stored ? void refetch() : setFailedAttempt(undefined)),
    /** For an image or a player that could not load the URI. */
    markBroken: () => setFailedAttempt(attempt),
  };
}
