import { randomUUID } from 'node:crypto';
import type { AccreditationRequest, ReviewedBody } from '@reliefmark/domain';
import { describe, expect, test } from 'vitest';
import { createSessionFor } from '../../dev/seed/accounts';
import { PLATFORM_ADMIN_EMAIL } from '../../dev/testLogins';
import { buildAccreditationRequest } from '../support/testServer';
import {
  countOutcomes,
  createClientHeaders,
  runConcurrently,
  startServerFixture,
} from './support/serverFixture';

const SECOND_ADMIN_EMAIL = 'desk2@reliefmark.example';

const server = await startServerFixture({
  environment: { PLATFORM_ADMIN_EMAILS: `${PLATFORM_ADMIN_EMAIL}, ${SECOND_ADMIN_EMAIL}` },
});
const { token } = await server.signInPlatformAdmin();

function sendSubmission(body: object, headers = createClientHeaders()) {
  return server.sendRequest('POST', '/bodies', { body, headers });
}

async function submitBody(overrides?: Partial<AccreditationRequest>): Promise<ReviewedBody> {
  return (await sendSubmission(buildAccreditationRequest(overrides))).data.body;
}

function sendDecision({ id }: { id: string }, decision: string, reason = 'No mandate') {
  return server.sendRequest('POST', `/admin/bodies/${id}/${decision}`, { token, body: { reason } });
}

async function findListedBody({ id }: { id: string }, status = '') {
  const { data } = await server.sendRequest('GET', `/admin/bodies?status=${status}`, { token });
  return (data.bodies as ReviewedBody[]).find(body => body.id === id);
}

function listSubjects(recipient: string, bodyName = '') {
  return server.mailer
    .listMessages(recipient)
    .map(message => message.subject)
    .filter(subject => subject.includes(bodyName));
}

describe('a request', () => {
  test('is normalised, and answered with only its own fields, id and status', async () => {
    const request = buildAccreditationRequest({
      allowedDomains: ['typed.example', 'pasted.example'],
    });
    const { status, data } = await sendSubmission({
      ...request,
      status: 'approved',
      country: 'uy',
      contactEmail: ' Admin@Typed.Example',
      allowedDomains: ['@Typed.Example ', 'https://www.pasted.example/contact', 'typed.example'],
    });
    expect(status).toBe(201);
    expect(data.body).toEqual({ ...request, id: expect.any(String), status: 'pending' });
    expect(await findListedBody(data.body, 'pending')).toMatchObject({
      ...request,
      regionBounds: Array(4).fill(expect.any(Number)),
    });
    expect(await findListedBody(data.body, 'approved')).toBeUndefined();
  });

  test.each([
    ['name', { name: ' ' }],
    ['contactEmail', { contactEmail: 'desk' }],
    ['allowedDomains', { allowedDomains: [] }],
    ['allowedDomains.0', { allowedDomains: ['gov.br'] }],
    ['justification', { justification: '🌊'.repeat(1001) }],
  ])('with an invalid %s names that field', async (field, overrides) => {
    const { code, envelope } = await sendSubmission({
      ...buildAccreditationRequest(),
      ...overrides,
    });
    expect([code, ...Object.keys(envelope.details)]).toEqual(['invalid_request', field]);
  });

  test('repeated concurrently is stored and mailed once', async () => {
    const requests = Array.from({ length: 6 }, () =>
      buildAccreditationRequest({ name: 'Repeated' }),
    );
    const responses = await runConcurrently(48, index => sendSubmission(requests[index % 6]!));
    expect(countOutcomes(responses)).toEqual({ 201: 48 });
    expect(new Set(responses.map(({ data }) => data.body.id)).size).toBe(6);
    expect(listSubjects(PLATFORM_ADMIN_EMAIL, 'Repeated')).toHaveLength(6);
  });

  test('is mailed to each platform admin in their own language', async () => {
    const secondAdmin = await createSessionFor(server.services, SECOND_ADMIN_EMAIL);
    await server.sendRequest('PATCH', '/users/me', {
      token: secondAdmin.token,
      body: { language: 'es' },
    });
    await submitBody({ name: 'Cerro Norte' });
    expect(listSubjects(PLATFORM_ADMIN_EMAIL, 'Cerro')).toEqual([
      'Accreditation request from Cerro Norte',
    ]);
    expect(listSubjects(SECOND_ADMIN_EMAIL, 'Cerro')).toEqual([
      'Solicitud de acreditación de Cerro Norte',
    ]);
  });

  test('is limited to 20 valid ones an hour from one address', async () => {
    const headers = createClientHeaders();
    const responses = await runConcurrently(27, index =>
      sendSubmission(index < 5 ? {} : buildAccreditationRequest(), headers),
    );
    expect(countOutcomes(responses)).toEqual({ invalid_request: 5, 201: 20, rate_limited: 2 });
    expect(
      Number(responses.find(({ status }) => status === 429)!.headers.get('retry-after')),
    ).toBeGreaterThan(0);
  });
});

describe('a decision', () => {
  test('to approve, sent concurrently, makes the contact the first body admin once', async () => {
    const body = await submitBody({ name: 'Casavalle' });
    await expect(createSessionFor(server.services, body.contactEmail)).rejects.toMatchObject({
      code: 'body_not_approved',
    });
    const responses = await runConcurrently(6, () => sendDecision(body, 'approve'));
    expect(countOutcomes(responses)).toEqual({ 200: 1, invalid_status_transition: 5 });
    expect(await createSessionFor(server.services, body.contactEmail)).toMatchObject({
      user: { role: 'body_admin' },
      body: { id: body.id, status: 'approved', reviewedAt: expect.any(String) },
    });
    expect(listSubjects(body.contactEmail)).toEqual(['Casavalle is approved on Reliefmark']);
  });

  test('to approve leaves the body pending when its contact belongs to another body', async () => {
    const bodies = await runConcurrently(4, () =>
      submitBody({ contactEmail: 'desk@shared-contact.example' }),
    );
    const responses = await Promise.all(bodies.map(body => sendDecision(body, 'approve')));
    expect(countOutcomes(responses)).toEqual({ 200: 1, email_in_use: 3 });
    const statuses = await Promise.all(
      bodies.map(async body => (await findListedBody(body))!.status),
    );
    expect(statuses).toEqual(responses.map(({ code }) => (code ? 'pending' : 'approved')));
  });

  test('to reject needs a reason, mails it, and lets the body apply again', async () => {
    const body = await submitBody();
    expect((await sendDecision(body, 'reject', ' ')).code).toBe('invalid_request');
    expect((await sendDecision(body, 'reject')).data.body).toMatchObject({
      status: 'rejected',
      rejectReason: 'No mandate',
    });
    expect(server.mailer.listMessages(body.contactEmail)[0]!.text).toContain('No mandate');
    const signInStart = await server.sendRequest('POST', '/auth/start', {
      body: { email: body.contactEmail },
    });
    expect(signInStart).toMatchObject({ status: 403, code: 'body_not_approved' });

    const reapplication = (await sendSubmission(body)).data.body;
    expect(reapplication.id).not.toBe(body.id);
    expect((await sendDecision(reapplication, 'approve')).data.body).toMatchObject({
      status: 'approved',
      warnings: [],
    });
  });

  test.each([
    ['pending', [], ['approve', 'reject']],
    ['approved', ['approve'], ['suspend']],
    ['rejected', ['reject'], []],
    ['suspended', ['approve', 'suspend'], ['approve']],
  ])(
    'on a body that is %s follows the status rules',
    async (_status, earlierDecisions, allowed: string[]) => {
      for (const decision of ['approve', 'reject', 'suspend']) {
        const body = await submitBody();
        for (const earlierDecision of earlierDecisions) await sendDecision(body, earlierDecision);
        expect((await sendDecision(body, decision)).code).toBe(
          allowed.includes(decision) ? undefined : 'invalid_status_transition',
        );
      }
    },
  );

  test('on an unknown or malformed id gets body_not_found', async () => {
    const responses = [
      await sendDecision({ id: randomUUID() }, 'approve'),
      await sendDecision({ id: '7' }, 'approve'),
    ];
    expect(countOutcomes(responses)).toEqual({ body_not_found: 2 });
  });
});

describe('the reviewer is warned', () => {
  test('of a public mail domain and of a contact outside the domains', async () => {
    const body = await submitBody({
      allowedDomains: ['gmail.com', 'example.com'],
      contactEmail: 'desk@elsewhere.example',
    });
    expect((await findListedBody(body))!.warnings).toEqual([
      { code: 'public_mail_domain', domain: 'gmail.com' },
      { code: 'contact_outside_domains', domain: 'elsewhere.example' },
    ]);
  });

  test.each([
    ['same.example', 'same.example', true],
    ['parent.example', 'fire.parent.example', true],
    ['fire.sibling.example', 'police.sibling.example', false],
    ['city.example', 'notcity.example', false],
  ])('that %s and %s overlap: %s', async (firstDomain, secondDomain, isOverlap) => {
    const bodies = [
      await submitBody({ allowedDomains: [firstDomain] }),
      await submitBody({ allowedDomains: [secondDomain], name: 'Second body' }),
    ];
    for (const body of bodies) {
      const expected = isOverlap ? [{ code: 'domain_in_use', domain: body.allowedDomains[0] }] : [];
      expect((await findListedBody(body))!.warnings).toEqual(expected);
    }
  });
});
