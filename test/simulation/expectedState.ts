import type { LoggedChange } from '@reliefmark/domain';

// This module states the merge rules a second time and imports no code from the domain. The fold
// replays changes in order; this selects each field's winner with a query.

type Payload = Record<string, never>;
type Entry = Omit<LoggedChange, 'payload'> & { payload: Payload };

const SINGLE_FIELDS = ['accessCondition', 'occupancyType', 'homelessCount', 'severity', 'notes'];
const FIELD_GROUPS = [
  ['type', 'typeOther'],
  ['lat', 'lng', 'locationSource', 'gpsAccuracyM'],
  ...SINGLE_FIELDS.map(name => [name]),
];

/** Sorts as text. An event's create ranks below all its other changes. */
function getRank(entry: Entry) {
  return entry.entity === 'event' && entry.op === 'create' ? '' : `${entry.updatedAt} ${entry.id}`;
}

function findWinner(entries: Entry[], predicate: (entry: Entry) => unknown): Entry | undefined {
  return entries
    .filter(predicate)
    .sort((first, second) => (getRank(first) < getRank(second) ? 1 : -1))[0];
}

function getExpectedStatus(entries: Entry[]) {
  const decision = findWinner(entries, ({ payload }) =>
    ['open', 'closed'].includes(payload.status),
  );
  if (decision?.payload.status === 'closed') return 'closed';
  const response = findWinner(
    entries,
    entry => entry.entity === 'action' || entry.payload.status === 'in_response',
  );
  return response && (!decision || getRank(response) > getRank(decision)) ? 'in_response' : 'open';
}

function getExpectedAddress(entries: Entry[]) {
  const typed = findWinner(entries, entry => 'address' in entry.payload)?.payload.address;
  if (typed) return { address: typed, addressSource: 'user' };
  const location = findWinner(entries, entry => 'lat' in entry.payload)!;
  const geocoded = findWinner(entries, entry => {
    const { lat, lng }: Payload = entry.payload.geocodedAddress ?? {};
    return (
      getRank(entry) >= getRank(location) &&
      lat === location.payload.lat &&
      lng === location.payload.lng
    );
  });
  if (!geocoded) return { address: null, addressSource: null };
  return { address: (geocoded.payload.geocodedAddress as Payload).text, addressSource: 'geocoder' };
}

/** Maps the id of each event in `log`, deleted or not, to the field values that it must have. */
export function computeExpectedEvents(log: LoggedChange[]) {
  const allEntries = log as Entry[];
  const expectedById = new Map<string, { isDeleted: boolean; fields: Record<string, unknown> }>();
  for (const { id, authorId } of allEntries.filter(entry => getRank(entry) === '')) {
    const entries = allEntries.filter(
      entry => entry.entityId === id || entry.payload.eventId === id,
    );
    const groupValues = FIELD_GROUPS.flatMap(group => {
      const { payload } = findWinner(entries, entry => group[0] in entry.payload)!;
      return group.map(name => [name, payload[name] ?? null]);
    });
    expectedById.set(id, {
      isDeleted: entries.some(entry => entry.op === 'delete'),
      fields: {
        ...Object.fromEntries(groupValues),
        ...getExpectedAddress(entries),
        authorId,
        status: getExpectedStatus(entries),
        version: entries.length,
        serverUpdatedAt: entries.at(-1)!.serverUpdatedAt,
        actionCount: entries.filter(entry => entry.entity === 'action').length,
      },
    });
  }
  return expectedById;
}
