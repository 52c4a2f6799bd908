import type { ClockSample } from '../database/metadata';
import type { Clock } from '../platform/system';

export interface ServerClock {
  /** Device time corrected by the latest server response, in epoch milliseconds. */
  getTime(): number;
  /** Call when a response arrives. Returns the sample to store. */
  recordServerTime(serverTime: string): ClockSample;
}

export function createServerClock(clock: Clock, storedSample: ClockSample | null): ServerClock {
  let sample = storedSample ?? { serverTimeMs: 0, clockOffsetMs: 0 };
  return {
    getTime: () => Math.max(clock.getTime() + sample.clockOffsetMs, sample.serverTimeMs),
    recordServerTime(serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      sample = { serverTimeMs, clockOffsetMs: serverTimeMs - clock.getTime() };
      return sample;
    },
  };
}
