import type { EventRecord, EventStatus, EventType } from '@reliefmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The part of the filter that the map and the list share. An empty list matches every value. */
export interface SharedFilter {
  types: readonly EventType[];
  statuses: readonly EventStatus[];
}

export interface FilterState extends SharedFilter {
  updateFilter(update: Partial<SharedFilter>): void;
  /** Clears whichever criterion would hide `event`. */
  revealEvent(event: Pick<EventRecord, 'type' | 'status'>): void;
}

export type FilterStore = StoreApi<FilterState>;

export function createFilterStore(): FilterStore {
  return createStore<FilterState>(set => ({
    types: [],
    statuses: [],
    updateFilter: update => set(update),
    revealEvent: ({ type, status }) =>
      set(({ types, statuses }) => ({
        types: types.length === 0 || types.includes(type) ? types : [],
        statuses: statuses.length === 0 || statuses.includes(status) ? statuses : [],
      })),
  }));
}
