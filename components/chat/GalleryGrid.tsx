import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import { useWindowDimensions } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';
import { EmptyState } from '@/components/ui';
import type { Timeline } from '@/features/chat/types';
import { isVisual, useViewer } from '@/hooks/chat/useViewer';
import { useObservable } from '@/hooks/useObservable';
import { HistoryEdge } from './HistoryEdge';
import { TimelineFallback } from './TimelineFallback';

const SMALLEST_TILE = 104;

export function GalleryGrid({ gallery }: { gallery: Timeline }) {
  const { messages, hasOlder } = useObservable(gallery);
  const { width } = useWindowDimensions();
  const view = useViewer();
  const columns = Math.floor(width / SMALLEST_TILE);
  const newestFirst = messages
    .filter(isVisual)
    .filter(({ isFolded }) => !isFolded)
    .reverse();

  if (messages.length === 0) {
    return (
      <TimelineFallback timeline={gallery}>
        <EmptyState
          icon={Images}
          title="No photos or videos yet"
          message="Those sent in this chat gather here."
        />
      </TimelineFallback>
    );
  }
  return (
    <FlashList
      data={newestFirst}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <MediaTile
          media={item.content}
          size={width / columns - 2}
          className="m-px rounded-none"
          onPress={() => view(item, newestFirst)}
        />
      )}
      ListFooterComponent={<HistoryEdge timeline={gallery} />}
      onEndReached={hasOlder ? gallery.loadOlder : undefined}
    />
  );
}
