import { ScrollView } from 'react-native';
import { cn, Touchable } from '@/components/ui';
import type { Local, Visual } from '@/domain/media/types';
import { usePicture } from '@/hooks/media/usePicture';
import { Picture } from '../Picture';

type Item = Local<Visual>;

function Thumbnail({ item }: { item: Item }) {
  return <Picture media={item} uri={usePicture(item).uri} />;
}

export function Filmstrip({
  items,
  shown,
  onShow,
}: {
  items: Item[];
  shown: Item;
  onShow: (item: Item) => void;
}) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow justify-center gap-2 px-3 pt-3"
    >
      {items.map((item, index) => (
        <Touchable
          key={item.uri}
          aria-label={`Show ${item.kind} ${index + 1} of ${items.length}`}
          className={cn(
            'size-14 overflow-hidden rounded-segment border-2',
            item === shown ? 'border-on-media' : 'border-media opacity-70',
          )}
          onPress={() => onShow(item)}
        >
          <Thumbnail item={item} />
        </Touchable>
      ))}
    </ScrollView>
  );
}
