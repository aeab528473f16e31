import { clamp } from 'es-toolkit/math/clamp';
import { useState, type Ref } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { ViewerItem } from '@/types/routes/media';
import { Picture } from '../Picture';
import { VideoPlayer } from '../VideoPlayer';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  ref: Ref<FlatList<ViewerItem>>;
  items: ViewerItem[];
  index: number;
  paused: boolean;
  onTurn: (index: number) => void;
  onDismiss: () => void;
}

export function Pager({ ref, items, index, paused, onTurn, onDismiss }: Props) {
  const { width } = useWindowDimensions();
  const [firstIndex] = useState(index);
  const [height, setHeight] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);

  function follow(offset: number) {
    const page = clamp(Math.round(offset / width), 0, items.length - 1);
    if (page === index) return;
    setIsZoomed(false);
    onTurn(page);
  }

  return (
    <FlatList
      ref={ref}
      horizontal
      pagingEnabled
      tabIndex={0}
      className="flex-1"
      data={items}
      initialScrollIndex={firstIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEnabled={!isZoomed && items.length > 1}
      scrollEventThrottle={32}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_items, page) => ({ index: page, length: width, offset: page * width })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
      renderItem={({ item: { media }, index: page }) => (
        <View aria-hidden={page !== index} style={{ width, height }}>
          {media.kind === 'photo' ? (
            <ZoomablePhoto
              photo={media}
              isZoomed={isZoomed && page === index}
              onZoomed={setIsZoomed}
              onDismiss={onDismiss}
            />
          ) : page === index ? (
            <VideoPlayer media={media} paused={paused} />
          ) : (
            <Picture media={media} contentFit="contain" />
          )}
        </View>
      )}
    />
  );
}
