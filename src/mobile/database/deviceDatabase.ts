import { Mutex } from 'async-mutex';
import { createEmitter } from '../platform/emitter';
import { isolateListener } from '../platform/isolateListener';
import type { SqlDriver, SqlValue } from '../platform/sql';
import type { Unsubscribe } from '../platform/system';
import { type EventUpdates, invalidateStaleProjection, updateProjection } from './events';
import { migrateSchema } from './migrations';
import { countOutboxItems, type OutboxCounts } from './outbox';
import type { SqlExecutor, Transaction } from './statements';
import { StorageError } from './storageError';

export interface Commit {
  events: EventUpdates;
  outboxCounts: OutboxCounts;
}

/** One user's database. Reads and writes run one at a time, in the order of the calls. */
export interface DeviceDatabase {
  read<Result>(operation: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Runs `operation` and the projection update in one transaction. Rejects with nothing written. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Called after each commit that changed an event, before `write` resolves. */
  onCommit(listener: (commit: Commit) => void): Unsubscribe;
  onCorruption(listener: (error: StorageError) => void): Unsubscribe;
  /** Runs `finalOperation` as the last transaction. Later reads and writes reject. */
  close(finalOperation?: (transaction: Transaction) => Promise<void>): Promise<void>;
}

export async function openDeviceDatabase(
  driver: SqlDriver,
  fileName: string,
): Promise<DeviceDatabase> {
  const commits = createEmitter<Commit>();
  const corruptions = createEmitter<StorageError>();
  const mutex = new Mutex();
  let isClosed = false;

  function throwStorageError(cause: unknown): never {
    const error = new StorageError(cause);
    if (error.failure === 'corrupt') corruptions.emit(error);
    throw error;
  }

  const connection = await driver.open(fileName).catch(throwStorageError);

  function execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return connection.execute(sql, parameters).catch(throwStorageError) as Promise<Row[]>;
  }

  async function runTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const transaction: Transaction = {
      execute,
      changedEventIds: new Set(),
      cachedRowsByEventId: new Map(),
    };
    let result: Result;
    let commit: Commit | undefined;
    try {
      await execute('BEGIN');
      result = await operation(transaction);
      if (transaction.changedEventIds.size > 0) {
        commit = {
          events: await updateProjection(transaction),
          outboxCounts: await countOutboxItems(transaction),
        };
      }
      await execute('COMMIT');
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back by itself.
      await connection.execute('ROLLBACK', []).catch(() => {});
      throw error;
    }
    if (commit) commits.emit(commit);
    return result;
  }

  try {
    await execute('PRAGMA synchronous = FULL');
    await runTransaction(async transaction => {
      await migrateSchema(transaction);
      await invalidateStaleProjection(transaction);
    });
  } catch (error) {
    await connection.close().catch(() => {});
    throw error;
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() =>
      isClosed ? throwStorageError('database is closed') : operation(),
    );
  }

  return {
    read: operation => runExclusive(() => operation({ execute })),
    write: operation => runExclusive(() => runTransaction(operation)),
    onCommit: listener => commits.subscribe(isolateListener(listener)),
    onCorruption: corruptions.subscribe,
    close: finalOperation =>
      runExclusive(async () => {
        isClosed = true;
        try {
          if (finalOperation) await runTransaction(finalOperation);
        } finally {
          await connection.close();
        }
      }),
  };
}
