import { randomUUID } from 'node:crypto';
import { ApiError, type Passkey, toTimestamp, type User } from '@reliefmark/domain';
import {
  type AuthenticationResponseJSON,
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
  verifyAuthenticationResponse,
  type VerifyAuthenticationResponseOpts,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import type { ServerConfig } from '../config';
import { isDuplicateKeyError } from '../models/database';
import {
  deleteChallengesUsedBefore,
  deletePasskey,
  insertPasskey,
  insertUsedChallenge,
  listUserPasskeys,
  type StoredPasskey,
  updatePasskey,
} from '../models/passkey.model';
import type { Storage } from '../models/storage';
import { lockUser } from '../models/user.model';
import type { ServiceContext } from './context';
import {
  CHALLENGE_LIFETIME_MS,
  type ChallengeScope,
  createChallenge,
  isValidChallenge,
} from './passkeyChallenge';

/** Chromium refuses a ceremony that lists more credentials. */
const MAX_PASSKEYS_PER_USER = 64;
/** Far longer than a challenge's lifetime, so that clock skew between instances allows no replay. */
const USED_CHALLENGE_RETENTION_MS = 24 * 3_600_000;
/** To verify other formats, the library fetches revocation lists from URLs that the client chose. */
const ACCEPTED_ATTESTATION_FORMATS = ['none', 'packed'];

export interface PasskeyService {
  createRegistrationOptions(user: User): Promise<PublicKeyCredentialCreationOptionsJSON>;
  registerPasskey(user: User, response: RegistrationResponseJSON): Promise<Passkey>;
  /** Null when the user has no passkey. */
  createSignInOptions(user: User): Promise<PublicKeyCredentialRequestOptionsJSON | null>;
  /** Consumes the challenge, or throws `invalid_passkey`. */
  verifyAssertion(user: User, response: AuthenticationResponseJSON): Promise<void>;
  listPasskeys(user: User): Promise<Passkey[]>;
  removePasskey(user: User, passkeyId: string): Promise<void>;
}

/** A browser reports its page's origin, iOS `https://<rpId>`, and Android its certificate hash. */
function getExpectedOrigins({ publicUrl, androidCertFingerprints }: ServerConfig): string[] {
  const certificateHashes = androidCertFingerprints.map(fingerprint =>
    Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url'),
  );
  return [
    publicUrl.origin,
    `https://${publicUrl.hostname}`,
    ...certificateHashes.map(hash => `android:apk-key-hash:${hash}`),
  ];
}

function toPasskey({ id, createdAt, lastUsedAt }: StoredPasskey): Passkey {
  return { id, createdAt, lastUsedAt };
}

function toDescriptor({
  credential: { id, transports },
}: StoredPasskey): Pick<StoredPasskey['credential'], 'id' | 'transports'> {
  return { id, transports };
}

function throwInvalidPasskey(): never {
  throw new ApiError(
    'invalid_passkey',
    'credential failed verification, or its challenge is expired or already used',
  );
}

export function createPasskeyService({ config, storage, getTime }: ServiceContext): PasskeyService {
  const rpID = config.publicUrl.hostname;
  const expectedOrigin = getExpectedOrigins(config);

  function getExpectations(
    scope: ChallengeScope,
  ): Omit<VerifyAuthenticationResponseOpts, 'response' | 'credential'> {
    return {
      expectedChallenge: challenge => isValidChallenge(storage.cipher, scope, challenge, getTime()),
      expectedOrigin,
      expectedRPID: rpID,
      requireUserVerification: true,
    };
  }

  async function verifyAttestation(
    userId: string,
    response: RegistrationResponseJSON,
  ): Promise<StoredPasskey['credential']> {
    const attestation = decodeAttestationObject(
      isoBase64URL.toBuffer(response.response.attestationObject),
    );
    if (!ACCEPTED_ATTESTATION_FORMATS.includes(attestation.get('fmt'))) throwInvalidPasskey();
    const { registrationInfo } = await verifyRegistrationResponse({
      response,
      ...getExpectations({ ceremony: 'registration', userId }),
    });
    const { credential } = registrationInfo ?? throwInvalidPasskey();
    return { ...credential, publicKey: isoBase64URL.fromBuffer(credential.publicKey) };
  }

  /** Runs `verifyAndStore` and consumes the challenge, in one transaction under the user's lock. */
  function completeCeremony<Result>(
    userId: string,
    clientDataJson: string,
    verifyAndStore: (transaction: Storage, passkeys: StoredPasskey[]) => Promise<Result>,
  ): Promise<Result> {
    return storage
      .runTransaction(async transaction => {
        // A deactivation can commit between the session check and this lock.
        if (!(await lockUser(transaction, userId))!.active) {
          throw new ApiError('user_inactive', 'user is deactivated');
        }
        const result = await verifyAndStore(
          transaction,
          await listUserPasskeys(transaction, userId),
        );
        const { challenge } = decodeClientDataJSON(clientDataJson);
        await deleteChallengesUsedBefore(
          transaction,
          userId,
          getTime() - USED_CHALLENGE_RETENTION_MS,
        );
        await insertUsedChallenge(transaction, userId, challenge, getTime());
        return result;
      })
      .catch((error: unknown) => {
        if (isDuplicateKeyError(error)) throwInvalidPasskey();
        throw error;
      });
  }

  return {
    async createRegistrationOptions({ id: userId, email, displayName }) {
      return generateRegistrationOptions({
        rpName: 'Reliefmark',
        rpID,
        userID: Buffer.from(userId),
        userName: email,
        userDisplayName: displayName,
        challenge: createChallenge(storage.cipher, { ceremony: 'registration', userId }, getTime()),
        timeout: CHALLENGE_LIFETIME_MS,
        excludeCredentials: (await listUserPasskeys(storage, userId)).map(toDescriptor),
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      });
    },

    registerPasskey: ({ id: userId }, response) =>
      completeCeremony(userId, response.response.clientDataJSON, async (transaction, passkeys) => {
        if (passkeys.length >= MAX_PASSKEYS_PER_USER) {
          throw new ApiError(
            'invalid_request',
            `a user can have at most ${MAX_PASSKEYS_PER_USER} passkeys`,
          );
        }
        const passkey: StoredPasskey = {
          id: randomUUID(),
          userId,
          credential: await verifyAttestation(userId, response).catch(throwInvalidPasskey),
          createdAt: toTimestamp(getTime()),
          lastUsedAt: null,
        };
        await insertPasskey(transaction, passkey);
        return toPasskey(passkey);
      }),

    async createSignInOptions({ id: userId }) {
      const passkeys = await listUserPasskeys(storage, userId);
      if (passkeys.length === 0) return null;
      return generateAuthenticationOptions({
        rpID,
        challenge: createChallenge(
          storage.cipher,
          { ceremony: 'authentication', userId },
          getTime(),
        ),
        timeout: CHALLENGE_LIFETIME_MS,
        allowCredentials: passkeys.map(toDescriptor),
        userVerification: 'required',
      });
    },

    verifyAssertion: ({ id: userId }, response) =>
      completeCeremony(userId, response.response.clientDataJSON, async (transaction, passkeys) => {
        const passkey =
          passkeys.find(({ credential }) => credential.id === response.id) ?? throwInvalidPasskey();
        const { credential } = passkey;
        const { verified, authenticationInfo } = await verifyAuthenticationResponse({
          response,
          credential: { ...credential, publicKey: isoBase64URL.toBuffer(credential.publicKey) },
          ...getExpectations({ ceremony: 'authentication', userId }),
        }).catch(throwInvalidPasskey);
        if (!verified) throwInvalidPasskey();
        await updatePasskey(transaction, {
          ...passkey,
          credential: { ...credential, counter: authenticationInfo.newCounter },
          lastUsedAt: toTimestamp(getTime()),
        });
      }),

    listPasskeys: async user => (await listUserPasskeys(storage, user.id)).map(toPasskey),

    async removePasskey(user, passkeyId) {
      if (!(await deletePasskey(storage, user.id, passkeyId))) {
        throw new ApiError('not_found', 'id does not name a passkey of this user');
      }
    },
  };
}
