import { getChangeEventId, type LoggedChange, type PullResponse } from '@reliefmark/domain';
import {
  createStoredChange,
  findChanges,
  groupRowsByEvent,
  queryChanges,
  updateChangeState,
  writeChanges,
} from './changes';
import { writeMetadata } from './metadata';
import type { Transaction } from './statements';

export type LogPage = Pick<PullResponse, 'changes' | 'cursor' | 'hasMore' | 'serverTime'>;

export interface StoredPage {
  /** The changes that this device did not hold before. */
  newChanges: LoggedChange[];
  /** The number of own changes that returned to `pending`. */
  requeuedCount: number;
}

/** Requeues the items that were rejected only because their event's create had not arrived. */
async function requeueUnblockedItems(transaction: Transaction): Promise<number> {
  const blocked = await queryChanges(
    transaction,
    "state = 'rejected' AND error_code = 'event_not_found'",
  );
  const creates = await findChanges(
    transaction,
    'id',
    blocked.map(item => getChangeEventId(item.change)),
  );
  const confirmedIds = new Set(
    creates.filter(row => row.state === 'confirmed').map(row => row.change.id),
  );
  const unblocked = blocked.filter(item => confirmedIds.has(getChangeEventId(item.change)));
  await updateChangeState(transaction, unblocked, 'pending');
  return unblocked.length;
}

/** After a complete pull, a change that is still unconfirmed is one that the server lost. */
async function resolveLostChanges(transaction: Transaction, userId: string): Promise<number> {
  const lostRows = await queryChanges(transaction, "state = 'unconfirmed'");
  const ownRows = lostRows.filter(row => row.change.authorId === userId);
  const otherRows = lostRows.filter(row => row.change.authorId !== userId);
  await updateChangeState(transaction, ownRows, 'pending');
  await updateChangeState(transaction, otherRows, 'orphaned');
  return ownRows.length;
}

/** Returns those of `changes` that the device did not hold. */
async function confirmChanges(
  transaction: Transaction,
  changes: LoggedChange[],
): Promise<LoggedChange[]> {
  const eventIds = [...new Set(changes.map(getChangeEventId))];
  const heldRows = await findChanges(transaction, 'event_id', eventIds);
  const rowsById = new Map(heldRows.map(row => [row.change.id, row]));
  const newChanges = changes.filter(change => !rowsById.has(change.id));
  const confirmedRows = changes.map(change =>
    createStoredChange(change, 'confirmed', rowsById.get(change.id)?.sequence),
  );
  await writeChanges(transaction, confirmedRows);

  for (const row of confirmedRows) rowsById.set(row.change.id, row);
  for (const [eventId, rows] of groupRowsByEvent(rowsById.values())) {
    transaction.cachedRowsByEventId.set(eventId, rows);
  }
  return newChanges;
}

/** Stores a page of the server's log as `confirmed`, together with its cursor. */
export async function storeLogPage(
  transaction: Transaction,
  page: LogPage,
  userId: string,
): Promise<StoredPage> {
  const newChanges = await confirmChanges(transaction, page.changes);
  await writeMetadata(transaction, {
    cursor: page.cursor,
    ...(page.hasMore ? {} : { lastSyncAt: page.serverTime }),
  });

  const unblockedCount = await requeueUnblockedItems(transaction);
  const lostCount = page.hasMore ? 0 : await resolveLostChanges(transaction, userId);
  return { newChanges, requeuedCount: unblockedCount + lostCount };
}

/** Makes the next pull start from the beginning and confirm every change again. */
export async function resetConfirmations(transaction: Transaction): Promise<void> {
  await transaction.execute("UPDATE changes SET state = 'unconfirmed' WHERE state = 'confirmed'");
  await writeMetadata(transaction, { cursor: null });
}

/**
 * Removes what belongs to the body at sign-out. The user's own changes and drafts stay, and so do
 * colleagues' deletes, without which the user's deleted events would reappear.
 */
export async function removeSharedData(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute("DELETE FROM changes WHERE author_id <> ? AND kind <> 'event_delete'", [
    userId,
  ]);
  await resetConfirmations(transaction);
  await transaction.execute('DELETE FROM events');
  await transaction.execute("DELETE FROM metadata WHERE name <> 'clockSample'");
}
