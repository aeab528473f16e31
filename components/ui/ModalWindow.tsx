import { use, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SchemeContext } from '@/hooks/useColors';
import { OverlayContentContext } from '@/hooks/useOverlays';
import { ThemeScope } from './ThemeScope';

interface Props extends PropsWithChildren {
  visible: boolean;
  label: string;
  /** Android's back button asks for this. */
  onClose: () => void;
  /** The window has gone. Before that, iOS shows no other window or picker. */
  onClosed?: () => void;
  fade?: boolean;
  /** It is the dialog, which covers every other window. */
  topmost?: boolean;
}

/** A see-through window over the whole app, in which the theme and gestures work. */
export function ModalWindow({ visible, label, onClose, onClosed, fade, topmost, children }: Props) {
  const scheme = use(SchemeContext);
  const { dialog } = use(OverlayContentContext);
  const reducedMotion = useReducedMotion();
  const wasVisible = useRef(visible);

  // Android closes the window at once, and never calls onDismiss.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible) onClosed?.();
    wasVisible.current = visible;
  }, [visible, onClosed]);

  // Most windows of a screen are never opened, and should not slow its opening.
  const [hasOpened, setHasOpened] = useState(visible);
  if (visible && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={Boolean(dialog) && !topmost}
      visible={visible}
      animationType={fade && !reducedMotion ? 'fade' : 'none'}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
