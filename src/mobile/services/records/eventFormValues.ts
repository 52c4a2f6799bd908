import {
  actionTextSchema,
  createRequiredTextSchema,
  diffMergeGroups,
  type EventFields,
  eventFieldSchemas,
  type GeocodedAddress,
  hasSameCoordinates,
  isBlank,
  MAX_HOMELESS_COUNT,
  MAX_TYPE_OTHER_LENGTH,
  parseIntegerInput,
} from '@reliefmark/domain';
import * as z from 'zod';
import type { EventLocation } from './placement';

export interface EventFormValues {
  location: EventLocation | null;
  type: EventFields['type'] | null;
  typeOther: string;
  /** The typed text; null until the user edits the field. */
  address: string | null;
  /** The latest lookup result, which may belong to an earlier position of the pin. */
  geocodedAddress: GeocodedAddress | null;
  accessCondition: EventFields['accessCondition'] | null;
  occupancyType: EventFields['occupancyType'] | null;
  homelessCount: string;
  severity: EventFields['severity'] | null;
  notes: string;
  firstActionText: string;
}

export type EventFormOutput = EventFields & { firstActionText?: string };

/** In the order of the form's fields. */
export const EMPTY_EVENT_FORM: EventFormValues = {
  location: null,
  type: null,
  typeOther: '',
  address: null,
  geocodedAddress: null,
  accessCondition: null,
  occupancyType: null,
  homelessCount: '0',
  severity: null,
  notes: '',
  firstActionText: '',
};

export function createFormValues({
  lat,
  lng,
  locationSource,
  gpsAccuracyM,
  ...fields
}: EventFields): EventFormValues {
  return {
    ...fields,
    location: { lat, lng, locationSource, gpsAccuracyM },
    typeOther: fields.typeOther ?? '',
    homelessCount: String(fields.homelessCount),
    notes: fields.notes ?? '',
    firstActionText: '',
  };
}

/** The lookup result for the pin's position, unless the user has cleared the address field. */
export function getAddressSuggestion({
  location,
  address,
  geocodedAddress,
}: EventFormValues): GeocodedAddress | null {
  if (!location || !geocodedAddress || (address !== null && isBlank(address))) return null;
  return hasSameCoordinates(location, geocodedAddress) ? geocodedAddress : null;
}

/** Trims the single-line fields and collapses each whitespace run in them to one space. */
function normalizeLines<Fields extends EventFields>(fields: Fields): Fields {
  const [address, typeOther] = [fields.address, fields.typeOther].map(
    text => text && text.trim().replace(/\s+/g, ' '),
  );
  return { ...fields, address, typeOther };
}

const { lat, lng, locationSource, gpsAccuracyM, ...detailSchemas } = eventFieldSchemas;

/** Converts the form's text to field values, and applies the domain's rule to each. */
export const eventFormSchema: z.ZodType<EventFormOutput, EventFormValues> = z
  .transform((values: EventFormValues): unknown => ({
    ...values,
    typeOther: values.type === 'other' ? values.typeOther : null,
    geocodedAddress: getAddressSuggestion(values),
    homelessCount: parseIntegerInput(values.homelessCount),
    firstActionText: isBlank(values.firstActionText) ? undefined : values.firstActionText,
  }))
  .pipe(
    z.object({
      ...detailSchemas,
      location: z.object({ lat, lng, locationSource, gpsAccuracyM }),
      typeOther: createRequiredTextSchema(MAX_TYPE_OTHER_LENGTH).nullable(),
      firstActionText: actionTextSchema.optional(),
    }),
  )
  // The form supplies every optional field, so none is undefined.
  .transform(({ location, ...fields }) =>
    normalizeLines({ ...location, ...fields } as EventFormOutput),
  );

/** The merge groups that the user changed. Normalised whitespace alone is not a change. */
export function getEditPayload(
  original: EventFields,
  output: EventFormOutput,
): Partial<EventFields> {
  return diffMergeGroups(normalizeLines(original), output);
}

/** The values that differ from `initial`. `typeOther` brings its `type`, as in a merge group. */
export function getChangedValues(
  initial: EventFormValues,
  values: EventFormValues,
): Partial<EventFormValues> {
  const changed: Partial<EventFormValues> = Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(initial[name as keyof EventFormValues]),
    ),
  );
  return 'typeOther' in changed ? { ...changed, type: values.type } : changed;
}

/** False while the only differences are the first GPS position and the address lookup's result. */
export function hasUserInput(initial: EventFormValues, values: EventFormValues): boolean {
  const { location, geocodedAddress, ...entered } = getChangedValues(initial, values);
  const isPinMoved = Boolean(
    location && (initial.location || location.locationSource === 'manual'),
  );
  return isPinMoved || Object.keys(entered).length > 0;
}

/** Text that is not an integer counts as 0. */
export function stepHomelessCount(text: string, step: number): string {
  return String(Math.min(MAX_HOMELESS_COUNT, Math.max(0, (parseIntegerInput(text) ?? 0) + step)));
}
