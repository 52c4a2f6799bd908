import type { Member } from '@reliefmark/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { PLATFORM_ADMIN_EMAIL } from '../../dev/testLogins';
import type { TestTeam } from '../support/testServer';
import {
  countOutcomes,
  MINUTE_MS,
  runConcurrently,
  startServerFixture,
} from './support/serverFixture';
import { createSyncClient } from './support/syncClient';

const server = await startServerFixture();

let team: TestTeam;

beforeEach(async () => {
  team = await server.createTeam();
});

function inviteUser(email: string, { token } = team.admin) {
  return server.sendRequest('POST', '/users/invite', { token, body: { email, role: 'responder' } });
}

function updateMember({ user }: TestTeam['admin'], body: object, { token } = team.admin) {
  return server.sendRequest('PATCH', `/users/${user.id}`, { token, body });
}

function updateProfile(body: object) {
  return server.sendRequest('PATCH', '/users/me', { token: team.responder.token, body });
}

async function listMembers({ token } = team.admin): Promise<Member[]> {
  return (await server.sendRequest('GET', '/users', { token })).data.users;
}

describe('an invitation', () => {
  test('creates and mails a user of an allowed domain or its subdomain', async () => {
    const email = `unit7@fire.${team.domain}`;
    const { status, data } = await inviteUser(` ${email.toUpperCase()}`);
    expect(status).toBe(201);
    expect(data.user).toMatchObject({
      email,
      bodyId: team.body.id,
      role: 'responder',
      active: true,
      invitedBy: team.admin.user.id,
      lastContactAt: null,
    });
    expect(await listMembers()).toContainEqual(data.user);
    expect(server.mailer.listMessages(email)).toMatchObject([
      { subject: expect.stringContaining(team.body.name) },
    ]);
  });

  test('outside the allowed domains creates no user', async () => {
    for (const domain of ['elsewhere.example', `not${team.domain}`, `${team.domain}.example`]) {
      expect((await inviteUser(`unit7@${domain}`)).code).toBe('email_domain_not_allowed');
    }
    expect(await listMembers()).toHaveLength(3);
  });

  test('of one email by several bodies at once succeeds for one', async () => {
    const teams = await runConcurrently(4, index =>
      server.createTeam({ allowedDomains: [`district${index}.example`, 'shared.example'] }),
    );
    const responses = await runConcurrently(12, index =>
      inviteUser('unit7@shared.example', teams[index % 4]!.admin),
    );
    expect(countOutcomes(responses)).toEqual({ 201: 1, email_in_use: 11 });
  });

  test("of a platform admin's email is refused", async () => {
    const { admin } = await server.createTeam({ allowedDomains: ['reliefmark.example'] });
    expect((await inviteUser(PLATFORM_ADMIN_EMAIL, admin)).code).toBe('email_in_use');
  });
});

describe('the last active admin', () => {
  test.each([{ active: false }, { role: 'responder' }])('cannot be changed to %o', async update => {
    await updateMember(team.colleague, { role: 'body_admin', active: false });
    expect((await updateMember(team.admin, update)).code).toBe('last_body_admin');
    expect(await listMembers()).toContainEqual(
      expect.objectContaining({ role: 'body_admin', active: true }),
    );
  });

  test('remains when all admins step down at once', async () => {
    const admins = [team.admin, team.responder, team.colleague];
    for (const member of admins) await updateMember(member, { role: 'body_admin' });
    const responses = await Promise.all(
      admins.map(admin => updateMember(admin, { role: 'responder' }, admin)),
    );
    expect(countOutcomes(responses)).toEqual({ 200: 2, last_body_admin: 1 });
  });

  test('remains when two admins deactivate each other at once', async () => {
    await updateMember(team.colleague, { role: 'body_admin' });
    const responses = await Promise.all([
      updateMember(team.colleague, { active: false }),
      updateMember(team.admin, { active: false }, team.colleague),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });
});

test('a request authenticated before a deactivation cannot undo it', async () => {
  await updateMember(team.colleague, { role: 'body_admin' });
  const session = {
    ...team.colleague,
    ...(await server.services.sessions.verifySessionToken(team.colleague.token)),
    body: team.body,
  };
  await updateMember(team.colleague, { active: false });
  await expect(
    server.services.team.updateMember(session, session.user.id, { active: true }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('only a body admin sees emails, from the request after a role change', async () => {
  expect((await listMembers(team.responder)).filter(member => 'email' in member)).toEqual([]);
  await updateMember(team.responder, { role: 'body_admin' });
  expect((await listMembers(team.responder)).filter(member => member.email)).toHaveLength(3);
});

test('a profile update changes the name and language, and nothing else', async () => {
  const { data } = await updateProfile({
    displayName: ' Lancha  São João 🚤',
    language: 'pt-BR',
    role: 'body_admin',
  });
  expect(data.user).toMatchObject({
    displayName: 'Lancha São João 🚤',
    language: 'pt-BR',
    role: 'responder',
  });
  expect(await listMembers()).toContainEqual(data.user);
});

test('membershipVersion rises only when the body or a user changes', async () => {
  const getVersion = async () =>
    (await createSyncClient(server, team.admin).pullPage()).data.membershipVersion;
  const regionBounds = [179, -18, -179, -16];
  const steps: [() => unknown, number][] = [
    [() => inviteUser(`unit7@${team.domain}`), 1],
    [() => inviteUser(`unit7@${team.domain}`), 0],
    [() => updateMember(team.colleague, { active: false }), 1],
    [() => updateProfile({ displayName: 'Boat team 9' }), 1],
    [() => updateProfile({ displayName: 'Boat team 9' }), 0],
    [
      () =>
        server.sendRequest('PATCH', '/bodies/me', {
          token: team.admin.token,
          body: { regionBounds },
        }),
      1,
    ],
    [() => server.advanceClock(10 * MINUTE_MS), 0],
  ];
  for (const [runStep, expectedIncrease] of steps) {
    const version = await getVersion();
    await runStep();
    expect(await getVersion()).toBe(version + expectedIncrease);
  }
  const { data } = await server.sendRequest('POST', '/auth/refresh', {
    token: team.responder.token,
  });
  expect(data.body.regionBounds).toEqual(regionBounds);
});
