import { View } from 'react-native';
import { Text } from '@/components/ui';
import { counted } from '@/domain/wording';

export function UnreadLine({ count }: { count: number }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="h-px flex-1 bg-glow/40" />
      <Text role="heading" aria-level={2} variant="micro" tone="accent" className="font-semibold">
        {counted(count, 'unread message')}
      </Text>
      <View className="h-px flex-1 bg-glow/40" />
    </View>
  );
}
