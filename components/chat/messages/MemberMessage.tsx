import { View } from 'react-native';
import { cn } from '@/components/ui';
import type { TimelineRow } from '@/hooks/chat/rows';
import { useConversation } from '@/hooks/chat/useConversation';
import { useSelected } from '@/hooks/useSelected';
import { useSession } from '@/hooks/useSession';
import { Bubble } from './Bubble';
import { FailedActions } from './FailedActions';
import { ReactionsPill } from './ReactionsPill';
import { SenderTag } from './SenderTag';
import { Stamp } from './Stamp';
import { Swipeable } from './SwipeToReply';

export function MemberMessage({ row: { messages, startsRun } }: { row: TimelineRow }) {
  const { isGroup, highlightedId } = useConversation();
  const [message] = messages;
  const isOwn = message.senderId === useSession().uid;
  const hasSender = isGroup && !isOwn;
  const isHighlighted = useSelected(highlightedId, (lit) => messages.some(({ id }) => id === lit));

  return (
    <Swipeable message={message}>
      <View
        role="article"
        className={cn(
          'px-4 pb-1.5',
          isOwn ? 'items-end' : 'items-start',
          hasSender && 'pl-12',
          startsRun && 'pt-1.5',
          isHighlighted && 'bg-glow/20',
        )}
      >
        {hasSender && startsRun && <SenderTag uid={message.senderId} />}
        <Bubble messages={messages} isOwn={isOwn} />
        {message.reactions.length > 0 && <ReactionsPill message={message} />}
        {message.state === 'failed' ? (
          <FailedActions message={message} />
        ) : (
          <Stamp message={messages.at(-1) ?? message} isOwn={isOwn} />
        )}
      </View>
    </Swipeable>
  );
}
