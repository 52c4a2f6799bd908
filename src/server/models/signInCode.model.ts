import { desc, eq, inArray } from 'drizzle-orm';
import { signInCodes } from './accounts.tables';
import type { Storage } from './storage';

export type SignInCode = typeof signInCodes.$inferSelect;

/** Newest first. */
export async function listSignInCodes(storage: Storage, userId: string): Promise<SignInCode[]> {
  return storage.executor
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.userId, userId))
    .orderBy(desc(signInCodes.issuedAt));
}

export async function insertSignInCode(storage: Storage, code: SignInCode): Promise<void> {
  await storage.executor.insert(signInCodes).values(code);
}

// Writes address rows by primary key: range predicates take gap locks, on which concurrent
// sign-ins of different users deadlock.

export async function updateSignInCode(
  storage: Storage,
  codeId: string,
  values: Partial<SignInCode>,
): Promise<void> {
  await storage.executor.update(signInCodes).set(values).where(eq(signInCodes.id, codeId));
}

export async function deleteSignInCodes(storage: Storage, codeIds: string[]): Promise<void> {
  if (codeIds.length > 0)
    await storage.executor.delete(signInCodes).where(inArray(signInCodes.id, codeIds));
}
