import '@rnmapbox/maps/setup-jest';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import { IS_ANDROID } from '../../../../../test/native/support/nativeEvents';
import { PIN_IMAGES } from '../../../assets/pins';
import { OVERLAY_STYLES } from '../../../services/map/overlayStyles';
import { createDeviceShapes, EMPTY_COLLECTION } from '../../../services/map/shapes';
import type { MapRendererHandle } from '../../map';
import { createMapboxAdapters } from './mapAdapters';

const { RNMBXModule, RNMBXMapViewModule, RNMBXCameraModule } = NativeModules;
const STREETS_STYLE = 'mapbox://styles/mapbox/streets-v12';
const CENTER = { lat: -34.851, lng: -56.1964 };

// The library's mock lacks these constants of the native module.
Object.assign(RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

function findNativeViews(type: string) {
  return screen.UNSAFE_root.findAll(node => node.type === type);
}

function getNativeProps(type: string, id?: string) {
  return findNativeViews(type).find(view => view.props.id === id)!.props;
}

function emitEvent(handler: (event: object) => void, nativeEvent: object) {
  return act(async () => handler({ nativeEvent }));
}

/** `MapView` mounts its native view after the first layout. */
function emitLayout() {
  const container = findNativeViews('View').find(view => view.props.onLayout)!;
  return emitEvent(container.props.onLayout, { layout: { width: 390, height: 780 } });
}

function emitMapChange(type: string) {
  return emitEvent(getNativeProps('RNMBXMapView').onMapChange, { type, payload: {} });
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderMap(colorScheme: 'light' | 'dark' = 'light') {
  const MapRenderer = createMapboxAdapters('pk.test').MapRenderer!;
  const props = {
    ref: createRef<MapRendererHandle>(),
    label: 'Map of events',
    initialCamera: { center: CENTER, zoom: 15 },
    colorScheme,
    images: PIN_IMAGES[colorScheme],
    isInteractive: true,
    overlays: Object.values(OVERLAY_STYLES[colorScheme]).map(style => ({
      ...style,
      data: EMPTY_COLLECTION,
    })),
    bottomInset: 200,
    onCameraChange: jest.fn(),
    onBasemapChange: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
  };
  render(<MapRenderer {...props} />);
  expect(screen.toJSON()).toBeNull();
  await advanceTimers(0);
  await emitLayout();

  function updateOverlay(id: string, data: object) {
    props.overlays = props.overlays.map(overlay =>
      overlay.id === id ? { ...overlay, data } : { ...overlay },
    );
    screen.rerender(<MapRenderer {...props} onPress={jest.fn()} />);
  }
  return { ...props, updateOverlay };
}

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });
  globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
});

it('makes no call to the SDK without an access token', () => {
  expect(createMapboxAdapters(null)).toEqual({ MapRenderer: null, tilePacks: null });
  expect(RNMBXModule.setAccessToken).not.toHaveBeenCalled();
});

it.each(['light', 'dark'] as const)(
  'mounts every %s layer, with telemetry off and the attribution clear',
  async colorScheme => {
    const { overlays } = await renderMap(colorScheme);
    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(getNativeProps('RNMBXMapView')).toMatchObject({
      styleURL: STREETS_STYLE,
      logoEnabled: true,
      attributionEnabled: true,
      logoPosition: { bottom: 206 },
      attributionPosition: { bottom: 206 },
    });
    expect(getNativeProps('RNMBXShapeSource', 'clustered')).toMatchObject({
      cluster: 1,
      clusterMaxZoomLevel: 19,
      hasPressListener: true,
      // The Jest preset's pixel ratio is 2.
      hitbox: { width: IS_ANDROID ? 48 : 24 },
    });
    expect(getNativeProps('RNMBXShapeSource', 'device')).toMatchObject({
      cluster: 0,
      hasPressListener: false,
    });
    expect(getNativeProps('RNMBXLineLayer', 'grid-line').layerIndex).toBe(1);
    expect(Object.keys(getNativeProps('RNMBXImages').images)).toEqual(
      Object.keys(PIN_IMAGES[colorScheme]),
    );

    for (const overlay of overlays) {
      for (const { id, type, filter = [], layout, paint } of overlay.layers) {
        const nativeProps = getNativeProps(
          `RNMBX${type[0]!.toUpperCase()}${type.slice(1)}Layer`,
          id,
        );
        expect(nativeProps).toMatchObject({ sourceID: overlay.id, filter });
        expect(Object.keys(nativeProps.reactStyle)).toHaveLength(
          Object.keys({ ...layout, ...paint }).length,
        );
      }
    }
  },
);

it('does not serialise the pins again for a position fix', async () => {
  const { updateOverlay } = await renderMap();
  const toJSON = jest.fn(() => EMPTY_COLLECTION);
  updateOverlay('clustered', { toJSON });
  updateOverlay('device', createDeviceShapes(CENTER, 8, false).device);
  expect(getNativeProps('RNMBXShapeSource', 'device').shape).toContain('-56.1964,-34.851');
  expect(toJSON).toHaveBeenCalledTimes(1);
});

it('translates camera commands and the events of the native view', async () => {
  const { ref, onCameraChange, onPress, onLongPress } = await renderMap();
  const cameraEvent = {
    payload: JSON.stringify({
      properties: { center: [10, 20], zoom: 12 },
      gestures: { isGestureActive: true },
    }),
  };
  await emitEvent(getNativeProps('RNMBXMapView').onCameraChanged, cameraEvent);
  expect(onCameraChange).not.toHaveBeenCalled();
  await emitMapChange('DidFinishLoadingStyle');
  await emitEvent(getNativeProps('RNMBXMapView').onCameraChanged, cameraEvent);
  expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 20, lng: 10 }, zoom: 12 }, true);

  ref.current!.moveCamera({ center: CENTER, zoom: 16 }, 400);
  await advanceTimers(0);
  expect(RNMBXCameraModule.updateCameraStop.mock.lastCall[1]).toMatchObject({
    centerCoordinate: expect.stringContaining('[-56.1964,-34.851]'),
    zoom: 16,
    duration: 400,
  });

  const feature = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [10, 20] },
    properties: {},
  };
  await emitEvent(getNativeProps('RNMBXShapeSource', 'clustered').onMapboxShapeSourcePress, {
    payload: { features: [feature], coordinates: { latitude: 20, longitude: 10 } },
  });
  expect(onPress).toHaveBeenCalledWith({ coordinates: { lat: 20, lng: 10 }, features: [feature] });
  await emitEvent(getNativeProps('RNMBXMapView').onLongPress, { payload: feature });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 20, lng: 10 });
});

it.each([
  ['an error', () => emitMapChange('MapLoadingError')],
  ['a timeout', () => advanceTimers(4000)],
])(
  'falls back to a local style after %s, and returns once the style is reachable',
  async (_name, failStyleLoad) => {
    const { ref, onBasemapChange } = await renderMap();
    ref.current!.moveCamera({ center: CENTER, zoom: 11 }, 0);
    await failStyleLoad();
    await emitLayout();
    await emitMapChange('DidFinishLoadingStyle');
    await advanceTimers(60_000);
    expect(JSON.parse(getNativeProps('RNMBXMapView').styleURL)).toMatchObject({
      version: 8,
      sources: {},
    });
    expect(getNativeProps('RNMBXCamera').defaultStop.zoom).toBe(11);
    expect(onBasemapChange).toHaveBeenLastCalledWith(true);

    jest.mocked(fetch).mockResolvedValue({ ok: true } as Response);
    await advanceTimers(15_000);
    await emitLayout();
    await emitMapChange('DidFinishLoadingStyle');
    expect(getNativeProps('RNMBXMapView').styleURL).toBe(STREETS_STYLE);
    expect(onBasemapChange).toHaveBeenLastCalledWith(false);
  },
);

it('keeps a loaded style when its tiles fail, and reports the basemap as missing', async () => {
  const { onBasemapChange } = await renderMap();
  RNMBXMapViewModule.querySourceFeatures.mockResolvedValue({
    data: IS_ANDROID ? JSON.stringify(EMPTY_COLLECTION) : EMPTY_COLLECTION,
  });
  await emitMapChange('DidFinishLoadingStyle');
  await emitMapChange('MapLoadingError');
  await advanceTimers(5000);
  expect(getNativeProps('RNMBXMapView').styleURL).toBe(STREETS_STYLE);
  expect(onBasemapChange).toHaveBeenLastCalledWith(true);
  const [, sourceId, filter] = RNMBXMapViewModule.querySourceFeatures.mock.lastCall;
  expect([sourceId, filter]).toEqual(['composite', ['all']]);
});
