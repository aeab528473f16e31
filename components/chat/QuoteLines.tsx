import { View } from 'react-native';
import { cn, Text } from '@/components/ui';
import type { Content } from '@/domain/chat/content';
import type { Quote } from '@/domain/chat/message';
import { selectIsBlocked } from '@/features/people/slice';
import { useConversation } from '@/hooks/chat/useConversation';
import { useSenderName } from '@/hooks/chat/useSenderName';
import { useLiveState } from '@/hooks/useLiveState';
import { ContentPreview, FOLDED_TEXT } from './ContentPreview';

const UNAVAILABLE: Content = { kind: 'text', text: 'Message not available' };
const FOLDED: Content = { kind: 'text', text: FOLDED_TEXT };

interface Props {
  quote: Quote;
  /** In place of the sender's name. */
  title?: string;
  isOnPrimary?: boolean;
}

export function QuoteLines({ quote, title, isOnPrimary }: Props) {
  const { isGroup } = useConversation();
  const senderName = useSenderName(quote.senderId);
  const isFolded = useLiveState((state) => isGroup && selectIsBlocked(state, quote.senderId));

  return (
    <View className="flex-row gap-2">
      <View className={cn('w-[3px] rounded-full', isOnPrimary ? 'bg-on-primary' : 'bg-glow')} />
      <View className="shrink">
        <Text
          variant="caption"
          tone={isOnPrimary ? 'onPrimary' : 'accent'}
          numberOfLines={1}
          className="text-left font-semibold"
        >
          {title ?? senderName}
        </Text>
        <ContentPreview
          content={isFolded ? FOLDED : (quote.content ?? UNAVAILABLE)}
          tone={isOnPrimary ? 'onPrimary' : 'muted'}
        />
      </View>
    </View>
  );
}
