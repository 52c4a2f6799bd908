import {
  type AuthoredChange,
  type Change,
  type ErrorCode,
  getChangeEventId,
  groupByKey,
  isGeocodeUpdate,
} from '@reliefmark/domain';
import type { SqlValue } from '../platform/sql';
import {
  executeForValues,
  markEventChanged,
  replaceRows,
  type SqlExecutor,
  type Transaction,
} from './statements';

/** The first three states are the outbox. */
export type ChangeState =
  'pending' | 'failed' | 'rejected' | 'unconfirmed' | 'confirmed' | 'orphaned';

export interface ChangeError {
  code: ErrorCode | 'network_failure';
  message: string;
}

export interface StoredChange {
  /** The insertion order; null appends a new row. */
  sequence: number | null;
  change: AuthoredChange;
  state: ChangeState;
  attempts: number;
  lastError: ChangeError | null;
}

interface ChangeRow {
  sequence: number;
  state: ChangeState;
  attempts: number;
  error_code: ChangeError['code'] | null;
  error_message: string | null;
  content: string;
}

const SELECT_CHANGES =
  'SELECT sequence, state, attempts, error_code, error_message, content FROM changes';

function decodeRow(row: ChangeRow): StoredChange {
  return {
    sequence: row.sequence,
    change: JSON.parse(row.content),
    state: row.state,
    attempts: row.attempts,
    lastError: row.error_code ? { code: row.error_code, message: row.error_message ?? '' } : null,
  };
}

/** The value of the `kind` column, which lets SQL select changes without parsing `content`. */
function getChangeKind(change: Change): string {
  return isGeocodeUpdate(change) ? 'geocode' : `${change.entity}_${change.op}`;
}

/** A row with no attempts and no error. */
export function createStoredChange(
  change: AuthoredChange,
  state: ChangeState,
  sequence: number | null = null,
): StoredChange {
  return { sequence, change, state, attempts: 0, lastError: null };
}

export function groupRowsByEvent(rows: Iterable<StoredChange>): Map<string, StoredChange[]> {
  return groupByKey(rows, row => getChangeEventId(row.change));
}

/** `clause` is the SQL after WHERE, and has no parameters. */
export async function queryChanges(executor: SqlExecutor, clause: string): Promise<StoredChange[]> {
  return (await executor.execute<ChangeRow>(`${SELECT_CHANGES} WHERE ${clause}`)).map(decodeRow);
}

export async function findChanges(
  executor: SqlExecutor,
  column: 'id' | 'event_id',
  values: readonly string[],
): Promise<StoredChange[]> {
  const sql = `${SELECT_CHANGES} WHERE ${column} IN (?)`;
  return (await executeForValues<ChangeRow>(executor, sql, values)).map(decodeRow);
}

const CHANGE_COLUMNS = [
  'sequence',
  'id',
  'event_id',
  'author_id',
  'kind',
  'state',
  'attempts',
  'error_code',
  'error_message',
  'content',
];

function encodeRow({ sequence, change, state, attempts, lastError }: StoredChange): SqlValue[] {
  return [
    sequence,
    change.id,
    getChangeEventId(change),
    // A newer server may log a change that has no author.
    String(change.authorId),
    getChangeKind(change),
    state,
    attempts,
    lastError?.code ?? null,
    lastError?.message ?? null,
    JSON.stringify(change),
  ];
}

export async function writeChanges(
  transaction: Transaction,
  rows: readonly StoredChange[],
): Promise<void> {
  for (const row of rows) markEventChanged(transaction, getChangeEventId(row.change));
  // On SQLite 3.11, one INSERT that mixes given and NULL rowids can corrupt the table and its indexes.
  const heldRows = rows.filter(row => row.sequence !== null);
  const newRows = rows.filter(row => row.sequence === null);
  await replaceRows(transaction, 'changes', CHANGE_COLUMNS, heldRows.map(encodeRow));
  await replaceRows(transaction, 'changes', CHANGE_COLUMNS, newRows.map(encodeRow));
}

/** Moves the rows that still exist to `state`. With `error` it counts an attempt, else clears them. */
export async function updateChangeState(
  transaction: Transaction,
  rows: readonly StoredChange[],
  state: ChangeState,
  error?: ChangeError,
): Promise<void> {
  for (const row of rows) markEventChanged(transaction, getChangeEventId(row.change));
  await executeForValues(
    transaction,
    `UPDATE changes SET state = ?, error_code = ?, error_message = ?,
       attempts = ${error ? 'attempts + 1' : 0} WHERE id IN (?)`,
    rows.map(row => row.change.id),
    [state, error?.code ?? null, error?.message ?? null],
  );
}
