import {
  type AccessRevokedCode,
  ApiError,
  type Body,
  isAccessRevokedCode,
  type Session,
  type User,
} from '@reliefmark/domain';
import { decodeJwt } from 'jose/jwt/decode';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreAdapters } from '../platform/adapters';
import { type ApiClient, type ApiClientDependencies, createApiClient } from './apiClient';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';
const TOKEN_REFRESH_AGE_MS = 24 * 3600 * 1000;

export interface Account {
  user: User;
  /** Null for a platform admin. */
  body: Body | null;
}

export interface AccountState extends Account {
  token: string | null;
  /** True after a 401. Recording goes on, and sync waits for a new sign-in. */
  needsSignIn: boolean;
  /** True from a user's first sign-in until the welcome steps are finished or skipped. */
  isOnboarding: boolean;
}

/** One user's credentials and the API client that sends them. */
export interface ActiveSession {
  account: StoreApi<AccountState>;
  api: ApiClient;
  /** Stores the token and the account of a sign-in or refresh response. */
  storeSession(session: Session): Promise<void>;
  /** Stores the `user` or `body` that an API call returned. */
  updateAccount(update: Partial<Account>): Promise<void>;
  /** True when the token is a day old, or half-way to its expiry. */
  isRefreshDue(nowMs: number): boolean;
  refreshSession(signal?: AbortSignal): Promise<void>;
  /** Removes the stored credentials, and asks the server to revoke them without waiting for it. */
  end(): Promise<void>;
}

export interface ActiveSessionDependencies {
  adapters: CoreAdapters;
  client: ApiClientDependencies;
  onAccessRevoked(code: AccessRevokedCode): void;
}

/** Every 401, also with a code from a newer server, except one about a submitted credential. */
function isSessionRefused({ status, code }: ApiError): boolean {
  return status === 401 && code !== 'invalid_code' && code !== 'invalid_passkey';
}

function readTokenSubject(token: string): string | undefined {
  try {
    return decodeJwt(token).sub;
  } catch {
    return undefined;
  }
}

export async function loadStoredAccount({
  secureStore,
  settings,
}: CoreAdapters): Promise<Account | null> {
  const json = await settings.getItem(ACCOUNT_KEY);
  // The iOS keychain outlives a reinstall, which the settings do not.
  if (!json) await secureStore.removeItem(TOKEN_KEY).catch(() => {});
  return json ? JSON.parse(json) : null;
}

export function createActiveSession(
  { user, body }: Account,
  dependencies: ActiveSessionDependencies,
): ActiveSession {
  const {
    adapters: { secureStore, settings },
    client,
    onAccessRevoked,
  } = dependencies;
  const account = createStore<AccountState>(() => ({
    user,
    body,
    token: null,
    needsSignIn: false,
    isOnboarding: false,
  }));
  let hasEnded = false;

  /** Reads the keychain on demand, because it can be locked when a background task starts the app. */
  async function getToken(): Promise<string | null> {
    if (!account.getState().token && !hasEnded) {
      const token = await secureStore.getItem(TOKEN_KEY);
      // A crash during a change of user can leave another user's token.
      if (token && readTokenSubject(token) === user.id)
        account.setState(state => ({ token: state.token ?? token }));
    }
    return account.getState().token;
  }

  function createTokenClient(token: string): ApiClient {
    return createApiClient({
      ...client,
      getHeaders: () => ({ ...client.getHeaders(), Authorization: `Bearer ${token}` }),
    });
  }

  const api: ApiClient = {
    async sendRequest(method, path, options) {
      const token = await getToken();
      try {
        if (!token) throw new ApiError('unauthenticated', 'no session token is stored');
        return await createTokenClient(token).sendRequest(method, path, options);
      } catch (error) {
        if (error instanceof ApiError && token === account.getState().token) {
          if (isSessionRefused(error)) account.setState({ needsSignIn: true });
          if (isAccessRevokedCode(error.code)) onAccessRevoked(error.code);
        }
        throw error;
      }
    },
  };

  async function updateAccount(update: Partial<AccountState>): Promise<void> {
    if (hasEnded) return;
    account.setState(update);
    const state = account.getState();
    await settings.setItem(ACCOUNT_KEY, JSON.stringify({ user: state.user, body: state.body }));
  }

  async function storeSession(session: Session): Promise<void> {
    if (hasEnded) return;
    await secureStore.setItem(TOKEN_KEY, session.token);
    if (session.isFirstSignIn) account.setState({ isOnboarding: true });
    await updateAccount({
      user: session.user,
      body: session.body,
      token: session.token,
      needsSignIn: false,
    });
  }

  return {
    account,
    api,
    storeSession,
    updateAccount,
    isRefreshDue(nowMs) {
      const { token } = account.getState();
      const { iat = 0, exp = 0 } = token ? decodeJwt(token) : {};
      return nowMs - iat * 1000 >= Math.min(TOKEN_REFRESH_AGE_MS, ((exp - iat) * 1000) / 2);
    },
    async refreshSession(signal) {
      await storeSession(await api.sendRequest('POST', '/auth/refresh', { signal }));
    },
    async end() {
      const token = await getToken().catch(() => null);
      hasEnded = true;
      account.setState({ token: null });
      try {
        await settings.removeItem(ACCOUNT_KEY);
        await secureStore.removeItem(TOKEN_KEY);
      } finally {
        // Sent last, so that a crash cannot leave the app signed in with a revoked token.
        if (token)
          createTokenClient(token)
            .sendRequest('POST', '/auth/sign-out')
            .catch(() => {});
      }
    },
  };
}
