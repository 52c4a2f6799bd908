import { type Coordinates, coordinatesSchema } from './geometry';
import { normalizeNumerals } from './numberInput';

const MAX_INPUT_LENGTH = 200;

/** English, Spanish and Portuguese spellings of each token. `O` is oeste and `L` is leste. */
const SPELLINGS_BY_TOKEN = {
  N: 'n north norte',
  S: 's south sur sul',
  E: 'e l east este leste',
  W: 'w o west oeste',
  lat: 'lat latitude latitud',
  lng: 'lng lon long longitude longitud',
  '°': '° º ˚ deg degrees grados graus',
  "'": "' ′ ‘ ´ min minutes minutos",
  '"': `" '' ″ “ ” sec seg seconds segundos`,
  ',': ', ; /',
};
const TOKEN_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_TOKEN).flatMap(([token, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, token] as const),
  ),
);

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
/** Matches the tokens of one angle, each followed by a space. */
const ANGLE_PATTERN = new RegExp(
  `^(?:(lat|lng) )?(?:([NSEW]) )?(?:([+-]) )?${NUMBER} (° )?` +
    `(?:${NUMBER} (?:' )?(?:${NUMBER} (?:" )?)?)?(?:([NSEW]) )?$`,
);
/** The point of an RFC 5870 `geo:` URI, or of a map link's query parameter. */
const LINK_PATTERN = /(?:^geo:(?!.*[?&]q=)|[?&](?:q|ll|query)=)(-?[\d.]+)(?:,|%2c)(-?[\d.]+)/;

export type CoordinateInputResult =
  | { coordinates: Coordinates; error?: undefined }
  | { coordinates?: undefined; error: 'invalid_format' | 'out_of_range' };

interface Angle {
  degrees: number;
  axis: string | undefined;
  /** 1 for decimal degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
  hasDegreeSign: boolean;
}

function splitTokens(input: string): string[] {
  // The app displays the source before the point, as in `GPS ±8 m · −34.85103, −56.19641`.
  let text = normalizeNumerals(input).toLowerCase().replace(/^.*·/, '').trim();
  const link = LINK_PATTERN.exec(text);
  if (link) text = `${link[1]} ${link[2]}`;
  // In `34,5,56` either comma could be the decimal one.
  if (/^\D*\d+,\d+,\d+\D*$/.test(text)) return [];
  if (!/\d\.\d/.test(text)) text = text.replace(/(\d+),(\d+)/g, '$1.$2');
  const spellings = text
    .replace(/([a-z])\.|\.$/g, '$1 ')
    .match(/\d+(?:\.\d+)?|[a-z]+|''|[^\s():=]/g);
  return (spellings ?? []).map(spelling => TOKEN_BY_SPELLING.get(spelling) ?? spelling);
}

function parseAngle(tokens: string[]): Angle | null {
  const match = ANGLE_PATTERN.exec(`${tokens.join(' ')} `);
  if (!match) return null;
  const [, label, prefix, sign, degrees, degreeSign, minutes, seconds, suffix] = match;
  const components = [degrees, minutes, seconds].filter(text => text !== undefined);
  const hemisphere = prefix ?? suffix;
  const axis = hemisphere ? ('NS'.includes(hemisphere) ? 'lat' : 'lng') : label;
  const isNegative = hemisphere ? 'SW'.includes(hemisphere) : sign === '-';

  const isContradictory =
    (prefix && suffix) || (label && label !== axis) || (sign && isNegative !== (sign === '-'));
  const isMalformed =
    components.slice(0, -1).some(text => text.includes('.')) ||
    components.slice(1).some(text => Number(text) >= 60);
  if (isContradictory || isMalformed) return null;

  const magnitude = components.reduce((sum, text, index) => sum + Number(text) / 60 ** index, 0);
  return {
    // Subtracting from zero avoids -0.
    degrees: isNegative ? 0 - magnitude : magnitude,
    axis,
    componentCount: components.length,
    hasDegreeSign: Boolean(degreeSign),
  };
}

/** Reads `tokens` as two angles, the second of which starts at `splitIndex`. */
function parseAnglePair(tokens: string[], splitIndex: number): Coordinates | null {
  const first = parseAngle(tokens.slice(0, splitIndex));
  const second = parseAngle(tokens.slice(tokens[splitIndex] === ',' ? splitIndex + 1 : splitIndex));
  if (!first || !second || (first.axis && first.axis === second.axis)) return null;
  const hasDegreeSigns = first.hasDegreeSign && second.hasDegreeSign;
  if (!hasDegreeSigns && first.componentCount !== second.componentCount) return null;
  return first.axis === 'lng' || second.axis === 'lat'
    ? { lat: second.degrees, lng: first.degrees }
    : { lat: first.degrees, lng: second.degrees };
}

/**
 * Parses a typed or pasted point: decimal degrees with a point or a comma, degrees and minutes, or
 * degrees, minutes and seconds. Latitude comes first unless a hemisphere or a label says otherwise.
 * Text with more than one reading is refused.
 */
export function parseCoordinateInput(input: string): CoordinateInputResult {
  const tokens = input.length > MAX_INPUT_LENGTH ? [] : splitTokens(input);
  const [coordinates, alternative] = tokens.flatMap(
    (_token, index) => parseAnglePair(tokens, index) ?? [],
  );
  if (!coordinates || alternative) return { error: 'invalid_format' };
  return coordinatesSchema.safeParse(coordinates).success
    ? { coordinates }
    : { error: 'out_of_range' };
}
