import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { cn, IconButton, Text, Touchable, useAfterSheet } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useConversation } from '@/hooks/chat/useConversation';
import { useReaction } from '@/hooks/chat/useReaction';

const USUAL = ['👍', '❤️', '😂', '😮', '😢'];

export function QuickReactions({ message }: { message: Message }) {
  const { sheet } = useConversation();
  const afterSheet = useAfterSheet();
  const { chosen, choose } = useReaction(message);
  const offered = !chosen || USUAL.includes(chosen) ? USUAL : [...USUAL.slice(0, -1), chosen];

  return (
    <View className="mb-2 flex-row justify-between rounded-full bg-sunken p-1">
      {offered.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={emoji === chosen ? `Remove ${emoji}` : `React with ${emoji}`}
          className={cn(
            'size-11 items-center justify-center rounded-full',
            emoji === chosen && 'border border-primary bg-tint',
          )}
          onPress={() => choose(emoji)}
        >
          <Text allowFontScaling={false} className="text-[26px] leading-[34px]">
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton
        icon={Plus}
        label="More reactions"
        tone="muted"
        onPress={() => afterSheet(() => sheet.set({ kind: 'emoji', message }))}
      />
    </View>
  );
}
