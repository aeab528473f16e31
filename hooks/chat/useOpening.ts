import { useEffect, useState } from 'react';
import { SECOND } from '@/domain/time';
import { useObservable } from '../useObservable';
import { useSelected } from '../useSelected';
import { useConversation } from './useConversation';

const HIGHLIGHT_TIME = 2 * SECOND;

/** Where the list starts. Any jump lights its message up; a far one starts the list under a new key. */
export function useOpening() {
  const conversation = useConversation();
  const wanted = useObservable(conversation.destination);
  const firstUnreadId = useSelected(conversation.timeline, ({ unread }) => unread?.firstId);
  const [opening, setOpening] = useState({ key: 0, destination: wanted });

  useEffect(() => {
    conversation.highlightedId.set(wanted?.messageId);
    const timer = setTimeout(() => conversation.highlightedId.set(undefined), HIGHLIGHT_TIME);
    return () => clearTimeout(timer);
  }, [conversation, wanted]);

  if (wanted?.isFar && wanted !== opening.destination) {
    setOpening({ key: opening.key + 1, destination: wanted });
  }
  return {
    key: opening.key,
    messageId: opening.destination ? opening.destination.messageId : firstUnreadId,
  };
}
