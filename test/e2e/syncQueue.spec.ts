import type { Page } from '@playwright/test';
import { buildCreate, buildUpdate } from '../support/changeBuilders';
import {
  fillRequiredFields,
  getSeverityOption,
  getVisibleText,
  saveEvent,
} from './support/eventForm';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  getControls,
  getSyncBadge,
  openTab,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';
import { signInWithCode } from './support/signIn';

async function recordEvent(page: Page) {
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await saveEvent(page);
}

/** Makes the real server reject the next event, as it would one from an app with looser rules. */
async function recordRejectedEvent(page: Page) {
  await page.route(
    '**/sync/push',
    route =>
      route.continue({
        postData: route.request().postData()!.replace('"severity":3', '"severity":9'),
      }),
    { times: 1 },
  );
  await recordEvent(page);
  await expect(getSyncBadge(page)).toHaveAccessibleName('1 failed');
  await getSyncBadge(page).click();
  await expect(page.getByText('The server did not accept these details.')).toBeVisible();
}

test('a server failure shows the attempt and the next try, and "Sync now" sends the item', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { serverFailure: 'unavailable' },
  });
  await recordEvent(page);
  await getSyncBadge(page).click();
  await expect(page.getByText('New event · Flood')).toBeVisible();
  await expect(getVisibleText(page, '−34.85100, −56.19640')).toBeVisible();
  await expect(page.getByText(/\d attempts? · next try \d\d:\d\d/)).toBeVisible();
  await expect(page.getByText('The server had a problem.')).toBeVisible();

  await setControls(page, { serverFailure: 'none' });
  await getButton(page, 'Sync now').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await server.listEvents(team.body.id)).toHaveLength(1);
  await expectNoAxeViolations(page);
});

test('a first download is shown before its first page arrives', async ({ openDevice, team }) => {
  const page = await openDevice({
    session: team.responder,
    controls: { serverFailure: 'no_response' },
  });
  await getSyncBadge(page).click();
  const progressBar = page.getByRole('progressbar', { name: /^Downloading/ });
  await expect(progressBar).toBeVisible();

  await setControls(page, { serverFailure: 'none' });
  await expect(progressBar).toBeHidden();
  await expect(page.getByText('Never')).toBeHidden();
});

test('with a revoked token the queue offers sign-in instead of "Sync now"', async ({
  openDevice,
  server,
  team,
}) => {
  await server.sendRequest('POST', '/auth/sign-out', { token: team.responder.token });
  const page = await openDevice({ session: team.responder });
  await getSyncBadge(page).click();
  await expect(page.getByRole('heading', { name: 'Sync queue' })).toBeVisible();
  await expect(getButton(page, /^Sign in again to sync/)).toBeVisible();
  await expect(getButton(page, 'Sync now')).toBeHidden();
});

test('a rejected event notifies, and reaches the server once it is edited', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await recordRejectedEvent(page);
  expect((await getControls(page)).notifications).toMatchObject([
    { target: { screen: 'SyncQueue' } },
  ]);
  await expectNoAxeViolations(page);

  await getButton(page, 'Edit').click();
  await getSeverityOption(page, 5).click();
  await saveEvent(page);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await server.listEvents(team.body.id)).toMatchObject([{ severity: 5 }]);
});

test('a rejected event is discarded only after a confirmation', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder, preferences: { theme: 'dark' } });
  await recordRejectedEvent(page);
  await getButton(page, 'Discard').click();
  await pressDialogButton(page, 'Cancel');
  await expect(page.getByText('New event · Flood')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, 'Discard').click();
  await pressDialogButton(page, 'Discard');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await server.listEvents(team.body.id)).toEqual([]);
});

test('a reopen by a demoted admin fails with the reason, and Retry works after a promotion', async ({
  openDevice,
  server,
  team,
}) => {
  const setRole = (role: 'body_admin' | 'responder') =>
    server.services.team.updateMember(team.admin, team.responder.user.id, { role });
  const create = buildCreate({ type: 'storm' });
  await server.pushChanges(team.colleague, [create, buildUpdate(create.id, { status: 'closed' })]);
  await setRole('body_admin');
  const page = await openDevice({ session: team.responder });
  await expect(page.getByRole('tab', { name: 'Team' })).toBeVisible();
  await setControls(page, { isAirplaneMode: true });
  await setRole('responder');

  await openTab(page, 'Events');
  await getButton(page, /^Storm/).click();
  await getButton(page, /^(Reopen|Change status)$/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Reopen/ })
    .click();
  await getButton(page, 'Back').click();
  await setControls(page, { isAirplaneMode: false });
  await expect(getSyncBadge(page)).toHaveCSS('background-color', 'rgb(220, 38, 38)');
  await getSyncBadge(page).click();
  await expect(page.getByText('Reopen · Storm')).toBeVisible();
  await expect(page.getByText('Only an administrator can reopen an event.')).toBeVisible();

  await setRole('body_admin');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await server.listEvents(team.body.id)).toMatchObject([{ status: 'open' }]);
});

test('signing out with unsent work needs two confirmations, and the work is sent at the next sign-in', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder, controls: { isAirplaneMode: true } });
  await recordEvent(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 item is not synced yet')).toBeVisible();
  await pressDialogButton(page, 'Sign out');
  await pressDialogButton(page, 'Sign out anyway');
  await expect(page.getByLabel('Work email')).toBeVisible();

  await setControls(page, { isAirplaneMode: false });
  expect(await server.listEvents(team.body.id)).toEqual([]);
  await signInWithCode(page, server, team.responder.user.email);
  await expect.poll(() => server.listEvents(team.body.id)).toHaveLength(1);
});

test('a full disk at the first start shows what to do, and Retry opens the map', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder, controls: { isDiskFull: true } });
  await expect(page.getByText('This phone’s storage is full')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectNoAxeViolations(page);

  await setControls(page, { isDiskFull: false });
  await getButton(page, 'Retry').click();
  await expectSynced(page);
});
