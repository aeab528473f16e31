import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { indexOfMessage, type TimelineRow } from './rows';
import { useConversation } from './useConversation';

/** Within this many points the list rests on its end; within the second, an arrival takes it there. */
const ON_END = 2;
const NEAR_END = 120;

/**
 * Holds the list on its end while the reader leaves it there, and takes it where a jump asks.
 * FlashList's own following starts a frame late and lets go in a burst of messages.
 */
export function useScrollPosition(rows: TimelineRow[], hasNewer: boolean, startsAtEnd: boolean) {
  const { timeline, destination } = useConversation();
  const reducedMotion = useReducedMotion();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const isHeld = useRef(startsAtEnd);
  const lastOffset = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);

  function keepHold() {
    if (isHeld.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function noteDistance(distance: number) {
    if (distance < ON_END) isHeld.current = !hasNewer;
    setIsAtEnd(!hasNewer && (isHeld.current || distance < NEAR_END));
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    if (offset < lastOffset.current) isHeld.current = false;
    lastOffset.current = offset;
    noteDistance(nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset);
  }

  // A list that opens at a message may never scroll, so its place is also worked out from its layout.
  function onCommitLayoutEffect() {
    if (isHeld.current || !list.current) return keepHold();
    const hidden =
      list.current.getChildContainerDimensions().height - list.current.getWindowSize().height;
    if (lastOffset.current === 0) noteDistance(hidden - list.current.getAbsoluteLastScrollOffset());
  }

  const followArrival = useEffectEvent(() => {
    if (isAtEnd && lastOffset.current > 0) isHeld.current = !hasNewer;
  });
  const newestId = rows.at(-1)?.messages[0].id;
  useLayoutEffect(() => followArrival(), [newestId]);

  const travel = useEffectEvent(() => {
    const wanted = destination.get();
    if (!wanted || wanted.isFar) return;
    const index = indexOfMessage(rows, wanted.messageId);
    isHeld.current = index === undefined;
    if (index === undefined) keepHold();
    else void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: !reducedMotion });
  });
  useEffect(() => destination.subscribe(() => travel()), [destination]);

  useEffect(() => timeline.setAtEnd(isAtEnd), [timeline, isAtEnd]);

  return {
    isAtEnd,
    listProps: { ref: list, onScroll, onCommitLayoutEffect, onContentSizeChange: keepHold },
  };
}
