import { expect, test } from 'vitest';
import { loadOutboxEntries } from '../../src/mobile/services/sync/outboxEntries';
import { buildCreate } from '../support/changeBuilders';
import { createSyncFixture } from './syncFixture';

test('the items of a deleted event have that event', async () => {
  const { device, saveEventsOffline } = await createSyncFixture();
  const [eventId] = await saveEventsOffline(1, { type: 'storm' });
  await device.getWorkspace().recorder.deleteEvent(eventId!);
  expect(await loadOutboxEntries(device.getWorkspace(), new Map())).toMatchObject(
    Array(2).fill({ event: { type: 'storm', deleted: true } }),
  );
});

test("an edit of a colleague's event that a restore lost has that event", async () => {
  const { colleague, device, log, server } = await createSyncFixture();
  const create = buildCreate({ type: 'storm' });
  server.pushChanges(colleague, [create]);
  await device.runCycle();
  log.restoreBackup([]);
  await device.getWorkspace().recorder.updateEvent(create.id, { severity: 5 });
  await device.runCycle();

  expect(await device.listEvents()).toEqual([]);
  expect(await loadOutboxEntries(device.getWorkspace(), new Map())).toMatchObject([
    { state: 'rejected', event: { type: 'storm', address: 'Pedro Trápani 4120' } },
  ]);
});
