import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredChange } from '../../database/changes';
import { readMetadata } from '../../database/metadata';
import {
  countOutboxItems,
  discardOutboxItem,
  listOutboxItems,
  retryOutboxItems,
} from '../../database/outbox';
import type { CoreAdapters, NetworkState } from '../../platform/adapters';
import { createEmitter } from '../../platform/emitter';
import { isolateListener } from '../../platform/isolateListener';
import type { Unsubscribe } from '../../platform/system';
import type { PulledPage, SyncContext, SyncStatus } from './syncContext';
import { createSyncCycle, type SyncCycleDependencies } from './syncCycle';

const CYCLE_INTERVAL_MS = 60_000;

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Subscribes to the cycle triggers and requests the first cycle. */
  start(): void;
  /** Starts a cycle, or queues one behind the running cycle. Resolves when the engine is idle. */
  requestCycle(): Promise<void>;
  /** Ends the pause that a 401 began. */
  resume(): void;
  listOutboxItems(): Promise<StoredChange[]>;
  /** Queues one failed item again, or all of them, and cancels the backoff. */
  retryItems(changeId?: string): Promise<void>;
  /** Deletes a rejected item. An item that only ran out of attempts may be on the server, and stays. */
  discardItem(changeId: string): Promise<void>;
  onPulledPage(listener: (page: PulledPage) => void): Unsubscribe;
  /** Aborts the request in flight and resolves when the engine no longer uses the database. */
  stop(): Promise<void>;
}

export type SyncEngineDependencies = Omit<SyncContext, 'status' | 'pulledPages' | 'ids'> &
  Pick<SyncCycleDependencies, 'refreshAccount'> & {
    adapters: CoreAdapters;
    needsSignIn(): boolean;
  };

/** Decides when a cycle runs; `createSyncCycle` decides what it does. */
export async function createSyncEngine({
  adapters,
  needsSignIn,
  refreshAccount,
  ...dependencies
}: SyncEngineDependencies): Promise<SyncEngine> {
  const { appState, clock, ids, network, push } = adapters;
  const { database } = dependencies;
  const storedStatus = await database.read(async executor => ({
    ...(await countOutboxItems(executor)),
    lastSyncAt: await readMetadata(executor, 'lastSyncAt'),
  }));
  let networkState = network.getState();
  const status = createStore<SyncStatus>(() => ({
    ...storedStatus,
    isOnline: networkState.isConnected,
    isSyncing: false,
    sendingIds: new Set(),
    nextAttemptAt: null,
    download: null,
    failure: null,
  }));
  const pulledPages = createEmitter<PulledPage>();
  const cycle = createSyncCycle(
    { ...dependencies, ids, status, pulledPages },
    { clock, refreshAccount, onBackoffElapsed: requestCycle },
  );
  const subscriptions: Unsubscribe[] = [];
  database.onCommit(commit => status.setState(commit.outboxCounts));

  let isRunning = false;
  let isCycleRequested = false;
  let activeRun: Promise<void> | null = null;
  let controller: AbortController | undefined;
  let cancelInterval: (() => void) | undefined;

  function canSync(): boolean {
    const { isOnline, failure } = status.getState();
    // A 401 for a token that has since been replaced shows no banner, so it must not pause sync.
    return isRunning && isOnline && !(failure === 'unauthenticated' && needsSignIn());
  }

  async function runRequestedCycles(): Promise<void> {
    // Yields first, so that `activeRun` is assigned before a status listener can re-enter.
    await Promise.resolve();
    status.setState({ isSyncing: true });
    while (isCycleRequested && canSync()) {
      isCycleRequested = false;
      controller = new AbortController();
      await cycle.run(controller.signal);
    }
    activeRun = null;
    status.setState({ isSyncing: false });
  }

  async function requestCycle(): Promise<void> {
    isCycleRequested = true;
    if (canSync()) activeRun ??= runRequestedCycles();
    await activeRun;
  }

  function runPeriodicCycle(): void {
    cancelInterval = clock.startTimer(runPeriodicCycle, CYCLE_INTERVAL_MS);
    void requestCycle();
  }

  function handleNetworkState(state: NetworkState): void {
    if (
      state.isConnected === networkState.isConnected &&
      state.connectionType === networkState.connectionType
    )
      return;
    networkState = state;
    status.setState({ isOnline: state.isConnected });
    // A request on the previous network would otherwise hang until its timeout.
    controller?.abort();
    cycle.cancelBackoff();
    void requestCycle();
  }

  return {
    status: { ...status, subscribe: listener => status.subscribe(isolateListener(listener)) },
    start() {
      handleNetworkState(network.getState());
      isRunning = true;
      subscriptions.push(
        network.subscribe(handleNetworkState),
        appState.subscribe(isActive => isActive && void requestCycle()),
        push.onMessage(() => void requestCycle()),
      );
      runPeriodicCycle();
    },
    requestCycle,
    resume() {
      // A response to a request with the previous token must not pause the engine again.
      controller?.abort();
      status.setState({ failure: null });
      cycle.cancelBackoff();
      void requestCycle();
    },
    listOutboxItems: () => database.read(listOutboxItems),
    async retryItems(changeId) {
      await database.write(transaction => retryOutboxItems(transaction, changeId));
      cycle.resetBackoff();
      void requestCycle();
    },
    discardItem: changeId =>
      database.write(transaction => discardOutboxItem(transaction, changeId)),
    onPulledPage: listener => pulledPages.subscribe(isolateListener(listener)),
    async stop() {
      isRunning = false;
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      cancelInterval?.();
      controller?.abort();
      await activeRun;
      cycle.cancelBackoff();
    },
  };
}
