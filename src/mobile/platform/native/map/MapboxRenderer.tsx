import type { Coordinates } from '@reliefmark/domain';
import {
  BackgroundLayer,
  Camera,
  type CameraStop,
  Images,
  type MapState,
  MapView,
} from '@rnmapbox/maps';
import type { Position } from 'geojson';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';
import { MAP_COLORS } from '../../../theme/mapPalette';
import {
  type MapCamera,
  type MapPress,
  type MapRendererProps,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../map';
import { MapboxOverlay } from './MapboxOverlay';
import { STYLE_URL, useStyleFallback } from './useStyleFallback';

const ORNAMENT_MARGIN = 6;
const LOGO_WIDTH = 88;
const TILE_PROBE_DELAY_MS = 700;
/** Sparse layers of the Mapbox Streets tileset, of which nearly every tile has one. */
const PROBED_SOURCE_LAYERS = ['water', 'waterway', 'place_label', 'natural_label'];
/** Dims the light style. A second style would need a second download of each offline area. */
const DIMMING_STYLE = { backgroundColor: MAP_COLORS.dark.background, backgroundOpacity: 0.5 };

function toCoordinates([lng, lat]: Position): Coordinates {
  return { lat: lat!, lng: lng! };
}

function toCameraStop({ center, zoom }: MapCamera, animationDuration = 0): CameraStop {
  return {
    centerCoordinate: [center.lng, center.lat],
    zoomLevel: zoom,
    animationDuration,
    animationMode: animationDuration > 0 ? 'easeTo' : 'none',
  };
}

/** Has two layers, because Android cannot insert the grid at an index past the last layer. */
function createFallbackStyle(color: string): string {
  return JSON.stringify({
    version: 8,
    sources: {},
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': color } },
      { id: 'basemap', type: 'background', layout: { visibility: 'none' } },
    ],
  });
}

/** A stable identity spares `MapView` a native call, and the overlays a render. */
function useStableCallback<Arguments extends unknown[]>(
  callback: (...parameters: Arguments) => void,
): (...parameters: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}

export function MapboxRenderer({
  ref,
  accessToken,
  label,
  initialCamera,
  colorScheme,
  images,
  isInteractive,
  overlays,
  bottomInset,
  onCameraChange,
  onBasemapChange,
  onPress,
  onLongPress,
}: MapRendererProps & { accessToken: string }): ReactNode {
  const mapViewRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);
  const latestCameraRef = useRef(initialCamera);
  const isBasemapMissingRef = useRef(false);
  const tileProbeTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const { isFallback, isLoaded, ...styleEvents } = useStyleFallback(accessToken);

  useImperativeHandle(ref, () => ({
    moveCamera(camera, durationMs) {
      latestCameraRef.current = camera;
      if (isLoaded) cameraRef.current?.setCamera(toCameraStop(camera, durationMs));
      else onCameraChange(camera, false);
    },
  }));

  /** The SDK does not say which tile failed, so this asks whether any tile in view has loaded. */
  function scheduleTileProbe(): void {
    clearTimeout(tileProbeTimerRef.current);
    tileProbeTimerRef.current = setTimeout(() => {
      void mapViewRef.current
        // iOS passes an empty filter on to the SDK, and `[]` is not a valid expression.
        ?.querySourceFeatures('composite', ['all'], PROBED_SOURCE_LAYERS)
        .then(
          ({ features }) => features.length === 0,
          () => true,
        )
        .then(isMissing => {
          isBasemapMissingRef.current = isMissing;
          onBasemapChange(isMissing);
        });
    }, TILE_PROBE_DELAY_MS);
  }
  useEffect(() => () => clearTimeout(tileProbeTimerRef.current), []);

  const repeatTileProbe = useStableCallback(
    () => isBasemapMissingRef.current && scheduleTileProbe(),
  );
  const handlePress = useStableCallback((press: MapPress) => onPress?.(press));
  const handleStyleLoad = useStableCallback(() => {
    cameraRef.current?.setCamera(toCameraStop(latestCameraRef.current));
    styleEvents.handleStyleLoad();
    onBasemapChange(isFallback);
  });
  const handleLoadingError = useStableCallback(() => {
    styleEvents.handleLoadingError();
    if (isLoaded && !isFallback) scheduleTileProbe();
  });
  const handleCameraChange = useStableCallback(({ properties, gestures }: MapState) => {
    // A new map view reports its default camera before it applies ours.
    if (!isLoaded) return;
    latestCameraRef.current = { center: toCoordinates(properties.center), zoom: properties.zoom };
    onCameraChange(latestCameraRef.current, gestures.isGestureActive);
    repeatTileProbe();
  });

  const ornamentBottom = bottomInset + ORNAMENT_MARGIN;
  return (
    <MapView
      // A source update during a style change can crash Android, so each style gets its own view.
      key={isFallback ? 'fallback' : 'streets'}
      ref={mapViewRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      styleURL={isFallback ? createFallbackStyle(MAP_COLORS[colorScheme].background) : STYLE_URL}
      projection="mercator"
      // Unlike a SurfaceView, a TextureView is clipped by rounded corners and scrolls with its parent.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      requestDisallowInterceptTouchEvent={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingStyle={handleStyleLoad}
      onMapLoadingError={handleLoadingError}
      onCameraChanged={handleCameraChange}
      onMapIdle={repeatTileProbe}
      onPress={({ geometry }) =>
        handlePress({ coordinates: toCoordinates(geometry.coordinates), features: [] })
      }
      onLongPress={({ geometry }) => onLongPress?.(toCoordinates(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={toCameraStop(latestCameraRef.current)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Images images={images} />
      {colorScheme === 'dark' && !isFallback && (
        <BackgroundLayer id="dimming" style={DIMMING_STYLE} />
      )}
      {overlays.map(overlay => (
        <MapboxOverlay key={overlay.id} {...overlay} onPress={handlePress} />
      ))}
    </MapView>
  );
}
