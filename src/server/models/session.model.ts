import type { Body, User } from '@reliefmark/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { bodies, sessions, users } from './accounts.tables';
import { decodeBody, toBody } from './body.model';
import type { Storage } from './storage';
import { decodeUser } from './user.model';

export interface StoredSession {
  id: string;
  isRevoked: boolean;
  user: User;
  body: Body | null;
}

export async function insertSession(
  storage: Storage,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await storage.executor.insert(sessions).values(session);
}

export async function findSessions(
  storage: Storage,
  sessionIds: string[],
): Promise<StoredSession[]> {
  const rows = await storage.executor
    .select()
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(bodies, eq(bodies.id, users.bodyId))
    .where(inArray(sessions.id, sessionIds));
  return rows.map(row => ({
    id: row.sessions.id,
    isRevoked: row.sessions.revokedAt !== null,
    user: decodeUser(storage, row.users),
    body: row.bodies && toBody(decodeBody(storage, row.bodies)),
  }));
}

export async function revokeSession(
  storage: Storage,
  sessionId: string,
  nowMs: number,
): Promise<void> {
  await storage.executor
    .update(sessions)
    .set({ revokedAt: nowMs })
    .where(eq(sessions.id, sessionId));
}

export async function revokeUserSessions(
  storage: Storage,
  userId: string,
  nowMs: number,
): Promise<void> {
  await storage.executor
    .update(sessions)
    .set({ revokedAt: nowMs })
    .where(and(eq(sessions.userId, userId), isNull(sessions.revokedAt)));
}
