import { ApiError, isAccessRevokedCode, type LoggedChange } from '@reliefmark/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceDatabase } from '../../database/deviceDatabase';
import type { OutboxCounts } from '../../database/outbox';
import { StorageError, type StorageFailure } from '../../database/storageError';
import type { Emitter } from '../../platform/emitter';
import type { IdGenerator } from '../../platform/system';
import { type ApiClient, NetworkError } from '../apiClient';
import type { ChangeAuthor } from '../eventRecorder';

/** Allows for the queue that forms on the server when a whole team reconnects at once. */
export const SYNC_IDLE_TIMEOUT_MS = 45_000;

export type SyncFailure =
  | 'network'
  | 'server'
  | 'rate_limited'
  | 'unauthenticated'
  | 'access_revoked'
  /** Any other 4xx from our server. */
  | 'refused'
  | StorageFailure;

export interface SyncStatus extends OutboxCounts {
  isOnline: boolean;
  /** True while a cycle runs. */
  isSyncing: boolean;
  /** The outbox items in the request in flight. */
  sendingIds: ReadonlySet<string>;
  /** When the running backoff ends. */
  nextAttemptAt: string | null;
  /** Null until the first download is complete. */
  lastSyncAt: string | null;
  /** Set between the pages of a pull that has several. */
  download: { receivedCount: number; totalCount: number } | null;
  /** Why the latest attempt failed; null after a success. */
  failure: SyncFailure | null;
}

export interface PulledPage {
  /** The changes that this device did not hold before. */
  newChanges: LoggedChange[];
  isFirstDownload: boolean;
  hasMore: boolean;
}

export interface SyncContext extends ChangeAuthor {
  api: ApiClient;
  database: DeviceDatabase;
  ids: IdGenerator;
  status: StoreApi<SyncStatus>;
  pulledPages: Emitter<PulledPage>;
}

/** What a pull page, or the receipt of a push, said about the server's log. */
export interface LogProgress {
  hasMore: boolean;
  membershipVersion: number;
  requeuedCount: number;
  serverTime: string;
}

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return 'network';
  if (!(error instanceof ApiError))
    return error instanceof StorageError ? error.failure : 'unavailable';
  if (error.status === 401) return 'unauthenticated';
  if (error.status === 429) return 'rate_limited';
  if (isAccessRevokedCode(error.code)) return 'access_revoked';
  return error.status >= 500 || error.status === 408 || error.status === 413 ? 'server' : 'refused';
}

/** True for the failures that count as an attempt and halve the next request. */
export function isTransientFailure(failure: SyncFailure): boolean {
  return failure === 'network' || failure === 'server';
}

export function assertValidResponse(isValid: boolean, serverTime: unknown, path: string): void {
  if (!isValid || typeof serverTime !== 'string' || Number.isNaN(Date.parse(serverTime))) {
    throw new NetworkError(`response data of ${path} does not match the request`);
  }
}
