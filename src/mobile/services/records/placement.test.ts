import { METRES_PER_DEGREE } from '@reliefmark/domain';
import { describe, expect, it } from 'vitest';
import {
  createGpsLocation,
  createManualLocation,
  isFixAccurate,
  isFixFresh,
  shouldOfferFix,
} from './placement';

const NOW_MS = Date.parse('2027-03-01T10:00:00Z');
const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

function buildFix(accuracyM, northM = 0) {
  return { lat: northM / METRES_PER_DEGREE, lng: 30, accuracyM, timestamp: NOW_MS };
}

describe('placement', () => {
  it.each([
    ['a current fix', 0, -2000, true],
    ['a fix from 20 minutes ago', 0, -20 * MINUTE_MS, false],
    ['satellite time on a slow device clock', -DAY_MS, 0, true],
    ['satellite time on a fast device clock', DAY_MS, 0, true],
    ['the time of a wrong device clock', -DAY_MS, -DAY_MS, true],
    ["an old satellite time in a slow clock's future", -DAY_MS, -20 * MINUTE_MS, false],
    ['an old time of a fast device clock', DAY_MS, DAY_MS - 20 * MINUTE_MS, false],
  ])('judges the freshness of %s', (_name, clockSkewMs, timestampOffsetMs, expected) => {
    const clocks = [{ getTime: () => NOW_MS + clockSkewMs }, { getTime: () => NOW_MS }];
    expect(isFixFresh({ ...buildFix(5), timestamp: NOW_MS + timestampOffsetMs }, clocks)).toBe(
      expected,
    );
  });

  it('accepts an accuracy of 100 m and no worse', () => {
    expect([100, 100.1].map(accuracyM => isFixAccurate(buildFix(accuracyM)))).toEqual([
      true,
      false,
    ]);
  });

  it('wraps the longitude of a manual pin, and keeps a GPS pin that was not moved', () => {
    const location = createGpsLocation(buildFix(8));
    expect(createManualLocation(buildFix(8, 0.1), location)).toBe(location);
    expect(createManualLocation({ lat: 0, lng: -180.02 }, location)).toEqual({
      lat: 0,
      lng: 179.98,
      locationSource: 'manual',
      gpsAccuracyM: null,
    });
  });

  it.each([
    ['no pin', null, buildFix(8), true],
    ['no pin and a poor fix', null, buildFix(150), false],
    ['a manual pin', createManualLocation(buildFix(8)), buildFix(8, 300), true],
    ['a much less accurate pin', createGpsLocation(buildFix(90)), buildFix(8), true],
    ['ordinary GPS drift', createGpsLocation(buildFix(12)), buildFix(8, 15), false],
    ['a pin from elsewhere', createGpsLocation(buildFix(8)), buildFix(8, 1000), true],
  ])('decides whether to offer a fix for %s', (_name, location, fix, expected) => {
    expect(shouldOfferFix(fix, location)).toBe(expected);
  });
});
