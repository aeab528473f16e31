import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { ModalWindow, ThemeScope } from '@/components/ui';

/** Covers whatever is up, sheets and dialogs too, and leaves it as it was. */
export function CallWindow({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      {children}
    </ThemeScope>
  );

  // iOS would refuse a second modal window beside an open sheet.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <ModalWindow visible topmost label="Call" onClose={onClose}>
      {content}
    </ModalWindow>
  );
}
