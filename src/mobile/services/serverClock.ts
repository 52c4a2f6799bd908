import type { ClockSample } from '../database/metadata';
import type { Clock } from '../platform/system';

/** A time further than this after the latest server response is taken for a clock jump. */
const MAX_OFFLINE_DURATION_MS = 5 * 365 * 24 * 3600 * 1000;

export interface ServerClock {
  /** Device time corrected by the latest server response, in epoch milliseconds. */
  getTime(): number;
  /** Call when a response arrives. Returns the sample to store. */
  recordServerTime(serverTime: string): ClockSample;
}

export function createServerClock(clock: Clock, initialSample: ClockSample): ServerClock {
  let sample = initialSample;
  return {
    getTime() {
      const deviceTimeMs = clock.getTime();
      const { serverTimeMs, clockOffsetMs } = sample;
      // When a clock that read 1970 is corrected, the offset is stale and the device time is right.
      const plausibleTimeMs = [deviceTimeMs + clockOffsetMs, deviceTimeMs].find(
        timeMs => timeMs <= serverTimeMs + MAX_OFFLINE_DURATION_MS,
      );
      return Math.max(plausibleTimeMs ?? 0, serverTimeMs);
    },
    recordServerTime(serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      sample = { serverTimeMs, clockOffsetMs: serverTimeMs - clock.getTime() };
      return sample;
    },
  };
}
