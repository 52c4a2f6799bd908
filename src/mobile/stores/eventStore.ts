import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceDatabase } from '../database/deviceDatabase';
import { type EventUpdates, listEventsAfter, type LocalEvent } from '../database/events';
import { createEventIndex, type EventIndex } from '../services/eventQuery/eventIndex';

const LOAD_PAGE_SIZE = 5000;
/** Leaves the first second after a load or a commit to the screen that draws it. */
const INDEXING_DELAY_MS = 1000;
/** Small enough for a batch to fit between two frames. */
const INDEXING_BATCH_SIZE = 200;

export interface EventStoreState {
  loadState: 'loading' | 'loaded' | 'failed';
  /**
   * Mutated in place, so that a commit costs the same with any number of events. The state object
   * is new after each commit, and an event object is replaced only when that event changes.
   */
  eventsById: ReadonlyMap<string, LocalEvent>;
  /** The difference from the previous state. Events of the initial load are not listed here. */
  updates: EventUpdates;
  /** Sorts, filters and searches `eventsById`. The same object in every state. */
  index: EventIndex;
  loadEvents(): Promise<void>;
}

export type EventStore = StoreApi<EventStoreState>;

/** Mirrors the `events` projection. The caller starts `loadEvents`. */
export function createEventStore(database: DeviceDatabase): EventStore {
  const index = createEventIndex();
  let isIndexing = false;

  function runIndexingBatch(): void {
    isIndexing = index.searchIndex.indexBatch(INDEXING_BATCH_SIZE);
    if (isIndexing) setTimeout(runIndexingBatch, 0);
  }

  /** Builds the search index in idle time, so that the first keystroke does not have to. */
  function scheduleIndexing(): void {
    if (!isIndexing) setTimeout(runIndexingBatch, INDEXING_DELAY_MS);
    isIndexing = true;
  }

  /** Applies the page inside the read, so that a later commit cannot be overwritten by it. */
  function loadPage(afterRowId: number): Promise<number | undefined> {
    return database.read(async executor => {
      const { events, nextRowId } = await listEventsAfter(executor, afterRowId, LOAD_PAGE_SIZE);
      for (const event of events) index.setEvent(event.id, event);
      return nextRowId;
    });
  }

  const store = createStore<EventStoreState>(set => ({
    loadState: 'loading',
    eventsById: index.eventsById,
    index,
    updates: new Map(),
    async loadEvents() {
      try {
        let afterRowId: number | undefined = 0;
        while (afterRowId !== undefined) afterRowId = await loadPage(afterRowId);
        set({ loadState: 'loaded', updates: new Map() });
        // Sorts the events before the list is first opened.
        setTimeout(index.newestFirst.listEvents, INDEXING_DELAY_MS);
        scheduleIndexing();
      } catch {
        set({ loadState: 'failed', updates: new Map() });
      }
    },
  }));

  database.onCommit(({ events: updates }) => {
    for (const [eventId, event] of updates) index.setEvent(eventId, event);
    store.setState({ updates });
    scheduleIndexing();
  });
  return store;
}
