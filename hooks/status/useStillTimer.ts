import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { STILL_DURATION } from '@/domain/status/status';

/** Gives a text or a photo its time on screen, counting only while it is running. */
export function useStillTimer(
  isRunning: boolean,
  progress: SharedValue<number>,
  onEnd: () => void,
) {
  const elapsed = useRef(0);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isRunning) return;
    const startedAt = performance.now();
    const duration = Math.max(0, STILL_DURATION - elapsed.current);
    const timer = setTimeout(() => end(), duration);
    // The bar tells the time that is left, so it moves under reduced motion too.
    progress.set(
      withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
      elapsed.current += performance.now() - startedAt;
    };
  }, [isRunning, progress]);
}
