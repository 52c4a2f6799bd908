import { type EventStatus, type EventType, type Severity, toTimestamp } from '@reliefmark/domain';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { LocalEvent } from '../../database/events';

const DAY_MS = 24 * 60 * 60 * 1000;

export const PERIODS = ['last24Hours', 'last7Days', 'last30Days', 'all'] as const;
export type Period = (typeof PERIODS)[number];

export const UNCLOSED_STATUSES: readonly EventStatus[] = ['open', 'in_response'];

/** What the user chose. An event must satisfy every criterion; an empty list matches every value. */
export interface EventFilter {
  types: readonly EventType[];
  statuses: readonly EventStatus[];
  severities: readonly Severity[];
  period: Period;
  /** The start of one local calendar day, in epoch milliseconds. It takes the place of `period`. */
  dayStartMs: number | null;
  isMine: boolean;
  hasNoAction: boolean;
  hasHomeless: boolean;
  searchText: string;
}

export const EMPTY_FILTER: EventFilter = {
  types: [],
  statuses: [],
  severities: [],
  period: 'all',
  dayStartMs: null,
  isMine: false,
  hasNoAction: false,
  hasHomeless: false,
  searchText: '',
};

/** What `isMine` and `period` are relative to. */
export interface FilterContext {
  userId: string;
  nowMs: number;
}

export type EventPredicate = (event: LocalEvent) => boolean;

export const matchAnyEvent: EventPredicate = () => true;

export function filterEvents(
  events: readonly LocalEvent[],
  matchesEvent: EventPredicate,
): readonly LocalEvent[] {
  return matchesEvent === matchAnyEvent ? events : events.filter(matchesEvent);
}

/** The start of the local calendar day that is `dayOffset` days after the day of `timeMs`. */
export function getDayStartMs(timeMs: number, dayOffset = 0): number {
  return startOfDay(addDays(timeMs, dayOffset)).getTime();
}

/** 7 and 30 days are whole calendar days, today included, so that daily counts add up to them. */
function getPeriodStartMs(period: Period, nowMs: number): number | null {
  if (period === 'all') return null;
  if (period === 'last24Hours') return nowMs - DAY_MS;
  return getDayStartMs(nowMs, period === 'last7Days' ? -6 : -29);
}

/** Covers every criterion but `searchText`. */
export function createFilterPredicate(
  filter: EventFilter,
  { userId, nowMs }: FilterContext,
): EventPredicate {
  const { dayStartMs, isMine, hasNoAction, hasHomeless } = filter;
  const [types, statuses, severities] = [filter.types, filter.statuses, filter.severities].map(
    values => (values.length > 0 ? new Set<string | number>(values) : null),
  );
  const startMs = dayStartMs ?? getPeriodStartMs(filter.period, nowMs);
  const startTime = startMs === null ? null : toTimestamp(startMs);
  const endTime = dayStartMs === null ? null : toTimestamp(getDayStartMs(dayStartMs, 1));
  const criteria = [types, statuses, severities, startTime, isMine, hasNoAction, hasHomeless];
  if (!criteria.some(Boolean)) return matchAnyEvent;
  return event =>
    (!types || types.has(event.type)) &&
    (!statuses || statuses.has(event.status)) &&
    (!severities || severities.has(event.severity)) &&
    (!startTime || event.createdAt >= startTime) &&
    (!endTime || event.createdAt < endTime) &&
    (!isMine || event.authorId === userId) &&
    (!hasNoAction || event.actionCount === 0) &&
    (!hasHomeless || event.homelessCount > 0);
}
