import {
  type ActionPayload,
  type Change,
  changeSchema,
  type EventCreatePayload,
  type EventUpdatePayload,
  foldChanges,
  getChangeEventId,
  getEventFields,
  isBlank,
  isEventCreate,
  toTimestamp,
} from '@reliefmark/domain';
import {
  createStoredChange,
  findChanges,
  type StoredChange,
  writeChanges,
} from '../database/changes';
import type { DeviceDatabase } from '../database/deviceDatabase';
import { deleteDraft, readDraft, writeDraft } from '../database/drafts';
import { selectFoldedChanges } from '../database/events';
import { writeGeocodeRequest } from '../database/geocodeRequests';
import type { Transaction } from '../database/statements';
import type { IdGenerator } from '../platform/system';
import type { ServerClock } from './serverClock';

type WithoutUpdatedAt<T> = T extends unknown ? Omit<T, 'updatedAt'> : never;
export type NewChange = WithoutUpdatedAt<Change>;

export interface ChangeAuthor {
  userId: string;
  serverClock: ServerClock;
}

interface SaveOptions {
  /** A draft to delete in the same transaction. */
  draftName?: string;
}

/** Each save commits before it resolves, and rejects with `StorageError` having written nothing. */
export interface EventRecorder {
  /** The form generates `eventId` when it opens, so that a repeated call saves nothing more. */
  createEvent(
    eventId: string,
    payload: EventCreatePayload,
    options?: SaveOptions & { firstActionText?: string },
  ): Promise<void>;
  /** `payload` holds only the merge groups that the user changed, or `status`. */
  updateEvent(eventId: string, payload: EventUpdatePayload, options?: SaveOptions): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
  /** The form generates `actionId` when it opens, so that a repeated call saves nothing more. */
  addAction(actionId: string, payload: ActionPayload, options?: SaveOptions): Promise<void>;
  loadDraft<Draft>(name: string): Promise<Draft | null>;
  saveDraft(name: string, draft: unknown): Promise<void>;
  discardDraft(name: string): Promise<void>;
}

interface EventRecorderDependencies extends ChangeAuthor {
  database: DeviceDatabase;
  ids: IdGenerator;
  onSaved(): void;
}

/** Validates and queues `newChanges`, each ordered after every change held for its event. */
export async function queueChanges(
  transaction: Transaction,
  { userId, serverClock }: ChangeAuthor,
  newChanges: NewChange[],
): Promise<{ held: StoredChange[]; queued: StoredChange[] }> {
  const held = await findChanges(transaction, 'event_id', newChanges.map(getChangeEventId));
  const latestMsByEventId = new Map<string, number>();

  function trackLatestTime(change: Change): void {
    const eventId = getChangeEventId(change);
    latestMsByEventId.set(
      eventId,
      Math.max(Date.parse(change.updatedAt) || 0, latestMsByEventId.get(eventId) ?? 0),
    );
  }

  held.forEach(row => trackLatestTime(row.change));
  const queued = newChanges.map(newChange => {
    const latestMs = latestMsByEventId.get(getChangeEventId(newChange)) ?? 0;
    const change = changeSchema.parse({
      ...newChange,
      updatedAt: toTimestamp(Math.max(serverClock.getTime(), latestMs + 1)),
    });
    trackLatestTime(change);
    return createStoredChange({ ...change, authorId: userId, serverUpdatedAt: null }, 'pending');
  });
  await writeChanges(transaction, queued);
  return { held, queued };
}

/** Writes `update` into the payload of a rejected create and queues the create again. */
async function correctRejectedCreate(
  transaction: Transaction,
  held: StoredChange[],
  update: StoredChange,
): Promise<void> {
  for (const { change, state, sequence } of held) {
    if (state !== 'rejected' || !isEventCreate(change)) continue;
    const payload = getEventFields(foldChanges([change, update.change])!.event);
    await writeChanges(transaction, [
      createStoredChange({ ...change, payload }, 'pending', sequence),
    ]);
  }
}

/** Stores a geocode request when `payload` set the location or cleared the address, and none is left. */
async function requestMissingAddress(
  transaction: Transaction,
  rows: StoredChange[],
  payload: EventUpdatePayload,
): Promise<void> {
  if (payload.lat === undefined && payload.address === undefined) return;
  const event = foldChanges(selectFoldedChanges(rows))?.event;
  if (!event || event.address) return;
  await writeGeocodeRequest(transaction, { eventId: event.id, lat: event.lat, lng: event.lng });
}

export function createEventRecorder({
  database,
  ids,
  onSaved,
  ...author
}: EventRecorderDependencies): EventRecorder {
  async function saveChanges(
    [first, ...rest]: [NewChange, ...NewChange[]],
    { draftName }: SaveOptions = {},
  ): Promise<void> {
    await database.write(async transaction => {
      if (draftName) await deleteDraft(transaction, draftName);
      if (first.op === 'create' && (await findChanges(transaction, 'id', [first.id])).length > 0)
        return;

      const { held, queued } = await queueChanges(transaction, author, [first, ...rest]);
      if (first.op === 'update') await correctRejectedCreate(transaction, held, queued[0]!);
      if (first.entity === 'event')
        await requestMissingAddress(transaction, [...held, ...queued], first.payload);
    });
    onSaved();
  }

  function buildAction(id: string, payload: ActionPayload): NewChange {
    return { id, entity: 'action', entityId: id, op: 'create', payload };
  }

  return {
    createEvent(eventId, payload, { firstActionText: text = '', ...options } = {}) {
      const occurredAt = toTimestamp(author.serverClock.getTime());
      const actions = isBlank(text)
        ? []
        : [buildAction(ids.createUuid(), { eventId, text, occurredAt })];
      return saveChanges(
        [{ id: eventId, entity: 'event', entityId: eventId, op: 'create', payload }, ...actions],
        options,
      );
    },
    updateEvent: (entityId, payload, options) =>
      saveChanges(
        [{ id: ids.createUuid(), entity: 'event', entityId, op: 'update', payload }],
        options,
      ),
    deleteEvent: entityId =>
      saveChanges([{ id: ids.createUuid(), entity: 'event', entityId, op: 'delete', payload: {} }]),
    addAction: (actionId, payload, options) =>
      saveChanges([buildAction(actionId, payload)], options),
    loadDraft: name => database.read(executor => readDraft(executor, name)),
    saveDraft: (name, draft) => database.write(transaction => writeDraft(transaction, name, draft)),
    discardDraft: name => database.write(transaction => deleteDraft(transaction, name)),
  };
}
