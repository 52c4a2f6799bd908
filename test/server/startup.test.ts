import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import journal from '../../src/server/migrations/meta/_journal.json';
import { buildCreate } from '../support/changeBuilders';
import { createTestDatabase, startTestServer } from '../support/testServer';
import { dumpDatabase } from './support/databaseTools';
import { countOutcomes, runConcurrently } from './support/serverFixture';

async function createDatabase() {
  const databaseUrl = await createTestDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function startInstance(databaseUrl: string, environment = {}) {
  const server = await startTestServer({
    environment: { DATABASE_URL: databaseUrl, ...environment },
  });
  onTestFinished(server.stop);
  return server;
}

test('instances that start together on an empty database migrate it once and share its keys', async () => {
  const databaseUrl = await createDatabase();
  const instances = await runConcurrently(3, () => startInstance(databaseUrl));
  const dump = await dumpDatabase(databaseUrl);
  expect(dump.__drizzle_migrations).toHaveLength(journal.entries.length);
  expect(dump.users).toHaveLength(1);

  const { token } = (await instances[0]!.createTeam()).admin;
  const responses = await Promise.all(
    instances.map(instance => instance.sendRequest('GET', '/users', { token })),
  );
  expect(countOutcomes(responses)).toEqual({ 200: 3 });
});

test('a wrong key stops start-up, and a rotation keeps the data and retires the previous key', async () => {
  const databaseUrl = await createDatabase();
  const [oldKey, newKey, unrelatedKey] = [0, 1, 2].map(() => randomBytes(32).toString('base64'));
  const startWithKeys = (key?: string, previousKey?: string) =>
    startInstance(databaseUrl, {
      DATA_ENCRYPTION_KEY: key,
      PREVIOUS_DATA_ENCRYPTION_KEY: previousKey,
    });
  const wrongKeyMessage =
    'DATA_ENCRYPTION_KEY is not the key that this database was encrypted with';

  const oldInstance = await startWithKeys(oldKey);
  const { admin, body } = await oldInstance.createTeam();
  await oldInstance.pushChanges(admin, [buildCreate()]);
  await expect(startWithKeys(newKey)).rejects.toThrow(wrongKeyMessage);
  await expect(startWithKeys(newKey, unrelatedKey)).rejects.toThrow(wrongKeyMessage);

  await startWithKeys(newKey, oldKey);
  await oldInstance.pushChanges(admin, [buildCreate()]);
  await expect(startWithKeys(oldKey)).rejects.toThrow(wrongKeyMessage);

  const newInstance = await startWithKeys(newKey);
  expect(await newInstance.listEvents(body.id)).toHaveLength(2);
  const { status } = await newInstance.sendRequest('POST', '/auth/start', {
    body: { email: admin.user.email },
  });
  expect(status).toBe(200);
});

test('a missing database and a port in use are reported by their variables', async () => {
  const databaseUrl = await createDatabase();
  await expect(startInstance(`${databaseUrl}_missing`)).rejects.toThrow(
    /DATABASE_URL.*ER_BAD_DB_ERROR/,
  );
  const { port } = await startInstance(databaseUrl);
  await expect(startInstance(databaseUrl, { PORT: String(port) })).rejects.toThrow(
    `PORT ${port} (EADDRINUSE)`,
  );
});
