import type { DataCipher } from '../services/encryption.service';
import { type Database, type QueryExecutor, runTransaction } from './database';

/** What a model function needs: where to run its SQL, and the cipher for encrypted columns. */
export interface Storage {
  executor: QueryExecutor;
  cipher: DataCipher;
}

export interface TransactionalStorage extends Storage {
  executor: Database;
  runTransaction<Result>(operation: (transaction: Storage) => Promise<Result>): Promise<Result>;
}

export function createStorage(database: Database, cipher: DataCipher): TransactionalStorage {
  return {
    executor: database,
    cipher,
    runTransaction: operation =>
      runTransaction(database, executor => operation({ executor, cipher })),
  };
}
