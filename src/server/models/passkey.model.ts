import { type Passkey, toTimestamp } from '@reliefmark/domain';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import { and, asc, eq, inArray, lt } from 'drizzle-orm';
import { passkeys, usedChallenges } from './passkey.tables';
import type { Storage } from './storage';

export interface StoredPasskey extends Passkey {
  userId: string;
  /** `publicKey` is a COSE key in base64url. */
  credential: Omit<WebAuthnCredential, 'publicKey'> & { publicKey: string };
}

function getRowIdentity({ userId, id }: Pick<StoredPasskey, 'userId' | 'id'>): string {
  return `passkeys/${userId}/${id}`;
}

function encodePasskey({ cipher }: Storage, passkey: StoredPasskey): typeof passkeys.$inferSelect {
  return {
    id: passkey.id,
    userId: passkey.userId,
    credentialIdHash: cipher.computeHash('credential_id', passkey.credential.id),
    encryptedCredential: cipher.encryptJson(getRowIdentity(passkey), passkey.credential),
    createdAt: Date.parse(passkey.createdAt),
    lastUsedAt: passkey.lastUsedAt === null ? null : Date.parse(passkey.lastUsedAt),
  };
}

/** Fails with a duplicate key error when the credential is already registered. */
export async function insertPasskey(storage: Storage, passkey: StoredPasskey): Promise<void> {
  await storage.executor.insert(passkeys).values(encodePasskey(storage, passkey));
}

export async function updatePasskey(storage: Storage, passkey: StoredPasskey): Promise<void> {
  await storage.executor
    .update(passkeys)
    .set(encodePasskey(storage, passkey))
    .where(eq(passkeys.id, passkey.id));
}

export async function deletePasskey(
  storage: Storage,
  userId: string,
  passkeyId: string,
): Promise<boolean> {
  const [result] = await storage.executor
    .delete(passkeys)
    .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)));
  return result.affectedRows > 0;
}

/** Deletes by primary key, because a range predicate takes gap locks that can deadlock. */
export async function deleteUserPasskeys(storage: Storage, userId: string): Promise<void> {
  for (const { id } of await listUserPasskeys(storage, userId)) {
    await deletePasskey(storage, userId, id);
  }
}

/** Oldest first. */
export async function listUserPasskeys(storage: Storage, userId: string): Promise<StoredPasskey[]> {
  const rows = await storage.executor
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(asc(passkeys.createdAt));
  return rows.map(row => ({
    id: row.id,
    userId,
    credential: storage.cipher.decryptJson(getRowIdentity(row), row.encryptedCredential),
    createdAt: toTimestamp(row.createdAt),
    lastUsedAt: row.lastUsedAt === null ? null : toTimestamp(row.lastUsedAt),
  }));
}

/** Fails with a duplicate key error when `challenge` was already used. */
export async function insertUsedChallenge(
  storage: Storage,
  userId: string,
  challenge: string,
  usedAt: number,
): Promise<void> {
  const challengeHash = storage.cipher.computeHash('used_challenge', challenge);
  await storage.executor.insert(usedChallenges).values({ challengeHash, userId, usedAt });
}

/** Deletes by primary key, because a range predicate takes gap locks that can deadlock. */
export async function deleteChallengesUsedBefore(
  storage: Storage,
  userId: string,
  beforeMs: number,
): Promise<void> {
  const rows = await storage.executor
    .select({ challengeHash: usedChallenges.challengeHash })
    .from(usedChallenges)
    .where(and(eq(usedChallenges.userId, userId), lt(usedChallenges.usedAt, beforeMs)));
  if (rows.length === 0) return;
  const hashes = rows.map(row => row.challengeHash);
  await storage.executor
    .delete(usedChallenges)
    .where(inArray(usedChallenges.challengeHash, hashes));
}
