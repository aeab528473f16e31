import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/domain/media/sizes';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;
const DISMISS_DISTANCE = 120;
const SETTLE = { duration: 200 };

export interface ZoomControls {
  isZoomed: boolean;
  onZoomed: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** Pinch or double-tap to zoom, and drag to look around. At rest, a drag down dismisses. */
export function useZoom(
  frame: Size,
  picture: Size,
  { isZoomed, onZoomed, onDismiss }: ZoomControls,
) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const fit = Math.min(frame.width / picture.width, frame.height / picture.height);

  useEffect(() => {
    if (isZoomed) return;
    scale.set(withTiming(1, SETTLE));
    x.set(withTiming(0, SETTLE));
    y.set(withTiming(0, SETTLE));
  }, [isZoomed, scale, x, y]);

  /** Moves to a scale and offset that leave no needless black beside the picture. */
  function place(toScale: number, toX: number, toY: number, smoothly = false) {
    'worklet';
    const slackX = Math.max(0, picture.width * fit * toScale - frame.width) / 2;
    const slackY = Math.max(0, picture.height * fit * toScale - frame.height) / 2;
    const move = (value: number) => (smoothly ? withTiming(value, SETTLE) : value);
    scale.set(move(toScale));
    x.set(move(clamp(toX, -slackX, slackX)));
    y.set(move(clamp(toY, -slackY, slackY)));
  }

  /** Keeps the point under the fingers where it is. */
  function zoomAt(toScale: number, atX: number, atY: number, smoothly = false) {
    'worklet';
    const growth = toScale / scale.get();
    const focusX = atX - frame.width / 2;
    const focusY = atY - frame.height / 2;
    const toX = focusX - (focusX - x.get()) * growth;
    const toY = focusY - (focusY - y.get()) * growth;
    place(toScale, toX, toY, smoothly);
  }

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomed, true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomAt(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY),
    )
    .onEnd(() => scheduleOnRN(onZoomed, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((tap) => {
      if (!isZoomed) zoomAt(DOUBLE_TAP_SCALE, tap.x, tap.y, true);
      scheduleOnRN(onZoomed, !isZoomed);
    });

  const lookAround = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => place(scale.get(), x.get() + changeX, y.get() + changeY));

  const dismiss = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(16)
    .failOffsetX([-12, 12])
    .onUpdate(({ translationY }) => y.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, wasLifted) => {
      if (wasLifted && translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else y.set(withTiming(0, SETTLE));
    });

  const style = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture: Gesture.Simultaneous(pinch, doubleTap, lookAround, dismiss), style };
}
