import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../platform/system';
import type { EventRecorder } from '../eventRecorder';

/** Keeps the status from alternating on every keystroke. */
const SAVED_STATUS_DELAY_MS = 600;

export interface DraftWriter {
  status: StoreApi<'empty' | 'writing' | 'saved' | 'failed'>;
  /** Stores `draft`, or deletes the stored one for null. Calls made during a write are coalesced. */
  updateDraft(draft: object | null): void;
  /** Runs `operation`, which deletes the draft. No write follows unless it rejects. */
  close(operation: () => Promise<void>): Promise<void>;
  isClosed(): boolean;
}

export function createDraftWriter(
  recorder: Pick<EventRecorder, 'saveDraft' | 'discardDraft'>,
  clock: Clock,
  draftName: string,
): DraftWriter {
  const status: DraftWriter['status'] = createStore(() => 'empty' as const);
  let latestDraft: object | null = null;
  let storedDraft: object | null = null;
  let isWriting = false;
  let isClosed = false;
  let cancelStatusTimer: (() => void) | undefined;

  async function writeLatestDraft(): Promise<void> {
    if (isWriting || isClosed || latestDraft === storedDraft) return;
    isWriting = true;
    cancelStatusTimer?.();
    if (status.getState() !== 'failed') status.setState('writing');
    try {
      while (!isClosed && latestDraft !== storedDraft) {
        const draft = latestDraft;
        await (draft ? recorder.saveDraft(draftName, draft) : recorder.discardDraft(draftName));
        storedDraft = draft;
      }
      cancelStatusTimer = clock.startTimer(
        () => status.setState(storedDraft ? 'saved' : 'empty'),
        SAVED_STATUS_DELAY_MS,
      );
    } catch {
      status.setState('failed');
    } finally {
      isWriting = false;
    }
  }

  return {
    status,
    isClosed: () => isClosed,
    updateDraft(draft) {
      if (JSON.stringify(draft) === JSON.stringify(latestDraft)) return;
      latestDraft = draft;
      void writeLatestDraft();
    },
    async close(operation) {
      // The database runs writes in call order, so a write in flight precedes `operation`.
      isClosed = true;
      try {
        await operation();
      } catch (error) {
        isClosed = false;
        void writeLatestDraft();
        throw error;
      }
    },
  };
}
