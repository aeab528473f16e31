import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { indexOfMessage, type TimelineRow } from './rows';
import { useConversation } from './useConversation';
import { useSteadyRows } from './useSteadyRows';

/** Within this many points the list rests on its end; within the second, an arrival takes it there. */
const ON_END = 2;
const NEAR_END = 120;

/** A list that starts at a message shows a little of what came before. */
const BELOW_A_GLIMPSE = { viewOffset: -96 };

/**
 * Holds the list on its end while the reader leaves it there, and takes it where a jump asks.
 * FlashList's own following starts a frame late and lets go in a burst of messages.
 */
export function useScrollPosition(loaded: TimelineRow[], hasNewer: boolean, startId?: string) {
  const { timeline, destination } = useConversation();
  const reducedMotion = useReducedMotion();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const { rows, afterScroll, afterLayout } = useSteadyRows(loaded, list);
  const startIndex = indexOfMessage(rows, startId);
  const isHeld = useRef(startIndex === undefined);
  const lastOffset = useRef(0);
  const isFilled = useRef(false);
  const startPosition = startIndex === undefined ? undefined : BELOW_A_GLIMPSE;
  const [isAtEnd, setIsAtEnd] = useState(true);

  function keepHold() {
    if (isHeld.current) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // Left to itself, the list draws nothing above its starting row in the first frame.
  function fillScreen() {
    if (isFilled.current) return;
    isFilled.current = true;
    void list.current?.scrollToIndex({ index: startIndex ?? rows.length - 1, ...startPosition });
  }

  function noteDistance(distance: number) {
    if (distance < ON_END) isHeld.current = !hasNewer;
    setIsAtEnd(!hasNewer && (isHeld.current || distance < NEAR_END));
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = nativeEvent.contentOffset.y;
    if (offset < lastOffset.current) isHeld.current = false;
    lastOffset.current = offset;
    afterScroll();
    noteDistance(nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset);
  }

  // A list that opens at a message may never scroll, so its place is also worked out from its layout.
  function onCommitLayoutEffect() {
    afterLayout();
    fillScreen();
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
    // Loaded, but not yet among the rows.
    if (wanted.messageId && index === undefined) return destination.set({ ...wanted, isFar: true });
    isHeld.current = index === undefined;
    if (index === undefined) keepHold();
    else void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: !reducedMotion });
  });
  useEffect(() => destination.subscribe(() => travel()), [destination]);

  useEffect(() => timeline.setAtEnd(isAtEnd), [timeline, isAtEnd]);

  return {
    rows,
    isAtEnd,
    listProps: {
      ref: list,
      initialScrollIndex: startIndex,
      initialScrollIndexParams: startPosition,
      onScroll,
      onCommitLayoutEffect,
      onContentSizeChange: keepHold,
    },
  };
}
