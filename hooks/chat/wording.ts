import type { GroupLine } from '@/domain/chat/content';
import { listNames } from '@/domain/wording';

/** A null name is the reader's own. */
export function describeGroupLine(
  line: GroupLine,
  actorName: string | null,
  targetNames: (string | null)[],
): string {
  const actor = actorName ?? 'You';
  const targets = listNames(
    targetNames.map((name) => name ?? 'you'),
    line.targetIds.length,
  );

  switch (line.event) {
    case 'created':
      return `${actor} created the group “${line.name}”`;
    case 'renamed':
      return `${actor} renamed the group to “${line.name}”`;
    case 'photoChanged':
      return `${actor} changed the group photo`;
    case 'added':
      return `${actor} added ${targets}`;
    case 'removed':
      return `${actor} removed ${targets}`;
    case 'left':
      return `${actor} left`;
    case 'promoted':
      return `${actor} made ${targets} an admin`;
    case 'succeeded':
      return targetNames[0] ? `${targets} is now an admin` : 'You are now an admin';
  }
}
