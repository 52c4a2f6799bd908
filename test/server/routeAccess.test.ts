import { expect, test } from 'vitest';
import { createSessionFor } from '../../dev/seed/accounts';
import { createApp } from '../../src/server/app';
import {
  type Caller,
  createRouteContext,
  resolveRoute,
  type RouteAccess,
  ROUTES,
} from './support/routeTable';
import { createClientHeaders, startServerFixture } from './support/serverFixture';

const server = await startServerFixture();
const { services } = server;
const context = await createRouteContext(server);
const { team } = context;
const otherTeam = await server.createTeam();
const suspendedTeam = await server.createTeam();
await services.accreditation.applyDecision(suspendedTeam.body.id, 'suspend');
const deactivatedUser = await services.team.updateMember(team.admin, team.colleague.user.id, {
  role: 'body_admin',
  active: false,
});

interface CallerDefinition {
  /** A new session where possible, because one of the routes signs out. */
  getSession(): Caller | Promise<Caller>;
  /** In addition to `anyone`. */
  grantedAccess: RouteAccess[];
  refusalCode: string;
}

const CALLERS: Record<string, CallerDefinition> = {
  anonymous: { getSession: () => ({}), grantedAccess: [], refusalCode: 'unauthenticated' },
  responder: {
    getSession: () => createSessionFor(services, team.responder.user.email),
    grantedAccess: ['signed_in', 'member'],
    refusalCode: 'forbidden',
  },
  bodyAdmin: {
    getSession: () => createSessionFor(services, team.admin.user.email),
    grantedAccess: ['signed_in', 'member', 'body_admin'],
    refusalCode: 'forbidden',
  },
  otherBodyAdmin: {
    getSession: () => createSessionFor(services, otherTeam.admin.user.email),
    grantedAccess: ['signed_in', 'member', 'body_admin'],
    refusalCode: 'forbidden',
  },
  platformAdmin: {
    getSession: server.signInPlatformAdmin,
    grantedAccess: ['signed_in', 'platform_admin'],
    refusalCode: 'forbidden',
  },
  deactivatedUser: {
    getSession: () => ({ ...team.colleague, user: deactivatedUser }),
    grantedAccess: [],
    refusalCode: 'user_inactive',
  },
  suspendedBodyAdmin: {
    getSession: () => suspendedTeam.admin,
    grantedAccess: [],
    refusalCode: 'body_suspended',
  },
};

type Layers = ReturnType<typeof createApp>['router']['stack'];

function listRoutes(layers: Layers = []): string[] {
  return layers.flatMap(({ route, handle }) =>
    route
      ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`)
      : listRoutes((handle as { stack?: Layers }).stack),
  );
}

test('the route table lists exactly the routes of the app', () => {
  expect(new Set(Object.keys(ROUTES))).toEqual(
    new Set(listRoutes(createApp(services).router.stack)),
  );
});

test.each(Object.entries(ROUTES))('%s admits only its callers', async (route, definition) => {
  const { access, successStatus = 200, foreignBodyCode, buildInput } = definition;
  const outcomes: Record<string, unknown> = {};
  const expected: Record<string, unknown> = {};

  for (const [name, { getSession, grantedAccess, refusalCode }] of Object.entries(CALLERS)) {
    const caller = await getSession();
    const input = (await buildInput?.(context, caller)) ?? {};
    const { status, code } = await server.sendRequest(...resolveRoute(route, input), {
      token: caller.token,
      body: input.body,
      headers: createClientHeaders(),
    });
    outcomes[name] = code ?? status;
    expected[name] = ['anyone', ...grantedAccess].includes(access) ? successStatus : refusalCode;
  }
  expect(outcomes).toEqual({
    ...expected,
    ...(foreignBodyCode && { otherBodyAdmin: foreignBodyCode }),
  });
});

test('lists hold no record of another body', async () => {
  const fetchData = async (path: string) =>
    (await server.sendRequest('GET', path, { token: otherTeam.admin.token })).data;
  const { changes } = await fetchData('/sync/pull');
  const { events } = await fetchData('/events');
  const { users } = await fetchData('/users');
  const ids = [...changes, ...events, ...users].map(record => record.id);
  expect(ids).toContain(otherTeam.admin.user.id);
  expect(ids).not.toContain(context.eventId);
  expect(ids).not.toContain(team.admin.user.id);
});

test('a response has only the headers that a JSON API needs', async () => {
  const { headers } = await server.sendRequest('POST', '/auth/start', { body: {} });
  expect(headers.get('cache-control')).toBe('no-store');
  expect([...headers.keys()]).toEqual([
    'cache-control',
    'connection',
    'content-length',
    'content-type',
    'date',
    'keep-alive',
    'vary',
    'x-content-type-options',
  ]);
});
