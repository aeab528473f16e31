import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Forward from 'lucide-react-native/icons/forward';
import { View } from 'react-native';
import { cn, Icon, Text, Touchable, type Tone } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useConversation } from '@/hooks/chat/useConversation';
import { useJump } from '@/hooks/chat/useJump';
import { QuoteLines } from '../QuoteLines';

function Label({ icon, text, tone }: { icon: LucideIcon; text: string; tone: Tone }) {
  return (
    <View className="flex-row items-center gap-1 px-3 pb-0.5 pt-1.5">
      <Icon icon={icon} tone={tone} size={14} />
      <Text variant="micro" tone={tone} className="shrink italic">
        {text}
      </Text>
    </View>
  );
}

/** What stands above a message's content: where it came from, and what it answers. */
export function BubbleLabels({ message, isOnPrimary }: { message: Message; isOnPrimary: boolean }) {
  const { sheet } = useConversation();
  const jump = useJump();
  const { content, quote } = message;
  const tone = isOnPrimary ? 'onPrimary' : 'muted';

  return (
    <>
      {content.isForwarded && <Label icon={Forward} text="Forwarded" tone={tone} />}
      {content.replyToStatus && (
        <Label
          icon={CircleDashed}
          text={`Reply to ${isOnPrimary ? 'their' : 'your'} status`}
          tone={tone}
        />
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
