import type { AccessRevokedCode, Session } from '@reliefmark/domain';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { StorageError, type StorageFailure } from '../database/storageError';
import type { CoreAdapters } from '../platform/adapters';
import {
  type Account,
  type ActiveSession,
  createActiveSession,
  loadStoredAccount,
} from './activeSession';
import type { ApiClientDependencies } from './apiClient';
import { openWorkspace, type Workspace } from './workspace';

export type SessionState =
  | { phase: 'starting' }
  | {
      phase: 'signed_out';
      /** Set when the server ended the session. */
      forcedSignOut?: { code: AccessRevokedCode; email: string; unsentCount: number };
    }
  | { phase: 'platform_admin'; session: ActiveSession }
  | { phase: 'member'; session: ActiveSession; workspace: Workspace }
  | { phase: 'storage_failed'; session: ActiveSession; failure: StorageFailure };

/** Owns the transitions between users. They run one at a time, in the order of the calls. */
export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Opens the stored user's workspace without waiting for the network. */
  restoreSession(): Promise<void>;
  /** Takes a sign-in response. Signing in again as the same user keeps the open workspace. */
  beginSession(session: Session): Promise<void>;
  signOut(): Promise<void>;
  /** Leaves `storage_failed`. With `useNewFile`, the damaged file stays on disk beside the new one. */
  reopenStorage(options: { useNewFile: boolean }): Promise<void>;
  /** Closes the workspace and keeps the session stored. */
  close(): Promise<void>;
}

export function createSessionManager(
  adapters: CoreAdapters,
  client: ApiClientDependencies,
): SessionManager {
  const state = createStore<SessionState>(() => ({ phase: 'starting' }));
  const mutex = new Mutex();

  function getActiveSession(): ActiveSession | null {
    const current = state.getState();
    return 'session' in current ? current.session : null;
  }

  function getWorkspace(): Workspace | null {
    const current = state.getState();
    return current.phase === 'member' ? current.workspace : null;
  }

  /** Screens unmount before the database closes. A storage failure never blocks the transition. */
  async function closeWorkspace(isSignOut: boolean): Promise<void> {
    const workspace = getWorkspace();
    state.setState({ phase: 'starting' }, true);
    await workspace?.close({ isSignOut }).catch(() => {});
  }

  async function endSession(code?: AccessRevokedCode): Promise<void> {
    const session = getActiveSession();
    if (!session) return;
    const syncStatus = getWorkspace()?.sync.status;
    const { email } = session.account.getState().user;
    try {
      await closeWorkspace(true);
      await session.end();
    } finally {
      // Read after closing, so that a save that was in flight is counted.
      const { pendingCount = 0, failedCount = 0 } = syncStatus?.getState() ?? {};
      const forcedSignOut = code && { code, email, unsentCount: pendingCount + failedCount };
      state.setState({ phase: 'signed_out', forcedSignOut }, true);
    }
  }

  function createSession(account: Account): ActiveSession {
    const session = createActiveSession(account, {
      adapters,
      client,
      onAccessRevoked: code =>
        // A credential that could not be removed is refused again at the next start.
        void mutex
          .runExclusive(async () => getActiveSession() === session && endSession(code))
          .catch(() => {}),
    });
    return session;
  }

  async function resolveFileName(userId: string, useNewFile: boolean): Promise<string> {
    const key = `databaseGeneration:${userId}`;
    const generation = Number((await adapters.settings.getItem(key)) ?? 1) + Number(useNewFile);
    if (useNewFile) await adapters.settings.setItem(key, String(generation));
    return `reliefmark-${userId}-${generation}.db`;
  }

  async function activateSession(
    session: ActiveSession,
    { serverTime, useNewFile = false }: { serverTime?: string; useNewFile?: boolean },
  ): Promise<void> {
    const { user, body } = session.account.getState();
    if (!body) return state.setState({ phase: 'platform_admin', session }, true);

    let workspace: Workspace | undefined;
    try {
      workspace = await openWorkspace(
        adapters,
        session,
        await resolveFileName(user.id, useNewFile),
      );
      if (serverTime) await workspace.recordServerTime(serverTime);
    } catch (error) {
      await workspace?.close({ isSignOut: false }).catch(() => {});
      return state.setState(
        { phase: 'storage_failed', session, failure: new StorageError(error).failure },
        true,
      );
    }
    workspace.database.onCorruption(({ failure }) => {
      void mutex.runExclusive(async () => {
        if (getWorkspace() !== workspace) return;
        await closeWorkspace(false);
        state.setState({ phase: 'storage_failed', session, failure }, true);
      });
    });
    state.setState({ phase: 'member', session, workspace }, true);
    workspace.sync.start();
  }

  return {
    state,
    restoreSession: () =>
      mutex.runExclusive(async () => {
        const account = await loadStoredAccount(adapters).catch(() => null);
        if (!account) return state.setState({ phase: 'signed_out' }, true);
        const session = createSession(account);
        await activateSession(session, {});
        // A member's token is refreshed by the sync cycle, which a platform admin does not have.
        if (!account.body) session.refreshSession().catch(() => {});
      }),
    beginSession: response =>
      mutex.runExclusive(async () => {
        if (getActiveSession()?.account.getState().user.id !== response.user.id) await endSession();
        const session = getActiveSession() ?? createSession(response);
        await session.storeSession(response);
        const workspace = getWorkspace();
        if (!workspace) return activateSession(session, response);
        workspace.sync.resume();
        // A full disk must not fail the sign-in that lets the outbox drain.
        await workspace.recordServerTime(response.serverTime).catch(() => {});
      }),
    signOut: () => mutex.runExclusive(() => endSession()),
    reopenStorage: options =>
      mutex.runExclusive(async () => {
        const current = state.getState();
        if (current.phase === 'storage_failed') await activateSession(current.session, options);
      }),
    close: () => mutex.runExclusive(() => closeWorkspace(false)),
  };
}
