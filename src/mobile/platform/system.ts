import { v4 as createUuidV4 } from 'uuid';

export type Unsubscribe = () => void;

export interface Clock {
  /** The device's epoch milliseconds, which can be wrong and can jump. */
  getTime(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface IdGenerator {
  createUuid(): string;
}

export function createSystemClock(): Clock {
  return {
    getTime: () => Date.now(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

/** Requires `crypto.getRandomValues`. */
export function createRandomIdGenerator(): IdGenerator {
  return { createUuid: () => createUuidV4() };
}
