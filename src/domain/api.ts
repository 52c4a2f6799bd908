import type { Change, LoggedChange } from './change';
import type { ErrorCode } from './errors';
import type { AddressPrecision } from './event';
import type { PushItemResult } from './push';

export const MAX_PUSH_ITEMS = 1000;
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
export const MAX_PULL_LIMIT = 2000;
export const MAX_GEOCODE_POINTS = 200;

export type ResponseEnvelope<Data> =
  | { success: true; data: Data }
  | { success: false; code: ErrorCode; message: string; details?: Record<string, string> };

/** A position in a body's log: a row's `serverUpdatedAt` and its random `checkpoint`. */
export interface SyncCursor {
  since: string;
  checkpoint: string;
}

export interface PushRequest {
  items: Change[];
  /** The sender's pull cursor; null denotes an empty log. Omit it to get no `receipt`. */
  cursor?: SyncCursor | null;
}

/** Equivalent to the pull that would follow the push, without downloading the batch again. */
export interface PushReceipt {
  /**
   * Whether this push appended `items[i]`. The appended items' `serverUpdatedAt` values are
   * consecutive milliseconds that end at `cursor.since`.
   */
  appended: boolean[];
  cursor: SyncCursor | null;
  membershipVersion: number;
}

export interface PushResponse {
  results: PushItemResult[];
  serverTime: string;
  /** Present only when the request's `cursor` was the log head. */
  receipt?: PushReceipt;
}

export interface PullResponse {
  changes: LoggedChange[];
  cursor: SyncCursor | null;
  hasMore: boolean;
  serverTime: string;
  membershipVersion: number;
  /** The number of changes after this page, for download progress. */
  remainingCount: number;
}

export interface ReverseGeocodeResult {
  text: string;
  precision: AddressPrecision;
  distanceM: number;
  street?: string;
  houseNumber?: string;
  locality?: string;
  /** ISO 3166-1 alpha-2. */
  country?: string;
}

/** Server-to-client messages on `/sync/live`. `pong` answers the client's `{type: 'ping'}`. */
export interface LiveMessage {
  type: 'ready' | 'sync_required' | 'pong';
}

/** WebSocket close code for an invalid or ended session. */
export const LIVE_CLOSE_UNAUTHORIZED = 4401;
