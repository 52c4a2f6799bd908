import { randomUUID } from 'node:crypto';
import { buildAction, buildCreate, buildDelete, buildUpdate } from '../../support/changeBuilders';
import { buildAccreditationRequest, type TestServer } from '../../support/testServer';
import { createSoftwareAuthenticator } from './softwareAuthenticator';

export type RouteAccess = 'anyone' | 'signed_in' | 'member' | 'body_admin' | 'platform_admin';
export type RouteContext = Awaited<ReturnType<typeof createRouteContext>>;

/** The session that sends the request; an anonymous caller has neither member. */
export type Caller = Partial<Pick<RouteContext['team']['admin'], 'token' | 'user' | 'body'>>;

export interface RouteInput {
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

interface RouteDefinition {
  access: RouteAccess;
  successStatus?: number;
  /** The error for another body's admin, when the request names a record of `context.team`. */
  foreignBodyCode?: string;
  /** Builds a valid request. */
  buildInput?(context: RouteContext, caller: Caller): RouteInput | Promise<RouteInput>;
}

export async function createRouteContext(server: TestServer) {
  const team = await server.createTeam();
  const event = buildCreate();
  await server.pushChanges(team.admin, [event]);
  return { server, team, eventId: event.id };
}

function inviteUser({ server, team }: RouteContext) {
  const email = `${randomUUID()}@${team.domain}`;
  return server.services.team.inviteUser(team.admin, { email, role: 'responder' });
}

async function buildAttestation({ server, team }: RouteContext, user = team.admin.user) {
  const authenticator = createSoftwareAuthenticator();
  const options = await server.services.passkeys.createRegistrationOptions(user);
  return { authenticator, user, credential: authenticator.createCredential(options) };
}

async function registerPasskey(context: RouteContext, owner: Caller['user']) {
  const { authenticator, user, credential } = await buildAttestation(context, owner);
  const { id } = await context.server.services.passkeys.registerPasskey(user, {
    ...credential,
    rawId: credential.id,
    type: 'public-key',
    clientExtensionResults: {},
  });
  return { authenticator, id };
}

function submitBody({ server }: RouteContext) {
  return server.services.accreditation.submitRequest(buildAccreditationRequest(), 'en');
}

export const ROUTES: Record<string, RouteDefinition> = {
  'GET /health': { access: 'anyone' },
  'GET /.well-known/apple-app-site-association': { access: 'anyone' },
  'GET /.well-known/assetlinks.json': { access: 'anyone' },
  'POST /auth/start': {
    access: 'anyone',
    buildInput: async context => ({
      body: { email: (await inviteUser(context)).email, method: 'code' },
    }),
  },
  'POST /auth/code/verify': {
    access: 'anyone',
    async buildInput(context) {
      const user = await inviteUser(context);
      await context.server.services.signInCodes.sendCode(user, '127.0.0.1', 'en');
      return { body: { email: user.email, code: context.server.getSignInCode(user.email) } };
    },
  },
  'POST /auth/passkey/verify': {
    access: 'anyone',
    async buildInput(context) {
      const user = await inviteUser(context);
      const { authenticator } = await registerPasskey(context, user);
      const options = await context.server.services.passkeys.createSignInOptions(user);
      return { body: { email: user.email, credential: authenticator.getAssertion(options!) } };
    },
  },
  'POST /auth/passkey/options': { access: 'signed_in' },
  'POST /auth/passkey/register': {
    access: 'signed_in',
    buildInput: async (context, { user }) => ({
      body: { credential: (await buildAttestation(context, user)).credential },
    }),
  },
  'GET /auth/passkeys': { access: 'signed_in' },
  'DELETE /auth/passkeys/:id': {
    access: 'signed_in',
    // A deactivated caller can hold no passkey, and names the admin's.
    buildInput: async (context, { user }) => ({
      id: (await registerPasskey(context, user?.active ? user : undefined)).id,
    }),
  },
  'POST /auth/refresh': { access: 'signed_in' },
  'POST /auth/sign-out': { access: 'signed_in' },
  'POST /bodies': {
    access: 'anyone',
    successStatus: 201,
    buildInput: () => ({ body: buildAccreditationRequest() }),
  },
  'PATCH /bodies/me': {
    access: 'body_admin',
    buildInput: () => ({ body: { regionBounds: [-57, -35, -56, -34] } }),
  },
  'GET /admin/bodies': {
    access: 'platform_admin',
    buildInput: () => ({ query: { status: 'suspended' } }),
  },
  'POST /admin/bodies/:id/approve': { access: 'platform_admin', buildInput: submitBody },
  'POST /admin/bodies/:id/reject': {
    access: 'platform_admin',
    buildInput: async context => ({
      id: (await submitBody(context)).id,
      body: { reason: 'No mandate' },
    }),
  },
  'POST /admin/bodies/:id/suspend': {
    access: 'platform_admin',
    buildInput: async context =>
      context.server.services.accreditation.applyDecision(
        (await submitBody(context)).id,
        'approve',
      ),
  },
  'GET /users': { access: 'member' },
  'POST /users/invite': {
    access: 'body_admin',
    successStatus: 201,
    foreignBodyCode: 'email_domain_not_allowed',
    buildInput: ({ team }) => ({
      body: { email: `${randomUUID()}@${team.domain}`, role: 'responder' },
    }),
  },
  'PATCH /users/me': {
    access: 'signed_in',
    buildInput: () => ({ body: { displayName: 'Boat team 9', language: 'es' } }),
  },
  'PATCH /users/:id': {
    access: 'body_admin',
    foreignBodyCode: 'user_not_found',
    buildInput: async context => ({
      id: (await inviteUser(context)).id,
      body: { active: false, role: 'body_admin' },
    }),
  },
  'POST /sync/push': {
    access: 'member',
    buildInput() {
      const create = buildCreate({ notes: 'Water rising' });
      const geocodedAddress = {
        text: 'Camino Castro',
        precision: 'street',
        lat: 1,
        lng: 2,
      } as const;
      const items = [
        create,
        buildUpdate(create.id, { status: 'closed', geocodedAddress }),
        buildAction(create.id, 'Pump installed'),
        buildDelete(create.id),
      ];
      return { body: { items, cursor: { since: create.updatedAt, checkpoint: 'unknown' } } };
    },
  },
  'GET /sync/pull': {
    access: 'member',
    buildInput: () => ({
      query: { since: '2020-01-01T00:00:00.000Z', checkpoint: '', limit: '10' },
    }),
  },
  'GET /events': {
    access: 'member',
    buildInput: () => ({ query: { cursor: randomUUID(), limit: '10' } }),
  },
  'GET /events/:id': {
    access: 'member',
    foreignBodyCode: 'event_not_found',
    buildInput: ({ eventId }) => ({ id: eventId }),
  },
  'GET /geo/reverse': {
    access: 'member',
    buildInput: () => ({ query: { lat: '-34.9', lng: '-56.2' } }),
  },
  'POST /geo/reverse': {
    access: 'member',
    buildInput: () => ({ body: { points: [{ lat: -34.9, lng: -56.2 }] } }),
  },
};

/** The method and the URL path of a request to `route`, which is a key of `ROUTES`. */
export function resolveRoute(route: string, { id = '', query }: RouteInput) {
  const [method, pattern] = route.split(' ') as [string, string];
  return [method, `${pattern.replace(':id', () => id)}?${new URLSearchParams(query)}`] as const;
}
