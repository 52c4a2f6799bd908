import { getChangeEventId, isEventCreate, type PushItemResult } from '@reliefmark/domain';
import {
  type ChangeError,
  findChanges,
  queryChanges,
  type StoredChange,
  updateChangeState,
} from './changes';
import { deleteGeocodeRequests } from './geocodeRequests';
import { markEventChanged, type SqlExecutor, type Transaction } from './statements';

const MAX_PUSH_ATTEMPTS = 10;

const IN_PUSH_QUEUE = "state IN ('pending', 'failed')";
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
  return queryChanges(
    executor,
    `sequence IN (SELECT sequence FROM changes WHERE ${IN_PUSH_QUEUE} ORDER BY +sequence LIMIT ${limit})
     ORDER BY sequence`,
  );
}

/** `results[i]` answers `batch[i]`. An item that was discarded during the request stays deleted. */
export async function storePushResults(
  transaction: Transaction,
  batch: readonly StoredChange[],
  results: readonly PushItemResult[],
): Promise<void> {
  const acknowledged = batch.filter((_item, index) => results[index]!.ok);
  await updateChangeState(transaction, acknowledged, 'unconfirmed');
  for (const [index, result] of results.entries()) {
    if (!result.ok) await updateChangeState(transaction, [batch[index]!], 'rejected', result);
  }
}

/**
 * Counts an attempt for the whole push queue. Batches halve after a failure, so counting only
 * `batch` would show the first item as failed and the equally undeliverable rest as pending.
 */
export async function recordFailedAttempt(
  transaction: Transaction,
  batch: readonly StoredChange[],
  { code, message }: ChangeError,
): Promise<void> {
  await transaction.execute(
    `UPDATE changes SET attempts = attempts + 1, error_code = ?, error_message = ? WHERE ${IN_PUSH_QUEUE}`,
    [code, message],
  );
  const isExhausted = `state = 'pending' AND attempts >= ${MAX_PUSH_ATTEMPTS}`;
  for (const { change } of [...batch, ...(await queryChanges(transaction, isExhausted))]) {
    markEventChanged(transaction, getChangeEventId(change));
  }
  await transaction.execute(`UPDATE changes SET state = 'failed' WHERE ${isExhausted}`);
}

/** Call after a delivered batch: a queue that is draining over a poor link is not failing. */
export async function resetPendingAttempts(executor: SqlExecutor): Promise<void> {
  await executor.execute(
    `UPDATE changes SET attempts = 0, error_code = NULL, error_message = NULL
     WHERE state = 'pending' AND attempts > 0`,
  );
}

/** Returns the failed or rejected item `changeId`, or all of them, to `pending`. */
export async function retryOutboxItems(transaction: Transaction, changeId?: string): Promise<void> {
  const items = await queryChanges(transaction, "state IN ('failed', 'rejected')");
  const selected = items.filter(item => changeId === undefined || item.change.id === changeId);
  await updateChangeState(transaction, selected, 'pending');
}

/** Deletes a rejected item; for an event create, also that event's other outbox items. */
export async function discardOutboxItem(transaction: Transaction, changeId: string): Promise<void> {
  const [item] = await findChanges(transaction, 'id', [changeId]);
  if (item?.state !== 'rejected') return;
  const eventId = getChangeEventId(item.change);
  markEventChanged(transaction, eventId);
  if (isEventCreate(item.change)) {
    await transaction.execute(`DELETE FROM changes WHERE event_id = ? AND ${IN_OUTBOX}`, [eventId]);
    await deleteGeocodeRequests(transaction, [eventId]);
  } else {
    await transaction.execute('DELETE FROM changes WHERE id = ?', [changeId]);
  }
}
