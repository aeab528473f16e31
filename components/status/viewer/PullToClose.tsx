import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSING_DISTANCE = 100;
const CLOSING_VELOCITY = 800;

interface Props extends PropsWithChildren {
  onHold: (isHeld: boolean) => void;
  onClose: () => void;
}

export function PullToClose({ onHold, onClose, children }: Props) {
  const pulled = useSharedValue(0);
  const follow = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));

  const pull = Gesture.Pan()
    .activeOffsetY(20)
    .onStart(() => scheduleOnRN(onHold, true))
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) scheduleOnRN(onClose);
      scheduleOnRN(onHold, false);
      pulled.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={pull}>
      <Animated.View style={[{ flex: 1 }, follow]}>{children}</Animated.View>
    </GestureDetector>
  );
}
