import {
  type EventRecord,
  type EventState,
  getDistanceM,
  getEventReference,
} from '@reliefmark/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import type { Formatter } from '../formatter';
import {
  type FieldEdit,
  getFieldValue,
  HISTORY_FIELDS,
  type HistoryEntry,
  type HistoryField,
} from './history';
import type { EventLocation } from './placement';
import { elideCommonText, findAppendedText } from './textDifference';

/** Keeps the text short enough for a chat message. */
const MAX_SHARED_ACTIONS = 10;

export interface TextContext {
  t: TFunction;
  formatter: Formatter;
  getMemberName(userId: string): string;
}

export function hasApproximateAddress(event: EventRecord): boolean {
  return event.addressSource === 'geocoder' && event.geocodedAddress?.precision === 'locality';
}

/** `GPS ±8 m · −34.85103, −56.19641` */
export function describeLocation(location: EventLocation, { t, formatter }: TextContext): string {
  const { locationSource, gpsAccuracyM } = location;
  const accuracy = gpsAccuracyM === null ? '' : ` ±${formatter.formatDistance(gpsAccuracyM)}`;
  return `${t(`eventForm.location.source.${locationSource}`)}${accuracy} · ${formatter.formatCoordinates(location)}`;
}

function formatField(state: EventState, field: HistoryField, context: TextContext): string | null {
  const { t, formatter } = context;
  switch (field) {
    case 'status':
      return t([`event.status.${state.status}`, 'common.unknown']);
    case 'type':
      return formatter.formatEventType(state);
    case 'location':
      return formatter.formatCoordinates(state);
    case 'accessCondition':
      return formatter.formatAccess(state.accessCondition);
    case 'occupancyType':
      return formatter.formatOccupancy(state.occupancyType);
    case 'homelessCount':
      return formatter.formatNumber(state.homelessCount);
    case 'severity':
      return formatter.formatSeverity(state.severity);
    default:
      return getFieldValue(state, field)?.toString() ?? null;
  }
}

function getFieldLabel(field: HistoryField, t: TFunction): string {
  return field === 'location' ? t('eventDetail.location') : t(`event.field.${field}`);
}

/** Quotes only the part that differs, since two full copies of long notes hide the change. */
function describeNotesEdit(before: string, after: string, t: TFunction): string {
  const text = findAppendedText(before, after);
  if (text) return t('eventDetail.history.appended', { text });
  const [from, to] = elideCommonText(before, after).map(excerpt => `“${excerpt}”`);
  return t('eventDetail.history.changed', { field: t('event.field.notes'), from, to });
}

/** `Homeless people changed from 9 to 14` */
export function describeEdit(
  { field, before, after, isIgnored }: FieldEdit,
  context: TextContext,
): string {
  const { t, formatter } = context;
  if (
    field === 'notes' &&
    before.notes &&
    after.notes &&
    before.notes.trim() !== after.notes.trim()
  ) {
    return describeNotesEdit(before.notes, after.notes, t);
  }
  const [from, to] = [before, after].map(state => {
    const text = formatField(state, field, context);
    return text && (field === 'address' || field === 'notes') ? `“${text}”` : text;
  });
  const values = { field: getFieldLabel(field, t), from, to };
  if (!to) return t(from ? 'eventDetail.history.removed' : 'eventDetail.history.cleared', values);
  if (!from || from === to || isIgnored) return t('eventDetail.history.set', values);
  if (field !== 'location') return t('eventDetail.history.changed', values);
  return t('eventDetail.history.moved', {
    ...values,
    distance: formatter.formatDistance(getDistanceM(before, after)),
  });
}

/** The event as a message. Times are absolute, because it may be read on another day. */
export function buildShareText(
  event: EventRecord,
  history: readonly HistoryEntry[],
  context: TextContext,
): string {
  const { t, formatter, getMemberName } = context;
  const formatTime = (timestamp: string): string => lightFormat(timestamp, 'yyyy-MM-dd HH:mm');
  const fieldLines = HISTORY_FIELDS.flatMap(field => {
    const text = formatField(event, field, context);
    const isApproximate = field === 'address' && hasApproximateAddress(event);
    const label = isApproximate ? t('eventDetail.approximateAddress') : getFieldLabel(field, t);
    return text && field !== 'type' ? `${label}: ${text}` : [];
  });
  const lines = [
    `${t('eventDetail.title', { reference: getEventReference(event.id) })} · ${formatter.formatEventType(event)}`,
    ...fieldLines,
    t('eventDetail.recordedBy', {
      name: getMemberName(event.authorId),
      time: formatTime(event.createdAt),
    }),
    `geo:${event.lat.toFixed(6)},${event.lng.toFixed(6)}`,
  ];

  const actions = history.filter(entry => entry.kind === 'action');
  if (actions.length > 0) lines.push('', t('eventDetail.shareText.actions'));
  for (const { time, authorId, text } of actions.slice(0, MAX_SHARED_ACTIONS)) {
    lines.push(`${formatTime(time)} · ${getMemberName(authorId)}: ${text}`);
  }
  if (actions.length > MAX_SHARED_ACTIONS) {
    lines.push(
      t('eventDetail.shareText.earlierActions', { count: actions.length - MAX_SHARED_ACTIONS }),
    );
  }
  return lines.join('\n');
}
