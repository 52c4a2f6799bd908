import type {
  GeolocationClient,
  LocationPermission,
} from '../../../src/mobile/platform/geolocation';
import type { DeviceControlStore } from '../deviceControls';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

export function createSimulatedGeolocation(controls: DeviceControlStore): GeolocationClient {
  const getPermission = async (): Promise<LocationPermission> =>
    controls.getState().locationPermission;
  return {
    requestPermission: getPermission,
    checkPermission: getPermission,
    watchPosition(onFix, onError) {
      function reportPosition(): void {
        const { locationPermission, hasFix, position, accuracyM, fixAgeMs } = controls.getState();
        if (locationPermission === 'denied' || locationPermission === 'disabled')
          return onError(locationPermission);
        if (!hasFix) return;
        onFix({
          ...position,
          accuracyM: locationPermission === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM,
          timestamp: Date.now() - fixAgeMs,
        });
      }
      const firstFix = setTimeout(reportPosition);
      const interval = setInterval(reportPosition, FIX_INTERVAL_MS);
      const unsubscribe = controls.subscribe(reportPosition);
      return () => {
        clearTimeout(firstFix);
        clearInterval(interval);
        unsubscribe();
      };
    },
    // Stands for a user who grants the permission in the system settings.
    openSettings: async () => controls.setState({ locationPermission: 'granted' }),
  };
}

export function createBrowserGeolocation(): GeolocationClient {
  /** An unanswered prompt counts as granted, because the browser prompts when the watch starts. */
  async function getPermission(): Promise<LocationPermission> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' ? 'denied' : 'granted';
  }
  return {
    requestPermission: getPermission,
    checkPermission: getPermission,
    watchPosition(onFix, onError) {
      const watchId = navigator.geolocation.watchPosition(
        ({ coords, timestamp }) =>
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            timestamp,
          }),
        error => onError(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { enableHighAccuracy: true },
      );
      return () => navigator.geolocation.clearWatch(watchId);
    },
    openSettings: async () => alert('Allow location in the site settings of this browser.'),
  };
}
