import type { LocalEvent } from '../../database/events';
import { searchEvents, type SearchLabels, type SearchResult } from '../search/searchEvents';
import type { EventReplacement, LiveView } from './changeJournal';
import {
  createFilterPredicate,
  EMPTY_FILTER,
  type EventFilter,
  type EventPredicate,
  type FilterContext,
  filterEvents,
  matchAnyEvent,
} from './eventFilter';
import type { EventIndex, SortedView } from './eventIndex';
import { replaceSortedEvents } from './eventOrder';
import { computeTotals, type EventTotals, updateTotals } from './eventTotals';

export interface EventSelection {
  events: readonly LocalEvent[];
  /** Ignores `statuses`, so that each status shows how many events choosing it would list. */
  totals: EventTotals;
  search: Omit<SearchResult, 'events'>;
}

interface SelectionOptions extends FilterContext {
  searchLabels?: SearchLabels;
  sortedView?: SortedView;
}

function filterReplacements(
  replacements: readonly EventReplacement[],
  matchesEvent: EventPredicate,
): EventReplacement[] {
  const keepMatch = (event: LocalEvent | null): LocalEvent | null =>
    event && matchesEvent(event) ? event : null;
  return replacements.map(({ previous, next }) => ({
    previous: keepMatch(previous),
    next: keepMatch(next),
  }));
}

/** The events that match `filter`. After the first read, only changed events are examined. */
export function createSelectionView(
  index: EventIndex,
  filter: EventFilter,
  { searchLabels = new Map(), sortedView = index.newestFirst, ...context }: SelectionOptions,
): LiveView<EventSelection> {
  const { statuses, searchText } = filter;
  const matchesOtherCriteria = createFilterPredicate({ ...filter, statuses: [] }, context);
  const matchesStatus = createFilterPredicate({ ...EMPTY_FILTER, statuses }, context);

  return index.createView<EventSelection>(
    () => {
      const { events: foundEvents, ...search } = searchEvents(
        sortedView.listEvents(),
        searchText,
        index.searchIndex,
        searchLabels,
      );
      const countedEvents = filterEvents(foundEvents, matchesOtherCriteria);
      return {
        events: filterEvents(countedEvents, matchesStatus),
        totals: computeTotals(countedEvents),
        search,
      };
    },
    ({ events, totals, search }, replacements) => {
      const counted = filterReplacements(
        replacements,
        event => matchesOtherCriteria(event) && search.matchesEvent(event),
      );
      const listed = filterReplacements(counted, matchesStatus);
      const isUnfiltered = [search.matchesEvent, matchesOtherCriteria, matchesStatus].every(
        predicate => predicate === matchAnyEvent,
      );
      return {
        events: isUnfiltered
          ? sortedView.listEvents()
          : replaceSortedEvents(events, listed, sortedView.compareEvents),
        totals: updateTotals(totals, counted),
        search,
      };
    },
  );
}
