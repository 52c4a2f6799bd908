import { randomBytes } from 'node:crypto';
import { type AccreditationRequest, type Change, MAX_PUSH_ITEMS } from '@reliefmark/domain';
import {
  createApprovedBody,
  createMember,
  createSessionFor,
  type SeededMember,
} from '../../dev/seed/accounts';
import { createCapturingMailer } from '../../dev/server/capturingMailer';
import { DEFAULT_DATABASE_URL, dropDatabase, ensureDatabase } from '../../dev/server/databaseAdmin';
import { createDevApp, type DevAppOptions } from '../../dev/server/devApp';
import { DEV_ENVIRONMENT } from '../../dev/server/environment';
import { findSignInCode, PLATFORM_ADMIN_EMAIL } from '../../dev/testLogins';
import { loadConfig } from '../../src/server/config';
import { createLogger } from '../../src/server/logger';
import { type ServerDependencies, startServer } from '../../src/server/server';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestTeam = Awaited<ReturnType<TestServer['createTeam']>>;

interface TestServerOptions extends Partial<Omit<ServerDependencies, 'config'>> {
  /** With `DATABASE_URL`, the server shares that database and leaves it in place. */
  environment?: Record<string, string>;
  preview?: Omit<DevAppOptions, 'mailer'>;
}

/** Creates an empty database with a random name on the server that `DATABASE_URL` names. */
export async function createTestDatabase(): Promise<string> {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/reliefmark_test_${randomBytes(6).toString('hex')}`;
  await ensureDatabase(url.href);
  return url.href;
}

export function buildAccreditationRequest(
  overrides: Partial<AccreditationRequest> = {},
): AccreditationRequest {
  const domain = overrides.allowedDomains?.[0] ?? `cd-${randomBytes(4).toString('hex')}.example`;
  return {
    name: 'Miguelete Civil Defence',
    type: 'civil_defence',
    country: 'UY',
    region: 'Montevideo',
    contactEmail: `admin@${domain}`,
    allowedDomains: [domain],
    justification: 'Flood response along the Arroyo Miguelete.',
    ...overrides,
  };
}

/** Sends a JSON request. `data` and `code` are the envelope's members. */
export async function sendJsonRequest(
  method: string,
  url: string,
  {
    token,
    body,
    headers,
  }: { token?: string; body?: unknown; headers?: Record<string, string> } = {},
) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const envelope = await response.json();
  return {
    status: response.status,
    headers: response.headers,
    envelope,
    data: envelope.data,
    code: envelope.code,
  };
}

/** Starts the real server in this process, on a free loopback port and a throwaway database. */
export async function startTestServer({
  environment = {},
  preview,
  ...dependencies
}: TestServerOptions = {}) {
  const databaseUrl = environment.DATABASE_URL ?? (await createTestDatabase());
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    PUBLIC_URL: 'http://localhost',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    ...environment,
  });
  const mailer = createCapturingMailer();
  const { port, services, stop } = await startServer({
    config,
    mailer,
    logger: createLogger(undefined, 'silent'),
    ...(preview && {
      createRequestListener: appServices => createDevApp(appServices, { ...preview, mailer }),
    }),
    ...dependencies,
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    port,
    databaseUrl,
    services,
    mailer,
    sendRequest: (method: string, path: string, options?: Parameters<typeof sendJsonRequest>[2]) =>
      sendJsonRequest(method, url + path, options),
    getSignInCode: (email: string) => findSignInCode(mailer.listMessages(email))!,
    signInPlatformAdmin: () =>
      createSessionFor(services, PLATFORM_ADMIN_EMAIL, 'Accreditation desk'),

    /** An approved body on a unique domain, with a body admin and two responders, all signed in. */
    async createTeam(overrides: Partial<AccreditationRequest> = {}) {
      const request = buildAccreditationRequest(overrides);
      const domain = request.allowedDomains[0]!;
      const admin = await createApprovedBody(services, request, 'Duty officer');
      const createResponder = (localPart: string, displayName: string) =>
        createMember(services, admin, {
          email: `${localPart}@${domain}`,
          role: 'responder',
          displayName,
        });
      return {
        body: admin.body,
        domain,
        admin,
        responder: await createResponder('responder', 'Boat team 2'),
        colleague: await createResponder('responder2', 'Rescue 4'),
      };
    },

    /** Stores `changes` as `author`, and throws if the server rejects one. */
    async pushChanges(author: SeededMember, changes: Change[]) {
      for (let start = 0; start < changes.length; start += MAX_PUSH_ITEMS) {
        const { results } = await services.push.pushChanges(
          author,
          changes.slice(start, start + MAX_PUSH_ITEMS),
        );
        const rejection = results.find(result => !result.ok);
        if (rejection) throw new Error(`push rejected an item: ${JSON.stringify(rejection)}`);
      }
    },

    /** The body's undeleted events, as the server merged them. */
    listEvents: async (bodyId: string) =>
      (await services.pull.listEvents(bodyId, '', 1_000_000)).events,

    async stop() {
      await stop();
      if (!environment.DATABASE_URL) await dropDatabase(databaseUrl);
    },
  };
}
