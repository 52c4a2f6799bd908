import { addProtocol, prewarm, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { createElement } from 'react';
import type { NetworkMonitor } from '../../../../src/mobile/platform/adapters';
import type { MapAdapters } from '../../../../src/mobile/platform/map';
import { MapLibreRenderer } from './MapLibreRenderer';
import { TILE_PROTOCOL } from './mapStyle';
import { createTileCache } from './tileCache';

export function createBrowserMapAdapters(deviceName: string, network: NetworkMonitor): MapAdapters {
  const tileCache = createTileCache(deviceName, network);
  setWorkerUrl(workerUrl);
  prewarm();
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => ({
    data: await tileCache.loadTile(url.slice(`${TILE_PROTOCOL}://`.length), signal),
  }));
  return {
    MapRenderer: props => createElement(MapLibreRenderer, { ...props, network, tileCache }),
    tilePacks: tileCache,
  };
}
