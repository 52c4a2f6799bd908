import { type Bounds, boundsSchema, getLongitudeSpan, METRES_PER_DEGREE } from '@reliefmark/domain';
import * as z from 'zod';
import type { TilePack } from '../../platform/map';
import { getParallelLengthM, projectToWorld } from './viewport';

/** Vector tiles of zoom 14 hold every street, and are drawn enlarged at higher zooms. */
export const REGION_ZOOM_RANGE = { minZoom: 0, maxZoom: 14 };
/**
 * Mapbox stores zooms 0 to 5, 6 to 10 and 11 to 14 in units of one tile of the lowest of those
 * zooms, and allows a device 750 units.
 */
const QUOTA_UNIT_ZOOMS = [0, 6, 11];
const QUOTA_LIMIT = 750;

export const tileRegionSchema = z.object({
  id: z.string(),
  name: z.string(),
  bounds: boundsSchema,
  minZoom: z.int(),
  maxZoom: z.int(),
  sizeBytes: z.number(),
  /** The downloaded part, from 0 to 1. */
  fraction: z.number(),
  /** Null until the download is complete. */
  downloadedAt: z.string().nullable(),
});
export type TileRegion = z.infer<typeof tileRegionSchema>;

interface TileRange {
  zoom: number;
  minX: number;
  minY: number;
  columnCount: number;
  rowCount: number;
}

function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  return west <= east
    ? [bounds]
    : [
        [west, south, 180, north],
        [-180, south, east, north],
      ];
}

function listTileRanges(bounds: Bounds, zooms: readonly number[]): TileRange[] {
  return splitAtAntimeridian(bounds).flatMap(([west, south, east, north]) => {
    const northWest = projectToWorld({ lat: north, lng: west });
    const southEast = projectToWorld({ lat: south, lng: east });
    return zooms.map(zoom => {
      const getIndex = (offset: number): number =>
        Math.min(2 ** zoom - 1, Math.floor(offset * 2 ** zoom));
      const minX = getIndex(northWest.x);
      const minY = getIndex(northWest.y);
      const columnCount = getIndex(southEast.x) - minX + 1;
      return { zoom, minX, minY, columnCount, rowCount: getIndex(southEast.y) - minY + 1 };
    });
  });
}

/** The tiles that touch `bounds`, as `zoom/x/y`. */
export function listTileKeys(bounds: Bounds, zooms: readonly number[]): string[] {
  return listTileRanges(bounds, zooms).flatMap(({ zoom, minX, minY, columnCount, rowCount }) =>
    Array.from(
      { length: columnCount * rowCount },
      (_, index) =>
        `${zoom}/${minX + (index % columnCount)}/${minY + Math.floor(index / columnCount)}`,
    ),
  );
}

export function getQuotaUsage(bounds: Bounds): number {
  return listTileRanges(bounds, QUOTA_UNIT_ZOOMS).reduce(
    (sum, range) => sum + range.columnCount * range.rowCount,
    0,
  );
}

/** `quota_full` means that `bounds` would fit without the stored `regions`. */
export function findQuotaViolation(
  bounds: Bounds,
  regions: readonly Pick<TileRegion, 'bounds'>[],
): 'too_large' | 'quota_full' | null {
  if (getQuotaUsage(bounds) > QUOTA_LIMIT) return 'too_large';
  const unitKeys = [{ bounds }, ...regions].flatMap(region =>
    listTileKeys(region.bounds, QUOTA_UNIT_ZOOMS),
  );
  return new Set(unitKeys).size > QUOTA_LIMIT ? 'quota_full' : null;
}

export function listRegionPacks({ id, bounds, minZoom, maxZoom }: TileRegion): TilePack[] {
  return splitAtAntimeridian(bounds).map((packBounds, index) => ({
    id: `${id}-${index}`,
    bounds: packBounds,
    minZoom,
    maxZoom,
  }));
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  const westOffset = (inner[0] - outer[0] + 360) % 360;
  return (
    inner[1] >= outer[1] &&
    inner[3] <= outer[3] &&
    westOffset + getLongitudeSpan(inner) <= getLongitudeSpan(outer)
  );
}

export function measureBounds(bounds: Bounds): { widthM: number; heightM: number } {
  const [, south, , north] = bounds;
  return {
    widthM: (getLongitudeSpan(bounds) / 360) * getParallelLengthM((south + north) / 2),
    heightM: (north - south) * METRES_PER_DEGREE,
  };
}
