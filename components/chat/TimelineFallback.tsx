import type { PropsWithChildren } from 'react';
import { ErrorState, Spinner } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import type { Timeline } from '@/features/chat/types';
import { useObservable } from '@/hooks/useObservable';

/** Says why a timeline shows nothing. The children are drawn when it is truly empty. */
export function TimelineFallback({
  timeline,
  children,
}: PropsWithChildren<{ timeline: Timeline }>) {
  const { isLoading, error } = useObservable(timeline);

  if (error) return <ErrorState message={describeError(error)} onRetry={timeline.loadOlder} />;
  return isLoading ? <Spinner className="flex-1" /> : children;
}
