import { randomUUID } from 'node:crypto';
import { EVENT_STATUSES, EVENT_TYPES, SEVERITY_LEVELS } from '@reliefmark/domain';
import fc from 'fast-check';
import type { LocalEvent } from '../../src/mobile/database/events';
import { createEventIndex } from '../../src/mobile/services/eventQuery/eventIndex';
import { buildEventPayload } from './changeBuilders';

const HOUR_MS = 3_600_000;
export const FILTER_CONTEXT = { userId: 'user-1', nowMs: Date.parse('2027-03-16T15:00:00Z') };

export function getTimestampHoursAgo(hourCount: number) {
  return new Date(FILTER_CONTEXT.nowMs - hourCount * HOUR_MS).toISOString();
}

export function buildLocalEvent(overrides: Partial<LocalEvent> = {}) {
  return {
    ...buildEventPayload({ typeOther: null, geocodedAddress: null, notes: null }),
    id: randomUUID(),
    authorId: FILTER_CONTEXT.userId,
    addressSource: 'user',
    status: 'open',
    createdAt: getTimestampHoursAgo(1),
    updatedAt: getTimestampHoursAgo(1),
    serverUpdatedAt: null,
    deleted: false,
    version: 1,
    syncState: 'synced',
    actionCount: 0,
    latestAction: null,
    actionText: '',
    ...overrides,
  } as LocalEvent;
}

export function createIndexWith(events: LocalEvent[]) {
  const index = createEventIndex();
  for (const event of events) index.setEvent(event.id, event);
  return index;
}

/** Events of the last 40 days. Times are whole hours, so that ties and day boundaries occur. */
export const localEventArbitrary = fc
  .record({
    id: fc.uuid(),
    authorId: fc.constantFrom('user-1', 'user-2'),
    type: fc.constantFrom(...EVENT_TYPES),
    status: fc.constantFrom(...EVENT_STATUSES),
    severity: fc.constantFrom(...SEVERITY_LEVELS),
    lng: fc.integer({ min: -180, max: 180 }),
    homelessCount: fc.nat(3),
    actionCount: fc.nat(1),
    notes: fc.constantFrom(null, 'Needs insulin', 'Roof collapsed'),
    createdAt: fc.oneof(fc.nat(48), fc.nat(40 * 24)).map(getTimestampHoursAgo),
  })
  .map(buildLocalEvent);
