import { useState } from 'react';
import { Inbox } from '@/components/chat/list/Inbox';
import { StartButton } from '@/components/chat/list/StartButton';
import { SearchResults } from '@/components/chat/search/SearchResults';
import { useTickFont } from '@/components/chat/Ticks';
import { TabHeader } from '@/components/people/TabHeader';
import { OfflineBanner, Screen, SearchField } from '@/components/ui';
import { isBlank } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ChatsScreen() {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  useTickFont();

  return (
    <Screen edges={['top']}>
      <TabHeader title="Chats" />
      <SearchField
        label="Search chats and messages"
        placeholder="Search"
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-3"
      />
      <OfflineBanner className="mx-4 mb-3" />
      {isBlank(query) ? (
        <>
          <Inbox />
          <StartButton />
        </>
      ) : (
        <SearchResults
          query={query}
          onPick={({ conversationId, id }) =>
            navigation.navigate('Conversation', { conversationId, messageId: id })
          }
        />
      )}
    </Screen>
  );
}
