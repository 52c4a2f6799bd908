import { createConnection } from 'mysql2/promise';
import { afterAll, describe, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import * as release from '../fixtures/release-1.0.0/records';
import { buildUpdate } from '../support/changeBuilders';
import { createTestDatabase, startTestServer } from '../support/testServer';

const { dumpedAt, environment, tokens, signInCode, usedAssertion, unusedAssertion } = JSON.parse(
  release.readFixture('serverCredentials.json'),
);

/** Loads the dump and starts a server on it, with the clock stopped at the time of the dump. */
async function startServerOnDump() {
  const databaseUrl = await createTestDatabase();
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  await connection.query(release.readFixture('server.sql'));
  await connection.end();
  const server = await startTestServer({
    environment: { ...environment, DATABASE_URL: databaseUrl },
    getTime: () => Date.parse(dumpedAt),
  });
  afterAll(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  return {
    getData: async (path: string, token = tokens.admin) =>
      (await server.sendRequest('GET', path, { token })).data,
    postBody: (path: string, body: object, token?: string) =>
      server.sendRequest('POST', path, { body, token }),
  };
}

const { getData, postBody } = await startServerOnDump();
const pushTarget = await startServerOnDump();

describe('a server database written by release 1.0.0', () => {
  test('has its bodies in every status', async () => {
    const { bodies } = await getData('/admin/bodies', tokens.platformAdmin);
    expect(bodies).toMatchObject([
      { name: 'Municipio Peñarol', type: 'municipality', status: 'pending', reviewedAt: null },
      { name: 'Ayuda Rápida', status: 'rejected', rejectReason: 'Falta la acreditación 📄' },
      { name: 'Bombeiros São João', status: 'suspended', country: 'BR', region: 'São Paulo' },
      {
        id: release.BODY_ID,
        name: 'Protección Civil Ñandú',
        status: 'approved',
        contactEmail: 'admin@nandu.example',
        allowedDomains: ['nandu.example'],
        regionBounds: [-56.4, -34.95, -56, -34.7],
        justification: 'Respuesta a inundación 🌊',
        reviewedAt: '2027-03-01T10:00:00.000Z',
      },
    ]);
    const response = await postBody('/auth/start', { email: 'admin@municipio.example' });
    expect(response.code).toBe('body_not_approved');
  });

  test('has its users', async () => {
    const { users } = await getData('/users');
    expect(users).toMatchObject(release.MEMBERS);
    expect(users).toMatchObject(
      ['admin', 'lancha', 'camion', 'grua'].map(name => ({ email: `${name}@nandu.example` })),
    );
  });

  test('has its merged events, actions and deleted events', async () => {
    expect((await getData('/events')).events).toMatchObject([
      release.EDITED_EVENT,
      release.CLOSED_EVENT,
    ]);
    expect((await getData(`/events/${release.EDITED_EVENT.id}`)).actions).toMatchObject([
      release.ACTION,
    ]);
    expect((await getData(`/events/${release.DELETED_EVENT.id}`)).event).toMatchObject(
      release.DELETED_EVENT,
    );
  });

  test('has its change log', async () => {
    expect(await getData('/sync/pull')).toMatchObject({
      changes: release.listExpectedChanges([1, 2, 3, 4, 5, 6, 7, 8, 11]),
      cursor: { since: '2027-03-01T10:00:20.000Z' },
      hasMore: false,
      membershipVersion: 12,
    });
  });

  test('accepts the cursor that a phone stored', async () => {
    const cursor = JSON.parse(release.readFixture('device.sql').match(/'cursor','(.*)'/)![1]!);
    const { changes } = await getData(`/sync/pull?${new URLSearchParams(cursor)}`);
    expect(changes).toMatchObject(release.listExpectedChanges([11]));
  });

  test('ignores a repeated change and merges a new one', async () => {
    const update = buildUpdate(release.EDITED_EVENT.id, { homelessCount: 20 }, dumpedAt);
    const items = [...release.listExpectedChanges([11]), update];
    const { data } = await pushTarget.postBody('/sync/push', { items }, tokens.responder);
    expect(data.results).toEqual([{ ok: true }, { ok: true }]);
    const { event } = await pushTarget.getData(`/events/${update.entityId}`);
    expect(event).toMatchObject({ ...release.EDITED_EVENT, homelessCount: 20, version: 5 });
  });

  test('keeps a revoked session revoked', async () => {
    expect((await postBody('/auth/refresh', {}, tokens.responder)).status).toBe(200);
    expect((await postBody('/auth/refresh', {}, tokens.revoked)).code).toBe('unauthenticated');
  });

  test('accepts its unused sign-in code', async () => {
    const email = 'camion@nandu.example';
    const { data } = await postBody('/auth/code/verify', { email, code: signInCode });
    expect(data.user).toMatchObject(release.MEMBERS[2]);
  });

  test('accepts its passkey, except with a used challenge', async () => {
    const verifyAssertion = (credential: object) =>
      postBody('/auth/passkey/verify', { email: 'lancha@nandu.example', credential });
    expect((await getData('/auth/passkeys', tokens.responder)).passkeys).toMatchObject([
      { createdAt: '2027-03-01T10:00:07.000Z', lastUsedAt: '2027-03-01T10:00:08.000Z' },
    ]);
    expect((await verifyAssertion(usedAssertion)).code).toBe('invalid_passkey');
    expect((await verifyAssertion(unusedAssertion)).data.user).toMatchObject(release.MEMBERS[1]);
  });

  test.each([
    ['lat=-34.85&lng=-56.2', { street: 'Calle del Ñandú', houseNumber: '12 bis' }],
    ['lat=-34.85&lng=-56.201', { houseNumber: '48', locality: 'Villa Ejemplo' }],
    ['lat=-34.86&lng=-56.21', { street: 'Camino del Jacarandá', precision: 'street' }],
  ])('has the gazetteer feature at %s', async (query, expected) => {
    expect((await getData(`/geo/reverse?${query}`)).address).toMatchObject({
      ...expected,
      distanceM: 0,
    });
  });
});
