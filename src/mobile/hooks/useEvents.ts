import { useStore } from 'zustand';
import type { LocalEvent } from '../database/events';
import type { EventStoreState } from '../stores/eventStore';
import { useFocusedStore } from './useFocusedStore';
import { useWorkspace } from './useWorkspace';

/** Use the returned object, not its `eventsById`, as a memo dependency. */
export function useEvents(): EventStoreState {
  return useFocusedStore(useWorkspace().stores.events, state => state);
}

/** Undefined while the events load, and when the event is deleted or unknown. */
export function useEvent(eventId: string | undefined): LocalEvent | undefined {
  return useStore(useWorkspace().stores.events, state =>
    eventId ? state.eventsById.get(eventId) : undefined,
  );
}
