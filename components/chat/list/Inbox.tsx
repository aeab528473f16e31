import Archive from 'lucide-react-native/icons/archive';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { EmptyState, LinkRow, RowGroup } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSelected } from '@/hooks/useSelected';
import { useSession } from '@/hooks/useSession';
import { ChatList } from './ChatList';

export function Inbox() {
  const { chat } = useSession();
  const navigation = useAppNavigation();
  const archivedCount = useSelected(chat.totals, ({ archivedChats }) => archivedChats);

  const archiveLink = (
    <RowGroup className="mx-4 mb-2.5">
      <LinkRow
        icon={Archive}
        label="Archived"
        value={String(archivedCount)}
        onPress={() => navigation.navigate('ArchivedChats')}
      />
    </RowGroup>
  );

  return (
    <ChatList
      source={chat.inbox}
      header={archivedCount > 0 ? archiveLink : undefined}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={
            archivedCount > 0
              ? 'All your chats are archived.'
              : 'No chats yet. Find people in Discover.'
          }
          action={{
            label: 'Find people',
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
          }}
        />
      }
    />
  );
}
