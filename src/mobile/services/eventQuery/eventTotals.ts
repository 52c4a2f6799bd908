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

function addEvents(totals: EventTotals, events: readonly LocalEvent[], sign: 1 | -1): void {
  const { byStatus, byType, bySeverity, homelessByStatus } = totals;
  for (let index = 0; index < events.length; index += 1) {
    const { status, type, severity, homelessCount } = events[index]!;
    byStatus[status] += sign;
    byType[type] += sign;
    bySeverity[severity] += sign;
    homelessByStatus[status] += sign * homelessCount;
  }
}

export function computeTotals(events: readonly LocalEvent[]): EventTotals {
  const totals = copyTotals();
  addEvents(totals, events, 1);
  return totals;
}

export function updateTotals(
  previousTotals: EventTotals,
  replacements: readonly EventReplacement[],
): EventTotals {
  const totals = copyTotals(previousTotals);
  for (const { previous, next } of replacements) {
    if (previous) addEvents(totals, [previous], -1);
    if (next) addEvents(totals, [next], 1);
  }
  return totals;
}

export function countHomeless(totals: EventTotals, statuses: readonly EventStatus[]): number {
  return statuses.reduce((sum, status) => sum + totals.homelessByStatus[status], 0);
}
