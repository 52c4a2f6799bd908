import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { SqlConnection, SqlDriver, SqlRow, SqlValue } from '../sql';

type NativeFailure = { message: string } | string | undefined;

/** The callbacks as the library calls them; its published types add a transaction argument. */
interface CallbackDatabase {
  executeSql(
    sql: string,
    parameters: readonly SqlValue[],
    onResult: (result: { rows: { raw(): SqlRow[] } }) => void,
    onFailure: (failure: NativeFailure) => void,
  ): void;
  close(onClose: () => void, onFailure: (failure: NativeFailure) => void): void;
}

function callNative<Result>(
  call: (onResult: (result: Result) => void, onFailure: (failure: NativeFailure) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, failure =>
      reject(new Error(typeof failure === 'object' ? failure.message : failure)),
    ),
  );
}

/**
 * Uses single statements of the callback API only. The library's promise mode resolves a failed
 * open, and its `transaction` commits the statements that precede the first `await`.
 */
export function createSqliteStorageDriver(): SqlDriver {
  return {
    async open(fileName) {
      // On iOS, the `default` location is excluded from backups.
      const database = (await callNative<SQLiteDatabase>((onOpen, onFailure) =>
        SQLite.openDatabase({ name: fileName, location: 'default' }, onOpen, onFailure),
      )) as unknown as CallbackDatabase;
      const connection: SqlConnection = {
        execute: (sql, parameters) =>
          callNative((onRows, onFailure) =>
            database.executeSql(sql, parameters, ({ rows }) => onRows(rows.raw()), onFailure),
          ),
        close: () => callNative<void>((onClose, onFailure) => database.close(onClose, onFailure)),
      };
      // Android's connection survives a JavaScript reload, and with it any open transaction.
      await connection.execute('ROLLBACK', []).catch(() => {});
      return connection;
    },
  };
}
