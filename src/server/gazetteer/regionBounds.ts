import {
  type Bounds,
  getEnclosingBounds,
  getLongitudeSpan,
  wrapLongitude,
} from '@reliefmark/domain';
import { distance as getEditDistance } from 'fastest-levenshtein';
import { DIVISION_ALIASES } from './divisionAliases';
import { getLongitudeScale } from './feature';
import type { Locality } from './localities';
import { appendToMultimap } from './multimap';

// A region extends beyond its outermost localities.
const PADDING_RATIO = 0.15;
const MIN_PADDING_DEGREES = 0.14;
const MAX_PADDING_DEGREES = 1.5;
const MAX_MERCATOR_LATITUDE = 85;
const MAX_EDIT_RATIO = 0.25;

const PART_SEPARATOR = /[,;/()&+]|\s(?:[-–—]|and|y|e|et|und)\s/i;
const GENERIC_WORDS = new Set(
  `the of de del do da dos das di du la le el greater gran metro metropolitan metropolitana area
  state estado province provincia region regiao regione department departamento departement depto
  county condado district distrito municipality municipio city ciudad cidade comunidad comuna
  prefecture governorate oblast canton kanton parish division autonoma`.split(/\s+/),
);

/** Lower case, without accents or punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\p{M}'’‘ʻ]/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function removeGenericWords(name: string): string {
  return name
    .split(' ')
    .filter(word => !GENERIC_WORDS.has(word))
    .join(' ');
}

interface NamedArea {
  fullName: string;
  /** `fullName` without words such as "province of". */
  shortName: string;
  localities: Locality[];
}

/** First-level divisions, second-level divisions and localities. */
type AreaLevels = [NamedArea[], NamedArea[], NamedArea[]];

function listNamedAreas(localities: Locality[], level: 'admin1' | 'admin2' | 'name'): NamedArea[] {
  const localitiesByName = new Map<string, Locality[]>();
  for (const locality of localities) {
    const aliases = level === 'admin1' ? DIVISION_ALIASES[locality.country]?.[locality.admin1] : [];
    for (const name of [locality[level], ...(aliases ?? [])])
      appendToMultimap(localitiesByName, name, locality);
  }
  return [...localitiesByName].map(([name, members]) => {
    const fullName = normalizeName(name);
    return { fullName, shortName: removeGenericWords(fullName), localities: members };
  });
}

/** The localities of the matching areas in the first level that has any. */
function findInLevels(
  levels: NamedArea[][],
  isMatch: (area: NamedArea) => boolean,
): Locality[] | undefined {
  return levels
    .find(areas => areas.some(isMatch))
    ?.filter(isMatch)
    .flatMap(area => area.localities);
}

function matchExactName(levels: AreaLevels, text: string): Locality[] | undefined {
  const fullName = normalizeName(text);
  const shortName = removeGenericWords(fullName);
  if (!fullName) return undefined;
  // "Washington County" names the county, but a bare "Salto" names "Salto Department".
  return (
    (fullName === shortName
      ? undefined
      : findInLevels(levels, area => area.fullName === fullName)) ??
    (shortName ? findInLevels(levels, area => area.shortName === shortName) : undefined)
  );
}

/** Matches a first-level division that `text` mentions among other words, or spells differently. */
function matchSimilarName([divisions]: AreaLevels, text: string): Locality[] | undefined {
  const name = removeGenericWords(normalizeName(text));
  if (!name) return undefined;
  const maxEditDistance = Math.min(
    name.length * MAX_EDIT_RATIO,
    ...divisions.map(area => getEditDistance(name, area.shortName)),
  );
  return (
    findInLevels([divisions], area => getEditDistance(name, area.shortName) <= maxEditDistance) ??
    findInLevels([divisions], area => ` ${name} `.includes(` ${area.shortName} `))
  );
}

/** Overlapping parts narrow each other ("Springfield, Illinois"); disjoint parts add up. */
function matchParts(levels: AreaLevels, region: string): Locality[] {
  let selection: Locality[] = [];
  for (const part of new Set(region.split(PART_SEPARATOR))) {
    const matches = new Set(matchExactName(levels, part) ?? matchSimilarName(levels, part));
    const intersection = selection.filter(locality => matches.has(locality));
    selection = intersection.length > 0 ? intersection : [...selection, ...matches];
  }
  return selection;
}

function getPadding(spanDegrees: number): number {
  return Math.min(MAX_PADDING_DEGREES, Math.max(MIN_PADDING_DEGREES, spanDegrees * PADDING_RATIO));
}

function padBounds(bounds: Bounds): Bounds {
  const [west, south, east, north] = bounds;
  const scale = getLongitudeScale((south + north) / 2);
  const latPadding = getPadding(north - south);
  const lngPadding = getPadding(getLongitudeSpan(bounds) * scale) / scale;
  return [
    wrapLongitude(west - lngPadding),
    Math.max(-MAX_MERCATOR_LATITUDE, south - latPadding),
    wrapLongitude(east + lngPadding),
    Math.min(MAX_MERCATOR_LATITUDE, north + latPadding),
  ].map(degrees => Number(degrees.toFixed(4))) as Bounds;
}

/**
 * The padded box around those of a country's `localities` that the free text `region` names, or
 * around all of them if it names none. Null if `localities` is empty.
 */
export function computeRegionBounds(localities: Locality[], region: string): Bounds | null {
  const levels: AreaLevels = [
    listNamedAreas(localities, 'admin1'),
    listNamedAreas(localities, 'admin2'),
    listNamedAreas(localities, 'name'),
  ];
  const matches = matchExactName(levels, region) ?? matchParts(levels, region);
  const bounds = getEnclosingBounds(matches.length > 0 ? matches : localities);
  return bounds && padBounds(bounds);
}
