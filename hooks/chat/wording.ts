import type { GroupLine } from '@/domain/chat/content';

/** "Ana", "Ana and Ben", "Ana, Ben and 4 others". Hermes has no `Intl.ListFormat`. */
export function listNames(names: string[], total = names.length): string {
  const others = total - names.length;
  const parts = others > 0 ? [...names, counted(others, 'other')] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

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
