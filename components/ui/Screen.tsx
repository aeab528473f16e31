import { View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from './cn';

interface Props extends Omit<ViewProps, 'style'> {
  /** The edges to keep clear. A tab passes `['top']`, since the tab bar clears the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  /** Ends above an open keyboard, so that what stands at the bottom stays in reach. */
  avoidKeyboard?: boolean;
}

export function Screen({
  edges = ['top', 'bottom'],
  avoidKeyboard,
  className,
  children,
  ...props
}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={cn('flex-1 bg-page', className)}
      style={{
        paddingTop: edges.includes('top') ? insets.top : 0,
        paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
      }}
      {...props}
    >
      {avoidKeyboard ? (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </View>
  );
}
