import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const RISE = { duration: 240, easing: Easing.out(Easing.cubic) };
const FALL = { duration: 160 };
const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

/** Slides a sheet up and down, and lets a finger pull it shut. */
export function useSheetMotion(open: boolean, onClose: () => void, onLowered?: () => void) {
  const height = useSharedValue(useWindowDimensions().height);
  const raised = useSharedValue(0);
  const pulled = useSharedValue(0);
  const reportLowered = useEffectEvent(() => onLowered?.());

  useEffect(() => {
    const report = () => reportLowered();
    raised.set(
      withTiming(open ? 1 : 0, open ? RISE : FALL, (finished) => {
        if (finished && !open) scheduleOnRN(report);
      }),
    );
  }, [open, raised]);

  const pull = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) scheduleOnRN(onClose);
      // Back in either case, since the sheet's owner may keep it open to ask a question.
      pulled.set(withTiming(0));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: raised.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - raised.get()) * height.get() + pulled.get() }],
  }));
  const measure = (event: LayoutChangeEvent) => height.set(event.nativeEvent.layout.height);

  return { pull, scrimStyle, panelStyle, measure };
}
