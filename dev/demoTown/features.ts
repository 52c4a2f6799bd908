import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import type { Geometry } from 'geojson';
import { PbfReader } from 'pbf';

export interface DemoFeature {
  tags: Partial<Record<string, string>>;
  geometryType: 'unknown' | 'point' | 'line' | 'polygon';
  /** Decodes the geometry, which costs more than the tags. */
  loadGeometry(): Geometry;
}

const GEOMETRY_TYPES = ['unknown', 'point', 'line', 'polygon'] as const;

/** Yields the OpenStreetMap features of Montevideo (ODbL) from eight zoom 12 vector tiles. */
export function* readDemoFeatures(): Generator<DemoFeature> {
  const packagePath = createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures');
  const directory = join(dirname(packagePath), 'real-world/osm-qa-montevideo');
  for (const fileName of readdirSync(directory).sort()) {
    const [zoom, x, y] = fileName.match(/\d+/g)!.map(Number) as [number, number, number];
    const tile = new VectorTile(new PbfReader(readFileSync(join(directory, fileName))));
    const layer = tile.layers.osm!;
    for (let index = 0; index < layer.length; index += 1) {
      const feature = layer.feature(index);
      yield {
        tags: feature.properties as DemoFeature['tags'],
        geometryType: GEOMETRY_TYPES[feature.type],
        loadGeometry: () => feature.toGeoJSON(x, y, zoom).geometry,
      };
    }
  }
}
