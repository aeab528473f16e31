import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { cn, IconButton, useAfterSheet } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useConversation } from '@/hooks/chat/useConversation';
import { useReaction } from '@/hooks/chat/useReaction';
import { EmojiButton } from './EmojiButton';

const USUAL = ['👍', '❤️', '😂', '😮', '😢'];

export function QuickReactions({ message }: { message: Message }) {
  const { sheet } = useConversation();
  const afterSheet = useAfterSheet();
  const { chosen, choose } = useReaction(message);
  const offered = !chosen || USUAL.includes(chosen) ? USUAL : [...USUAL.slice(0, -1), chosen];

  return (
    <View className="mb-2 flex-row justify-between rounded-full bg-sunken p-1">
      {offered.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={emoji === chosen ? `Remove ${emoji}` : `React with ${emoji}`}
          className={cn(emoji === chosen && 'border border-primary bg-tint')}
          onPress={() => choose(emoji)}
        />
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
