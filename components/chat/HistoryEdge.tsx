import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { Chip, Spinner } from '@/components/ui';
import type { Timeline } from '@/features/chat/types';
import { useSelected } from '@/hooks/useSelected';

/** Stands by the oldest message loaded, for as long as there are older ones. */
export function HistoryEdge({ timeline }: { timeline: Timeline }) {
  const hasOlder = useSelected(timeline, (state) => state.hasOlder);
  const hasFailed = useSelected(timeline, (state) => Boolean(state.error));

  if (!hasOlder) return null;
  return hasFailed ? (
    <Chip
      label="Couldn't load more. Try again"
      icon={RotateCw}
      className="m-2 self-center"
      onPress={timeline.loadOlder}
    />
  ) : (
    <View className="m-2 self-center rounded-full border border-line bg-card p-2">
      <Spinner label="Loading earlier messages" />
    </View>
  );
}
