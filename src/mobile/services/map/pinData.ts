import { EVENT_STATUSES, type EventType } from '@reliefmark/domain';
import type { Feature, FeatureCollection } from 'geojson';
import type { LocalEvent, RecordSyncState } from '../../database/events';
import { getPinImageName } from './pinImageLayout';
import { createCollection, createPointFeature, EMPTY_COLLECTION } from './shapes';
import { getWorldSize, projectToWorld, type Viewport } from './viewport';

/** Clusters form above this number of pins. */
const MAX_UNCLUSTERED_PINS = 50;
/**
 * A source update is serialised on the JavaScript thread and parsed on the main thread. Above this
 * number of events, the source therefore gets one weighted point per grid cell near the viewport,
 * and the renderer clusters those.
 */
export const MAX_UNAGGREGATED_EVENTS = 500;
/** In points; smaller than the cluster radius. */
const CELL_SIZE = 32;
const WINDOW_STEP = 256;
const EVENTS_PER_TASK = 8000;

export const SYNC_RANKS: Record<RecordSyncState, number> = { synced: 0, pending: 1, failed: 2 };

export type PinEvent = Pick<LocalEvent, 'id' | 'lat' | 'lng' | 'status' | 'syncState'> & {
  type: EventType | null;
};

/** The properties of a pin, of an aggregated cell and of a renderer's cluster. */
export interface PinProperties {
  eventCount: number;
  /** The lowest index in `EVENT_STATUSES`, which is the most urgent status. */
  statusRank: number;
  /** The highest of `SYNC_RANKS`. */
  syncRank: number;
  west: number;
  south: number;
  east: number;
  north: number;
  /** Present, like `image`, when `eventCount` is 1. */
  eventId?: string;
  image?: string;
}

export interface PinData {
  clustered: FeatureCollection;
  unclustered: FeatureCollection;
  /** The number of events that pass the filter, on screen or not. */
  matchCount: number;
}

/** A rectangle in points at an integer zoom. It changes only after a pan of `WINDOW_STEP`. */
export interface AggregationWindow {
  worldSize: number;
  centerX: number;
  centerY: number;
  halfWidth: number;
  halfHeight: number;
}

interface Cell {
  firstEvent: PinEvent;
  latSum: number;
  lngSum: number;
  properties: PinProperties;
}

export function getAggregationWindow({ center, zoom, width, height }: Viewport): AggregationWindow {
  const worldSize = getWorldSize(Math.floor(zoom));
  const { x, y } = projectToWorld(center);
  return {
    worldSize,
    centerX: Math.round((x * worldSize) / WINDOW_STEP) * WINDOW_STEP,
    centerY: Math.round((y * worldSize) / WINDOW_STEP) * WINDOW_STEP,
    halfWidth: width / 2 + WINDOW_STEP,
    halfHeight: height / 2 + WINDOW_STEP,
  };
}

/** Returns null for an event outside `area`. */
function getCellKey(event: PinEvent, area: AggregationWindow): number | null {
  const { worldSize } = area;
  const point = projectToWorld(event);
  const x = point.x * worldSize;
  const y = point.y * worldSize;
  const distanceX = Math.abs(x - area.centerX);
  if (Math.min(distanceX, worldSize - distanceX) > area.halfWidth) return null;
  if (Math.abs(y - area.centerY) > area.halfHeight) return null;
  const rowCount = 2 * Math.ceil(area.halfHeight / CELL_SIZE) + 1;
  return (
    Math.floor((x - area.centerX) / CELL_SIZE) * rowCount +
    Math.floor((y - area.centerY) / CELL_SIZE)
  );
}

function getEventProperties({ lat, lng, status, syncState }: PinEvent): PinProperties {
  return {
    eventCount: 1,
    statusRank: EVENT_STATUSES.indexOf(status),
    syncRank: SYNC_RANKS[syncState],
    west: lng,
    south: lat,
    east: lng,
    north: lat,
  };
}

function addToCell(cell: Cell, { lat, lng, status, syncState }: PinEvent): void {
  const { properties } = cell;
  cell.latSum += lat;
  cell.lngSum += lng;
  properties.eventCount += 1;
  properties.statusRank = Math.min(properties.statusRank, EVENT_STATUSES.indexOf(status));
  properties.syncRank = Math.max(properties.syncRank, SYNC_RANKS[syncState]);
  properties.west = Math.min(properties.west, lng);
  properties.south = Math.min(properties.south, lat);
  properties.east = Math.max(properties.east, lng);
  properties.north = Math.max(properties.north, lat);
}

export function createPinFeature(event: PinEvent): Feature {
  return createPointFeature(event, {
    ...getEventProperties(event),
    eventId: event.id,
    image: getPinImageName(event.type, event.status),
  });
}

function createCellFeature({ firstEvent, latSum, lngSum, properties }: Cell): Feature {
  const { eventCount } = properties;
  return eventCount === 1
    ? createPinFeature(firstEvent)
    : createPointFeature({ lat: latSum / eventCount, lng: lngSum / eventCount }, properties);
}

interface PinDataOptions<Event> {
  matchesFilter(event: Event): boolean;
  /** This event's pin stays out of the clusters. */
  focusedEventId: string | null;
  /** Null gives every event a point of its own. */
  aggregationWindow: AggregationWindow | null;
  /** Awaited between batches of events, so that a long scan does not delay input. */
  yieldToEventLoop(): Promise<void>;
}

/** Unsent events stay out of the clusters until they are too many; clusters then carry the badge. */
export async function buildPinData<Event extends PinEvent>(
  events: Iterable<Event>,
  { matchesFilter, focusedEventId, aggregationWindow, yieldToEventLoop }: PinDataOptions<Event>,
): Promise<PinData> {
  const cells = new Map<number, Cell>();
  const firstMatches: Event[] = [];
  const focusedEvents: Event[] = [];
  const unsentEvents: Event[] = [];
  let scannedCount = 0;
  let matchCount = 0;

  function aggregateEvent(event: Event): void {
    const key = aggregationWindow ? getCellKey(event, aggregationWindow) : cells.size;
    if (key === null) return;
    const cell = cells.get(key);
    if (cell) return addToCell(cell, event);
    const properties = getEventProperties(event);
    cells.set(key, { firstEvent: event, latSum: event.lat, lngSum: event.lng, properties });
  }

  for (const event of events) {
    scannedCount += 1;
    if (scannedCount % EVENTS_PER_TASK === 0) await yieldToEventLoop();
    if (!matchesFilter(event)) continue;
    matchCount += 1;
    if (matchCount <= MAX_UNCLUSTERED_PINS) firstMatches.push(event);
    if (event.id === focusedEventId) focusedEvents.push(event);
    else if (event.syncState !== 'synced') unsentEvents.push(event);
    else aggregateEvent(event);
  }

  const createPins = (pinEvents: Event[]): FeatureCollection =>
    createCollection(pinEvents.map(createPinFeature));
  if (matchCount <= MAX_UNCLUSTERED_PINS) {
    return { clustered: EMPTY_COLLECTION, unclustered: createPins(firstMatches), matchCount };
  }
  if (unsentEvents.length + focusedEvents.length > MAX_UNCLUSTERED_PINS) {
    unsentEvents.splice(0).forEach(aggregateEvent);
  }
  return {
    clustered: createCollection([...cells.values()].map(createCellFeature)),
    unclustered: createPins([...unsentEvents, ...focusedEvents]),
    matchCount,
  };
}
