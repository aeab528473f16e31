import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ComponentProps } from 'react';
import { Button, CheckMark, EmptyState, Row, SearchField } from '@/components/ui';
import type { Chat } from '@/domain/chat/conversation';
import { MAX_FORWARD_CHATS } from '@/domain/chat/limits';
import type { Message } from '@/domain/chat/message';
import { counted } from '@/domain/wording';
import { useChatTitle } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { useForwardTargets } from '@/hooks/chat/useForwardTargets';
import { useAttempt } from '@/hooks/useAttempt';
import { useSession } from '@/hooks/useSession';
import { ChatAvatar } from '../ChatAvatar';

interface TargetProps extends Pick<ComponentProps<typeof Row>, 'disabled' | 'onPress'> {
  chat: Chat;
  isChecked: boolean;
}

function Target({ chat, isChecked, ...press }: TargetProps) {
  return (
    <Row
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <ChatAvatar
          conversationId={chat.id}
          peerId={chat.peerId}
          photoUrl={chat.photoUrl}
          size={44}
        />
      }
      title={useChatTitle(chat)}
      trailing={<CheckMark checked={isChecked} multiple />}
      {...press}
    />
  );
}

export function ForwardPicker({ message }: { message: Message }) {
  const session = useSession();
  const { sheet } = useConversation();
  const attempt = useAttempt();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<string[]>([]);
  const { chats, loadMore } = useForwardTargets(query);

  function forward() {
    sheet.set(null);
    void attempt(
      session.chat.forward(message, chosen),
      `Forwarded to ${counted(chosen.length, 'chat')}.`,
    );
  }

  return (
    <>
      <SearchField
        label="Search chats"
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-3"
      />
      <FlashList
        data={chats}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyState icon={SearchX} title="No chat to forward to" />}
        renderItem={({ item }) => (
          <Target
            chat={item}
            isChecked={chosen.includes(item.id)}
            disabled={!chosen.includes(item.id) && chosen.length >= MAX_FORWARD_CHATS}
            onPress={() => setChosen(xor(chosen, [item.id]))}
          />
        )}
        onEndReached={loadMore}
      />
      <Button
        label={
          chosen.length > 0
            ? `Forward to ${counted(chosen.length, 'chat')}`
            : `Pick up to ${MAX_FORWARD_CHATS} chats`
        }
        disabled={chosen.length === 0}
        className="mx-4 mb-4 mt-2"
        onPress={forward}
      />
    </>
  );
}
