import { union } from 'es-toolkit/array/union';
import type { GroupLine } from '@/domain/chat/content';
import { usePeople } from '../people/usePerson';
import { useSession } from '../useSession';
import { describeGroupLine } from './wording';

const MOST_NAMED = 3;

export function useGroupLine(line: GroupLine, actorId: string): string {
  const { uid } = useSession();
  const named = line.targetIds.includes(uid) ? union([uid], line.targetIds) : line.targetIds;
  const [actor = null, ...targets] = usePeople([actorId, ...named.slice(0, MOST_NAMED)]).map(
    (person) => (person.uid === uid ? null : person.displayName),
  );
  return describeGroupLine(line, actor, targets);
}
