import * as z from 'zod';
import {
  actionTextSchema,
  EVENT_STATUSES,
  type EventFields,
  eventFieldSchemas,
  MERGE_GROUPS,
} from './event';
import { idSchema, timestampSchema } from './primitives';

function checkTypeOther(payload: Partial<EventFields>, context: z.RefinementCtx): void {
  if (payload.type === 'other' && !payload.typeOther) {
    context.addIssue({
      code: 'custom',
      path: ['typeOther'],
      message: 'typeOther is required when type is "other"',
    });
  }
}

const REQUIRED_FIELD_NAMES = new Set(
  Object.entries(eventFieldSchemas)
    .filter(([, schema]) => !schema.safeParse(undefined).success)
    .map(([name]) => name),
);

function checkMergeGroups(payload: Partial<EventFields>, context: z.RefinementCtx): void {
  for (const group of MERGE_GROUPS) {
    if (group.every(name => payload[name] === undefined)) continue;
    for (const name of group) {
      if (payload[name] === undefined && REQUIRED_FIELD_NAMES.has(name)) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `${name} is required in merge group (${group.join(', ')})`,
        });
      }
    }
  }
}

export const eventCreatePayloadSchema = z
  .strictObject(eventFieldSchemas)
  .superRefine(checkTypeOther);

const eventUpdatePayloadSchema = z
  .strictObject({ ...eventFieldSchemas, status: z.enum(EVENT_STATUSES) })
  .partial()
  .refine(payload => Object.keys(payload).length > 0, 'update must contain a merge group or status')
  .superRefine(checkMergeGroups)
  .superRefine(checkTypeOther);

const actionPayloadSchema = z.strictObject({
  eventId: idSchema,
  text: actionTextSchema,
  occurredAt: timestampSchema,
});

export type EventCreatePayload = z.infer<typeof eventCreatePayloadSchema>;
export type EventUpdatePayload = z.infer<typeof eventUpdatePayloadSchema>;
export type ActionPayload = z.infer<typeof actionPayloadSchema>;

const identityShape = { id: idSchema, entityId: idSchema, updatedAt: timestampSchema };
const eventShape = { ...identityShape, entity: z.literal('event') };

export const changeSchema = z
  .discriminatedUnion('entity', [
    z.discriminatedUnion('op', [
      z.object({ ...eventShape, op: z.literal('create'), payload: eventCreatePayloadSchema }),
      z.object({ ...eventShape, op: z.literal('update'), payload: eventUpdatePayloadSchema }),
      z.object({ ...eventShape, op: z.literal('delete'), payload: z.strictObject({}) }),
    ]),
    z.object({
      ...identityShape,
      entity: z.literal('action'),
      op: z.literal('create'),
      payload: actionPayloadSchema,
    }),
  ])
  .refine(change => change.op !== 'create' || change.id === change.entityId, {
    path: ['id'],
    error: 'id must equal entityId when op is "create"',
  });

/** The outbox item, the history entry and the pull row. */
export type Change = z.infer<typeof changeSchema>;

/** A change with its author. `serverUpdatedAt` is null until the server has logged it. */
export type AuthoredChange = Change & { authorId: string; serverUpdatedAt: string | null };

/** A row of the server's change log. */
export type LoggedChange = AuthoredChange & { serverUpdatedAt: string };

/** Also defined for an entity or operation that a newer server added. */
export function getChangeEventId({
  entityId,
  payload,
}: Pick<Change, 'entityId' | 'payload'>): string {
  const eventId = (payload as Partial<ActionPayload> | undefined)?.eventId;
  return typeof eventId === 'string' ? eventId : entityId;
}

export function isEventCreate<T extends Change>(
  change: T,
): change is Extract<T, { entity: 'event'; op: 'create' }> {
  return change.entity === 'event' && change.op === 'create';
}

/** True for an update that the app wrote by itself after reverse geocoding. */
export function isGeocodeUpdate(change: Change): boolean {
  return (
    change.entity === 'event' &&
    change.op === 'update' &&
    Boolean(change.payload.geocodedAddress) &&
    Object.keys(change.payload).length === 1
  );
}

/** The whole merge groups in which `edited` differs from `initial`; empty when nothing differs. */
export function diffMergeGroups(initial: EventFields, edited: EventFields): Partial<EventFields> {
  return Object.fromEntries(
    MERGE_GROUPS.filter(group =>
      group.some(name => JSON.stringify(initial[name]) !== JSON.stringify(edited[name])),
    ).flatMap(group => group.map(name => [name, edited[name]])),
  );
}

/** `Map.groupBy`, which Hermes does not implement. */
export function groupByKey<T>(items: Iterable<T>, getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function groupChangesByEvent<T extends Change>(changes: readonly T[]): Map<string, T[]> {
  return groupByKey(changes, getChangeEventId);
}
