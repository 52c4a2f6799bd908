import type { Change, EventCreatePayload } from '@reliefmark/domain';
import { onTestFinished } from 'vitest';
import { createMemoryServer } from '../fakes/memoryServer';
import { createSeededRandom } from '../fakes/seededRandom';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../fakes/testDevice';
import { createVirtualClock, flushPromises } from '../fakes/virtualClock';
import { buildAction, buildCreate, buildEventPayload } from '../support/changeBuilders';

export const MINUTE_MS = 60_000;

export function dropConnection(): never {
  throw new Error('connection was lost');
}

export function withholdResponse() {
  return new Promise<never>(() => {});
}

/** `eventCount` creates, each followed by `actionCount` actions. */
export function buildLog(eventCount: number, actionCount = 0): Change[] {
  return Array.from({ length: eventCount }, () => buildCreate()).flatMap(create => [
    create,
    ...Array.from({ length: actionCount }, (_, index) => buildAction(create.id, `Action ${index}`)),
  ]);
}

export function listBatchSizes(device: TestDevice): number[] {
  return device.listRequests('/sync/push').map(request => JSON.parse(request.body!).items.length);
}

/** The in-memory server with one team, and a responder's device after its first sync. */
export async function createSyncFixture(deviceOptions: Partial<TestDeviceOptions> = {}) {
  const clock = createVirtualClock();
  const ids = createSeededRandom(1);
  const server = createMemoryServer(clock, ids);
  const team = server.createTeam();

  async function signIn(device: TestDevice, user = team.responder) {
    await device.beginSession(server.accounts.issueToken(user));
    await flushPromises();
  }

  async function addDevice(user = team.colleague, options: Partial<TestDeviceOptions> = {}) {
    const device = createTestDevice({ http: server, clock, ids, ...options });
    onTestFinished(device.releaseResources);
    await signIn(device, user);
    return device;
  }

  const device = await addDevice(team.responder, deviceOptions);

  /** Saves an event and lets the cycle that the save starts run. */
  async function saveEvent(overrides: Partial<EventCreatePayload> = {}) {
    const eventId = ids.createUuid();
    await device.getWorkspace().recorder.createEvent(eventId, buildEventPayload(overrides));
    await flushPromises();
    return eventId;
  }

  async function setConnectionType(connectionType: 'cellular' | 'wifi' | 'none') {
    device.network.setConnectionType(connectionType);
    await flushPromises();
  }

  /** Goes offline, and stays offline after the saves. */
  async function saveEventsOffline(count: number, overrides: Partial<EventCreatePayload> = {}) {
    await setConnectionType('none');
    const eventIds = [];
    while (eventIds.length < count) eventIds.push(await saveEvent(overrides));
    return eventIds;
  }

  return {
    ...team,
    clock,
    device,
    ids,
    server,
    addDevice,
    saveEvent,
    saveEventsOffline,
    setConnectionType,
    signIn,
  };
}
