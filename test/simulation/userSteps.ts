import {
  EVENT_TYPES,
  type EventRecord,
  getAllowedStatuses,
  canDeleteEvent,
  SEVERITY_LEVELS,
  toTimestamp,
} from '@reliefmark/domain';
import type { Save } from './oracle';
import type { SimulatedDevice } from './simulatedDevice';
import { REFUSED_NOTES_PREFIX, type World } from './world';

export type Step = (world: World, device: SimulatedDevice) => unknown;

/** No two saves write the same non-null value to one of these, so a value identifies its save. */
const UNIQUE_FIELDS = ['lat', 'address', 'homelessCount', 'notes'] as const;

function drawMergeGroups({ getUniqueNumber, random }: World): object[] {
  const number = getUniqueNumber();
  const type = random.pickItem(EVENT_TYPES);
  const source = random.pickItem([
    { locationSource: 'manual' },
    { locationSource: 'gps', gpsAccuracyM: number },
  ]);
  return [
    type === 'other' ? { type, typeOther: `hazard ${number}` } : { type },
    { lat: number / 1000, lng: -number / 1000, ...source },
    { address: random.drawBoolean(0.5) ? `typed ${number}` : null },
    { homelessCount: number },
    { notes: `${random.drawBoolean(0.2) ? REFUSED_NOTES_PREFIX : 'notes'} ${number}` },
    { severity: random.pickItem(SEVERITY_LEVELS) },
  ];
}

/** Prefers the lowest ids, so that devices edit the same events. */
function pickEvent({ random }: World, device: SimulatedDevice): EventRecord | undefined {
  const events = device
    .listVisibleEvents()
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  return random.pickItem(random.drawBoolean(0.6) ? events.slice(0, 2) : events);
}

/** `saving` is the recorder call, whose change has the most recently generated id. */
async function trackSave(
  world: World,
  device: SimulatedDevice,
  details: Pick<Save, 'kind' | 'eventId' | 'payload' | 'seenValues'>,
  saving: Promise<void>,
) {
  const { userId } = device.getWorkspace();
  const save: Save = { ...details, id: device.getLatestId(), userId, deviceIndex: device.index };
  world.oracle.saves.set(save.id, save);
  await saving;
  save.isAcknowledged = true;
  world.countOccurrence('saves');
}

const createEvent: Step = (world, device) => {
  const eventId = device.ids.createUuid();
  const payload = Object.assign(
    { accessCondition: 'open', occupancyType: 'mixed' },
    ...drawMergeGroups(world),
  );
  const saving = device.getWorkspace().recorder.createEvent(eventId, payload);
  return trackSave(world, device, { kind: 'create', eventId, payload }, saving);
};

async function saveEdit(
  world: World,
  device: SimulatedDevice,
  event: EventRecord,
  payload: Save['payload'],
) {
  const names = UNIQUE_FIELDS.filter(
    name =>
      name in payload &&
      event[name] !== null &&
      (name !== 'address' || event.addressSource === 'user'),
  );
  const seenValues = Object.fromEntries(names.map(name => [name, event[name]]));
  const saving = device.getWorkspace().recorder.updateEvent(event.id, payload);
  await trackSave(
    world,
    device,
    { kind: 'update', eventId: event.id, payload, seenValues },
    saving,
  );
  const shown = device.listVisibleEvents().find(({ id }) => id === event.id);
  for (const name of shown ? names : []) {
    world.oracle.assertGuarantee(
      'G4',
      payload[name] === null ? shown![name] !== event[name] : shown![name] === payload[name],
      `device ${device.index} shows ${name} ${shown![name]} after saving ${payload[name]}`,
    );
  }
}

const editEvent: Step = (world, device) => {
  const event = pickEvent(world, device);
  if (!event) return createEvent(world, device);
  const groups = drawMergeGroups(world);
  return saveEdit(world, device, event, {
    ...world.random.pickItem(groups),
    ...world.random.pickItem(groups),
  });
};

const changeStatus: Step = (world, device) => {
  const event = pickEvent(world, device);
  const status =
    event && world.random.pickItem(getAllowedStatuses(device.getAccount().user, event.status));
  return status && saveEdit(world, device, event, { status });
};

const addAction: Step = (world, device) => {
  const eventId = pickEvent(world, device)?.id;
  if (!eventId) return;
  const { recorder, serverClock } = device.getWorkspace();
  const payload = {
    eventId,
    text: `action ${world.getUniqueNumber()}`,
    occurredAt: toTimestamp(serverClock.getTime()),
  };
  const saving = recorder.addAction(device.ids.createUuid(), payload);
  return trackSave(world, device, { kind: 'action', eventId, payload }, saving);
};

const deleteEvent: Step = (world, device) => {
  const event = pickEvent(world, device);
  if (!event || !canDeleteEvent(device.getAccount().user, event)) return;
  const saving = device.getWorkspace().recorder.deleteEvent(event.id);
  return trackSave(world, device, { kind: 'delete', eventId: event.id, payload: {} }, saving);
};

/** Retries, corrects or discards one failed item of the Sync Queue. */
const resolveFailedItem: Step = async (world, device) => {
  const { oracle, random } = world;
  const workspace = device.getWorkspace();
  const items = await workspace.sync.listOutboxItems();
  const item = random.pickItem(items.filter(({ state }) => state !== 'pending'));
  if (!item || !device.isSignedIn() || device.getWorkspace() !== workspace) return;

  const { id } = item.change;
  const event = device.listVisibleEvents().find(candidate => candidate.id === id);
  const choice = random.pickItem(['retry', 'retryAll', 'discard', 'edit', 'edit']);
  if (choice === 'edit' && event) {
    return saveEdit(world, device, event, { notes: `notes ${world.getUniqueNumber()}` });
  }
  if (choice !== 'discard' || item.state !== 'rejected') {
    return workspace.sync.retryItems(choice === 'retryAll' ? undefined : id);
  }
  world.countOccurrence('discards');
  for (const save of oracle.saves.values()) {
    if (save.id === id || (save.eventId === id && save.userId === workspace.userId))
      save.isDiscarded = true;
  }
  return workspace.sync.discardItem(id);
};

/** The steps of a signed-in user, each with its relative frequency. */
export const USER_STEPS: [Step, weight: number][] = [
  [createEvent, 10],
  [editEvent, 24],
  [changeStatus, 7],
  [addAction, 8],
  [deleteEvent, 2],
  [resolveFailedItem, 9],
];
