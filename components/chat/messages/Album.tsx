import { View } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';
import type { Message } from '@/domain/chat/message';
import { useConversation } from '@/hooks/chat/useConversation';
import { isVisual, useViewer } from '@/hooks/chat/useViewer';

/** Fits beside a sender's avatar on the narrowest phone, and divides into two or three tiles. */
export const ALBUM_WIDTH = 244;
const GAP = 2;

/** Tiles go two to a line, and the last ones three, so that no line is left short. */
function columnsAt(index: number, count: number) {
  const inPairs = [0, 4, 2][count % 3] ?? 0;
  return index < inPairs ? 2 : 3;
}

interface Props {
  messages: Message[];
  cancelFor: (message: Message) => (() => void) | undefined;
}

/** One photo or video in its own shape, or several in a grid. */
export function Album({ messages, cancelFor }: Props) {
  const { timeline, sheet } = useConversation();
  const view = useViewer();
  const edgeAt = (index: number) => (ALBUM_WIDTH + GAP) / columnsAt(index, messages.length) - GAP;

  return (
    <View className="flex-row flex-wrap overflow-hidden rounded-control" style={{ gap: GAP }}>
      {messages.filter(isVisual).map((message, index) => (
        <MediaTile
          // By place, so that a recycled row keeps its tiles.
          key={index}
          media={message.content}
          maxWidth={ALBUM_WIDTH}
          size={messages.length > 1 ? edgeAt(index) : undefined}
          className="rounded-none"
          onPress={() => view(message, timeline.get().messages)}
          onLongPress={() => sheet.set({ kind: 'message', message })}
          onCancel={cancelFor(message)}
        />
      ))}
    </View>
  );
}
