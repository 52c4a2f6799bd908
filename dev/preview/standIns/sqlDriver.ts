import type { SqlDriver, SqlRow, SqlValue } from '../../../src/mobile/platform/sql';
import type { DeviceControlStore } from '../deviceControls';

export interface SqlWorkerRequest {
  id: number;
  fileName: string;
  /** Null closes the file. */
  statement: { sql: string; parameters: readonly SqlValue[] } | null;
}

export type SqlWorkerResponse = { id: number } & ({ rows: SqlRow[] } | { errorMessage: string });

/** SQLite in a worker, on the origin-private file system. Each device name has its own files. */
export function createWasmSqlDriver(deviceName: string, controls: DeviceControlStore): SqlDriver {
  const worker = new Worker(new URL('./sqlWorker.ts', import.meta.url), {
    name: deviceName,
    type: 'module',
  });
  const resolversById = new Map<number, (response: SqlWorkerResponse) => void>();
  let nextId = 0;

  worker.onmessage = ({ data }: MessageEvent<SqlWorkerResponse>) => {
    resolversById.get(data.id)!(data);
    resolversById.delete(data.id);
  };

  async function callWorker(
    fileName: string,
    statement: SqlWorkerRequest['statement'],
  ): Promise<SqlRow[]> {
    const id = nextId++;
    worker.postMessage({ id, fileName, statement } satisfies SqlWorkerRequest);
    const response = await new Promise<SqlWorkerResponse>(resolve =>
      resolversById.set(id, resolve),
    );
    if ('errorMessage' in response) throw new Error(response.errorMessage);
    return response.rows;
  }

  return {
    open: async fileName => ({
      async execute(sql, parameters) {
        if (controls.getState().isDiskFull && sql.startsWith('INSERT'))
          throw new Error('database or disk is full');
        return callWorker(fileName, { sql, parameters });
      },
      close: async () => void (await callWorker(fileName, null)),
    }),
  };
}
