import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MapCamera } from '../platform/map';
import type { Runtime } from '../services/runtime';
import type { Workspace } from '../services/workspace';
import { createEventStore, type EventStore } from './eventStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createFilterStore, type FilterStore } from './filterStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createOfflineMapStore, type OfflineMapStore } from './offlineMapStore';

export interface AppStores {
  feedback: FeedbackStore;
  location: LocationStore;
  offlineMaps: OfflineMapStore;
}

/** The stores that last as long as one member's workspace. */
export interface WorkspaceStores {
  events: EventStore;
  filter: FilterStore;
  /** The home map's latest camera, at which the other maps open. */
  homeMap: StoreApi<{ camera: MapCamera | null }>;
}

export function createAppStores({ adapters, sessions }: Runtime): AppStores {
  const feedback = createFeedbackStore(adapters);
  // Feedback from a screen that a sign-out has unmounted no longer applies.
  sessions.state.subscribe(() => {
    feedback.getState().dialog?.resolve(false);
    feedback.setState({ toast: null });
  });
  return {
    feedback,
    location: createLocationStore(adapters),
    offlineMaps: createOfflineMapStore(adapters),
  };
}

export function createWorkspaceStores({ database }: Workspace): WorkspaceStores {
  const events = createEventStore(database);
  void events.getState().loadEvents();
  return {
    events,
    filter: createFilterStore(),
    homeMap: createStore<{ camera: MapCamera | null }>(() => ({ camera: null })),
  };
}
