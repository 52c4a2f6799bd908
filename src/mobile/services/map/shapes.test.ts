import { getDistanceM } from '@reliefmark/domain';
import type { MultiLineString, Polygon } from 'geojson';
import { describe, expect, it } from 'vitest';
import { createDeviceShapes, createGridShapes, getMapScale } from './shapes';

describe.each([
  { lat: 0, lng: 179.9999 },
  { lat: -34.85, lng: -56.2 },
  { lat: 69.65, lng: 18.96 },
])('at latitude $lat', center => {
  it('the accuracy circle is true to scale', () => {
    const [ring] = (createDeviceShapes(center, 80, false).accuracy.features[0]!.geometry as Polygon)
      .coordinates;
    expect(ring!.at(-1)).toEqual(ring![0]);
    for (const [lng, lat] of ring!)
      expect(getDistanceM(center, { lat: lat!, lng: lng! })).toBeCloseTo(80, 1);
  });

  it.each([9, 15, 17.4])('a grid square at zoom %d is as wide as the scale bar', zoom => {
    const viewport = { center, zoom, width: 390, height: 780 };
    const { distanceM, width } = getMapScale(viewport);
    const lines = (createGridShapes(viewport).features[0]!.geometry as MultiLineString).coordinates;
    const [first, second] = lines.map(([start]) => ({ lat: center.lat, lng: start![0]! }));
    expect(String(distanceM)).toMatch(/^[125]0*$/);
    expect(width).toBeGreaterThanOrEqual(40);
    expect(width).toBeLessThanOrEqual(100);
    expect(getDistanceM(first!, second!) / distanceM).toBeCloseTo(1, 1);
  });
});
