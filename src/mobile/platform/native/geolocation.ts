import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import Geolocation, {
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
  PositionError,
} from 'react-native-geolocation-service';
import type { GeolocationClient, LocationPermission, PositionFix } from '../geolocation';

type PermissionClient = Omit<GeolocationClient, 'watchPosition'>;

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

/** The library's defaults are low accuracy and one fix per 100 m of movement. */
const WATCH_OPTIONS: GeoWatchOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  // Satellite positioning works without Google's network location, which the dialog asks for.
  forceRequestLocation: true,
  showLocationDialog: false,
};

function createAndroidPermissionClient(): PermissionClient {
  async function checkPermission(): Promise<LocationPermission> {
    const isPrecise = await PermissionsAndroid.check(FINE_LOCATION);
    if (!isPrecise && !(await PermissionsAndroid.check(COARSE_LOCATION))) return 'denied';
    if (!(await isLocationEnabled())) return 'disabled';
    return isPrecise ? 'granted' : 'approximate';
  }

  return {
    checkPermission,
    requestPermission: () =>
      PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]).then(checkPermission),
    openSettings: permission =>
      permission === 'disabled'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}

/** With our patch the library also resolves `approximate`, which its types omit. */
function createIosPermissionClient(): PermissionClient {
  let pendingRequest: Promise<LocationPermission> | null = null;

  /** Prompts only while the user has not decided. A concurrent native call orphans the first. */
  function requestPermission(): Promise<LocationPermission> {
    pendingRequest ??= Geolocation.requestAuthorization('whenInUse')
      .then(result => (result === 'restricted' ? 'denied' : result))
      .finally(() => (pendingRequest = null));
    return pendingRequest;
  }

  return {
    requestPermission,
    checkPermission: requestPermission,
    openSettings: () => Linking.openSettings(),
  };
}

function convertPosition({ coords, timestamp }: GeoPosition): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // Android delivers only live fixes, but can stamp them with satellite time, which gives a
    // false age on a device whose clock is wrong. iOS uses the device clock and replays old fixes.
    timestamp: Platform.OS === 'android' ? Date.now() : timestamp,
  };
}

export function createGeolocationClient(): GeolocationClient {
  return {
    ...(Platform.OS === 'android' ? createAndroidPermissionClient() : createIosPermissionClient()),
    watchPosition(onFix, onError) {
      let isWatching = true;
      let watchId = Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);

      function handlePosition(position: GeoPosition): void {
        // iOS marks an invalid fix with a negative accuracy, and Android an unknown one with 0.
        if (position.coords.accuracy > 0) onFix(convertPosition(position));
      }

      async function handleError({ code }: GeoError): Promise<void> {
        if (code === PositionError.PERMISSION_DENIED) return onError('denied');
        // One error code covers both a missing signal and location being switched off.
        const isEnabled = await isLocationEnabled();
        if (!isWatching) return;
        if (!isEnabled) return onError('disabled');
        if (code !== PositionError.SETTINGS_NOT_SATISFIED) return onError('unavailable');
        // Play services refused the request and will deliver nothing; Android's own provider can.
        Geolocation.clearWatch(watchId);
        watchId = Geolocation.watchPosition(handlePosition, handleError, {
          ...WATCH_OPTIONS,
          forceLocationManager: true,
        });
      }

      return () => {
        // The library reuses watch ids, so a second call could clear another caller's watch.
        if (isWatching) Geolocation.clearWatch(watchId);
        isWatching = false;
      };
    },
  };
}
