import * as z from 'zod';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** `west > east` denotes a box that crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const boundsSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(([west, south, east, north]) => south < north && west !== east, {
    error: 'bounds must be [west, south, east, north] with south < north and west != east',
  });

/** Wraps into [-180, 180]. A wrapped value is rounded to remove floating-point residue. */
export function wrapLongitude(lng: number): number {
  if (lng >= -180 && lng <= 180) return lng;
  return Number((lng - 360 * Math.round(lng / 360)).toFixed(10));
}

export function hasSameCoordinates(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Great-circle distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeTerm ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      longitudeTerm ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing in degrees clockwise from north, in [0, 360). */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLng = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const angle = Math.atan2(
    Math.sin(deltaLng) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLng),
  );
  return (angle / RADIANS_PER_DEGREE + 360) % 360;
}

/** The smallest box around `points`, crossing the antimeridian when that is shorter. */
export function getEnclosingBounds(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) return null;
  let south = 90;
  let north = -90;
  for (const { lat } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  // The box is the complement of the widest longitude gap between neighbouring points.
  const longitudes = Float64Array.from(points, point => point.lng).sort();
  let west = longitudes[0]!;
  let east = longitudes[longitudes.length - 1]!;
  let widestGap = west + 360 - east;
  for (let index = 1; index < longitudes.length; index += 1) {
    const gap = longitudes[index]! - longitudes[index - 1]!;
    if (gap > widestGap) {
      widestGap = gap;
      west = longitudes[index]!;
      east = longitudes[index - 1]!;
    }
  }
  return [west, south, east, north];
}

export function getLongitudeSpan([west, , east]: Bounds): number {
  return east >= west ? east - west : east + 360 - west;
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  const [west, south, , north] = bounds;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + getLongitudeSpan(bounds) / 2) };
}
