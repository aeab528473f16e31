import type { FlashListRef } from '@shopify/flash-list';
import { useState, type RefObject } from 'react';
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

  function checkAlignment() {
    if (dueId === oldestId || !list.current) return;
    const top = list.current.getLayout(list.current.getFirstVisibleIndex())?.y ?? 0;
    if (list.current.getAbsoluteLastScrollOffset() - top < SLIVER) setDueId(oldestId);
  }

  function afterLayout() {
    if (dueId === firstId) checkAlignment();
    else requestAnimationFrame(() => setFirstId(dueId));
  }

  return {
    rows: loaded.slice(indexOfMessage(loaded, firstId)),
    afterScroll: checkAlignment,
    afterLayout,
  };
}
