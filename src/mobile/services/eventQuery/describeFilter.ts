import { EVENT_STATUSES, EVENT_TYPES, SEVERITY_LEVELS } from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import type { EventFilter } from './eventFilter';

interface FilterCriterion {
  name: keyof EventFilter;
  label: string;
}

/** `Mon 4 Jan` */
export function createDayFormat(locale: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(locale, { weekday: 'short', day: 'numeric', month: 'short' });
}

function joinLabels<Value>(
  allValues: readonly Value[],
  selectedValues: readonly Value[],
  getLabel: (value: Value) => string,
): string {
  return allValues
    .filter(value => selectedValues.includes(value))
    .map(getLabel)
    .join(', ');
}

/** The criteria that `filter` sets, in the user's words. */
export function describeFilter(
  filter: EventFilter,
  t: TFunction,
  locale: string,
): FilterCriterion[] {
  const { dayStartMs, period } = filter;
  const levels = joinLabels(SEVERITY_LEVELS, filter.severities, String);
  const text = filter.searchText.trim();
  const labels: Record<keyof EventFilter, string | false> = {
    types: joinLabels(EVENT_TYPES, filter.types, type => t(`event.type.${type}`)),
    statuses: joinLabels(EVENT_STATUSES, filter.statuses, status => t(`event.status.${status}`)),
    severities: levels && t('eventList.filter.severityLevels', { levels }),
    period: dayStartMs === null && period !== 'all' && t(`eventList.period.${period}`),
    dayStartMs: dayStartMs !== null && createDayFormat(locale).format(dayStartMs),
    isMine: filter.isMine && t('eventList.filter.recordedByMe'),
    hasNoAction: filter.hasNoAction && t('eventList.filter.noAction'),
    hasHomeless: filter.hasHomeless && t('eventList.filter.withHomeless'),
    searchText: text && t('eventList.filter.searchText', { text }),
  };
  return Object.entries(labels).flatMap(([name, label]) =>
    label ? { name: name as keyof EventFilter, label } : [],
  );
}
