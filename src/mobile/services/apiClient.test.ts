import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { rejectOnAbort } from '../../../test/fakes/memoryServer';
import { createVirtualClock } from '../../../test/fakes/virtualClock';
import { buildLog } from '../../../test/sync/syncFixture';
import { createApiClient, NetworkError } from './apiClient';

/** Sends one request that gets no response. `outcome` resolves to its error. */
function startRequest(options) {
  const clock = createVirtualClock();
  const requests = [];
  const http = {
    sendRequest: request => (
      requests.push(request),
      rejectOnAbort(request.signal, new Promise(() => {}))
    ),
  };
  const client = createApiClient({
    serverUrl: 'https://reliefmark.test',
    http,
    clock,
    getHeaders: () => ({}),
  });
  const outcome = client.sendRequest('POST', '/path', options).catch(error => error);
  return { clock, outcome, request: requests[0] };
}

test.each([
  [100, undefined],
  [1024, 'gzip'],
])('a body with %i characters of text has Content-Encoding %s', (length, expected) => {
  expect(
    startRequest({ body: { text: 'x'.repeat(length) } }).request.headers['Content-Encoding'],
  ).toBe(expected);
});

test('a full batch is given the time that its upload takes at 8 kbit/s', async () => {
  const { clock, outcome, request } = startRequest({
    body: { items: buildLog(1000) },
    idleTimeoutMs: 1,
  });
  await clock.advanceBy(gzipSync(request.body).length);
  expect(request.signal.aborted).toBe(false);
  await clock.advanceBy(request.body.length);
  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('a download times out only after 20 s without a byte', async () => {
  const { clock, outcome, request } = startRequest({});
  for (let index = 0; index < 30; index += 1) {
    await clock.advanceBy(19_999);
    request.onProgress();
  }
  expect(request.signal.aborted).toBe(false);
  await clock.advanceBy(20_000);
  expect(await outcome).toBeInstanceOf(NetworkError);
});

test('an abort rejects the request and leaves no timer, even after late progress', async () => {
  const controller = new AbortController();
  const { clock, outcome, request } = startRequest({ signal: controller.signal });
  controller.abort();
  expect(await outcome).toBeInstanceOf(NetworkError);
  request.onProgress();
  expect(clock.countTimers()).toBe(0);
});

test('query values are percent-encoded', () => {
  expect(startRequest({ query: { since: '10:00+01', checkpoint: 'a&b' } }).request.url).toBe(
    'https://reliefmark.test/path?since=10%3A00%2B01&checkpoint=a%26b',
  );
});
