import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { validate } from '@mapbox/mapbox-gl-style-spec';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { createBasemapLayers } from '../preview/basemapStyle';
import { ensureDemoTiles } from './tiles';

test('concurrent callers get one complete tile set without contributor names', async () => {
  const [directory, secondDirectory] = await Promise.all([ensureDemoTiles(), ensureDemoTiles()]);
  expect(secondDirectory).toBe(directory);

  const centerTile = await readFile(join(directory, '14/5634/9886.pbf'));
  expect(Object.keys(new VectorTile(new PbfReader(centerTile)).layers)).toEqual(
    expect.arrayContaining(['land', 'landuse', 'road', 'waterway', 'building', 'place']),
  );
  expect(centerTile.includes('Arroyo Miguelete')).toBe(true);
  expect(centerTile.includes('@user')).toBe(false);
});

test.each(['light', 'dark'] as const)('the %s basemap is a valid style', colorScheme => {
  const errors = validate({
    version: 8,
    glyphs: 'http://localhost/{fontstack}/{range}',
    sources: { town: { type: 'vector', tiles: ['http://localhost/{z}/{x}/{y}.pbf'] } },
    layers: createBasemapLayers('town', colorScheme),
  });
  expect(errors).toEqual([]);
});
