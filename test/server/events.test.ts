import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildAction, buildCreate, buildDelete, buildUpdate } from '../support/changeBuilders';
import { startServerFixture } from './support/serverFixture';
import { listIds } from './support/syncClient';

const server = await startServerFixture();

test('an event is the merge of its changes, with its actions in time order', async () => {
  const { responder, colleague, body } = await server.createTeam();
  const create = buildCreate({}, '2024-05-01T10:00:00.000Z');
  const notes = 'São João 🌊 ? \\ \' "\n'.padEnd(2001, 'é');
  await server.pushChanges(responder, [
    create,
    buildUpdate(create.id, { severity: 5 }, '2024-05-01T13:00:00.000Z'),
    buildAction(create.id, 'Road reopened', '2024-05-01T14:00:00.000Z'),
  ]);
  await server.pushChanges(colleague, [
    buildUpdate(create.id, { severity: 1, notes }, '2024-05-01T11:00:00.000Z'),
    buildAction(create.id, 'Pump installed', '2024-05-01T12:00:00.000Z'),
  ]);

  const { data } = await server.sendRequest('GET', `/events/${create.id.toUpperCase()}`, {
    token: colleague.token,
  });
  expect(data.event).toMatchObject({
    ...create.payload,
    id: create.id,
    bodyId: body.id,
    authorId: responder.user.id,
    addressSource: 'user',
    severity: 5,
    notes,
    status: 'in_response',
    createdAt: '2024-05-01T10:00:00.000Z',
    updatedAt: '2024-05-01T14:00:00.000Z',
    deleted: false,
    version: 5,
  });
  expect(data.actions).toMatchObject([
    { text: 'Pump installed', eventId: create.id, authorId: colleague.user.id },
    { text: 'Road reopened', eventId: create.id, authorId: responder.user.id },
  ]);
});

test('the list pages by id without deleted events, which stay readable by id', async () => {
  const { responder } = await server.createTeam();
  const { token } = responder;
  const [deleted, ...kept] = Array.from({ length: 7 }, () => buildCreate());
  await server.pushChanges(responder, [deleted!, ...kept, buildDelete(deleted!.id)]);

  const firstPage = (await server.sendRequest('GET', '/events?cursor=&limit=3', { token })).data;
  const lastPage = (
    await server.sendRequest('GET', `/events?cursor=${firstPage.nextCursor}&limit=3`, { token })
  ).data;
  expect(listIds([...firstPage.events, ...lastPage.events])).toEqual(listIds(kept).sort());
  expect(lastPage.nextCursor).toBeNull();
  expect(
    (await server.sendRequest('GET', `/events/${deleted!.id}`, { token })).data.event.deleted,
  ).toBe(true);
});

test('two bodies that use the same event id keep separate events', async () => {
  const [first, second] = [await server.createTeam(), await server.createTeam()];
  const create = buildCreate({ severity: 1 });
  await server.pushChanges(first.admin, [create]);
  await server.pushChanges(second.admin, [create, buildUpdate(create.id, { severity: 5 })]);
  expect(await server.listEvents(first.body.id)).toMatchObject([{ severity: 1 }]);
  expect(await server.listEvents(second.body.id)).toMatchObject([{ severity: 5 }]);
});

test.each([
  ['an unknown id', `/events/${randomUUID()}`, 'event_not_found'],
  ['a malformed id', '/events/7', 'event_not_found'],
  ['a limit above 1,000', '/events?limit=1001', 'invalid_request'],
  ['a malformed cursor', '/events?cursor=7', 'invalid_request'],
])('%s is refused', async (_name, path, expectedCode) => {
  const { token } = (await server.createTeam()).responder;
  expect((await server.sendRequest('GET', path, { token })).code).toBe(expectedCode);
});
