import { Pressable } from 'react-native';

/** Dims what lies behind. Screen readers skip it, and use the panel's own way out. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      className="absolute inset-0 bg-scrim/50 outline-none"
      onPress={onPress}
    />
  );
}
