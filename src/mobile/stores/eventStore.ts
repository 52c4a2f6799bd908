import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceDatabase } from '../database/deviceDatabase';
import { type EventUpdates, listEventsAfter, type LocalEvent } from '../database/events';

const LOAD_PAGE_SIZE = 2000;

export interface EventStoreState {
  loadState: 'loading' | 'loaded' | 'failed';
  /**
   * Mutated in place, so that a commit costs the same with any number of events. The state object
   * is new after each commit, and an event object is replaced only when that event changes.
   */
  eventsById: ReadonlyMap<string, LocalEvent>;
  /** The difference from the previous state. Events of the initial load are not listed here. */
  updates: EventUpdates;
  loadEvents(): Promise<void>;
}

export type EventStore = StoreApi<EventStoreState>;

/** Mirrors the `events` projection. The caller starts `loadEvents`. */
export function createEventStore(database: DeviceDatabase): EventStore {
  const eventsById = new Map<string, LocalEvent>();

  /** Applies the page inside the read, so that a later commit cannot be overwritten by it. */
  function loadPage(afterId: string): Promise<string | undefined> {
    return database.read(async executor => {
      const events = await listEventsAfter(executor, afterId, LOAD_PAGE_SIZE);
      for (const event of events) eventsById.set(event.id, event);
      return events[LOAD_PAGE_SIZE - 1]?.id;
    });
  }

  const store = createStore<EventStoreState>(set => ({
    loadState: 'loading',
    eventsById,
    updates: new Map(),
    async loadEvents() {
      try {
        let afterId: string | undefined = '';
        while (afterId !== undefined) afterId = await loadPage(afterId);
        set({ loadState: 'loaded', updates: new Map() });
      } catch {
        set({ loadState: 'failed', updates: new Map() });
      }
    },
  }));

  database.onCommit(({ events: updates }) => {
    for (const [eventId, event] of updates) {
      if (event) eventsById.set(eventId, event);
      else eventsById.delete(eventId);
    }
    store.setState({ updates });
  });
  return store;
}
