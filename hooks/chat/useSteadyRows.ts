import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { indexOfMessage, type TimelineRow } from './rows';

/** Less than the height of any row. */
const SLIVER = 28;

/**
 * Lets older rows in only just after a layout in which a row starts at the top of the screen, as
 * one does all the time in a scroll. FlashList holds its place by estimated heights, so at any other
 * moment the list would slip.
 */
export function useSteadyRows(
  loaded: TimelineRow[],
  list: RefObject<FlashListRef<TimelineRow> | null>,
) {
  const oldestId = loaded[0]?.messages[0].id;
  const [firstId, setFirstId] = useState(oldestId);
  const [dueId, setDueId] = useState(oldestId);
  const frame = useRef(0);

  /** The row that starts at the top of the screen, if one does. */
  function alignedIndex() {
    if (!list.current) return undefined;
    const index = list.current.getFirstVisibleIndex();
    const top = list.current.getLayout(index)?.y ?? 0;
    return list.current.getAbsoluteLastScrollOffset() - top < SLIVER ? index : undefined;
  }

  function checkAlignment() {
    if (dueId !== oldestId && alignedIndex() !== undefined) setDueId(oldestId);
  }

  // A layout may itself move the list, which reports where it stands only in the next frame.
  function afterLayout() {
    cancelAnimationFrame(frame.current);
    if (dueId === firstId) return checkAlignment();
    const heldIndex = list.current?.getFirstVisibleIndex();
    frame.current = requestAnimationFrame(() =>
      alignedIndex() === heldIndex ? setFirstId(dueId) : setDueId(firstId),
    );
  }

  return {
    rows: loaded.slice(indexOfMessage(loaded, firstId)),
    afterScroll: checkAlignment,
    afterLayout,
  };
}
