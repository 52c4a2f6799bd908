import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { blob, epochMs, keyedHash, uuid } from './columns';

export const passkeys = mysqlTable(
  'passkeys',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    credentialIdHash: keyedHash().notNull().unique('passkeys_credential_id_hash'),
    encryptedCredential: blob().notNull(),
    createdAt: epochMs().notNull(),
    lastUsedAt: epochMs(),
  },
  table => [index('passkeys_user').on(table.userId)],
);

/** The challenges that completed a ceremony and may not have expired yet. */
export const usedChallenges = mysqlTable(
  'used_challenges',
  {
    challengeHash: keyedHash().primaryKey(),
    userId: uuid().notNull(),
    usedAt: epochMs().notNull(),
  },
  table => [index('used_challenges_user').on(table.userId)],
);
