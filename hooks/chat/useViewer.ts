import type { MediaContent } from '@/domain/chat/content';
import type { Message } from '@/domain/chat/message';
import type { Visual } from '@/domain/media/types';
import { selectPerson } from '@/features/people/slice';
import { formatDayAndTime } from '@/utils/dates';
import { useAppNavigation } from '../useAppNavigation';
import { useSession } from '../useSession';

export type VisualMessage = Message & { content: MediaContent<Visual> };

export function isVisual(message: Message): message is VisualMessage {
  return message.content.kind === 'photo' || message.content.kind === 'video';
}

/** Opens a photo or video full screen, with the others among `messages` a swipe away. */
export function useViewer() {
  const { store, uid } = useSession();
  const navigation = useAppNavigation();

  return (opened: Message, messages: Message[]) => {
    const shown = messages
      .filter(isVisual)
      .filter(({ id, isFolded }) => !isFolded || id === opened.id);
    navigation.navigate('MediaViewer', {
      index: shown.findIndex(({ id }) => id === opened.id),
      items: shown.map(({ content, senderId, sentAt }) => ({
        media: content,
        caption: content.text,
        title: senderId === uid ? 'You' : selectPerson(store.getState(), senderId)?.displayName,
        subtitle: formatDayAndTime(sentAt),
      })),
    });
  };
}
