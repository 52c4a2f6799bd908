import type { Clock } from '../../platform/system';

const BACKOFF_DELAYS_MS = [5000, 30_000, 120_000, 600_000];

/** A wait that a timer ends, so that a jump of the device clock neither shortens nor extends it. */
export interface Backoff {
  isWaiting(): boolean;
  /** Waits for `delayMs`, by default the next delay of the schedule. Returns the delay. */
  start(delayMs?: number): number;
  /** Ends the wait and keeps the position in the schedule. */
  cancel(): void;
  /** Ends the wait and restarts the schedule. */
  reset(): void;
}

export function createBackoff(clock: Clock, onElapsed: () => void): Backoff {
  let failureCount = 0;
  let cancelTimer: (() => void) | null = null;

  function cancel(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return {
    isWaiting: () => cancelTimer !== null,
    start(delayMs = BACKOFF_DELAYS_MS[Math.min(failureCount++, BACKOFF_DELAYS_MS.length - 1)]!) {
      cancel();
      cancelTimer = clock.startTimer(() => {
        cancelTimer = null;
        onElapsed();
      }, delayMs);
      return delayMs;
    },
    cancel,
    reset() {
      failureCount = 0;
      cancel();
    },
  };
}
