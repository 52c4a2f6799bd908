import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { DEV_ENVIRONMENT } from '../../dev/server/environment';
import { createSmtpMailer } from '../../src/server/services/mail.service';
import { startSmtpInbox } from '../support/smtpInbox';
import { buildAccreditationRequest } from '../support/testServer';
import { WAIT_OPTIONS } from './support/databaseTools';
import { countOutcomes, runConcurrently, startServerFixture } from './support/serverFixture';

const inbox = await startSmtpInbox();
afterAll(inbox.stop);
afterEach(() => inbox.setAcceptHook());

const server = await startServerFixture({
  mailer: createSmtpMailer({ smtpUrl: inbox.url, mailFrom: DEV_ENVIRONMENT.MAIL_FROM }),
});
const { accreditation, context } = server.services;

async function createTeam() {
  const team = await server.createTeam();
  await context.mail.flushNotifications();
  return team;
}

function startSignIn(email: string) {
  return server.sendRequest('POST', '/auth/start', { body: { email } });
}

test.each(['en', 'es', 'pt-BR'] as const)(
  'the code is the only number in its %s mail',
  async language => {
    const { responder } = await createTeam();
    await server.services.team.updateProfile(responder, { language });
    await startSignIn(responder.user.email);
    const { subject, text, from } = await inbox.takeMessage(responder.user.email, /\d{6}/);
    expect(`${subject} ${text}`.match(/\d+/g)).toEqual([expect.stringMatching(/^\d{6}$/)]);
    expect(from!.value).toEqual([{ name: 'Reliefmark', address: 'no-reply@reliefmark.example' }]);
  },
);

test('a code that SMTP refuses gives 503, and neither counts nor supersedes the delivered code', async () => {
  const { email } = (await createTeam()).responder.user;
  await startSignIn(email);
  const [code] = (await inbox.takeMessage(email, /\d{6}/)).text!.match(/\d{6}/)!;

  inbox.setAcceptHook(() => Promise.reject(new Error('mailbox unavailable')));
  expect(countOutcomes(await runConcurrently(4, () => startSignIn(email)))).toEqual({
    unavailable: 4,
  });
  expect(
    (await server.sendRequest('POST', '/auth/code/verify', { body: { email, code } })).status,
  ).toBe(200);
  inbox.setAcceptHook();
  expect((await startSignIn(email)).status).toBe(200);
});

test('committed requests are answered while SMTP stalls, and their mail follows', async () => {
  const { admin, domain } = await createTeam();
  const { token } = await server.signInPlatformAdmin();
  let isStalled = true;
  inbox.setAcceptHook(() => vi.waitUntil(() => !isStalled, WAIT_OPTIONS));

  const invitation = { email: `unit7@${domain}`, role: 'responder' };
  const { data } = await server.sendRequest('POST', '/bodies', {
    body: buildAccreditationRequest(),
  });
  const responses = [
    await server.sendRequest('POST', `/admin/bodies/${data.body.id}/approve`, { token }),
    await server.sendRequest('POST', '/users/invite', { token: admin.token, body: invitation }),
  ];
  expect(countOutcomes(responses)).toEqual({ 200: 1, 201: 1 });

  isStalled = false;
  expect((await inbox.takeMessage(data.body.contactEmail)).subject).toContain('is approved');
  expect((await inbox.takeMessage(invitation.email)).subject).toContain('You have been added');
});

test.each([
  'Cerro\r\nBcc: other@elsewhere.example',
  '<b>São João</b> & "Cía" 🚒',
  '{{reason}} $t(signInCode.subject) $&',
  '=?UTF-8?B?QXBwcm92ZWQ=?=',
])('the name %j stays text in the subject and body', async name => {
  const reason = 'First line\n.\nRCPT TO:<other@elsewhere.example>\n<script>{{bodyName}}</script>';
  const { data } = await server.sendRequest('POST', '/bodies', {
    body: buildAccreditationRequest({ name }),
  });
  await accreditation.applyDecision(data.body.id, 'reject', reason);

  const message = await inbox.takeMessage(data.body.contactEmail);
  const expectedName = name.replace('\r\n', ' ');
  expect(message).toMatchObject({
    recipients: [data.body.contactEmail],
    subject: `The accreditation request of ${expectedName} was rejected`,
    text: expect.stringContaining(`${expectedName} was rejected for this reason:\n\n${reason}\n`),
    html: false,
  });
  expect(message.headers.has('bcc')).toBe(false);
});
