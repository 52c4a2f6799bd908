import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import type { MapOverlay, MapRendererProps } from '../../../../src/mobile/platform/map';
import { MAP_COLORS } from '../../../../src/mobile/theme/mapPalette';
import {
  BASEMAP_BOUNDS,
  BASEMAP_MAX_ZOOM,
  BASEMAP_MIN_ZOOM,
  createBasemapLayers,
} from '../../basemapStyle';

export const TILE_PROTOCOL = 'demo-tiles';
const BASEMAP_SOURCE_ID = 'basemap';

function listLayers(overlays: readonly MapOverlay[]): object[] {
  return overlays.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id })));
}

export function createMapStyle({ colorScheme, overlays }: MapRendererProps): StyleSpecification {
  return {
    version: 8,
    sources: {
      [BASEMAP_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${TILE_PROTOCOL}://{z}/{x}/{y}`],
        bounds: BASEMAP_BOUNDS,
        minzoom: BASEMAP_MIN_ZOOM,
        maxzoom: BASEMAP_MAX_ZOOM,
      },
      ...Object.fromEntries(
        overlays.map(({ id, data, clusterOptions }) => [
          id,
          { type: 'geojson', data, ...clusterOptions },
        ]),
      ),
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': MAP_COLORS[colorScheme].background },
      },
      ...listLayers(overlays.filter(overlay => overlay.isBelowBasemap)),
      ...createBasemapLayers(BASEMAP_SOURCE_ID, colorScheme),
      ...listLayers(overlays.filter(overlay => !overlay.isBelowBasemap)),
    ] as StyleSpecification['layers'],
  };
}

/** Replaces the source, because `refreshTiles` does not redraw tiles above its maximum zoom. */
export function reloadBasemap(map: MapLibreMap): void {
  const { layers, sources } = map.getStyle();
  const basemapLayers = layers.filter(
    layer => 'source' in layer && layer.source === BASEMAP_SOURCE_ID,
  );
  const nextLayer = layers[layers.indexOf(basemapLayers.at(-1)!) + 1];
  for (const { id } of basemapLayers) map.removeLayer(id);
  map.removeSource(BASEMAP_SOURCE_ID);
  map.addSource(BASEMAP_SOURCE_ID, sources[BASEMAP_SOURCE_ID]!);
  for (const layer of basemapLayers) map.addLayer(layer, nextLayer?.id);
}
