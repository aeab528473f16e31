import { usePerson } from '../people/usePerson';
import { useSession } from '../useSession';

export function useSenderName(senderId: string): string {
  const { uid } = useSession();
  const { displayName } = usePerson(senderId);
  return senderId === uid ? 'You' : displayName;
}
