import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlRow } from '../../../src/mobile/platform/sql';
import type { SqlWorkerRequest, SqlWorkerResponse } from './sqlDriver';

/** A database needs a file for itself and one for its journal. */
const FILES_PER_DATABASE = 2;

const poolOptions = {
  name: `reliefmark-${encodeURIComponent(self.name)}`,
  // Without this, a failed start deletes the pool's files.
  preserveOnInitFailure: true,
};
const poolPromise = initializeSqlite().then(sqlite => sqlite.installOpfsSAHPoolVfs(poolOptions));
const databasesByFileName = new Map<string, Database>();

async function openDatabase(fileName: string): Promise<Database> {
  const pool = await poolPromise;
  await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE);
  const database = new pool.OpfsSAHPoolDb(`/${fileName}`);
  // Each file access can be a call to the browser process, so few large ones are much faster.
  database.exec('PRAGMA page_size = 65536; PRAGMA locking_mode = EXCLUSIVE');
  databasesByFileName.set(fileName, database);
  return database;
}

async function handleRequest({ fileName, statement }: SqlWorkerRequest): Promise<SqlRow[]> {
  if (!statement) {
    databasesByFileName.get(fileName)?.close();
    databasesByFileName.delete(fileName);
    return [];
  }
  const { sql, parameters } = statement;
  const database = databasesByFileName.get(fileName) ?? (await openDatabase(fileName));
  return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as SqlRow[];
}

self.onmessage = async ({ data: request }: MessageEvent<SqlWorkerRequest>) => {
  const outcome = await handleRequest(request).then(
    rows => ({ rows }),
    (error: Error) => ({ errorMessage: error.message }),
  );
  self.postMessage({ id: request.id, ...outcome } satisfies SqlWorkerResponse);
};
