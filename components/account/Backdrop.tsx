import { View } from 'react-native';

export function Backdrop() {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <View className="absolute -right-24 -top-28 h-72 w-72 rounded-full bg-primary/10" />
      <View className="absolute -left-28 top-36 h-48 w-48 rounded-full bg-glow/10" />
      <View className="absolute -bottom-28 -right-8 h-56 w-56 rounded-full bg-primary/5" />
    </View>
  );
}
