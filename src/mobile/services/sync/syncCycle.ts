import { type ApiError, toTimestamp } from '@reliefmark/domain';
import type { Clock } from '../../platform/system';
import { type Backoff, createBackoff } from './backoff';
import { runGeocodeStep } from './geocodeStep';
import { createPullStep } from './pullStep';
import { createPushStep } from './pushStep';
import {
  classifySyncError,
  isTransientFailure,
  type LogProgress,
  type SyncContext,
  type SyncFailure,
} from './syncContext';

/** Bounds a cycle against a server that acknowledges changes and then does not list them. */
const MAX_REQUEUE_ROUNDS = 3;
const MAX_RETRY_AFTER_SECONDS = 3600;

export interface SyncCycleDependencies {
  clock: Clock;
  /** Reloads the session and the member list when they are out of date. */
  refreshAccount(membershipVersion: number, signal: AbortSignal): Promise<void>;
  onBackoffElapsed(): void;
}

export interface SyncCycle {
  /** Pushes, pulls and geocodes until nothing is left or a request fails. Never rejects. */
  run(signal: AbortSignal): Promise<void>;
  cancelBackoff(): void;
  resetBackoff(): void;
}

export function createSyncCycle(
  context: SyncContext,
  { clock, refreshAccount, onBackoffElapsed }: SyncCycleDependencies,
): SyncCycle {
  const { serverClock, status } = context;
  const pushBatch = createPushStep(context);
  const pullPages = createPullStep(context);
  const pushBackoff = createBackoff(clock, onBackoffElapsed);
  /** Only schedules an early cycle; a pull is never held back by it. */
  const pullBackoff = createBackoff(clock, onBackoffElapsed);
  const rateLimitBackoff = createBackoff(clock, onBackoffElapsed);
  let pushFailure: SyncFailure | null = null;
  let hasPullFailed = false;

  function startBackoff(backoff: Backoff, delayMs?: number): void {
    status.setState({ nextAttemptAt: toTimestamp(serverClock.getTime() + backoff.start(delayMs)) });
  }

  function cancelBackoff(): void {
    [pushBackoff, pullBackoff, rateLimitBackoff].forEach(backoff => backoff.cancel());
    status.setState({ nextAttemptAt: null });
  }

  /** Resolves to the receipt of the last batch, when it had one. */
  async function drainOutbox(signal: AbortSignal): Promise<LogProgress | null> {
    if (pushBackoff.isWaiting()) return null;
    pushFailure = null;
    status.setState({ nextAttemptAt: null });
    try {
      let progress: LogProgress | null = null;
      for (let outcome = await pushBatch(signal); outcome; outcome = await pushBatch(signal)) {
        pushBackoff.reset();
        progress = outcome.progress;
        if (progress?.requeuedCount) break;
      }
      return progress;
    } catch (error) {
      const failure = classifySyncError(error);
      if (signal.aborted || !isTransientFailure(failure)) throw error;
      pushFailure = failure;
      startBackoff(pushBackoff);
      return null;
    }
  }

  /** A download pauses for a new save, and after its first page following a failure. */
  function shouldYieldToPush(): boolean {
    return hasPullFailed || (status.getState().pendingCount > 0 && !pushBackoff.isWaiting());
  }

  async function pullChanges(signal: AbortSignal): Promise<LogProgress> {
    try {
      return await pullPages(signal, shouldYieldToPush);
    } catch (error) {
      hasPullFailed ||= !signal.aborted;
      throw error;
    }
  }

  async function runRounds(signal: AbortSignal): Promise<void> {
    let requeueRoundCount = 0;
    // Each round drains the outbox first, so that a long download does not delay a new save.
    for (;;) {
      const progress = (await drainOutbox(signal)) ?? (await pullChanges(signal));
      const hasRecovered = hasPullFailed && pushBackoff.isWaiting();
      if (hasPullFailed) pullBackoff.reset();
      hasPullFailed = false;
      if (hasRecovered) pushBackoff.cancel();
      if (hasRecovered || progress.hasMore) continue;
      if (progress.requeuedCount > 0 && requeueRoundCount++ < MAX_REQUEUE_ROUNDS) continue;
      await refreshAccount(progress.membershipVersion, signal);
      // Set after the member list, without which the events have no author names.
      status.setState({ lastSyncAt: progress.serverTime });
      if (!(await runGeocodeStep(context, signal))) return;
    }
  }

  return {
    async run(signal) {
      if (rateLimitBackoff.isWaiting()) return;
      try {
        await runRounds(signal);
        pullBackoff.reset();
        status.setState({ failure: pushFailure });
      } catch (error) {
        if (signal.aborted) return;
        const failure = classifySyncError(error);
        if (isTransientFailure(failure)) pullBackoff.start();
        if (failure === 'rate_limited') {
          startBackoff(
            rateLimitBackoff,
            1000 * Math.min((error as ApiError).retryAfterSeconds!, MAX_RETRY_AFTER_SECONDS),
          );
        }
        status.setState({ failure });
      }
    },
    cancelBackoff,
    resetBackoff() {
      pushBackoff.reset();
      cancelBackoff();
    },
  };
}
