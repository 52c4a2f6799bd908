import {
  type ActionEntry,
  ApiError,
  compareStrings,
  type PullResponse,
  type SyncCursor,
  toTimestamp,
} from '@reliefmark/domain';
import pLimit from 'p-limit';
import { findLogPosition, listChangesAfter } from '../models/change.model';
import {
  type BodyEvent,
  findEvent,
  listActionEntries,
  listEventsAfter,
} from '../models/event.model';
import { findLogHeads, type LogHead } from '../models/logHead.model';
import type { ServiceContext } from './context';

/** Pages above this size share a bounded queue, so that they cannot starve pushes and small pulls. */
const LARGE_PAGE_ROW_COUNT = 100;
const LARGE_PAGE_CONCURRENCY = 2;

export interface PullQuery {
  since?: string;
  checkpoint?: string;
  limit: number;
}

/** A `PullResponse` whose changes are still the JSON that was stored. */
export type SerializedPull = Omit<PullResponse, 'changes'> & { changes: Buffer[] };

export interface PullService {
  pullChanges(bodyId: string, query: PullQuery): Promise<SerializedPull>;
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

  return {
    async pullChanges(bodyId, { since, checkpoint, limit }) {
      const sinceMs = since ? Date.parse(since) : -1;
      const head = (await findLogHeads(storage, [bodyId]))[0]!;
      const findPosition = async (
        stampMs: number,
      ): Promise<Omit<LogHead, 'bodyId' | 'membershipVersion'> | undefined> =>
        stampMs === head.serverUpdatedAt ? head : findLogPosition(storage, bodyId, stampMs);

      const start = since ? await findPosition(sinceMs) : undefined;
      if (checkpoint !== undefined && start?.checkpoint !== checkpoint) {
        throw new ApiError(
          'checkpoint_unknown',
          `no change has since ${since} and that checkpoint`,
        );
      }

      const readPage = (): ReturnType<typeof listChangesAfter> =>
        listChangesAfter(storage, bodyId, sinceMs, limit);
      const expectedRowCount = Math.min(limit, head.sequence - (start?.sequence ?? 0));
      const rows =
        expectedRowCount === 0
          ? []
          : await (expectedRowCount > LARGE_PAGE_ROW_COUNT ? largePageQueue(readPage) : readPage());

      const lastRow = rows.at(-1);
      const end = (lastRow ? await findPosition(lastRow.serverUpdatedAt) : start) ?? head;
      // A full page may have been read after further commits, which `head` does not count.
      const latestHead = rows.length === limit ? (await findLogHeads(storage, [bodyId]))[0]! : head;
      const remainingCount = Math.max(0, latestHead.sequence - end.sequence);
      return {
        changes: rows.map(row => row.json),
        cursor: toCursor(end),
        hasMore: remainingCount > 0,
        remainingCount,
        membershipVersion: latestHead.membershipVersion,
        serverTime: toTimestamp(getTime()),
      };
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
