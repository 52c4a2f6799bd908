import type { QueryExecutor } from '../../models/database';
import {
  type CellChunk,
  countImportFeatures,
  deleteCoveredChunks,
  deleteEmptyChunks,
  listCellChunks,
  upsertCellChunks,
} from '../../models/gazetteer.model';
import type { GazetteerFeature } from '../feature';
import { NEIGHBOURHOOD_OFFSETS } from '../grid';
import { removeDuplicates, removeRepeatedFeatures } from './duplicates';

// With the longest allowed names, a statement stays under MariaDB's 16 MiB max_allowed_packet.
const MAX_STATEMENT_FEATURES = 5000;
const CELLS_PER_QUERY = 1000;
/** A file that repeats this share of an earlier import is a newer edition of it. */
const MIN_EDITION_OVERLAP = 0.9;

export interface CellWriter {
  /** Stores the features, and removes from earlier imports those that they repeat. */
  writeCells(featuresByCellId: Map<number, GazetteerFeature[]>): Promise<void>;
  /** Removes what earlier editions still hold in the area that this import covers. */
  removeEarlierEditions(): Promise<void>;
}

export function createCellWriter(transaction: QueryExecutor, importId: number): CellWriter {
  const repeatCountByImportId = new Map<number, number>();
  let nextChunkId = 0;

  async function writeChunks(chunks: CellChunk[]): Promise<void> {
    let batch: CellChunk[] = [];
    let featureCount = 0;
    for (const chunk of chunks) {
      if (featureCount + chunk.features.length > MAX_STATEMENT_FEATURES) {
        await upsertCellChunks(transaction, batch);
        batch = [];
        featureCount = 0;
      }
      batch.push(chunk);
      featureCount += chunk.features.length;
    }
    await upsertCellChunks(transaction, batch);
  }

  function createChunks(cellId: number, features: GazetteerFeature[]): CellChunk[] {
    const chunks = [];
    for (let start = 0; start < features.length; start += MAX_STATEMENT_FEATURES) {
      const slice = features.slice(start, start + MAX_STATEMENT_FEATURES);
      chunks.push({ cellId, importId, chunkId: nextChunkId++, features: slice });
    }
    return chunks;
  }

  return {
    async writeCells(featuresByCellId) {
      const allCellIds = [...featuresByCellId.keys()].sort((first, second) => first - second);
      for (let start = 0; start < allCellIds.length; start += CELLS_PER_QUERY) {
        const cellIds = allCellIds.slice(start, start + CELLS_PER_QUERY);
        const chunks = cellIds.flatMap(cellId =>
          createChunks(cellId, removeDuplicates(featuresByCellId.get(cellId)!)),
        );
        for (const earlier of await listCellChunks(transaction, cellIds, importId)) {
          const features = removeRepeatedFeatures(
            earlier.features,
            featuresByCellId.get(earlier.cellId)!,
          );
          const repeatCount = earlier.features.length - features.length;
          if (repeatCount === 0) continue;
          chunks.push({ ...earlier, features });
          const previousCount = repeatCountByImportId.get(earlier.importId) ?? 0;
          repeatCountByImportId.set(earlier.importId, previousCount + repeatCount);
        }
        await writeChunks(chunks);
      }
    },

    async removeEarlierEditions() {
      for (const [earlierImportId, repeatCount] of repeatCountByImportId) {
        await deleteEmptyChunks(transaction, earlierImportId);
        const remainingCount = await countImportFeatures(transaction, earlierImportId);
        const overlap = repeatCount / (repeatCount + remainingCount);
        if (remainingCount > 0 && overlap >= MIN_EDITION_OVERLAP) {
          await deleteCoveredChunks(transaction, earlierImportId, importId, NEIGHBOURHOOD_OFFSETS);
        }
      }
    },
  };
}
