import type { BodyStatus, BodyType, Language, Role } from '@reliefmark/domain';
import { boolean, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { binaryText, blob, epochMs, keyedHash, uuid } from './columns';

export const dataKeys = mysqlTable('data_keys', {
  name: binaryText({ length: 32 }).primaryKey(),
  wrappedKey: blob().notNull(),
});

export const bodies = mysqlTable(
  'bodies',
  {
    id: uuid().primaryKey(),
    type: binaryText({ length: 32 }).$type<BodyType>().notNull(),
    country: binaryText({ length: 2 }).notNull(),
    status: binaryText({ length: 16 }).$type<BodyStatus>().notNull(),
    encryptedProfile: blob().notNull(),
    contactEmailHash: keyedHash().notNull(),
    /** Set only while the body is pending, so that an identical request is stored once. */
    pendingRequestHash: keyedHash().unique('bodies_pending_request_hash'),
    createdAt: epochMs().notNull(),
    reviewedAt: epochMs(),
  },
  table => [
    index('bodies_status').on(table.status, table.createdAt),
    index('bodies_contact_email_hash').on(table.contactEmailHash),
  ],
);

export const users = mysqlTable(
  'users',
  {
    id: uuid().primaryKey(),
    bodyId: uuid(),
    emailHash: keyedHash().notNull().unique('users_email_hash'),
    encryptedProfile: blob().notNull(),
    role: binaryText({ length: 16 }).$type<Role>().notNull(),
    active: boolean().notNull(),
    language: binaryText({ length: 16 }).$type<Language>().notNull(),
    invitedBy: uuid(),
    createdAt: epochMs().notNull(),
    lastContactAt: epochMs(),
  },
  table => [index('users_body').on(table.bodyId)],
);

export const sessions = mysqlTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    createdAt: epochMs().notNull(),
    revokedAt: epochMs(),
  },
  table => [index('sessions_user').on(table.userId)],
);

/** One row for each code issued in the last day. The rows are also the rate-limit counters. */
export const signInCodes = mysqlTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    /** Null once the code is used or guessed at too often. */
    codeHash: keyedHash(),
    ipHash: keyedHash().notNull(),
    failedAttemptCount: int().notNull(),
    issuedAt: epochMs().notNull(),
  },
  table => [index('sign_in_codes_user').on(table.userId, table.issuedAt)],
);
