import type { Page } from '@playwright/test';
import { buildCreate, buildDelete, buildUpdate } from '../support/changeBuilders';
import {
  getSeverityOption,
  getTextField,
  getVisibleText,
  openEventDetail,
  saveEvent,
  waitForServerEvent,
} from './support/eventForm';
import {
  expect,
  getButton,
  openTab,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';
import { countRenderedEvents } from './support/map';

async function editNotes(page: Page, notes: string) {
  await openEventDetail(page);
  await getButton(page, 'Edit').click();
  await getTextField(page, 'Notes').fill(notes);
}

test('acceptance 10: offline edits of different fields are both kept, and a value that lost stays in the history', async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.admin, [buildCreate()]);
  const firstPage = await openDevice({ session: team.responder });
  const secondPage = await openDevice({ session: team.colleague });
  const pages = [firstPage, secondPage];
  for (const page of pages) {
    await openEventDetail(page);
    await setControls(page, { isAirplaneMode: true });
    await getButton(page, 'Edit').click();
  }

  await getSeverityOption(firstPage, 5).click();
  await getTextField(firstPage, 'Homeless people').fill('9');
  await saveEvent(firstPage);
  await getTextField(secondPage, 'Notes').fill('Roof unsafe');
  await getTextField(secondPage, 'Homeless people').fill('14');
  await saveEvent(secondPage);
  for (const page of pages) await setControls(page, { isAirplaneMode: false });

  for (const page of pages) {
    for (const text of [
      '5 · Critical',
      'Roof unsafe',
      '14',
      'Homeless people changed from 4 to 9',
      'Replaced by Rescue 4, who had not seen this',
    ]) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
  }
  expect(await waitForServerEvent(server, team)).toMatchObject({
    severity: 5,
    notes: 'Roof unsafe',
    homelessCount: 14,
  });
});

test('acceptance 12: an event that its author deletes leaves the map and the list on both devices', async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.responder, [buildCreate()]);
  const authorPage = await openDevice({ session: team.responder });
  const colleaguePage = await openDevice({ session: team.colleague });
  for (const page of [authorPage, colleaguePage]) {
    await expect.poll(() => countRenderedEvents(page)).toBe(1);
    await openEventDetail(page);
  }
  await expect(getButton(colleaguePage, 'Delete')).toBeHidden();

  await getButton(authorPage, 'Delete').click();
  await pressDialogButton(authorPage, 'Cancel');
  await getButton(authorPage, 'Delete').click();
  await pressDialogButton(authorPage, 'Delete');

  await expect(getVisibleText(colleaguePage, 'This event is no longer here')).toBeVisible();
  await getButton(colleaguePage, 'See the current events').click();
  for (const page of [authorPage, colleaguePage]) {
    await expect(getVisibleText(page, 'No events yet – tap +Add on the map')).toBeVisible();
    await openTab(page, 'Map');
    await expect.poll(() => countRenderedEvents(page)).toBe(0);
  }
  expect(await server.listEvents(team.body.id)).toEqual([]);
});

test("an edit and its restored draft keep a colleague's changes that arrive meanwhile", async ({
  openDevice,
  server,
  team,
}) => {
  const create = buildCreate();
  await server.pushChanges(team.colleague, [create]);
  const page = await openDevice({ session: team.responder });
  await editNotes(page, 'Roof unsafe');
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();
  await server.pushChanges(team.colleague, [buildUpdate(create.id, { severity: 5 })]);
  await expect(getVisibleText(page, 'Rescue 4 has just changed this event')).toBeVisible();

  await page.reload();
  await openEventDetail(page);
  await getButton(page, 'Edit').click();
  await expect(getTextField(page, 'Notes')).toHaveValue('Roof unsafe');
  await expect(getSeverityOption(page, 5)).toBeChecked();
  await server.pushChanges(team.admin, [buildUpdate(create.id, { homelessCount: 30 })]);
  await expect(getVisibleText(page, 'Duty officer has just changed this event')).toBeVisible();
  await saveEvent(page);

  await expect
    .poll(() => server.listEvents(team.body.id))
    .toMatchObject([{ notes: 'Roof unsafe', severity: 5, homelessCount: 30 }]);
});

test('an edit of an event that a colleague deletes meanwhile can be saved as a new event', async ({
  openDevice,
  server,
  team,
}) => {
  const create = buildCreate();
  await server.pushChanges(team.colleague, [create]);
  const page = await openDevice({ session: team.responder });
  await editNotes(page, 'Still flooded');

  await server.pushChanges(team.colleague, [buildDelete(create.id)]);
  await expect(getVisibleText(page, 'This event has just been deleted')).toBeVisible();
  await getButton(page, 'Save as new event').click();

  expect(await waitForServerEvent(server, team)).toMatchObject({
    authorId: team.responder.user.id,
    notes: 'Still flooded',
    address: 'Pedro Trápani 4120',
  });
});
