import { createConnection, type RowDataPacket } from 'mysql2/promise';
import { expect, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 60_000, interval: 20 };

export type DatabaseDump = Record<string, RowDataPacket[]>;

/** Runs one statement on a connection of its own. */
export async function queryDatabase(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
) {
  const connection = await createConnection(databaseUrl);
  try {
    return (await connection.query<RowDataPacket[]>(statement, values))[0];
  } finally {
    await connection.end();
  }
}

export async function dumpDatabase(databaseUrl: string) {
  const dump: DatabaseDump = {};
  for (const table of (await queryDatabase(databaseUrl, 'SHOW TABLES')).flatMap(Object.values)) {
    dump[table] = await queryDatabase(databaseUrl, 'SELECT * FROM ??', [table]);
  }
  return dump;
}

/** Replaces every row in one transaction, while servers keep running. */
export async function restoreDatabase(databaseUrl: string, dump: DatabaseDump) {
  const connection = await createConnection(databaseUrl);
  await connection.beginTransaction();
  for (const [table, rows] of Object.entries(dump)) {
    await connection.query('DELETE FROM ??', [table]);
    if (rows.length > 0)
      await connection.query('INSERT INTO ?? VALUES ?', [table, rows.map(Object.values)]);
  }
  await connection.commit();
  await connection.end();
}

/** Blocks each push that has an action in mid-transaction, after it inserted its changes. */
export async function blockPushes(databaseUrl: string) {
  const connection = await createConnection(databaseUrl);
  await connection.query('LOCK TABLES action_entries WRITE');
  return {
    waitForBlockedPush: () =>
      vi.waitFor(async () => {
        const [rows] = await connection.query(
          "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND info LIKE 'insert into `action_entries`%'",
        );
        expect(rows).not.toEqual([]);
      }, WAIT_OPTIONS),
    release: () => connection.end(),
  };
}
