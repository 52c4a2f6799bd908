import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

export interface CeremonyOverrides {
  origin?: string;
  rpId?: string;
  isUserVerified?: boolean;
  counter?: number;
  format?: string;
}

function computeSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

function encodeCborMap(entries: [string | number, unknown][]) {
  return Buffer.from(isoCBOR.encode(new Map(entries) as Parameters<typeof isoCBOR.encode>[0]));
}

/** One ES256 credential. Like a synced passkey, its signature counter stays 0 by default. */
export function createSoftwareAuthenticator(defaultOrigin = 'http://localhost') {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');

  function buildSignedData(
    type: string,
    challenge: string,
    overrides: CeremonyOverrides,
    flags = 0,
  ) {
    const {
      origin = defaultOrigin,
      rpId = new URL(defaultOrigin).hostname,
      isUserVerified = true,
      counter = 0,
    } = overrides;
    const flagsAndCounter = Buffer.alloc(5);
    flagsAndCounter.writeUInt8(flags | USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0));
    flagsAndCounter.writeUInt32BE(counter, 1);
    return {
      clientData: Buffer.from(JSON.stringify({ type, challenge, origin })),
      authenticatorData: Buffer.concat([computeSha256(rpId), flagsAndCounter]),
    };
  }

  /** Has only the members that react-native-passkey always returns. */
  function buildCredential(response: Record<string, Buffer>) {
    const entries = Object.entries(response).map(([name, bytes]) => [
      name,
      bytes.toString('base64url'),
    ]);
    return { id, response: Object.fromEntries(entries) };
  }

  return {
    id,

    createCredential({ challenge }: { challenge: string }, overrides: CeremonyOverrides = {}) {
      const { clientData, authenticatorData } = buildSignedData(
        'webauthn.create',
        challenge,
        overrides,
        HAS_CREDENTIAL_DATA,
      );
      const { x, y } = publicKey.export({ format: 'jwk' });
      // RFC 9053 labels: key type EC2, algorithm ES256, curve P-256, x, y.
      const coseKey = encodeCborMap([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x!, 'base64url')],
        [-3, Buffer.from(y!, 'base64url')],
      ]);
      const aaguid = Buffer.alloc(16);
      const idLength = Buffer.from([0, credentialId.length]);
      return buildCredential({
        clientDataJSON: clientData,
        attestationObject: encodeCborMap([
          ['fmt', overrides.format ?? 'none'],
          ['attStmt', new Map()],
          ['authData', Buffer.concat([authenticatorData, aaguid, idLength, credentialId, coseKey])],
        ]),
      });
    },

    getAssertion({ challenge }: { challenge: string }, overrides: CeremonyOverrides = {}) {
      const { clientData, authenticatorData } = buildSignedData(
        'webauthn.get',
        challenge,
        overrides,
      );
      const signedBytes = Buffer.concat([authenticatorData, computeSha256(clientData)]);
      return buildCredential({
        clientDataJSON: clientData,
        authenticatorData,
        signature: sign('sha256', signedBytes, privateKey),
      });
    },
  };
}
