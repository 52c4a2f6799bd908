import { useStore } from 'zustand';
import { useWorkspace } from './useWorkspace';

/** True when `eventId` names a deleted or unknown event; false while the events load. */
export function useIsEventMissing(eventId: string | undefined): boolean {
  return useStore(
    useWorkspace().stores.events,
    state =>
      eventId !== undefined && state.loadState === 'loaded' && !state.eventsById.has(eventId),
  );
}
