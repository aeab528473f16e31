import type { PropsWithChildren } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

type Span = [from: number, to: number];

interface Props extends PropsWithChildren {
  progress: SharedValue<number>;
  /** The stretch of the progress over which this layer moves. */
  during: Span;
  place: ViewStyle;
  x?: Span;
  y?: Span;
  scale?: Span;
  scaleY?: Span;
  opacity?: Span;
}

const AT_REST: Span = [0, 0];
const IN_FULL: Span = [1, 1];

/** One moving part of a drawing, which eases in and out. */
export function Layer({
  progress,
  during,
  place,
  x = AT_REST,
  y = AT_REST,
  scale = IN_FULL,
  scaleY = IN_FULL,
  opacity = IN_FULL,
  children,
}: Props) {
  const motion = useAnimatedStyle(() => {
    const elapsed = interpolate(progress.get(), during, [0, 1], Extrapolation.CLAMP);
    const eased = elapsed * elapsed * (3 - 2 * elapsed);
    return {
      opacity: interpolate(eased, [0, 1], opacity),
      transform: [
        { translateX: interpolate(eased, [0, 1], x) },
        { translateY: interpolate(eased, [0, 1], y) },
        { scale: interpolate(eased, [0, 1], scale) },
        { scaleY: interpolate(eased, [0, 1], scaleY) },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, place, motion]}>{children}</Animated.View>
  );
}
