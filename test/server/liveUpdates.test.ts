import { on, once } from 'node:events';
import { LIVE_CLOSE_UNAUTHORIZED } from '@reliefmark/domain';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import type { TestServer, TestTeam } from '../support/testServer';
import { dumpDatabase, restoreDatabase } from './support/databaseTools';
import { DAY_MS, startServerFixture } from './support/serverFixture';
import { buildBatch, createSyncClient } from './support/syncClient';

const SYNC_REQUIRED = { type: 'sync_required' };

const server = await startServerFixture();
const otherInstance = await server.startInstance();

let team: TestTeam;

beforeEach(async () => {
  team = await server.createTeam();
});

async function openSocket(instance: TestServer, firstMessage: string) {
  const socket = new WebSocket(`ws://127.0.0.1:${instance.port}/sync/live`);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(firstMessage);
  return {
    socket,
    closeCode,
    readMessage: async () => JSON.parse((await messages.next()).value[0]),
  };
}

async function subscribeMember(instance: TestServer, { token } = team.responder) {
  const connection = await openSocket(instance, JSON.stringify({ token }));
  expect(await connection.readMessage()).toEqual({ type: 'ready' });
  return connection;
}

describe.each([
  ['the same instance', server],
  ['another instance', otherInstance],
])('a socket on %s', (_name, instance) => {
  test('is told of each push and membership change', async () => {
    const { readMessage } = await subscribeMember(instance);
    await server.pushChanges(team.colleague, buildBatch(1));
    expect(await readMessage()).toEqual(SYNC_REQUIRED);
    await server.services.team.updateProfile(team.colleague, { displayName: 'Rescue 5' });
    expect(await readMessage()).toEqual(SYNC_REQUIRED);
  });

  test.each([
    ['sign-out', () => server.services.sessions.endSession(team.responder)],
    [
      'deactivation',
      () =>
        server.services.team.updateMember(team.admin, team.responder.user.id, { active: false }),
    ],
    ['suspension', () => server.services.accreditation.applyDecision(team.body.id, 'suspend')],
  ])('is closed on %s, and cannot reconnect', async (_cause, endAccess) => {
    const { closeCode } = await subscribeMember(instance);
    await endAccess();
    expect(await closeCode).toBe(LIVE_CLOSE_UNAUTHORIZED);
    const reconnection = await openSocket(
      instance,
      JSON.stringify({ token: team.responder.token }),
    );
    expect(await reconnection.closeCode).toBe(LIVE_CLOSE_UNAUTHORIZED);
  });

  test('is told of a restore, and of a push to the shorter log', async () => {
    const backup = await dumpDatabase(server.databaseUrl);
    await server.pushChanges(team.colleague, buildBatch(5));
    const { readMessage } = await subscribeMember(instance);
    await restoreDatabase(server.databaseUrl, backup);
    expect(await readMessage()).toEqual(SYNC_REQUIRED);
    await server.pushChanges(team.colleague, buildBatch(1));
    expect(await readMessage()).toEqual(SYNC_REQUIRED);
  });
});

test("a socket is not told of another body's push", async () => {
  const outsider = await subscribeMember(server, (await server.createTeam()).responder);
  const member = await subscribeMember(server);
  await createSyncClient(server, team.colleague).pushItems(buildBatch(1), null);
  expect(await member.readMessage()).toEqual(SYNC_REQUIRED);
  outsider.socket.send(JSON.stringify({ type: 'ping' }));
  expect(await outsider.readMessage()).toEqual({ type: 'pong' });
});

test('a socket is closed when its token expires', async () => {
  const { closeCode } = await subscribeMember(server);
  server.advanceClock(30 * DAY_MS);
  expect(await closeCode).toBe(LIVE_CLOSE_UNAUTHORIZED);
});

test("a first message without a member's token closes the socket", async () => {
  const { token } = await server.signInPlatformAdmin();
  for (const message of ['', 'null', '{', '{"token":{"toString":1}}', JSON.stringify({ token })]) {
    expect(await (await openSocket(server, message)).closeCode).toBe(LIVE_CLOSE_UNAUTHORIZED);
  }
  const messageTooBigCode = 1009;
  expect(await (await openSocket(server, 'x'.repeat(5000))).closeCode).toBe(messageTooBigCode);
});
