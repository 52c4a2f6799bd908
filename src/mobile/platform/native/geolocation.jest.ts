import { DeviceEventEmitter, Linking, NativeModules } from 'react-native';
import { flushPromises, IS_ANDROID } from '../../../../test/native/support/nativeEvents';
import { createGeolocationClient } from './geolocation';

const { PermissionsAndroid, RNDeviceInfo, RNFusedLocation } = NativeModules;
const client = createGeolocationClient();

if (IS_ANDROID) {
  test.each([
    [['FINE', 'COARSE'], true, 'granted'],
    [['COARSE'], true, 'approximate'],
    [['FINE', 'COARSE'], false, 'disabled'],
    [[], true, 'denied'],
  ])('grants %j with location enabled %s give %s', async (grants, isEnabled, expected) => {
    PermissionsAndroid.checkPermission.mockImplementation(async name =>
      grants.some(grant => name.includes(grant)),
    );
    RNDeviceInfo.isLocationEnabled.mockResolvedValue(isEnabled);

    expect(await client.requestPermission()).toBe(expected);
    expect(await client.checkPermission()).toBe(expected);
    expect(PermissionsAndroid.requestMultiplePermissions).toHaveBeenCalledTimes(1);
  });

  test("opens the device's location page when location is switched off", async () => {
    await client.openSettings('disabled');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
} else {
  test.each([
    ['granted', 'granted'],
    ['approximate', 'approximate'],
    ['disabled', 'disabled'],
    ['restricted', 'denied'],
  ])('authorization %s gives %s to concurrent callers', async (authorization, expected) => {
    RNFusedLocation.requestAuthorization.mockResolvedValueOnce(authorization);

    const results = await Promise.all([client.requestPermission(), client.checkPermission()]);

    expect(results).toEqual([expected, expected]);
    expect(RNFusedLocation.requestAuthorization.mock.calls).toEqual([['whenInUse']]);
  });
}

describe('a watch', () => {
  const onFix = jest.fn();
  const onError = jest.fn();
  let stopWatch;

  async function emitError(code) {
    DeviceEventEmitter.emit('geolocationError', { code });
    await flushPromises();
  }

  beforeEach(() => {
    stopWatch = client.watchPosition(onFix, onError);
  });
  afterEach(() => stopWatch());

  test('delivers valid fixes, timed by the device clock', () => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(9000);
    for (const accuracy of [-1, 0, 8]) {
      DeviceEventEmitter.emit('geolocationDidChange', {
        coords: { latitude: -34.85, longitude: -56.19, accuracy },
        timestamp: 1000,
      });
    }
    nowSpy.mockRestore();

    expect(RNFusedLocation.startObserving.mock.lastCall[0]).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
    expect(onFix.mock.calls).toEqual([
      [{ lat: -34.85, lng: -56.19, accuracyM: 8, timestamp: IS_ANDROID ? 9000 : 1000 }],
    ]);
  });

  test.each([
    [1, true, 'denied'],
    [2, false, 'disabled'],
    [2, true, 'unavailable'],
  ])('reports code %d with location enabled %s as %s', async (code, isEnabled, expected) => {
    RNDeviceInfo.isLocationEnabled.mockResolvedValue(isEnabled);
    await emitError(code);

    expect(onError.mock.calls).toEqual([[expected]]);
  });

  test("continues on the system's provider when Play services refuses it", async () => {
    await emitError(5);

    expect(RNFusedLocation.startObserving.mock.lastCall[0].forceLocationManager).toBe(true);
    expect(onError).not.toHaveBeenCalled();
  });

  test('does not stop a later watch when it is stopped twice', () => {
    const stopFirstWatch = stopWatch;
    stopFirstWatch();
    stopWatch = client.watchPosition(onFix, onError);
    stopFirstWatch();

    expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });
});
