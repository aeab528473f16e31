import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { Stage } from '@/components/media/Stage';
import { Pager } from '@/components/media/viewer/Pager';
import { ViewerFooter } from '@/components/media/viewer/ViewerFooter';
import { ViewerHeader } from '@/components/media/viewer/ViewerHeader';
import { ScreenHeader } from '@/components/ui';
import type { ScreenProps } from '@/types/routes';
import type { ViewerItem } from '@/types/routes/media';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>) {
  const { items } = route.params;
  const [index, setIndex] = useState(route.params.index);
  const pager = useRef<FlatList<ViewerItem>>(null);
  const isFocused = useIsFocused();
  const item = items[index];

  return (
    <Stage>
      {item ? <ViewerHeader item={item} /> : <ScreenHeader close />}
      <Pager
        ref={pager}
        items={items}
        index={index}
        paused={!isFocused}
        onTurn={setIndex}
        onDismiss={() => navigation.goBack()}
      />
      <ViewerFooter
        caption={item?.caption}
        index={index}
        count={items.length}
        onGoTo={(page) => pager.current?.scrollToIndex({ index: page, animated: false })}
      />
    </Stage>
  );
}
