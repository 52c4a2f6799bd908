import {
  type Bounds,
  type Coordinates,
  getLongitudeSpan,
  METRES_PER_DEGREE,
  wrapLongitude,
} from '@reliefmark/domain';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '../../platform/map';

const TILE_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85.051128;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const STREET_ZOOM = 15;
export const BUILDING_ZOOM = 17;
const WORLD_CAMERA: MapCamera = { center: { lat: 10, lng: 0 }, zoom: MIN_ZOOM };

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type Viewport = MapCamera & Size;

export function createPadding(length: number): Padding {
  return { top: length, right: length, bottom: length, left: length };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function wrapCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat, lng: wrapLongitude(lng) };
}

/** Wraps the longitude and rounds to 6 decimals, which is about 0.1 m. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lng: Number(wrapLongitude(lng).toFixed(6)) };
}

/** Web Mercator, with the world from 0 to 1 eastwards and southwards. */
export function projectToWorld({ lat, lng }: Coordinates): Point {
  const latitude = clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

/** The longitude is not wrapped. */
export function unprojectFromWorld({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}

/** The world's width in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getParallelLengthM(lat: number): number {
  return 360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Takes the short way across the antimeridian. */
export function projectToScreen(coordinates: Coordinates, viewport: Viewport): Point {
  const point = projectToWorld(coordinates);
  const center = projectToWorld(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  const deltaX = point.x - center.x;
  return {
    x: viewport.width / 2 + (deltaX - Math.round(deltaX)) * worldSize,
    y: viewport.height / 2 + (point.y - center.y) * worldSize,
  };
}

function unprojectFromScreen({ x, y }: Point, viewport: Viewport): Coordinates {
  const center = projectToWorld(viewport.center);
  const worldSize = getWorldSize(viewport.zoom);
  return wrapCoordinates(
    unprojectFromWorld({
      x: center.x + (x - viewport.width / 2) / worldSize,
      y: center.y + (y - viewport.height / 2) / worldSize,
    }),
  );
}

export function getViewportBounds(viewport: Viewport, padding: Padding): Bounds {
  const right = viewport.width - padding.right;
  const northWest = unprojectFromScreen({ x: padding.left, y: padding.top }, viewport);
  const southEast = unprojectFromScreen(
    { x: right, y: viewport.height - padding.bottom },
    viewport,
  );
  return right - padding.left >= getWorldSize(viewport.zoom)
    ? [-180, southEast.lat, 180, northWest.lat]
    : [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

export function isInViewport(
  coordinates: Coordinates,
  viewport: Viewport,
  padding: Padding,
): boolean {
  const { x, y } = projectToScreen(coordinates, viewport);
  return (
    x >= padding.left &&
    x <= viewport.width - padding.right &&
    y >= padding.top &&
    y <= viewport.height - padding.bottom
  );
}

/** The camera that shows `target.center` in the middle of the area inside `padding`. */
export function offsetCamera(target: MapCamera, padding: Padding): MapCamera {
  const offset = { x: (padding.right - padding.left) / 2, y: (padding.bottom - padding.top) / 2 };
  return {
    center: unprojectFromScreen(offset, { ...target, width: 0, height: 0 }),
    zoom: target.zoom,
  };
}

export function fitBounds(
  bounds: Bounds,
  size: Size,
  padding: Padding,
  maxZoom = BUILDING_ZOOM,
): MapCamera {
  const [west, south, , north] = bounds;
  const northWest = projectToWorld({ lat: north, lng: west });
  const southEast = projectToWorld({ lat: south, lng: west + getLongitudeSpan(bounds) });
  const worldSize = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (southEast.x - northWest.x),
    Math.max(1, size.height - padding.top - padding.bottom) / (southEast.y - northWest.y),
  );
  const center = unprojectFromWorld({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y) / 2,
  });
  const zoom = clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom);
  return offsetCamera({ center, zoom }, padding);
}

/** Shows the whole world for a body that has no region bounds. */
export function fitRegion(
  regionBounds: Bounds | null | undefined,
  size: Size,
  padding = createPadding(0),
): MapCamera {
  return regionBounds ? fitBounds(regionBounds, size, padding) : WORLD_CAMERA;
}
