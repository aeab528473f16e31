import { AccessibilityInfo } from 'react-native';

/** Tells whether a screen reader is on, now and at each change, until the returned function is called. */
export function watchScreenReader(listener: (isOn: boolean) => void): () => void {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  return () => subscription.remove();
}
