import { type Coordinates, getBoundsCenter, getEnclosingBounds } from '@reliefmark/domain';
import type { GazetteerFeature } from '../feature';

export type OsmTags = Partial<Record<string, string>>;

const STREET_HIGHWAY =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|pedestrian|road|busway|track|footway|path|cycleway|steps)$/;

export function isNamedStreet(tags: OsmTags): boolean {
  return Boolean(tags.name) && STREET_HIGHWAY.test(tags.highway ?? '');
}

export function hasAddress(tags: OsmTags): boolean {
  return Boolean(tags['addr:housenumber'] ?? tags['addr:street']);
}

/** The address and the street segments of one element. A node outside the extract is undefined. */
export function createOsmFeatures(
  tags: OsmTags,
  points: (Coordinates | undefined)[],
): GazetteerFeature[] {
  const features: GazetteerFeature[] = [];
  const locality = tags['addr:city'] ?? tags['addr:suburb'];
  const bounds =
    hasAddress(tags) && getEnclosingBounds(points.filter(point => point !== undefined));
  if (bounds) {
    features.push({
      ...getBoundsCenter(bounds),
      street: tags['addr:street'] ?? tags['addr:place'] ?? '',
      houseNumber: tags['addr:housenumber']?.replaceAll(';', ','),
      locality,
    });
  }
  if (points.length > 1 && isNamedStreet(tags)) {
    points.forEach((point, index) => {
      const end = points[index + 1];
      // A segment never spans a missing node, because the street's course there is unknown.
      if (point && (end || !points[index - 1])) {
        features.push({ ...point, end, street: tags.name!, locality });
      }
    });
  }
  return features;
}
