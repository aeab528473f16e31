import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { cn } from '@/components/ui';
import type { StatusEntry } from '@/domain/status/status';

function Fill({ progress }: Pick<Props, 'progress'>) {
  const reach = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Animated.View style={[{ flex: 1, transformOrigin: 'left' }, reach]}>
      <View className="flex-1 bg-on-media" />
    </Animated.View>
  );
}

interface Props {
  entries: StatusEntry[];
  currentId: string;
  progress: SharedValue<number>;
}

export function ProgressBars({ entries, currentId, progress }: Props) {
  const current = entries.findIndex(({ id }) => id === currentId);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Status ${current + 1} of ${entries.length}`}
      className="flex-row gap-1 px-3 pt-2"
    >
      {entries.map(({ id }, index) => (
        <View
          key={id}
          className={cn(
            'h-[3px] flex-1 overflow-hidden rounded-full',
            index < current ? 'bg-on-media' : 'bg-on-media/35',
          )}
        >
          {index === current && <Fill progress={progress} />}
        </View>
      ))}
    </View>
  );
}
