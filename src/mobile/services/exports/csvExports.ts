import { type ActionEntry, compareStrings, getEventReference } from '@reliefmark/domain';
import { listActions } from '../../database/actions';
import type { LocalEvent } from '../../database/events';
import { createFormatter } from '../formatter';
import { type CsvColumn, writeCsv } from './csvWriter';
import { type ExportSource, mapBatches, roundCoordinate } from './exportSource';
import { formatLocalTime } from './localTime';

type TimeField = 'createdAt' | 'updatedAt' | 'occurredAt';

/** Translates each distinct value of a field once, since `t` costs more than the rest of a row. */
function createLabelGetter<Field extends keyof LocalEvent>(
  field: Field,
  translateValue: (value: LocalEvent[Field]) => string,
): (event: LocalEvent) => string {
  const labels = new Map<LocalEvent[Field], string>();
  return ({ [field]: value }) => {
    if (!labels.has(value)) labels.set(value, translateValue(value));
    return labels.get(value)!;
  };
}

/**
 * Each time in the device's zone, then in UTC. The first form has the space that Excel needs to
 * read a time, and the second the `T` that LibreOffice needs with its default import settings.
 */
function createTimeColumns<Field extends TimeField>(
  fields: Field[],
  { t }: ExportSource,
): CsvColumn<Record<Field, string>>[] {
  type Column = CsvColumn<Record<Field, string>>;
  const getHeader = (field: TimeField): string => t(`exports.time.${field}`);
  return [
    ...fields.map((field): Column => [getHeader(field), row => formatLocalTime(row[field])]),
    ...fields.map((field): Column => [`${getHeader(field)} (UTC)`, row => row[field].slice(0, 19)]),
  ];
}

/** The columns that say which event a row is about, in both files. */
function createEventColumns({ t }: ExportSource): CsvColumn<LocalEvent>[] {
  return [
    [t('event.field.type'), createLabelGetter('type', type => t(`event.type.${type}`))],
    [t('exports.column.typeOther'), event => (event.type === 'other' ? event.typeOther : null)],
    [t('event.field.status'), createLabelGetter('status', status => t(`event.status.${status}`))],
    [t('event.field.severity'), event => event.severity],
    [t('event.field.address'), event => event.address],
    [t('exports.column.latitude'), event => roundCoordinate(event.lat)],
    [t('exports.column.longitude'), event => roundCoordinate(event.lng)],
  ];
}

/** One row for each event, in the order of `source.events`. */
export function buildEventsCsv(source: ExportSource): Promise<string> {
  const { events, locale, nowMs, t, getMemberName } = source;
  const { formatAccess, formatOccupancy } = createFormatter(locale, t, () => nowMs);
  const columns: CsvColumn<LocalEvent>[] = [
    [t('exports.column.reference'), event => getEventReference(event.id)],
    ...createEventColumns(source),
    [t('event.field.homelessCount'), event => event.homelessCount],
    [t('event.field.accessCondition'), createLabelGetter('accessCondition', formatAccess)],
    [t('event.field.occupancyType'), createLabelGetter('occupancyType', formatOccupancy)],
    [t('event.field.notes'), event => event.notes],
    [t('exports.column.actionCount'), event => event.actionCount],
    [t('exports.column.latestAction'), event => event.latestAction?.text ?? null],
    [t('exports.column.author'), event => getMemberName(event.authorId)],
    ...createTimeColumns(['createdAt', 'updatedAt'], source),
    [
      t('exports.column.locationSource'),
      createLabelGetter('locationSource', value => t(`exports.locationSource.${value}`)),
    ],
    [t('exports.column.accuracy'), ({ gpsAccuracyM }) => gpsAccuracyM && Math.ceil(gpsAccuracyM)],
    [t('exports.column.eventId'), event => event.id],
  ];
  return writeCsv(columns, events, locale);
}

/** One row for each action of `source.events`, oldest first, as in a logbook. */
export async function buildActionsCsv(source: ExportSource): Promise<string> {
  const { database, events, locale, t, getMemberName } = source;
  const eventsById = new Map(
    events.filter(event => event.actionCount > 0).map(event => [event.id, event]),
  );
  // One read for each batch lets a save through in between.
  const batches = await mapBatches([...eventsById.keys()], eventIds =>
    database.read(executor => listActions(executor, eventIds)),
  );
  const actions = batches
    .flat()
    .sort((first, second) => compareStrings(first.occurredAt, second.occurredAt));

  const columns: CsvColumn<ActionEntry>[] = [
    [t('exports.column.reference'), action => getEventReference(action.eventId)],
    [t('exports.column.action'), action => action.text],
    [t('exports.column.author'), action => getMemberName(action.authorId)],
    ...createTimeColumns(['occurredAt', 'createdAt'], source),
    ...createEventColumns(source).map(([header, getValue]): CsvColumn<ActionEntry> => [
      header,
      action => getValue(eventsById.get(action.eventId)!),
    ]),
    [t('exports.column.eventId'), action => action.eventId],
  ];
  return writeCsv(columns, actions, locale);
}
