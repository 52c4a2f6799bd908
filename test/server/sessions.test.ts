import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { beforeEach, expect, test } from 'vitest';
import { createSessionFor } from '../../dev/seed/accounts';
import type { TestTeam } from '../support/testServer';
import { DAY_MS, startServerFixture } from './support/serverFixture';

const server = await startServerFixture();
const otherInstance = await server.startInstance({
  PLATFORM_ADMIN_EMAILS: 'desk2@reliefmark.example',
});

let team: TestTeam;

beforeEach(async () => {
  team = await server.createTeam();
});

/** The error code, or the status, of an authenticated request to the other instance. */
async function checkToken(token: string) {
  const { code, status } = await otherInstance.sendRequest('GET', '/auth/passkeys', { token });
  return code ?? status;
}

function startSignIn() {
  return server.sendRequest('POST', '/auth/start', { body: { email: team.responder.user.email } });
}

function setResponderActive(active: boolean) {
  return server.sendRequest('PATCH', `/users/${team.responder.user.id}`, {
    token: team.admin.token,
    body: { active },
  });
}

async function refreshSession({ token }: { token: string }) {
  return (await server.sendRequest('POST', '/auth/refresh', { token })).data;
}

test('a token lasts 30 days, and a refresh neither shortens nor extends it', async () => {
  server.advanceClock(29 * DAY_MS);
  const refreshed = await refreshSession(team.responder);
  expect(refreshed).toMatchObject({ user: { id: team.responder.user.id }, body: team.body });
  expect(refreshed.body).not.toHaveProperty('justification');
  expect(await checkToken(team.responder.token)).toBe(200);
  server.advanceClock(DAY_MS);
  expect(await checkToken(team.responder.token)).toBe('unauthenticated');
  expect(await checkToken(refreshed.token)).toBe(200);
});

test('sign-out revokes every token of its session, and no other session', async () => {
  const refreshed = await refreshSession(team.responder);
  const otherSession = await createSessionFor(server.services, team.responder.user.email);
  expect(
    (await server.sendRequest('POST', '/auth/sign-out', { token: refreshed.token })).data,
  ).toEqual({});
  expect(await checkToken(team.responder.token)).toBe('unauthenticated');
  expect(await checkToken(refreshed.token)).toBe('unauthenticated');
  expect(await checkToken(otherSession.token)).toBe(200);
});

test('a token that is unsigned, signed with another key or truncated is refused', async () => {
  const claims = decodeJwt(team.admin.token);
  const tokens = [
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32, 'other')),
    team.admin.token.slice(0, -4),
  ];
  expect(await Promise.all(tokens.map(checkToken))).toEqual(Array(3).fill('unauthenticated'));
});

test('deactivation answers 403, and its sessions stay revoked after reactivation', async () => {
  const { token, user } = team.responder;
  await startSignIn();
  await setResponderActive(false);
  expect(await checkToken(token)).toBe('user_inactive');
  expect((await startSignIn()).code).toBe('user_inactive');
  const body = { email: user.email, code: server.getSignInCode(user.email) };
  expect((await server.sendRequest('POST', '/auth/code/verify', { body })).code).toBe(
    'user_inactive',
  );

  await setResponderActive(true);
  expect(await checkToken(token)).toBe('unauthenticated');
  expect(await checkToken((await createSessionFor(server.services, user.email)).token)).toBe(200);
});

test('suspension refuses requests and sign-in until the body is reinstated', async () => {
  await server.services.accreditation.applyDecision(team.body.id, 'suspend');
  expect(await checkToken(team.responder.token)).toBe('body_suspended');
  expect((await startSignIn()).code).toBe('body_suspended');

  await server.services.accreditation.applyDecision(team.body.id, 'approve');
  expect(await checkToken(team.responder.token)).toBe(200);
  expect((await startSignIn()).status).toBe(200);
});

test('a platform admin has no body, and loses access when removed from PLATFORM_ADMIN_EMAILS', async () => {
  const session = await refreshSession(await server.signInPlatformAdmin());
  expect(session).toMatchObject({ body: null, user: { role: 'platform_admin', bodyId: null } });
  expect(await checkToken(session.token)).toBe('unauthenticated');
  const body = { email: session.user.email };
  expect((await otherInstance.sendRequest('POST', '/auth/start', { body })).code).toBe(
    'user_not_found',
  );
});
