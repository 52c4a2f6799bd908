import { toTimestamp } from '@reliefmark/domain';
import type { LocalEvent } from '../../database/events';
import { getDayStartMs } from '../eventQuery/eventFilter';
import { findPartitionIndex } from '../eventQuery/eventOrder';

const DAYS_PER_WEEK = 7;

interface DailyCount {
  dayStartMs: number;
  eventCount: number;
}

function countEventsSince(newestFirst: readonly LocalEvent[], startMs: number): number {
  const startTime = toTimestamp(startMs);
  return findPartitionIndex(newestFirst, event => event.createdAt >= startTime);
}

/** The new events of the seven local days that end with the day of `lastDayMs`, oldest day first. */
export function countEventsPerDay(
  newestFirst: readonly LocalEvent[],
  lastDayMs: number,
): DailyCount[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_value, index) => {
    const dayStartMs = getDayStartMs(lastDayMs, index + 1 - DAYS_PER_WEEK);
    const laterCount = countEventsSince(newestFirst, getDayStartMs(dayStartMs, 1));
    return { dayStartMs, eventCount: countEventsSince(newestFirst, dayStartMs) - laterCount };
  });
}

/** When the newest event before `timeMs` was recorded, or null when there is none. */
export function findPreviousEventTimeMs(
  newestFirst: readonly LocalEvent[],
  timeMs: number,
): number | null {
  const event = newestFirst[countEventsSince(newestFirst, timeMs)];
  return event ? Date.parse(event.createdAt) : null;
}
