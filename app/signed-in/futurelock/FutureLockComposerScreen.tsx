import { LetterForm } from '@/components/futurelock/composer/LetterForm';
import { ErrorState, Screen, ScreenHeader } from '@/components/ui';
import { describeError } from '@/domain/refusal';
import { useStoredLetter } from '@/hooks/futurelock/useStoredLetter';
import type { ScreenProps } from '@/types/routes';

export function FutureLockComposerScreen({ route }: ScreenProps<'FutureLockComposer'>) {
  const suggestedId = route.params?.recipientId;
  const { data, error, refetch } = useStoredLetter(suggestedId);
  if (data) return <LetterForm stored={data} suggestedId={suggestedId} />;
  return (
    <Screen>
      <ScreenHeader close title="New FutureLock" />
      {error && <ErrorState message={describeError(error)} onRetry={refetch} />}
    </Screen>
  );
}
