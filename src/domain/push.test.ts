import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildCreate, buildDelete } from '../../test/support/changeBuilders';
import { evaluatePush, parsePushItem } from './push';

const SERVER_TIME_MS = Date.parse('2027-03-01T10:00:00.000Z');

const evaluateItems = items =>
  evaluatePush(
    items.map(item => parsePushItem(item, SERVER_TIME_MS)),
    { id: 'author', role: 'responder' },
    { storedChangeIds: new Set(), authorIdByEventId: new Map() },
  );

test('an item sees the accepted items before it, and a repeated id is appended once', () => {
  const create = buildCreate();
  const deletion = buildDelete(create.id);
  const { results, accepted } = evaluateItems([deletion, create, create, deletion]);
  expect(results.map(result => result.ok)).toEqual([false, true, true, true]);
  expect(accepted.map(item => item.index)).toEqual([1, 3]);
});

test.each([
  ['1969-12-31T23:59:59.999Z', false],
  ['1970-01-01T00:00:00.000Z', true],
  ['2127-02-01T00:00:00.000Z', true],
  ['2127-04-01T00:00:00.000Z', false],
])('updatedAt %s is accepted unaltered: %s', (updatedAt, isAccepted) => {
  const { accepted } = evaluateItems([buildCreate({}, updatedAt)]);
  expect(accepted.map(item => item.change.updatedAt)).toEqual(isAccepted ? [updatedAt] : []);
});

test('any JSON in the place of an item or a member gets a bounded error and blocks no other item', () => {
  const names = ['id', 'entity', 'entityId', 'op', 'payload', 'updatedAt'];
  const itemArbitrary = fc.oneof(
    fc.jsonValue(),
    fc
      .tuple(fc.constantFrom(...names), fc.jsonValue())
      .map(([name, value]) => ({ ...buildCreate(), [name]: value })),
  );
  fc.assert(
    fc.property(itemArbitrary, item => {
      const { results } = evaluateItems([item, buildCreate()]);
      expect(results).toMatchObject([{ code: 'invalid_request' }, { ok: true }]);
      expect(results[0].message.length).toBeLessThan(3000);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
