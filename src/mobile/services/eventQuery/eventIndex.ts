import type { LocalEvent } from '../../database/events';
import { createSearchIndex, type SearchIndex } from '../search/searchIndex';
import { type ChangeJournal, createChangeJournal, type LiveView } from './changeJournal';
import {
  compareNewestFirst,
  type EventComparator,
  replaceSortedEvents,
  sortByKey,
  type SortKeyGetter,
} from './eventOrder';

/** All events in one order. */
export interface SortedView {
  listEvents: LiveView<readonly LocalEvent[]>;
  compareEvents: EventComparator;
}

/** The events in memory. The cost of `setEvent` does not depend on their number. */
export interface EventIndex extends Pick<ChangeJournal, 'createView'> {
  eventsById: ReadonlyMap<string, LocalEvent>;
  searchIndex: SearchIndex;
  newestFirst: SortedView;
  /** A null `event` removes it. */
  setEvent(eventId: string, event: LocalEvent | null): void;
  createSortedView(getSortKey: SortKeyGetter): SortedView;
}

export function createEventIndex(): EventIndex {
  const eventsById = new Map<string, LocalEvent>();
  const journal = createChangeJournal();
  const searchIndex = createSearchIndex();

  function createView(
    sortEvents: () => readonly LocalEvent[],
    compareEvents: EventComparator,
  ): SortedView {
    return {
      compareEvents,
      listEvents: journal.createView(sortEvents, (events, replacements) =>
        replaceSortedEvents(events, replacements, compareEvents),
      ),
    };
  }

  const newestFirst = createView(
    () => Array.from(eventsById.values()).sort(compareNewestFirst),
    compareNewestFirst,
  );

  return {
    eventsById,
    searchIndex,
    newestFirst,
    createView: journal.createView,
    setEvent(eventId, event) {
      const replacement = { previous: eventsById.get(eventId) ?? null, next: event };
      if (event) eventsById.set(eventId, event);
      else eventsById.delete(eventId);
      journal.append(replacement);
      searchIndex.replaceEvent(replacement);
    },
    createSortedView: getSortKey =>
      createView(
        () => sortByKey(newestFirst.listEvents(), getSortKey),
        (first, second) =>
          getSortKey(first) - getSortKey(second) || compareNewestFirst(first, second),
      ),
  };
}
