import { and, eq, inArray, lt, max, sql, sum } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/mysql2';
import type { GazetteerFeature } from '../gazetteer/feature';
import type { Database, QueryExecutor } from './database';
import { gazetteerCells } from './gazetteer.tables';

const IMPORT_LOCK_TIMEOUT_SECONDS = 24 * 60 * 60;
const UNITS_PER_DEGREE = 1e6;

export interface CellChunk {
  cellId: number;
  importId: number;
  chunkId: number;
  features: GazetteerFeature[];
}

type EncodedFeature = [
  street: string,
  houseNumber: string,
  locality: string,
  lat: number,
  lng: number,
  endLat?: number,
  endLng?: number,
];

/** Converts degrees to the stored integer unit, about 0.1 m. */
export function encodeDegrees(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function encodeFeature(feature: GazetteerFeature): EncodedFeature {
  const { street, houseNumber = '', locality = '', lat, lng, end } = feature;
  const encoded: EncodedFeature = [
    street,
    houseNumber,
    locality,
    encodeDegrees(lat),
    encodeDegrees(lng),
  ];
  if (end) encoded.push(encodeDegrees(end.lat), encodeDegrees(end.lng));
  return encoded;
}

function decodeFeature(encoded: EncodedFeature): GazetteerFeature {
  const [street, houseNumber, locality, lat, lng, endLat, endLng] = encoded;
  return {
    street,
    houseNumber: houseNumber || undefined,
    locality: locality || undefined,
    lat: lat / UNITS_PER_DEGREE,
    lng: lng / UNITS_PER_DEGREE,
    end:
      endLat === undefined
        ? undefined
        : { lat: endLat / UNITS_PER_DEGREE, lng: endLng! / UNITS_PER_DEGREE },
  };
}

/** The chunks of `cellIds`, latest import first, optionally of imports before `beforeImportId`. */
export async function listCellChunks(
  executor: QueryExecutor,
  cellIds: number[],
  beforeImportId?: number,
): Promise<CellChunk[]> {
  const rows = await executor
    .select()
    .from(gazetteerCells, { forceIndex: 'PRIMARY' })
    .where(
      and(
        inArray(gazetteerCells.cellId, cellIds),
        beforeImportId === undefined ? undefined : lt(gazetteerCells.importId, beforeImportId),
      ),
    );
  return rows
    .sort((first, second) => second.importId - first.importId)
    .map(row => ({ ...row, features: JSON.parse(row.features.toString()).map(decodeFeature) }));
}

export async function upsertCellChunks(
  executor: QueryExecutor,
  chunks: CellChunk[],
): Promise<void> {
  const rows = chunks.map(({ cellId, importId, chunkId, features }) => [
    cellId,
    importId,
    chunkId,
    features.length,
    Buffer.from(JSON.stringify(features.map(encodeFeature))),
  ]);
  // The driver expands one nested array several times faster than Drizzle builds a value list.
  await executor.execute(sql`
    insert into ${gazetteerCells} (cell_id, import_id, chunk_id, feature_count, features)
    values ${sql.param(rows)}
    on duplicate key update feature_count = values(feature_count), features = values(features)`);
}

export async function deleteEmptyChunks(executor: QueryExecutor, importId: number): Promise<void> {
  await executor
    .delete(gazetteerCells)
    .where(and(eq(gazetteerCells.importId, importId), eq(gazetteerCells.featureCount, 0)));
}

export async function countImportFeatures(
  executor: QueryExecutor,
  importId: number,
): Promise<number> {
  const [row] = await executor
    .select({ total: sum(gazetteerCells.featureCount) })
    .from(gazetteerCells)
    .where(eq(gazetteerCells.importId, importId));
  return Number(row!.total);
}

/** Deletes each chunk of `earlierImportId` whose cell, moved by an offset, `laterImportId` has. */
export async function deleteCoveredChunks(
  executor: QueryExecutor,
  earlierImportId: number,
  laterImportId: number,
  cellOffsets: number[],
): Promise<void> {
  for (const offset of cellOffsets) {
    await executor.execute(sql`
      delete earlier from ${gazetteerCells} as earlier
      straight_join ${gazetteerCells} as later on later.cell_id = earlier.cell_id + ${offset}
      where earlier.import_id = ${earlierImportId} and later.import_id = ${laterImportId}`);
  }
}

/** Runs `operation` in one transaction with a new import id, after any other import has ended. */
export async function runImportTransaction<Result>(
  database: Database,
  operation: (transaction: QueryExecutor, importId: number) => Promise<Result>,
): Promise<Result> {
  const connection = await database.$client.getConnection();
  try {
    const session = drizzle({ client: connection, casing: 'snake_case' });
    const lock = sql`get_lock(left(concat('gazetteer:', database()), 64), ${IMPORT_LOCK_TIMEOUT_SECONDS})`;
    const [lockRow] = await session.select({ isAcquired: lock }).from(sql`dual`);
    if (!lockRow?.isAcquired) {
      throw new Error(`import lock not acquired within ${IMPORT_LOCK_TIMEOUT_SECONDS} s`);
    }
    await connection.beginTransaction();
    const [latest] = await session
      .select({ id: max(gazetteerCells.importId) })
      .from(gazetteerCells);
    const result = await operation(session, (latest?.id ?? 0) + 1);
    await connection.commit();
    return result;
  } finally {
    // Closing the connection rolls back an open transaction, and then releases the lock.
    connection.destroy();
  }
}
