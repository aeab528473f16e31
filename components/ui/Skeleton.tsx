import { useEffect } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';
import { cn } from './cn';

/** A pulsing block in the shape of what is loading. */
export function Skeleton({ className, ...props }: ViewProps) {
  const { line } = useColors();
  const opacity = useSharedValue(0.8);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.35, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <View aria-hidden className={cn('overflow-hidden rounded-segment', className)} {...props}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: line }, pulse]} />
    </View>
  );
}
