import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { DataCipher } from './encryption.service';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const EXPIRY_BYTES = 6;
/** The expiry time, then a 16-byte nonce. */
const PAYLOAD_BYTES = EXPIRY_BYTES + 16;

export interface ChallengeScope {
  ceremony: 'registration' | 'authentication';
  userId: string;
}

function appendSignature(
  cipher: DataCipher,
  { ceremony, userId }: ChallengeScope,
  payload: Buffer,
): Buffer<ArrayBuffer> {
  const signature = cipher.computeHash(
    'challenge',
    `${ceremony}:${userId}:${payload.toString('hex')}`,
  );
  return Buffer.concat([payload, Buffer.from(signature, 'base64url')]);
}

/**
 * A challenge is signed instead of stored, so an anonymous `/auth/start` writes nothing and cannot
 * displace a ceremony in progress. It is recorded in the database when it is used.
 */
export function createChallenge(
  cipher: DataCipher,
  scope: ChallengeScope,
  nowMs: number,
): Buffer<ArrayBuffer> {
  const payload = randomBytes(PAYLOAD_BYTES);
  payload.writeUIntBE(nowMs + CHALLENGE_LIFETIME_MS, 0, EXPIRY_BYTES);
  return appendSignature(cipher, scope, payload);
}

/** Compares the base64url text, so that another spelling of a used challenge is not accepted. */
export function isValidChallenge(
  cipher: DataCipher,
  scope: ChallengeScope,
  challenge: string,
  nowMs: number,
): boolean {
  const payload = Buffer.from(challenge, 'base64url').subarray(0, PAYLOAD_BYTES);
  const expected = Buffer.from(appendSignature(cipher, scope, payload).toString('base64url'));
  const received = Buffer.from(challenge);
  return (
    received.length === expected.length &&
    timingSafeEqual(received, expected) &&
    nowMs < payload.readUIntBE(0, EXPIRY_BYTES)
  );
}
