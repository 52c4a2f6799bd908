import {
  type ActionEntry,
  type AuthoredChange,
  type EventRecord,
  foldChanges,
  type FoldResult,
  groupChangesByEvent,
  isEventCreate,
  isGeocodeUpdate,
} from '@reliefmark/domain';
import { findChanges, groupRowsByEvent, type StoredChange } from './changes';
import { readMetadata, writeMetadata } from './metadata';
import {
  executeForValues,
  replaceRows,
  splitChunks,
  type SqlExecutor,
  type Transaction,
} from './statements';

/** Raise it when `LocalEvent` or the fold changes; the projection is then rebuilt at start-up. */
const PROJECTION_VERSION = 1;
const FOLD_BATCH_SIZE = 900;
/** Keeps a row within the 2 MB that Android's CursorWindow can read. */
const MAX_ACTION_TEXT_LENGTH = 200_000;

export type RecordSyncState = 'synced' | 'pending' | 'failed';

/** In order of precedence for an event whose changes are in several states. */
const UNSYNCED_STATES = ['failed', 'pending'] as const;

/** A row of the projection: an undeleted event with what lists, pins and search need. */
export interface LocalEvent extends EventRecord {
  syncState: RecordSyncState;
  actionCount: number;
  latestAction: Pick<ActionEntry, 'text' | 'occurredAt'> | null;
  /** The text of the actions, joined with newlines. */
  actionText: string;
}

/** Maps an event id to its new row, or to null when the event is gone. */
export type EventUpdates = ReadonlyMap<string, LocalEvent | null>;

export function getSyncState({ change, state }: StoredChange): RecordSyncState {
  if (isGeocodeUpdate(change)) return 'synced';
  if (state === 'failed' || state === 'rejected') return 'failed';
  return state === 'pending' ? 'pending' : 'synced';
}

/** The changes that count in the fold. A rejected create stays, so that it can be corrected. */
export function selectFoldedChanges(rows: readonly StoredChange[]): AuthoredChange[] {
  return rows
    .filter(
      ({ change, state }) =>
        state !== 'orphaned' && (state !== 'rejected' || isEventCreate(change)),
    )
    .map(row => row.change);
}

/** Folds every event that has its create among `rows`, deleted ones included. */
export function foldStoredChanges(rows: readonly StoredChange[]): FoldResult[] {
  return [...groupChangesByEvent(selectFoldedChanges(rows)).values()].flatMap(
    changes => foldChanges(changes) ?? [],
  );
}

/** `rows` are the changes of one event. Returns null for a deleted event and without the create. */
function projectEvent(rows: readonly StoredChange[]): LocalEvent | null {
  const fold = foldChanges(selectFoldedChanges(rows));
  if (!fold || fold.event.deleted) return null;
  const { event, actions } = fold;
  const latest = actions[actions.length - 1];
  const syncStates = rows.map(getSyncState);
  return Object.assign(event, {
    syncState: UNSYNCED_STATES.find(state => syncStates.includes(state)) ?? ('synced' as const),
    actionCount: actions.length,
    latestAction: latest ? { text: latest.text, occurredAt: latest.occurredAt } : null,
    actionText: actions
      .map(action => action.text)
      .join('\n')
      .slice(-MAX_ACTION_TEXT_LENGTH),
  });
}

/** Rewrites the rows of `transaction.changedEventIds` from their changes. */
export async function updateProjection(transaction: Transaction): Promise<EventUpdates> {
  const { cachedRowsByEventId, changedEventIds } = transaction;
  const updates = new Map<string, LocalEvent | null>();
  for (const eventIds of splitChunks([...changedEventIds], FOLD_BATCH_SIZE)) {
    const uncachedIds = eventIds.filter(eventId => !cachedRowsByEventId.has(eventId));
    const rowsByEventId = groupRowsByEvent(await findChanges(transaction, 'event_id', uncachedIds));
    const events: LocalEvent[] = [];
    for (const eventId of eventIds) {
      const event = projectEvent(
        cachedRowsByEventId.get(eventId) ?? rowsByEventId.get(eventId) ?? [],
      );
      updates.set(eventId, event);
      if (event) events.push(event);
    }
    await replaceRows(
      transaction,
      'events',
      ['id', 'content'],
      events.map(event => [event.id, JSON.stringify(event)]),
    );
    await executeForValues(
      transaction,
      'DELETE FROM events WHERE id IN (?)',
      eventIds.filter(eventId => !updates.get(eventId)),
    );
  }
  return updates;
}

/** Marks every event as changed after a sign-out or a new `PROJECTION_VERSION`. */
export async function invalidateStaleProjection(transaction: Transaction): Promise<void> {
  if ((await readMetadata(transaction, 'projectionVersion')) === PROJECTION_VERSION) return;
  const rows = await transaction.execute<{ event_id: string }>(
    'SELECT DISTINCT event_id FROM changes',
  );
  for (const row of rows) transaction.changedEventIds.add(row.event_id);
  await writeMetadata(transaction, { projectionVersion: PROJECTION_VERSION });
}

/**
 * A page of the projection in file order, which needs no seek. Pass 0 for the first page.
 * `nextRowId` continues after a full page.
 */
export async function listEventsAfter(
  executor: SqlExecutor,
  afterRowId: number,
  limit: number,
): Promise<{ events: LocalEvent[]; nextRowId?: number }> {
  const rows = await executor.execute<{ rowId: number; content: string }>(
    `SELECT rowid AS rowId, content FROM events WHERE rowid > ${afterRowId} ORDER BY rowid LIMIT ${limit}`,
  );
  return { events: rows.map(row => JSON.parse(row.content)), nextRowId: rows[limit - 1]?.rowId };
}
