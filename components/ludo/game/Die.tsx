import { useEffect, useState } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { Seat } from '@/domain/ludo/board';
import { PACE } from '@/features/ludo/scene';
import { DieFace } from '../DieFace';

const FLICKER = [3, 6, 2, 5, 1, 4];
const FLICKER_TIME = 70;

interface Props {
  seat: Seat;
  value: number | null;
  isRolling: boolean;
}

export function Die({ seat, value, isRolling }: Props) {
  const isTumbling = !useReducedMotion() && isRolling;
  const [flickers, setFlickers] = useState(0);
  const turns = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (!isTumbling) return;
    turns.set(withRepeat(withTiming(1, { duration: PACE.tumble, easing: Easing.linear }), -1));
    scale.set(withTiming(0.8, { duration: FLICKER_TIME }));
    const flicker = setInterval(() => setFlickers((count) => count + 1), FLICKER_TIME);
    return () => {
      clearInterval(flicker);
      turns.set(0);
      scale.set(withSequence(withTiming(1.2, { duration: FLICKER_TIME }), withSpring(1)));
    };
  }, [isTumbling, turns, scale]);

  const motion = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turns.get() * 360}deg` }, { scale: scale.get() }],
  }));

  const face = isTumbling ? FLICKER[flickers % FLICKER.length] : value;
  return (
    <Animated.View style={motion}>
      <DieFace seat={seat} value={face ?? null} size={60} />
    </Animated.View>
  );
}
