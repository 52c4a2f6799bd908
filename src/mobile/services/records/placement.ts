import { type Coordinates, type EventFields, getDistanceM } from '@reliefmark/domain';
import type { LocationPermission, PositionFix } from '../../platform/geolocation';
import { roundCoordinates } from '../map/viewport';

export const FIX_TIMEOUT_MS = 15_000;
export const MAX_FIX_AGE_MS = 20_000;
const MAX_FIX_ACCURACY_M = 100;
const MIN_ACCURACY_GAIN_M = 25;
/** A map reports its centre with a rounding error below this distance. */
const MIN_PIN_MOVEMENT_M = 0.5;

export type EventLocation = Pick<EventFields, 'lat' | 'lng' | 'locationSource' | 'gpsAccuracyM'>;

export function isLocationOff(permission: LocationPermission | 'unknown'): boolean {
  return permission === 'denied' || permission === 'disabled';
}

/**
 * A provider stamps a fix with satellite time or with the device clock, which can be wrong, so
 * `clocks` holds the device clock and the server-corrected one. A timestamp in a clock's future
 * came from another clock, and says nothing about the fix's age.
 */
export function isFixFresh(fix: PositionFix, clocks: readonly { getTime(): number }[]): boolean {
  return clocks.some(clock => Math.abs(clock.getTime() - fix.timestamp) < MAX_FIX_AGE_MS);
}

export function isFixAccurate({ accuracyM }: PositionFix): boolean {
  return accuracyM <= MAX_FIX_ACCURACY_M;
}

export function createGpsLocation(fix: PositionFix): EventLocation {
  return {
    ...roundCoordinates(fix),
    locationSource: 'gps',
    gpsAccuracyM: Math.ceil(fix.accuracyM),
  };
}

/** Returns `previous`, with its source and accuracy, when the pin has not moved. */
export function createManualLocation(
  coordinates: Coordinates,
  previous: EventLocation | null = null,
): EventLocation {
  if (previous && getDistanceM(previous, coordinates) < MIN_PIN_MOVEMENT_M) return previous;
  return { ...roundCoordinates(coordinates), locationSource: 'manual', gpsAccuracyM: null };
}

/** Whether a fresh `fix` differs enough from `location` to be offered in its place. */
export function shouldOfferFix(fix: PositionFix, location: EventLocation | null): boolean {
  if (!isFixAccurate(fix)) return false;
  if (!location || location.gpsAccuracyM === null) return true;
  return (
    location.gpsAccuracyM - fix.accuracyM >= MIN_ACCURACY_GAIN_M ||
    getDistanceM(location, fix) > MAX_FIX_ACCURACY_M
  );
}
