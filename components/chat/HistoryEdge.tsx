import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';
import { Button, Spinner } from '@/components/ui';
import type { Timeline } from '@/features/chat/types';
import { useSelected } from '@/hooks/useSelected';

/** Stands beyond the oldest message loaded. Its height never changes, or the list would jump. */
export function HistoryEdge({ timeline }: { timeline: Timeline }) {
  const hasOlder = useSelected(timeline, (state) => state.hasOlder);
  const hasFailed = useSelected(timeline, (state) => Boolean(state.error));

  return (
    <View className="h-14 items-center justify-center">
      {hasOlder && !hasFailed && <Spinner label="Loading earlier messages" />}
      {hasOlder && hasFailed && (
        <Button
          label="Couldn't load more"
          aria-label="Couldn't load more. Try again"
          icon={RotateCw}
          variant="neutral"
          size="small"
          onPress={timeline.loadOlder}
        />
      )}
    </View>
  );
}
