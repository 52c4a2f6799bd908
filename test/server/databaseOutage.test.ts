import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import type { Change } from '@reliefmark/domain';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { dropDatabase } from '../../dev/server/databaseAdmin';
import { createTestDatabase, startTestServer } from '../support/testServer';
import { blockPushes, WAIT_OPTIONS } from './support/databaseTools';
import { createRouteContext, resolveRoute, ROUTES } from './support/routeTable';
import { countOutcomes, runConcurrently, startServerFixture } from './support/serverFixture';
import { buildBatch, createSyncClient, listIds } from './support/syncClient';

/** A loopback TCP proxy in front of the test database. */
async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 3306), noDelay: true };
  const sockets = new Set<Socket>();
  let isFrozen = false;
  const proxy = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    const responseFilter = new Transform({
      transform: (chunk, _encoding, callback) => callback(null, isFrozen ? undefined : chunk),
    });
    pipeline(socket, connect(target), responseFilter, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: url.href,
    /** Drops every connection and refuses new ones. */
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    /** While frozen, connections stay open and receive nothing. */
    setFrozen(value: boolean) {
      isFrozen = value;
    },
    restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}

const databaseUrl = await createTestDatabase();
const proxy = await startDatabaseProxy(databaseUrl);
afterAll(async () => {
  proxy.stop();
  await dropDatabase(databaseUrl);
});
const environment = { DATABASE_URL: proxy.databaseUrl };
const server = await startServerFixture({ environment });

test('every route that needs the database answers 503 without it', async () => {
  const context = await createRouteContext(server);
  const { admin } = context.team;
  const routes = Object.entries(ROUTES).filter(([route]) => !route.includes('/.well-known/'));
  const inputs = await Promise.all(
    routes.map(([, { buildInput }]) => buildInput?.(context, admin) ?? {}),
  );

  proxy.stop();
  const codes: Record<string, string> = {};
  for (const [index, [route]] of routes.entries()) {
    const input = inputs[index]!;
    codes[route] = (
      await server.sendRequest(...resolveRoute(route, input), {
        token: admin.token,
        body: input.body,
      })
    ).code;
  }
  await proxy.restart();
  expect(codes).toEqual(Object.fromEntries(routes.map(([route]) => [route, 'unavailable'])));
  expect((await server.sendRequest('GET', '/health')).data).toEqual({ status: 'ok' });
});

test('writers get 503 during outages, and every change is then stored once', async () => {
  const { responder, body } = await server.createTeam();
  const client = createSyncClient(server, responder);
  const statuses: number[] = [];
  const pushed: Change[] = [];
  let isWriting = true;
  const writers = runConcurrently(8, async () => {
    while (isWriting) {
      const items = buildBatch(3);
      await vi.waitUntil(async () => {
        const { status } = await client.pushItems(items);
        statuses.push(status);
        return status === 200;
      }, WAIT_OPTIONS);
      pushed.push(...items);
    }
  });

  async function waitForResponses(expectedStatus: number) {
    const startIndex = statuses.length;
    await vi.waitUntil(
      () => statuses.slice(startIndex).filter(status => status === expectedStatus).length >= 16,
      WAIT_OPTIONS,
    );
  }

  // The first outage starts inside a transaction; the others start at any moment.
  for (let outageIndex = 0; outageIndex < 4; outageIndex += 1) {
    const blocker = outageIndex === 0 ? await blockPushes(databaseUrl) : null;
    await blocker?.waitForBlockedPush();
    proxy.stop();
    await blocker?.release();
    await waitForResponses(503);
    await proxy.restart();
    await waitForResponses(200);
  }
  isWriting = false;
  await writers;

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  expect(listIds(await client.pullLog()).sort()).toEqual(listIds(pushed).sort());
  expect(await server.listEvents(body.id)).toHaveLength(pushed.length / 2);
});

test('a database that freezes while connected gives 503, also to queued requests', async () => {
  const { responder, body } = await server.createTeam();
  const instance = await startTestServer({ environment, databaseTimeoutMs: 4000 });
  onTestFinished(() => instance.stop());
  const client = createSyncClient(instance, responder);
  const items = buildBatch(3);

  const blocker = await blockPushes(databaseUrl);
  const blockedPush = client.pushItems(items);
  await blocker.waitForBlockedPush();
  proxy.setFrozen(true);
  await blocker.release();
  const responses = await runConcurrently(300, () => instance.sendRequest('GET', '/health'));
  expect(countOutcomes([await blockedPush, ...responses])).toEqual({ unavailable: 301 });

  proxy.setFrozen(false);
  await vi.waitUntil(async () => (await client.pushItems(items)).status === 200, WAIT_OPTIONS);
  expect(await server.listEvents(body.id)).toHaveLength(3);
});

test('an instance stops cleanly during an outage', async () => {
  const instance = await startTestServer({ environment });
  proxy.stop();
  await expect(instance.stop()).resolves.toBeUndefined();
  await proxy.restart();
});
