import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { View } from 'react-native';
import { indexOfMessage, toRows, type TimelineRow } from '@/hooks/chat/rows';
import { useConversation } from '@/hooks/chat/useConversation';
import { useScrollPosition } from '@/hooks/chat/useScrollPosition';
import { useObservable } from '@/hooks/useObservable';
import { HistoryEdge } from '../HistoryEdge';
import { MessageRow } from '../messages/MessageRow';
import { LatestButton } from './LatestButton';

/** Leaves a glimpse of what came before the message that the list starts at. */
const START_POSITION = { viewOffset: -96 };
const FROM_BOTTOM = { startRenderingFromBottom: true };

const keyOf = ({ messages }: TimelineRow) => messages[0].id;
const typeOf = ({ messages }: TimelineRow) =>
  messages.length > 1 ? 'album' : messages[0].content.kind;
const drawRow = ({ item }: ListRenderItemInfo<TimelineRow>) => <MessageRow row={item} />;

export function MessageList({ startId }: { startId?: string }) {
  const { timeline } = useConversation();
  const state = useObservable(timeline);
  const { hasOlder, hasNewer } = state;
  const rows = toRows(state);
  const startIndex = indexOfMessage(rows, startId);
  const { isAtEnd, listProps } = useScrollPosition(rows, hasNewer, startIndex === undefined);

  return (
    <View className="flex-1">
      <FlashList
        {...listProps}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={drawRow}
        ListHeaderComponent={<HistoryEdge timeline={timeline} />}
        initialScrollIndex={startIndex}
        initialScrollIndexParams={startIndex === undefined ? undefined : START_POSITION}
        maintainVisibleContentPosition={FROM_BOTTOM}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onStartReached={hasOlder ? timeline.loadOlder : undefined}
        onStartReachedThreshold={0.5}
        onEndReached={hasNewer ? timeline.loadNewer : undefined}
      />
      {!isAtEnd && <LatestButton />}
    </View>
  );
}
