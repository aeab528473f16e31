import { useState } from 'react';
import { SearchField } from '@/components/ui';
import { isBlank } from '@/domain/text';
import { useConversation } from '@/hooks/chat/useConversation';
import { useJump } from '@/hooks/chat/useJump';
import { SearchResults } from './SearchResults';

export function SearchInChat() {
  const { id, sheet } = useConversation();
  const jump = useJump();
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        autoFocus
        label="Search messages"
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1"
      />
      {!isBlank(query) && (
        <SearchResults
          query={query}
          conversationId={id}
          onPick={(message) => {
            sheet.set(null);
            void jump.toMessage(message.id);
          }}
        />
      )}
    </>
  );
}
