import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseCoordinateInput } from './coordinateInput';
import { coordinatesSchema, getDistanceM } from './geometry';

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 3000 };

function formatSexagesimal(degrees, [positive, negative]) {
  const centiseconds = Math.round(Math.abs(degrees) * 360_000);
  const minutes = Math.floor(centiseconds / 6000);
  const seconds = ((centiseconds % 6000) / 100).toFixed(2);
  return `${Math.floor(minutes / 60)}°${minutes % 60}'${seconds}"${degrees < 0 ? negative : positive}`;
}

describe('parseCoordinateInput', () => {
  it.each([
    '-34.85103, -56.19641',
    '-34.85103,-56.19641',
    ' (-34.85103 -56.19641)\n',
    '−34.85103, −56.19641',
    'GPS ±8 m · −34.85103, −56.19641',
    '-34,85103 -56,19641',
    '-34,85103, -56,19641',
    '-34,85103,-56,19641',
    '-34,85103; -56,19641.',
    '-٣٤٫٨٥١٠٣، -٥٦٫١٩٦٤١',
    '34.85103° S, 56.19641° W',
    '-34.85103 S -56.19641 W',
    '56.19641W 34.85103S',
    's34.85103 o56.19641',
    '34,85103 sur 56,19641 oeste',
    'Lat.: -34.85103 Long.: -56.19641',
    'lng=-56.19641, lat=-34.85103',
    'S 34 51.062 W 056 11.785',
    "34º51,062' S 56º11,785' O",
    '-34 51.062 -56 11.785',
    `34°51'03.7"S 56°11'47.1"W`,
    '34°51′03.7″S, 56°11′47.1″W',
    '34°51’03,7” Sul 56°11’47,1” Oeste',
    "34°51'03.7''S 56°11'47.1''W",
    '34 51 3.7 S 56 11 47.1 W',
    '-34 51 3.7, -56 11 47.1',
    '34 grados 51 minutos 3,7 segundos sur 56 grados 11 minutos 47,1 segundos oeste',
    'geo:-34.85103,-56.19641;u=8',
    'geo:0,0?q=-34.85103,-56.19641',
    'https://maps.example/?q=-34.85103%2C-56.19641&z=17',
  ])('reads %j', input => {
    const { coordinates } = parseCoordinateInput(input);
    expect(getDistanceM(coordinates, { lat: -34.85103, lng: -56.19641 })).toBeLessThan(1.5);
  });

  it.each([
    ['0, 0', 0, 0],
    ['0 S 78.5 W', 0, -78.5],
    ['-0 30, 32 30', -0.5, 32.5],
    ['25,9 S 32,5 L', -25.9, 32.5],
    ['34,5,56,25', 34.5, 56.25],
    ["10° N 20°30' E", 10, 20.5],
    ['90, -180', 90, -180],
  ])('reads %j exactly', (input, lat, lng) => {
    expect(parseCoordinateInput(input)).toEqual({ coordinates: { lat, lng } });
  });

  it.each([
    '',
    '-34.85103',
    '-34,85',
    '34,5,56',
    '34,5 56.2',
    '34 S 56',
    '34 N 56 S',
    '-34 N 56 W',
    '34 61 S 56 11 W',
    '34.5 30 S 56.1 11 W',
    'lat 34 W lon 56 N',
    '1e1, 2e1',
    'Pedro Trápani 41, 20',
    'geo:0,0?q=Montevideo',
    '1 '.repeat(100_000),
  ])('refuses incomplete or ambiguous text %#', input => {
    expect(parseCoordinateInput(input)).toEqual({ error: 'invalid_format' });
  });

  it.each(['91, 0', '0, -180.02', '120 N 30 E'])('reports %j as out of range', input => {
    expect(parseCoordinateInput(input)).toEqual({ error: 'out_of_range' });
  });

  it('reads back any point in each notation', () => {
    const createDegrees = limit =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5);
    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) => {
        const notations = [
          `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
          `${formatSexagesimal(lat, 'NS')} ${formatSexagesimal(lng, 'EW')}`,
          `${formatSexagesimal(lng, 'LO')} ${formatSexagesimal(lat, 'NS')}`,
        ];
        for (const input of notations.flatMap(text => [text, text.replaceAll('.', ',')])) {
          expect(getDistanceM(parseCoordinateInput(input).coordinates, { lat, lng })).toBeLessThan(
            0.5,
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a valid point or an error for any text', () => {
    const unit = fc.constantFrom(...`0123456789 .,;-°'"NSEWOL`);
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit })), input => {
        const { coordinates, error } = parseCoordinateInput(input);
        expect(coordinatesSchema.safeParse(coordinates).success).toBe(error === undefined);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
