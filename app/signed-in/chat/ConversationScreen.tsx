import { ConversationView } from '@/components/chat/conversation/ConversationView';
import { MissingChat } from '@/components/chat/MissingChat';
import { useChatPresence } from '@/hooks/chat/useChat';
import type { ScreenProps } from '@/types/routes';

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  const presence = useChatPresence(params.conversationId);

  if (presence !== 'present') return <MissingChat isLoading={presence === 'loading'} />;
  // A notification for another chat changes this screen's parameters, and nothing may carry over.
  return <ConversationView key={`${params.conversationId}/${params.messageId}`} {...params} />;
}
