import { toTimestamp } from '@reliefmark/domain';
import { describe, expect, test } from 'vitest';
import { SQL_DRIVER_CASES } from '../fakes/sqlDrivers';
import { flushPromises } from '../fakes/virtualClock';
import {
  buildAction,
  buildCreate,
  buildEventPayload,
  buildUpdate,
} from '../support/changeBuilders';
import { buildLog, createSyncFixture, dropConnection, MINUTE_MS } from './syncFixture';

describe.each(SQL_DRIVER_CASES)('on $version', ({ createSqlDriver }) => {
  async function createFixture() {
    const fixture = await createSyncFixture({ sql: createSqlDriver() });
    const { recorder, sync } = fixture.device.getWorkspace();
    fixture.log.refuseChanges(change => change.payload.notes === 'refused');
    return {
      ...fixture,
      recorder,
      sync,
      addAction(eventId: string) {
        const { id, payload } = buildAction(eventId, 'Sandbags placed');
        return recorder.addAction(id, payload).then(flushPromises);
      },
      editEvent: (eventId: string, payload: object) =>
        recorder.updateEvent(eventId, payload).then(flushPromises),
    };
  }

  describe('a save', () => {
    test('that is repeated with the same id stores one event and one action, and removes the draft', async () => {
      const { device, ids, recorder } = await createFixture();
      const eventId = ids.createUuid();
      const payload = buildEventPayload({ notes: "São João 🌊 '); --", lat: -100 / 3 });
      const saveForm = () =>
        recorder.createEvent(eventId, payload, {
          firstActionText: 'Evacuated',
          draftName: 'event',
        });
      await recorder.saveDraft('event', payload);
      await Promise.all([saveForm(), saveForm()]);
      await device.restartApp();
      expect(await device.listEvents()).toMatchObject([
        { ...payload, actionCount: 1, version: 2, status: 'in_response' },
      ]);
      expect(await device.getWorkspace().recorder.loadDraft('event')).toBeNull();
    });

    test('is ordered 1 ms after a held change from a clock that runs ahead', async () => {
      const { colleague, device, log, server, editEvent, saveEvent } = await createFixture();
      const eventId = await saveEvent();
      server.pushChanges(colleague, [
        buildUpdate(eventId, { severity: 2 }, '2090-01-01T00:00:00.000Z'),
      ]);
      await device.runCycle();
      await editEvent(eventId, { severity: 5 });
      expect(log.listChanges().at(-1).updatedAt).toBe('2090-01-01T00:00:00.001Z');
      expect(await device.listEvents()).toMatchObject([{ severity: 5 }]);
    });
  });

  test('more changes than SQLite has bound variables are stored, lost and queued again', async () => {
    const { device, log, responder, server } = await createFixture();
    server.pushChanges(responder, buildLog(1100));
    await device.runCycle();
    log.restoreBackup([]);
    await device.runCycle();
    expect(log.listChanges()).toHaveLength(1100);
    expect(await device.listEvents()).toHaveLength(1100);
  });

  test("a newer server's changes are stored whole and break neither the projection nor a save", async () => {
    const { clock, colleague, device, ids, log, editEvent } = await createFixture();
    const create = buildCreate({ type: 'tsunami', accessCondition: 'boat_only', waterDepthCm: 80 });
    const buildUnknown = overrides => ({ ...buildUpdate(create.id, {}), ...overrides });
    const changes = [
      create,
      buildUnknown({ op: 'archive', payload: null }),
      buildUnknown({ entity: 'photo', op: 'update', payload: null, authorId: null }),
      buildUnknown({
        entity: 'photo',
        op: 'delete',
        payload: { eventId: create.id },
        updatedAt: null,
      }),
      buildUnknown({
        entity: 'shelter',
        entityId: ids.createUuid(),
        op: 'create',
        payload: { eventId: [create.id] },
      }),
      buildUnknown({ entity: 'action', payload: { eventId: create.id, severity: 1 } }),
      buildUnknown({
        payload: { status: 'escalated', homelessCount: 9, deleted: true },
        signature: 'abc',
      }),
    ].map((change, index) => ({
      authorId: colleague.id,
      ...change,
      serverUpdatedAt: toTimestamp(clock.getTime() + index),
    }));
    log.restoreBackup(changes.map(change => ({ change, checkpoint: change.id })));
    await device.runCycle();
    expect((await device.listChanges()).map(row => row.change)).toEqual(changes);

    await editEvent(create.id, { notes: 'Still editable' });
    expect(await device.listEvents()).toMatchObject([
      {
        type: 'other',
        accessCondition: 'restricted',
        status: 'open',
        severity: 3,
        homelessCount: 9,
        notes: 'Still editable',
        syncState: 'synced',
      },
    ]);
  });

  describe('a rejected create', () => {
    test('blocks no other event, can be edited, and is then followed by its action', async () => {
      const {
        body,
        device,
        server,
        addAction,
        editEvent,
        saveEvent,
        saveEventsOffline,
        setConnectionType,
      } = await createFixture();
      const [rejectedId] = await saveEventsOffline(1, { notes: 'refused' });
      await addAction(rejectedId);
      const acceptedId = await saveEvent();
      await setConnectionType('wifi');
      expect(server.listEvents(body.id)).toMatchObject([{ id: acceptedId }]);
      expect((await device.listOutboxItems()).map(item => item.lastError.code)).toEqual([
        'invalid_request',
        'event_not_found',
      ]);
      expect(await device.listEvents()).toContainEqual(
        expect.objectContaining({ id: rejectedId, syncState: 'failed' }),
      );

      await editEvent(rejectedId, { notes: 'Corrected' });
      expect(await device.listOutboxItems()).toEqual([]);
      expect(server.listEvents(body.id)[1]).toMatchObject({
        id: rejectedId,
        notes: 'Corrected',
        status: 'in_response',
      });
    });

    test('is discarded with its items, and a late response for them overwrites no newer save', async () => {
      const { clock, device, log, server, sync, addAction, saveEvent } = await createFixture();
      const rejectedId = await saveEvent({ notes: 'refused' });
      server.injectFailure('/sync/push', respond => clock.waitFor(1000).then(respond), 1);
      await addAction(rejectedId);
      await sync.discardItem(rejectedId);
      const eventIds = [await saveEvent(), await saveEvent()];
      await clock.advanceBy(1000);
      expect(log.listChanges().map(change => change.id)).toEqual(eventIds);
      expect(await device.listChanges()).toHaveLength(2);
    });

    test('is the only kind of create that can be discarded', async () => {
      const { device, sync, saveEventsOffline } = await createFixture();
      await sync.discardItem((await saveEventsOffline(1))[0]);
      expect(await device.listOutboxItems()).toHaveLength(1);
    });
  });

  describe('geocoding', () => {
    const POINT = { lat: 1.25, lng: 2.5, locationSource: 'manual' };
    const GEOCODED = { address: 'Street at 1.25 2.5', addressSource: 'geocoder' };

    test('resolves offline locations in one request, and the badge does not count the updates', async () => {
      const { body, device, server, saveEventsOffline, setConnectionType } = await createFixture();
      await saveEventsOffline(3, { ...POINT, address: null });
      server.injectFailure(
        '/sync/push',
        (respond, request) =>
          request.body.includes('geocodedAddress') ? dropConnection() : respond(),
        2,
      );
      await setConnectionType('wifi');
      expect(await device.listEvents()).toMatchObject(
        Array(3).fill({ ...GEOCODED, syncState: 'synced' }),
      );
      expect(device.getStatus().pendingCount).toBe(0);
      await setConnectionType('cellular');
      expect(server.listEvents(body.id)).toMatchObject(Array(3).fill(GEOCODED));
      expect(device.listRequests('/geo/reverse')).toHaveLength(1);
    });

    test.each([
      ['fails', dropConnection],
      ['finds nothing', () => null],
      ['returns an invalid address', () => ({ text: 'x'.repeat(301), precision: 'rooftop' })],
    ])('is tried once when it %s', async (_name, geocoder) => {
      const { clock, device, server, saveEvent } = await createFixture();
      server.setGeocoder(geocoder);
      await saveEvent({ address: null });
      await clock.advanceBy(3 * MINUTE_MS);
      expect(device.listRequests('/geo/reverse')).toHaveLength(1);
      expect(await device.listEvents()).toMatchObject([{ address: null, syncState: 'synced' }]);
      expect(device.getStatus().failure).toBeNull();
    });

    test.each([
      ['a typed address', { address: 'Typed 12' }, 'Typed 12'],
      ['a moved pin', POINT, GEOCODED.address],
    ])('yields to %s saved during the lookup', async (_name, edit, address) => {
      const { body, clock, server, editEvent, saveEvent } = await createFixture();
      server.injectFailure('/geo/reverse', respond => clock.waitFor(1000).then(respond), 1);
      await editEvent(await saveEvent({ address: null }), edit);
      await clock.advanceBy(1000);
      expect(server.listEvents(body.id)).toMatchObject([{ address }]);
    });

    test('is not requested for an event with a typed address until that is cleared', async () => {
      const { device, editEvent, saveEvent } = await createFixture();
      const eventId = await saveEvent();
      await editEvent(eventId, POINT);
      expect(device.listRequests('/geo/reverse')).toEqual([]);
      await editEvent(eventId, { address: null });
      expect(await device.listEvents()).toMatchObject([GEOCODED]);
    });
  });
});
