import { compareStrings, type Session } from '@reliefmark/domain';
import { queryChanges } from '../../src/mobile/database/changes';
import { listEventsAfter } from '../../src/mobile/database/events';
import type { CoreAdapters, SettingsStorage } from '../../src/mobile/platform/adapters';
import type { HttpRequest } from '../../src/mobile/platform/http';
import {
  createRandomIdGenerator,
  createSystemClock,
  type Unsubscribe,
} from '../../src/mobile/platform/system';
import { createSessionManager } from '../../src/mobile/services/sessionManager';
import {
  createFakeAppState,
  createFakeNetwork,
  createFakePushService,
  createMemoryStorage,
} from './deviceAdapters';
import { createModernSqlDriver, type TestSqlDriver } from './sqlDrivers';

export type TestDevice = ReturnType<typeof createTestDevice>;

export interface TestDeviceOptions
  extends Pick<CoreAdapters, 'http'>, Partial<Pick<CoreAdapters, 'clock' | 'ids' | 'push'>> {
  serverUrl?: string;
  sql?: TestSqlDriver;
}

interface DeviceControls {
  /** Added to the time that the app reads. Timers are not affected. */
  clockSkewMs: number;
  /** Runs before each SQL statement and each key-value access. It may throw, wait or crash the app. */
  onStorageAccess?: (sqlOrKey: string, parameters?: unknown) => unknown;
}

/** A phone without screens: the real session manager, recorder, engine and SQL on fake adapters. */
export function createTestDevice({
  http,
  serverUrl = 'https://reliefmark.test',
  clock = createSystemClock(),
  ids = createRandomIdGenerator(),
  sql = createModernSqlDriver(),
  push = createFakePushService(),
}: TestDeviceOptions) {
  const appState = createFakeAppState();
  const network = createFakeNetwork();
  const secureStore = createMemoryStorage();
  const settings = createMemoryStorage();
  const controls: DeviceControls = { clockSkewMs: 0 };
  const requests: (HttpRequest & { timeMs: number })[] = [];

  /** One run of the app. After `killProcess` none of its timers, listeners or storage calls run. */
  function startProcess() {
    const cleanups: Unsubscribe[] = [push.unregister];
    let isAlive = true;

    function trackCleanup(cleanup: Unsubscribe) {
      if (isAlive) cleanups.push(cleanup);
      else cleanup();
      return cleanup;
    }

    function guardStorageCall<Value, Result>(
      call: (sqlOrKey: string, value: Value) => Promise<Result>,
    ) {
      return async (sqlOrKey: string, value?: Value) => {
        if (isAlive) await controls.onStorageAccess?.(sqlOrKey, value);
        return isAlive ? call(sqlOrKey, value!) : new Promise<never>(() => {});
      };
    }

    const guardStorage = (storage: SettingsStorage) => ({
      getItem: guardStorageCall(storage.getItem),
      setItem: guardStorageCall(storage.setItem),
      removeItem: guardStorageCall(storage.removeItem),
    });

    const adapters: CoreAdapters = {
      ids,
      secureStore: guardStorage(secureStore),
      settings: guardStorage(settings),
      appState: { ...appState, subscribe: listener => trackCleanup(appState.subscribe(listener)) },
      network: { ...network, subscribe: listener => trackCleanup(network.subscribe(listener)) },
      push: { ...push, onMessage: listener => trackCleanup(push.onMessage(listener)) },
      clock: {
        getTime: () => clock.getTime() + controls.clockSkewMs,
        startTimer: (callback, delayMs) => trackCleanup(clock.startTimer(callback, delayMs)),
      },
      http: {
        async sendRequest(request) {
          if (!isAlive) return new Promise<never>(() => {});
          requests.push({ ...request, timeMs: clock.getTime() });
          if (!network.getState().isConnected) throw new Error('isConnected is false');
          return http.sendRequest(request);
        },
      },
      sql: {
        open: guardStorageCall(async fileName => {
          const connection = await sql.open(fileName);
          return { ...connection, execute: guardStorageCall(connection.execute) };
        }),
      },
    };
    const client = {
      serverUrl,
      http: adapters.http,
      clock: adapters.clock,
      getHeaders: () => ({}),
    };

    return {
      sessions: createSessionManager(adapters, client),
      killProcess() {
        isAlive = false;
        cleanups.splice(0).forEach(cleanup => cleanup());
      },
    };
  }

  let app = startProcess();

  function getMemberState() {
    const state = app.sessions.state.getState();
    if (state.phase !== 'member') throw new Error(`phase must be member, found ${state.phase}`);
    return state;
  }
  const getWorkspace = () => getMemberState().workspace;

  return {
    appState,
    controls,
    network,
    requests,
    secureStore,
    settings,
    getWorkspace,
    getSessions: () => app.sessions,
    getSessionState: () => app.sessions.state.getState(),
    getAccount: () => getMemberState().session.account.getState(),
    getStatus: () => getWorkspace().sync.status.getState(),
    beginSession: (session: Session) => app.sessions.beginSession(session),
    signOut: () => app.sessions.signOut(),
    runCycle: () => getWorkspace().sync.requestCycle(),
    listOutboxItems: () => getWorkspace().sync.listOutboxItems(),
    async listEvents() {
      const { events } = await getWorkspace().database.read(executor =>
        listEventsAfter(executor, 0, -1),
      );
      return events.sort((first, second) => compareStrings(first.id, second.id));
    },
    listChanges: () =>
      getWorkspace().database.read(executor => queryChanges(executor, '1 ORDER BY sequence')),
    listRequests: (path: string) => requests.filter(request => request.url.includes(path)),
    killApp: () => app.killProcess(),

    /** Kills the app with no shutdown, then starts it on the same storage. */
    restartApp() {
      app.killProcess();
      app = startProcess();
      return app.sessions.restoreSession();
    },

    releaseResources() {
      app.killProcess();
      sql.closeAll();
    },
  };
}
