import { type Change, changeSchema, getChangeEventId, isEventCreate } from './change';
import type { ErrorCode } from './errors';
import { type Actor, canDeleteEvent, canSetStatus } from './permissions';
import { describeValidationError, idSchema } from './primitives';

const MAX_CLOCK_LEAD_MS = 100 * 365.25 * 24 * 3600 * 1000;

export interface PushItemError {
  ok: false;
  code: ErrorCode;
  message: string;
}
export type PushItemResult = { ok: true } | PushItemError;

/** `id` is also set on an invalid item, because de-duplication precedes validation. */
export type ParsedPushItem =
  | { id: string; change: Change; error?: undefined }
  | { id: string | null; change?: undefined; error: PushItemError };

/** What the body's log already holds about the ids that a batch names. */
export interface PushLogState {
  storedChangeIds: ReadonlySet<string>;
  authorIdByEventId: ReadonlyMap<string, string>;
}

export interface PushEvaluation {
  results: PushItemResult[];
  /** The changes to append, in batch order, each with its index in the batch. */
  accepted: { index: number; change: Change }[];
}

function createItemError(code: ErrorCode, message: string): PushItemError {
  return { ok: false, code, message };
}

/** Validates what does not depend on the log, so that it can run outside the body lock. */
export function parsePushItem(item: unknown, serverTimeMs: number): ParsedPushItem {
  const parsed = changeSchema.safeParse(item);
  if (!parsed.success) {
    const message = Object.entries(describeValidationError(parsed.error))
      .map(([path, text]) => `${path}: ${text}`)
      .join('; ');
    const id = idSchema.safeParse((item as { id?: unknown } | null | undefined)?.id).data ?? null;
    return { id, error: createItemError('invalid_request', message) };
  }
  const change = parsed.data;
  const updatedAtMs = Date.parse(change.updatedAt);
  if (updatedAtMs < 0 || updatedAtMs > serverTimeMs + MAX_CLOCK_LEAD_MS) {
    const message = `updatedAt must be between 1970 and 100 years ahead, received ${change.updatedAt}`;
    return { id: change.id, error: createItemError('invalid_request', message) };
  }
  return { id: change.id, change };
}

function authorizeChange(
  change: Change,
  actor: Actor,
  authorId: string | undefined,
): PushItemResult {
  if (isEventCreate(change)) return { ok: true };
  if (authorId === undefined) {
    return createItemError('event_not_found', `event ${getChangeEventId(change)} does not exist`);
  }
  if (
    change.op === 'update' &&
    change.payload.status &&
    !canSetStatus(actor, change.payload.status)
  ) {
    return createItemError(
      'forbidden',
      `status "open" requires role body_admin, received ${actor.role}`,
    );
  }
  if (change.op === 'delete' && !canDeleteEvent(actor, { authorId })) {
    return createItemError('forbidden', 'op "delete" requires the event author or role body_admin');
  }
  return { ok: true };
}

/** Decides each item in order. An item sees the effects of the accepted items before it. */
export function evaluatePush(
  items: readonly ParsedPushItem[],
  actor: Actor,
  log: PushLogState,
): PushEvaluation {
  const storedChangeIds = new Set(log.storedChangeIds);
  const authorIdByEventId = new Map(log.authorIdByEventId);
  const accepted: PushEvaluation['accepted'] = [];

  const results = items.map(({ id, change, error }, index): PushItemResult => {
    if (id !== null && storedChangeIds.has(id)) return { ok: true };
    if (error) return error;
    const result = authorizeChange(change, actor, authorIdByEventId.get(getChangeEventId(change)));
    if (result.ok) {
      storedChangeIds.add(change.id);
      if (isEventCreate(change)) authorIdByEventId.set(change.entityId, actor.id);
      accepted.push({ index, change });
    }
    return result;
  });
  return { results, accepted };
}
