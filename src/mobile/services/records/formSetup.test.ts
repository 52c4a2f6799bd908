import { describe, expect, it } from 'vitest';
import { createSyncFixture } from '../../../../test/sync/syncFixture';
import { loadEventEditSetup, loadNewEventSetup } from './formSetup';
import { createManualLocation } from './placement';

describe('form setup', () => {
  it('starts a placed pin afresh, and then restores each unfinished event in turn', async () => {
    const { device, ids } = await createSyncFixture();
    const workspace = device.getWorkspace();
    const first = await loadNewEventSetup(workspace, ids, null);
    await workspace.recorder.saveDraft(first.draftName, { notes: 'first' });

    const location = createManualLocation({ lat: 1, lng: 2 });
    const second = await loadNewEventSetup(workspace, ids, location);
    expect(second).toMatchObject({
      initialValues: { location },
      draftValues: null,
      hasOtherDraft: true,
    });
    await workspace.recorder.saveDraft(second.draftName, { notes: 'second' });

    for (const [{ recordId, draftName }, notes] of [
      [second, 'second'],
      [first, 'first'],
    ]) {
      expect(await loadNewEventSetup(workspace, ids, null)).toMatchObject({
        recordId,
        draftValues: { notes },
      });
      await workspace.recorder.discardDraft(draftName);
    }
  });

  it('opens no edit for a deleted event', async () => {
    const { device, saveEvent } = await createSyncFixture();
    const eventId = await saveEvent();
    await device.getWorkspace().recorder.deleteEvent(eventId);
    expect(await loadEventEditSetup(device.getWorkspace(), eventId)).toBeNull();
  });
});
