import { randomUUID } from 'node:crypto';
import { ApiError, toTimestamp, type User } from '@reliefmark/domain';
import { asc, eq } from 'drizzle-orm';
import { users } from './accounts.tables';
import { isDuplicateKeyError } from './database';
import type { Storage } from './storage';

type UserRow = typeof users.$inferSelect;
type UserProfile = Pick<User, 'email' | 'displayName'>;
export type NewUser = Pick<User, 'bodyId' | 'email' | 'role' | 'language' | 'invitedBy'>;

/**
 * Platform admins have their own hash scope, so that adding an address to PLATFORM_ADMIN_EMAILS,
 * or removing it, never rewrites a member's row.
 */
function hashEmail({ cipher }: Storage, email: string, isPlatformAdmin: boolean): string {
  return cipher.computeHash(isPlatformAdmin ? 'platform_admin_email' : 'email', email);
}

export function decodeUser({ cipher }: Storage, row: UserRow): User {
  const { emailHash, encryptedProfile, createdAt, lastContactAt, ...columns } = row;
  return {
    ...columns,
    ...cipher.decryptJson<UserProfile>(`users/${row.id}`, encryptedProfile),
    createdAt: toTimestamp(createdAt),
    lastContactAt: lastContactAt === null ? null : toTimestamp(lastContactAt),
  };
}

function encodeUser(storage: Storage, user: User): Omit<UserRow, 'lastContactAt'> {
  const { email, displayName, createdAt, lastContactAt, ...columns } = user;
  return {
    ...columns,
    emailHash: hashEmail(storage, email, user.role === 'platform_admin'),
    encryptedProfile: storage.cipher.encryptJson(`users/${user.id}`, { email, displayName }),
    createdAt: Date.parse(createdAt),
  };
}

/** Throws `email_in_use` when the unique index refuses the email. */
export async function insertUser(storage: Storage, newUser: NewUser, nowMs: number): Promise<User> {
  const user: User = {
    id: randomUUID(),
    ...newUser,
    displayName: newUser.email.slice(0, newUser.email.lastIndexOf('@')),
    active: true,
    createdAt: toTimestamp(nowMs),
    lastContactAt: null,
  };
  try {
    await storage.executor.insert(users).values(encodeUser(storage, user));
  } catch (error) {
    if (isDuplicateKeyError(error))
      throw new ApiError('email_in_use', 'email is already registered');
    throw error;
  }
  return user;
}

/** Call only with the row locked by `lockUser`, because it writes every column. */
export async function updateUser(storage: Storage, user: User): Promise<void> {
  await storage.executor.update(users).set(encodeUser(storage, user)).where(eq(users.id, user.id));
}

export async function updateLastContact(
  storage: Storage,
  userId: string,
  nowMs: number,
): Promise<void> {
  await storage.executor.update(users).set({ lastContactAt: nowMs }).where(eq(users.id, userId));
}

export async function lockUser(storage: Storage, userId: string): Promise<User | null> {
  const [row] = await storage.executor
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  return row ? decodeUser(storage, row) : null;
}

export async function findUserByEmail(
  storage: Storage,
  email: string,
  isPlatformAdmin: boolean,
): Promise<User | null> {
  const [row] = await storage.executor
    .select()
    .from(users)
    .where(eq(users.emailHash, hashEmail(storage, email, isPlatformAdmin)));
  return row ? decodeUser(storage, row) : null;
}

export async function listBodyUsers(storage: Storage, bodyId: string): Promise<User[]> {
  const rows = await storage.executor
    .select()
    .from(users)
    .where(eq(users.bodyId, bodyId))
    .orderBy(asc(users.createdAt), asc(users.id));
  return rows.map(row => decodeUser(storage, row));
}
