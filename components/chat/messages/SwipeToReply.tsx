import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { canAnswer, type Message } from '@/domain/chat/message';
import { useClosedReason } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';

const REPLY_DISTANCE = 56;

export function SwipeToReply({ message, children }: PropsWithChildren<{ message: Message }>) {
  const { id, intent } = useConversation();
  const isOpen = useClosedReason(id) === null;
  const pulled = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.get() }] }));

  function reply() {
    void selectionAsync();
    intent.set({ kind: 'reply', message });
  }

  const swipe = Gesture.Pan()
    .enabled(isOpen && canAnswer(message))
    .activeOffsetX(16)
    .failOffsetY([-10, 10])
    .hitSlop({ left: -24 })
    .onUpdate(({ translationX }) => pulled.set(clamp(translationX, 0, REPLY_DISTANCE)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= REPLY_DISTANCE) scheduleOnRN(reply);
      pulled.set(withTiming(0, { duration: 160 }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
