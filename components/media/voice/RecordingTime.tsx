import { View } from 'react-native';
import { cn, Text } from '@/components/ui';
import { useStayAwake } from '@/hooks/useStayAwake';
import { formatDuration } from '@/utils/durations';

export function RecordingTime({ seconds, stopped }: { seconds: number; stopped?: boolean }) {
  // A phone that locks itself stops recording.
  useStayAwake();
  return (
    <View className="flex-row items-center gap-2">
      <View className={cn('size-2.5 rounded-full', stopped ? 'bg-muted' : 'bg-danger-fill')} />
      <Text role="timer" variant="strong" maxFontSizeMultiplier={1.4} className="tabular-nums">
        {formatDuration(seconds)}
      </Text>
    </View>
  );
}
