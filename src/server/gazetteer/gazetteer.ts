import {
  type Bounds,
  type Coordinates,
  getDistanceM,
  type ReverseGeocodeResult,
} from '@reliefmark/domain';
import type { Database } from '../models/database';
import { formatAddress } from './addressText';
import { type FeatureMatch, findNearestFeatures } from './featureSearch';
import { findCountry, loadLocalityIndex, type Locality } from './localities';
import { computeRegionBounds } from './regionBounds';

export interface Gazetteer {
  /** One result for each point, in order. */
  reverseGeocode(points: Coordinates[]): Promise<(ReverseGeocodeResult | null)[]>;
  /** Null only for a country that has no locality. */
  resolveRegionBounds(country: string, region: string): Bounds | null;
}

function describeLocality(point: Coordinates, locality: Locality): ReverseGeocodeResult {
  const { name, admin1, country } = locality;
  return {
    text: admin1 && !admin1.includes(name) ? `${name}, ${admin1}` : name,
    precision: 'locality',
    distanceM: Math.round(getDistanceM(point, locality)),
    locality: name,
    country,
  };
}

function describeMatch(
  point: Coordinates,
  { feature, distanceM, precision }: FeatureMatch,
  nearestLocality: Locality | undefined,
): ReverseGeocodeResult {
  const parts = {
    street: feature.street,
    houseNumber: precision === 'house' ? feature.houseNumber : undefined,
    locality: feature.locality ?? nearestLocality?.name,
    country: nearestLocality?.country ?? findCountry(point),
  };
  return { text: formatAddress(parts), precision, distanceM: Math.round(distanceM), ...parts };
}

/** Imported data is read from `database` on every lookup, so an import needs no restart. */
export async function loadGazetteer(database: Database): Promise<Gazetteer> {
  const localities = await loadLocalityIndex();
  return {
    async reverseGeocode(points) {
      const matches = await findNearestFeatures(database, points);
      return points.map((point, index) => {
        const match = matches[index];
        const locality = localities.findNearest(point);
        if (match) return describeMatch(point, match, locality);
        return locality ? describeLocality(point, locality) : null;
      });
    },
    resolveRegionBounds: (country, region) =>
      computeRegionBounds(localities.listByCountry(country), region),
  };
}
