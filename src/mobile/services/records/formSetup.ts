import { type EventRecord, getEventFields } from '@reliefmark/domain';
import { findChanges } from '../../database/changes';
import { findLatestDraftName } from '../../database/drafts';
import { foldStoredChanges } from '../../database/events';
import type { IdGenerator } from '../../platform/system';
import type { Workspace } from '../workspace';
import type { ActionFormValues } from './actionFormValues';
import { createFormValues, EMPTY_EVENT_FORM, type EventFormValues } from './eventFormValues';
import type { EventLocation } from './placement';

/** Followed by the event's id, so that one unfinished event never overwrites another. */
const NEW_EVENT_DRAFT_PREFIX = 'new_event:';

type DraftStorage = Pick<Workspace, 'database' | 'recorder'>;

/** What a form opens with. */
export interface FormSetup<Values> {
  /** The id of the event or action that the form saves. */
  recordId: string;
  draftName: string;
  initialValues: Values;
  /** The values of a restored draft, which replace those in `initialValues`. */
  draftValues: Partial<Values> | null;
}

export interface EventFormSetup extends FormSetup<EventFormValues> {
  /** The edited event as it was when the form opened; null for a new event. */
  originalEvent: EventRecord | null;
  /** True when the draft of another new event exists and was not restored. */
  hasOtherDraft: boolean;
}

/** Restores the latest draft, unless `location` is a pin that the user has just placed. */
export async function loadNewEventSetup(
  { database, recorder }: DraftStorage,
  ids: IdGenerator,
  location: EventLocation | null,
): Promise<EventFormSetup> {
  const latestName = await database.read(executor =>
    findLatestDraftName(executor, NEW_EVENT_DRAFT_PREFIX),
  );
  const restoredName = location ? undefined : latestName;
  const draftName = restoredName ?? NEW_EVENT_DRAFT_PREFIX + ids.createUuid();
  return {
    recordId: draftName.slice(NEW_EVENT_DRAFT_PREFIX.length),
    draftName,
    initialValues: { ...EMPTY_EVENT_FORM, location },
    draftValues: restoredName ? await recorder.loadDraft(restoredName) : null,
    originalEvent: null,
    hasOtherDraft: latestName !== restoredName,
  };
}

/** Resolves to null when the event is deleted or unknown. */
export async function loadEventEditSetup(
  { database, recorder }: DraftStorage,
  eventId: string,
): Promise<EventFormSetup | null> {
  const [fold] = foldStoredChanges(
    await database.read(executor => findChanges(executor, 'event_id', [eventId])),
  );
  if (!fold || fold.event.deleted) return null;
  const draftName = `event_edit:${eventId}`;
  return {
    recordId: eventId,
    draftName,
    initialValues: createFormValues(getEventFields(fold.event)),
    draftValues: await recorder.loadDraft(draftName),
    originalEvent: fold.event,
    hasOtherDraft: false,
  };
}

export async function loadActionSetup(
  { recorder }: DraftStorage,
  ids: IdGenerator,
  eventId: string,
): Promise<FormSetup<ActionFormValues>> {
  const draftName = `action:${eventId}`;
  return {
    recordId: ids.createUuid(),
    draftName,
    initialValues: { text: '', occurredAtMs: null },
    draftValues: await recorder.loadDraft(draftName),
  };
}
