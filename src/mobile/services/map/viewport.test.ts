import type { Bounds } from '@reliefmark/domain';
import { describe, expect, it } from 'vitest';
import {
  createPadding,
  fitBounds,
  getViewportBounds,
  isInViewport,
  projectToScreen,
  roundCoordinates,
} from './viewport';

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 120, right: 90, bottom: 100, left: 40 };

describe('fitBounds', () => {
  it.each<[string, Bounds]>([
    ['a town', [-56.3, -34.9, -56.1, -34.8]],
    ['bounds across the antimeridian', [179.99, -16.81, -179.99, -16.8]],
  ])('puts the edges of %s on the padding', (_name, bounds) => {
    const [west, south, east, north] = bounds;
    const viewport = { ...SIZE, ...fitBounds(bounds, SIZE, PADDING) };
    expect(projectToScreen({ lat: south, lng: west }, viewport).x).toBeCloseTo(40);
    expect(projectToScreen({ lat: north, lng: east }, viewport).x).toBeCloseTo(310);
    expect(getViewportBounds(viewport, PADDING)).toEqual([
      expect.closeTo(west, 6),
      expect.any(Number),
      expect.closeTo(east, 6),
      expect.any(Number),
    ]);
  });

  it.each([0, 90, -90])('shows a single point at latitude %i', lat => {
    const viewport = { ...SIZE, ...fitBounds([10, lat, 10, lat], SIZE, PADDING) };
    expect(viewport.zoom).toBe(17);
    expect(isInViewport({ lat, lng: 10 }, viewport, PADDING)).toBe(true);
  });
});

it('bounds a viewport that is wider than the world by the whole world', () => {
  const viewport = { center: { lat: 0, lng: 30 }, zoom: 1, width: 1200, height: 400 };
  const [west, , east] = getViewportBounds(viewport, createPadding(0));
  expect([west, east]).toEqual([-180, 180]);
});

it('wraps longitude -180.02 to 179.98', () => {
  expect(roundCoordinates({ lat: 1.23456789, lng: -180.02 })).toEqual({
    lat: 1.234568,
    lng: 179.98,
  });
});
