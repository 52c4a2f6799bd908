import { ApiError } from '@reliefmark/domain';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Storage } from './storage';
import { logHeads } from './sync.tables';

export type LogHead = typeof logHeads.$inferSelect;

/** Must be the first statement of its transaction; an earlier read would fix a stale snapshot. */
export async function lockLogHead(storage: Storage, bodyId: string): Promise<LogHead> {
  const [head] = await storage.executor
    .select()
    .from(logHeads)
    .where(eq(logHeads.bodyId, bodyId))
    .for('update');
  if (!head) throw new ApiError('body_not_found', 'id does not name a body');
  return head;
}

export async function findLogHeads(storage: Storage, bodyIds: string[]): Promise<LogHead[]> {
  return storage.executor.select().from(logHeads).where(inArray(logHeads.bodyId, bodyIds));
}

export async function updateLogHead(storage: Storage, head: LogHead): Promise<void> {
  await storage.executor.update(logHeads).set(head).where(eq(logHeads.bodyId, head.bodyId));
}

export async function incrementMembershipVersion(storage: Storage, bodyId: string): Promise<void> {
  await storage.executor
    .update(logHeads)
    .set({ membershipVersion: sql`${logHeads.membershipVersion} + 1` })
    .where(eq(logHeads.bodyId, bodyId));
}
