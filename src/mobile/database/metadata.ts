import type { Member, SyncCursor } from '@reliefmark/domain';
import { replaceRows, type SqlExecutor } from './statements';

export interface ClockSample {
  serverTimeMs: number;
  /** Server time minus device time when the response arrived. */
  clockOffsetMs: number;
}

export interface Metadata {
  clockSample: ClockSample;
  cursor: SyncCursor | null;
  /** Server time of the latest complete pull. */
  lastSyncAt: string;
  membership: { version: number; members: Member[] };
  projectionVersion: number;
}

export async function readMetadata<Name extends keyof Metadata>(
  executor: SqlExecutor,
  name: Name,
): Promise<Metadata[Name] | null> {
  const [row] = await executor.execute<{ content: string }>(
    'SELECT content FROM metadata WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.content) : null;
}

export async function writeMetadata(
  executor: SqlExecutor,
  values: Partial<Metadata>,
): Promise<void> {
  const rows = Object.entries(values).map(([name, value]) => [name, JSON.stringify(value)]);
  await replaceRows(executor, 'metadata', ['name', 'content'], rows);
}
