import { createRequire } from 'node:module';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import type { SqlDriver, SqlRow, SqlValue } from '../../src/mobile/platform/sql';

export interface TestSqlDriver extends SqlDriver {
  /** Releases every database that is still open, in-memory ones included. */
  closeAll(): void;
}

interface SqlEngine {
  runStatement(sql: string, parameters: readonly SqlValue[]): SqlRow[];
  close(): void;
}

const ANDROID_MAX_VARIABLES = 999;

/** An in-memory database outlives its connection, so that reopening it finds the committed rows. */
function createDriver(
  openEngine: (fileName: string) => SqlEngine,
  isInMemory: boolean,
): TestSqlDriver {
  const engines = new Map<string, SqlEngine>();
  return {
    async open(fileName) {
      const engine = engines.get(fileName) ?? openEngine(fileName);
      engines.set(fileName, engine);
      try {
        engine.runStatement('ROLLBACK', []);
      } catch {
        // Only a crashed process leaves a transaction open.
      }
      return {
        execute: async (sql, parameters) => engine.runStatement(sql, parameters),
        async close() {
          if (!isInMemory && engines.delete(fileName)) engine.close();
        },
      };
    },
    closeAll() {
      engines.forEach(engine => engine.close());
      engines.clear();
    },
  };
}

/** A current SQLite. The databases are files in `directory`, or in memory without it. */
export function createModernSqlDriver({ directory }: { directory?: string } = {}): TestSqlDriver {
  return createDriver(fileName => {
    const database = new Database(directory ? join(directory, fileName) : ':memory:');
    if (!directory) database.exec('PRAGMA temp_store = MEMORY');
    const statements = new Map<string, Database.Statement>();
    return {
      runStatement(sql, parameters) {
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        if (statement.reader) return statement.all(parameters) as SqlRow[];
        statement.run(parameters);
        return [];
      },
      close: () => database.close(),
    };
  }, !directory);
}

/** The Android bridge binds typed values only for these three statements, and text otherwise. */
function applyAndroidBinding(sql: string, parameters: readonly SqlValue[]): readonly SqlValue[] {
  if (parameters.length > ANDROID_MAX_VARIABLES) throw new Error('too many SQL variables');
  if (/^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)) return parameters;
  return parameters.map(value => String(value ?? ''));
}

/** SQLite 3.11 in memory, the nearest available release to Android 7's, with Android's binding. */
export function createLegacySqlDriver(): TestSqlDriver {
  const sqlite = createRequire(import.meta.url)('sqlite-3.11/js/sql-memory-growth.js');
  return createDriver(() => {
    const database = new sqlite.Database();
    return {
      runStatement(sql, parameters) {
        const statement = database.prepare(sql, applyAndroidBinding(sql, parameters));
        try {
          const rows = [];
          while (statement.step()) rows.push(statement.getAsObject());
          return rows;
        } finally {
          statement.free();
        }
      },
      close: () => database.close(),
    };
  }, true);
}

export const SQL_DRIVER_CASES = [
  { version: 'a current SQLite', createSqlDriver: () => createModernSqlDriver() },
  { version: 'SQLite 3.11 with Android binding', createSqlDriver: createLegacySqlDriver },
];
