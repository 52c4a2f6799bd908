import { bigint, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { blob } from './columns';

/** Imported addresses and streets, grouped by grid cell. Public data, so it is not encrypted. */
export const gazetteerCells = mysqlTable(
  'gazetteer_cells',
  {
    cellId: bigint({ mode: 'number' }).notNull(),
    /** A later import has a greater id. */
    importId: int().notNull(),
    /** Distinguishes the rows that one import wrote for the same cell. */
    chunkId: int().notNull(),
    featureCount: int().notNull(),
    features: blob().notNull(),
  },
  table => [
    primaryKey({ columns: [table.cellId, table.importId, table.chunkId] }),
    index('gazetteer_cells_import').on(table.importId),
  ],
);
