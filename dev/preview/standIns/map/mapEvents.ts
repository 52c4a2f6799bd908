import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import { HITBOX_SIZE, type MapRendererProps } from '../../../../src/mobile/platform/map';
import { listTileKeys } from '../../../../src/mobile/services/map/tileRegions';
import { BASEMAP_MAX_ZOOM } from '../../basemapStyle';
import type { TileCache } from './tileCache';

const LONG_PRESS_MS = 600;

export function bindPressEvents(map: MapLibreMap, getProps: () => MapRendererProps): void {
  let longPressTimer: number | undefined;
  let isLongPress = false;
  const cancelLongPress = (): void => clearTimeout(longPressTimer);

  function startLongPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    isLongPress = false;
    if ('points' in event && event.points.length > 1) return;
    longPressTimer = window.setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(event.lngLat);
    }, LONG_PRESS_MS);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  // The browser would otherwise synthesise a click on the screen that the long press has opened.
  map.on('touchend', ({ originalEvent }) => {
    if (isLongPress && originalEvent.cancelable) originalEvent.preventDefault();
  });
  for (const type of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'dragstart',
    'remove',
  ] as const) {
    map.on(type, cancelLongPress);
  }

  map.on('click', ({ point: { x, y }, lngLat }) => {
    if (isLongPress) return;
    const { overlays, onPress } = getProps();
    const radius = HITBOX_SIZE / 2;
    // The topmost feature comes first.
    const hits = map.queryRenderedFeatures(
      [
        [x - radius, y - radius],
        [x + radius, y + radius],
      ],
      {
        layers: overlays.flatMap(({ isPressable, layers }) =>
          isPressable ? layers.map(({ id }) => id) : [],
        ),
      },
    );
    onPress?.({
      coordinates: lngLat,
      features: hits.filter(hit => hit.source === hits[0]!.source),
    });
  });
}

export function bindViewEvents(
  map: MapLibreMap,
  tileCache: TileCache,
  getProps: () => MapRendererProps,
): void {
  let wasMissing: boolean | undefined;

  function reportBasemap(): void {
    const bounds = map.getBounds();
    const southWest = bounds.getSouthWest().wrap();
    const northEast = bounds.getNorthEast().wrap();
    const tileKeys = listTileKeys(
      [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
      [Math.min(BASEMAP_MAX_ZOOM, Math.floor(map.getZoom()))],
    );
    const isMissing = tileCache.hasMissingTiles(tileKeys);
    if (isMissing !== wasMissing) getProps().onBasemapChange(isMissing);
    wasMissing = isMissing;
  }

  map.on('move', ({ originalEvent }) =>
    getProps().onCameraChange(
      { center: map.getCenter(), zoom: map.getZoom() },
      Boolean(originalEvent),
    ),
  );
  map.on('idle', reportBasemap);
}

/** Unlike MapLibre's own tracking, this leaves the map of a hidden screen at its size. */
export function bindResizeEvents(map: MapLibreMap): void {
  const container = map.getContainer();
  const canvas = map.getCanvas();
  const observer = new ResizeObserver(() => {
    if (
      container.clientWidth !== canvas.clientWidth ||
      container.clientHeight !== canvas.clientHeight
    )
      map.resize();
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
}
