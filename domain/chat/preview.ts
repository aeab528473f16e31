import type { CallLine, Content } from './content';

function describeCall({ callKind, outcome }: CallLine): string {
  if (outcome === 'missed') return `Missed ${callKind} call`;
  return callKind === 'video' ? 'Video call' : 'Voice call';
}

function describe(content: Content): string {
  switch (content.kind) {
    case 'text':
      return content.text;
    case 'photo':
      return content.text || 'Photo';
    case 'video':
      return content.text || 'Video';
    case 'voice':
      return 'Voice note';
    case 'poll':
      return `Poll: ${content.text}`;
    case 'call':
      return describeCall(content);
    case 'group':
      return 'Group updated';
    case 'deleted':
      return 'Message deleted';
  }
}

/** A message on one line, for the list, a quote or a notice. */
export function previewOf(content: Content): string {
  return describe(content).replace(/\s+/g, ' ');
}
