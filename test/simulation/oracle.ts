import { isDeepStrictEqual } from 'node:util';
import type { EventRecord, LoggedChange } from '@reliefmark/domain';
import type { StoredChange } from '../../src/mobile/database/changes';
import type { OutboxCounts } from '../../src/mobile/database/outbox';
import type { LogEntry } from '../fakes/memoryLog';
import { computeExpectedEvents } from './expectedState';

type Guarantee = `G${1 | 2 | 3 | 4 | 5 | 6 | 7}`;

export interface Violation {
  /** `exception` is an error that the app threw where none was injected. */
  guarantee: Guarantee | 'exception';
  message: string;
}

/** A change that a user asked the recorder to save. */
export interface Save {
  id: string;
  eventId: string;
  userId: string;
  deviceIndex: number;
  kind: 'create' | 'update' | 'delete' | 'action';
  payload: Record<string, unknown>;
  /** The values on screen that the edit replaces. No other save writes any of them. */
  seenValues?: Record<string, unknown>;
  /** True once the recorder has resolved, which is when the toast shows. */
  isAcknowledged?: boolean;
  isDiscarded?: boolean;
}

/** One user's database on one device after the faults have stopped. */
export interface Replica {
  deviceIndex: number;
  userId: string;
  rows: StoredChange[];
  /** The `events` table, and the in-memory store that follows its commits. */
  eventLists: EventRecord[][];
  counts: OutboxCounts;
}

/** Records what users did and saw, and checks the guarantees without the code under test. */
export function createOracle() {
  const violations: Violation[] = [];
  const saves = new Map<string, Save>();
  /** The items that the simulation made the server refuse. */
  const refusedIds = new Set<string>();
  /** The changes that a restore removed from the log at least once. */
  const lostIds = new Set<string>();
  /** The users who were responders at some time. */
  const responderIds = new Set<string>();

  function assertGuarantee(guarantee: Guarantee, isKept: unknown, message: string) {
    if (!isKept) violations.push({ guarantee, message });
  }

  function needsAdminRole({ kind, payload, eventId, userId }: Save) {
    return (
      payload.status === 'open' || (kind === 'delete' && saves.get(eventId)!.userId !== userId)
    );
  }

  function checkAppendedEntry({ change, authorRole }: LogEntry) {
    const save = saves.get(change.id);
    if (!save) {
      const isGeocodeUpdate = Object.keys(change.payload).join() === 'geocodedAddress';
      return assertGuarantee(
        'G1',
        isGeocodeUpdate,
        `change ${change.id} was logged but never saved`,
      );
    }
    const isCorrectedCreate = save.kind === 'create' && refusedIds.has(save.id);
    const isIntact = isCorrectedCreate || isDeepStrictEqual(change.payload, save.payload);
    assertGuarantee('G1', isIntact, `change ${save.id} was logged with another payload`);
    assertGuarantee(
      'G1',
      change.authorId === save.userId,
      `change ${save.id} was logged with another author`,
    );
    assertGuarantee(
      'G5',
      !needsAdminRole(save) || authorRole === 'body_admin',
      `change ${save.id} needed role body_admin`,
    );
  }

  function checkSave(save: Save, log: LoggedChange[], replicas: Replica[]) {
    const logCount = log.filter(change => change.id === save.id).length;
    assertGuarantee('G1', logCount <= 1, `${save.kind} ${save.id} is in the log ${logCount} times`);
    if (logCount > 0 || !save.isAcknowledged || save.isDiscarded) return;
    const row = replicas
      .find(({ deviceIndex, userId }) => deviceIndex === save.deviceIndex && userId === save.userId)
      ?.rows.find(({ change }) => change.id === save.id);
    assertGuarantee(
      lostIds.has(save.id) ? 'G7' : 'G1',
      row?.state === 'rejected' && row.lastError?.message,
      `${save.kind} ${save.id} is neither in the log nor shown as failed; its state is ${row?.state}`,
    );
  }

  function checkOutboxItem({ change, state, lastError }: StoredChange, loggedIds: Set<string>) {
    const save = saves.get(change.id);
    const hasOwnCause: Record<string, unknown> = {
      invalid_request: refusedIds.has(change.id),
      event_not_found: !loggedIds.has(save?.eventId ?? change.entityId),
      forbidden: save && needsAdminRole(save) && responderIds.has(save.userId),
    };
    assertGuarantee(
      'G6',
      state === 'rejected' && hasOwnCause[lastError!.code],
      `item ${change.id} remains ${state} with error ${lastError?.code} and no cause of its own`,
    );
  }

  function checkFields(
    guarantee: Guarantee,
    event: object,
    fields: Record<string, unknown>,
    label: string,
  ) {
    for (const [name, actual] of Object.entries(event)) {
      if (!(name in fields) || actual === fields[name]) continue;
      const isProtected =
        (name === 'address' && fields.addressSource === 'user') || fields[name] === 'closed';
      assertGuarantee(
        isProtected ? 'G5' : guarantee,
        false,
        `${label} has ${name} ${actual}, expected ${fields[name]}`,
      );
    }
  }

  function checkFinalState(log: LoggedChange[], serverEvents: EventRecord[], replicas: Replica[]) {
    const expectedById = computeExpectedEvents(log);
    const loggedIds = new Set(log.map(change => change.id));

    function checkEvents(guarantee: Guarantee, events: EventRecord[], owner: string) {
      for (const [id, { isDeleted, fields }] of expectedById) {
        const event = events.find(candidate => candidate.id === id);
        if (isDeleted) assertGuarantee('G5', !event, `${owner} shows deleted event ${id}`);
        else assertGuarantee(guarantee, event, `${owner} lacks event ${id}`);
        if (event) checkFields(guarantee, event, fields, `event ${id} on ${owner}`);
      }
    }

    for (const save of saves.values()) checkSave(save, log, replicas);
    checkEvents('G3', serverEvents, 'the server');
    for (const { id, eventId, seenValues = {} } of saves.values()) {
      const event = loggedIds.has(id) && serverEvents.find(candidate => candidate.id === eventId);
      for (const [name, value] of Object.entries(event || {})) {
        if (seenValues[name] === value)
          assertGuarantee('G4', false, `edit ${id} did not replace ${name} ${value}`);
      }
    }

    for (const { deviceIndex, rows, eventLists, counts } of replicas) {
      const owner = `device ${deviceIndex}`;
      const outbox = rows.filter(row => row.state !== 'confirmed' && row.state !== 'orphaned');
      outbox.forEach(row => checkOutboxItem(row, loggedIds));
      const visibleCount = outbox.filter(row => saves.has(row.change.id)).length;
      assertGuarantee(
        'G1',
        counts.pendingCount + counts.failedCount === visibleCount,
        `the badge of ${owner} does not count ${visibleCount} items`,
      );

      const history = new Map(
        rows.filter(row => row.state === 'confirmed').map(row => [row.change.id, row.change]),
      );
      const hasHistory =
        history.size === log.length &&
        log.every(change => isDeepStrictEqual(history.get(change.id), change));
      assertGuarantee('G3', hasHistory, `the history on ${owner} differs from the log`);

      for (const events of eventLists) {
        checkEvents('G2', events, owner);
        for (const { id } of events.filter(event => !expectedById.has(event.id))) {
          assertGuarantee(
            'G2',
            outbox.some(row => row.change.id === id),
            `${owner} shows unknown event ${id}`,
          );
        }
      }
    }
  }

  return {
    violations,
    saves,
    refusedIds,
    lostIds,
    responderIds,
    assertGuarantee,
    checkAppendedEntry,
    checkFinalState,
  };
}
