import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { BASEMAP_BOUNDS, BASEMAP_MAX_ZOOM, BASEMAP_MIN_ZOOM } from './coverage';
import { loadTileFeatures, type TileFeature } from './tileLayers';

/** Increment when the tiles' content changes, so that existing caches are rebuilt. */
const TILE_SET_VERSION = 2;
const TILE_DIRECTORY = fileURLToPath(
  new URL(`../../.cache/demo-tiles-${TILE_SET_VERSION}`, import.meta.url),
);
const TILE_EXTENT = 8192;

function getTileIndex(lng: number, lat: number, zoom: number): [x: number, y: number] {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI;
  return [Math.floor((lng / 360 + 0.5) * 2 ** zoom), Math.floor(((1 - mercatorY) / 2) * 2 ** zoom)];
}

function encodeTile({ features }: LegacyTile): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const feature of features) {
    const { layer, minZoom, ...tags } = feature.tags as unknown as TileFeature['properties'];
    (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
  }
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}

async function writeTiles(outputDirectory: string): Promise<void> {
  const allFeatures = loadTileFeatures();
  const [west, south, east, north] = BASEMAP_BOUNDS;
  for (let zoom = BASEMAP_MIN_ZOOM; zoom <= BASEMAP_MAX_ZOOM; zoom += 1) {
    const features = allFeatures.filter(feature => feature.properties.minZoom <= zoom);
    const index = new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: BASEMAP_MAX_ZOOM, extent: TILE_EXTENT, buffer: 256, tolerance: 6 },
    );
    const [minX, minY] = getTileIndex(west, north, zoom);
    const [maxX, maxY] = getTileIndex(east, south, zoom);
    for (let x = minX; x <= maxX; x += 1) {
      const columnDirectory = join(outputDirectory, `${zoom}/${x}`);
      await mkdir(columnDirectory, { recursive: true });
      for (let y = minY; y <= maxY; y += 1) {
        await writeFile(join(columnDirectory, `${y}.pbf`), encodeTile(index.getTile(zoom, x, y)!));
      }
    }
  }
}

/** Returns the `{z}/{x}/{y}.pbf` directory that is served at `/tiles`, building it if absent. */
export async function ensureDemoTiles(): Promise<string> {
  if (existsSync(TILE_DIRECTORY)) return TILE_DIRECTORY;
  await mkdir(dirname(TILE_DIRECTORY), { recursive: true });
  const stagingDirectory = await mkdtemp(`${TILE_DIRECTORY}-staging-`);
  try {
    await writeTiles(stagingDirectory);
    await rename(stagingDirectory, TILE_DIRECTORY);
  } catch (error) {
    await rm(stagingDirectory, { recursive: true, force: true });
    // The rename fails when a concurrent caller has published the same tiles first.
    if (!existsSync(TILE_DIRECTORY)) throw error;
  }
  return TILE_DIRECTORY;
}
