import { isNoteToSelf, type Lock } from '@/domain/futurelock/lock';
import { usePerson } from '../people/usePerson';
import { useSession } from '../useSession';

export const FUTURE_ME = 'Future me';

export function useRecipientName(recipientId: string): string {
  const { uid } = useSession();
  const { displayName } = usePerson(recipientId);
  return recipientId === uid ? FUTURE_ME : displayName;
}

/** Whoever is at the other end, and the line that names them: "From Ana" or "To Ben". */
export function useCorrespondent(lock: Lock) {
  const isOwn = lock.senderId === useSession().uid;
  const uid = isOwn ? lock.recipientId : lock.senderId;
  const name = useRecipientName(uid);
  const hasComeBack = isNoteToSelf(lock) && lock.state !== 'locked';
  return { uid, line: hasComeBack ? 'From your past self' : `${isOwn ? 'To' : 'From'} ${name}` };
}
