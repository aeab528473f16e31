import type { PropsWithChildren } from 'react';
import {
  Keyboard,
  Pressable,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { Touchable } from '@/components/ui';

/** A press that lasts longer is a hold, and moves nowhere when it ends. */
const LONGEST_TAP = 200;

interface Props extends PropsWithChildren {
  onBack: () => void;
  onNext: () => void;
  onHold: (isHeld: boolean) => void;
}

/** A tap on the left third goes back, and any other goes on. The edges are buttons, for those who need one. */
export function TapSurface({ onBack, onNext, onHold, children }: Props) {
  const { width } = useWindowDimensions();
  const hold = {
    delayLongPress: LONGEST_TAP,
    onLongPress: () => onHold(true),
    onPressOut: () => onHold(false),
  };

  function tap({ nativeEvent }: GestureResponderEvent) {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (nativeEvent.pageX < width / 3) onBack();
    else onNext();
  }

  return (
    <View className="flex-1">
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 select-none"
        onPress={tap}
        {...hold}
      >
        {children}
      </Pressable>
      <Touchable
        aria-label="Previous status"
        className="absolute inset-y-0 left-0 w-11"
        onPress={onBack}
        {...hold}
      />
      <Touchable
        aria-label="Next status"
        className="absolute inset-y-0 right-0 w-11"
        onPress={onNext}
        {...hold}
      />
    </View>
  );
}
