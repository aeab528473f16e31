import { useState } from 'react';
import { useObservable } from '../useObservable';
import { useSelected } from '../useSelected';
import { useConversation } from './useConversation';

/** The message at which the list starts. A far jump starts it afresh, under a new key. */
export function useOpening() {
  const conversation = useConversation();
  const wanted = useObservable(conversation.destination);
  const firstUnreadId = useSelected(conversation.timeline, ({ unread }) => unread?.firstId);
  const [opening, setOpening] = useState({ key: 0, destination: wanted });

  if (wanted?.isFar && wanted !== opening.destination) {
    setOpening({ key: opening.key + 1, destination: wanted });
  }
  return {
    key: opening.key,
    messageId: opening.destination ? opening.destination.messageId : firstUnreadId,
  };
}
