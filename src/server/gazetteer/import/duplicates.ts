import { encodeDegrees } from '../../models/gazetteer.model';
import { type GazetteerFeature, getFeatureDistanceM, interpolateFeature } from '../feature';
import { appendToMultimap } from '../multimap';

// How far apart two files can place the same address, or the same stretch of a street.
const ADDRESS_TOLERANCE_M = 100;
const STREET_TOLERANCE_M = 10;

function getPositionKey({ lat, lng, end }: GazetteerFeature): string {
  const startKey = `${encodeDegrees(lat)},${encodeDegrees(lng)}`;
  return end ? `${startKey},${encodeDegrees(end.lat)},${encodeDegrees(end.lng)}` : startKey;
}

function getNameKey({ street, houseNumber = '', end }: GazetteerFeature): string {
  return `${end ? 'line' : 'point'}\n${street}\n${houseNumber}`.toLowerCase();
}

/** Keeps one of the features that share a name and a position, such as the units of a building. */
export function removeDuplicates(features: GazetteerFeature[]): GazetteerFeature[] {
  const featureByKey = new Map(
    features.map(feature => [getPositionKey(feature) + getNameKey(feature), feature]),
  );
  return [...featureByKey.values()];
}

/** Drops each of `earlier` for which `later` has the same position, or the same name nearby. */
export function removeRepeatedFeatures(
  earlier: GazetteerFeature[],
  later: GazetteerFeature[],
): GazetteerFeature[] {
  const laterPositions = new Set(later.map(getPositionKey));
  const laterByName = new Map<string, GazetteerFeature[]>();
  for (const feature of later) appendToMultimap(laterByName, getNameKey(feature), feature);

  return earlier.filter(feature => {
    if (laterPositions.has(getPositionKey(feature))) return false;
    const midpoint = interpolateFeature(feature, 0.5);
    const toleranceM = feature.houseNumber ? ADDRESS_TOLERANCE_M : STREET_TOLERANCE_M;
    return !laterByName
      .get(getNameKey(feature))
      ?.some(candidate => getFeatureDistanceM(midpoint, candidate) <= toleranceM);
  });
}
