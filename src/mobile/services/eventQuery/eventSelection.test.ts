import { EVENT_STATUSES, EVENT_TYPES, SEVERITY_LEVELS } from '@reliefmark/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildLocalEvent,
  createIndexWith,
  FILTER_CONTEXT,
  getTimestampHoursAgo,
  localEventArbitrary,
} from '../../../../test/support/localEvents';
import { EMPTY_FILTER, PERIODS } from './eventFilter';
import { createDistanceSortKey, getSeveritySortKey } from './eventOrder';
import { createSelectionView } from './eventSelection';

function createView(index, criteria = {}, getSortKey?) {
  const sortedView = getSortKey && index.createSortedView(getSortKey);
  return createSelectionView(
    index,
    { ...EMPTY_FILTER, ...criteria },
    { ...FILTER_CONTEXT, sortedView },
  );
}

const listIds = view =>
  view()
    .events.map(event => event.id)
    .join('');

const EVENTS = [
  { id: 'a', ageHours: 1, severity: 2, lng: 170, homelessCount: 0 },
  { id: 'b', ageHours: 25, severity: 5, lng: 179, type: 'fire', authorId: 'user-2' },
  { id: 'c', ageHours: 240, severity: 2, lng: -179.99, status: 'in_response', actionCount: 1 },
  { id: 'd', ageHours: 960, severity: 5, lng: 0, status: 'closed', actionCount: 2 },
].map(({ ageHours, ...fields }) =>
  buildLocalEvent({ ...fields, createdAt: getTimestampHoursAgo(ageHours) }),
);

test.each([
  [{}, 'abcd'],
  [{ types: ['fire'] }, 'b'],
  [{ statuses: ['in_response', 'closed'] }, 'cd'],
  [{ severities: [5] }, 'bd'],
  [{ period: 'last24Hours' }, 'a'],
  [{ period: 'last7Days' }, 'ab'],
  [{ period: 'last30Days' }, 'abc'],
  [{ isMine: true }, 'acd'],
  [{ hasNoAction: true }, 'ab'],
  [{ hasHomeless: true }, 'bcd'],
  [{ isMine: true, severities: [5] }, 'd'],
])('the filter %j lists %s', (criteria, expected) => {
  expect(listIds(createView(createIndexWith(EVENTS), criteria))).toBe(expected);
});

test('events of equal severity are listed newest first', () => {
  expect(listIds(createView(createIndexWith(EVENTS), {}, getSeveritySortKey))).toBe('bdac');
});

test('the distance order takes the short way across the antimeridian', () => {
  const getSortKey = createDistanceSortKey({ lat: EVENTS[0].lat, lng: 179.99 });
  expect(listIds(createView(createIndexWith(EVENTS), {}, getSortKey))).toBe('cbad');
});

test('the totals follow every criterion except the status', () => {
  const view = createView(createIndexWith(EVENTS), { types: ['flood'], statuses: ['closed'] });
  expect(view().totals.byStatus).toEqual({ open: 1, in_response: 1, closed: 1 });
});

test('a view that catches up equals a view computed from scratch', () => {
  const criteriaArbitrary = fc.record(
    {
      types: fc.subarray([...EVENT_TYPES], { minLength: 4 }),
      statuses: fc.subarray([...EVENT_STATUSES]),
      severities: fc.subarray([...SEVERITY_LEVELS], { minLength: 3 }),
      period: fc.constantFrom(...PERIODS),
      hasHomeless: fc.boolean(),
      searchText: fc.constantFrom('', 'insulin'),
    },
    { requiredKeys: [] },
  );
  const stepArbitrary = fc.record({
    id: fc.nat(15).map(String),
    event: fc.option(localEventArbitrary),
    isRead: fc.boolean(),
  });
  const sortKeys = [undefined, getSeveritySortKey, createDistanceSortKey({ lat: 0, lng: 0 })];
  fc.assert(
    fc.property(
      criteriaArbitrary,
      fc.constantFrom(...sortKeys),
      fc.array(stepArbitrary, { minLength: 30 }),
      (criteria, getSortKey, steps) => {
        const index = createIndexWith([]);
        const view = createView(index, criteria, getSortKey);
        for (const { id, event, isRead } of steps) {
          index.setEvent(id, event && { ...event, id });
          if (!isRead) continue;
          const newIndex = createIndexWith([...index.eventsById.values()]);
          const expected = createView(newIndex, criteria, getSortKey)();
          expect(view().events).toEqual(expected.events);
          expect(view().totals).toEqual(expected.totals);
        }
      },
    ),
    { seed: 1 },
  );
});

test.each([250, 251, 500, 501, 2000])('a view catches up after %i unread changes', changeCount => {
  const index = createIndexWith(EVENTS);
  const view = createView(index);
  view();
  for (let id = 0; id < changeCount; id += 1)
    index.setEvent(`${id}`, buildLocalEvent({ id: `${id}` }));
  expect(view().events).toHaveLength(EVENTS.length + changeCount);
});

test('one change among 12,000 events reads only a few of the others', () => {
  const readIds = new Set();
  const handler = { get: (event, name) => readIds.add(event.id) && event[name] };
  const events = Array.from({ length: 12_000 }, () => new Proxy(buildLocalEvent(), handler));
  const index = createIndexWith(events);
  const view = createView(index, { searchText: 'trapani' }, getSeveritySortKey);
  view();
  readIds.clear();

  index.setEvent('new', buildLocalEvent({ id: 'new' }));

  expect(view().events.length).toBe(12_001);
  expect(readIds.size).toBeLessThan(50);
});
