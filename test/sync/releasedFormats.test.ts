import { describe, expect, onTestFinished, test } from 'vitest';
import { readMetadata, writeMetadata } from '../../src/mobile/database/metadata';
import {
  loadActionSetup,
  loadEventEditSetup,
  loadNewEventSetup,
} from '../../src/mobile/services/records/formSetup';
import { createSeededRandom } from '../fakes/seededRandom';
import { SQL_DRIVER_CASES, type TestSqlDriver } from '../fakes/sqlDrivers';
import { createTestDevice } from '../fakes/testDevice';
import { createVirtualClock, flushPromises } from '../fakes/virtualClock';
import * as release from '../fixtures/release-1.0.0/records';
import { dropConnection } from './syncFixture';

const storage = JSON.parse(release.readFixture('deviceStorage.json'));

const EXPECTED_EVENTS = [
  {
    ...release.EDITED_EVENT,
    homelessCount: 20,
    syncState: 'failed',
    actionCount: 1,
    actionText: release.ACTION.text,
  },
  { ...release.CLOSED_EVENT, syncState: 'failed' },
  { ...release.UNSENT_EVENT, syncState: 'pending' },
];

/** Loads the database, the settings and the keychain, and starts the app offline. */
async function startDeviceOnDump(sql: TestSqlDriver) {
  const connection = await sql.open(storage.databaseFileName);
  for (const statement of release
    .readFixture('device.sql')
    .trim()
    .split(/;\r?\n/)) {
    await connection.execute(statement, []);
  }
  const device = createTestDevice({
    http: { sendRequest: dropConnection },
    clock: createVirtualClock(),
    sql,
  });
  onTestFinished(device.releaseResources);
  for (const name of ['settings', 'secureStore'] as const) {
    for (const [key, value] of Object.entries<string>(storage[name]))
      device[name].items.set(key, value);
  }
  device.network.setConnectionType('none');
  await device.restartApp();
  return device;
}

describe.each(SQL_DRIVER_CASES)(
  'a device database written by release 1.0.0, on $version',
  ({ createSqlDriver }) => {
    test('has its account, members and sync position', async () => {
      const device = await startDeviceOnDump(createSqlDriver());
      const { database, membership } = device.getWorkspace();
      expect(device.getAccount()).toMatchObject({
        user: { ...release.MEMBERS[1], email: 'lancha@nandu.example' },
        body: { id: release.BODY_ID, name: 'Protección Civil Ñandú' },
      });
      expect(membership.getState()).toMatchObject({ version: 12, members: release.MEMBERS });
      expect(device.getStatus().lastSyncAt).toBe('2027-03-01T10:00:19.000Z');
      expect(await database.read(executor => readMetadata(executor, 'cursor'))).toMatchObject({
        since: '2027-03-01T10:00:16.000Z',
      });
      expect(await database.read(executor => readMetadata(executor, 'clockSample'))).toEqual({
        serverTimeMs: Date.parse('2027-03-01T10:00:20.000Z'),
        clockOffsetMs: 0,
      });
    });

    test('has its changes in every state', async () => {
      const rows = await (await startDeviceOnDump(createSqlDriver())).listChanges();
      expect(rows.map(row => row.change)).toMatchObject(release.listExpectedChanges());
      expect(rows).toMatchObject([
        ...Array(8).fill({ state: 'confirmed' }),
        { state: 'orphaned' },
        { state: 'rejected', attempts: 1, lastError: { code: 'forbidden' } },
        { state: 'unconfirmed' },
        { state: 'failed', attempts: 15, lastError: { code: 'network_failure' } },
        { state: 'pending', attempts: 0, lastError: null },
      ]);
    });

    test('has its events, and the same ones after the projection is rebuilt', async () => {
      const device = await startDeviceOnDump(createSqlDriver());
      expect(await device.listEvents()).toMatchObject(EXPECTED_EVENTS);
      await device.getWorkspace().database.write(async transaction => {
        await transaction.execute('DELETE FROM events');
        await writeMetadata(transaction, { projectionVersion: 0 });
      });
      await device.restartApp();
      expect(await device.listEvents()).toMatchObject(EXPECTED_EVENTS);
    });

    test('has its geocode request', async () => {
      const { database } = (await startDeviceOnDump(createSqlDriver())).getWorkspace();
      expect(
        await database.read(executor => executor.execute('SELECT * FROM geocode_requests')),
      ).toMatchObject([{ event_id: release.UNSENT_EVENT.id, lat: -34.86, lng: -56.21 }]);
    });

    test('restores a draft of each kind', async () => {
      const workspace = (await startDeviceOnDump(createSqlDriver())).getWorkspace();
      const ids = createSeededRandom(1);
      const eventId = release.EDITED_EVENT.id;
      expect(await loadNewEventSetup(workspace, ids, null)).toMatchObject({
        recordId: release.getChangeId(14),
        draftValues: {
          location: { lat: -34.87, lng: -56.22, locationSource: 'gps', gpsAccuracyM: 12 },
          type: 'storm',
          homelessCount: '3',
          notes: 'Árbol caído 🌳',
        },
      });
      expect((await loadEventEditSetup(workspace, eventId))?.draftValues).toEqual({
        severity: 4,
        notes: 'El agua bajó 👍',
      });
      expect((await loadActionSetup(workspace, ids, eventId)).draftValues).toEqual({
        text: 'Distribuição de água 💧',
        occurredAtMs: Date.parse('2027-03-01T11:45:00.000Z'),
      });
    });

    test('pushes its failed and pending items with its token', async () => {
      const device = await startDeviceOnDump(createSqlDriver());
      device.network.setConnectionType('wifi');
      await flushPromises();
      const { headers, body } = device.listRequests('/sync/push')[0]!;
      expect(headers.Authorization).toBe(`Bearer ${storage.secureStore.sessionToken}`);
      expect(JSON.parse(body!).items).toMatchObject(
        release.listExpectedChanges([12, 13]).map(({ authorId, ...change }) => change),
      );
    });
  },
);
