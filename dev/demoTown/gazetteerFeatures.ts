import type { Coordinates } from '@reliefmark/domain';
import { type GazetteerFeature, getFeatureDistanceM } from '../../src/server/gazetteer/feature';
import {
  createOsmFeatures,
  hasAddress,
  isNamedStreet,
} from '../../src/server/gazetteer/import/osmFeatures';
import { type DemoFeature, readDemoFeatures } from './features';

export interface DemoTown {
  features: GazetteerFeature[];
  /** The vertices of the Arroyo Miguelete. */
  streamPoints: Coordinates[];
}

/** One list of vertices for each point, line or outer ring. */
function listPaths(feature: DemoFeature): Coordinates[][] {
  const geometry = feature.loadGeometry();
  let paths: number[][][] = [];
  if (geometry.type === 'Point') paths = [[geometry.coordinates]];
  else if (geometry.type === 'LineString') paths = [geometry.coordinates];
  else if (geometry.type === 'MultiLineString') paths = geometry.coordinates;
  else if (geometry.type === 'Polygon') paths = geometry.coordinates.slice(0, 1);
  return paths.map(path => path.map(([lng, lat]) => ({ lat: lat!, lng: lng! })));
}

function findNearestSuburb(point: Coordinates, suburbs: GazetteerFeature[]): string | undefined {
  const distances = suburbs.map(suburb => getFeatureDistanceM(point, suburb));
  return suburbs[distances.indexOf(Math.min(...distances))]!.locality;
}

export function loadDemoTown(): DemoTown {
  const town: DemoTown = { features: [], streamPoints: [] };
  const suburbs: GazetteerFeature[] = [];
  for (const feature of readDemoFeatures()) {
    const { tags } = feature;
    if (tags.place === 'suburb') {
      suburbs.push({ ...listPaths(feature)[0]![0]!, street: '', locality: tags.name });
    } else if (tags.waterway && tags.name === 'Arroyo Miguelete') {
      town.streamPoints.push(...listPaths(feature).flat());
    } else if (hasAddress(tags) || isNamedStreet(tags)) {
      town.features.push(...listPaths(feature).flatMap(path => createOsmFeatures(tags, path)));
    }
  }
  for (const feature of town.features) {
    // Every address is in Montevideo, so the suburb says more. A third list several door numbers.
    feature.locality = findNearestSuburb(feature, suburbs);
    feature.houseNumber = feature.houseNumber?.split(',')[0];
  }
  return town;
}
