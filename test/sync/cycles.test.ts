import { toTimestamp } from '@reliefmark/domain';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createFakePushService } from '../fakes/deviceAdapters';
import { flushPromises } from '../fakes/virtualClock';
import { buildLog, createSyncFixture, MINUTE_MS } from './syncFixture';

describe('triggers', () => {
  test.each([
    ['a live message', ({ push }) => push.deliverMessage()],
    ['a return to the foreground', ({ device }) => device.appState.setActive(true)],
    ['a network change', ({ device }) => device.network.setConnectionType('wifi')],
    ['the 60 s timer, without any live message,', ({ clock }) => clock.advanceBy(1)],
  ])("%s delivers a colleague's event", async (_name, fireTrigger) => {
    const push = createFakePushService();
    const { clock, colleague, device, server } = await createSyncFixture({ push });
    server.pushChanges(colleague, buildLog(1));
    await clock.advanceBy(MINUTE_MS - 1);
    expect(await device.listEvents()).toEqual([]);
    await fireTrigger({ clock, device, push });
    await flushPromises();
    expect(await device.listEvents()).toHaveLength(1);
  });

  test('live updates stop in the background, offline, after a 401 and at sign-out', async () => {
    const push = createFakePushService();
    const { clock, device, server, signIn } = await createSyncFixture({ push });
    const transitions = [
      [() => device.appState.setActive(false), () => device.appState.setActive(true)],
      [
        () => device.network.setConnectionType('none'),
        () => device.network.setConnectionType('wifi'),
      ],
      [() => (server.accounts.revokeAllSessions(), device.runCycle()), () => signIn(device)],
    ];
    for (const [stopUpdates, resumeUpdates] of transitions) {
      await stopUpdates();
      expect(push.isRegistered()).toBe(false);
      await resumeUpdates();
      expect(push.isRegistered()).toBe(true);
    }
    await device.signOut();
    await flushPromises();
    expect(push.isRegistered()).toBe(false);
    expect(clock.countTimers()).toBe(0);
  });

  test('opening the app during a background cycle keeps one request in flight', async () => {
    const { clock, device, log, server, saveEvent } = await createSyncFixture();
    server.injectFailure('/', respond => clock.waitFor(1000).then(respond));
    device.requests.length = 0;
    device.appState.setActive(false);
    const backgroundTask = device.runCycle().then(() => log.listChanges().length);
    await clock.advanceBy(500);
    device.appState.setActive(true);
    await saveEvent();
    await clock.advanceBy(5000);
    expect(await backgroundTask).toBe(1);
    expect(device.requests.map(request => request.timeMs - device.requests[0].timeMs)).toEqual([
      0, 1000,
    ]);
  });
});

describe('a cycle', () => {
  test('needs one request for a save when the push has a receipt, and pulls when it has none', async () => {
    const { colleague, device, log, server, saveEvent } = await createSyncFixture();
    device.requests.length = 0;
    await saveEvent();
    server.pushChanges(colleague, buildLog(1));
    await saveEvent();
    expect(device.requests.map(request => request.method)).toEqual(['POST', 'POST', 'GET']);
    expect((await device.listChanges()).map(row => row.change)).toEqual(
      expect.arrayContaining(log.listChanges()),
    );
  });

  test('reports the progress of a first download and sends a save before the download ends', async () => {
    const { clock, colleague, device, server, saveEvent, signIn } = await createSyncFixture();
    await device.signOut();
    server.pushChanges(colleague, buildLog(2100, 2));
    server.injectFailure('/sync', respond => clock.waitFor(1000).then(respond));
    await signIn(device);
    await clock.advanceBy(1000);
    expect(device.getStatus()).toMatchObject({
      download: { receivedCount: 2000, totalCount: 6300 },
      lastSyncAt: null,
    });

    await saveEvent();
    await clock.advanceBy(2000);
    expect(device.getStatus()).toMatchObject({
      pendingCount: 0,
      download: { receivedCount: 4000 },
    });
    await clock.advanceBy(2000);
    expect(device.getStatus()).toMatchObject({
      download: null,
      lastSyncAt: toTimestamp(clock.getTime()),
    });
    const events = await device.listEvents();
    expect(events).toHaveLength(2101);
    expect(events.filter(event => event.actionCount === 2)).toHaveLength(2100);
  });

  test('reports the first sync only when the member list has arrived', async () => {
    const { clock, server, addDevice } = await createSyncFixture();
    server.injectFailure('/users', respond => clock.waitFor(1000).then(respond));
    const device = await addDevice();
    expect(device.getStatus().lastSyncAt).toBeNull();
    await clock.advanceBy(1000);
    expect(device.getStatus().lastSyncAt).not.toBeNull();
  });

  test('sends an item whose event arrives on an early page of a download', async () => {
    const { colleague, device, server } = await createSyncFixture();
    const changes = buildLog(2001);
    await device.getWorkspace().recorder.updateEvent(changes[0].id, { severity: 5 });
    await flushPromises();
    expect(device.getStatus().failedCount).toBe(1);
    server.pushChanges(colleague, changes);
    await device.runCycle();
    expect(await device.listOutboxItems()).toEqual([]);
  });

  test('reloads the role and the members when the membership version rises', async () => {
    const { device, responder, server } = await createSyncFixture();
    server.accounts.updateUser(responder.email, { role: 'body_admin' });
    await device.runCycle();
    expect(device.getAccount().user.role).toBe('body_admin');
    expect(device.getWorkspace().membership.getState().members).toContainEqual(responder);
  });

  test('and the save before it succeed although every kind of listener throws', async () => {
    const { colleague, device, server, saveEvent } = await createSyncFixture();
    const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => logError.mockRestore());
    const { database, sync } = device.getWorkspace();
    const laterListeners = [database.onCommit, sync.onPulledPage, sync.status.subscribe].map(
      subscribe => {
        subscribe(() => {
          throw new Error('listener failed');
        });
        const listener = vi.fn();
        subscribe(listener);
        return listener;
      },
    );
    server.pushChanges(colleague, buildLog(1));
    await saveEvent();
    expect(await device.listEvents()).toMatchObject(Array(2).fill({ syncState: 'synced' }));
    expect(device.getStatus()).toMatchObject({ failure: null, isSyncing: false });
    for (const listener of [...laterListeners, logError]) expect(listener).toHaveBeenCalled();
  });
});

describe('after a server restore', () => {
  test("a device sends its lost event again, and hides a colleague's until the colleague syncs", async () => {
    const { device, log, addDevice, saveEvent } = await createSyncFixture();
    const backup = log.createBackup();
    const eventId = await saveEvent();
    const other = await addDevice();
    await other.getWorkspace().recorder.updateEvent(eventId, { severity: 5 });
    await flushPromises();
    log.restoreBackup(backup);

    await other.runCycle();
    expect(await other.listEvents()).toEqual([]);
    expect(await other.listOutboxItems()).toMatchObject([
      { state: 'rejected', lastError: { code: 'event_not_found' } },
    ]);
    await device.runCycle();
    await other.runCycle();
    expect(log.listChanges()).toHaveLength(2);
    expect(await other.listEvents()).toMatchObject([
      { id: eventId, severity: 5, syncState: 'synced' },
    ]);
  });

  test('the map stays populated while the log is downloaded again', async () => {
    const { clock, colleague, device, log, server, saveEvent } = await createSyncFixture();
    server.pushChanges(colleague, buildLog(2));
    const backup = log.createBackup();
    await saveEvent();
    log.restoreBackup(backup);
    server.injectFailure('/sync/pull?limit', respond => clock.waitFor(1000).then(respond));
    await clock.advanceBy(MINUTE_MS);
    expect(await device.listChanges()).toMatchObject(Array(3).fill({ state: 'unconfirmed' }));
    expect(await device.listEvents()).toHaveLength(3);
  });
});

test('with phones that say 1970 and 2035, the edit made after a pull wins and neither year shows', async () => {
  const { clock, device, addDevice, saveEvent } = await createSyncFixture();
  const eventId = await saveEvent();
  const other = await addDevice();
  device.controls.clockSkewMs = -clock.getTime();
  other.controls.clockSkewMs = Date.parse('2035-06-01') - clock.getTime();
  await other.getWorkspace().recorder.updateEvent(eventId, { severity: 2 });
  await other.runCycle();
  await device.runCycle();
  await device.getWorkspace().recorder.updateEvent(eventId, { severity: 5 });
  await clock.advanceBy(MINUTE_MS);
  for (const phone of [device, other]) {
    const events = await phone.listEvents();
    expect(events).toMatchObject([{ severity: 5 }]);
    expect(JSON.stringify(events)).not.toMatch(/"(1970|2035)-/);
  }
});
