import { borders } from '@rapideditor/country-coder';
import { expect, test } from 'vitest';
import { formatAddress } from './addressText';

const PARTS = { street: 'Elm', houseNumber: '12', locality: 'Town' };

test.each([
  ['UY', 'Elm 12, Town'],
  ['BR', 'Elm 12, Town'],
  ['US', '12 Elm, Town'],
  ['KZ', 'Town, Elm, 12'],
  [undefined, 'Elm 12, Town'],
])('an address in %s reads "%s"', (country, expected) => {
  expect(formatAddress({ ...PARTS, country })).toBe(expected);
});

test('names are kept as they are', () => {
  expect(formatAddress({ street: 'NUMBER 9 $& <Road> -', country: 'CA' })).toBe(
    'NUMBER 9 $& <Road> -',
  );
});

test.each([PARTS, { street: 'Elm', locality: 'Town' }, { street: 'Elm' }])(
  'every country writes each of %j once',
  parts => {
    for (const country of borders.features.flatMap(feature => feature.properties.iso1A2 ?? [])) {
      const words = formatAddress({ ...parts, country }).split(/[ ,-]+/);
      expect.soft(words.sort(), country).toEqual(Object.values(parts).sort());
    }
  },
);
