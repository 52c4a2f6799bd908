import type { Bounds } from '@reliefmark/domain';
import { expect, it } from 'vitest';
import { containsBounds, findQuotaViolation, listTileKeys } from './tileRegions';

const PROVINCE: Bounds = [10, 0.1, 14, 4];

it.each<[string, Bounds, Bounds[], string | null]>([
  ['a province', PROVINCE, [], null],
  ['a country', [-58.5, -35, -53, -30], [], 'too_large'],
  ['the world', [-180, -90, 180, 90], [], 'too_large'],
  ['islands across the antimeridian', [179, -17, -179, -16], [], null],
  ['a second province', [20, 0.1, 24, 4], [PROVINCE], 'quota_full'],
  ['a province that is already stored', PROVINCE, [PROVINCE], null],
])('checks %s against the quota', (_name, bounds, storedBounds, expected) => {
  expect(
    findQuotaViolation(
      bounds,
      storedBounds.map(stored => ({ bounds: stored })),
    ),
  ).toBe(expected);
});

it('lists the tiles on both sides of the antimeridian', () => {
  expect(listTileKeys([179, -17, -179, -16.8], [6])).toEqual(['6/63/35', '6/0/35']);
});

it.each<[Bounds, Bounds, boolean]>([
  [PROVINCE, PROVINCE, true],
  [PROVINCE, [9, 1, 12, 2], false],
  [PROVINCE, [11, 1, 12, 5], false],
  [[178, 0, -178, 4], [-179.5, 1, -179, 2], true],
])('containsBounds(%j, %j) is %s', (outer, inner, expected) => {
  expect(containsBounds(outer, inner)).toBe(expected);
});
