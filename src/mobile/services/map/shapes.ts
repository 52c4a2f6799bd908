import { type Bounds, type Coordinates, getLongitudeSpan } from '@reliefmark/domain';
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import {
  getParallelLengthM,
  getWorldSize,
  projectToWorld,
  unprojectFromWorld,
  type Viewport,
} from './viewport';

const CIRCLE_VERTEX_COUNT = 64;
const MAX_SCALE_BAR_WIDTH = 100;

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export const EMPTY_COLLECTION = createCollection([]);

function createFeature(geometry: Geometry, properties: object = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature({ lat, lng }: Coordinates, properties: object): Feature {
  return createFeature({ type: 'Point', coordinates: [lng, lat] }, properties);
}

function getWorldPosition(x: number, y: number): Position {
  const { lat, lng } = unprojectFromWorld({ x, y });
  return [lng, lat];
}

/** The dot, and the accuracy circle as a polygon, so that it is true to scale at every zoom. */
export function createDeviceShapes(
  center: Coordinates,
  accuracyM: number,
  isStale: boolean,
): Record<'accuracy' | 'device', FeatureCollection> {
  const { x, y } = projectToWorld(center);
  const radius = accuracyM / getParallelLengthM(center.lat);
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT;
    return getWorldPosition(x + radius * Math.cos(angle), y - radius * Math.sin(angle));
  });
  return {
    accuracy: createCollection([
      createFeature({ type: 'Polygon', coordinates: [ring] }, { isStale }),
    ]),
    device: createCollection([createPointFeature(center, { isStale })]),
  };
}

export function createBoundsFeature(bounds: Bounds): Feature {
  const [west, south, , north] = bounds;
  const east = west + getLongitudeSpan(bounds);
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return createFeature({ type: 'Polygon', coordinates: [ring] });
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits in the scale bar. */
export function getMapScale({ center, zoom }: Viewport): { distanceM: number; width: number } {
  const metresPerPoint = getParallelLengthM(center.lat) / getWorldSize(zoom);
  const maxDistanceM = MAX_SCALE_BAR_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = magnitude * ([5, 2].find(factor => factor * magnitude <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metresPerPoint };
}

/** Squares as wide as the scale bar, over the viewport and one more viewport on each side. */
export function createGridShapes(viewport: Viewport): FeatureCollection {
  // The latitude is rounded, so that the lines stay fixed to the ground during a pan.
  const step =
    getMapScale(viewport).distanceM / getParallelLengthM(Math.round(viewport.center.lat));

  function listOffsets(center: number, screenLength: number): number[] {
    const extent = Math.ceil((1.5 * screenLength) / getWorldSize(viewport.zoom) / step);
    const firstIndex = Math.round(center / step) - extent;
    return Array.from({ length: 2 * extent + 1 }, (_, index) => (firstIndex + index) * step);
  }

  const center = projectToWorld(viewport.center);
  const columns = listOffsets(center.x, viewport.width);
  const rows = listOffsets(center.y, viewport.height);
  const getEnds = (offsets: number[]): number[] => [offsets[0]!, offsets[offsets.length - 1]!];
  const coordinates = [
    ...columns.map(x => getEnds(rows).map(y => getWorldPosition(x, y))),
    ...rows.map(y => getEnds(columns).map(x => getWorldPosition(x, y))),
  ];
  return createCollection([createFeature({ type: 'MultiLineString', coordinates })]);
}
