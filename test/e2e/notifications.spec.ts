import type { Page } from '@playwright/test';
import { buildCreate } from '../support/changeBuilders';
import {
  expect,
  expectSynced,
  getButton,
  getControls,
  openTab,
  sendCommand,
  setControls,
  test,
} from './support/fixtures';

function pollTitles(page: Page) {
  return expect.poll(async () => (await getControls(page)).notifications.map(({ title }) => title));
}

test("a colleague's new event notifies, a first download does not, and a press opens it", async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.colleague, [buildCreate(), buildCreate()]);
  const page = await openDevice({ session: team.responder });
  await expectSynced(page);

  await server.pushChanges(team.colleague, [
    buildCreate({ type: 'fire', severity: 5, notes: 'Gas leak' }),
  ]);
  await pollTitles(page).toEqual(['New event: Fire · Critical']);
  const [{ target }] = (await getControls(page)).notifications;
  await sendCommand(page, { type: 'notification_press', target });
  await expect(page.getByText('Gas leak').first()).toBeVisible();
});

test('a background wake-up pulls a backlog and raises one notification', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder, controls: { isInBackground: true } });
  await expectSynced(page);
  await server.pushChanges(
    team.colleague,
    Array.from({ length: 40 }, () => buildCreate()),
  );
  await sendCommand(page, { type: 'background_wake' });
  await pollTitles(page).toEqual(['40 events are new or updated']);
});

test('"Severe events only" leaves out the others', async ({ openDevice, server, team }) => {
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Settings');
  await expectSynced(page);
  await setControls(page, { hasNotificationPermission: false });
  await getButton(page, /^Notifications/).click();
  await getButton(page, /^Notifications are off/).click();
  await page.getByRole('switch', { name: /^Severe events only/ }).check();

  await server.pushChanges(team.colleague, [
    buildCreate({ severity: 3 }),
    buildCreate({ type: 'storm', severity: 4 }),
  ]);
  await pollTitles(page).toEqual(['New event: Storm · Severe']);
});
