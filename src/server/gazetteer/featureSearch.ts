import type { Coordinates } from '@reliefmark/domain';
import type { Database } from '../models/database';
import { type CellChunk, listCellChunks } from '../models/gazetteer.model';
import { type GazetteerFeature, getFeatureDistanceM } from './feature';
import { ADDRESS_GRID, type Grid, listNearbyCellIds, STREET_GRID } from './grid';
import { appendToMultimap } from './multimap';

/** Bounds the memory of a batch, and the time for which it blocks other requests. */
const POINTS_PER_QUERY = 25;

interface SearchStage {
  grid: Grid;
  radiusM: number;
  precision: 'house' | 'street';
}

const SEARCH_STAGES: SearchStage[] = [
  { grid: ADDRESS_GRID, radiusM: 25, precision: 'house' },
  { grid: STREET_GRID, radiusM: 250, precision: 'street' },
  // An address list has no street lines, so the street of a nearby address stands in for one.
  { grid: ADDRESS_GRID, radiusM: 100, precision: 'street' },
];

export interface FeatureMatch {
  feature: GazetteerFeature;
  distanceM: number;
  precision: SearchStage['precision'];
}

async function searchStage(
  database: Database,
  { grid, radiusM, precision }: SearchStage,
  points: Coordinates[],
): Promise<(FeatureMatch | undefined)[]> {
  const cellIdsByPoint = points.map(point => listNearbyCellIds(grid, point, radiusM));
  const chunksByCellId = new Map<number, CellChunk[]>();
  for (const chunk of await listCellChunks(database, [...new Set(cellIdsByPoint.flat())])) {
    appendToMultimap(chunksByCellId, chunk.cellId, chunk);
  }
  return points.map((point, index) => {
    let nearest: FeatureMatch | undefined;
    for (const chunk of cellIdsByPoint[index]!.flatMap(id => chunksByCellId.get(id) ?? [])) {
      for (const feature of chunk.features) {
        const distanceM = getFeatureDistanceM(point, feature);
        if (distanceM < (nearest?.distanceM ?? radiusM))
          nearest = { feature, distanceM, precision };
      }
    }
    return nearest;
  });
}

/** For each point, the nearest imported feature of the first search stage that finds one. */
export async function findNearestFeatures(
  database: Database,
  points: Coordinates[],
): Promise<(FeatureMatch | undefined)[]> {
  const matchByPoint = new Map<Coordinates, FeatureMatch | undefined>();
  for (const stage of SEARCH_STAGES) {
    const unmatchedPoints = points.filter(point => !matchByPoint.get(point));
    while (unmatchedPoints.length > 0) {
      const batch = unmatchedPoints.splice(0, POINTS_PER_QUERY);
      const matches = await searchStage(database, stage, batch);
      batch.forEach((point, index) => matchByPoint.set(point, matches[index]));
    }
  }
  return points.map(point => matchByPoint.get(point));
}
