import { describe, expect, onTestFinished, test } from 'vitest';
import { PLATFORM_ADMIN_EMAIL } from '../../dev/testLogins';
import { createLogger } from '../../src/server/logger';
import { buildAction, buildCreate, buildUpdate } from '../support/changeBuilders';
import { buildAccreditationRequest } from '../support/testServer';
import { dumpDatabase } from './support/databaseTools';
import { startServerFixture } from './support/serverFixture';
import { buildBatch, createSyncClient } from './support/syncClient';

const logLines: string[] = [];
const server = await startServerFixture({
  logger: createLogger({ write: line => void logLines.push(line) }, 'trace'),
});

const DOMAIN = 'confidential-domain.example';
const CLIENT_ADDRESS = '198.51.100.77';
const POINT = { lat: -34.8765432, lng: -56.1234567 };

/** Uses the API with marked values, in successful and failing requests. Returns those values. */
async function sendSensitiveRequests() {
  const team = await server.createTeam({
    name: 'confidential name',
    region: 'confidential region',
    justification: 'confidential justification',
    allowedDomains: [DOMAIN],
  });
  const { token, user } = team.admin;
  const { email } = user;
  const headers = { 'X-Forwarded-For': CLIENT_ADDRESS };
  async function expectStatus(
    expectedStatus: number,
    method: string,
    path: string,
    body?: unknown,
  ) {
    expect((await server.sendRequest(method, path, { token, body, headers })).status).toBe(
      expectedStatus,
    );
  }

  const { id } = await server.services.accreditation.submitRequest(
    buildAccreditationRequest(),
    'en',
  );
  await server.services.accreditation.applyDecision(id, 'reject', 'confidential reason');

  await expectStatus(200, 'POST', '/auth/start', { email });
  const code = server.getSignInCode(email);
  await expectStatus(404, 'POST', '/auth/code/verify', { email: `nobody@${DOMAIN}`, code });
  await expectStatus(200, 'PATCH', '/users/me', { displayName: 'confidential call sign' });
  await expectStatus(400, 'PATCH', '/users/me', 'confidential malformed body');
  await expectStatus(200, 'GET', `/geo/reverse?lat=${POINT.lat}&lng=${POINT.lng}`);
  await expectStatus(404, 'GET', `/events/${email}`);
  await expectStatus(404, 'GET', `/${email}?code=${code}`);

  const create = buildCreate({
    ...POINT,
    type: 'other',
    typeOther: 'confidential type',
    address: 'confidential address',
    notes: 'confidential notes',
  });
  const geocodedAddress = { ...POINT, text: 'confidential street', precision: 'street' } as const;
  const items = [
    create,
    buildUpdate(create.id, { geocodedAddress }),
    buildAction(create.id, 'confidential action'),
  ];
  await expectStatus(200, 'POST', '/sync/push', { items });
  expect(await server.listEvents(team.body.id)).toMatchObject([{ ...POINT, version: 3 }]);

  await server.queryDatabase('RENAME TABLE action_entries TO confidential_table');
  await expectStatus(500, 'POST', '/sync/push', {
    items: [buildAction(create.id, 'confidential action')],
  });
  await server.queryDatabase('RENAME TABLE confidential_table TO action_entries');

  const { sendMail } = server.mailer;
  server.mailer.sendMail = ({ to, text }) =>
    Promise.reject(
      Object.assign(new Error(`550 refused\n    at ${to} ${text}`), { rejected: [to] }),
    );
  await expectStatus(503, 'POST', '/auth/start', { email });
  await expectStatus(201, 'POST', '/users/invite', { email: `unit7@${DOMAIN}`, role: 'responder' });
  server.mailer.sendMail = sendMail;

  const coordinates = Object.values(POINT).map(degrees => String(degrees).slice(1, 8));
  return [
    'confidential',
    ...coordinates,
    CLIENT_ADDRESS,
    PLATFORM_ADMIN_EMAIL,
    token,
    new RegExp(`\\b${code}\\b`),
  ];
}

const sensitiveValues = await sendSensitiveRequests();

test('no log line holds a code, token, email, coordinate or text', () => {
  const entries = logLines.map(line => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: '/events/:id', status: 404 }));
  expect(entries.filter(entry => entry.error)).toMatchObject([
    { msg: 'request failed', error: { cause: { code: 'ER_NO_SUCH_TABLE' } } },
    { msg: 'sign-in code delivery failed' },
    { msg: 'request failed' },
    { msg: 'mail delivery failed' },
  ]);
  for (const value of sensitiveValues) expect(logLines.join('')).not.toMatch(value);
});

test('a database dump holds no code, token, email, name, address, coordinate or text', async () => {
  const dump = await dumpDatabase(server.databaseUrl);
  expect(dump.sign_in_codes).toHaveLength(1);
  expect(dump.changes).toHaveLength(3);
  const dumpText = Object.values(dump).flat().flatMap(Object.values).join('\n');
  for (const value of sensitiveValues) expect(dumpText).not.toMatch(value);
});

test('equal values never encrypt to the same ciphertext', () => {
  const { cipher } = server.services.context.storage;
  const ciphertexts = Array.from({ length: 3000 }, () =>
    cipher.encryptJson('row', 1).toString('hex'),
  );
  expect(new Set(ciphertexts).size).toBe(3000);
});

test("an event with a damaged row does not block other events' items", async () => {
  const { responder } = await server.createTeam();
  const [damaged, intact] = [buildCreate(), buildCreate()];
  await server.pushChanges(responder, [damaged, intact]);
  await server.queryDatabase("UPDATE changes SET encrypted_content = '' WHERE id = ?", [
    damaged.id,
  ]);
  const items = [damaged, intact].map(({ id }) => buildUpdate(id, { severity: 5 }));
  const { data } = await createSyncClient(server, responder).pushItems(items);
  expect(data.results).toMatchObject([{ ok: false }, { ok: true }]);
});

describe('a ciphertext copied to another row is not served', () => {
  test.each([
    ['changes', 'encrypted_content', 'event', '/sync/pull'],
    ['events', 'encrypted_content', 'event', '/events'],
    ['action_entries', 'encrypted_content', 'action', '/events/:id'],
    ['users', 'encrypted_profile', 'user', '/users'],
    ['bodies', 'encrypted_profile', 'body', '/users'],
  ] as const)('in %s', async (table, column, record, path) => {
    const { admin, responder, body } = await server.createTeam();
    const [event, action] = buildBatch(1);
    await server.pushChanges(admin, [event!, action!]);
    const { id } = { event, action, user: responder.user, body }[record]!;
    const readRecord = () =>
      server.sendRequest('GET', path.replace(':id', event!.id), { token: admin.token });
    expect((await readRecord()).status).toBe(200);

    onTestFinished(
      async () => void (await server.queryDatabase('DELETE FROM ?? WHERE id = ?', [table, id])),
    );
    const [otherRow] = await server.queryDatabase('SELECT * FROM ?? WHERE id <> ? LIMIT 1', [
      table,
      id,
    ]);
    await server.queryDatabase('UPDATE ?? SET ?? = ? WHERE id = ?', [
      table,
      column,
      otherRow![column],
      id,
    ]);
    expect((await readRecord()).code).toBe('internal_error');
    expect(logLines.join('')).toContain(`"rowIdentity":"${table}/`);
  });
});
