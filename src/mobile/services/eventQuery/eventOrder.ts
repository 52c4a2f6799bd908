import { compareStrings, type Coordinates, getDistanceM } from '@reliefmark/domain';
import type { LocalEvent } from '../../database/events';
import type { EventReplacement } from './changeJournal';

export const SORT_ORDERS = ['newest', 'severity', 'distance'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A total order: it returns 0 only for two versions of one event. */
export type EventComparator = (first: LocalEvent, second: LocalEvent) => number;

/** The lowest key sorts first. Among equal keys, the newest event does. */
export type SortKeyGetter = (event: LocalEvent) => number;

export function compareNewestFirst(first: LocalEvent, second: LocalEvent): number {
  return compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id);
}

export function getSeveritySortKey(event: LocalEvent): number {
  return -event.severity;
}

export function createDistanceSortKey(origin: Coordinates): SortKeyGetter {
  return event => getDistanceM(origin, event);
}

/** Computes each key once. Events with equal keys keep their order. */
export function sortByKey(events: readonly LocalEvent[], getSortKey: SortKeyGetter): LocalEvent[] {
  const keys = events.map(getSortKey);
  return events
    .map((_event, index) => index)
    .sort((first, second) => keys[first]! - keys[second]! || first - second)
    .map(index => events[index]!);
}

/** Binary search for the length of the prefix of `events` that satisfies `isInPrefix`. */
export function findPartitionIndex(
  events: readonly LocalEvent[],
  isInPrefix: (event: LocalEvent) => boolean,
): number {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isInPrefix(events[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Applies `replacements` without sorting again, and without changing `sortedEvents`. */
export function replaceSortedEvents(
  sortedEvents: readonly LocalEvent[],
  replacements: readonly EventReplacement[],
  compareEvents: EventComparator,
): readonly LocalEvent[] {
  if (!replacements.some(({ previous, next }) => previous ?? next)) return sortedEvents;
  const events = sortedEvents.slice();
  const findIndex = (event: LocalEvent): number =>
    findPartitionIndex(events, other => compareEvents(other, event) < 0);
  for (const { previous, next } of replacements) {
    if (previous && next && compareEvents(previous, next) === 0) {
      events[findIndex(previous)] = next;
      continue;
    }
    if (previous) events.splice(findIndex(previous), 1);
    if (next) events.splice(findIndex(next), 0, next);
  }
  return events;
}
