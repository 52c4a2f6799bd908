import { eq } from 'drizzle-orm';
import { dataKeys } from './accounts.tables';
import type { QueryExecutor } from './database';

/** Stores `wrappedKey` unless the name exists, and returns the stored value. */
export async function ensureWrappedKey(
  executor: QueryExecutor,
  name: string,
  wrappedKey: Buffer,
): Promise<Buffer> {
  await executor
    .insert(dataKeys)
    .values({ name, wrappedKey })
    .onDuplicateKeyUpdate({ set: { name } });
  const [row] = await executor.select().from(dataKeys).where(eq(dataKeys.name, name));
  return row!.wrappedKey;
}

export async function updateWrappedKey(
  executor: QueryExecutor,
  name: string,
  wrappedKey: Buffer,
): Promise<void> {
  await executor.update(dataKeys).set({ wrappedKey }).where(eq(dataKeys.name, name));
}
