import type { SqlExecutor } from './statements';

/** `PRAGMA user_version` is the number of applied entries. Released entries are never edited. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE changes (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      event_id TEXT NOT NULL,
      author_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      state TEXT NOT NULL,
      attempts INTEGER NOT NULL DEFAULT 0,
      error_code TEXT,
      error_message TEXT,
      content TEXT NOT NULL
    )`,
    'CREATE INDEX changes_event ON changes (event_id)',
    'CREATE INDEX changes_state ON changes (state, kind)',
    'CREATE TABLE events (id TEXT NOT NULL PRIMARY KEY, content TEXT NOT NULL)',
    'CREATE TABLE geocode_requests (event_id TEXT NOT NULL PRIMARY KEY, lat REAL NOT NULL, lng REAL NOT NULL)',
    'CREATE TABLE drafts (name TEXT NOT NULL PRIMARY KEY, content TEXT NOT NULL)',
    'CREATE TABLE metadata (name TEXT NOT NULL PRIMARY KEY, content TEXT NOT NULL)',
  ],
];

/** Call inside a transaction, so that the schema and its version change together. */
export async function migrateSchema(executor: SqlExecutor): Promise<void> {
  const [row] = await executor.execute<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, found ${version}`);
  }
  if (version === MIGRATIONS.length) return;
  for (const statement of MIGRATIONS.slice(version).flat()) await executor.execute(statement);
  await executor.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
