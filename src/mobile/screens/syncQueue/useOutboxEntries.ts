import { type EventRecord, getChangeEventId } from '@reliefmark/domain';
import { useEffect, useState } from 'react';
import { findChanges, type StoredChange } from '../../database/changes';
import { foldStoredChanges } from '../../database/events';
import { useEvents } from '../../hooks/useEvents';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { Workspace } from '../../services/workspace';

export interface OutboxEntry extends StoredChange {
  /** Undefined when this device does not hold the event's create. */
  event: EventRecord | undefined;
}

async function loadEntries(
  { database, sync }: Workspace,
  eventsById: ReadonlyMap<string, EventRecord>,
): Promise<OutboxEntry[]> {
  const items = await sync.listOutboxItems();
  // A deleted event has no row in the projection, and its items still need a description.
  const missingIds = new Set(
    items.map(item => getChangeEventId(item.change)).filter(eventId => !eventsById.has(eventId)),
  );
  const rows = await database.read(executor => findChanges(executor, 'event_id', [...missingIds]));
  const deletedById = new Map(foldStoredChanges(rows).map(({ event }) => [event.id, event]));
  return items.map(item => {
    const eventId = getChangeEventId(item.change);
    return { ...item, event: eventsById.get(eventId) ?? deletedById.get(eventId) };
  });
}

/** The outbox in insertion order, reloaded after each commit. */
export function useOutboxEntries(): OutboxEntry[] | 'loading' | 'failed' {
  const workspace = useWorkspace();
  const events = useEvents();
  const [entries, setEntries] = useState<OutboxEntry[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    // Database reads complete in order, so an earlier result cannot replace a later one.
    loadEntries(workspace, events.eventsById).then(setEntries, () => setEntries('failed'));
  }, [events, workspace]);
  return entries;
}
