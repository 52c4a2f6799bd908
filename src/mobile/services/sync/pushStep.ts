import {
  type ApiError,
  type Change,
  MAX_PUSH_BYTES,
  MAX_PUSH_ITEMS,
  type PushRequest,
  type PushResponse,
  toTimestamp,
} from '@reliefmark/domain';
import type { StoredChange } from '../../database/changes';
import { readMetadata, writeMetadata } from '../../database/metadata';
import {
  listPushBatch,
  recordFailedAttempt,
  resetPendingAttempts,
  storePushResults,
} from '../../database/outbox';
import { storeLogPage } from '../../database/replica';
import {
  assertValidResponse,
  classifySyncError,
  isTransientFailure,
  type LogProgress,
  SYNC_IDLE_TIMEOUT_MS,
  type SyncContext,
} from './syncContext';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 3 - 1024;

export interface PushOutcome {
  /** Set when the response had a receipt, which replaces the pull. */
  progress: LogProgress | null;
}

/** Pushes one batch. Resolves to null when the outbox has nothing to send. */
export type PushStep = (signal: AbortSignal) => Promise<PushOutcome | null>;

function toPushItem({ change }: StoredChange): Change {
  const { authorId, serverUpdatedAt, ...item } = change;
  return item;
}

function limitBatchLength(batch: StoredChange[]): StoredChange[] {
  let length = 0;
  return batch.filter(
    (item, index) =>
      (length += JSON.stringify(item.change).length) <= MAX_BATCH_LENGTH || index === 0,
  );
}

export function createPushStep({
  api,
  database,
  serverClock,
  status,
  userId,
}: SyncContext): PushStep {
  let batchLimit = MAX_PUSH_ITEMS;

  async function sendBatch(body: PushRequest, signal: AbortSignal): Promise<PushResponse> {
    const options = { body, signal, idleTimeoutMs: SYNC_IDLE_TIMEOUT_MS };
    const response = await api.sendRequest<PushResponse>('POST', '/sync/push', options);
    const { results, serverTime } = response;
    const hasAllResults =
      Array.isArray(results) &&
      results.length === body.items.length &&
      results.every(result => typeof result?.ok === 'boolean');
    assertValidResponse(hasAllResults, serverTime, '/sync/push');
    return response;
  }

  async function storeResponse(
    batch: StoredChange[],
    { results, receipt, serverTime }: PushResponse,
  ): Promise<PushOutcome> {
    const clockSample = serverClock.recordServerTime(serverTime);
    const progress = await database.write(async transaction => {
      const needsResult = (_: unknown, index: number): boolean => !receipt?.appended[index];
      await writeMetadata(transaction, { clockSample });
      await storePushResults(transaction, batch.filter(needsResult), results.filter(needsResult));
      await resetPendingAttempts(transaction);
      if (!receipt) return null;

      const changes = batch
        .filter((_, index) => receipt.appended[index])
        .map(({ change }, index, { length }) => ({
          ...change,
          serverUpdatedAt: toTimestamp(Date.parse(receipt.cursor!.since) - (length - 1 - index)),
        }));
      const page = { changes, cursor: receipt.cursor, hasMore: false, serverTime };
      const { requeuedCount } = await storeLogPage(transaction, page, userId);
      return {
        hasMore: false,
        membershipVersion: receipt.membershipVersion,
        requeuedCount,
        serverTime,
      };
    });
    if (progress) status.setState({ download: null });
    return { progress };
  }

  /** Rejects the batch for a refusal; otherwise counts the attempt if it was one, and rethrows. */
  async function storeFailure(batch: StoredChange[], error: unknown): Promise<PushOutcome> {
    const failure = classifySyncError(error);
    const { code, message, status: httpStatus } = error as ApiError;
    if (failure === 'refused' || (httpStatus === 413 && batch.length === 1)) {
      await database.write(transaction =>
        storePushResults(
          transaction,
          batch,
          batch.map(() => ({ ok: false, code, message })),
        ),
      );
      return { progress: null };
    }
    if (isTransientFailure(failure)) {
      batchLimit = Math.max(1, Math.floor(batch.length / 2));
      await database.write(transaction =>
        recordFailedAttempt(transaction, batch, {
          code: failure === 'network' ? 'network_failure' : code,
          message,
        }),
      );
    }
    throw error;
  }

  return async signal => {
    const batch = limitBatchLength(
      await database.read(executor => listPushBatch(executor, batchLimit)),
    );
    if (batch.length === 0) return null;
    const cursor = await database.read(executor => readMetadata(executor, 'cursor'));

    status.setState({ sendingIds: new Set(batch.map(item => item.change.id)) });
    try {
      const response = await sendBatch({ items: batch.map(toPushItem), cursor }, signal);
      batchLimit = Math.min(MAX_PUSH_ITEMS, batchLimit * 2);
      return await storeResponse(batch, response);
    } catch (error) {
      if (signal.aborted) throw error;
      return await storeFailure(batch, error);
    } finally {
      status.setState({ sendingIds: new Set() });
    }
  };
}
