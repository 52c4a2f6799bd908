import { borders } from '@rapideditor/country-coder';
import { boundsSchema, getLongitudeSpan } from '@reliefmark/domain';
import { expect, test } from 'vitest';
import { DIVISION_ALIASES } from './divisionAliases';
import { loadLocalityIndex } from './localities';
import { computeRegionBounds } from './regionBounds';

const localities = await loadLocalityIndex();
const resolveBounds = (country: string, region: string) =>
  computeRegionBounds(localities.listByCountry(country), region);

test.each([
  ['UY', 'Montevideo', -34.88, -56.05, 1],
  ['UY', 'departamento de TREINTA Y TRES', -33.23, -54.38, 2],
  ['UY', 'Salto and Rocha', -34.48, -54.33, 7],
  ['BR', 'sao paulo', -21.18, -47.81, 12],
  ['BR', 'Porto Alegre, RS', -30.03, -51.23, 1],
  ['ES', 'Cataluña', 41.39, 2.17, 5],
  ['US', 'Springfield, Illinois', 39.8, -89.64, 1],
  ['US', 'Northern California', 40.59, -122.39, 14],
  ['FJ', 'all islands', -18.2, -178.8, 8],
  ['RU', 'Chukotka', 64.42, -173.23, 40],
])('%s "%s" includes %d, %d and spans under %d°', (country, region, lat, lng, maxSpan) => {
  const bounds = resolveBounds(country, region)!;
  const [west, south, , north] = bounds;
  expect(lat).toBeGreaterThan(south);
  expect(lat).toBeLessThan(north);
  expect(getLongitudeSpan([west, south, lng, north])).toBeLessThan(getLongitudeSpan(bounds));
  expect(getLongitudeSpan(bounds)).toBeLessThan(maxSpan);
});

test.each([
  ['AR', 'Ciudad Autónoma de Buenos Aires', 'Buenos Aires F.D.'],
  ['BR', 'RS', 'Rio Grande do Sul'],
  ['BR', 'Vale do Taquari - RS', 'Rio Grande do Sul'],
  ['BR', 'Distrito Federal', 'Federal District'],
  ['CL', 'Región Metropolitana', 'Santiago Metropolitan'],
  ['DE', 'Freistaat Bayern', 'Bavaria'],
  ['ES', 'Andalucía', 'Andalusia'],
  ['ES', 'Castilla-La Mancha', 'Castille-La Mancha'],
  ['ES', 'Comunidad Autónoma de Castilla y León', 'Castille and León'],
  ['ES', 'Comunitat Valenciana', 'Valencia'],
  ['ES', 'Islas Canarias', 'Canary Islands'],
  ['ES', 'pais vasco', 'Basque Country'],
  ['MX', 'Ciudad de México', 'Mexico City'],
  ['NI', 'Región Autónoma de la Costa Caribe Norte', 'North Caribbean Coast'],
  ['PE', 'Cusco', 'Cuzco Department'],
  ['PT', 'Região Autónoma dos Açores', 'Azores'],
])('%s "%s" resolves to the division %s', (country, region, division) => {
  const members = localities.listByCountry(country).filter(({ admin1 }) => admin1 === division);
  expect(resolveBounds(country, region)).toEqual(computeRegionBounds(members, ''));
});

test('every alias belongs to a bundled division', () => {
  const unknownDivisions = Object.entries(DIVISION_ALIASES).flatMap(([country, aliases]) => {
    const divisions = new Set(localities.listByCountry(country).map(({ admin1 }) => admin1));
    return Object.keys(aliases).filter(division => !divisions.has(division));
  });
  expect(unknownDivisions).toEqual([]);
});

test.each(['Nowhere in particular', '???', 'Province'])(
  '"%s" falls back to the country',
  region => {
    expect(resolveBounds('UY', region)!.map(Math.round)).toEqual([-59, -36, -53, -30]);
  },
);

test('an unknown country has no bounds', () => {
  expect(resolveBounds('ZZ', 'Montevideo')).toBeNull();
});

test('the bounds of every country are valid', () => {
  const allBounds = borders.features
    .flatMap(feature => feature.properties.iso1A2 ?? [])
    .map(country => resolveBounds(country, ''))
    .filter(Boolean);
  expect(allBounds.length).toBeGreaterThan(240);
  expect(allBounds.filter(bounds => !boundsSchema.safeParse(bounds).success)).toEqual([]);
});
