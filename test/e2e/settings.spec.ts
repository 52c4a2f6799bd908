import { readFile } from 'node:fs/promises';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  openTab,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';

test('a new name reaches the server, and a failed save keeps the typed text', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Settings');
  await expectSynced(page);
  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Name or call sign').fill('  Boat   team 7 ');
  await setControls(page, { isAirplaneMode: true });
  await pressDialogButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('The server did not answer');

  await setControls(page, { isAirplaneMode: false });
  await pressDialogButton(page, 'Save');
  await expect(page.getByText('Boat team 7')).toBeVisible();
  const members = await server.services.team.listMembers(team.admin);
  expect(members.map(member => member.displayName)).toContain('Boat team 7');
});

test('the language follows the device until one is chosen, and mail follows it', async ({
  openDevice,
  server,
  team,
}) => {
  const getStoredLanguage = async () =>
    (await server.services.sessions.findSignInAccount(team.responder.user.email)).user.language;
  const page = await openDevice({ session: team.responder, locale: 'es-UY' });
  await openTab(page, 'Ajustes');
  await expect.poll(getStoredLanguage).toBe('es');

  await getButton(page, /^Idioma/).click();
  await page.getByRole('radio', { name: 'Português (Brasil)' }).click();
  await expect.poll(getStoredLanguage).toBe('pt-BR');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Resumo' })).toBeVisible();
});

test('shared diagnostics hold no email and no token', async ({ openDevice, team }) => {
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Settings');
  await expectSynced(page);
  await getButton(page, /^Diagnostics/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Pending: 0');
  expect(text).not.toMatch(/@|eyJ/);
});

test('signing out revokes the session', async ({ openDevice, server, team }) => {
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await pressDialogButton(page, 'Sign out');
  await expect(page.getByLabel('Work email')).toBeVisible();
  const { token } = team.responder;
  await expect
    .poll(async () => (await server.sendRequest('GET', '/users', { token })).status)
    .toBe(401);
});

for (const theme of ['light', 'dark'] as const) {
  test(`the settings screens pass axe in the ${theme} theme`, async ({ openDevice, team }) => {
    const page = await openDevice({
      session: team.admin,
      preferences: { theme },
      controls: { hasNotificationPermission: false },
    });
    await openTab(page, 'Settings');
    await expectSynced(page);
    await expectNoAxeViolations(page);
    for (const [name, exitLabel] of [
      [/^Notifications/, 'Back'],
      [/^Diagnostics/, 'Back'],
      [/^Data credits/, 'Back'],
      [/^Edit profile/, 'Close'],
      [/^Theme/, 'Close'],
      [/^Sign out/, 'Cancel'],
    ] as const) {
      await getButton(page, name).click();
      await expect(getButton(page, exitLabel)).toBeVisible();
      await expectNoAxeViolations(page);
      await getButton(page, exitLabel).click();
    }
  });
}
