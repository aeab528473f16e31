import { range } from 'es-toolkit/math/range';
import { memo, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Move } from '@/domain/ludo/moves';
import { PACE } from '@/features/ludo/scene';
import { TokenShape } from '../TokenShape';
import { centredOn, pointOf } from './geometry';
import { TOKEN_SIZE, type PlacedToken } from './placement';

const HOP = { duration: PACE.hop, easing: Easing.linear };
const RISE = { duration: PACE.hop / 2, easing: Easing.out(Easing.quad) };
const GLIDE = { duration: PACE.glide };
const FLIGHT = { duration: PACE.flight, easing: Easing.inOut(Easing.cubic) };

/** In squares. */
const HOP_HEIGHT = 0.45;

interface Props extends PlacedToken {
  /** The width of a square, in points. */
  square: number;
  isMovable: boolean;
  /** The move that this token is making. */
  underway?: Move;
}

/** It is drawn at its largest and scaled down, which keeps it sharp. */
function AnimatedToken({ seat, corner, token, x, y, size, square, isMovable, underway }: Props) {
  const across = useSharedValue(x);
  const down = useSharedValue(y);
  const width = useSharedValue(size);
  const lift = useSharedValue(0);

  useEffect(() => {
    if (underway) {
      const route = range(underway.from, underway.to).map((last) =>
        pointOf(corner, last + 1, token),
      );
      across.set(withSequence(...route.map((stop) => withTiming(stop.x, HOP))));
      down.set(withSequence(...route.map((stop) => withTiming(stop.y, HOP))));
      width.set(withTiming(TOKEN_SIZE.alone, HOP));
      lift.set(withRepeat(withTiming(1, RISE), route.length * 2, true));
    } else {
      const timing = size === TOKEN_SIZE.base ? FLIGHT : GLIDE;
      across.set(withTiming(x, timing));
      down.set(withTiming(y, timing));
      width.set(withTiming(size, timing));
      lift.set(withTiming(0, RISE));
    }
  }, [underway, corner, token, x, y, size, across, down, width, lift]);

  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: across.get() * square },
      { translateY: (down.get() - lift.get() * HOP_HEIGHT) * square },
      { scale: (width.get() / TOKEN_SIZE.base) * interpolate(lift.get(), [0, 1], [1, 1.25]) },
    ],
  }));

  const side = TOKEN_SIZE.base * square;
  return (
    <Animated.View
      testID={underway && 'moving-token'}
      style={[
        centredOn({ x: 0, y: 0 }, side, square),
        { zIndex: underway || isMovable ? 1 : 0 },
        motion,
      ]}
    >
      <TokenShape seat={seat} size={side} number={isMovable ? token + 1 : undefined} />
    </Animated.View>
  );
}

/** The compiler keeps a list whole, so without this one move would draw all sixteen again. */
export const Token = memo(AnimatedToken);
