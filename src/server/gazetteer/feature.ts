import { type Coordinates, METRES_PER_DEGREE, wrapLongitude } from '@reliefmark/domain';

/** An address point if it has `houseNumber`; otherwise a point or a segment of a street. */
export interface GazetteerFeature extends Coordinates {
  street: string;
  houseNumber?: string;
  locality?: string;
  /** The other end of a street segment. */
  end?: Coordinates;
}

/** The length of a degree of longitude relative to one of latitude, bounded near the poles. */
export function getLongitudeScale(lat: number): number {
  return Math.max(0.05, Math.cos((lat * Math.PI) / 180));
}

/** The point at `fraction` (0 to 1) of the feature's length. */
export function interpolateFeature(feature: GazetteerFeature, fraction: number): Coordinates {
  const { lat, lng, end = feature } = feature;
  return {
    lat: lat + (end.lat - lat) * fraction,
    lng: wrapLongitude(lng + wrapLongitude(end.lng - lng) * fraction),
  };
}

/** Metres from `point` to the nearest point of `feature`, in a plane tangent at `point`. */
export function getFeatureDistanceM(point: Coordinates, feature: GazetteerFeature): number {
  const { lat, lng, end = feature } = feature;
  const scale = getLongitudeScale(point.lat);
  const startX = wrapLongitude(lng - point.lng) * scale;
  const startY = lat - point.lat;
  const deltaX = wrapLongitude(end.lng - lng) * scale;
  const deltaY = end.lat - lat;
  const projection = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  const squaredDistance = (startX + deltaX * fraction) ** 2 + (startY + deltaY * fraction) ** 2;
  return Math.sqrt(squaredDistance) * METRES_PER_DEGREE;
}
