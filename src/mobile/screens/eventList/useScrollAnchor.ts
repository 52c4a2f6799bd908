import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { LocalEvent } from '../../database/events';
import { findPartitionIndex } from '../../services/eventQuery/eventOrder';
import type { EventListState } from './useEventList';

/**
 * Once the header has scrolled away, keeps the rows in place when events change above them, and
 * returns to the top for a new filter. FlashList's own anchoring would follow the first row after
 * a change of the search text too, and so scroll the search field away while it is being typed in.
 */
export function useScrollAnchor(
  listRef: RefObject<FlashListRef<LocalEvent> | null>,
  { events, filter, compareEvents }: EventListState,
): void {
  const previousRef = useRef({ events, filter, compareEvents });

  useLayoutEffect(() => {
    const list = listRef.current;
    const previous = previousRef.current;
    previousRef.current = { events, filter, compareEvents };
    if (!list || previous.events === events) return;
    const offset = list.getAbsoluteLastScrollOffset();
    if (offset <= list.getFirstItemOffset()) return;
    if (previous.filter !== filter) return list.scrollToTop({ animated: false });
    if (previous.compareEvents !== compareEvents) return;

    const previousIndex = list.getFirstVisibleIndex();
    const anchor = previous.events[previousIndex];
    if (!anchor) return;
    const index = findPartitionIndex(events, event => compareEvents(event, anchor) < 0);
    const [previousLayout, layout] = [list.getLayout(previousIndex), list.getLayout(index)];
    if (index !== previousIndex && previousLayout && layout) {
      list.scrollToOffset({ offset: offset + layout.y - previousLayout.y, animated: false });
    }
  }, [compareEvents, events, filter, listRef]);
}
