import { getChangeEventId, type LoggedChange } from '@reliefmark/domain';
import { and, asc, desc, eq, gt, lte } from 'drizzle-orm';
import { insertRows, matchAnyValue } from './bulkStatements';
import type { Storage } from './storage';
import { changes } from './sync.tables';

export interface LogPosition {
  sequence: number;
  serverUpdatedAt: number;
  checkpoint: string;
}

export interface LogEntry extends LogPosition {
  change: LoggedChange;
}

interface SerializedChange {
  serverUpdatedAt: number;
  /** A `LoggedChange` as UTF-8 JSON. */
  json: Buffer;
}

const CONTENT_COLUMNS = {
  serverUpdatedAt: changes.serverUpdatedAt,
  encryptedContent: changes.encryptedContent,
};

function getRowIdentity(bodyId: string, serverUpdatedAt: number): string {
  return `changes/${bodyId}/${serverUpdatedAt}`;
}

export async function appendChanges(
  storage: Storage,
  bodyId: string,
  entries: LogEntry[],
): Promise<void> {
  const rows = entries.map(({ change, sequence, serverUpdatedAt, checkpoint }) => ({
    bodyId,
    sequence,
    serverUpdatedAt,
    checkpoint,
    id: change.id,
    eventId: getChangeEventId(change),
    encryptedContent: storage.cipher.encryptJson(getRowIdentity(bodyId, serverUpdatedAt), change),
  }));
  await insertRows(storage.executor, changes, rows);
}

export async function findStoredChangeIds(
  storage: Storage,
  bodyId: string,
  changeIds: string[],
): Promise<Set<string>> {
  const rows = await storage.executor
    .select({ id: changes.id })
    .from(changes, { forceIndex: 'changes_id' })
    .where(and(matchAnyValue(changes.id, changeIds), eq(changes.bodyId, bodyId)));
  return new Set(rows.map(row => row.id));
}

export async function listEventChanges(
  storage: Storage,
  bodyId: string,
  eventIds: string[],
): Promise<LoggedChange[]> {
  const rows = await storage.executor
    .select(CONTENT_COLUMNS)
    .from(changes, { forceIndex: 'changes_event' })
    .where(and(matchAnyValue(changes.eventId, eventIds), eq(changes.bodyId, bodyId)));
  return rows.map(row =>
    storage.cipher.decryptJson(getRowIdentity(bodyId, row.serverUpdatedAt), row.encryptedContent),
  );
}

export async function listChangesAfter(
  storage: Storage,
  bodyId: string,
  sinceMs: number,
  limit: number,
): Promise<SerializedChange[]> {
  const rows = await storage.executor
    .select(CONTENT_COLUMNS)
    .from(changes)
    .where(and(eq(changes.bodyId, bodyId), gt(changes.serverUpdatedAt, sinceMs)))
    .orderBy(asc(changes.serverUpdatedAt))
    .limit(limit);
  return rows.map(({ serverUpdatedAt, encryptedContent }) => ({
    serverUpdatedAt,
    json: storage.cipher.decryptBytes(getRowIdentity(bodyId, serverUpdatedAt), encryptedContent),
  }));
}

/** The position of the last change whose `serverUpdatedAt` is at most `timeMs`. */
export async function findLogPosition(
  storage: Storage,
  bodyId: string,
  timeMs: number,
): Promise<LogPosition | undefined> {
  const { sequence, serverUpdatedAt, checkpoint } = changes;
  const [row] = await storage.executor
    .select({ sequence, serverUpdatedAt, checkpoint })
    .from(changes, { forceIndex: 'PRIMARY' })
    .where(and(eq(changes.bodyId, bodyId), lte(serverUpdatedAt, timeMs)))
    .orderBy(desc(serverUpdatedAt))
    .limit(1);
  return row;
}
