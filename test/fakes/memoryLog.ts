import {
  ApiError,
  type Change,
  evaluatePush,
  isEventCreate,
  type LoggedChange,
  MAX_PULL_LIMIT,
  MAX_PUSH_ITEMS,
  type ParsedPushItem,
  parsePushItem,
  type PushRequest,
  type Role,
  toTimestamp,
  type User,
} from '@reliefmark/domain';
import type { Clock } from '../../src/mobile/platform/system';
import { createEmitter } from '../../src/mobile/platform/emitter';
import type { SeededRandom } from './seededRandom';

export type MemoryLog = ReturnType<typeof createMemoryLog>;

export interface LogEntry {
  change: LoggedChange;
  checkpoint: string;
  /** The author's role when the change was appended. */
  authorRole: Role;
}

function toCursor(entry: LogEntry | undefined) {
  return entry ? { since: entry.change.serverUpdatedAt, checkpoint: entry.checkpoint } : null;
}

/** One body's change log. */
export function createMemoryLog(clock: Clock, random: SeededRandom) {
  const appends = createEmitter<LogEntry[]>();
  let entries: LogEntry[] = [];
  let isRefused = (_change: Change) => false;

  function parseItem(item: unknown): ParsedPushItem {
    const parsed = parsePushItem(item, clock.getTime());
    if (!parsed.change || !isRefused(parsed.change)) return parsed;
    return {
      id: parsed.id,
      error: { ok: false, code: 'invalid_request', message: 'item was refused' },
    };
  }

  return {
    onAppend: appends.subscribe,
    listChanges: () => entries.map(entry => entry.change),
    createBackup: () => [...entries],
    restoreBackup: (backup: LogEntry[]) => void (entries = [...backup]),
    /** Rejects the matching items, as a server with stricter validation than the app would. */
    refuseChanges: (predicate: typeof isRefused) => void (isRefused = predicate),

    pushChanges(user: User, { items, cursor }: PushRequest, membershipVersion: number) {
      if (!Array.isArray(items)) throw new ApiError('invalid_request', 'items must be an array');
      if (items.length > MAX_PUSH_ITEMS) {
        throw new ApiError(
          'payload_too_large',
          `items must have at most ${MAX_PUSH_ITEMS} entries`,
        );
      }
      const head = toCursor(entries.at(-1));
      const stored = entries.map(entry => entry.change);
      const { results, accepted } = evaluatePush(items.map(parseItem), user, {
        storedChangeIds: new Set(stored.map(change => change.id)),
        authorIdByEventId: new Map(
          stored.filter(isEventCreate).map(({ id, authorId }) => [id, authorId]),
        ),
      });

      const appendedFlags = items.map(() => false);
      const firstStampMs = Math.max(clock.getTime(), head ? Date.parse(head.since) + 1 : 0);
      const appended = accepted.map(({ index, change }, offset) => {
        appendedFlags[index] = true;
        const serverUpdatedAt = toTimestamp(firstStampMs + offset);
        return {
          change: { ...change, authorId: user.id, serverUpdatedAt },
          checkpoint: random.createUuid(),
          authorRole: user.role,
        };
      });
      entries.push(...appended);
      if (appended.length > 0) appends.emit(appended);

      const wasAtHead =
        cursor !== undefined &&
        cursor?.since === head?.since &&
        cursor?.checkpoint === head?.checkpoint;
      const receipt = {
        appended: appendedFlags,
        cursor: toCursor(entries.at(-1)),
        membershipVersion,
      };
      return wasAtHead ? { results, receipt } : { results };
    },

    pullChanges({ since = '', checkpoint, limit }: Record<string, string>) {
      const start = entries.findLastIndex(entry => entry.change.serverUpdatedAt <= since) + 1;
      const previous = toCursor(entries[start - 1]);
      if (checkpoint && (previous?.since !== since || previous.checkpoint !== checkpoint)) {
        throw new ApiError(
          'checkpoint_unknown',
          `no change has since ${since} and that checkpoint`,
        );
      }
      const end = Math.min(entries.length, start + Number(limit ?? MAX_PULL_LIMIT));
      return {
        changes: entries.slice(start, end).map(entry => entry.change),
        cursor: toCursor(entries[end - 1]),
        hasMore: end < entries.length,
        remainingCount: entries.length - end,
      };
    },
  };
}
