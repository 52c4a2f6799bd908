import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Coordinates, METRES_PER_DEGREE } from '@reliefmark/domain';
import { afterAll, beforeEach } from 'vitest';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';
import { getLongitudeScale } from '../../src/server/gazetteer/feature';
import { importGazetteerFile } from '../../src/server/gazetteer/import/importFile';
import { gazetteerCells } from '../../src/server/models/gazetteer.tables';
import { startTestServer } from './testServer';

export type AddressRow = [position: Coordinates, number: string, street: string, city?: string];

/** The point that many metres from the demo town's centre. */
export function getOffsetPoint(eastM: number, northM = 0): Coordinates {
  const { lat, lng } = DEMO_TOWN_CENTER;
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / METRES_PER_DEGREE / getLongitudeScale(lat),
  };
}

export function buildAddressCsv(rows: AddressRow[]) {
  const lines = rows.map(
    ([{ lat, lng }, number, street, city = '']) =>
      `${lng},${lat},${number},${street},,${city},,,,\n`,
  );
  return `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID\n${lines.join('')}`;
}

/** Starts a server for the calling test file. Each test begins with no imported data. */
export async function setUpGazetteer() {
  const server = await startTestServer();
  const { token } = (await server.createTeam()).responder;
  const database = server.services.context.storage.executor;
  const directory = await mkdtemp(join(tmpdir(), 'reliefmark-gazetteer-'));
  beforeEach(async () => void (await database.delete(gazetteerCells)));
  afterAll(async () => {
    await server.stop();
    await rm(directory, { recursive: true });
  });

  return {
    server,
    token,
    database,
    directory,
    async importContent(content: string | Buffer) {
      const path = join(directory, randomUUID());
      await writeFile(path, content);
      return importGazetteerFile(database, path);
    },
    async getAddress({ lat, lng }: Coordinates) {
      const response = await server.sendRequest('GET', `/geo/reverse?lat=${lat}&lng=${lng}`, {
        token,
      });
      return response.data.address;
    },
    async countFeatures() {
      const rows = await database.select().from(gazetteerCells);
      return rows.reduce((total, row) => total + row.featureCount, 0);
    },
  };
}
