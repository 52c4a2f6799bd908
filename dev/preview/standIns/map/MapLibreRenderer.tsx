import { Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { NetworkMonitor } from '../../../../src/mobile/platform/adapters';
import {
  type MapOverlay,
  type MapRendererProps,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../../src/mobile/platform/map';
import { PIN_IMAGE_SCALE } from '../../../../src/mobile/services/map/pinImageLayout';
import { useTheme } from '../../../../src/mobile/theme/theme';
import { bindPressEvents, bindResizeEvents, bindViewEvents } from './mapEvents';
import { createMapStyle, reloadBasemap } from './mapStyle';
import type { TileCache } from './tileCache';

/** `map` is for the end-to-end tests and the browser console. */
export type MapElement = HTMLDivElement & { map?: MapLibreMap };

type MapLibreRendererProps = MapRendererProps & { network: NetworkMonitor; tileCache: TileCache };

/** Resamples to the screen's density, because the GPU's own minification is jagged. */
async function addImage(map: MapLibreMap, name: string, url: string): Promise<void> {
  const original = await createImageBitmap(await (await fetch(url)).blob());
  const pixelRatio = Math.min(1, Math.ceil(devicePixelRatio + 0.5) / PIN_IMAGE_SCALE);
  const bitmap = await createImageBitmap(original, {
    resizeWidth: Math.round(original.width * pixelRatio),
    resizeQuality: 'high',
  });
  // A removed map warns about the image as soon as this promise settles.
  if ((map.getContainer() as MapElement).map !== map) return new Promise(() => {});
  if (!map.hasImage(name)) map.addImage(name, bitmap, { pixelRatio });
}

function createMap(container: HTMLElement, getProps: () => MapLibreRendererProps): MapLibreMap {
  const { label, initialCamera, images, isInteractive, network, tileCache } = getProps();
  const map = new MapLibreMap({
    container,
    style: createMapStyle(getProps()),
    center: initialCamera.center,
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    trackResize: false,
    // Unit tests validate the layers.
    validateStyle: false,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(name => addImage(map, name, String(images[name])));
  bindResizeEvents(map);
  bindViewEvents(map, tileCache, getProps);
  if (isInteractive) bindPressEvents(map, getProps);
  void map.once('style.load', () => {
    const unsubscribe = network.subscribe(
      ({ isConnected }) => isConnected && tileCache.hasFailedTiles() && reloadBasemap(map),
    );
    map.on('remove', unsubscribe);
  });
  return map;
}

function OverlayData({
  map,
  id,
  data,
}: Pick<MapOverlay, 'id' | 'data'> & { map: MapLibreMap }): null {
  useEffect(() => void map.getSource<GeoJSONSource>(id)?.setData(data), [data, id, map]);
  return null;
}

export function MapLibreRenderer(props: MapLibreRendererProps): ReactNode {
  const { ref, overlays, isInteractive, bottomInset } = props;
  const { colors } = useTheme();
  const containerRef = useRef<MapElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current!;
    const map = createMap(container, () => getProps());
    container.map = map;
    void map.once('style.load', () => setLoadedMap(map));
    return () => {
      delete container.map;
      // Releasing a WebGL context blocks, so the next screen is drawn first.
      map.stop();
      setTimeout(() => map.remove());
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera, duration) => containerRef.current?.map?.easeTo({ ...camera, duration }),
    }),
    [],
  );

  return (
    <>
      <div
        ref={containerRef}
        data-testid={isInteractive ? 'map' : 'mini-map'}
        style={{ position: 'absolute', inset: 0 }}
      />
      <small
        style={{
          position: 'absolute',
          left: 4,
          bottom: bottomInset + 4,
          padding: '1px 4px',
          borderRadius: 4,
          fontSize: 10,
          color: colors.text.label,
          background: `color-mix(in srgb, ${colors.card} 80%, transparent)`,
          pointerEvents: 'none',
        }}
      >
        © OpenStreetMap contributors
      </small>
      {loadedMap &&
        overlays.map(({ id, data }) => (
          <OverlayData key={id} map={loadedMap} id={id} data={data} />
        ))}
    </>
  );
}
