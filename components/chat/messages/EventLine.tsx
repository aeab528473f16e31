import { CallLine } from '@/components/call/CallLine';
import { Text } from '@/components/ui';
import type { GroupLine } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import { useChatField } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { useGroupLine } from '@/hooks/chat/useGroupLine';

function GroupEvent({ line, actorId }: { line: GroupLine; actorId: string }) {
  return (
    <Text variant="caption" tone="muted" className="px-8 pb-3 pt-1 text-center">
      {useGroupLine(line, actorId)}
    </Text>
  );
}

/** What the server has noted in a chat: a call, or a change to the group. */
export function EventLine({ message }: { message: Message }) {
  const { id, sheet } = useConversation();
  const peerId = useChatField(id, 'peerId');
  const { content, senderId, sentAt } = message;

  if (content.kind === 'group') return <GroupEvent line={content} actorId={senderId} />;
  if (content.kind !== 'call' || !peerId) return null;
  return (
    <CallLine
      line={content}
      callerId={senderId}
      peerId={peerId}
      sentAt={sentAt}
      onLongPress={() => sheet.set({ kind: 'message', message })}
    />
  );
}
