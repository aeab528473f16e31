import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { centredOn, type Point } from './geometry';
import type { PlacedToken } from './placement';

interface Props {
  token: PlacedToken;
  landing: Point;
  square: number;
}

/** A pulse under a token that can move, and a ring where it would land. */
export function MoveMarks({ token, landing, square }: Props) {
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withRepeat(withTiming(1.18, { duration: 550 }), -1, true)), [scale]);

  return (
    <>
      <View
        className="rounded-full border-2 border-dashed border-accent bg-primary/20"
        style={centredOn(landing, 1.15 * square, square)}
      />
      <Animated.View style={[centredOn(token, (token.size + 0.15) * square, square), pulse]}>
        <View className="flex-1 rounded-full border-2 border-accent bg-primary/30" />
      </Animated.View>
    </>
  );
}
