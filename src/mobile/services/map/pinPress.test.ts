import { describe, expect, it } from 'vitest';
import { createPinFeature, type PinEvent } from './pinData';
import { resolvePinPress } from './pinPress';
import { createPointFeature } from './shapes';
import { createPadding } from './viewport';

const ORIGIN = { lat: 0, lng: 0 };
/** At zoom 15. */
const DEGREES_PER_POINT = 360 / 2 ** 24;

function buildEvent(id: string, offsetX: number): PinEvent {
  return {
    id,
    type: 'flood',
    status: 'open',
    syncState: 'synced',
    lat: 0,
    lng: offsetX * DEGREES_PER_POINT,
  };
}

function resolvePress(features: GeoJSON.Feature[], events: PinEvent[], zoom = 15) {
  const viewport = { center: ORIGIN, zoom, width: 400, height: 800 };
  return resolvePinPress({ coordinates: ORIGIN, features }, events, viewport, createPadding(0));
}

describe('resolvePinPress', () => {
  it('selects nothing on the bare map', () => {
    expect(resolvePress([], [buildEvent('a', 0)])).toEqual({ kind: 'select', eventIds: [] });
  });

  it.each([
    [25, ['near']],
    [10, ['near', 'far']],
  ])('with a second pin %i points away it selects %j', (offsetX, eventIds) => {
    const events = [buildEvent('far', offsetX), buildEvent('near', 0)];
    const features = events.map(createPinFeature);
    expect(resolvePress(features, events)).toEqual({ kind: 'select', eventIds });
  });

  it.each([
    [50, 15, { kind: 'zoom', camera: { zoom: expect.closeTo(18) } }],
    [2, 15, { kind: 'select', eventIds: ['a', 'b'] }],
    [5, 19, { kind: 'select', eventIds: ['a', 'b'] }],
  ])('resolves a cluster of width %i at zoom %i', (width, zoom, expected) => {
    const bounds = { west: 0, south: 0, east: width * DEGREES_PER_POINT, north: 0 };
    const events = [buildEvent('a', 0), buildEvent('b', width), buildEvent('outside', 200)];
    expect(resolvePress([createPointFeature(ORIGIN, bounds)], events, zoom)).toMatchObject(
      expected,
    );
  });
});
