import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState } from 'react';
import { toRows, type TimelineRow } from '@/hooks/chat/rows';
import { useConversation } from '@/hooks/chat/useConversation';
import { useScrollPosition } from '@/hooks/chat/useScrollPosition';
import { useObservable } from '@/hooks/useObservable';
import { HistoryEdge } from '../HistoryEdge';
import { MessageRow } from '../messages/MessageRow';
import { LatestButton } from './LatestButton';

const FROM_BOTTOM = { startRenderingFromBottom: true };

/** With room above the first row, the list would hold on to an unmeasured one when older rows come. */
const FLOATING = { position: 'absolute', alignSelf: 'center', zIndex: 1 } as const;

const keyOf = ({ messages }: TimelineRow) => messages[0].id;
const typeOf = ({ messages }: TimelineRow) =>
  messages.length > 1 ? 'album' : messages[0].content.kind;
const drawRow = ({ item }: ListRenderItemInfo<TimelineRow>) => <MessageRow row={item} />;

export function MessageList({ startId }: { startId?: string }) {
  const { timeline } = useConversation();
  const [isDrawn, setIsDrawn] = useState(false);
  const state = useObservable(timeline);
  const { hasOlder, hasNewer, error } = state;
  const { rows, isAtEnd, listProps } = useScrollPosition(toRows(state, startId), hasNewer, startId);

  return (
    <>
      <FlashList
        {...listProps}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={drawRow}
        // Rows beyond the screen wait for the first frame.
        drawDistance={isDrawn ? 250 : 0}
        onLoad={() => setIsDrawn(true)}
        ListHeaderComponent={isAtEnd && !error ? null : <HistoryEdge timeline={timeline} />}
        ListHeaderComponentStyle={FLOATING}
        maintainVisibleContentPosition={FROM_BOTTOM}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onStartReached={hasOlder ? timeline.loadOlder : undefined}
        onStartReachedThreshold={isAtEnd ? 0.2 : 2}
        onEndReached={hasNewer ? timeline.loadNewer : undefined}
      />
      {!isAtEnd && <LatestButton />}
    </>
  );
}
