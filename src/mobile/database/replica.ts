import { getChangeEventId, type LoggedChange, type PullResponse } from '@reliefmark/domain';
import { createStoredChange, findChanges, queryChanges, writeChanges } from './changes';
import { writeMetadata } from './metadata';
import { requeueChanges } from './outbox';
import { executeForValues, type Transaction } from './statements';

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
  await requeueChanges(transaction, unblocked);
  return unblocked.length;
}

/** After a complete pull, a change that is still unconfirmed is one that the server lost. */
async function resolveLostChanges(transaction: Transaction, userId: string): Promise<number> {
  const rows = (await queryChanges(transaction, "state = 'unconfirmed'")).map(
    ({ change, sequence }) =>
      createStoredChange(change, change.authorId === userId ? 'pending' : 'orphaned', sequence),
  );
  await writeChanges(transaction, rows);
  return rows.filter(row => row.state === 'pending').length;
}

/** Stores a page of the server's log as `confirmed`, together with its cursor. */
export async function storeLogPage(
  transaction: Transaction,
  page: LogPage,
  userId: string,
): Promise<StoredPage> {
  const heldRows = await executeForValues<{ id: string; sequence: number }>(
    transaction,
    'SELECT id, sequence FROM changes WHERE id IN (?)',
    page.changes.map(change => change.id),
  );
  const sequenceById = new Map(heldRows.map(row => [row.id, row.sequence]));
  await writeChanges(
    transaction,
    page.changes.map(change =>
      createStoredChange(change, 'confirmed', sequenceById.get(change.id)),
    ),
  );
  await writeMetadata(transaction, {
    cursor: page.cursor,
    ...(page.hasMore ? {} : { lastSyncAt: page.serverTime }),
  });

  const unblockedCount = await requeueUnblockedItems(transaction);
  const lostCount = page.hasMore ? 0 : await resolveLostChanges(transaction, userId);
  return {
    newChanges: page.changes.filter(change => !sequenceById.has(change.id)),
    requeuedCount: unblockedCount + lostCount,
  };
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
