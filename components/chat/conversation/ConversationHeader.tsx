import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';
import { CallButtons } from '@/components/call/CallButtons';
import { Deferred, IconButton, ScreenHeader } from '@/components/ui';
import { useChatField } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { ChatHeading } from './ChatHeading';

export function ConversationHeader() {
  const { id, isGroup, sheet } = useConversation();
  const memberIds = useChatField(id, 'memberIds');
  const isMember = useChatField(id, 'isMember');

  return (
    <ScreenHeader
      className="gap-0 pl-0 pr-1"
      actions={
        <Deferred className="w-[132px]">
          <View className="flex-row">
            {isMember && memberIds && <CallButtons memberIds={memberIds} isGroup={isGroup} />}
            <IconButton
              icon={EllipsisVertical}
              label="Chat options"
              onPress={() => sheet.set({ kind: 'chat' })}
            />
          </View>
        </Deferred>
      }
    >
      <ChatHeading />
    </ScreenHeader>
  );
}
