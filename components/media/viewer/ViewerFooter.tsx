import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';

interface Props {
  caption?: string;
  index: number;
  count: number;
  onGoTo: (index: number) => void;
}

export function ViewerFooter({ caption, index, count, onGoTo }: Props) {
  return (
    <>
      {caption ? (
        <ScrollView tabIndex={0} className="max-h-32 grow-0" contentContainerClassName="px-4 py-3">
          <Text tone="onMedia" className="text-center">
            {caption}
          </Text>
        </ScrollView>
      ) : null}
      {count > 1 && (
        <View className="flex-row items-center justify-center gap-4 py-1">
          <IconButton
            icon={ChevronLeft}
            label="Previous"
            tone="ink"
            disabled={index === 0}
            onPress={() => onGoTo(index - 1)}
          />
          <Text
            variant="note"
            tone="onMediaMuted"
            className="tabular-nums"
          >{`${index + 1} of ${count}`}</Text>
          <IconButton
            icon={ChevronRight}
            label="Next"
            tone="ink"
            disabled={index === count - 1}
            onPress={() => onGoTo(index + 1)}
          />
        </View>
      )}
    </>
  );
}
