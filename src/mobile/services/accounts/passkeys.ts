import { ApiError, type Passkey } from '@reliefmark/domain';
import type { PasskeyClient, PasskeyOutcome } from '../../platform/adapters';
import type { ApiClient } from '../apiClient';

type PasskeyRegistration =
  { status: 'completed'; passkey: Passkey } | Exclude<PasskeyOutcome, { status: 'completed' }>;

export async function listPasskeys(api: ApiClient): Promise<Passkey[]> {
  return (await api.sendRequest<{ passkeys: Passkey[] }>('GET', '/auth/passkeys')).passkeys;
}

export async function registerPasskey(
  api: ApiClient,
  client: PasskeyClient,
): Promise<PasskeyRegistration> {
  const { options } = await api.sendRequest<{ options: object }>('POST', '/auth/passkey/options');
  const outcome = await client.createCredential(options);
  if (outcome.status !== 'completed') return outcome;
  const { passkey } = await api.sendRequest<{ passkey: Passkey }>(
    'POST',
    '/auth/passkey/register',
    { body: { credential: outcome.credential } },
  );
  return { status: 'completed', passkey };
}

/** Resolves to the remaining passkeys. */
export async function removePasskey(api: ApiClient, passkeyId: string): Promise<Passkey[]> {
  const path = `/auth/passkeys/${encodeURIComponent(passkeyId)}`;
  try {
    return (await api.sendRequest<{ passkeys: Passkey[] }>('DELETE', path)).passkeys;
  } catch (error) {
    // Another device, or a request whose response was lost, has already removed it.
    if (error instanceof ApiError && error.status === 404) return listPasskeys(api);
    throw error;
  }
}
