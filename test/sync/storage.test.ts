import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDeviceDatabase } from '../../src/mobile/database/deviceDatabase';
import {
  createLegacySqlDriver,
  createModernSqlDriver,
  SQL_DRIVER_CASES,
} from '../fakes/sqlDrivers';
import { flushPromises } from '../fakes/virtualClock';
import { buildEventPayload, buildUpdate } from '../support/changeBuilders';
import { buildLog, createSyncFixture, dropConnection } from './syncFixture';

test('the legacy driver has the limits of Android 7', async () => {
  const { execute } = await createLegacySqlDriver().open('limits.db');
  expect(await execute('SELECT sqlite_version() AS version, typeof(?) AS type', [1])).toEqual([
    { version: expect.stringMatching(/^3\.11\./), type: 'text' },
  ]);
  await expect(execute('SELECT (1, 2) = (1, 2)', [])).rejects.toThrow('syntax error');
  await expect(
    execute(`SELECT 1 IN (${Array(1000).fill('?')})`, Array(1000).fill(1)),
  ).rejects.toThrow('too many SQL variables');
});

describe.each(SQL_DRIVER_CASES)('on $version', ({ createSqlDriver }) => {
  async function createFixture() {
    const fixture = await createSyncFixture({ sql: createSqlDriver() });
    const executeSql = (sql: string, parameters = []) =>
      fixture.device.getWorkspace().database.read(executor => executor.execute(sql, parameters));
    return { ...fixture, executeSql };
  }

  test('a save that fills the disk rejects, writes nothing and keeps its draft', async () => {
    const { device, ids, executeSql, saveEventsOffline } = await createFixture();
    const { database, recorder } = device.getWorkspace();
    await saveEventsOffline(1);
    await recorder.saveDraft('event', { severity: 4 });
    const onCommit = vi.fn();
    database.onCommit(onCommit);
    const eventId = ids.createUuid();
    const saveForm = () =>
      recorder.createEvent(eventId, buildEventPayload({ notes: '🌊'.repeat(2000) }), {
        draftName: 'event',
      });

    // SQLite raises a value below the current page count to that count.
    await executeSql('PRAGMA max_page_count = 1');
    await expect(saveForm()).rejects.toMatchObject({ name: 'StorageError', failure: 'disk_full' });
    expect(onCommit).not.toHaveBeenCalled();
    expect(await device.listChanges()).toHaveLength(1);
    expect(await recorder.loadDraft('event')).toEqual({ severity: 4 });

    await executeSql('PRAGMA max_page_count = 100000');
    await saveForm();
    expect(await device.listEvents()).toHaveLength(2);
  });

  test('a download that fills the disk skips no page when it resumes', async () => {
    const { colleague, device, server, executeSql } = await createFixture();
    server.pushChanges(colleague, buildLog(700, 2));
    await executeSql('PRAGMA max_page_count = 1');
    await device.runCycle();
    expect(device.getStatus().failure).toBe('disk_full');
    await executeSql('PRAGMA max_page_count = 100000');
    await device.runCycle();
    expect(await device.listChanges()).toHaveLength(2100);
  });

  test('a crash before any statement of a save leaves nothing of it', async () => {
    const { device, ids, setConnectionType } = await createFixture();
    await setConnectionType('none');
    let isSaved = false;
    for (let crashIndex = 0; !isSaved; crashIndex += 1) {
      let statementIndex = 0;
      device.controls.onStorageAccess = () => statementIndex++ === crashIndex && device.killApp();
      void device
        .getWorkspace()
        .recorder.createEvent(ids.createUuid(), buildEventPayload(), {
          firstActionText: 'Evacuated',
        })
        .then(() => (isSaved = true));
      await flushPromises();
      device.controls.onStorageAccess = undefined;
      await device.restartApp();
      expect(await device.listChanges()).toHaveLength(isSaved ? 2 : 0);
      expect(await device.listEvents()).toHaveLength(isSaved ? 1 : 0);
    }
  });

  test('a database from a newer app version is refused', async () => {
    const driver = createSqlDriver();
    onTestFinished(driver.closeAll);
    await (await driver.open('newer.db')).execute('PRAGMA user_version = 99', []);
    await expect(openDeviceDatabase(driver, 'newer.db')).rejects.toThrow('found 99');
  });

  test('no statement of a start, a save, a push or a pull scans the changes or the events', async () => {
    const { clock, colleague, device, log, server, executeSql, saveEvent } = await createFixture();
    const parametersBySql = new Map();
    device.controls.onStorageAccess = (sql, parameters) =>
      /^(SELECT|UPDATE|DELETE)/.test(sql) && parametersBySql.set(sql, parameters);
    await device.restartApp();
    server.injectFailure('/sync/push', dropConnection, 1);
    const eventId = await saveEvent({ address: null });
    await clock.advanceBy(5000);
    server.pushChanges(colleague, [buildUpdate(eventId, { severity: 5 })]);
    log.refuseChanges(() => true);
    await device.getWorkspace().sync.discardItem(await saveEvent());
    await device.getWorkspace().sync.retryItems();
    await device.listOutboxItems();

    const steps = [];
    for (const [sql, parameters] of [...parametersBySql]) {
      steps.push(
        ...(await executeSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)).map(
          row => `${row.detail}: ${sql}`,
        ),
      );
    }
    expect(steps.filter(step => /^SEARCH (TABLE )?changes/.test(step)).length).toBeGreaterThan(10);
    expect(steps.filter(step => /^SCAN (TABLE )?(changes|events)/.test(step))).toEqual([]);
  });
});

test.each([
  ['at start-up', ({ device }) => device.getSessions().close().then(device.restartApp)],
  [
    'while the app runs',
    ({ saveEvent }) => expect(saveEvent()).rejects.toMatchObject({ failure: 'corrupt' }),
  ],
])(
  'a file found corrupt %s is kept, and a new file downloads the events again',
  async (_name, readDamagedFile) => {
    const directory = mkdtempSync(join(tmpdir(), 'reliefmark-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const { device, saveEvent } = await createSyncFixture({
      sql: createModernSqlDriver({ directory }),
    });
    await saveEvent();
    const damagedPath = join(directory, readdirSync(directory)[0]);
    const damagedBytes = readFileSync(damagedPath).fill('x', 0, 100);
    writeFileSync(damagedPath, damagedBytes);

    await readDamagedFile({ device, saveEvent });
    await flushPromises();
    await device.getSessions().reopenStorage({ useNewFile: false });
    expect(device.getSessionState()).toMatchObject({ phase: 'storage_failed', failure: 'corrupt' });

    await device.getSessions().reopenStorage({ useNewFile: true });
    await flushPromises();
    await device.restartApp();
    expect(await device.listEvents()).toHaveLength(1);
    expect(readFileSync(damagedPath).equals(damagedBytes)).toBe(true);
  },
);
