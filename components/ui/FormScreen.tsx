import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from './cn';
import { Screen } from './Screen';

/** Kept free under the focused field, for its error. */
const ERROR_ROOM = 56;

interface Props extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom, and rides on the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything. */
  backdrop?: ReactNode;
  contentClassName?: string;
}

/** A padded screen that scrolls, and keeps the focused field above the keyboard. */
export function FormScreen({ header, footer, backdrop, contentClassName, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen className="overflow-hidden">
      {backdrop}
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ERROR_ROOM}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={cn('w-full max-w-xl grow gap-4 self-center p-4', contentClassName)}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="w-full max-w-xl gap-2 self-center bg-page px-4 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
