import { normalizeNumerals, normalizeSignInCode, type Session } from '@reliefmark/domain';
import type { ApiClient } from '../apiClient';

/** Six digits, optionally in two groups, that are not part of a longer number. */
const CODE_PATTERN = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/;

type SignInChallenge = { method: 'code' } | { method: 'passkey'; options: object };

/** With `method` set to `code`, the server mails a code even if the user has a passkey. */
export function startSignIn(
  api: ApiClient,
  email: string,
  method?: 'code',
): Promise<SignInChallenge> {
  return api.sendRequest('POST', '/auth/start', { body: { email, method } });
}

export function verifySignInCode(api: ApiClient, email: string, code: string): Promise<Session> {
  return api.sendRequest('POST', '/auth/code/verify', { body: { email, code } });
}

export function verifyPasskey(api: ApiClient, email: string, credential: object): Promise<Session> {
  return api.sendRequest('POST', '/auth/passkey/verify', { body: { email, credential } });
}

/** The digits of a typed code, or the code within pasted text that also holds other numbers. */
export function extractSignInCode(input: string): string {
  return normalizeSignInCode(normalizeNumerals(input).match(CODE_PATTERN)?.[1] ?? input);
}
