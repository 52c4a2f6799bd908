import {
  type ActionEntry,
  type AuthoredChange,
  compareStrings,
  type EventState,
  type EventUpdatePayload,
  foldChanges,
  getDisplayTime,
  isGeocodeUpdate,
} from '@reliefmark/domain';
import { findChanges, type StoredChange } from '../../database/changes';
import type { DeviceDatabase } from '../../database/deviceDatabase';
import { getSyncState, type RecordSyncState, selectFoldedChanges } from '../../database/events';

const MIN_BACKDATING_MS = 60_000;

/** The key that an update's payload has when it sets each field. */
const PAYLOAD_KEYS = {
  status: 'status',
  type: 'type',
  location: 'lat',
  address: 'address',
  accessCondition: 'accessCondition',
  occupancyType: 'occupancyType',
  homelessCount: 'homelessCount',
  severity: 'severity',
  notes: 'notes',
} as const;

export type HistoryField = keyof typeof PAYLOAD_KEYS;
export const HISTORY_FIELDS = Object.keys(PAYLOAD_KEYS) as HistoryField[];

export interface FieldEdit {
  field: HistoryField;
  before: EventState;
  /** Holds the value that the author set, even if the status rules ignored it. */
  after: EventState;
  isIgnored: boolean;
  /** The author of an edit that replaced this value without having seen it. */
  replacedByAuthorId?: string;
}

export interface HistoryEntry {
  id: string;
  kind: 'create' | 'action' | 'edit' | 'geocode';
  authorId: string;
  time: string;
  syncState: RecordSyncState;
  edits: FieldEdit[];
  /** An action's text, or the address that a lookup found. */
  text?: string;
  /** When a backdated action was saved. */
  loggedAt?: string;
  isAfterClosing?: boolean;
}

type SortableEntry = HistoryEntry & { sortTime: string };

/** A primitive that is equal for two states exactly when the user sees the same value. */
export function getFieldValue(state: EventState, field: HistoryField): string | number | null {
  if (field === 'type') return `${state.type} ${state.typeOther}`;
  if (field === 'location') return `${state.lat} ${state.lng}`;
  if (field === 'address') return state.address ?? state.geocodedAddress?.text ?? null;
  return state[field];
}

function listFieldEdits(
  payload: EventUpdatePayload,
  before: EventState,
  state: EventState,
): FieldEdit[] {
  const after = { ...state, status: payload.status ?? state.status };
  return HISTORY_FIELDS.filter(
    field =>
      payload[PAYLOAD_KEYS[field]] !== undefined ||
      // Moving the pin also replaces a geocoded address.
      (field === 'address' && getFieldValue(before, field) !== getFieldValue(after, field)),
  ).map(field => ({
    field,
    before,
    after,
    isIgnored: field === 'status' && after.status !== state.status,
  }));
}

/** True when `earlier` had not reached the server by the time a colleague made `later`. */
function areConcurrent(earlier: AuthoredChange, later: AuthoredChange): boolean {
  return (
    earlier.authorId !== later.authorId &&
    (earlier.serverUpdatedAt === null || earlier.serverUpdatedAt > getDisplayTime(later))
  );
}

/** A backdated action is shown and sorted at its `occurredAt`. */
function getActionDetails(
  { text, occurredAt }: Pick<ActionEntry, 'text' | 'occurredAt'>,
  loggedAt: string,
): Pick<SortableEntry, 'kind'> & Partial<SortableEntry> {
  const isBackdated = Date.parse(loggedAt) - Date.parse(occurredAt) >= MIN_BACKDATING_MS;
  return {
    kind: 'action',
    text,
    ...(isBackdated && { time: occurredAt, sortTime: occurredAt, loggedAt }),
  };
}

/** The fold omits an action that the server rejected, but its author must still see it. */
function listRejectedActions(rows: readonly StoredChange[]): SortableEntry[] {
  return rows.flatMap(({ change, state }): SortableEntry[] => {
    if (state !== 'rejected' || change.entity !== 'action') return [];
    const { id, authorId, payload } = change;
    const time = getDisplayTime(change);
    const details = getActionDetails(payload, time);
    return [{ id, authorId, time, sortTime: time, syncState: 'failed', edits: [], ...details }];
  });
}

/** The timeline of one event's `rows`, newest first. */
export function buildHistory(rows: readonly StoredChange[]): HistoryEntry[] {
  const syncStateById = new Map(rows.map(row => [row.change.id, getSyncState(row)]));
  const latestEdits = new Map<HistoryField, { edit: FieldEdit; change: AuthoredChange }>();
  const entries = listRejectedActions(rows);
  let before: EventState;
  let sortTime = '';

  function markConflict(edit: FieldEdit, change: AuthoredChange): void {
    const { field, after, isIgnored } = edit;
    if (isIgnored) return;
    const previous = latestEdits.get(field);
    const isReplaced = getFieldValue(before, field) !== getFieldValue(after, field);
    if (previous && isReplaced && areConcurrent(previous.change, change)) {
      previous.edit.replacedByAuthorId = change.authorId;
    }
    latestEdits.set(field, { edit, change });
  }

  foldChanges(selectFoldedChanges(rows), (change, state) => {
    const time = getDisplayTime(change);
    // Edits stay in merge order whatever their clocks say, so that each starts from the one below.
    if (time > sortTime) sortTime = time;
    const { id, authorId } = change;
    const entry = { id, authorId, time, sortTime, syncState: syncStateById.get(id)!, edits: [] };

    if (change.entity === 'action') {
      entries.push({
        ...entry,
        ...getActionDetails(change.payload, time),
        isAfterClosing: state.status === 'closed',
      });
    } else if (change.op === 'create') {
      entries.push({ ...entry, kind: 'create' });
    } else if (change.op === 'update') {
      const edits = listFieldEdits(change.payload, before, state);
      if (edits.length > 0 && isGeocodeUpdate(change)) {
        entries.push({ ...entry, kind: 'geocode', text: state.geocodedAddress?.text });
      } else if (edits.length > 0) {
        edits.forEach(edit => markConflict(edit, change));
        entries.push({ ...entry, kind: 'edit', edits });
      }
    }
    before = { ...state };
  });
  return entries.sort((first, second) => compareStrings(first.sortTime, second.sortTime)).reverse();
}

export async function loadHistory(
  database: DeviceDatabase,
  eventId: string,
): Promise<HistoryEntry[]> {
  return buildHistory(
    await database.read(executor => findChanges(executor, 'event_id', [eventId])),
  );
}
