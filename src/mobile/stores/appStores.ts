import type { Runtime } from '../services/runtime';
import type { Workspace } from '../services/workspace';
import { createEventStore, type EventStore } from './eventStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createFilterStore, type FilterStore } from './filterStore';
import { createLocationStore, type LocationStore } from './locationStore';

export interface AppStores {
  feedback: FeedbackStore;
  location: LocationStore;
}

/** The stores that last as long as one member's workspace. */
export interface WorkspaceStores {
  events: EventStore;
  filter: FilterStore;
}

export function createAppStores({ adapters, sessions }: Runtime): AppStores {
  const feedback = createFeedbackStore(adapters);
  // A question from a screen that a sign-out has unmounted no longer applies.
  sessions.state.subscribe(() => feedback.getState().dialog?.resolve(false));
  return { feedback, location: createLocationStore(adapters) };
}

export function createWorkspaceStores({ database }: Workspace): WorkspaceStores {
  const events = createEventStore(database);
  void events.getState().loadEvents();
  return { events, filter: createFilterStore() };
}
