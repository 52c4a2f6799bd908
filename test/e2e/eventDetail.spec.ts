import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getEventReference } from '@reliefmark/domain';
import { buildAction, buildCreate, buildUpdate } from '../support/changeBuilders';
import {
  getTextField,
  getVisibleText,
  openEventDetail,
  saveEvent,
  tapSaveRepeatedly,
} from './support/eventForm';
import {
  expect,
  expectNoAxeViolations,
  getButton,
  pressDialogButton,
  test,
} from './support/fixtures';

function getHistoryEntries(page: Page) {
  return page.getByTestId('history-entry');
}

test('acceptance 9: an action appears once in the timeline and puts the event in response', async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.colleague, [buildCreate()]);
  const page = await openDevice({ session: team.responder });
  await openEventDetail(page);
  await expect(getVisibleText(page, 'Open')).toBeVisible();

  await getButton(page, 'Add action').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getTextField(page, 'Action taken').fill('x'.repeat(501));
  await expect(getVisibleText(page, '501/500')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
  await getTextField(page, 'Action taken').fill('Pump started');
  await getButton(page, 'Power cut off').click();
  await tapSaveRepeatedly(page);

  await expect(getHistoryEntries(page)).toHaveText([
    /^Pump started\. Power cut off\.Boat team 2/,
    /^Event recordedRescue 4/,
  ]);
  await expect(getVisibleText(page, 'In response')).toBeVisible();
  await expect
    .poll(() => server.listEvents(team.body.id))
    .toMatchObject([{ status: 'in_response', version: 2 }]);
});

test('an action takes a past time but no future one, and its draft survives a restart', async ({
  openDevice,
  server,
  team,
}) => {
  const create = buildCreate({}, new Date(Date.now() - 3 * 60 * 60_000).toISOString());
  await server.pushChanges(team.colleague, [create, buildAction(create.id, 'Boat launched')]);
  const page = await openDevice({ session: team.responder });
  await openEventDetail(page);
  await getButton(page, 'Add action').click();
  await getButton(page, 'Team on site').click();
  await page.getByLabel('Time', { exact: true }).fill('2099-01-01T10:00');
  await expect(page.getByRole('alert')).toContainText('not in the future');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await page.getByRole('radio', { name: '1 h ago' }).click();
  await expect(getVisibleText(page, 'Draft saved')).toBeVisible();

  await page.reload();
  await openEventDetail(page);
  await getButton(page, 'Add action').click();
  await expect(getVisibleText(page, 'Draft restored')).toBeVisible();
  await saveEvent(page);

  await expect(getHistoryEntries(page)).toHaveText([
    /^Boat launched/,
    /^Team on site.* · logged /,
    /^Event recorded/,
  ]);
});

test('a responder closes an event and adds a marked action, and only an administrator reopens it', async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.colleague, [buildCreate()]);
  const page = await openDevice({ session: team.responder });
  await openEventDetail(page);
  await getButton(page, 'Change status').click();
  await getButton(page, /^Closed/).click();
  await getButton(page, 'Add action').click();
  await getButton(page, 'Damage assessed').click();
  await saveEvent(page);
  await expect(getHistoryEntries(page)).toHaveText([
    /Added after closing/,
    /^Status changed from Open to Closed/,
    /^Event recorded/,
  ]);
  await getButton(page, 'Change status').click();
  await expect(page.getByText('Only an administrator can reopen it.')).toBeVisible();
  await expect(getButton(page, /^Reopen/)).toBeHidden();
  await pressDialogButton(page, 'Close');

  const adminPage = await openDevice({ session: team.admin });
  await openEventDetail(adminPage);
  await expect(getHistoryEntries(adminPage)).toHaveCount(3);
  await expect(getButton(adminPage, 'Delete')).toBeVisible();
  await getButton(adminPage, 'Change status').click();
  await getButton(adminPage, /^Reopen/).click();
  await expect(getVisibleText(page, 'Status changed from Closed to Open')).toBeVisible();
});

test('the second tap of a double tap on Change status does not close the event', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    preparePage: blankPage => blankPage.clock.install(),
  });
  await server.pushChanges(team.colleague, [buildCreate()]);
  await openEventDetail(page);
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Change status').click();
  await getButton(page, /^Closed/).click({ force: true });
  await page.clock.resume();
  await getButton(page, /^In response/).click();

  await expect(getHistoryEntries(page)).toHaveText([
    /^Status changed from Open to In response/,
    /^Event recorded/,
  ]);
});

test('a history of 3,000 entries draws only those near the screen, and the event is shared as text', async ({
  openDevice,
  server,
  team,
}) => {
  const create = buildCreate({ notes: 'One resident needs insulin.' });
  const actions = Array.from({ length: 3000 }, (_, index) =>
    buildAction(create.id, `Trip ${index + 1}`),
  );
  await server.pushChanges(team.colleague, [create, ...actions]);
  const page = await openDevice({ session: team.responder });
  await openEventDetail(page);
  await expect(getVisibleText(page, 'Trip 3000')).toBeVisible();
  expect(await getHistoryEntries(page).count()).toBeLessThan(100);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toContain(`Event ${getEventReference(create.id)} · Flood`);
  expect(text).toContain('Notes: One resident needs insulin.');
  expect(text).toMatch(/Rescue 4: Trip 2991\nand 2,990 earlier actions$/);
});

for (const theme of ['light', 'dark'] as const) {
  test(`Event Detail, the status sheet and Add action are accessible in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    const create = buildCreate({ notes: 'Water 1.2 m high.' });
    await server.pushChanges(team.responder, [
      create,
      buildUpdate(create.id, { severity: 5 }),
      buildAction(create.id, 'Boat launched'),
    ]);
    const page = await openDevice({ session: team.responder, preferences: { theme } });
    await openEventDetail(page);
    await expect(getHistoryEntries(page)).toHaveCount(3);
    await expectNoAxeViolations(page);
    await getButton(page, 'Change status').click();
    await expectNoAxeViolations(page);
    await pressDialogButton(page, 'Close');
    await getButton(page, 'Add action').click();
    await expect(getTextField(page, 'Action taken')).toBeVisible();
    await expectNoAxeViolations(page);
  });
}
