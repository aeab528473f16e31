import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from './cn';
import { IconButton } from './IconButton';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Keeps the title for screen readers alone. */
  hideTitle?: boolean;
  onClose: () => void;
  /** Full height, with no scrolling or padding of its own: for content that is a list. */
  fill?: boolean;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  contentClassName?: string;
}

interface Props extends SheetProps {
  open: boolean;
  onLowered?: () => void;
}

export function SheetPanel({
  title,
  hideTitle,
  onClose,
  fill,
  footer,
  contentClassName,
  open,
  onLowered,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const { pull, scrimStyle, panelStyle, measure } = useSheetMotion(open, onClose, onLowered);
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ pointerEvents: open ? 'auto' : 'none' }}
      onAccessibilityEscape={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Scrim onPress={onClose} />
        </Animated.View>
        <Animated.View style={[fill ? styles.full : styles.fitted, panelStyle]} onLayout={measure}>
          <View
            className="shrink grow rounded-t-sheet bg-card"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={pull}>
              <View
                collapsable={false}
                className="flex-row items-center justify-end pl-5 pr-2 pt-3"
              >
                <View className="absolute inset-x-0 top-2 items-center">
                  <View className="h-1 w-10 rounded-full bg-line-strong/50" />
                </View>
                {!hideTitle && (
                  <Text
                    role="heading"
                    aria-level={2}
                    variant="heading"
                    numberOfLines={2}
                    className="flex-1 py-3"
                  >
                    {title}
                  </Text>
                )}
                <IconButton
                  icon={X}
                  label="Close"
                  variant="neutral"
                  tone="muted"
                  size={30}
                  onPress={onClose}
                />
              </View>
            </GestureDetector>
            {fill ? (
              <View className={cn('flex-1', contentClassName)}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={cn('px-5 pb-4', contentClassName)}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View className="gap-2 px-5 pb-4 pt-2">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <OverlayHost closing={!open} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  fitted: { flexShrink: 1 },
  full: { flex: 1 },
});
