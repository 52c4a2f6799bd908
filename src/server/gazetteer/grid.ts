import { type Coordinates, getDistanceM, METRES_PER_DEGREE } from '@reliefmark/domain';
import { type GazetteerFeature, getLongitudeScale, interpolateFeature } from './feature';

// Cell ids are stored, so a change to any constant in this file needs a migration.
const ROW_STRIDE = 1e6;
const MAX_SEGMENT_LENGTH_M = 100;

export interface Grid {
  firstCellId: number;
  cellsPerDegree: number;
  /** How far a feature can extend beyond the cell that holds its midpoint. */
  marginM: number;
}

export const ADDRESS_GRID: Grid = { firstCellId: 0, cellsPerDegree: 500, marginM: 0 };
export const STREET_GRID: Grid = {
  firstCellId: 1e12,
  cellsPerDegree: 200,
  marginM: MAX_SEGMENT_LENGTH_M / 2,
};

/** Added to a cell's id, these give the cell itself and its eight neighbours. */
export const NEIGHBOURHOOD_OFFSETS = [0, -ROW_STRIDE, ROW_STRIDE].flatMap(rowOffset => [
  rowOffset,
  rowOffset - 1,
  rowOffset + 1,
]);

function listCellIds(grid: Grid, { lat, lng }: Coordinates, radiusM: number): number[] {
  const getIndex = (degrees: number): number => Math.floor(degrees * grid.cellsPerDegree);
  const columnCount = getIndex(360);
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = latRadius / getLongitudeScale(lat);
  const lastRow = getIndex(lat + 90 + latRadius);
  const lastColumn = getIndex(lng + 180 + lngRadius);
  const cellIds = [];
  for (let row = getIndex(lat + 90 - latRadius); row <= lastRow; row += 1) {
    for (let column = getIndex(lng + 180 - lngRadius); column <= lastColumn; column += 1) {
      cellIds.push(grid.firstCellId + row * ROW_STRIDE + ((column + columnCount) % columnCount));
    }
  }
  return cellIds;
}

/** The cells that can hold a feature within `radiusM` of `point`. */
export function listNearbyCellIds(grid: Grid, point: Coordinates, radiusM: number): number[] {
  return listCellIds(grid, point, radiusM + grid.marginM);
}

export function getFeatureCellId(feature: GazetteerFeature): number {
  const grid = feature.houseNumber ? ADDRESS_GRID : STREET_GRID;
  return listCellIds(grid, interpolateFeature(feature, 0.5), 0)[0]!;
}

/** Splits a street segment into pieces that stay within the street grid's margin. */
export function splitFeature(feature: GazetteerFeature): GazetteerFeature[] {
  if (!feature.end) return [feature];
  const pieceCount = Math.ceil(getDistanceM(feature, feature.end) / MAX_SEGMENT_LENGTH_M) || 1;
  return Array.from({ length: pieceCount }, (_, index) => ({
    ...feature,
    ...interpolateFeature(feature, index / pieceCount),
    end: interpolateFeature(feature, (index + 1) / pieceCount),
  }));
}
