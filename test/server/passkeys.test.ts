import { beforeEach, describe, expect, test } from 'vitest';
import type { TestTeam } from '../support/testServer';
import {
  countOutcomes,
  DAY_MS,
  MINUTE_MS,
  runConcurrently,
  startServerFixture,
} from './support/serverFixture';
import {
  type CeremonyOverrides,
  createSoftwareAuthenticator,
} from './support/softwareAuthenticator';

const PUBLIC_URL = 'https://relief.example:8443';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = await startServerFixture({
  environment: {
    PUBLIC_URL,
    IOS_APP_ID: 'TEAM123456.org.reliefmark.app',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  },
});
const otherInstance = await server.startInstance();

const INVALID_CEREMONIES: [string, CeremonyOverrides][] = [
  ['no user verification', { isUserVerified: false }],
  ['another origin', { origin: 'https://other.example' }],
  ['another Android certificate', { origin: 'android:apk-key-hash:AAAA' }],
  ['another relying party', { rpId: 'other.example' }],
];

let team: TestTeam;
let authenticator: ReturnType<typeof createSoftwareAuthenticator>;

beforeEach(async () => {
  team = await server.createTeam();
  authenticator = createSoftwareAuthenticator(PUBLIC_URL);
});

async function getRegistrationOptions({ token } = team.responder) {
  return (await server.sendRequest('POST', '/auth/passkey/options', { token })).data.options;
}

function sendCredential(credential: object, { token } = team.responder) {
  return server.sendRequest('POST', '/auth/passkey/register', { token, body: { credential } });
}

async function registerPasskey(overrides?: CeremonyOverrides, member = team.responder) {
  return sendCredential(
    authenticator.createCredential(await getRegistrationOptions(member), overrides),
    member,
  );
}

async function startSignIn(method?: string) {
  const body = { email: team.responder.user.email, method };
  return (await server.sendRequest('POST', '/auth/start', { body })).data;
}

function sendAssertion(credential: object, { user } = team.responder, instance = otherInstance) {
  return instance.sendRequest('POST', '/auth/passkey/verify', {
    body: { email: user.email, credential },
  });
}

async function signInWithPasskey(overrides?: CeremonyOverrides) {
  return sendAssertion(authenticator.getAssertion((await startSignIn()).options, overrides));
}

async function listPasskeys({ token } = team.responder) {
  return (await server.sendRequest('GET', '/auth/passkeys', { token })).data.passkeys;
}

function listUsedChallenges() {
  return server.queryDatabase('SELECT * FROM used_challenges WHERE user_id = ?', [
    team.responder.user.id,
  ]);
}

describe('deactivation', () => {
  function setActive(active: boolean) {
    return server.services.team.updateMember(team.admin, team.responder.user.id, { active });
  }

  test('removes the passkeys, so a lost phone cannot sign in after reactivation', async () => {
    await registerPasskey();
    const assertion = authenticator.getAssertion((await startSignIn()).options);
    await setActive(false);
    await setActive(true);
    expect((await sendAssertion(assertion)).code).toBe('invalid_passkey');
    expect(await startSignIn()).toEqual({ method: 'code' });
  });

  test('refuses a registration whose session was checked earlier', async () => {
    const credential = authenticator.createCredential(await getRegistrationOptions());
    await setActive(false);
    await expect(
      server.services.passkeys.registerPasskey(team.responder.user, credential),
    ).rejects.toMatchObject({ code: 'user_inactive' });
  });

  test('leaves the passkeys of colleagues', async () => {
    await registerPasskey({}, team.colleague);
    await setActive(false);
    expect(await listPasskeys(team.colleague)).toHaveLength(1);
  });
});

describe('registration', () => {
  test('requires a discoverable credential and user verification, and excludes known credentials', async () => {
    const { data } = await registerPasskey();
    expect(data.passkey).toEqual({
      id: expect.any(String),
      createdAt: expect.any(String),
      lastUsedAt: null,
    });
    expect(await listPasskeys()).toEqual([data.passkey]);
    expect(await getRegistrationOptions()).toMatchObject({
      rp: { id: 'relief.example' },
      user: {
        id: Buffer.from(team.responder.user.id).toString('base64url'),
        name: team.responder.user.email,
        displayName: 'Boat team 2',
      },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: [{ id: authenticator.id }],
    });
  });

  test.each([
    ...INVALID_CEREMONIES,
    ['a certificate attestation', { format: 'android-key' }] as const,
  ])('refuses %s', async (_name, overrides) => {
    expect((await registerPasskey(overrides)).code).toBe('invalid_passkey');
    expect(await listPasskeys()).toEqual([]);
  });

  test("refuses a used challenge, a sign-in challenge and another user's challenge", async () => {
    const usedOptions = await getRegistrationOptions();
    await sendCredential(authenticator.createCredential(usedOptions));
    const otherOptions = [(await startSignIn()).options, await getRegistrationOptions(team.admin)];
    for (const options of [usedOptions, ...otherOptions]) {
      const credential = createSoftwareAuthenticator(PUBLIC_URL).createCredential(options);
      expect((await sendCredential(credential)).code).toBe('invalid_passkey');
    }
    expect(await listPasskeys()).toHaveLength(1);
  });

  test('refuses a credential that another user registered', async () => {
    await registerPasskey();
    expect((await registerPasskey({}, team.admin)).code).toBe('invalid_passkey');
  });
});

describe('sign-in', () => {
  beforeEach(async () => void (await registerPasskey()));

  test.each([PUBLIC_URL, 'https://relief.example', ANDROID_ORIGIN])(
    'succeeds from origin %s',
    async origin => {
      const { data } = await signInWithPasskey({ origin });
      expect(data.user.id).toBe(team.responder.user.id);
      expect(await listPasskeys(data)).toMatchObject([{ lastUsedAt: expect.any(String) }]);
    },
  );

  test('mails a code only when one is asked for', async () => {
    expect(await startSignIn()).toMatchObject({
      method: 'passkey',
      options: { userVerification: 'required', allowCredentials: [{ id: authenticator.id }] },
    });
    expect(server.getSignInCode(team.responder.user.email)).toBeUndefined();
    expect(await startSignIn('code')).toEqual({ method: 'code' });
    expect(server.getSignInCode(team.responder.user.email)).toMatch(/^\d{6}$/);
  });

  test.each(INVALID_CEREMONIES)('refuses %s', async (_name, overrides) => {
    expect((await signInWithPasskey(overrides)).code).toBe('invalid_passkey');
  });

  test("refuses another key's signature, another user's email and a forged challenge", async () => {
    const { options } = await startSignIn();
    const responses = [
      await sendAssertion({
        ...createSoftwareAuthenticator(PUBLIC_URL).getAssertion(options),
        id: authenticator.id,
      }),
      await sendAssertion(authenticator.getAssertion(options), team.admin),
      await sendAssertion(
        authenticator.getAssertion({ challenge: `_${options.challenge.slice(1)}` }),
      ),
      await sendAssertion(authenticator.getAssertion({ challenge: '' })),
    ];
    expect(countOutcomes(responses)).toEqual({ invalid_passkey: 4 });
  });

  test('accepts a challenge once across instances, in any base64 spelling', async () => {
    const { options } = await startSignIn();
    const assertion = authenticator.getAssertion(options);
    const responses = await runConcurrently(8, index =>
      sendAssertion(assertion, team.responder, index % 2 ? server : otherInstance),
    );
    responses.push(
      await sendAssertion(authenticator.getAssertion({ challenge: `${options.challenge}=` })),
    );
    expect(countOutcomes(responses)).toEqual({ 200: 1, invalid_passkey: 8 });
  });

  test('refuses a challenge after five minutes', async () => {
    const assertion = authenticator.getAssertion((await startSignIn()).options);
    server.advanceClock(5 * MINUTE_MS);
    expect((await sendAssertion(assertion)).code).toBe('invalid_passkey');
  });

  test('refuses a signature counter that did not rise', async () => {
    expect((await signInWithPasskey({ counter: 7 })).status).toBe(200);
    expect((await signInWithPasskey({ counter: 7 })).code).toBe('invalid_passkey');
  });

  test("anonymous calls store nothing and leave the user's ceremony valid", async () => {
    const { options } = await startSignIn();
    const rowsBefore = await listUsedChallenges();
    await runConcurrently(20, () => startSignIn());
    await sendAssertion(createSoftwareAuthenticator(PUBLIC_URL).getAssertion(options));
    expect(await listUsedChallenges()).toEqual(rowsBefore);
    expect((await sendAssertion(authenticator.getAssertion(options))).status).toBe(200);
  });

  test('deletes used challenges after a day', async () => {
    await signInWithPasskey();
    server.advanceClock(DAY_MS + MINUTE_MS);
    await signInWithPasskey();
    expect(await listUsedChallenges()).toHaveLength(1);
  });

  test('only its owner removes a passkey, which then signs nobody in', async () => {
    const assertion = authenticator.getAssertion((await startSignIn()).options);
    const path = `/auth/passkeys/${(await listPasskeys())[0].id}`;
    expect((await server.sendRequest('DELETE', path, { token: team.admin.token })).code).toBe(
      'not_found',
    );
    const { data } = await server.sendRequest('DELETE', path, { token: team.responder.token });
    expect(data).toEqual({ passkeys: [] });
    expect((await sendAssertion(assertion)).code).toBe('invalid_passkey');
    expect(await startSignIn()).toEqual({ method: 'code' });
  });
});

test('serves both association files from the configuration', async () => {
  const apple = await server.sendRequest('GET', '/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect(apple.envelope).toEqual({ webcredentials: { apps: ['TEAM123456.org.reliefmark.app'] } });
  expect((await server.sendRequest('GET', '/.well-known/assetlinks.json')).envelope).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'org.reliefmark.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
