import { describe, expect, test } from 'vitest';
import {
  buildAction,
  buildCreate,
  buildEventPayload,
  buildUpdate,
} from '../../test/support/changeBuilders';
import { changeSchema, diffMergeGroups } from './change';

const { id: eventId } = buildCreate();
const isValid = change => changeSchema.safeParse(change).success;

describe('changeSchema', () => {
  test.each([
    ['notes', 2000, notes => buildCreate({ notes })],
    ['address', 300, address => buildCreate({ address })],
    ['typeOther', 100, typeOther => buildCreate({ type: 'other', typeOther })],
    ['action text', 500, text => buildAction(eventId, text)],
  ])('limits %s to %i code points', (_name, limit, buildChange) => {
    for (const character of ['ã', '🌊']) {
      const change = buildChange(character.repeat(limit));
      expect(changeSchema.parse(change)).toEqual(change);
      expect(isValid(buildChange(character.repeat(limit + 1)))).toBe(false);
    }
  });

  test.each([
    ['homelessCount', [0, 100_000], [-1, 100_001, 1.5, '4', null]],
    ['severity', [1, 5], [0, 6, 2.5]],
    ['lat', [-90, 0, 90], [90.01, NaN, undefined]],
    ['lng', [-180, 0, 180], [-180.02, Infinity]],
    ['gpsAccuracyM', [0, null], [-1]],
    ['type', ['structural_collapse'], ['tsunami', 'other']],
  ])('accepts %s %j and refuses %j', (name, valid, invalid) => {
    expect([...valid, ...invalid].filter(value => isValid(buildCreate({ [name]: value })))).toEqual(
      valid,
    );
  });

  test.each([
    ['an unknown payload key', buildCreate({ deleted: true })],
    ['a status in a create', buildCreate({ status: 'closed' })],
    ['a create whose id is not its entityId', { ...buildCreate(), id: eventId }],
    ['an empty update', buildUpdate(eventId, {})],
    ['a location group without lng', buildUpdate(eventId, { lat: 1, locationSource: 'manual' })],
    ['typeOther without type', buildUpdate(eventId, { typeOther: 'Gas leak' })],
    ['a blank action', buildAction(eventId, ' \n')],
    ['a date that does not exist', buildCreate({}, '2027-02-30T00:00:00.000Z')],
  ])('refuses %s', (_name, change) => {
    expect(isValid(change)).toBe(false);
  });

  test('normalises blank text, U+0000, id case and time offsets', () => {
    const change = buildUpdate(
      eventId.toUpperCase(),
      { address: '  ', notes: 'a\0b' },
      '2027-03-01T07:00:00-03:00',
    );
    expect(changeSchema.parse(change)).toMatchObject({
      entityId: eventId,
      payload: { address: null, notes: 'ab' },
      updatedAt: '2027-03-01T10:00:00.000Z',
    });
  });
});

test('diffMergeGroups returns only the changed groups, whole', () => {
  const initial = buildEventPayload({ lat: 1, lng: 2 });
  expect(diffMergeGroups(initial, { ...initial })).toEqual({});
  expect(diffMergeGroups(initial, { ...initial, lng: 3, severity: 5 })).toEqual({
    lat: 1,
    lng: 3,
    locationSource: 'gps',
    gpsAccuracyM: 8,
    severity: 5,
  });
});
