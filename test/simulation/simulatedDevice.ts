import type { User } from '@reliefmark/domain';
import {
  createEventStore,
  type EventStore,
  type EventStoreState,
} from '../../src/mobile/stores/eventStore';
import { createFakePushService } from '../fakes/deviceAdapters';
import type { TestSqlDriver } from '../fakes/sqlDrivers';
import { createTestDevice } from '../fakes/testDevice';
import { createFaultyLink } from './faultyLink';
import type { World } from './world';

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

const SLOW_STATEMENT_PROBABILITY = 0.02;

/** A test device behind a faulty link, which can crash or stall before any storage access. */
export function createSimulatedDevice(world: World, index: number, sql: TestSqlDriver) {
  const { clock, log, oracle, random, server } = world;
  const link = createFaultyLink(world);
  const push = createFakePushService();
  let latestId = '';
  const ids = { createUuid: () => (latestId = random.createUuid()) };
  const device = createTestDevice({ clock, http: link, ids, push, sql });
  const users = new Set<User>();
  /** Entries are `userId eventId`, for events that left the screen through a logged delete. */
  const deletedEventKeys = new Set<string>();
  let eventStore: EventStore | null = null;
  let accessesUntilCrash = Infinity;
  let hasFaults = true;

  /** A deleted event may return only when a restore lost a delete, or the server rejected one. */
  function checkDeletedEvents(
    { eventsById }: EventStoreState,
    userId: string,
    visibleIds: Set<string>,
  ) {
    const deletes = [...oracle.saves.values()].filter(save => save.kind === 'delete');
    for (const { eventId } of deletes) {
      const key = `${userId} ${eventId}`;
      const changeIds = [
        eventId,
        ...deletes.flatMap(save => (save.eventId === eventId ? save.id : [])),
      ];
      if (changeIds.some(id => oracle.lostIds.has(id) || oracle.refusedIds.has(id))) continue;
      if (eventsById.has(eventId)) {
        oracle.assertGuarantee(
          'G5',
          !deletedEventKeys.has(key),
          `deleted event ${eventId} returned on device ${index}`,
        );
        visibleIds.add(eventId);
      } else if (visibleIds.has(eventId)) {
        const isLogged = (id: string) => log.listChanges().some(change => change.id === id);
        if (changeIds.every(isLogged)) deletedEventKeys.add(key);
      }
    }
  }

  /** Mirrors each workspace in the store that the screens read. */
  function observeSessions() {
    const sessions = device.getSessions();
    sessions.state.subscribe(state => {
      // A crashed process can still receive the response to its last request.
      if (sessions !== device.getSessions()) return;
      eventStore = null;
      if (state.phase !== 'member') return;
      const store = (eventStore = createEventStore(state.workspace.database));
      const visibleIds = new Set<string>();
      store.subscribe(events => checkDeletedEvents(events, state.workspace.userId, visibleIds));
      world.startTask(store.getState().loadEvents());
    });
  }

  function crashApp() {
    world.countOccurrence('crashes');
    eventStore = null;
    world.startTask(device.restartApp());
    observeSessions();
  }

  device.controls.onStorageAccess = () => {
    if (!hasFaults) return;
    if ((accessesUntilCrash -= 1) === 0) return crashApp();
    if (random.drawBoolean(SLOW_STATEMENT_PROBABILITY))
      return clock.waitFor(random.drawInteger(1, 800));
  };
  log.onAppend(() => {
    if (random.drawBoolean(0.3)) clock.startTimer(push.deliverMessage, random.drawInteger(0, 2000));
  });
  observeSessions();

  return {
    ...device,
    ids,
    index,
    link,
    getLatestId: () => latestId,
    /** Everyone who has signed in on this device. */
    users,
    isSignedIn: () => eventStore !== null,
    listVisibleEvents: () => [...(eventStore?.getState().eventsById.values() ?? [])],
    scheduleCrash: (accessCount: number) => void (accessesUntilCrash = accessCount),

    signIn(user: User) {
      users.add(user);
      return device.beginSession(server.accounts.issueToken(user));
    },

    stopFaults() {
      hasFaults = false;
      Object.assign(link.settings, { faultProbability: 0, isNarrow: false });
      if (!device.network.getState().isConnected) device.network.setConnectionType('wifi');
    },
  };
}
