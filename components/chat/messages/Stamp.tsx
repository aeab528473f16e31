import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useConversation } from '@/hooks/chat/useConversation';
import { formatTime } from '@/utils/dates';
import { Ticks } from '../Ticks';

const ACTIONS = [{ name: 'activate' }];

/** Time and ticks. A screen reader opens the message's options here, with no need to hold. */
export function Stamp({ message, isOwn }: { message: Message; isOwn: boolean }) {
  const { sheet } = useConversation();
  const { content, sentAt, state } = message;
  const isDeleted = content.kind === 'deleted';

  return (
    <View
      accessible
      accessibilityHint="Opens the options for this message"
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => sheet.set({ kind: 'message', message })}
      className="flex-row items-center gap-1 px-1.5 pt-0.5"
    >
      <Text variant="micro" tone="muted">
        {content.isEdited && !isDeleted ? `Edited · ${formatTime(sentAt)}` : formatTime(sentAt)}
      </Text>
      {isOwn && !isDeleted && <Ticks state={state} />}
    </View>
  );
}
