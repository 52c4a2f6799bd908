const START_TIME_MS = Date.parse('2027-03-01T10:00:00.000Z');

/** Resolves when every promise chain that waits for no timer and no I/O has run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A `Clock` whose time moves only in `advanceBy`. */
export function createVirtualClock(startTimeMs = START_TIME_MS) {
  let timeMs = startTimeMs;
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  function startTimer(callback: () => void, delayMs: number) {
    const timer = { dueMs: timeMs + Math.ceil(delayMs), callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(endMs: number) {
    let next;
    for (const timer of timers) if (timer.dueMs < (next?.dueMs ?? endMs + 1)) next = timer;
    return next;
  }

  return {
    getTime: () => timeMs,
    startTimer,
    countTimers: () => timers.size,
    waitFor: (delayMs: number) => new Promise<void>(resolve => startTimer(resolve, delayMs)),

    /** Fires the due timers in order, and flushes promises before the first and after each. */
    async advanceBy(durationMs: number) {
      const endMs = timeMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        timeMs = timer.dueMs;
        timer.callback();
        await flushPromises();
      }
      timeMs = endMs;
    },
  };
}
