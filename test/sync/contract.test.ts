import { MAX_PUSH_ITEMS, type Session } from '@reliefmark/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createSystemClock } from '../../src/mobile/platform/system';
import { createApiClient } from '../../src/mobile/services/apiClient';
import { createMemoryServer } from '../fakes/memoryServer';
import { createTestDevice } from '../fakes/testDevice';
import { buildAction, buildCreate, buildDelete, buildUpdate } from '../support/changeBuilders';
import { createGzipTransport } from '../support/gzipTransport';
import { startTestServer } from '../support/testServer';
import { buildLog } from './syncFixture';

const clock = createSystemClock();
const OK = { ok: true };

async function startMemoryBackend() {
  const server = createMemoryServer(clock);
  const { issueToken, getSignInCode, setSuspended } = server.accounts;
  return {
    connection: { http: server, serverUrl: 'https://reliefmark.test' },
    getSignInCode,
    async createTeam() {
      const { admin, responder, colleague } = server.createTeam();
      return {
        admin: issueToken(admin),
        responder: issueToken(responder),
        colleague: issueToken(colleague),
      };
    },
    suspendBody: async (bodyId: string) => setSuspended(bodyId, true),
    stop: async () => {},
  };
}

async function startRealBackend() {
  const server = await startTestServer();
  const { token } = await server.signInPlatformAdmin();
  return {
    ...server,
    connection: { http: createGzipTransport(), serverUrl: server.url },
    suspendBody: (bodyId: string) =>
      server.sendRequest('POST', `/admin/bodies/${bodyId}/suspend`, { token }),
  };
}

describe.each([
  ['the in-memory server', startMemoryBackend],
  ['the real server', startRealBackend],
])('sync contract of %s', (_name, startBackend) => {
  let backend: Awaited<ReturnType<typeof startBackend>>;
  let admin: Session, responder: Session, colleague: Session;

  const createClient = (session?: Session) =>
    createApiClient({
      ...backend.connection,
      clock,
      getHeaders: () => ({ Authorization: `Bearer ${session?.token}` }),
    });
  const pushItems = (session: Session, items: unknown[], cursor?: unknown) =>
    createClient(session).sendRequest('POST', '/sync/push', { body: { items, cursor } });
  const pullPage = (session?: Session, query = {}) =>
    createClient(session).sendRequest('GET', '/sync/pull', { query });
  const listIds = changes => changes.map(change => change.id);
  const listCodes = ({ results }) => results.map(result => result.code ?? 'ok');

  beforeAll(async () => void (backend = await startBackend()));
  afterAll(() => backend.stop());
  beforeEach(async () => void ({ admin, responder, colleague } = await backend.createTeam()));

  test('a mailed code signs in once', async () => {
    const { email } = responder.user;
    const verifyCode = code =>
      createClient().sendRequest('POST', '/auth/code/verify', { body: { email, code } });
    await createClient().sendRequest('POST', '/auth/start', { body: { email } });
    const code = backend.getSignInCode(email);
    const session = await verifyCode(code);
    expect(await pullPage(session)).toMatchObject({ changes: [], cursor: null, hasMore: false });
    await expect(verifyCode(code)).rejects.toMatchObject({ status: 401, code: 'invalid_code' });
  });

  test('a missing or revoked token gets 401, and a suspended body 403', async () => {
    await createClient(colleague).sendRequest('POST', '/auth/sign-out');
    for (const session of [undefined, colleague]) {
      await expect(pullPage(session)).rejects.toMatchObject({
        status: 401,
        code: 'unauthenticated',
      });
    }
    await backend.suspendBody(responder.body.id);
    await expect(pushItems(responder, [buildCreate()])).rejects.toMatchObject({
      status: 403,
      code: 'body_suspended',
    });
  });

  test('a pulled change is the pushed one, with the author of the session', async () => {
    const create = buildCreate({ notes: 'São João 🌊' });
    await pushItems(responder, [{ ...create, authorId: admin.user.id }]);
    expect((await pullPage(colleague)).changes).toEqual([
      { ...create, authorId: responder.user.id, serverUpdatedAt: expect.any(String) },
    ]);
  });

  test('a batch that is resent twice, concurrently, is stored once and always acknowledged', async () => {
    const items = buildLog(1, 1);
    const responses = [
      await pushItems(responder, items),
      ...(await Promise.all([pushItems(responder, items), pushItems(responder, items)])),
    ];
    expect(responses.flatMap(response => response.results)).toEqual(Array(6).fill(OK));
    expect(listIds((await pullPage(colleague)).changes)).toEqual(listIds(items));
  });

  test('a stored id is acknowledged before validation', async () => {
    const create = buildCreate();
    expect(listCodes(await pushItems(responder, [create, { id: create.id }]))).toEqual([
      'ok',
      'ok',
    ]);
  });

  test('each item is judged alone, in order', async () => {
    const [existing, later] = buildLog(2);
    await pushItems(colleague, [existing]);
    const restricted = [buildUpdate(existing.id, { status: 'open' }), buildDelete(existing.id)];
    const response = await pushItems(responder, [
      buildCreate({ severity: 6 }),
      buildCreate({}, '2300-01-01T00:00:00.000Z'),
      buildAction(later.id, 'Before its event'),
      ...restricted,
      later,
      buildDelete(later.id),
      buildAction(later.id, 'On a deleted event'),
    ]);
    expect(listCodes(response)).toEqual([
      'invalid_request',
      'invalid_request',
      'event_not_found',
      'forbidden',
      'forbidden',
      'ok',
      'ok',
      'ok',
    ]);
    expect(listCodes(await pushItems(admin, restricted))).toEqual(['ok', 'ok']);
  });

  test('a batch over the item limit gets 413 and stores nothing', async () => {
    await expect(pushItems(responder, buildLog(MAX_PUSH_ITEMS + 1))).rejects.toMatchObject({
      status: 413,
    });
    expect((await pullPage(responder)).changes).toEqual([]);
  });

  test('a push that commits between the pages of a pull reaches the reader', async () => {
    const items = buildLog(5);
    await pushItems(responder, items.slice(0, 3));
    const first = await pullPage(colleague, { limit: 2 });
    expect(first).toMatchObject({ hasMore: true, remainingCount: 1 });
    await pushItems(responder, items.slice(3));
    const second = await pullPage(colleague, { ...first.cursor, limit: 3 });
    expect(second).toMatchObject({ hasMore: false, remainingCount: 0 });
    expect(listIds([...first.changes, ...second.changes])).toEqual(listIds(items));
    expect(await pullPage(colleague, second.cursor)).toMatchObject({
      changes: [],
      cursor: second.cursor,
    });
  });

  test('a cursor that names no row gets 409 from a pull and no receipt from a push', async () => {
    const { cursor } = (await pushItems(responder, [buildCreate()], null)).receipt;
    for (const unknown of [
      { ...cursor, checkpoint: '0000' },
      { ...cursor, since: '2100-01-01T00:00:00.000Z' },
    ]) {
      await expect(pullPage(responder, unknown)).rejects.toMatchObject({
        status: 409,
        code: 'checkpoint_unknown',
      });
      expect((await pushItems(responder, [], unknown)).receipt).toBeUndefined();
    }
  });

  test("a batch's stamps are consecutive milliseconds that end at the receipt's cursor", async () => {
    const { receipt } = await pushItems(responder, buildLog(3), null);
    const { changes } = await pullPage(responder);
    const lastStampMs = Date.parse(receipt.cursor.since);
    expect(changes.map(change => Date.parse(change.serverUpdatedAt) - lastStampMs)).toEqual([
      -2, -1, 0,
    ]);
  });

  test('a receipt equals the pull that it replaces, and is given only at the log head', async () => {
    const [first, second, third] = buildLog(3);
    const { cursor } = (await pushItems(responder, [first], null)).receipt;
    const { receipt } = await pushItems(responder, [first, {}, second], cursor);
    const page = await pullPage(responder, cursor);
    expect(receipt).toEqual({
      appended: [false, false, true],
      cursor: page.cursor,
      membershipVersion: page.membershipVersion,
    });
    for (const staleCursor of [cursor, null, undefined]) {
      expect((await pushItems(responder, [third], staleCursor)).receipt).toBeUndefined();
    }
  });

  test("another body can neither read nor change a body's events", async () => {
    const create = buildCreate();
    await pushItems(responder, [create]);
    const outsider = (await backend.createTeam()).admin;
    expect(listCodes(await pushItems(outsider, [buildDelete(create.id)]))).toEqual([
      'event_not_found',
    ]);
    expect((await pullPage(outsider)).changes).toEqual([]);
  });

  test('two devices converge on compressed batches and concurrent offline edits', async () => {
    const devices = [createTestDevice(backend.connection), createTestDevice(backend.connection)];
    onTestFinished(() => devices.forEach(device => device.releaseResources()));
    const setConnectionType = type =>
      devices.forEach(device => device.network.setConnectionType(type));
    async function syncDevices() {
      setConnectionType('wifi');
      for (const device of [...devices, ...devices]) await device.runCycle();
      setConnectionType('none');
    }
    setConnectionType('none');
    await devices[0].beginSession(responder);
    await devices[1].beginSession(colleague);
    const [first, second] = devices.map(device => device.getWorkspace().recorder);
    const creates = buildLog(20);
    for (const { id, payload } of creates) await first.createEvent(id, payload);
    await syncDevices();
    await first.updateEvent(creates[0].id, { severity: 5 });
    await second.updateEvent(creates[0].id, { notes: 'Água subindo 🌊' });
    await syncDevices();

    const events = await devices[0].listEvents();
    expect(events).toHaveLength(20);
    expect(events).toContainEqual(
      expect.objectContaining({ severity: 5, notes: 'Água subindo 🌊', syncState: 'synced' }),
    );
    expect(await devices[1].listEvents()).toEqual(events);
  });
});
