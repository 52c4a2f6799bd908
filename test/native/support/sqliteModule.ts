import Database from 'better-sqlite3';
import { IS_ANDROID } from './nativeEvents';

function executeStatement(database: Database.Database, { sql, params }) {
  // SQLitePlugin.java binds text for every statement other than these three.
  const bindsText = IS_ANDROID && !/^\s*(insert|update|delete)\s/i.test(sql);
  const values = bindsText ? params.map(value => String(value ?? '')) : params;
  try {
    const statement = database.prepare(sql);
    const result = statement.reader
      ? { rows: statement.all(...values).map(row => ({ ...row })) }
      : { rowsAffected: statement.run(...values).changes };
    return { type: 'success', result };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

/** react-native-sqlite-storage's native module, on real SQLite databases that outlive a close. */
export function createSqliteModule() {
  const databases = new Map<string, Database.Database>();
  return {
    databases,
    open: jest.fn(({ name }, onSuccess) => {
      if (!databases.has(name)) databases.set(name, new Database(':memory:'));
      setImmediate(onSuccess, 'Database opened');
    }),
    close: jest.fn((_options, onSuccess) => setImmediate(onSuccess, 'database removed')),
    backgroundExecuteSqlBatch: jest.fn(({ dbargs, executes }, onSuccess) => {
      const database = databases.get(dbargs.dbname)!;
      setImmediate(
        onSuccess,
        executes.map(statement => executeStatement(database, statement)),
      );
    }),
  };
}
