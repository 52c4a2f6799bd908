import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  buildAction,
  buildCreate,
  buildDelete,
  buildUpdate,
} from '../../test/support/changeBuilders';
import { EVENT_STATUSES } from './event';
import { foldChanges, getEventFields } from './fold';
import { toTimestamp } from './primitives';

const ORIGIN = { lat: 0, lng: 0, locationSource: 'gps', gpsAccuracyM: 8 };
const MOVED = { lat: 1, lng: 2, locationSource: 'manual' };
const GEOCODED = { geocodedAddress: { text: 'Geocoded 1', precision: 'house', lat: 0, lng: 0 } };
const create = buildCreate({ ...ORIGIN, address: null, type: 'other', typeOther: 'Gas leak' });

const foldUnsent = changes =>
  foldChanges(changes.map(change => ({ authorId: 'author', serverUpdatedAt: null, ...change })));

/** `edit` is an update payload, `action` or `delete`. */
function buildChange(edit, updatedAt?: string) {
  if (edit === 'action') return buildAction(create.id, 'Sandbags placed', updatedAt);
  return edit === 'delete'
    ? buildDelete(create.id, updatedAt)
    : buildUpdate(create.id, edit, updatedAt);
}

const foldEdits = edits => foldUnsent([create, ...edits.map(edit => buildChange(edit))]).event;

describe('foldChanges', () => {
  test('gives one result for any arrival order', () => {
    const editArbitrary = fc.oneof(
      fc.constantFrom('action', 'delete', ORIGIN, MOVED, GEOCODED, { type: 'fire' }),
      fc.record({ status: fc.constantFrom(...EVENT_STATUSES) }),
      fc.record(
        { homelessCount: fc.nat(99), address: fc.option(fc.lorem()) },
        { requiredKeys: [] },
      ),
    );
    // A range of 5 ms around the create produces ties, and changes that are older than the create.
    const changeArbitrary = fc
      .tuple(editArbitrary, fc.integer({ min: -2, max: 2 }), fc.uuid())
      .map(([edit, offsetMs, id]) => ({
        ...buildChange(edit, toTimestamp(Date.parse(create.updatedAt) + offsetMs)),
        id,
      }));
    const ordersArbitrary = fc
      .uniqueArray(changeArbitrary, { selector: change => change.id })
      .chain(changes => {
        const order = fc.shuffledSubarray([create, ...changes], { minLength: changes.length + 1 });
        return fc.tuple(order, order);
      });
    fc.assert(
      fc.property(
        ordersArbitrary,
        ([first, second]) => void expect(foldUnsent(first)).toEqual(foldUnsent(second)),
      ),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('gives no event without the create', () => {
    expect(foldUnsent([buildChange('action'), buildChange({ severity: 5 })])).toBeNull();
  });

  test.each([
    [
      'keeps edits to different groups',
      [{ severity: 5 }, { notes: 'Rising' }],
      { severity: 5, notes: 'Rising', version: 3 },
    ],
    ['takes the latest edit of a group', [{ severity: 5 }, { severity: 1 }], { severity: 1 }],
    [
      'nulls an optional member left out of its group',
      [{ type: 'fire' }, MOVED],
      { typeOther: null, gpsAccuracyM: null },
    ],
    [
      'uses a geocoded address when none is typed',
      [GEOCODED],
      { address: 'Geocoded 1', addressSource: 'geocoder' },
    ],
    [
      'prefers a typed address to a later geocoded one',
      [{ address: 'Typed' }, GEOCODED],
      { address: 'Typed', addressSource: 'user' },
    ],
    [
      'clears a geocoded address when the pin moves',
      [GEOCODED, MOVED],
      { address: null, addressSource: null },
    ],
    ['ignores a geocoded address of other coordinates', [MOVED, GEOCODED], { address: null }],
    ['starts the response with an action', ['action'], { status: 'in_response' }],
    [
      'keeps a closed event closed',
      [{ status: 'closed' }, 'action', { status: 'in_response' }],
      { status: 'closed' },
    ],
    [
      'reopens without counting earlier actions',
      ['action', { status: 'closed' }, { status: 'open' }],
      { status: 'open' },
    ],
    [
      'keeps a deleted event deleted',
      ['delete', { status: 'open', deleted: false }, 'action'],
      { deleted: true },
    ],
    [
      'ignores an unknown status and unknown keys',
      [{ status: 'escalated', id: 'other' }],
      { status: 'open', id: create.id },
    ],
    [
      'reads unknown enum values as known ones',
      [
        {
          type: 'x',
          accessCondition: 'x',
          occupancyType: 'x',
          severity: 6,
          ...MOVED,
          locationSource: 'x',
        },
      ],
      {
        type: 'other',
        accessCondition: 'restricted',
        occupancyType: 'mixed',
        severity: 5,
        locationSource: 'manual',
      },
    ],
  ])('%s', (_name, edits, expected) => {
    expect(foldEdits(edits)).toMatchObject(expected);
  });

  test('breaks a tie in updatedAt by id', () => {
    const edits = ['b', 'a'].map(id => ({ ...buildChange({ notes: id }, create.updatedAt), id }));
    expect(foldUnsent([create, ...edits]).event.notes).toBe('b');
  });

  test('shows no time later than the one at which the server stored the change', () => {
    const serverUpdatedAt = '2027-03-01T10:00:00.000Z';
    const updatedAt = '2035-01-01T00:00:00.000Z';
    const changes = [create, buildChange('action', updatedAt)].map(change => ({
      ...change,
      updatedAt,
      serverUpdatedAt,
    }));
    expect(foldUnsent(changes)).toMatchObject({
      event: { createdAt: serverUpdatedAt, updatedAt: serverUpdatedAt },
      actions: [{ occurredAt: serverUpdatedAt, createdAt: serverUpdatedAt }],
    });
  });
});

test('getEventFields does not present a geocoded address as typed', () => {
  expect(getEventFields(foldEdits([GEOCODED]))).toMatchObject({ address: null, ...GEOCODED });
});
