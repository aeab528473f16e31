import { LockDetail } from '@/components/futurelock/detail/LockDetail';
import { MissingLock } from '@/components/futurelock/detail/MissingLock';
import { useShownLock } from '@/hooks/futurelock/useLocks';
import type { ScreenProps } from '@/types/routes';

export function FutureLockDetailScreen({ route }: ScreenProps<'FutureLockDetail'>) {
  const lock = useShownLock(route.params.lockId);
  return lock ? <LockDetail key={lock.id} lock={lock} /> : <MissingLock />;
}
