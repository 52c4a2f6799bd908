import { countCodePoints, MAX_ADDRESS_LENGTH, MAX_GEOCODE_POINTS } from '@reliefmark/domain';
import { describe, expect, test } from 'vitest';
import { importFeatures } from '../../src/server/gazetteer/import/importFeatures';
import { buildAddressCsv, getOffsetPoint, setUpGazetteer } from '../support/gazetteerFixture';

const { server, token, database, importContent, getAddress } = await setUpGazetteer();

describe('with nothing imported', () => {
  test.each([
    [-34.9033, -56.1882, 'Montevideo', 'UY'],
    [-29.467, -51.961, 'Lajeado, Rio Grande do Sul', 'BR'],
  ])('%d, %d is in %s', async (lat, lng, text, country) => {
    expect(await getAddress({ lat, lng })).toMatchObject({ text, country, precision: 'locality' });
  });

  test.each([
    [-40, -20],
    [90, 0],
    [-90, 180],
    [23, 11],
  ])('%d, %d has no locality within 50 km', async (lat, lng) => {
    expect(await getAddress({ lat, lng })).toBeNull();
  });

  test('a nearer locality across the border is not used', async () => {
    // In Arizona, 4 km from Sonoyta in Mexico.
    expect(await getAddress({ lat: 31.9, lng: -112.84 })).toBeNull();
    expect(await getAddress({ lat: 31.87, lng: -112.85 })).toMatchObject({ country: 'MX' });
  });

  test.each(['', 'lat=1', 'lat=&lng=', 'lat=91&lng=0', 'lat=north&lng=0'])(
    'the query "%s" is refused',
    async query => {
      const response = await server.sendRequest('GET', `/geo/reverse?${query}`, { token });
      expect(response.code).toBe('invalid_request');
    },
  );
});

describe('with imported data', () => {
  test('precision falls from house to street to locality with distance', async () => {
    await importFeatures(database, [
      [
        {
          ...getOffsetPoint(0),
          street: 'Pedro Trápani',
          houseNumber: '4120',
          locality: 'Aires Puros',
        },
        { ...getOffsetPoint(-3000, 40), end: getOffsetPoint(3000, 40), street: 'Avenida Millán' },
      ],
    ]);
    expect(await getAddress(getOffsetPoint(24))).toEqual({
      text: 'Pedro Trápani 4120, Aires Puros',
      precision: 'house',
      distanceM: 24,
      street: 'Pedro Trápani',
      houseNumber: '4120',
      locality: 'Aires Puros',
      country: 'UY',
    });
    expect(await getAddress(getOffsetPoint(26))).toMatchObject({
      text: 'Avenida Millán, Montevideo',
      precision: 'street',
      distanceM: 40,
    });
    expect(await getAddress(getOffsetPoint(1234, 289))).toMatchObject({ distanceM: 249 });
    expect(await getAddress(getOffsetPoint(1234, 291))).toMatchObject({ precision: 'locality' });
  });

  test('without street lines, a nearby address gives its street but not its number', async () => {
    await importContent(buildAddressCsv([[getOffsetPoint(0), '7', 'Corneille', 'Prado']]));
    expect(await getAddress(getOffsetPoint(60))).toMatchObject({
      text: 'Corneille, Prado',
      precision: 'street',
    });
  });

  test('an address is found across the antimeridian', async () => {
    await importContent(buildAddressCsv([[{ lat: -16.8, lng: 179.99995 }, '1', 'Meridian Road']]));
    expect(await getAddress({ lat: -16.8, lng: -179.99995 })).toMatchObject({
      street: 'Meridian Road',
      distanceM: 11,
      country: 'FJ',
    });
  });

  test('the text fits the address of an event however long the names are', async () => {
    const longName = '𠮷'.repeat(400);
    await importContent(buildAddressCsv([[getOffsetPoint(0), longName, longName, longName]]));
    const { text } = await getAddress(getOffsetPoint(0));
    expect(countCodePoints(text)).toBeLessThanOrEqual(MAX_ADDRESS_LENGTH);
    expect(text).toMatch(/^𠮷+… 𠮷+…, 𠮷+…$/u);
  });

  test('a full batch is answered in order, and a larger one is refused', async () => {
    const points = Array.from({ length: MAX_GEOCODE_POINTS }, (_, index) =>
      getOffsetPoint(index * -30, index * 30),
    );
    await importContent(
      buildAddressCsv(points.map((point, index) => [point, `${index}`, 'Diagonal'])),
    );
    const postPoints = (body: object) =>
      server.sendRequest('POST', '/geo/reverse', { token, body });

    expect((await postPoints({ points })).data.addresses).toMatchObject(
      points.map((_, index) => ({ houseNumber: `${index}` })),
    );
    expect((await postPoints({ points: [] })).data.addresses).toEqual([]);
    expect((await postPoints({ points: [...points, points[0]] })).code).toBe('invalid_request');
  });
});
