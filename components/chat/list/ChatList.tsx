import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Sheet, SkeletonRows } from '@/components/ui';
import type { Chat } from '@/domain/chat/conversation';
import { MINUTE } from '@/domain/time';
import type { ChatList as Source } from '@/features/chat/types';
import { useChatTitle } from '@/hooks/chat/useChat';
import { useAttempt } from '@/hooks/useAttempt';
import { useObservable } from '@/hooks/useObservable';
import { useServerTime } from '@/hooks/useServerTime';
import { ChatSettingsMenu } from '../sheets/ChatSettingsMenu';
import { ChatRow } from './ChatRow';

interface Props {
  source: Source;
  header?: ReactElement;
  empty: ReactElement;
}

export function ChatList({ source, header, empty }: Props) {
  const { chats, isLoading } = useObservable(source);
  const now = useServerTime(MINUTE);
  const attempt = useAttempt();
  const [picked, setPicked] = useState<Chat>();
  const pickedTitle = useChatTitle(picked ?? {});

  if (isLoading) return <SkeletonRows />;
  return (
    <>
      <FlashList
        data={chats}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <ChatRow chat={item} now={now} onMenu={setPicked} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        // Otherwise a chat that moves to the top would land above the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 96 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => attempt(source.loadMore())}
      />
      <Sheet
        visible={picked !== undefined}
        title={pickedTitle}
        onClose={() => setPicked(undefined)}
      >
        {picked && <ChatSettingsMenu conversationId={picked.id} />}
      </Sheet>
    </>
  );
}
