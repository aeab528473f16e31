import { View } from 'react-native';
import { cn } from '@/components/ui';
import type { TimelineRow } from '@/hooks/chat/rows';
import { useConversation } from '@/hooks/chat/useConversation';
import { useSelected } from '@/hooks/useSelected';
import { useSession } from '@/hooks/useSession';
import { Bubble } from './Bubble';
import { FailedActions } from './FailedActions';
import { Highlight } from './Highlight';
import { ReactionsPill } from './ReactionsPill';
import { SenderTag } from './SenderTag';
import { Stamp } from './Stamp';
import { SwipeToReply } from './SwipeToReply';

export function MemberMessage({ row: { messages, startsRun } }: { row: TimelineRow }) {
  const { isGroup, destination } = useConversation();
  const [message] = messages;
  const isOwn = message.senderId === useSession().uid;
  const hasSender = isGroup && !isOwn;
  const arrival = useSelected(destination, (wanted) =>
    messages.some(({ id }) => id === wanted?.messageId) ? wanted : null,
  );

  return (
    <SwipeToReply message={message}>
      {arrival && <Highlight cause={arrival} />}
      <View
        role="article"
        className={cn(
          'px-4 pb-1.5',
          isOwn ? 'items-end' : 'items-start',
          hasSender && 'pl-12',
          startsRun && 'pt-1.5',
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
    </SwipeToReply>
  );
}
