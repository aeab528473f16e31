import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The words under the envelope. */
export function Caption({ title, note }: { title: string; note: string }) {
  useAnnouncement(title);
  return (
    <View className="gap-1 px-2">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="note" tone="muted" className="text-center">
        {note}
      </Text>
    </View>
  );
}
