import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSession } from '../useSession';
import { openConversation } from './useConversation';

/** Opens a conversation for a screen, and has it count as read while that screen is in view. */
export function useOpenConversation(conversationId: string, messageId?: string) {
  const { chat } = useSession();
  const [conversation] = useState(() => openConversation(chat, conversationId, messageId));
  useFocusEffect(useCallback(() => chat.view(conversationId), [chat, conversationId]));
  return conversation;
}
