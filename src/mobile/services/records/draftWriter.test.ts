import { describe, expect, it } from 'vitest';
import { buildEventPayload } from '../../../../test/support/changeBuilders';
import { createSyncFixture } from '../../../../test/sync/syncFixture';
import { createDraftWriter } from './draftWriter';

const DRAFT_NAME = 'draft';

async function createWriterFixture() {
  const { clock, device, ids } = await createSyncFixture();
  const { recorder } = device.getWorkspace();
  async function readSettledDraft() {
    await clock.advanceBy(1000);
    return recorder.loadDraft(DRAFT_NAME);
  }
  return {
    ids,
    recorder,
    readSettledDraft,
    writer: createDraftWriter(recorder, clock, DRAFT_NAME),
  };
}

describe('createDraftWriter', () => {
  it('stores the last of several quick updates, and deletes the draft when the input is undone', async () => {
    const { writer, readSettledDraft } = await createWriterFixture();
    for (const text of ['a', 'ab', 'abc']) writer.updateDraft({ text });
    expect(await readSettledDraft()).toEqual({ text: 'abc' });
    expect(writer.status.getState()).toBe('saved');

    writer.updateDraft(null);
    expect(await readSettledDraft()).toBeNull();
  });

  it('writes nothing after the save that deletes the draft', async () => {
    const { ids, recorder, writer, readSettledDraft } = await createWriterFixture();
    writer.updateDraft({ text: 'in flight' });
    writer.updateDraft({ text: 'coalesced' });
    await writer.close(() =>
      recorder.createEvent(ids.createUuid(), buildEventPayload(), { draftName: DRAFT_NAME }),
    );
    writer.updateDraft({ text: 'late' });
    expect(await readSettledDraft()).toBeNull();
  });

  it('resumes after a failed save', async () => {
    const { writer, readSettledDraft } = await createWriterFixture();
    const closing = writer.close(() => Promise.reject(new Error('save failed')));
    writer.updateDraft({ text: 'kept' });
    await expect(closing).rejects.toThrow('save failed');
    expect(await readSettledDraft()).toEqual({ text: 'kept' });
  });
});
