import type { Feature, Geometry } from 'geojson';
import { COASTLINE } from './coastline';
import { BASEMAP_BOUNDS, BASEMAP_MIN_ZOOM } from './coverage';
import { type DemoFeature, readDemoFeatures } from './features';

/** `kind` selects a style within the layer. A tile below `minZoom` omits the feature. */
interface Classification {
  layer: string;
  kind: string;
  minZoom: number;
}

export type TileFeature = Feature<Geometry, Classification & { name?: string }>;

type Rule = [tag: string, values: RegExp, layer: string, kind: string, minZoom: number];

/** The first matching rule applies. */
const RULES: Record<DemoFeature['geometryType'], Rule[]> = {
  unknown: [],
  point: [
    ['place', /^city$/, 'place', 'city', BASEMAP_MIN_ZOOM],
    ['place', /^(town|suburb)$/, 'place', 'suburb', 11],
    ['place', /^(neighbourhood|hamlet)$/, 'place', 'neighbourhood', 14],
    ['amenity', /^(school|college|hospital|clinic|police|fire_station)$/, 'facility', 'point', 14],
  ],
  line: [
    ['highway', /^(motorway|trunk|primary)(_link)?$/, 'road', 'primary', BASEMAP_MIN_ZOOM],
    ['highway', /^secondary(_link)?$/, 'road', 'secondary', BASEMAP_MIN_ZOOM],
    ['highway', /^tertiary(_link)?$/, 'road', 'tertiary', 9],
    ['highway', /^(residential|unclassified|living_street|pedestrian)$/, 'road', 'street', 11],
    ['highway', /^(service|track)$/, 'road', 'service', 14],
    ['highway', /^(footway|path|cycleway|steps)$/, 'path', 'path', 14],
    ['aeroway', /^(runway|taxiway)$/, 'road', 'tertiary', 11],
    ['railway', /^rail$/, 'railway', 'rail', 11],
    ['waterway', /^river$/, 'waterway', 'river', BASEMAP_MIN_ZOOM],
    ['name', /^Arroyo (Miguelete|Pantanoso)$/, 'waterway', 'river', BASEMAP_MIN_ZOOM],
    ['waterway', /^(stream|canal|ditch|drain)$/, 'waterway', 'stream', 11],
  ],
  polygon: [
    ['building', /./, 'building', 'building', 14],
    ['natural', /^water$/, 'water', 'water', 10],
    ['waterway', /^riverbank$/, 'water', 'water', 10],
    ['leisure', /^(pitch|stadium)$/, 'landuse', 'pitch', 13],
    ['leisure', /^(park|garden|golf_course|sports_centre|playground)$/, 'landuse', 'park', 10],
    ['landuse', /^(grass|forest|meadow|recreation_ground|cemetery)$/, 'landuse', 'park', 10],
    ['natural', /^wetland$/, 'landuse', 'park', 10],
    ['natural', /^(beach|sand)$/, 'landuse', 'sand', 11],
    ['amenity', /^(school|college|university|hospital)$/, 'landuse', 'facility', 13],
    ['landuse', /^(industrial|railway|military|landfill)$/, 'landuse', 'industrial', 12],
  ],
};

function classifyFeature({ tags, geometryType }: DemoFeature): Classification | undefined {
  for (const [tag, values, layer, kind, minZoom] of RULES[geometryType]) {
    if (layer === 'waterway' && !tags.waterway) continue;
    if (values.test(tags[tag] ?? '')) return { layer, kind, minZoom };
  }
  return undefined;
}

function createPolygonFeature(layer: string, ring: number[][]): TileFeature {
  return {
    type: 'Feature',
    properties: { layer, kind: layer, minZoom: BASEMAP_MIN_ZOOM },
    geometry: { type: 'Polygon', coordinates: [[...ring, ring[0]!]] },
  };
}

/** The features that the basemap draws. Every tag but the name is dropped. */
export function loadTileFeatures(): TileFeature[] {
  const [west, south, east, north] = BASEMAP_BOUNDS;
  const features = [
    createPolygonFeature('land', [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ]),
    createPolygonFeature('sea', [...COASTLINE, [east, south], [west, south]]),
  ];
  for (const feature of readDemoFeatures()) {
    const classification = classifyFeature(feature);
    if (!classification) continue;
    const { name } = feature.tags;
    features.push({
      type: 'Feature',
      properties: { ...classification, ...(name && { name }) },
      geometry: feature.loadGeometry(),
    });
  }
  return features;
}
