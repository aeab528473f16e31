import { selectionAsync } from 'expo-haptics';
import Reply from 'lucide-react-native/icons/reply';
import { createContext, use, type ComponentProps, type PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconDisc } from '@/components/ui';
import { canAnswer, type Message } from '@/domain/chat/message';
import { useClosedReason } from '@/hooks/chat/useChat';
import { useConversation } from '@/hooks/chat/useConversation';
import { useSelected } from '@/hooks/useSelected';

const REPLY_DISTANCE = 56;

const PullStyle = createContext<ComponentProps<typeof Animated.View>['style']>(undefined);

/** Notes what a finger has come down on, and leaves the touch to whatever wants it. */
function useTouchNote(message: Message | null) {
  const { touched } = useConversation();
  return ({ nativeEvent }: GestureResponderEvent) => {
    // A second finger must not take a swipe from its row half way.
    if (nativeEvent.touches.length === 1) touched.set(message);
    return false;
  };
}

/** One gesture serves the whole list, since one for each row would slow every row's drawing. */
export function SwipeToReply({ children }: PropsWithChildren) {
  const { id, intent, touched } = useConversation();
  const isOpen = useClosedReason(id) === null;
  const forgetTouch = useTouchNote(null);
  const pulled = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.get() }] }));

  function reply() {
    const message = touched.get();
    if (!message) return;
    void selectionAsync();
    intent.set({ kind: 'reply', message });
  }

  const swipe = Gesture.Pan()
    .enabled(isOpen)
    .activeOffsetX(16)
    .failOffsetY([-10, 10])
    // The edge belongs to the system's swipe back.
    .hitSlop({ left: -24 })
    .onUpdate(({ translationX }) => pulled.set(clamp(translationX, 0, REPLY_DISTANCE)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && translationX >= REPLY_DISTANCE) scheduleOnRN(reply);
      pulled.set(withTiming(0, { duration: 160 }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="flex-1" onStartShouldSetResponderCapture={forgetTouch}>
        <PullStyle value={style}>{children}</PullStyle>
      </View>
    </GestureDetector>
  );
}

/** A row that follows the swipe, if the swipe began on it. */
export function Swipeable({ message, children }: PropsWithChildren<{ message: Message }>) {
  const { touched } = useConversation();
  const style = use(PullStyle);
  const isTouched = useSelected(touched, (each) => each?.id === message.id);
  const noteTouch = useTouchNote(canAnswer(message) ? message : null);

  return (
    <Animated.View
      style={isTouched ? style : undefined}
      onStartShouldSetResponderCapture={noteTouch}
    >
      {isTouched && (
        <View className="absolute inset-y-0 -left-10 justify-center">
          <IconDisc icon={Reply} size={32} />
        </View>
      )}
      {children}
    </Animated.View>
  );
}
