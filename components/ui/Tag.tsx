import { View } from 'react-native';
import { Text } from './Text';

/** A state or a role in a word: "Admin". It takes no press. */
export function Tag({ label }: { label: string }) {
  return (
    <View className="rounded-full bg-tint px-2.5 py-1">
      <Text variant="micro" tone="accent" className="font-semibold">
        {label}
      </Text>
    </View>
  );
}
