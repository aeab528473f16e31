import Archive from 'lucide-react-native/icons/archive';
import { ChatList } from '@/components/chat/list/ChatList';
import { EmptyState, Screen, ScreenHeader, Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

export function ArchivedChatsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Archived" />
      <ChatList
        source={useSession().chat.archive}
        header={
          <Text variant="caption" tone="muted" className="px-5 py-3">
            These chats stay here when new messages arrive. Touch and hold one to bring it back.
          </Text>
        }
        empty={<EmptyState icon={Archive} title="No archived chats" />}
      />
    </Screen>
  );
}
