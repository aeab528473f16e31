import MailX from 'lucide-react-native/icons/mail-x';
import { EmptyState, OfflineState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { selectKnowsLocks } from '@/features/futurelock/slice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveState } from '@/hooks/useLiveState';

/** For a link to a FutureLock that the list does not hold, or not yet. */
export function MissingLock() {
  const isOnline = useIsOnline();
  const whenOnline = useLiveState(selectKnowsLocks) ? (
    <EmptyState icon={MailX} title="This FutureLock isn't available." />
  ) : (
    <Skeleton className="mt-24 size-64 self-center rounded-full" />
  );
  return (
    <Screen>
      <ScreenHeader title="FutureLock" />
      {isOnline ? whenOnline : <OfflineState />}
    </Screen>
  );
}
