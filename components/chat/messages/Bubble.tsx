import { Pressable } from 'react-native';
import { cn, Text } from '@/components/ui';
import { textOf } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import type { TimelineRow } from '@/hooks/chat/rows';
import { useConversation } from '@/hooks/chat/useConversation';
import { isVisual } from '@/hooks/chat/useViewer';
import { ALBUM_WIDTH } from './Album';
import { BubbleContent } from './BubbleContent';
import { BubbleLabels } from './BubbleLabels';
import { isFewEmoji } from './textShape';

const grounds = {
  own: 'max-w-[78%] bg-primary',
  other: 'max-w-[78%] bg-tint',
  poll: 'w-72 max-w-full border border-line bg-card',
  deleted: 'border border-dashed border-line-strong',
  bare: 'p-0',
};

function groundOf({ content }: Message, isOwn: boolean, hasLabels: boolean): keyof typeof grounds {
  if (content.kind === 'poll' || content.kind === 'deleted') return content.kind;
  if (content.kind === 'text' && !hasLabels && isFewEmoji(content.text)) return 'bare';
  return isOwn ? 'own' : 'other';
}

export function Bubble({ messages, isOwn }: Pick<TimelineRow, 'messages'> & { isOwn: boolean }) {
  const { sheet } = useConversation();
  const [message] = messages;
  const { content, quote } = message;
  const hasLabels =
    content.kind !== 'deleted' && Boolean(quote ?? content.replyToStatus ?? content.isForwarded);
  const ground = groundOf(message, isOwn, hasLabels);
  const openOptions = () => sheet.set({ kind: 'message', message });

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={350}
      className={cn(
        'rounded-bubble p-1',
        isOwn ? 'rounded-br-tail' : 'rounded-tl-tail',
        grounds[ground],
        isVisual(message) && 'max-w-full',
      )}
      style={isVisual(message) ? { width: ALBUM_WIDTH + 8 } : undefined}
      onLongPress={openOptions}
    >
      {hasLabels && <BubbleLabels message={message} isOnPrimary={ground === 'own'} />}
      {ground === 'bare' ? (
        <Text className="px-1 text-[40px] leading-[52px]">{textOf(content)}</Text>
      ) : (
        <BubbleContent messages={messages} isOwn={isOwn} onLongPress={openOptions} />
      )}
    </Pressable>
  );
}
