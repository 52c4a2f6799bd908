import type { Bounds } from '@reliefmark/domain';
import type { NetworkMonitor } from '../../../../src/mobile/platform/adapters';
import type { TilePackManager } from '../../../../src/mobile/platform/map';
import { listTileKeys } from '../../../../src/mobile/services/map/tileRegions';
import { BASEMAP_BOUNDS, BASEMAP_MAX_ZOOM, BASEMAP_MIN_ZOOM } from '../../basemapStyle';
import { getStorageKey } from '../../deviceControls';

const AVERAGE_TILE_BYTES = 30_000;
const BASEMAP_ZOOMS = Array.from(
  { length: BASEMAP_MAX_ZOOM - BASEMAP_MIN_ZOOM + 1 },
  (_, index) => BASEMAP_MIN_ZOOM + index,
);
const DEMO_TILE_KEYS: ReadonlySet<string> = new Set(listTileKeys(BASEMAP_BOUNDS, BASEMAP_ZOOMS));

/** A tile key is `zoom/x/y`. */
export interface TileCache extends TilePackManager {
  /** A tile that is unavailable is empty. */
  loadTile(tileKey: string, signal: AbortSignal): Promise<ArrayBuffer>;
  hasFailedTiles(): boolean;
  /** True when the latest load of one tile failed, or all are outside the demo town. */
  hasMissingTiles(tileKeys: readonly string[]): boolean;
}

function listDemoTileKeys(bounds: Bounds): string[] {
  return listTileKeys(bounds, BASEMAP_ZOOMS).filter(tileKey => DEMO_TILE_KEYS.has(tileKey));
}

function getTileUrl(tileKey: string): string {
  return `/tiles/${tileKey}.pbf`;
}

/** Keeps each pack in a cache of Cache Storage, and viewed tiles in another, like Mapbox's disk cache. */
export function createTileCache(deviceName: string, network: NetworkMonitor): TileCache {
  const cachePrefix = getStorageKey(deviceName, 'tiles:');
  const viewedCacheName = getStorageKey(deviceName, 'viewedTiles');
  const failedTileKeys = new Set<string>();

  async function listPackIds(): Promise<string[]> {
    return (await caches.keys())
      .filter(cacheName => cacheName.startsWith(cachePrefix))
      .map(cacheName => cacheName.slice(cachePrefix.length));
  }

  async function findPackTile(tileKey: string): Promise<ArrayBuffer | undefined> {
    for (const packId of await listPackIds()) {
      const stored = await caches.match(getTileUrl(tileKey), { cacheName: cachePrefix + packId });
      if (stored) return stored.arrayBuffer();
    }
    return undefined;
  }

  async function fetchTile(tileKey: string, signal: AbortSignal): Promise<ArrayBuffer> {
    if (!network.getState().isConnected)
      throw new Error(`tile ${tileKey} is not cached, and the device is offline`);
    const response = await fetch(getTileUrl(tileKey), { signal });
    if (!response.ok) throw new Error(`tile ${tileKey} returned HTTP status ${response.status}`);
    return response.arrayBuffer();
  }

  async function loadViewedTile(tileKey: string, signal: AbortSignal): Promise<ArrayBuffer> {
    const cache = await caches.open(viewedCacheName);
    const stored = await cache.match(getTileUrl(tileKey));
    if (stored) return stored.arrayBuffer();
    const tile = await fetchTile(tileKey, signal);
    await cache.put(getTileUrl(tileKey), new Response(tile));
    return tile;
  }

  return {
    async loadTile(tileKey, signal) {
      try {
        const tile = (await findPackTile(tileKey)) ?? (await loadViewedTile(tileKey, signal));
        failedTileKeys.delete(tileKey);
        return tile;
      } catch (error) {
        if (signal.aborted) throw error;
        failedTileKeys.add(tileKey);
        return new ArrayBuffer(0);
      }
    },
    hasFailedTiles: () => failedTileKeys.size > 0,
    hasMissingTiles: tileKeys =>
      tileKeys.some(tileKey => failedTileKeys.has(tileKey)) ||
      !tileKeys.some(tileKey => DEMO_TILE_KEYS.has(tileKey)),
    estimateSizeBytes: bounds => listDemoTileKeys(bounds).length * AVERAGE_TILE_BYTES,
    async downloadPack({ id, bounds }, onProgress, signal) {
      const cache = await caches.open(cachePrefix + id);
      const tileKeys = listDemoTileKeys(bounds);
      let sizeBytes = 0;
      for (const [index, tileKey] of tileKeys.entries()) {
        const tile = (await findPackTile(tileKey)) ?? (await fetchTile(tileKey, signal));
        await cache.put(getTileUrl(tileKey), new Response(tile));
        signal.throwIfAborted();
        sizeBytes += tile.byteLength;
        onProgress({ fraction: (index + 1) / tileKeys.length, sizeBytes });
      }
    },
    deletePack: async id => void (await caches.delete(cachePrefix + id)),
    listPackIds,
  };
}
