import { View } from 'react-native';
import { Text } from '@/components/ui';
import { MINUTE } from '@/domain/time';
import { useServerTime } from '@/hooks/useServerTime';
import { formatDayLine } from '@/utils/dates';

export function DayLine({ at }: { at: number }) {
  return (
    <View className="my-3 self-center rounded-full border border-line bg-card px-3 py-1">
      <Text role="heading" aria-level={2} variant="micro" tone="muted" className="font-semibold">
        {formatDayLine(at, useServerTime(MINUTE))}
      </Text>
    </View>
  );
}
