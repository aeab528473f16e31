import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import type { Message } from '@/domain/chat/message';
import { useMessageActions } from '@/hooks/chat/useMessageActions';
import { Ticks } from '../Ticks';

export function FailedActions({ message }: { message: Message }) {
  const { retry, discard } = useMessageActions(message);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1">
      <Ticks state="failed" />
      <Text variant="caption" tone="danger" className="pr-1">
        Not sent
      </Text>
      <Button label="Retry" variant="plain" size="small" className="px-2" onPress={retry} />
      <Button label="Delete" variant="plain" size="small" className="px-2" onPress={discard} />
    </View>
  );
}
