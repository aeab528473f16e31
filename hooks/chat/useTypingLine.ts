import { createObservable } from '@/utils/observable';
import { usePeople } from '../people/usePerson';
import { useIsPastFirstFrame } from '../useIsPastFirstFrame';
import { useObservable } from '../useObservable';
import { useSession } from '../useSession';
import { useConversation } from './useConversation';

const NOBODY = createObservable<string[]>([]);

export function useTypingLine(): string | undefined {
  const { id, isGroup } = useConversation();
  const { chat } = useSession();
  const typists = useIsPastFirstFrame() ? chat.typing(id) : NOBODY;
  const [first, ...others] = usePeople(useObservable(typists));

  if (!first) return undefined;
  if (!isGroup) return 'typing…';
  return others.length > 0
    ? `${others.length + 1} people are typing…`
    : `${first.displayName} is typing…`;
}
