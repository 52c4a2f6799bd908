import { type Bounds, getBoundsCenter, getDistanceM } from '@reliefmark/domain';
import type { Point as PointGeometry } from 'geojson';
import { type MapCamera, type MapPress, MAX_ZOOM } from '../../platform/map';
import type { PinEvent, PinProperties } from './pinData';
import { PIN_HEAD_OFFSET, PIN_HEAD_RADIUS } from './pinImageLayout';
import { fitBounds, type Padding, type Point, projectToScreen, type Viewport } from './viewport';

/** A cluster with a shorter diagonal does not separate at `MAX_ZOOM`. */
const SHARED_POSITION_DIAMETER_M = 10;
/** Covers the rounding of feature properties on their way through a renderer. About 1 m. */
const BOUNDS_TOLERANCE_DEGREES = 1e-5;

export type PinPressOutcome =
  { kind: 'select'; eventIds: string[] } | { kind: 'zoom'; camera: MapCamera };

function getScreenDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function listEventIdsWithin(
  events: readonly PinEvent[],
  [west, south, east, north]: Bounds,
): string[] {
  const isBetween = (value: number, min: number, max: number): boolean =>
    value >= min - BOUNDS_TOLERANCE_DEGREES && value <= max + BOUNDS_TOLERANCE_DEGREES;
  return events
    .filter(({ lat, lng }) => isBetween(lat, south, north) && isBetween(lng, west, east))
    .map(event => event.id);
}

/**
 * A press on a pin selects its event and those whose pins it covers. A press on a cluster zooms in,
 * or selects the cluster's events when no zoom would separate them. Any other press selects none.
 */
export function resolvePinPress(
  press: MapPress,
  events: readonly PinEvent[],
  viewport: Viewport,
  padding: Padding,
): PinPressOutcome {
  const { x, y } = projectToScreen(press.coordinates, viewport);
  const pressedTip = { x, y: y + PIN_HEAD_OFFSET };
  const hits = press.features
    .map(({ geometry, properties }) => {
      const [lng, lat] = (geometry as PointGeometry).coordinates as [number, number];
      return { ...(properties as PinProperties), ...projectToScreen({ lat, lng }, viewport) };
    })
    .sort(
      (first, second) =>
        getScreenDistance(first, pressedTip) - getScreenDistance(second, pressedTip),
    );
  const nearest = hits[0];
  if (!nearest) return { kind: 'select', eventIds: [] };

  const { west, south, east, north } = nearest;
  const bounds: Bounds = [west, south, east, north];
  const diameterM = getDistanceM({ lat: south, lng: west }, { lat: north, lng: east });
  // Clusters change only at integer zooms.
  const nextZoom = Math.floor(viewport.zoom + 0.01) + 1;
  if (diameterM > SHARED_POSITION_DIAMETER_M && nextZoom <= MAX_ZOOM) {
    const camera = fitBounds(bounds, viewport, padding, MAX_ZOOM);
    return {
      kind: 'zoom',
      camera:
        camera.zoom >= nextZoom ? camera : { center: getBoundsCenter(bounds), zoom: nextZoom },
    };
  }

  const coveredIds = hits
    .filter(hit => getScreenDistance(hit, nearest) < PIN_HEAD_RADIUS)
    .flatMap(hit => hit.eventId ?? []);
  return {
    kind: 'select',
    eventIds: [...new Set([...coveredIds, ...listEventIdsWithin(events, bounds)])],
  };
}
