import { type AuthoredChange, type EventUpdatePayload, isEventCreate } from './change';
import {
  ACCESS_CONDITIONS,
  type ActionEntry,
  EVENT_TYPES,
  type EventFields,
  type EventRecord,
  type EventStatus,
  MERGE_GROUPS,
  OCCUPANCY_TYPES,
  SEVERITY_LEVELS,
} from './event';
import { hasSameCoordinates } from './geometry';

/** An event's values after some prefix of its changes. */
export interface EventState extends EventFields {
  status: EventStatus;
  deleted: boolean;
}

export interface FoldResult {
  event: EventRecord;
  /** In ascending `occurredAt` order. */
  actions: ActionEntry[];
}

/** Receives the fold's mutable state after each change; copy it to keep it. */
export type FoldVisitor = (change: AuthoredChange, state: Readonly<EventState>) => void;

/** Code-unit order, which unlike `localeCompare` is the same on every runtime. */
export function compareStrings(first: string, second: string): number {
  return first < second ? -1 : first > second ? 1 : 0;
}

function compareChanges(first: AuthoredChange, second: AuthoredChange): number {
  return compareStrings(first.updatedAt, second.updatedAt) || compareStrings(first.id, second.id);
}

function clampToServerTime(timestamp: string, { serverUpdatedAt }: AuthoredChange): string {
  return serverUpdatedAt && serverUpdatedAt < timestamp ? serverUpdatedAt : timestamp;
}

/** `updatedAt` is an ordering key that a wrong clock can put in the future; this time is not. */
export function getDisplayTime(change: AuthoredChange): string {
  return clampToServerTime(change.updatedAt, change);
}

function applyStatus(state: EventState, status: EventStatus | undefined): void {
  if (status === 'closed' || status === 'open') state.status = status;
  else if (status === 'in_response' && state.status === 'open') state.status = status;
}

/** A value that a newer server added reads as a cautious known one, which has a label and an icon. */
const ENUM_FALLBACKS: readonly [keyof EventFields, known: readonly unknown[], fallback: unknown][] =
  [
    ['type', EVENT_TYPES, 'other'],
    ['locationSource', ['gps', 'manual'], 'manual'],
    ['accessCondition', ACCESS_CONDITIONS, 'restricted'],
    ['occupancyType', OCCUPANCY_TYPES, 'mixed'],
    ['severity', SEVERITY_LEVELS, 5],
  ];

function applyFields(state: EventState, payload: EventUpdatePayload): void {
  const fields: Record<keyof EventFields, unknown> = state;
  for (const group of MERGE_GROUPS) {
    if (payload[group[0]] === undefined || group[0] === 'geocodedAddress') continue;
    for (const name of group) fields[name] = payload[name] ?? null;
  }
  const { geocodedAddress } = payload;
  if (payload.lat !== undefined || geocodedAddress === null) state.geocodedAddress = null;
  if (geocodedAddress && hasSameCoordinates(geocodedAddress, state)) {
    state.geocodedAddress = geocodedAddress;
  }
  for (const [name, knownValues, fallback] of ENUM_FALLBACKS) {
    if (!knownValues.includes(fields[name])) fields[name] = fallback;
  }
}

function createInitialState(payload: EventUpdatePayload): EventState {
  const state = { address: null, notes: null, status: 'open', deleted: false } as EventState;
  applyFields(state, payload);
  return state;
}

/**
 * Merges all changes of one event. The result does not depend on the order of `changes`, and is
 * null without the event's create. Unknown entities, operations and payload keys are ignored.
 */
export function foldChanges(
  changes: readonly AuthoredChange[],
  visitChange?: FoldVisitor,
): FoldResult | null {
  const create = changes.find(isEventCreate);
  if (!create) return null;

  const state = createInitialState(create.payload);
  const actions: ActionEntry[] = [];
  const createdAt = getDisplayTime(create);
  let updatedAt = createdAt;
  let { serverUpdatedAt } = create;
  visitChange?.(create, state);

  for (const change of changes.filter(other => other !== create).sort(compareChanges)) {
    const displayTime = getDisplayTime(change);
    if (displayTime > updatedAt) updatedAt = displayTime;
    if ((change.serverUpdatedAt ?? '') > (serverUpdatedAt ?? '')) {
      serverUpdatedAt = change.serverUpdatedAt;
    }

    if (change.entity === 'action' && change.op === 'create') {
      applyStatus(state, 'in_response');
      actions.push({
        id: change.entityId,
        eventId: create.entityId,
        authorId: change.authorId,
        text: change.payload.text,
        occurredAt: clampToServerTime(change.payload.occurredAt, change),
        createdAt: displayTime,
      });
    } else if (change.entity === 'event' && change.op === 'update') {
      applyFields(state, change.payload);
      applyStatus(state, change.payload.status);
    } else if (change.entity === 'event' && change.op === 'delete') {
      state.deleted = true;
    } else {
      continue;
    }
    visitChange?.(change, state);
  }

  return {
    event: {
      id: create.entityId,
      authorId: create.authorId,
      ...state,
      address: state.address ?? state.geocodedAddress?.text ?? null,
      addressSource: state.address ? 'user' : state.geocodedAddress ? 'geocoder' : null,
      createdAt,
      updatedAt,
      serverUpdatedAt,
      version: changes.length,
    },
    actions: actions.sort((first, second) => compareStrings(first.occurredAt, second.occurredAt)),
  };
}

/** The editable fields of a merged record, with `address` reduced to the typed text. */
export function getEventFields(event: EventRecord): EventFields {
  const fields = Object.fromEntries(MERGE_GROUPS.flat().map(name => [name, event[name]]));
  return {
    ...(fields as EventFields),
    address: event.addressSource === 'user' ? event.address : null,
  };
}
