import { EVENT_STATUSES, getEventReference } from '@reliefmark/domain';
import type { LocalEvent } from '../../database/events';
import { createDayFormat, describeFilter } from '../eventQuery/describeFilter';
import { createFilterPredicate, EMPTY_FILTER, UNCLOSED_STATUSES } from '../eventQuery/eventFilter';
import { compareNewestFirst, getSeveritySortKey, sortByKey } from '../eventQuery/eventOrder';
import { computeTotals, countHomeless } from '../eventQuery/eventTotals';
import { createFormatter } from '../formatter';
import { countEventsPerDay } from '../summary/dailyCounts';
import { listSeverities, listTypesByCount, UNATTENDED_CRITERIA } from '../summary/eventSummary';
import type { ExportSource } from './exportSource';
import { formatUtcOffset } from './localTime';

/** Fits one message in chat apps that stop at 4,096 characters. */
const MAX_REPORT_LENGTH = 4000;
const MAX_USER_TEXT_LENGTH = 100;
/** Reserved in each event section for the line that counts the omitted events. */
const OMISSION_LINE_LENGTH = 80;
const SECTION_SEPARATOR = '\n\n';

/** One line of bounded length, cut between code points. */
function abbreviateText(text: string): string {
  const codePoints = [...text.replace(/\s+/g, ' ').trim()];
  const suffix = codePoints.length > MAX_USER_TEXT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_USER_TEXT_LENGTH).join('') + suffix;
}

/** Absolute, because a report is read later, and elsewhere. */
function createTimeFormat(locale: string, year?: 'numeric'): Intl.DateTimeFormat {
  const timeOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year, ...timeOptions });
}

function buildHeading(source: ExportSource): string {
  const { bodyName, filter, lastSyncAt, locale, nowMs, t } = source;
  const timeFormat = createTimeFormat(locale, 'numeric');
  const criteria = describeFilter(filter, t, locale).map(({ label }) => abbreviateText(label));
  return [
    t('exports.report.title', { name: abbreviateText(bodyName) }),
    `${timeFormat.format(nowMs)} (${formatUtcOffset(nowMs)}) · ${source.getMemberName(source.userId)}`,
    t('exports.report.scope', { scope: criteria.join(' · ') || t('exports.allEvents') }),
    lastSyncAt
      ? t('exports.report.lastSync', { time: timeFormat.format(new Date(lastSyncAt)) })
      : t('exports.incomplete'),
  ].join('\n');
}

function buildFigureSections(
  newestFirst: readonly LocalEvent[],
  { locale, nowMs, t }: ExportSource,
): string[] {
  const { formatNumber, formatSeverity } = createFormatter(locale, t, () => nowMs);
  const totals = computeTotals(newestFirst);
  const dayFormat = createDayFormat(locale);
  const newestTimeMs = newestFirst[0] ? Date.parse(newestFirst[0].createdAt) : nowMs;
  const sections: [title: string, rows: [label: string, count: number][]][] = [
    [
      `${t('tabs.Events')}: ${formatNumber(newestFirst.length)}`,
      EVENT_STATUSES.map(status => [t(`event.status.${status}`), totals.byStatus[status]]),
    ],
    [
      t('event.field.homelessCount'),
      [
        [t('summary.homeless.unclosed'), countHomeless(totals, UNCLOSED_STATUSES)],
        [t('summary.homeless.closed'), totals.homelessByStatus.closed],
      ],
    ],
    [
      t('summary.byType'),
      listTypesByCount(totals).map(type => [t(`event.type.${type}`), totals.byType[type]]),
    ],
    [
      t('summary.bySeverity'),
      listSeverities(totals).map(level => [formatSeverity(level), totals.bySeverity[level]]),
    ],
    [
      t('exports.report.latestDays'),
      countEventsPerDay(newestFirst, newestTimeMs)
        .filter(day => day.eventCount > 0)
        .map(day => [dayFormat.format(day.dayStartMs), day.eventCount]),
    ],
  ];
  return sections
    .filter(([, rows]) => rows.length > 0)
    .map(([title, rows]) =>
      [
        title.toUpperCase(),
        ...rows.map(([label, count]) => `• ${label}: ${formatNumber(count)}`),
      ].join('\n'),
    );
}

/** Lists the most severe of `events` that fit in `maxLength` characters, and counts the rest. */
function buildEventSection(
  title: string,
  events: readonly LocalEvent[],
  maxLength: number,
  { locale, nowMs, t }: ExportSource,
): string {
  const formatter = createFormatter(locale, t, () => nowMs);
  const timeFormat = createTimeFormat(locale);

  function describeEvent(event: LocalEvent): string {
    const { address, latestAction, lat, lng } = event;
    const time = timeFormat.format(new Date(latestAction?.occurredAt ?? event.createdAt));
    return [
      `• ${getEventReference(event.id)} ${abbreviateText(formatter.formatEventType(event))} (${formatter.formatSeverity(event.severity)})`,
      // An ASCII minus sign, so that the coordinates can be pasted into a map app.
      address ? abbreviateText(address) : `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
      t('exports.report.conditions', {
        homeless: t('eventList.homelessCount', { count: event.homelessCount }),
        access: formatter.formatAccess(event.accessCondition),
      }),
      latestAction
        ? `${time}: ${abbreviateText(latestAction.text)}`
        : t('exports.report.recorded', { time }),
    ].join('\n  ');
  }

  let section = `${title.toUpperCase()}: ${formatter.formatNumber(events.length)}`;
  let omittedCount = events.length;
  for (const event of sortByKey(events, getSeveritySortKey)) {
    const extendedSection = `${section}\n${describeEvent(event)}`;
    if (extendedSection.length > maxLength - OMISSION_LINE_LENGTH) {
      return `${section}\n${t('exports.report.omitted', { omittedCount })}`;
    }
    section = extendedSection;
    omittedCount -= 1;
  }
  return section;
}

/** Plain text for a chat or a mail, of at most `MAX_REPORT_LENGTH` characters. */
export function buildSituationReport(source: ExportSource): string {
  const { t } = source;
  const newestFirst = source.events.slice().sort(compareNewestFirst);
  const isUnattended = createFilterPredicate({ ...EMPTY_FILTER, ...UNATTENDED_CRITERIA }, source);
  // Of two equally severe events without an action, the one that has waited longer comes first.
  const unattendedEvents = newestFirst.filter(isUnattended).reverse();
  const otherEvents = newestFirst.filter(
    event => event.status !== 'closed' && !isUnattended(event),
  );
  const otherTitle =
    unattendedEvents.length > 0 ? t('exports.report.otherUnclosed') : t('exports.report.unclosed');
  const eventGroups = [
    { title: t('exports.report.unattended'), events: unattendedEvents },
    { title: otherTitle, events: otherEvents },
  ].filter(({ events }) => events.length > 0);

  return eventGroups.reduce(
    (report, { title, events }, index) => {
      const maxLength = (MAX_REPORT_LENGTH - report.length) / (eventGroups.length - index);
      return report + SECTION_SEPARATOR + buildEventSection(title, events, maxLength, source);
    },
    [buildHeading(source), ...buildFigureSections(newestFirst, source)].join(SECTION_SEPARATOR),
  );
}
