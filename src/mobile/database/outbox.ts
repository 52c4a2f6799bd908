import { getChangeEventId, isEventCreate, type PushItemResult } from '@reliefmark/domain';
import {
  type ChangeError,
  createStoredChange,
  findChanges,
  queryChanges,
  type StoredChange,
  writeChanges,
} from './changes';
import { deleteGeocodeRequests } from './geocodeRequests';
import type { SqlExecutor, Transaction } from './statements';

export const MAX_PUSH_ATTEMPTS = 10;

const IN_OUTBOX = "state IN ('pending', 'failed', 'rejected')";
/** Geocode updates are the app's own bookkeeping, which the badge and the queue leave out. */
const IN_VISIBLE_OUTBOX = `${IN_OUTBOX} AND kind <> 'geocode'`;

export interface OutboxCounts {
  pendingCount: number;
  /** Items in state `failed` or `rejected`. */
  failedCount: number;
}

export async function countOutboxItems(executor: SqlExecutor): Promise<OutboxCounts> {
  const [counts] = await executor.execute<OutboxCounts>(
    `SELECT coalesce(sum(state = 'pending'), 0) AS pendingCount, coalesce(sum(state <> 'pending'), 0) AS failedCount
     FROM changes WHERE ${IN_VISIBLE_OUTBOX}`,
  );
  return counts!;
}

export function listOutboxItems(executor: SqlExecutor): Promise<StoredChange[]> {
  return queryChanges(executor, `${IN_VISIBLE_OUTBOX} ORDER BY +sequence`);
}

export function listPushBatch(executor: SqlExecutor, limit: number): Promise<StoredChange[]> {
  // The unary plus keeps the planner from scanning the whole table in `sequence` order.
  return queryChanges(executor, `state IN ('pending', 'failed') ORDER BY +sequence LIMIT ${limit}`);
}

/** `results[i]` answers `batch[i]`. */
export async function storePushResults(
  transaction: Transaction,
  batch: readonly StoredChange[],
  results: readonly PushItemResult[],
): Promise<void> {
  const rows = batch.map((item, index): StoredChange => {
    const result = results[index]!;
    if (result.ok) return createStoredChange(item.change, 'unconfirmed', item.sequence);
    const { code, message } = result;
    return {
      ...item,
      state: 'rejected',
      attempts: item.attempts + 1,
      lastError: { code, message },
    };
  });
  await writeChanges(transaction, rows);
}

export async function recordFailedAttempt(
  transaction: Transaction,
  changeIds: string[],
  lastError: ChangeError,
): Promise<void> {
  // The rows are read again because a Retry may have reset `attempts` during the request.
  const rows = (await findChanges(transaction, 'id', changeIds)).map((item): StoredChange => {
    const attempts = item.attempts + 1;
    return {
      ...item,
      attempts,
      lastError,
      state: attempts >= MAX_PUSH_ATTEMPTS ? 'failed' : 'pending',
    };
  });
  await writeChanges(transaction, rows);
}

export async function requeueChanges(
  transaction: Transaction,
  items: readonly StoredChange[],
): Promise<void> {
  await writeChanges(
    transaction,
    items.map(item => createStoredChange(item.change, 'pending', item.sequence)),
  );
}

/** Returns the failed or rejected item `changeId`, or all of them, to `pending`. */
export async function retryOutboxItems(transaction: Transaction, changeId?: string): Promise<void> {
  const items = await queryChanges(transaction, "state IN ('failed', 'rejected')");
  await requeueChanges(
    transaction,
    items.filter(item => changeId === undefined || item.change.id === changeId),
  );
}

/** Deletes a rejected item; for an event create, also that event's other outbox items. */
export async function discardOutboxItem(transaction: Transaction, changeId: string): Promise<void> {
  const [item] = await findChanges(transaction, 'id', [changeId]);
  if (item?.state !== 'rejected') return;
  const eventId = getChangeEventId(item.change);
  transaction.changedEventIds.add(eventId);
  if (isEventCreate(item.change)) {
    await transaction.execute(`DELETE FROM changes WHERE event_id = ? AND ${IN_OUTBOX}`, [eventId]);
    await deleteGeocodeRequests(transaction, [eventId]);
  } else {
    await transaction.execute('DELETE FROM changes WHERE id = ?', [changeId]);
  }
}
