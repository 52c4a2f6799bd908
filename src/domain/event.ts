import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from './geometry';
import { createNullableTextSchema, createRequiredTextSchema } from './primitives';

export const EVENT_TYPES = [
  'flood',
  'landslide',
  'fire',
  'storm',
  'earthquake',
  'structural_collapse',
  'other',
] as const;
export const ACCESS_CONDITIONS = [
  'open',
  'restricted',
  '4x4_only',
  'on_foot_only',
  'blocked',
] as const;
export const OCCUPANCY_TYPES = [
  'residential',
  'commercial',
  'public',
  'mixed',
  'unoccupied',
] as const;
export const EVENT_STATUSES = ['open', 'in_response', 'closed'] as const;
export const SEVERITY_LEVELS = [1, 2, 3, 4, 5] as const;

export type EventType = (typeof EVENT_TYPES)[number];
export type AccessCondition = (typeof ACCESS_CONDITIONS)[number];
export type OccupancyType = (typeof OCCUPANCY_TYPES)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];
export type Severity = (typeof SEVERITY_LEVELS)[number];

/** Events at or above this severity count as severe. */
export const MIN_SEVERE_LEVEL = 4;
export const MAX_HOMELESS_COUNT = 100_000;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_TYPE_OTHER_LENGTH = 100;
export const MAX_ACTION_TEXT_LENGTH = 500;

const geocodedAddressSchema = z.strictObject({
  text: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  precision: z.enum(['house', 'street', 'locality']),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

/** A reverse-geocoding result with the coordinates that were queried. */
export type GeocodedAddress = z.infer<typeof geocodedAddressSchema>;
export type AddressPrecision = GeocodedAddress['precision'];

/** The rule for each event field, shared by the form, the outbox and the server. */
export const eventFieldSchemas = {
  type: z.enum(EVENT_TYPES),
  typeOther: createNullableTextSchema(MAX_TYPE_OTHER_LENGTH).optional(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  locationSource: z.enum(['gps', 'manual']),
  gpsAccuracyM: z.number().min(0).nullish(),
  address: createNullableTextSchema(MAX_ADDRESS_LENGTH).optional(),
  geocodedAddress: geocodedAddressSchema.nullish(),
  accessCondition: z.enum(ACCESS_CONDITIONS),
  occupancyType: z.enum(OCCUPANCY_TYPES),
  homelessCount: z.int().min(0).max(MAX_HOMELESS_COUNT),
  severity: z.literal(SEVERITY_LEVELS),
  notes: createNullableTextSchema(MAX_NOTES_LENGTH).optional(),
};

export const actionTextSchema = createRequiredTextSchema(MAX_ACTION_TEXT_LENGTH);

/** The editable fields. Here `address` is only the text that a user typed. */
export type EventFields = {
  [Name in keyof typeof eventFieldSchemas]: Exclude<
    z.infer<(typeof eventFieldSchemas)[Name]>,
    undefined
  >;
};
export type EventFieldName = keyof EventFields;

/** Fields that are written together. The first member of a group is always present in a payload. */
export const MERGE_GROUPS: readonly (readonly [EventFieldName, ...EventFieldName[]])[] = [
  ['type', 'typeOther'],
  ['lat', 'lng', 'locationSource', 'gpsAccuracyM'],
  ['address'],
  ['geocodedAddress'],
  ['accessCondition'],
  ['occupancyType'],
  ['homelessCount'],
  ['severity'],
  ['notes'],
];

/** The merged record. Here `address` is the typed text, else the geocoded text, else null. */
export interface EventRecord extends EventFields {
  id: string;
  authorId: string;
  addressSource: 'user' | 'geocoder' | null;
  status: EventStatus;
  createdAt: string;
  updatedAt: string;
  serverUpdatedAt: string | null;
  deleted: boolean;
  version: number;
}

export interface ActionEntry {
  id: string;
  eventId: string;
  authorId: string;
  text: string;
  occurredAt: string;
  createdAt: string;
}

/** Crockford's base 32, which omits I, L, O and U. */
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Encodes the last 30 bits of `eventId`, which are random in UUID versions 4 and 7, as `7K2-QM4`. */
export function getEventReference(eventId: string): string {
  const bits = parseInt(eventId.slice(-8), 16);
  let reference = '';
  for (let shift = 25; shift >= 0; shift -= 5) {
    reference += REFERENCE_ALPHABET[(bits >>> shift) & 31]! + (shift === 15 ? '-' : '');
  }
  return reference;
}
