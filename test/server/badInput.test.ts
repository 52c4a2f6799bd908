import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ERROR_STATUS, type ErrorCode, MAX_PUSH_BYTES, MAX_PUSH_ITEMS } from '@reliefmark/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSessionFor } from '../../dev/seed/accounts';
import { buildCreate } from '../support/changeBuilders';
import { buildAccreditationRequest } from '../support/testServer';
import { createRouteContext, resolveRoute, type RouteInput, ROUTES } from './support/routeTable';
import { createClientHeaders, startServerFixture } from './support/serverFixture';

const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 15 };
const RUNS_PER_FIELD = 8;
const MAX_MEMORY_GROWTH_KB = 128 * 1024;

const server = await startServerFixture();
const context = await createRouteContext(server);
const { token } = context.team.admin;

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.double().map(String),
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      '\ud800',
      '%',
      '%ff',
      '__proto__',
      "' OR 1=1 -- ?",
      '-1',
      '1e400',
      '90',
      '-180',
    ],
    ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-02-30T00:00:00Z'],
    'x'.repeat(5000),
    `${'a.'.repeat(2000)}example`,
  ),
);
const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, 90, -180, 1e308, 2 ** 53, { toString: null }, { length: 1e9 }),
);

function listPaths(value: unknown): string[][] {
  const entries = typeof value === 'object' && value ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map(path => [key, ...path]))];
}

function replaceAtPath(value: unknown, [key, ...path]: string[], replacement: unknown): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaceAtPath(copy[key], path, replacement) });
}

/** The fields of `input`, each with the arbitrary that its replacements come from. */
function listMutations({ id, query = {}, body }: RouteInput): [string[], fc.Arbitrary<unknown>][] {
  const textPaths = [...(id ? [['id']] : []), ...Object.keys(query).map(name => ['query', name])];
  const bodyPaths = body ? listPaths({ body }).slice(1) : [];
  return [...textPaths, ...bodyPaths].map(path => [
    path,
    path[0] === 'body' ? valueArbitrary : textArbitrary,
  ]);
}

function expectNoServerError({ status, code }: { status: number; code?: ErrorCode }) {
  expect(status).toBeLessThan(500);
  if (status >= 300) expect(status).toBe(ERROR_STATUS[code!]);
}

async function sendBytes(method: string, path: string, body?: BodyInit, headers = {}) {
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
  });
  return { status: response.status, ...(await response.json()) };
}

describe('malformed input never causes a server error', () => {
  const routesWithInput = Object.entries(ROUTES).filter(([, { buildInput }]) => buildInput);

  test.each(routesWithInput)('in one field of %s', async (route, { access, buildInput }) => {
    const caller =
      access === 'platform_admin' ? await server.signInPlatformAdmin() : context.team.admin;
    for (const [index, [path, arbitrary]] of listMutations(
      await buildInput!(context, caller),
    ).entries()) {
      const property = fc.asyncProperty(arbitrary, async replacement => {
        const input = replaceAtPath(
          await buildInput!(context, caller),
          path,
          replacement,
        ) as RouteInput;
        const options = { token: caller.token, body: input.body, headers: createClientHeaders() };
        expectNoServerError(await server.sendRequest(...resolveRoute(route, input), options));
      });
      await fc.assert(property, { seed: PROPERTY_OPTIONS.seed + index, numRuns: RUNS_PER_FIELD });
    }
  });

  test.each(Object.entries(ROUTES))(
    'in the path, query, headers and bytes of %s',
    async (route, { access }) => {
      const [method, path] = resolveRoute(route, { id: context.eventId });
      const caller = await (access === 'platform_admin'
        ? server.signInPlatformAdmin()
        : createSessionFor(server.services, context.team.admin.user.email));
      const headerText = fc.string({ unit: 'grapheme-ascii' });
      const headersArbitrary = fc.record(
        {
          'Content-Type': fc.constantFrom(
            'application/json; charset=utf-16',
            'application/json;;',
            'text/plain',
          ),
          'Content-Encoding': fc.constantFrom('gzip', 'br', 'deflate', 'compress'),
          'Accept-Encoding': headerText,
          'Accept-Language': headerText,
          'X-Forwarded-For': fc.oneof(headerText, fc.ipV6()),
        },
        { requiredKeys: [] },
      );
      const suffixArbitrary = fc.oneof(
        fc.constantFrom(
          '',
          '/',
          '/%',
          '%00',
          '%E0%A4%A',
          '?%',
          '?limit=1&limit=2&since[]=1&status=a&status=b&lat=1&lat=2',
        ),
        fc.webQueryParameters().map(query => `?${query}`),
      );
      const bytesArbitrary = fc.oneof(
        fc.uint8Array(),
        fc.json(),
        fc.json().map(json => gzipSync(json).subarray(0, -4)),
      );

      await fc.assert(
        fc.asyncProperty(
          suffixArbitrary,
          headersArbitrary,
          bytesArbitrary,
          async (suffix, headers, bytes) => {
            const body = method === 'GET' ? undefined : bytes;
            const authorization = { Authorization: `Bearer ${caller.token}` };
            expectNoServerError(
              await sendBytes(method, path.slice(0, -1) + suffix, body, {
                ...headers,
                ...authorization,
              }),
            );
          },
        ),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe("a client's mistake is refused with its cause", () => {
  const memberPath = `/users/${context.team.responder.user.id}`;

  test.each([
    ['active or role', 'PATCH', memberPath, { isActive: false }],
    ['displayName or language', 'PATCH', '/users/me', { name: 'Rescue 5' }],
    ['since is required', 'GET', '/sync/pull?checkpoint=0000', undefined],
    ['assigned ISO 3166-1', 'POST', '/bodies', buildAccreditationRequest({ country: 'UK' })],
  ])('%s', async (expectedCause, method, path, body) => {
    const { status, envelope } = await server.sendRequest(method, path, { token, body });
    expect(status).toBe(400);
    expect(Object.values(envelope.details)).toEqual([expect.stringContaining(expectedCause)]);
  });

  test('a Content-Type other than JSON', async () => {
    const headers = { 'Content-Type': 'text/plain' };
    expect(await sendBytes('POST', '/sync/push', '{"items":[]}', headers)).toMatchObject({
      status: 400,
      message: 'Content-Type must be application/json',
    });
  });
});

describe('request size limits', () => {
  // Concatenated gzip members are one valid stream: 2 GiB of whitespace in about 2 MB.
  const gzipBomb = Buffer.concat(Array(2048).fill(gzipSync(Buffer.alloc(2 ** 20, ' '))));
  const brotliBomb = brotliCompressSync(Buffer.alloc(2 ** 25, ' '), {
    params: { [constants.BROTLI_PARAM_QUALITY]: 1 },
  });
  const nestedJson = `{"items":[${'['.repeat(100_000)}${']'.repeat(100_000)}]}`;

  test.each([
    ['a gzip bomb', gzipBomb, { 'Content-Encoding': 'gzip' }, 'payload_too_large'],
    ['a Brotli bomb', brotliBomb, { 'Content-Encoding': 'br' }, 'payload_too_large'],
    ['one byte too many', '{"items":[]}'.padEnd(MAX_PUSH_BYTES + 1), {}, 'payload_too_large'],
    [
      'one item too many',
      JSON.stringify({ items: Array(MAX_PUSH_ITEMS + 1).fill(0) }),
      {},
      'payload_too_large',
    ],
    [
      'a million objects',
      JSON.stringify({ items: [Array(1_000_000).fill({})] }),
      {},
      'payload_too_large',
    ],
    ['deep nesting', nestedJson, {}, 'invalid_request'],
    [
      'UTF-16',
      Buffer.from('{"items":[]}', 'utf16le'),
      { 'Content-Type': 'application/json; charset=utf-16le' },
      'invalid_request',
    ],
  ])('a push with %s is refused in bounded memory', async (_name, body, headers, expectedCode) => {
    // The server runs in this process.
    const initialPeakKb = process.resourceUsage().maxRSS;
    expect((await sendBytes('POST', '/sync/push', body, headers)).code).toBe(expectedCode);
    expect(process.resourceUsage().maxRSS - initialPeakKb).toBeLessThan(MAX_MEMORY_GROWTH_KB);
  });

  test('a gzipped push of exactly the limit, with brackets and escapes in its text, is stored', async () => {
    const json = JSON.stringify({
      items: [buildCreate({ address: '\\', notes: '\\"{['.repeat(500) })],
    });
    const { data } = await sendBytes('POST', '/sync/push', gzipSync(json.padEnd(MAX_PUSH_BYTES)), {
      'Content-Encoding': 'gzip',
    });
    expect(data.results).toEqual([{ ok: true }]);
  });

  test('an oversized Content-Length is refused before the body is sent', async () => {
    const request = createRequest(`${server.url}/bodies`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Length': 2 ** 30 },
    });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });
});
