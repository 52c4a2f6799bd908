import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import {
  importFeatures,
  MAX_BUFFERED_FEATURES,
} from '../../src/server/gazetteer/import/importFeatures';
import type { OsmElement } from '../../src/server/gazetteer/import/pbfBlocks';
import {
  type AddressRow,
  buildAddressCsv,
  getOffsetPoint,
  setUpGazetteer,
} from '../support/gazetteerFixture';
import { encodeOsmPbf } from '../support/osmPbfEncoder';

const { server, database, directory, importContent, getAddress, countFeatures } =
  await setUpGazetteer();

function buildNode(id: number, eastM: number, northM: number, tags = {}): OsmElement {
  const { lat, lng } = getOffsetPoint(eastM, northM);
  return { type: 'node', id, lat, lon: lng, tags };
}

/** Addresses 10 m apart, eastwards from the centre. */
function buildRows(firstNumber: number, rowCount: number, northM = 0): AddressRow[] {
  return Array.from({ length: rowCount }, (_, index) => [
    getOffsetPoint((firstNumber + index) * 10, northM),
    `${firstNumber + index}`,
    'Corneille',
  ]);
}

const EXTRACT: OsmElement[] = [
  buildNode(1, 0, 0, { 'addr:street': 'улица Абая', 'addr:housenumber': '5;7' }),
  buildNode(2, 480, -20),
  buildNode(3, 520, 20),
  buildNode(4, 990, 0),
  buildNode(5, 1010, 0),
  buildNode(6, 1500, 0, { 'addr:housenumber': '4' }),
  buildNode(7, 2000, 0, { 'addr:place': 'Los Olivos', 'addr:housenumber': '9' }),
  buildNode(8, 0, 1000),
  buildNode(9, 500, 1000),
  buildNode(12_000_000_000, 2500, 1000),
  {
    type: 'way',
    id: 1,
    refs: [2, 3, 404, 2],
    tags: { 'addr:street': 'Maua', 'addr:housenumber': '2' },
  },
  { type: 'way', id: 2, refs: [4, 5, 4] },
  {
    type: 'way',
    id: 3,
    refs: [8, 9, 404, 12_000_000_000],
    tags: { highway: 'primary', name: 'Millán' },
  },
  { type: 'way', id: 4, refs: [9, 12_000_000_000], tags: { highway: 'proposed', name: 'Bypass' } },
  {
    type: 'relation',
    id: 1,
    members: [{ type: 'way', ref: 2, role: 'outer' }],
    tags: { 'addr:street': 'Haig', 'addr:housenumber': '3' },
  },
  {
    type: 'relation',
    id: 2,
    members: [{ type: 'node', ref: 6, role: 'house' }],
    tags: { type: 'associatedStreet', name: 'Elba' },
  },
];
const PBF = encodeOsmPbf(EXTRACT);
const CSV = buildAddressCsv([[getOffsetPoint(0), '12', 'Trápani', 'Prado']]);

describe('an OpenStreetMap extract', () => {
  test.each([
    ['compressed', PBF],
    ['uncompressed', encodeOsmPbf(EXTRACT, { isCompressed: false })],
    ['unsorted', encodeOsmPbf(EXTRACT.toReversed())],
  ])('gives the addresses of nodes, ways and relations when %s', async (_name, content) => {
    expect(await importContent(content)).toMatchObject({ addressCount: 5, skippedCount: 0 });
    const addresses = await Promise.all(
      [0, 500, 1000, 1500, 2000].map(eastM => getAddress(getOffsetPoint(eastM, 5))),
    );
    expect(addresses.map(address => `${address.street} ${address.houseNumber}`)).toEqual([
      'улица Абая 5,7',
      'Maua 2',
      'Haig 3',
      'Elba 4',
      'Los Olivos 9',
    ]);
  });

  test('has no street across a missing node or along a proposed road', async () => {
    await importContent(PBF);
    expect(await getAddress(getOffsetPoint(250, 1010))).toMatchObject({
      street: 'Millán',
      distanceM: 10,
    });
    expect(await getAddress(getOffsetPoint(2500, 1010))).toMatchObject({ street: 'Millán' });
    expect(await getAddress(getOffsetPoint(1500, 1000))).toMatchObject({ precision: 'locality' });
  });
});

describe('an OpenAddresses file', () => {
  test.each([
    ['a byte order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a title and empty rows', `Address list\n\n${CSV}\n,,,\n`],
    ['padded cells and decomposed accents', CSV.replaceAll(',', ' , ').normalize('NFD')],
    [
      'other columns in another order',
      'city,"street",number,lat,lon\nPrado,"Trápani",12,-34.851,-56.1964',
    ],
  ])('is read with %s', async (_name, content) => {
    await importContent(content);
    expect((await getAddress(getOffsetPoint(5))).text).toBe('Trápani 12, Prado');
  });

  test('has its rows without a street or a position counted and skipped', async () => {
    const summary = await importContent(
      `${CSV},,1,Maua,,,,,,\n0,0,2,Maua,,,,,,\n-56,-34,3,,,,,,,\n-56,-34,,Maua,,,,,,\n`,
    );
    expect(summary).toEqual({ addressCount: 1, streetSegmentCount: 1, skippedCount: 3 });
  });
});

describe('a further import', () => {
  test.each([
    ['PBF', PBF],
    ['CSV', CSV],
  ])('of the same %s file doubles nothing, even concurrently', async (_name, content) => {
    await importContent(content);
    const expectedCount = await countFeatures();
    await Promise.all([importContent(content), importContent(content)]);
    expect(await countFeatures()).toBe(expectedCount);
  });

  test('of a newer edition replaces moved, renamed and removed addresses', async () => {
    await importContent(
      buildAddressCsv([
        ...buildRows(0, 30),
        [getOffsetPoint(0, 60), '1', 'Old name'],
        [getOffsetPoint(0, 200), '1', 'Demolished'],
      ]),
    );
    await importContent(
      buildAddressCsv([...buildRows(0, 30, 3), [getOffsetPoint(0, 60), '1', 'New name']]),
    );
    expect(await countFeatures()).toBe(31);
    expect((await getAddress(getOffsetPoint(0, 60))).street).toBe('New name');
    expect((await getAddress(getOffsetPoint(0, 200))).precision).toBe('locality');
  });

  test.each([
    ['an overlapping area', buildRows(10, 30), 40],
    ['a part of the area', buildRows(5, 5), 30],
  ])('of %s keeps the other addresses', async (_name, rows, expectedCount) => {
    await importContent(buildAddressCsv(buildRows(0, 30)));
    await importContent(buildAddressCsv(rows));
    expect(await countFeatures()).toBe(expectedCount);
  });

  test.each([
    ['a truncated PBF file', PBF.subarray(0, -10), /truncated/],
    [
      'a corrupt PBF file',
      Buffer.from(PBF).fill(0, PBF.length - 10),
      /block at byte \d+ is unreadable/,
    ],
    ['a truncated CSV file', buildAddressCsv(buildRows(0, 3)).slice(0, -10), /row 4 has 4 columns/],
    ['a CSV file cut inside quotes', `${CSV}-56,-34,1,"Ma`, /truncated/],
    [
      'projected coordinates',
      `${CSV}573000,6143000,1,Maua,,,,,,\n`,
      /row 3: LON must be decimal degrees/,
    ],
    ['Latin-1 text', Buffer.from(CSV, 'latin1'), /not UTF-8/],
    ['a compressed file', gzipSync(CSV), /uncompressed/],
    ['other columns', 'name,phone\nShelter,911\n', /LON, LAT, NUMBER, STREET/],
    ['a header alone', buildAddressCsv([]), /no record/],
    ['an empty file', '', /empty/],
  ])('of %s names the cause and changes nothing', async (_name, content, expectedMessage) => {
    await importContent(CSV);
    await expect(importContent(content)).rejects.toThrow(expectedMessage);
    expect(await countFeatures()).toBe(1);
    expect((await getAddress(getOffsetPoint(0))).street).toBe('Trápani');
  });

  test('is invisible while it runs, and leaves no trace if it fails after writing', async () => {
    await importContent(CSV);
    let streetDuringImport;
    async function* readFeatures() {
      // Enough features to make the importer write its buffer.
      yield Array(MAX_BUFFERED_FEATURES).fill({
        ...getOffsetPoint(0),
        street: 'Maua',
        houseNumber: '1',
      });
      streetDuringImport = (await getAddress(getOffsetPoint(0))).street;
      throw new Error('read failed');
    }
    await expect(importFeatures(database, readFeatures())).rejects.toThrow('read failed');
    expect(streetDuringImport).toBe('Trápani');
    expect((await getAddress(getOffsetPoint(0))).street).toBe('Trápani');
  });
});

describe('npm run gazetteer:import', () => {
  const runCommand = (fileName: string) =>
    promisify(execFile)(
      'npm',
      [
        '--prefix',
        process.cwd(),
        '--no-update-notifier',
        'run',
        'gazetteer:import',
        '--',
        fileName,
      ],
      {
        cwd: directory,
        env: { ...process.env, DATABASE_URL: server.databaseUrl },
      },
    );

  test('imports a path relative to the caller into a running server, with progress', async () => {
    await writeFile(join(directory, 'my town.osm.pbf'), PBF);
    expect((await runCommand('my town.osm.pbf')).stdout).toMatch(/50%.*100%.*Addresses: 5/s);
    expect((await getAddress(getOffsetPoint(500))).street).toBe('Maua');
  });

  test('fails with one line for a missing file', async () => {
    await expect(runCommand('missing.csv')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('missing.csv: the file does not exist'),
    });
  });
});
