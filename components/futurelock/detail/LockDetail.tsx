import type { Lock } from '@/domain/futurelock/lock';
import { useOpening } from '@/hooks/futurelock/useOpening';
import { OpenedView } from './OpenedView';
import { SealedView } from './SealedView';

export function LockDetail({ lock }: { lock: Lock }) {
  const opening = useOpening(lock);
  return opening.isUnsealed ? (
    <OpenedView lock={lock} opening={opening} />
  ) : (
    <SealedView lock={lock} opening={opening} />
  );
}
