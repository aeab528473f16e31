import { invariant } from 'es-toolkit/util/invariant';
import { createContext, use } from 'react';
import { isGroupId } from '@/domain/chat/ids';
import type { Message } from '@/domain/chat/message';
import type { ChatArea } from '@/features/chat/types';
import { createObservable } from '@/utils/observable';
import { useSelected } from '../useSelected';

/** What the composer's text is for, when it is more than a new message. */
export interface Intent {
  kind: 'reply' | 'edit';
  message: Message;
}

export type OpenSheet =
  | { kind: 'chat' | 'search' }
  | { kind: 'message' | 'emoji' | 'reactions' | 'votes' | 'info' | 'forward'; message: Message };

/** Where the list is asked to go: to a message, or else to the end. */
export interface Destination {
  messageId?: string;
  /** It lay outside the list, which must start afresh. */
  isFar: boolean;
}

/**
 * What the parts of an open conversation share. The object never changes, and each part follows
 * only the observables that it draws, so opening a sheet or starting a reply redraws no bubble.
 */
export function openConversation(chat: ChatArea, id: string, around?: string) {
  return {
    id,
    isGroup: isGroupId(id),
    timeline: chat.timeline(id, { around }),
    intent: createObservable<Intent | null>(null),
    sheet: createObservable<OpenSheet | null>(null),
    touched: createObservable<Message | null>(null),
    highlightedId: createObservable<string | undefined>(undefined),
    destination: createObservable<Destination | null>(
      around ? { messageId: around, isFar: true } : null,
    ),
  };
}

export const ConversationContext = createContext<ReturnType<typeof openConversation> | null>(null);

export function useConversation() {
  const conversation = use(ConversationContext);
  invariant(conversation, 'This part belongs inside a conversation.');
  return conversation;
}

/** Follows a message that was picked earlier, as it is edited, reacted to or deleted. */
export function useLiveMessage(picked: Message): Message {
  const { timeline } = useConversation();
  return useSelected(
    timeline,
    ({ messages }) => messages.find(({ id }) => id === picked.id) ?? picked,
  );
}
