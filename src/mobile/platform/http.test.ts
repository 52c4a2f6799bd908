import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAxiosTransport } from './http';

const BODY = JSON.stringify({ notes: 'São João 🌊'.repeat(200) });

/** Posts `BODY` to a loopback server that answers 429 with `BODY` compressed. */
async function exchangeBody(transport, headers) {
  let receivedBytes;
  const server = createServer(async (request, response) => {
    receivedBytes = await buffer(request);
    response.writeHead(429, { 'Content-Encoding': 'gzip', 'Retry-After': '7' }).end(gzipSync(BODY));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const onProgress = vi.fn();
  const response = await transport.sendRequest({
    method: 'POST',
    url: `http://127.0.0.1:${server.address().port}/`,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: BODY,
    signal: new AbortController().signal,
    onProgress,
  });
  return { onProgress, receivedBytes, response };
}

test('compresses in both directions, reports progress and resolves for an error status', async () => {
  const { onProgress, receivedBytes, response } = await exchangeBody(
    createAxiosTransport(gzipSync),
    {
      'Content-Encoding': 'gzip',
    },
  );
  expect(gunzipSync(receivedBytes).toString()).toBe(BODY);
  expect(response).toEqual({ status: 429, retryAfter: '7', body: BODY });
  expect(onProgress).toHaveBeenCalled();
});

test.each([
  ['without Content-Encoding', createAxiosTransport(gzipSync), {}],
  [
    'when the platform compresses',
    createAxiosTransport(text => text),
    { 'Content-Encoding': 'gzip' },
  ],
])('passes the body on unchanged %s', async (_name, transport, headers) => {
  expect((await exchangeBody(transport, headers)).receivedBytes.toString()).toBe(BODY);
});
