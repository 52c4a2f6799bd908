import { once } from 'node:events';
import { connect } from 'node:net';
import type { Change } from '@reliefmark/domain';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer, startServerProcess } from '../support/serverProcess';
import { blockPushes, queryDatabase, WAIT_OPTIONS } from './support/databaseTools';
import { runConcurrently } from './support/serverFixture';
import { buildBatch, createSyncClient, listIds } from './support/syncClient';

const WRITER_COUNT = 8;

await buildServer();
const server = await startServerProcess({ entry: 'bundle' });
afterAll(() => server.stop());
const { databaseUrl } = server;

async function startSecondProcess(environment = {}) {
  const second = await startServerProcess({
    entry: 'bundle',
    environment: { DATABASE_URL: databaseUrl, ...environment },
  });
  onTestFinished(async () => void (await second.stop()));
  return second;
}

async function countRows(table: string, bodyId: string) {
  return (await queryDatabase(databaseUrl, 'SELECT id FROM ?? WHERE body_id = ?', [table, bodyId]))
    .length;
}

test('the built server accredits a body and signs its members in over SMTP', async () => {
  const { body, responders } = await server.createTeam();
  expect(responders).toMatchObject([
    { user: { role: 'responder', bodyId: body.id }, isFirstSignIn: true },
  ]);
  expect((await server.signIn(responders[0]!.user.email)).isFirstSignIn).toBe(false);
  expect((await server.sendRequest('GET', '/dev/mail')).code).toBe('not_found');
  expect(new Set(server.outputLines.map(line => JSON.parse(line).msg))).toEqual(
    new Set(['listening', 'request']),
  );
});

test.each([
  ['JWT_SECRET', ''],
  ['DATA_ENCRYPTION_KEY', Buffer.alloc(32, 'wrong').toString('base64')],
])('a wrong %s ends the process with one line that names it', async (name, value) => {
  await expect(startSecondProcess({ [name]: value })).rejects.toMatchObject({
    exitCode: 1,
    message: expect.stringMatching(new RegExp(`^.*${name}.*$`)),
  });
});

test('a paging reader misses no row of 8 writers on two processes', async () => {
  const processes = [server, await startSecondProcess()];
  const { admin, responders } = await server.createTeam(WRITER_COUNT);
  const pushed: Change[] = [];
  let isLogComplete = false;
  const readers = processes.map((instance, index) =>
    createSyncClient(instance, admin).pullLog(index ? 17 : 2000, () => isLogComplete),
  );

  await runConcurrently(WRITER_COUNT, async index => {
    const client = createSyncClient(processes[index % 2]!, responders[index]!);
    for (let round = 0; round < 15; round += 1) {
      const items = buildBatch(1 + ((index + round) % 9));
      expect((await client.pushItems(items)).status).toBe(200);
      pushed.push(...items);
    }
  }).finally(() => (isLogComplete = true));

  for (const changes of await Promise.all(readers)) {
    expect(listIds(changes).sort()).toEqual(listIds(pushed).sort());
    const stamps = changes.map(change => change.serverUpdatedAt);
    expect(stamps).toEqual([...new Set(stamps)].sort());
  }
});

test('SIGKILL in mid-push loses and doubles nothing', async () => {
  const killed = await startSecondProcess();
  const { admin, body, responders } = await server.createTeam(WRITER_COUNT);
  const [acknowledged, interrupted] = [0, 1].map(() => responders.map(() => buildBatch(10))) as [
    Change[][],
    Change[][],
  ];
  const pushBatches = (instance: typeof server, batches: Change[][]) =>
    responders.map((responder, index) =>
      createSyncClient(instance, responder).pushItems(batches[index]!),
    );
  const pullIds = async () => listIds(await createSyncClient(server, admin).pullLog()).sort();

  await Promise.all(pushBatches(killed, acknowledged));
  const blocker = await blockPushes(databaseUrl);
  const outcomes = Promise.allSettled(pushBatches(killed, interrupted));
  await blocker.waitForBlockedPush();
  await killed.stop('SIGKILL');
  await blocker.release();
  expect(await outcomes).toMatchObject(Array(WRITER_COUNT).fill({ status: 'rejected' }));
  expect(await pullIds()).toEqual(listIds(acknowledged.flat()).sort());

  const resent = await Promise.all(
    [acknowledged, interrupted, interrupted].flatMap(batches => pushBatches(server, batches)),
  );
  expect(resent.flatMap(({ data }) => data.results).filter(result => !result.ok)).toEqual([]);
  expect(await pullIds()).toEqual(listIds([...acknowledged, ...interrupted].flat()).sort());
  expect([await countRows('events', body.id), await countRows('action_entries', body.id)]).toEqual([
    160, 160,
  ]);
});

test('SIGTERM closes idle connections, finishes requests and mail in flight, and exits with 0', async () => {
  const stopped = await startSecondProcess();
  const { admin, body } = await server.createTeam(0);
  const idleSocket = connect(stopped.port, '127.0.0.1');
  let isSmtpStalled = true;
  stopped.inbox.setAcceptHook(() => vi.waitUntil(() => !isSmtpStalled, WAIT_OPTIONS));
  const invitation = { email: `unit7@${body.allowedDomains[0]}`, role: 'responder' };
  await stopped.sendRequest('POST', '/users/invite', { token: admin.token, body: invitation });

  const blocker = await blockPushes(databaseUrl);
  const push = createSyncClient(stopped, admin).pushItems(buildBatch(3));
  await blocker.waitForBlockedPush();
  const exitCode = stopped.stop('SIGTERM');
  await once(idleSocket, 'close');
  await expect(once(connect(stopped.port, '127.0.0.1'), 'connect')).rejects.toThrow('ECONNREFUSED');

  await blocker.release();
  expect((await push).status).toBe(200);
  isSmtpStalled = false;
  expect(await exitCode).toBe(0);
  expect(await countRows('changes', body.id)).toBe(6);
  expect(stopped.inbox.unreadMessages).toMatchObject([{ recipients: [invitation.email] }]);
});
