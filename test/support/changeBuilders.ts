import { randomUUID } from 'node:crypto';
import type { Change, EventCreatePayload, EventUpdatePayload } from '@reliefmark/domain';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';

let latestTimeMs = 0;

/** The current time, but strictly increasing, so that changes fold in the order they were built. */
function getNextTimestamp(): string {
  latestTimeMs = Math.max(Date.now(), latestTimeMs + 1);
  return new Date(latestTimeMs).toISOString();
}

export function buildEventPayload(overrides: Partial<EventCreatePayload> = {}): EventCreatePayload {
  return {
    type: 'flood',
    ...DEMO_TOWN_CENTER,
    locationSource: 'gps',
    gpsAccuracyM: 8,
    address: 'Pedro Trápani 4120',
    accessCondition: 'on_foot_only',
    occupancyType: 'residential',
    homelessCount: 4,
    severity: 3,
    ...overrides,
  };
}

export function buildCreate(
  overrides: Partial<EventCreatePayload> = {},
  updatedAt = getNextTimestamp(),
): Change {
  const id = randomUUID();
  return {
    id,
    entity: 'event',
    entityId: id,
    op: 'create',
    payload: buildEventPayload(overrides),
    updatedAt,
  };
}

export function buildUpdate(
  entityId: string,
  payload: EventUpdatePayload,
  updatedAt = getNextTimestamp(),
): Change {
  return { id: randomUUID(), entity: 'event', entityId, op: 'update', payload, updatedAt };
}

export function buildDelete(entityId: string, updatedAt = getNextTimestamp()): Change {
  return { id: randomUUID(), entity: 'event', entityId, op: 'delete', payload: {}, updatedAt };
}

export function buildAction(eventId: string, text: string, updatedAt = getNextTimestamp()): Change {
  const id = randomUUID();
  return {
    id,
    entity: 'action',
    entityId: id,
    op: 'create',
    payload: { eventId, text, occurredAt: updatedAt },
    updatedAt,
  };
}
