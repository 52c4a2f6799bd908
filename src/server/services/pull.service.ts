import {
  type ActionEntry,
  ApiError,
  compareStrings,
  type PullResponse,
  type SyncCursor,
  toTimestamp,
} from '@reliefmark/domain';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { findLogPosition, listChangesAfter, type LogPosition } from '../models/change.model';
import {
  type BodyEvent,
  findEvent,
  listActionEntries,
  listEventsAfter,
} from '../models/event.model';
import { findLogHeads, type LogHead } from '../models/logHead.model';
import type { ServiceContext } from './context';
import { completeGzip, compressPrefix, type GzipPrefix } from './gzipPrefix';

/** Pages above this size are cached, and share a bounded queue so that they cannot starve pushes. */
const LARGE_PAGE_ROW_COUNT = 50;
const LARGE_PAGE_CONCURRENCY = 2;
const MAX_PAGE_CACHE_BYTES = 32 * 1024 * 1024;

const ENVELOPE_START = Buffer.from('{"success":true,"data":{"changes":[');
const COMMA = Buffer.from(',');
const LOG_START = { sequence: 0, serverUpdatedAt: 0, checkpoint: null };

interface PullQuery {
  since?: string;
  checkpoint?: string;
  limit: number;
}

/** The JSON envelope of a `PullResponse`. */
interface PullEnvelope {
  bytes: Buffer;
  isGzipped: boolean;
}

interface PageRange {
  bodyId: string;
  sinceMs: number;
  rowCount: number;
}

interface LogPage<Prefix> {
  /** The envelope up to its last change, which is the same for every member and at any time. */
  prefix: Prefix;
  end: LogPosition;
}

export interface PullService {
  pullChanges(bodyId: string, query: PullQuery): Promise<PullEnvelope>;
  listEvents(
    bodyId: string,
    afterId: string,
    limit: number,
  ): Promise<{ events: BodyEvent[]; nextCursor: string | null }>;
  getEvent(bodyId: string, eventId: string): Promise<{ event: BodyEvent; actions: ActionEntry[] }>;
}

export function toCursor({
  serverUpdatedAt,
  checkpoint,
}: Pick<LogHead, 'serverUpdatedAt' | 'checkpoint'>): SyncCursor | null {
  return checkpoint === null ? null : { since: toTimestamp(serverUpdatedAt), checkpoint };
}

export function createPullService({ storage, getTime }: ServiceContext): PullService {
  const largePageQueue = pLimit(LARGE_PAGE_CONCURRENCY);
  // A backlog or a first download makes all of a body's phones request the same pages at once.
  const pageCache = new LRUCache<string, LogPage<GzipPrefix>, PageRange>({
    maxSize: MAX_PAGE_CACHE_BYTES,
    sizeCalculation: page => page.prefix.bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePage, { context: range }) =>
      largePageQueue(async () => {
        const { prefix, end } = await readPage(range);
        return { prefix: await compressPrefix(prefix), end };
      }),
  });

  /** Joins the stored JSON of the changes without parsing it. */
  async function readPage({ bodyId, sinceMs, rowCount }: PageRange): Promise<LogPage<Buffer>> {
    const rows = await listChangesAfter(storage, bodyId, sinceMs, rowCount);
    return {
      prefix: Buffer.concat([ENVELOPE_START, ...rows.flatMap(row => [COMMA, row.json]).slice(1)]),
      end: (await findLogPosition(storage, bodyId, rows.at(-1)!.serverUpdatedAt))!,
    };
  }

  async function readCachedPage(range: PageRange): Promise<LogPage<GzipPrefix>> {
    const key = JSON.stringify(range);
    const page = await pageCache.forceFetch(key, { context: range });
    // Only a restore rewrites the log, and then the page's last checkpoint no longer exists.
    const end = await findLogPosition(storage, range.bodyId, page.end.serverUpdatedAt);
    if (end?.checkpoint === page.end.checkpoint) return page;
    return pageCache.forceFetch(key, { context: range, forceRefresh: true });
  }

  async function findStartPosition(
    head: LogHead,
    { since, checkpoint }: PullQuery,
  ): Promise<Pick<LogHead, keyof LogPosition>> {
    if (since === undefined && checkpoint === undefined) return LOG_START;
    const sinceMs = since ? Date.parse(since) : -1;
    const start =
      sinceMs >= head.serverUpdatedAt
        ? head
        : ((await findLogPosition(storage, head.bodyId, sinceMs)) ?? LOG_START);
    const isKnown = start.serverUpdatedAt === sinceMs && start.checkpoint === checkpoint;
    if (checkpoint !== undefined && !isKnown) {
      throw new ApiError('checkpoint_unknown', `no change has since ${since} and that checkpoint`);
    }
    return start;
  }

  return {
    async pullChanges(bodyId, query) {
      const head = (await findLogHeads(storage, [bodyId]))[0]!;
      const start = await findStartPosition(head, query);
      const rowCount = Math.min(query.limit, head.sequence - start.sequence);
      const range = { bodyId, sinceMs: start.serverUpdatedAt, rowCount };
      const { prefix, end } =
        rowCount === 0
          ? { prefix: ENVELOPE_START, end: start }
          : await (rowCount > LARGE_PAGE_ROW_COUNT ? readCachedPage(range) : readPage(range));

      const progress: Omit<PullResponse, 'changes'> = {
        cursor: toCursor(end),
        hasMore: end.sequence < head.sequence,
        remainingCount: head.sequence - end.sequence,
        membershipVersion: head.membershipVersion,
        serverTime: toTimestamp(getTime()),
      };
      const suffix = Buffer.from(`],${JSON.stringify(progress).slice(1)}}`);
      return Buffer.isBuffer(prefix)
        ? { bytes: Buffer.concat([prefix, suffix]), isGzipped: false }
        : { bytes: completeGzip(prefix, suffix), isGzipped: true };
    },

    async listEvents(bodyId, afterId, limit) {
      const rows = await listEventsAfter(storage, bodyId, afterId, limit + 1);
      const events = rows.slice(0, limit);
      return { events, nextCursor: rows.length > limit ? events.at(-1)!.id : null };
    },

    getEvent: (bodyId, eventId) =>
      storage.runTransaction(async snapshot => {
        const event = await findEvent(snapshot, bodyId, eventId);
        if (!event) throw new ApiError('event_not_found', 'id does not name an event of this body');
        const actions = await listActionEntries(snapshot, bodyId, event.id);
        actions.sort(
          (first, second) =>
            compareStrings(first.occurredAt, second.occurredAt) ||
            compareStrings(first.createdAt, second.createdAt),
        );
        return { event, actions };
      }),
  };
}
