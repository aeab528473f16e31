import type { Audience } from '@/domain/ludo/narration';
import { usePeople } from '../people/usePerson';
import { useSession } from '../useSession';

const firstWord = (name: string) => name.replace(/\s.*/s, '');

/** Calls each player by their first name, unless two at the table share it. */
export function useAudience(playerIds: string[]): Audience {
  const { uid } = useSession();
  const people = usePeople(playerIds);
  const firstNames = people.map(({ displayName }) => firstWord(displayName));

  function nameOf(playerId: string) {
    const { displayName = '', isDeleted } = people[playerIds.indexOf(playerId)] ?? {};
    const firstName = firstWord(displayName);
    const isShared = firstNames.indexOf(firstName) !== firstNames.lastIndexOf(firstName);
    return isDeleted || isShared ? displayName : firstName;
  }

  return { uid, nameOf };
}
