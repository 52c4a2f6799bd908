import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import type { QueryExecutor } from './database';

// These statements pass a whole list as one parameter, which the driver escapes and expands.
// Drizzle's `values()` and `inArray()` build a node for each value: a quarter of a push's CPU time.

// Blobs are sent as hexadecimal literals, and MariaDB's default max_allowed_packet is 16 MiB.
const MAX_BATCH_BYTES = 5 * 1024 * 1024;

interface EncryptedRow {
  encryptedContent: Buffer;
}

/** Splits `rows` into the fewest consecutive batches that each fit one INSERT statement. */
function splitRowBatches<Row extends EncryptedRow>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  let batchBytes = Infinity;
  for (const row of rows) {
    batchBytes += row.encryptedContent.length;
    if (batchBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = row.encryptedContent.length;
    }
    batches.at(-1)!.push(row);
  }
  return batches;
}

/** With `updatedColumns`, a row whose key exists overwrites those columns. */
export async function insertRows<Table extends MySqlTable>(
  executor: QueryExecutor,
  table: Table,
  rows: (Table['$inferSelect'] & EncryptedRow)[],
  updatedColumns: MySqlColumn[] = [],
): Promise<void> {
  const columns = getTableColumns(table);
  const keys = Object.keys(columns) as (keyof (typeof rows)[number])[];
  const assignments = updatedColumns.map(column => sql`${column} = values(${column})`);
  const updateClause = sql`on duplicate key update ${sql.join(assignments, sql`, `)}`.if(
    assignments.length > 0,
  );
  for (const batch of splitRowBatches(rows)) {
    const values = batch.map(row => keys.map(key => row[key]));
    await executor.execute(
      sql`insert into ${table} ${Object.values(columns)} values ${sql.param(values)} ${updateClause}`,
    );
  }
}

export function matchAnyValue(column: MySqlColumn, values: string[]): SQL {
  return values.length > 0 ? sql`${column} in (${sql.param(values)})` : sql`false`;
}
