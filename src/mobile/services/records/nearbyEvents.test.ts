import { METRES_PER_DEGREE } from '@reliefmark/domain';
import { describe, expect, it } from 'vitest';
import { findNearbyEvents } from './nearbyEvents';

function buildEvent(northM, eastM, status = 'open') {
  return { lat: northM / METRES_PER_DEGREE, lng: eastM / METRES_PER_DEGREE, status };
}

describe('findNearbyEvents', () => {
  it('lists the unclosed events within 30 m, nearest first', () => {
    const expected = [buildEvent(0, 8, 'in_response'), buildEvent(-29.9, 0)];
    const events = [expected[1], buildEvent(25, 25), buildEvent(1, 0, 'closed'), null, expected[0]];
    expect(findNearbyEvents(events, { lat: 0, lng: 0 })).toEqual(expected);
  });

  it('measures across the antimeridian', () => {
    const event = { lat: 0, lng: 179.9999, status: 'open' };
    expect(findNearbyEvents([event], { lat: 0, lng: -179.9999 })).toEqual([event]);
  });
});
