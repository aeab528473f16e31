import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { ClosedReason } from '@/hooks/chat/useChat';

const notices: Record<ClosedReason, string> = {
  outsideGroup: "You're no longer in this group, so you can't send messages.",
  blocked: "You blocked this person, so you can't send messages.",
  disconnected: "You're no longer connected, so you can't send messages.",
};

export function ClosedNotice({ reason }: { reason: ClosedReason }) {
  return (
    <View role="status" className="border-t border-line px-6 py-4">
      <Text variant="note" tone="muted" className="text-center">
        {notices[reason]}
      </Text>
    </View>
  );
}
