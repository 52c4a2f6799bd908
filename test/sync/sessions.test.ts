import { describe, expect, test } from 'vitest';
import { TOKEN_LIFETIME_MS } from '../fakes/memoryAccounts';
import { flushPromises } from '../fakes/virtualClock';
import {
  buildAction,
  buildCreate,
  buildDelete,
  buildEventPayload,
} from '../support/changeBuilders';
import { createSyncFixture, MINUTE_MS, withholdResponse } from './syncFixture';

describe('start-up', () => {
  test('offline with an expired token makes no request, records, and drains after sign-in', async () => {
    const { clock, device, log, saveEvent, setConnectionType, signIn } = await createSyncFixture();
    await saveEvent();
    await setConnectionType('none');
    device.killApp();
    await clock.advanceBy(TOKEN_LIFETIME_MS + 24 * 60 * MINUTE_MS);
    device.requests.length = 0;
    await device.restartApp();
    await saveEvent();
    expect(await device.listEvents()).toHaveLength(2);
    expect(device.requests).toEqual([]);

    await setConnectionType('wifi');
    expect(device.getAccount().needsSignIn).toBe(true);
    expect(await device.listOutboxItems()).toMatchObject([{ state: 'pending', attempts: 0 }]);
    await signIn(device);
    expect(log.listChanges()).toHaveLength(2);
  });

  test('does not wait for a server that never answers', async () => {
    const { device, server, saveEvent } = await createSyncFixture();
    await saveEvent();
    server.injectFailure('/', withholdResponse);
    await device.restartApp();
    expect(await device.listEvents()).toHaveLength(1);
  });

  test('with a locked keychain keeps the session and syncs once it is unlocked', async () => {
    const { clock, device, log, saveEvent } = await createSyncFixture();
    device.secureStore.isLocked = true;
    await device.restartApp();
    await saveEvent();
    expect(device.getAccount().needsSignIn).toBe(false);
    expect(await device.listOutboxItems()).toMatchObject([{ attempts: 0 }]);
    device.secureStore.isLocked = false;
    await clock.advanceBy(MINUTE_MS);
    expect(log.listChanges()).toHaveLength(1);
  });

  test.each([
    [
      "another user's token",
      ({ server, colleague }) => server.accounts.issueToken(colleague).token,
    ],
    ['an unreadable token', () => 'not a JWT'],
  ])('with %s sends nothing and asks for sign-in', async (_name, createToken) => {
    const fixture = await createSyncFixture();
    const { device, log, saveEvent } = fixture;
    device.secureStore.items.set('sessionToken', createToken(fixture));
    await device.restartApp();
    await saveEvent();
    expect(log.listChanges()).toEqual([]);
    expect(device.getAccount().needsSignIn).toBe(true);
  });
});

test('the token is refreshed once a day', async () => {
  const { clock, device } = await createSyncFixture();
  const { token } = device.getAccount();
  await clock.advanceBy((24 * 60 - 1) * MINUTE_MS);
  expect(device.getAccount().token).toBe(token);
  await clock.advanceBy(2 * MINUTE_MS);
  expect(device.getAccount().token).not.toBe(token);
  expect([...device.secureStore.items.values()]).toEqual([device.getAccount().token]);
});

describe('sign-out', () => {
  test("keeps the user's changes, drafts and colleagues' deletes, and removes the rest", async () => {
    const { admin, device, server, saveEvent, setConnectionType, signIn } =
      await createSyncFixture();
    const [keptId, deletedId] = [await saveEvent(), await saveEvent()];
    const deletion = buildDelete(deletedId);
    server.pushChanges(admin, [buildCreate(), buildAction(keptId, 'Sandbags placed'), deletion]);
    await device.runCycle();
    await device.getWorkspace().recorder.saveDraft('event', { notes: 'Half typed' });
    await setConnectionType('none');
    await device.signOut();
    expect(device.secureStore.items.size + device.settings.items.size).toBe(0);

    await signIn(device);
    const { membership, recorder } = device.getWorkspace();
    expect(await device.listChanges()).toMatchObject(
      [keptId, deletedId, deletion.id].map(id => ({ change: { id }, state: 'unconfirmed' })),
    );
    expect(await device.listEvents()).toMatchObject([{ id: keptId, actionCount: 0 }]);
    expect(await recorder.loadDraft('event')).toEqual({ notes: 'Half typed' });
    expect(membership.getState().members).toEqual([]);
    await setConnectionType('wifi');
    expect(await device.listChanges()).toMatchObject(Array(5).fill({ state: 'confirmed' }));
  });

  test.each(['the same body', 'another body'])(
    'hides unsent work from the next user, of %s, and keeps it',
    async bodyName => {
      const {
        colleague,
        device,
        log,
        responder,
        server,
        saveEventsOffline,
        setConnectionType,
        signIn,
      } = await createSyncFixture();
      await saveEventsOffline(1);
      await device.signOut();
      await setConnectionType('wifi');
      await signIn(
        device,
        bodyName === 'the same body' ? colleague : server.createTeam().responder,
      );
      expect(await device.listChanges()).toEqual([]);
      expect(device.listRequests('/sync/push')).toEqual([]);
      await signIn(device, responder);
      expect(log.listChanges()).toMatchObject([{ authorId: responder.id }]);
    },
  );

  test('aborts the request in flight and revokes the session', async () => {
    const { device, server, saveEvent } = await createSyncFixture();
    const { token } = device.getAccount();
    server.injectFailure('/sync/push', withholdResponse);
    await saveEvent();
    await device.signOut();
    await flushPromises();
    expect(device.listRequests('/sync/push')[0].signal.aborted).toBe(true);
    expect(() => server.accounts.verifyToken(token)).toThrow('revoked');
  });

  test('by a suspension keeps 12 pending items, which upload after reinstatement', async () => {
    const { body, device, log, server, saveEventsOffline, setConnectionType, signIn } =
      await createSyncFixture();
    await saveEventsOffline(12);
    server.accounts.setSuspended(body.id, true);
    await setConnectionType('wifi');
    expect(device.getSessionState().forcedSignOut).toMatchObject({
      code: 'body_suspended',
      unsentCount: 12,
    });
    server.accounts.setSuspended(body.id, false);
    await signIn(device);
    expect(log.listChanges()).toHaveLength(12);
  });

  test('by the server commits and counts a save in flight, and refuses a later one', async () => {
    const { body, clock, device, ids, log, server, signIn } = await createSyncFixture();
    const { recorder, reloadMembers } = device.getWorkspace();
    device.controls.onStorageAccess = sql => sql === 'COMMIT' && clock.waitFor(1000);
    const saving = recorder.createEvent(ids.createUuid(), buildEventPayload());
    server.accounts.setSuspended(body.id, true);
    await expect(reloadMembers()).rejects.toMatchObject({ code: 'body_suspended' });
    await clock.advanceBy(2000);
    await saving;
    expect(device.getSessionState().forcedSignOut.unsentCount).toBe(1);
    await expect(recorder.createEvent(ids.createUuid(), buildEventPayload())).rejects.toThrow(
      'database is closed',
    );

    device.controls.onStorageAccess = undefined;
    server.accounts.setSuspended(body.id, false);
    await signIn(device);
    expect(log.listChanges()).toHaveLength(1);
  });
});
