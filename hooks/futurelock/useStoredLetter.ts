import { useQuery } from '@tanstack/react-query';
import { hasContent, type Letter } from '@/domain/futurelock/letter';
import { useSession } from '../useSession';

/** What the composer starts from. A draft that has been begun keeps its own recipient. */
export function useStoredLetter(suggestedId?: string) {
  const { futureLocks } = useSession();
  return useQuery({
    queryKey: ['futurelock', 'draft', suggestedId],
    async queryFn(): Promise<Letter> {
      const { id, revision, ...letter } = await futureLocks.drafts.read();
      return suggestedId && !hasContent(letter) ? { ...letter, recipientId: suggestedId } : letter;
    },
    gcTime: 0,
  });
}
