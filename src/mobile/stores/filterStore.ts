import type { EventRecord } from '@reliefmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EMPTY_FILTER, type EventFilter } from '../services/eventQuery/eventFilter';

/** The list applies every criterion; the map shares `types` and `statuses` with it. */
export interface FilterState extends EventFilter {
  updateFilter(update: Partial<EventFilter>): void;
  /** Sets `criteria` and clears every other criterion, including the search text. */
  replaceFilter(criteria?: Partial<EventFilter>): void;
  /** Clears whichever shared criterion would hide `event`. */
  revealEvent(event: Pick<EventRecord, 'type' | 'status'>): void;
}

export type FilterStore = StoreApi<FilterState>;

export function createFilterStore(): FilterStore {
  return createStore<FilterState>(set => ({
    ...EMPTY_FILTER,
    updateFilter: update => set(update),
    replaceFilter: criteria => set({ ...EMPTY_FILTER, ...criteria }),
    revealEvent: ({ type, status }) =>
      set(state => {
        const hidesType = state.types.length > 0 && !state.types.includes(type);
        const hidesStatus = state.statuses.length > 0 && !state.statuses.includes(status);
        // An unchanged state keeps the list's selection and scroll position.
        if (!hidesType && !hidesStatus) return state;
        return { ...(hidesType && { types: [] }), ...(hidesStatus && { statuses: [] }) };
      }),
  }));
}
