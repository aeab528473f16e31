import { usePeople } from '../people/usePerson';
import { useObservable } from '../useObservable';
import { useSession } from '../useSession';
import { useConversation } from './useConversation';

export function useTypingLine(): string | undefined {
  const { id, isGroup } = useConversation();
  const [first, ...others] = usePeople(useObservable(useSession().chat.typing(id)));

  if (!first) return undefined;
  if (!isGroup) return 'typing…';
  return others.length > 0
    ? `${others.length + 1} people are typing…`
    : `${first.displayName} is typing…`;
}
