import { randomBytes } from 'node:crypto';
import {
  evaluatePush,
  foldChanges,
  getChangeEventId,
  groupChangesByEvent,
  isEventCreate,
  type LoggedChange,
  type ParsedPushItem,
  parsePushItem,
  type PushReceipt,
  type PushResponse,
  type SyncCursor,
  toTimestamp,
} from '@reliefmark/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import {
  appendChanges,
  findStoredChangeIds,
  listEventChanges,
  type LogEntry,
} from '../models/change.model';
import { isRowDataError } from '../models/database';
import { insertActionEntries, upsertEvents } from '../models/event.model';
import { lockLogHead, type LogHead, updateLogHead } from '../models/logHead.model';
import type { Storage } from '../models/storage';
import type { ServiceContext } from './context';
import { DecryptionError } from './encryption.service';
import { toCursor } from './pull.service';
import type { MemberSession } from './session.service';

const CHECKPOINT_BYTES = 8;

type PushOutcome = Omit<PushResponse, 'serverTime'>;

export interface PushService {
  /** `cursor` is the sender's pull cursor; when it is the log head, the response has a receipt. */
  pushChanges(
    session: MemberSession,
    items: unknown[],
    cursor?: SyncCursor | null,
  ): Promise<PushResponse>;
}

/** Rewrites the `events` rows that `appended` touches, and inserts the new `action_entries`. */
async function updateProjection(
  transaction: Storage,
  bodyId: string,
  stored: LoggedChange[],
  appended: LoggedChange[],
): Promise<void> {
  const changesByEvent = groupChangesByEvent([...stored, ...appended]);
  const folds = [...new Set(appended.map(getChangeEventId))].map(eventId =>
    foldChanges(changesByEvent.get(eventId)!)!,
  );
  const appendedIds = new Set(appended.map(change => change.id));
  await upsertEvents(
    transaction,
    bodyId,
    folds.map(fold => fold.event),
  );
  await insertActionEntries(
    transaction,
    bodyId,
    folds.flatMap(fold => fold.actions.filter(action => appendedIds.has(action.id))),
  );
}

export function createPushService({
  storage,
  commitEvents,
  logger,
  getTime,
}: ServiceContext): PushService {
  // A body's pushes queue here instead of on the row lock, where each would hold a connection.
  const queueByBodyId = new Map<string, LimitFunction>();

  async function writeBatch(
    transaction: Storage,
    { user, body }: MemberSession,
    items: ParsedPushItem[],
  ): Promise<
    Pick<PushOutcome, 'results'> &
      Pick<PushReceipt, 'appended'> & { previousHead: LogHead; head: LogHead }
  > {
    const previousHead = await lockLogHead(transaction, body.id);
    const storedChangeIds = await findStoredChangeIds(
      transaction,
      body.id,
      items.flatMap(item => item.id ?? []),
    );
    const eventIds = items.flatMap(({ change }) =>
      change && !isEventCreate(change) && !storedChangeIds.has(change.id)
        ? getChangeEventId(change)
        : [],
    );
    const stored =
      eventIds.length > 0
        ? await listEventChanges(transaction, body.id, [...new Set(eventIds)])
        : [];
    const { results, accepted } = evaluatePush(items, user, {
      storedChangeIds,
      authorIdByEventId: new Map(
        stored.filter(isEventCreate).map(create => [create.id, create.authorId]),
      ),
    });

    const appended = items.map(() => false);
    const firstStampMs = Math.max(getTime(), previousHead.serverUpdatedAt + 1);
    const checkpoints = randomBytes(CHECKPOINT_BYTES * accepted.length);
    const entries = accepted.map(({ index, change }, offset): LogEntry => {
      const serverUpdatedAt = toTimestamp(firstStampMs + offset);
      appended[index] = true;
      return {
        sequence: previousHead.sequence + offset + 1,
        serverUpdatedAt: firstStampMs + offset,
        checkpoint: checkpoints.toString(
          'hex',
          offset * CHECKPOINT_BYTES,
          (offset + 1) * CHECKPOINT_BYTES,
        ),
        change: { ...change, authorId: user.id, serverUpdatedAt },
      };
    });
    if (entries.length === 0) return { results, appended, previousHead, head: previousHead };

    const { change, ...lastPosition } = entries.at(-1)!;
    const head = { ...previousHead, ...lastPosition };
    await appendChanges(transaction, body.id, entries);
    await updateProjection(
      transaction,
      body.id,
      stored,
      entries.map(entry => entry.change),
    );
    await updateLogHead(transaction, head);
    return { results, appended, previousHead, head };
  }

  async function commitBatch(
    session: MemberSession,
    items: ParsedPushItem[],
    cursor?: SyncCursor | null,
  ): Promise<PushOutcome> {
    try {
      const { results, appended, previousHead, head } = await storage.runTransaction(transaction =>
        writeBatch(transaction, session, items),
      );
      const previousCursor = toCursor(previousHead);
      const wasAtHead =
        cursor !== undefined &&
        cursor?.since === previousCursor?.since &&
        cursor?.checkpoint === previousCursor?.checkpoint;
      if (head !== previousHead)
        commitEvents.emit('logAppended', head, wasAtHead ? session.id : null);
      if (!wasAtHead) return { results };
      return {
        results,
        receipt: { appended, cursor: toCursor(head), membershipVersion: head.membershipVersion },
      };
    } catch (error) {
      if (!isRowDataError(error) && !(error instanceof DecryptionError)) throw error;
      if (items.length <= 1) {
        logger.error({ error }, 'the database refused a change');
        return {
          results: items.map(() => ({
            ok: false,
            code: 'invalid_request',
            message: 'the database refused the item',
          })),
        };
      }
      // Bisection isolates the item whose row is refused, or whose event has a damaged row.
      const middle = Math.ceil(items.length / 2);
      const first = await commitBatch(session, items.slice(0, middle));
      const second = await commitBatch(session, items.slice(middle));
      return { results: [...first.results, ...second.results] };
    }
  }

  return {
    async pushChanges(session, items, cursor) {
      const queue = queueByBodyId.get(session.body.id) ?? pLimit(1);
      queueByBodyId.set(session.body.id, queue);
      // Validation copies each item, so it is deferred: a queued push then holds only one copy.
      const outcome = await queue(() => {
        const parsedItems = items.map(item => parsePushItem(item, getTime()));
        return commitBatch(session, parsedItems, cursor);
      });
      return { ...outcome, serverTime: toTimestamp(getTime()) };
    },
  };
}
