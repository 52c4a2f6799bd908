import { fileURLToPath } from 'node:url';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type MySql2Database } from 'drizzle-orm/mysql2';
import { migrate } from 'drizzle-orm/mysql2/migrator';
import { type ConnectionOptions, createConnection, createPool, type Pool } from 'mysql2/promise';
import { StartupError } from '../config';
import { createSocketFactory } from './databaseSocket';

/** The pool or an open transaction. */
export type QueryExecutor = MySql2Database;
export type Database = MySql2Database & { $client: Pool };

// `models/` and the bundle's `dist/` are both siblings of `migrations/`.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const MIGRATION_LOCK_TIMEOUT_SECONDS = 600;
const POOL_SIZE = 16;
/** TCP probes detect a database host that vanished; the system default starts them after 2 hours. */
const KEEP_ALIVE_DELAY_MS = 10_000;

const TRANSIENT_ERROR_CODES = new Set([
  'ER_CON_COUNT_ERROR',
  'ER_CONNECTION_KILLED',
  'ER_LOCK_DEADLOCK',
  'ER_LOCK_WAIT_TIMEOUT',
  'ER_QUERY_INTERRUPTED',
  'ER_SERVER_SHUTDOWN',
]);

interface DriverError {
  code?: string;
  sqlState?: string;
  fatal?: boolean;
}

function getDriverError(error: unknown): DriverError {
  return (error instanceof DrizzleQueryError ? error.cause : error) ?? {};
}

/** True when the same request can succeed later: a lost connection, a deadlock or a shutdown. */
export function isTransientDatabaseError(error: unknown): boolean {
  const { code = '', sqlState = '', fatal } = getDriverError(error);
  return fatal === true || /^(08|70)/.test(sqlState) || TRANSIENT_ERROR_CODES.has(code);
}

/** True when the values of a row caused the failure. */
export function isRowDataError(error: unknown): boolean {
  const { code, sqlState = '' } = getDriverError(error);
  // MySQL reports a CHECK violation with the generic SQLSTATE HY000.
  return /^(22|23|45)/.test(sqlState) || code === 'ER_CHECK_CONSTRAINT_VIOLATED';
}

export function isDuplicateKeyError(error: unknown): boolean {
  return getDriverError(error).code === 'ER_DUP_ENTRY';
}

/**
 * Runs `operation` in a transaction. Drizzle's own `transaction()` leaks its pool connection when
 * BEGIN fails, and replaces the original error when ROLLBACK fails.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const connection = await database.$client.getConnection();
  try {
    await connection.beginTransaction();
    const result = await operation(drizzle({ client: connection, casing: 'snake_case' }));
    await connection.commit();
    return result;
  } catch (error) {
    await connection.rollback().catch(() => connection.destroy());
    throw error;
  } finally {
    connection.release();
  }
}

async function migrateDatabase(options: ConnectionOptions): Promise<void> {
  const connection = await createConnection(options).catch((error: unknown) => {
    throw new StartupError(
      `Cannot connect to the database that DATABASE_URL names (${getDriverError(error).code})`,
    );
  });
  try {
    const session = drizzle({ client: connection });
    const [lock] = await session
      .select({
        acquired: sql<number>`get_lock(left(concat('migrate:', database()), 64), ${MIGRATION_LOCK_TIMEOUT_SECONDS})`,
      })
      .from(sql`dual`);
    if (!lock?.acquired) {
      throw new StartupError(
        `Migration lock not acquired within ${MIGRATION_LOCK_TIMEOUT_SECONDS} s`,
      );
    }
    await migrate(session, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases its lock.
    connection.destroy();
  }
}

/**
 * Connects to an existing database and applies pending migrations under a lock. After that, a
 * statement fails with a transient error when the database sends nothing for `timeoutMs`.
 */
export async function openDatabase(databaseUrl: string, timeoutMs?: number): Promise<Database> {
  const options: ConnectionOptions = {
    uri: databaseUrl,
    keepAliveInitialDelay: KEEP_ALIVE_DELAY_MS,
    charset: 'utf8mb4_bin',
    timezone: 'Z',
  };
  await migrateDatabase(options);
  const pool = createPool({
    ...options,
    connectionLimit: POOL_SIZE,
    ...(timeoutMs && {
      stream: createSocketFactory(timeoutMs),
      connectTimeout: 0,
      // Idle connections close before their sockets time out. mysql2 applies idleTimeout only
      // when maxIdle is below connectionLimit.
      idleTimeout: timeoutMs / 2,
      maxIdle: POOL_SIZE - 1,
      gracefulEnd: true,
    }),
  });
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.execute(sql`select 1`);
}
