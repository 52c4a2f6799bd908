import {
  bigint,
  boolean,
  index,
  int,
  mysqlTable,
  primaryKey,
  unique,
} from 'drizzle-orm/mysql-core';
import { binaryText, blob, epochMs, uuid } from './columns';

/** One row per body. Locking it serialises the body's pushes and membership changes. */
export const logHeads = mysqlTable('log_heads', {
  bodyId: uuid().primaryKey(),
  /** The number of changes in the log. */
  sequence: bigint({ mode: 'number' }).notNull().default(0),
  serverUpdatedAt: epochMs().notNull().default(0),
  checkpoint: binaryText({ length: 16 }),
  membershipVersion: int().notNull().default(1),
});

export const changes = mysqlTable(
  'changes',
  {
    bodyId: uuid().notNull(),
    serverUpdatedAt: epochMs().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    checkpoint: binaryText({ length: 16 }).notNull(),
    id: uuid().notNull(),
    eventId: uuid().notNull(),
    encryptedContent: blob().notNull(),
  },
  table => [
    primaryKey({ columns: [table.bodyId, table.serverUpdatedAt] }),
    // The id leads both indexes, so that the optimizer cannot mistake them for a per-body scan.
    unique('changes_id').on(table.id, table.bodyId),
    index('changes_event').on(table.eventId, table.bodyId),
  ],
);

export const events = mysqlTable(
  'events',
  {
    bodyId: uuid().notNull(),
    id: uuid().notNull(),
    deleted: boolean().notNull(),
    encryptedContent: blob().notNull(),
  },
  table => [primaryKey({ columns: [table.bodyId, table.id] })],
);

export const actionEntries = mysqlTable(
  'action_entries',
  {
    bodyId: uuid().notNull(),
    eventId: uuid().notNull(),
    id: uuid().notNull(),
    encryptedContent: blob().notNull(),
  },
  table => [primaryKey({ columns: [table.bodyId, table.eventId, table.id] })],
);
