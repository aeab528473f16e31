import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, ErrorState, SectionTitle, SkeletonRows } from '@/components/ui';
import type { BareMessage } from '@/domain/chat/message';
import { describeError } from '@/domain/refusal';
import { MINUTE } from '@/domain/time';
import { useChatSearch } from '@/hooks/chat/useChatSearch';
import { useServerTime } from '@/hooks/useServerTime';
import { ChatRow } from '../list/ChatRow';
import { HitRow } from './HitRow';

interface Props {
  query: string;
  /** Searches this chat alone. */
  conversationId?: string;
  onPick: (message: BareMessage) => void;
}

export function SearchResults({ query, conversationId, onPick }: Props) {
  const { data, error, refetch } = useChatSearch(query, conversationId);
  const now = useServerTime(MINUTE);

  if (error) return <ErrorState message={describeError(error)} onRetry={refetch} />;
  if (!data) return <SkeletonRows count={3} />;
  return (
    <FlashList
      data={data}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="Nothing found"
          message="Search covers the messages that are stored on this phone."
        />
      }
      renderItem={({ item }) => {
        switch (item.kind) {
          case 'title':
            return <SectionTitle title={item.key} />;
          case 'chat':
            return <ChatRow chat={item.chat} now={now} />;
          case 'hit':
            return (
              <HitRow
                message={item.message}
                query={query}
                namesSender={conversationId !== undefined}
                onPress={() => onPick(item.message)}
              />
            );
        }
      }}
    />
  );
}
