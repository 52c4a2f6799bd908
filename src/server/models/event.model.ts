import type { ActionEntry, EventRecord } from '@reliefmark/domain';
import { and, asc, eq, gt } from 'drizzle-orm';
import { insertRows } from './bulkStatements';
import type { Storage } from './storage';
import { actionEntries, events } from './sync.tables';

export type BodyEvent = EventRecord & { bodyId: string };

function decodeEvent({ cipher }: Storage, row: typeof events.$inferSelect): BodyEvent {
  const event = cipher.decryptJson<EventRecord>(
    `events/${row.bodyId}/${row.id}`,
    row.encryptedContent,
  );
  return { ...event, bodyId: row.bodyId };
}

export async function upsertEvents(
  storage: Storage,
  bodyId: string,
  records: EventRecord[],
): Promise<void> {
  const rows = records.map(event => ({
    bodyId,
    id: event.id,
    deleted: event.deleted,
    encryptedContent: storage.cipher.encryptJson(`events/${bodyId}/${event.id}`, event),
  }));
  await insertRows(storage.executor, events, rows, [events.deleted, events.encryptedContent]);
}

export async function insertActionEntries(
  storage: Storage,
  bodyId: string,
  actions: ActionEntry[],
): Promise<void> {
  const rows = actions.map(action => ({
    bodyId,
    eventId: action.eventId,
    id: action.id,
    encryptedContent: storage.cipher.encryptJson(
      `action_entries/${bodyId}/${action.eventId}/${action.id}`,
      action,
    ),
  }));
  await insertRows(storage.executor, actionEntries, rows);
}

export async function findEvent(
  storage: Storage,
  bodyId: string,
  eventId: string,
): Promise<BodyEvent | null> {
  const [row] = await storage.executor
    .select()
    .from(events)
    .where(and(eq(events.bodyId, bodyId), eq(events.id, eventId)));
  return row ? decodeEvent(storage, row) : null;
}

/** Undeleted events in id order. */
export async function listEventsAfter(
  storage: Storage,
  bodyId: string,
  afterId: string,
  limit: number,
): Promise<BodyEvent[]> {
  const rows = await storage.executor
    .select()
    .from(events)
    .where(and(eq(events.bodyId, bodyId), gt(events.id, afterId), eq(events.deleted, false)))
    .orderBy(asc(events.id))
    .limit(limit);
  return rows.map(row => decodeEvent(storage, row));
}

export async function listActionEntries(
  storage: Storage,
  bodyId: string,
  eventId: string,
): Promise<ActionEntry[]> {
  const rows = await storage.executor
    .select()
    .from(actionEntries)
    .where(and(eq(actionEntries.bodyId, bodyId), eq(actionEntries.eventId, eventId)));
  return rows.map(row =>
    storage.cipher.decryptJson(
      `action_entries/${bodyId}/${row.eventId}/${row.id}`,
      row.encryptedContent,
    ),
  );
}
