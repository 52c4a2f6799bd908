import { type EventRecord, getChangeEventId } from '@reliefmark/domain';
import { findChanges, type StoredChange } from '../../database/changes';
import { foldStoredChanges } from '../../database/events';
import type { Workspace } from '../workspace';

export interface OutboxEntry extends StoredChange {
  /** Undefined when this device does not hold the event's create. */
  event: EventRecord | undefined;
}

/** The outbox in insertion order, each item with its event. `eventsById` is the projection. */
export async function loadOutboxEntries(
  { database, sync }: Workspace,
  eventsById: ReadonlyMap<string, EventRecord>,
): Promise<OutboxEntry[]> {
  const items = await sync.listOutboxItems();
  // A deleted or orphaned event is not in the projection, and its items still need a description.
  const missingIds = new Set(
    items.map(item => getChangeEventId(item.change)).filter(eventId => !eventsById.has(eventId)),
  );
  const rows = await database.read(executor => findChanges(executor, 'event_id', [...missingIds]));
  const folds = foldStoredChanges(
    rows.map(row => (row.state === 'orphaned' ? { ...row, state: 'confirmed' } : row)),
  );
  const hiddenById = new Map(folds.map(({ event }) => [event.id, event]));
  return items.map(item => {
    const eventId = getChangeEventId(item.change);
    return { ...item, event: eventsById.get(eventId) ?? hiddenById.get(eventId) };
  });
}
