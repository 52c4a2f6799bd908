import { ApiError, MAX_PULL_LIMIT, type PullResponse, type SyncCursor } from '@reliefmark/domain';
import { readMetadata, writeMetadata } from '../../database/metadata';
import { resetConfirmations, storeLogPage } from '../../database/replica';
import {
  assertValidResponse,
  classifySyncError,
  isTransientFailure,
  type LogProgress,
  SYNC_IDLE_TIMEOUT_MS,
  type SyncContext,
} from './syncContext';

/** Pulls and stores pages up to the last one, or until `shouldYield` returns true between two. */
export type PullStep = (signal: AbortSignal, shouldYield: () => boolean) => Promise<LogProgress>;

export function createPullStep({
  api,
  database,
  pulledPages,
  serverClock,
  status,
  userId,
}: SyncContext): PullStep {
  let limit = MAX_PULL_LIMIT;

  async function fetchPage(cursor: SyncCursor | null, signal: AbortSignal): Promise<PullResponse> {
    try {
      const options = { query: { ...cursor, limit }, signal, idleTimeoutMs: SYNC_IDLE_TIMEOUT_MS };
      const page = await api.sendRequest<PullResponse>('GET', '/sync/pull', options);
      const isPage =
        Array.isArray(page.changes) &&
        typeof page.hasMore === 'boolean' &&
        page.cursor !== undefined &&
        (page.changes.length > 0 || !page.hasMore);
      assertValidResponse(isPage, page.serverTime, '/sync/pull');
      limit = Math.min(MAX_PULL_LIMIT, limit * 2);
      return page;
    } catch (error) {
      if (cursor && error instanceof ApiError && error.code === 'checkpoint_unknown') {
        // The server was restored from a backup.
        await database.write(resetConfirmations);
        status.setState({ download: null });
        return fetchPage(null, signal);
      }
      if (!signal.aborted && isTransientFailure(classifySyncError(error)))
        limit = Math.max(1, Math.floor(limit / 2));
      throw error;
    }
  }

  async function storePage(page: PullResponse): Promise<LogProgress> {
    const { hasMore, membershipVersion, serverTime } = page;
    const clockSample = serverClock.recordServerTime(serverTime);
    const { newChanges, requeuedCount } = await database.write(async transaction => {
      await writeMetadata(transaction, { clockSample });
      return storeLogPage(transaction, page, userId);
    });

    const { download, lastSyncAt } = status.getState();
    const receivedCount = (download?.receivedCount ?? 0) + page.changes.length;
    const totalCount = receivedCount + page.remainingCount;
    status.setState({ download: hasMore ? { receivedCount, totalCount } : null });
    pulledPages.emit({ newChanges, isFirstDownload: lastSyncAt === null, hasMore });
    return { hasMore, membershipVersion, requeuedCount, serverTime };
  }

  return async (signal, shouldYield) => {
    const cursor = await database.read(executor => readMetadata(executor, 'cursor'));
    let page = await fetchPage(cursor, signal);
    let requeuedCount = 0;
    while (page.hasMore && !shouldYield()) {
      // The next page downloads while this one is stored. Both settle before an error is thrown.
      const [fetched, stored] = await Promise.allSettled([
        fetchPage(page.cursor, signal),
        storePage(page),
      ]);
      if (stored.status === 'rejected') throw stored.reason;
      if (fetched.status === 'rejected') throw fetched.reason;
      requeuedCount += stored.value.requeuedCount;
      page = fetched.value;
    }
    const progress = await storePage(page);
    return { ...progress, requeuedCount: requeuedCount + progress.requeuedCount };
  };
}
