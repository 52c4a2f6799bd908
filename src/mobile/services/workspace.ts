import type { Member } from '@reliefmark/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type DeviceDatabase, openDeviceDatabase } from '../database/deviceDatabase';
import { type Metadata, readMetadata, writeMetadata } from '../database/metadata';
import { removeSharedData } from '../database/replica';
import type { CoreAdapters } from '../platform/adapters';
import type { Unsubscribe } from '../platform/system';
import type { ActiveSession } from './activeSession';
import { createEventRecorder, type EventRecorder } from './eventRecorder';
import { createServerClock, type ServerClock } from './serverClock';
import { createSyncEngine, type SyncEngine } from './sync/syncEngine';

/** Everything that is bound to one member's database. */
export interface Workspace {
  userId: string;
  database: DeviceDatabase;
  serverClock: ServerClock;
  recorder: EventRecorder;
  sync: SyncEngine;
  /** The body's users as of the latest download. */
  membership: StoreApi<Metadata['membership']>;
  reloadMembers(): Promise<void>;
  recordServerTime(serverTime: string): Promise<void>;
  /** Stops the engine first. `isSignOut` also removes the body's data from the database. */
  close(options: { isSignOut: boolean }): Promise<void>;
}

/** Keeps the push service registered while the app is in the foreground, online and signed in. */
function bindLiveUpdates(
  { appState, network, push }: CoreAdapters,
  session: ActiveSession,
): Unsubscribe {
  let registrationKey: string | null = null;

  function updateRegistration(): void {
    const { token, needsSignIn } = session.account.getState();
    const { isConnected, connectionType } = network.getState();
    // A refreshed token names the same session, so it needs no new connection.
    const key = token && !needsSignIn && isConnected && appState.isActive() ? connectionType : null;
    if (key === registrationKey) return;
    registrationKey = key;
    if (token && key !== null) push.register(token);
    else push.unregister();
  }

  updateRegistration();
  const subscriptions = [appState, network, session.account].map(source =>
    source.subscribe(updateRegistration),
  );
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    push.unregister();
  };
}

/** Makes no network request; the caller starts `sync`. */
export async function openWorkspace(
  adapters: CoreAdapters,
  session: ActiveSession,
  fileName: string,
): Promise<Workspace> {
  const database = await openDeviceDatabase(adapters.sql, fileName);
  try {
    return await assembleWorkspace(adapters, session, database);
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function assembleWorkspace(
  adapters: CoreAdapters,
  session: ActiveSession,
  database: DeviceDatabase,
): Promise<Workspace> {
  const { api } = session;
  const { id: userId, lastContactAt, createdAt } = session.account.getState().user;
  const storedSample = await database.read(executor => readMetadata(executor, 'clockSample'));
  // A new database has no sample, but the account holds a recent server time.
  const serverClock = createServerClock(
    adapters.clock,
    storedSample ?? { serverTimeMs: Date.parse(lastContactAt ?? createdAt), clockOffsetMs: 0 },
  );
  const storedMembership = await database.read(executor => readMetadata(executor, 'membership'));
  const membership = createStore(() => storedMembership ?? { version: 0, members: [] });

  async function loadMembers(version: number, signal?: AbortSignal): Promise<void> {
    const { users: members } = await api.sendRequest<{ users: Member[] }>('GET', '/users', {
      signal,
    });
    await database.write(transaction =>
      writeMetadata(transaction, { membership: { version, members } }),
    );
    membership.setState({ version, members });
  }

  async function refreshAccount(version: number, signal: AbortSignal): Promise<void> {
    const isOutdated = version !== membership.getState().version;
    if (isOutdated || session.isRefreshDue(serverClock.getTime()))
      await session.refreshSession(signal);
    if (isOutdated) await loadMembers(version, signal);
  }

  const sync = await createSyncEngine({
    adapters,
    api,
    database,
    serverClock,
    userId,
    refreshAccount,
    needsSignIn: () => session.account.getState().needsSignIn,
  });
  const unbindLiveUpdates = bindLiveUpdates(adapters, session);

  return {
    userId,
    database,
    serverClock,
    sync,
    membership,
    recorder: createEventRecorder({
      database,
      ids: adapters.ids,
      serverClock,
      userId,
      onSaved: sync.requestCycle,
    }),
    reloadMembers: () => loadMembers(membership.getState().version),
    recordServerTime(serverTime) {
      const clockSample = serverClock.recordServerTime(serverTime);
      return database.write(transaction => writeMetadata(transaction, { clockSample }));
    },
    async close({ isSignOut }) {
      unbindLiveUpdates();
      await sync.stop();
      await database.close(
        isSignOut ? transaction => removeSharedData(transaction, userId) : undefined,
      );
    },
  };
}
