import Forward from 'lucide-react-native/icons/forward';
import { View } from 'react-native';
import { StatusQuote } from '@/components/status/StatusQuote';
import { cn, Icon, Text, Touchable } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useConversation } from '@/hooks/chat/useConversation';
import { useJump } from '@/hooks/chat/useJump';
import { QuoteLines } from '../QuoteLines';

/** What stands above a message's content: where it came from, and what it answers. */
export function BubbleLabels({ message, isOnPrimary }: { message: Message; isOnPrimary: boolean }) {
  const { sheet } = useConversation();
  const jump = useJump();
  const { content, quote } = message;
  const tone = isOnPrimary ? 'onPrimary' : 'muted';

  return (
    <>
      {content.isForwarded && (
        <View className="flex-row items-center gap-1 px-3 pb-0.5 pt-1.5">
          <Icon icon={Forward} tone={tone} size={14} />
          <Text variant="micro" tone={tone} className="italic">
            Forwarded
          </Text>
        </View>
      )}
      {content.replyToStatus && (
        <StatusQuote status={content.replyToStatus} isOwnReply={isOnPrimary} />
      )}
      {quote && (
        <Touchable
          accessibilityHint="Goes to the original message"
          className={cn(
            'm-1 min-w-36 rounded-card px-2.5 py-2',
            isOnPrimary ? 'bg-scrim/20' : 'bg-card',
          )}
          onPress={() => jump.toMessage(quote.id)}
          onLongPress={() => sheet.set({ kind: 'message', message })}
        >
          <QuoteLines quote={quote} isOnPrimary={isOnPrimary} />
        </Touchable>
      )}
    </>
  );
}
