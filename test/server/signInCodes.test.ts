import { beforeEach, describe, expect, test } from 'vitest';
import {
  countOutcomes,
  createClientHeaders,
  DAY_MS,
  MINUTE_MS,
  runConcurrently,
  startServerFixture,
} from './support/serverFixture';

const server = await startServerFixture();
const instances = [server, await server.startInstance()];

let email: string;
let clientHeaders: Record<string, string>;

beforeEach(async () => {
  email = (await server.createTeam()).responder.user.email;
  clientHeaders = createClientHeaders();
});

/** `index` selects the instance. */
function startSignIn(index = 0, headers = clientHeaders) {
  return instances[index % 2]!.sendRequest('POST', '/auth/start', { body: { email }, headers });
}

async function requestCode() {
  expect((await startSignIn()).data).toEqual({ method: 'code' });
  return server.getSignInCode(email);
}

function verifyCode(code: string, index = 1) {
  return instances[index % 2]!.sendRequest('POST', '/auth/code/verify', {
    body: { email, code },
    headers: createClientHeaders(),
  });
}

function sendWrongGuesses(code: string, count: number) {
  return runConcurrently(count, index =>
    verifyCode(String((Number(code) + index + 1) % 1_000_000).padStart(6, '0'), index),
  );
}

describe('a code', () => {
  test('signs in once, even when sent concurrently to two instances', async () => {
    const code = await requestCode();
    const responses = await runConcurrently(10, index => verifyCode(code, index));
    expect(countOutcomes(responses)).toEqual({ 200: 1, invalid_code: 9 });
  });

  test('is accepted as typed: spaced digits, and an email in capitals with a trailing space', async () => {
    const expectedEmail = email;
    email = `${email.toUpperCase()} `;
    const code = await requestCode();
    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`)).data.user.email).toBe(
      expectedEmail,
    );
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes gets status %i', async (minutes, expectedStatus) => {
    const code = await requestCode();
    server.advanceClock(minutes * MINUTE_MS + 1);
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i concurrent wrong guesses gets status %i', async (guessCount, expectedStatus) => {
    const code = await requestCode();
    await sendWrongGuesses(code, guessCount);
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test('is compared with only 5 of 60 concurrent guesses on two instances', async () => {
    expect(countOutcomes(await sendWrongGuesses(await requestCode(), 60))).toEqual({
      invalid_code: 60,
    });
    const rows = await server.queryDatabase(
      'SELECT * FROM sign_in_codes ORDER BY issued_at DESC LIMIT 1',
    );
    expect(rows).toMatchObject([{ failed_attempt_count: 5, code_hash: null }]);
  });

  test('stays invalid after a newer code is issued and used', async () => {
    const earlierCode = await requestCode();
    expect((await verifyCode(await requestCode())).status).toBe(200);
    expect((await verifyCode(earlierCode)).code).toBe('invalid_code');
  });

  test('does not sign in another user', async () => {
    const code = await requestCode();
    email = email.replace('responder@', 'admin@');
    expect((await verifyCode(code)).code).toBe('invalid_code');
  });
});

describe('issue limits hold under concurrent requests to two instances', () => {
  test('5 codes in 15 minutes and 10 in a day from one address', async () => {
    expect(countOutcomes(await runConcurrently(12, startSignIn))).toEqual({
      200: 5,
      rate_limited: 7,
    });
    server.advanceClock(10 * MINUTE_MS + 100);
    const retryAfterSeconds = Number((await startSignIn()).headers.get('retry-after'));
    expect(retryAfterSeconds).toBeGreaterThan(0);
    expect(retryAfterSeconds).toBeLessThanOrEqual(300);

    server.advanceClock(5 * MINUTE_MS);
    expect(countOutcomes(await runConcurrently(6, startSignIn))).toEqual({
      200: 5,
      rate_limited: 1,
    });
    server.advanceClock(20 * MINUTE_MS);
    expect((await startSignIn()).code).toBe('rate_limited');
    expect((await startSignIn(0, createClientHeaders())).status).toBe(200);
    server.advanceClock(DAY_MS);
    expect((await startSignIn()).status).toBe(200);
  });

  test('40 codes in a day from all addresses', async () => {
    const responses = await runConcurrently(45, index => startSignIn(index, createClientHeaders()));
    expect(countOutcomes(responses)).toEqual({ 200: 40, rate_limited: 5 });
  });

  test('one IPv6 subnet, or a client that prepends forwarded addresses, is one address', async () => {
    const responses = await runConcurrently(7, index =>
      startSignIn(index, { 'X-Forwarded-For': `192.0.2.${index}, 2001:db8::${index}` }),
    );
    expect(countOutcomes(responses)).toEqual({ 200: 5, rate_limited: 2 });
  });
});

test('a refused request leaves the latest code valid', async () => {
  await runConcurrently(4, startSignIn);
  const code = await requestCode();
  expect((await startSignIn()).code).toBe('rate_limited');
  expect((await verifyCode(code)).status).toBe(200);
});

test('an unknown email gets user_not_found and no mail', async () => {
  email = 'nobody@unknown.example';
  expect(await startSignIn()).toMatchObject({ status: 404, code: 'user_not_found' });
  expect(server.mailer.listMessages(email)).toEqual([]);
});

test('150 phones behind one address sign in at once, each with mail in its own language', async () => {
  const { admin, domain } = await server.createTeam();
  const headers = { ...clientHeaders, 'Accept-Language': 'pt-PT,en;q=0.5' };
  const responses = await runConcurrently(150, async index => {
    const email = `unit${index}@${domain}`;
    await server.services.team.inviteUser(admin, { email, role: 'responder' });
    await server.sendRequest('POST', '/auth/start', { body: { email }, headers });
    return server.sendRequest('POST', '/auth/code/verify', {
      body: { email, code: server.getSignInCode(email) },
      headers,
    });
  });
  expect(countOutcomes(responses)).toEqual({ 200: 150 });
  expect(responses[0]!.data.isFirstSignIn).toBe(true);
  expect(server.mailer.listMessages(`unit0@${domain}`)[0]!.subject).toBe(
    'Seu código de acesso ao Reliefmark',
  );
});
