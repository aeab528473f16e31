import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Photo, Showable } from '@/domain/media/types';
import { useZoom, type ZoomControls } from '@/hooks/media/useZoom';
import { MediaImage } from '../MediaImage';

export function ZoomablePhoto({ photo, ...controls }: ZoomControls & { photo: Showable<Photo> }) {
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const { gesture, style } = useZoom(frame, photo, controls);
  return (
    <GestureDetector gesture={gesture}>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={style}>
          <MediaImage media={photo} allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
