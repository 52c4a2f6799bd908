import type { SqlValue } from '../platform/sql';
import type { StoredChange } from './changes';

// All SQL in this directory runs on SQLite 3.9, the version in Android 7. The Android bridge binds
// the parameters of a SELECT as text, so numbers are written into those statements as literals.

const MAX_BOUND_VARIABLES = 999;

export interface SqlExecutor {
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlExecutor {
  /** The events to fold again, store and publish when the transaction commits. */
  readonly changedEventIds: Set<string>;
  /** All rows of some changed events, which the projection then does not read back. */
  readonly cachedRowsByEventId: Map<string, StoredChange[]>;
}

export function markEventChanged(transaction: Transaction, eventId: string): void {
  transaction.changedEventIds.add(eventId);
  transaction.cachedRowsByEventId.delete(eventId);
}

export function splitChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

function repeatWithCommas(text: string, count: number): string {
  return `${text},`.repeat(count).slice(0, -1);
}

/** Runs `sql`, which contains `IN (?)` once, for all of `values`, and concatenates the rows. */
export async function executeForValues<Row = never>(
  executor: SqlExecutor,
  sql: string,
  values: readonly string[],
  leadingParameters: readonly SqlValue[] = [],
): Promise<Row[]> {
  let rows: Row[] = [];
  for (const chunk of splitChunks(values, MAX_BOUND_VARIABLES - leadingParameters.length)) {
    const statement = sql.replace('IN (?)', `IN (${repeatWithCommas('?', chunk.length)})`);
    rows = rows.concat(await executor.execute<Row>(statement, [...leadingParameters, ...chunk]));
  }
  return rows;
}

/** Inserts `rows`, replacing each row that has the same key, in as few statements as possible. */
export async function replaceRows(
  executor: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: readonly SqlValue[][],
): Promise<void> {
  const tuple = `(${repeatWithCommas('?', columns.length)})`;
  for (const chunk of splitChunks(rows, Math.floor(MAX_BOUND_VARIABLES / columns.length))) {
    await executor.execute(
      `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES ${repeatWithCommas(tuple, chunk.length)}`,
      // Several times faster than `flat()`.
      ([] as SqlValue[]).concat(...chunk),
    );
  }
}
