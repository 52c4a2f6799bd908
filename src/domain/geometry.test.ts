import { expect, test } from 'vitest';
import {
  boundsSchema,
  getBearing,
  getBoundsCenter,
  getDistanceM,
  getEnclosingBounds,
  wrapLongitude,
} from './geometry';

const toPoint = ([lat, lng]: number[]) => ({ lat, lng });

test.each([
  [-180.02, 179.98],
  [180, 180],
  [725.5, 5.5],
  [-56.123456789012, -56.123456789012],
])('longitude %d wraps to %d', (lng, expected) => {
  expect(wrapLongitude(lng)).toBe(expected);
});

test.each([
  [[0, 0], [1, 0], 111_195, 0],
  [[0, 0], [-90, 0], 10_007_557, 180],
  [[0, 179.99], [0, -179.99], 2224, 90],
  [[60, 0.01], [60, 0], 556, 270],
])('from %j to %j is %i m at %i degrees', (from, to, distanceM, bearing) => {
  expect(getDistanceM(toPoint(from), toPoint(to))).toBeCloseTo(distanceM, 0);
  expect(getBearing(toPoint(from), toPoint(to))).toBeCloseTo(bearing, 1);
});

test.each([
  [[], null],
  [[[1, 2]], [2, 1, 2, 1]],
  [
    [
      [1, 10],
      [-3, -20],
      [0, 9],
    ],
    [-20, -3, 10, 1],
  ],
  [
    [
      [1, 179.99],
      [2, -179.99],
    ],
    [179.99, 1, -179.99, 2],
  ],
])('the points %j have the bounds %j', (points, expected) => {
  expect(getEnclosingBounds(points.map(toPoint))).toEqual(expected);
});

test('bounds may cross the antimeridian, and must have an area', () => {
  expect(getBoundsCenter(boundsSchema.parse([178, 0, -176, 2]))).toEqual({ lat: 1, lng: -179 });
  for (const bounds of [
    [0, 2, 1, 1],
    [1, 0, 1, 1],
  ])
    expect(boundsSchema.safeParse(bounds).success).toBe(false);
});
