import { createHash } from 'node:crypto';
import {
  type Change,
  compareStrings,
  type Coordinates,
  type EventCreatePayload,
  getDistanceM,
  type ReverseGeocodeResult,
  toTimestamp,
} from '@reliefmark/domain';
import type { Services } from '../../src/server/services';
import { DEMO_TOWN_CENTER } from '../demoTown/center';
import type { DemoTown } from '../demoTown/gazetteerFeatures';
import type { SeededMember } from './accounts';
import { createRoutineScenarios } from './routineScenarios';
import { NOTABLE_SCENARIOS, type Scenario } from './scenarios';

const HOUR_MS = 3_600_000;
const STEP_INTERVAL_HOURS_BY_SEVERITY = { 1: 7.1, 2: 5.3, 3: 3.2, 4: 1.4, 5: 0.45 };
/** Keeps pins off the simulated device's position. */
const MIN_CENTER_DISTANCE_M = 80;
const MAX_CENTER_DISTANCE_M = 2000;
const MAX_STREAM_DISTANCE_M = 260;
const MIN_SITE_SPACING_M = 95;

/** A UUID that depends only on `key`, so that a repeated push stores nothing twice. */
function deriveId(key: string): string {
  const hash = createHash('sha256').update(key).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** The `count` well-spaced addresses by the stream nearest the centre, in a fixed shuffled order. */
function selectSites({ features, streamPoints }: DemoTown, count: number): Coordinates[] {
  const candidates = features
    .filter(feature => feature.houseNumber)
    .map(({ lat, lng }) => ({ lat, lng, distanceM: getDistanceM(DEMO_TOWN_CENTER, { lat, lng }) }))
    .filter(
      ({ distanceM }) => distanceM > MIN_CENTER_DISTANCE_M && distanceM < MAX_CENTER_DISTANCE_M,
    )
    .filter(site => streamPoints.some(point => getDistanceM(site, point) < MAX_STREAM_DISTANCE_M))
    .map(site => ({ ...site, sortKey: deriveId(`${site.lat},${site.lng}`) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey));

  const sites: typeof candidates = [];
  for (const candidate of candidates) {
    if (sites.every(site => getDistanceM(site, candidate) > MIN_SITE_SPACING_M))
      sites.push(candidate);
  }
  const radiusM = Float64Array.from(sites, site => site.distanceM).sort()[count - 1]!;
  return sites
    .filter(site => site.distanceM <= radiusM)
    .map(({ lat, lng }) => ({
      lat: Number(lat.toFixed(6)),
      lng: Number(lng.toFixed(6)),
    }));
}

function createEventChanges(
  eventIndex: number,
  { hoursAgo, fields, steps }: Scenario,
  { lat, lng, text, precision }: Coordinates & ReverseGeocodeResult,
  currentTimeMs: number,
): Change[] {
  const eventId = deriveId(`event ${eventIndex}`);
  const intervalHours = Math.min(
    STEP_INTERVAL_HOURS_BY_SEVERITY[fields.severity],
    hoursAgo / (steps.length + 0.5),
  );
  const getTimestamp = (stepNumber: number): string =>
    toTimestamp(currentTimeMs - (hoursAgo - stepNumber * intervalHours) * HOUR_MS);
  const isManual = eventIndex % 6 === 5;
  const payload: EventCreatePayload = {
    type: 'flood',
    lat,
    lng,
    locationSource: isManual ? 'manual' : 'gps',
    gpsAccuracyM: isManual ? null : 4 + (eventIndex % 13),
    geocodedAddress: { text, precision, lat, lng },
    accessCondition: 'restricted',
    occupancyType: 'residential',
    homelessCount: 0,
    ...fields,
  };
  return [
    {
      id: eventId,
      entity: 'event',
      entityId: eventId,
      op: 'create',
      payload,
      updatedAt: getTimestamp(0),
    },
    ...steps.map((step, stepIndex): Change => {
      const id = deriveId(`event ${eventIndex} step ${stepIndex}`);
      const updatedAt = getTimestamp(stepIndex + 1);
      if (typeof step !== 'string') {
        return { id, entity: 'event', entityId: eventId, op: 'update', payload: step, updatedAt };
      }
      const action = { eventId, text: step, occurredAt: updatedAt };
      return { id, entity: 'action', entityId: id, op: 'create', payload: action, updatedAt };
    }),
  ];
}

/** Records a week of flooding along the stream. Repeating it changes nothing. */
export async function seedFlood(
  { context, push }: Services,
  town: DemoTown,
  admin: SeededMember,
  responders: SeededMember[],
): Promise<void> {
  const scenarios = [...NOTABLE_SCENARIOS, ...createRoutineScenarios()];
  const sites = selectSites(town, scenarios.length);
  const addresses = await context.gazetteer.reverseGeocode(sites);
  const histories = scenarios.map((scenario, index) =>
    createEventChanges(
      index,
      scenario,
      { ...sites[index]!, ...addresses[index]! },
      context.getTime(),
    ),
  );

  const authorRotation = [...responders, ...responders, admin];
  const selectAuthor = (change: Change, rotationIndex: number): SeededMember =>
    change.op === 'update' && change.payload.status === 'open'
      ? admin
      : authorRotation[rotationIndex % authorRotation.length]!;

  // One push for each author and position in a history keeps every event's changes in order.
  for (let position = 0; histories.some(history => history[position]); position += 1) {
    for (const author of [...responders, admin]) {
      const changes = histories.flatMap(({ [position]: change }, eventIndex) =>
        change && selectAuthor(change, eventIndex + position) === author ? change : [],
      );
      const { results } = await push.pushChanges(author, changes);
      const rejection = results.find(result => !result.ok);
      if (rejection) throw new Error(`a seed change was rejected: ${JSON.stringify(rejection)}`);
    }
  }
}
