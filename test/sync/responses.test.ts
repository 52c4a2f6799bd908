import { describe, expect, test } from 'vitest';
import { buildErrorResponse } from '../fakes/memoryServer';
import { flushPromises } from '../fakes/virtualClock';
import { createSyncFixture, dropConnection, listBatchSizes, MINUTE_MS } from './syncFixture';

const LOGIN_PAGE = '<!doctype html><title>Wi-Fi sign-in</title>';
const buildDataResponse = data => ({ status: 200, body: JSON.stringify({ success: true, data }) });

describe('a reply that is not our envelope', () => {
  test.each([
    [200, LOGIN_PAGE],
    [302, ''],
    [401, LOGIN_PAGE],
    [403, LOGIN_PAGE],
    [413, 'Request Entity Too Large'],
    [200, '{"success":true}'],
    [403, '{"code":"body_suspended"}'],
    [200, 'null'],
  ])(
    'with status %i and body %j leaves the item pending and the user signed in',
    async (status, body) => {
      const { device, server, saveEvent } = await createSyncFixture();
      server.injectFailure('/', () => ({ status, body }));
      await saveEvent();
      expect(await device.listOutboxItems()).toMatchObject([
        { state: 'pending', attempts: 1, lastError: { code: 'network_failure' } },
      ]);
      expect(device.getAccount().needsSignIn).toBe(false);
      expect(device.getStatus().failure).toBe('network');
    },
  );

  test('with 2 results for 3 items acknowledges nothing and does not set the clock', async () => {
    const { clock, device, server, saveEventsOffline, setConnectionType } =
      await createSyncFixture();
    await saveEventsOffline(3);
    const results = [{ ok: true }, { ok: true }];
    server.injectFailure('/sync', () =>
      buildDataResponse({ results, serverTime: '2099-01-01T00:00:00.000Z' }),
    );
    await setConnectionType('wifi');
    expect(listBatchSizes(device)).toEqual([3]);
    expect(device.getStatus().pendingCount).toBe(3);
    expect(device.getWorkspace().serverClock.getTime()).toBe(clock.getTime());
  });

  test('with an empty page that has more ends the cycle', async () => {
    const { device, server } = await createSyncFixture();
    const serverTime = new Date().toISOString();
    server.injectFailure(
      '/sync/pull',
      () => buildDataResponse({ changes: [], cursor: null, hasMore: true, serverTime }),
      5,
    );
    await device.runCycle();
    expect(device.getStatus().failure).toBe('network');
  });
});

test('a committed batch whose response is lost is stored once', async () => {
  const { clock, device, log, server, saveEvent } = await createSyncFixture();
  server.injectFailure('/sync', respond => (respond(), dropConnection()), 4);
  await saveEvent();
  await clock.advanceBy(MINUTE_MS);
  expect(listBatchSizes(device).length).toBeGreaterThan(1);
  expect(log.listChanges()).toHaveLength(1);
  expect(await device.listEvents()).toMatchObject([{ syncState: 'synced' }]);
});

test.each(['unauthenticated', 'code_from_a_newer_server'])(
  '401 %s pauses sync until sign-in and counts no attempt',
  async code => {
    const { clock, device, log, server, saveEvent, signIn } = await createSyncFixture();
    server.injectFailure('/sync/push', () => buildErrorResponse(code, { status: 401 }), 1);
    await saveEvent();
    const requestCount = device.requests.length;
    await saveEvent();
    await clock.advanceBy(60 * MINUTE_MS);
    expect(device.requests).toHaveLength(requestCount);
    expect(device.getAccount().needsSignIn).toBe(true);
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0 }, { attempts: 0 }]);

    await signIn(device);
    expect(log.listChanges()).toHaveLength(2);
  },
);

test.each(['body_suspended', 'body_not_approved', 'user_inactive'])(
  '403 %s signs out with its reason',
  async code => {
    const { device, responder, server, saveEvent } = await createSyncFixture();
    server.injectFailure('/', () => buildErrorResponse(code));
    await saveEvent();
    expect(device.getSessionState()).toEqual({
      phase: 'signed_out',
      forcedSignOut: { code, email: responder.email, unsentCount: 1 },
    });
    expect(device.secureStore.items.size).toBe(0);
  },
);

test('429 sends nothing until Retry-After has passed and counts no attempt', async () => {
  const { clock, device, server, saveEvent } = await createSyncFixture();
  server.injectFailure(
    '/sync/push',
    () => buildErrorResponse('rate_limited', { retryAfter: '90' }),
    1,
  );
  await saveEvent();
  const requestCount = device.requests.length;
  await clock.advanceBy(89_999);
  expect(device.requests).toHaveLength(requestCount);
  expect(await device.listOutboxItems()).toMatchObject([{ state: 'pending', attempts: 0 }]);
  await clock.advanceBy(1);
  expect(device.getStatus()).toMatchObject({ pendingCount: 0, failure: null, nextAttemptAt: null });
});

test.each([408, 413, 500, 503])(
  '%i counts an attempt, halves the batch and still pulls',
  async status => {
    const { clock, device, server, saveEventsOffline, setConnectionType } =
      await createSyncFixture();
    await saveEventsOffline(4);
    server.injectFailure('/sync/push', () => buildErrorResponse('unavailable', { status }), 1);
    await setConnectionType('wifi');
    expect(await device.listOutboxItems()).toMatchObject(
      Array(4).fill({ state: 'pending', attempts: 1 }),
    );
    expect(device.requests.at(-1).url).toContain('/sync/pull');
    await clock.advanceBy(5000);
    expect(listBatchSizes(device)).toEqual([4, 2, 2]);
  },
);

test.each([
  ['payload_too_large', 1],
  ['invalid_request', 3],
  ['forbidden', 3],
])('%s for a batch of %i rejects its items at once, with the message', async (code, itemCount) => {
  const { clock, device, server, saveEventsOffline, setConnectionType } = await createSyncFixture();
  await saveEventsOffline(itemCount);
  server.injectFailure('/sync/push', () => buildErrorResponse(code, {}, 'the reason'), 1);
  await setConnectionType('wifi');
  await clock.advanceBy(2 * MINUTE_MS);
  expect(await device.listOutboxItems()).toMatchObject(
    Array(itemCount).fill({ state: 'rejected', lastError: { code, message: 'the reason' } }),
  );

  await device.getWorkspace().sync.retryItems();
  await flushPromises();
  expect(await device.listOutboxItems()).toEqual([]);
});
