import { NativeModules } from 'react-native';
import { openDeviceDatabase } from '../../database/deviceDatabase';
import { createSqliteStorageDriver } from './sqlDriver';

const driver = createSqliteStorageDriver();

async function openWithTable(fileName) {
  const connection = await driver.open(fileName);
  await connection.execute('CREATE TABLE sample (note TEXT UNIQUE, lat REAL)', []);
  return connection;
}

test('returns the values that it stored', async () => {
  const connection = await openWithTable('values.db');
  await connection.execute('INSERT INTO sample VALUES (?, ?), (?, ?)', [
    'Água 🌊',
    -34.851031234567,
    '',
    null,
  ]);

  expect(await connection.execute('SELECT * FROM sample', [])).toEqual([
    { note: 'Água 🌊', lat: -34.851031234567 },
    { note: '', lat: null },
  ]);
  await connection.close();
  expect(NativeModules.SQLite.close).toHaveBeenCalledTimes(1);
});

test("rejects with SQLite's message and stays usable", async () => {
  const connection = await openWithTable('constraint.db');

  await expect(
    connection.execute("INSERT INTO sample (note) VALUES ('a'), ('a')", []),
  ).rejects.toThrow('UNIQUE constraint failed');
  expect(await connection.execute('SELECT * FROM sample', [])).toEqual([]);
});

test('rejects and stays usable when the native module fails a whole batch', async () => {
  const connection = await openWithTable('batch.db');
  NativeModules.SQLite.backgroundExecuteSqlBatch.mockImplementationOnce(
    (_batch, _onSuccess, onError) => onError("couldn't add to queue"),
  );

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow("couldn't add to queue");
  expect(await connection.execute('SELECT 1 AS one', [])).toEqual([{ one: 1 }]);
});

test('rejects when the connection fails every statement', async () => {
  const connection = await openWithTable('unreadable.db');
  NativeModules.SQLite.backgroundExecuteSqlBatch.mockImplementationOnce(({ executes }, onSuccess) =>
    onSuccess(executes.map(() => ({ type: 'error', result: { message: 'disk I/O error' } }))),
  );

  await expect(connection.execute('SELECT * FROM sample', [])).rejects.toThrow('disk I/O error');
});

test('rolls back a transaction that an earlier JavaScript context left open', async () => {
  const abandoned = await openWithTable('reload.db');
  await abandoned.execute('BEGIN', []);
  await abandoned.execute("INSERT INTO sample (note) VALUES ('partial')", []);

  const connection = await driver.open('reload.db');
  expect(await connection.execute('SELECT * FROM sample', [])).toEqual([]);
});

test('a failed write of the device database stores nothing', async () => {
  const database = await openDeviceDatabase(driver, 'device.db');
  await database.write(({ execute }) => execute('CREATE TABLE sample (note TEXT NOT NULL)'));

  const write = database.write(async ({ execute }) => {
    await execute("INSERT INTO sample VALUES ('first')");
    await execute('INSERT INTO sample VALUES (NULL)');
  });

  await expect(write).rejects.toThrow('NOT NULL constraint failed');
  expect(await database.read(({ execute }) => execute('SELECT * FROM sample'))).toEqual([]);
});

test('a file that cannot be opened is classified by the native reason', async () => {
  NativeModules.SQLite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError('Unable to open database: file is not a database'),
  );

  await expect(openDeviceDatabase(driver, 'corrupt.db')).rejects.toMatchObject({
    failure: 'corrupt',
  });
});
