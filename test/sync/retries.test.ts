import { gzipSync } from 'node:zlib';
import { MAX_PUSH_BYTES, toTimestamp } from '@reliefmark/domain';
import { describe, expect, test } from 'vitest';
import { buildErrorResponse } from '../fakes/memoryServer';
import { flushPromises } from '../fakes/virtualClock';
import {
  buildLog,
  createSyncFixture,
  dropConnection,
  listBatchSizes,
  MINUTE_MS,
  withholdResponse,
} from './syncFixture';

const BACKOFF_SECONDS = [5, 30, 120, 600, 600, 600, 600, 600, 600];
const TENTH_ATTEMPT_MS = 1000 * BACKOFF_SECONDS.reduce((sum, seconds) => sum + seconds);

/** The first attempt for `itemCount` items has just failed, and the server stays down. */
async function createOutageFixture(itemCount = 1) {
  const fixture = await createSyncFixture();
  await fixture.saveEventsOffline(itemCount);
  fixture.server.injectFailure('/', () => buildErrorResponse('unavailable'));
  await fixture.setConnectionType('cellular');
  return fixture;
}

describe('backoff', () => {
  test('waits 5 s, 30 s, 2 min, then 10 min each time', async () => {
    const { clock, device } = await createOutageFixture();
    expect(device.getStatus().nextAttemptAt).toBe(toTimestamp(clock.getTime() + 5000));
    await clock.advanceBy(TENTH_ATTEMPT_MS);
    const times = device.listRequests('/sync/push').map(request => request.timeMs);
    expect(times.slice(1).map((timeMs, index) => (timeMs - times[index]) / 1000)).toEqual(
      BACKOFF_SECONDS,
    );
  });

  test('the tenth attempt shows every queued item as failed, and they resume by themselves', async () => {
    const { clock, device, log, server } = await createOutageFixture(12);
    await clock.advanceBy(TENTH_ATTEMPT_MS - 1);
    expect(device.getStatus()).toMatchObject({ pendingCount: 12, failedCount: 0 });
    await clock.advanceBy(1);
    expect(await device.listOutboxItems()).toMatchObject(
      Array(12).fill({ state: 'failed', attempts: 10, lastError: { code: 'unavailable' } }),
    );
    expect(await device.listEvents()).toMatchObject(Array(12).fill({ syncState: 'failed' }));

    server.clearFailures();
    await clock.advanceBy(MINUTE_MS);
    expect(log.listChanges()).toHaveLength(12);
    expect(device.getStatus()).toMatchObject({
      failedCount: 0,
      failure: null,
      nextAttemptAt: null,
    });
  });

  test('Retry returns one failed item to pending and pushes at once', async () => {
    const { clock, device } = await createOutageFixture(2);
    await clock.advanceBy(TENTH_ATTEMPT_MS);
    const [first] = await device.listOutboxItems();
    await device.getWorkspace().sync.retryItems(first.change.id);
    await flushPromises();
    expect(await device.listOutboxItems()).toMatchObject([
      { state: 'pending', attempts: 1 },
      { state: 'failed' },
    ]);
  });

  test('a change from cellular to Wi-Fi ends a 10 min wait at once', async () => {
    const { clock, log, server, setConnectionType } = await createOutageFixture();
    await clock.advanceBy(4 * MINUTE_MS);
    server.clearFailures();
    await setConnectionType('wifi');
    expect(log.listChanges()).toHaveLength(1);
  });

  test('no attempt is made or counted offline', async () => {
    const { clock, device, saveEventsOffline } = await createSyncFixture();
    const requestCount = device.requests.length;
    await saveEventsOffline(1);
    await clock.advanceBy(120 * MINUTE_MS);
    expect(device.requests).toHaveLength(requestCount);
    expect(await device.listOutboxItems()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  test('a network change aborts the request in flight without counting it', async () => {
    const { device, server, saveEvent, setConnectionType } = await createSyncFixture();
    server.injectFailure('/sync/push', withholdResponse);
    const eventId = await saveEvent();
    expect(device.getStatus().sendingIds).toEqual(new Set([eventId]));
    await setConnectionType('wifi');
    expect(device.listRequests('/sync/push').map(request => request.signal.aborted)).toEqual([
      true,
      false,
    ]);
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0 }]);
  });

  test('a request that gets no response times out and counts as an attempt', async () => {
    const { clock, device, server, saveEvent } = await createSyncFixture();
    server.injectFailure('/sync/push', withholdResponse);
    await saveEvent();
    await clock.advanceBy(47_000);
    expect(await device.listOutboxItems()).toMatchObject([
      { attempts: 1, lastError: { code: 'network_failure' } },
    ]);
    expect(device.getStatus().sendingIds.size).toBe(0);
  });
});

describe('adaptive sizes', () => {
  test('a batch halves after a failure, doubles after a success, and keeps the order', async () => {
    const { clock, device, log, server, saveEventsOffline, setConnectionType } =
      await createSyncFixture();
    const eventIds = await saveEventsOffline(20);
    server.injectFailure('/sync/push', dropConnection, 3);
    await setConnectionType('wifi');
    await clock.advanceBy(3 * MINUTE_MS);
    expect(listBatchSizes(device)).toEqual([20, 10, 5, 2, 4, 8, 6]);
    expect(log.listChanges().map(change => change.id)).toEqual(eventIds);
  });

  test('the pull limit adapts in the same way', async () => {
    const { clock, colleague, server, addDevice } = await createSyncFixture();
    server.pushChanges(colleague, buildLog(1600));
    server.injectFailure('/sync/pull', dropConnection, 2);
    const device = await addDevice();
    await clock.advanceBy(35_000);
    const limits = device
      .listRequests('/sync/pull')
      .map(({ url }) => Number(new URL(url).searchParams.get('limit')));
    expect(limits).toEqual([2000, 1000, 500, 1000, 2000]);
    expect(await device.listEvents()).toHaveLength(1600);
  });

  test('a queue that drains over a link of two items never shows as failed', async () => {
    const { clock, device, log, server, saveEventsOffline, setConnectionType } =
      await createSyncFixture();
    await saveEventsOffline(40);
    server.injectFailure('/sync/push', (respond, { body }) =>
      JSON.parse(body).items.length > 2 ? dropConnection() : respond(),
    );
    const failedCounts = new Set();
    device.getWorkspace().sync.status.subscribe(status => failedCounts.add(status.failedCount));
    await setConnectionType('cellular');
    await clock.advanceBy(20 * MINUTE_MS);
    expect(log.listChanges()).toHaveLength(40);
    expect(failedCounts).toEqual(new Set([0]));
  });

  test('a batch of the longest notes stays within the byte limit', async () => {
    const { device, log, saveEventsOffline, setConnectionType } = await createSyncFixture();
    await saveEventsOffline(700, { notes: '水'.repeat(2000) });
    await setConnectionType('wifi');
    const byteLengths = device
      .listRequests('/sync/push')
      .map(({ body }) => Buffer.byteLength(body));
    expect(Math.max(...byteLengths)).toBeLessThanOrEqual(MAX_PUSH_BYTES);
    expect(log.listChanges()).toHaveLength(700);
  });

  test.each([0, 28_000])(
    '3,000 items drain in 10 virtual minutes at 20 kbit/s with a cut every 30 s, phase %i ms',
    async phaseMs => {
      const { clock, device, ids, log, server, saveEvent, setConnectionType } =
        await createSyncFixture();
      await setConnectionType('none');
      for (let index = 0; index < 1000; index += 1) {
        // Random text compresses less than prose does.
        const eventId = await saveEvent({
          notes: Array.from({ length: 4 }, ids.createUuid).join(' '),
        });
        for (const text of [ids.createUuid(), ids.createUuid()]) {
          const occurredAt = toTimestamp(clock.getTime());
          await device
            .getWorkspace()
            .recorder.addAction(ids.createUuid(), { eventId, text, occurredAt });
        }
      }
      const startMs = clock.getTime() - phaseMs;
      async function transferBody(body = '') {
        const durationMs = 500 + gzipSync(body).length / 2.5;
        const remainingMs = 30_000 - ((clock.getTime() - startMs) % 30_000);
        await clock.waitFor(Math.min(durationMs, remainingMs));
        if (durationMs >= remainingMs) dropConnection();
      }
      server.injectFailure('/', async (respond, request) => {
        await transferBody(request.body);
        const response = respond();
        await transferBody(response.body);
        return response;
      });
      await setConnectionType('cellular');
      await clock.advanceBy(10 * MINUTE_MS);
      expect(log.listChanges()).toHaveLength(3000);
      expect(device.getStatus().pendingCount).toBe(0);
    },
  );
});
