import Hand from 'lucide-react-native/icons/hand';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { useConversation } from '@/hooks/chat/useConversation';
import { useOpening } from '@/hooks/chat/useOpening';
import { useSelected } from '@/hooks/useSelected';
import { SwipeToReply } from '../messages/SwipeToReply';
import { TimelineFallback } from '../TimelineFallback';
import { MessageList } from './MessageList';

export function Timeline() {
  const { timeline } = useConversation();
  const hasMessages = useSelected(timeline, ({ messages }) => messages.length > 0);
  const opening = useOpening();

  if (hasMessages) {
    return (
      <SwipeToReply>
        <MessageList key={opening.key} startId={opening.messageId} />
      </SwipeToReply>
    );
  }
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <TimelineFallback timeline={timeline}>
        <EmptyState icon={Hand} title="No messages yet" />
      </TimelineFallback>
    </View>
  );
}
