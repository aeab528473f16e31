import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CLIP_ASPECT } from '@/services/ludo/clipEncoder';

/** A narrower board is too small to play on, so below this it scrolls. */
const MIN_WIDTH = 296;

/** Gives its child the largest box in the clip's proportions that fits. */
export function StageFrame({ children }: { children: (width: number) => ReactNode }) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height);
  const width = Math.floor(clamp(height * CLIP_ASPECT, MIN_WIDTH, window.width));

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center justify-center"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={{ width, height: width / CLIP_ASPECT }}>{children(width)}</View>
    </ScrollView>
  );
}
