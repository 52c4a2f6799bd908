import {
  EVENT_TYPES,
  type EventType,
  MIN_SEVERE_LEVEL,
  type Severity,
  SEVERITY_LEVELS,
} from '@reliefmark/domain';
import type { LiveView } from '../eventQuery/changeJournal';
import {
  EMPTY_FILTER,
  type EventFilter,
  type FilterContext,
  type Period,
  UNCLOSED_STATUSES,
} from '../eventQuery/eventFilter';
import type { EventIndex } from '../eventQuery/eventIndex';
import { createSelectionView, type EventSelection } from '../eventQuery/eventSelection';
import type { EventTotals } from '../eventQuery/eventTotals';

/** Severe or critical, not closed, and without an action. */
export const UNATTENDED_CRITERIA: Partial<EventFilter> = {
  severities: SEVERITY_LEVELS.filter(severity => severity >= MIN_SEVERE_LEVEL),
  statuses: UNCLOSED_STATUSES,
  hasNoAction: true,
};

/** Covers the events recorded in one period. Both lists are newest first. */
export interface EventSummary extends Pick<EventSelection, 'events' | 'totals'> {
  unattendedEvents: EventSelection['events'];
}

/** Counts with the list's own filters, so that a figure and the list behind it cannot differ. */
export function createSummaryView(
  index: EventIndex,
  period: Period,
  context: FilterContext,
): LiveView<EventSummary> {
  const filter = { ...EMPTY_FILTER, period };
  const getSelection = createSelectionView(index, filter, context);
  const getUnattended = createSelectionView(index, { ...filter, ...UNATTENDED_CRITERIA }, context);

  function readSummary(): EventSummary {
    const { events, totals } = getSelection();
    return { events, totals, unattendedEvents: getUnattended().events };
  }
  return index.createView(readSummary, readSummary);
}

/** The types that occur, the most frequent first. */
export function listTypesByCount({ byType }: EventTotals): EventType[] {
  return EVENT_TYPES.filter(type => byType[type] > 0).sort(
    (first, second) => byType[second] - byType[first],
  );
}

/** The severities that occur, the highest first. */
export function listSeverities({ bySeverity }: EventTotals): Severity[] {
  return SEVERITY_LEVELS.filter(severity => bySeverity[severity] > 0).reverse();
}
