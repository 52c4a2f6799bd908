import type { Coordinates } from '@reliefmark/domain';
import type { Unsubscribe } from './system';

/** `disabled` means that location is switched off for the whole device. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'disabled';

export interface PositionFix extends Coordinates {
  accuracyM: number;
  /** When the fix was measured, in epoch milliseconds. */
  timestamp: number;
}

export type PositionError = 'denied' | 'disabled' | 'unavailable';

export interface GeolocationClient {
  /** Shows the system prompt if the user has not answered it. */
  requestPermission(): Promise<LocationPermission>;
  /** Reads the permission again after `requestPermission`, without a prompt. */
  checkPermission(): Promise<LocationPermission>;
  watchPosition(
    onFix: (fix: PositionFix) => void,
    onError: (error: PositionError) => void,
  ): Unsubscribe;
  /** Opens the system page on which the user can change `permission`. */
  openSettings(permission: LocationPermission): Promise<void>;
}
