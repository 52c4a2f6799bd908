import {
  EVENT_STATUSES,
  EVENT_TYPES,
  type EventStatus,
  type EventType,
  type Severity,
  SEVERITY_LEVELS,
} from '@reliefmark/domain';
import type { LocalEvent } from '../../database/events';
import type { EventReplacement } from './changeJournal';

export interface EventTotals {
  byStatus: Record<EventStatus, number>;
  byType: Record<EventType, number>;
  bySeverity: Record<Severity, number>;
  /** People, where the other members count events. */
  homelessByStatus: Record<EventStatus, number>;
}

function copyCounts<Key extends string | number>(
  keys: readonly Key[],
  counts?: Record<Key, number>,
): Record<Key, number> {
  return Object.fromEntries(keys.map(key => [key, counts?.[key] ?? 0])) as Record<Key, number>;
}

function copyTotals(totals?: EventTotals): EventTotals {
  return {
    byStatus: copyCounts(EVENT_STATUSES, totals?.byStatus),
    byType: copyCounts(EVENT_TYPES, totals?.byType),
    bySeverity: copyCounts(SEVERITY_LEVELS, totals?.bySeverity),
    homelessByStatus: copyCounts(EVENT_STATUSES, totals?.homelessByStatus),
  };
}

function addEvent(totals: EventTotals, event: LocalEvent, sign: 1 | -1): void {
  totals.byStatus[event.status] += sign;
  totals.byType[event.type] += sign;
  totals.bySeverity[event.severity] += sign;
  totals.homelessByStatus[event.status] += sign * event.homelessCount;
}

export function computeTotals(events: readonly LocalEvent[]): EventTotals {
  const totals = copyTotals();
  for (let index = 0; index < events.length; index += 1) addEvent(totals, events[index]!, 1);
  return totals;
}

export function updateTotals(
  previousTotals: EventTotals,
  replacements: readonly EventReplacement[],
): EventTotals {
  const totals = copyTotals(previousTotals);
  for (const { previous, next } of replacements) {
    if (previous) addEvent(totals, previous, -1);
    if (next) addEvent(totals, next, 1);
  }
  return totals;
}

export function countHomeless(totals: EventTotals, statuses: readonly EventStatus[]): number {
  return statuses.reduce((sum, status) => sum + totals.homelessByStatus[status], 0);
}
