import { readFile } from 'node:fs/promises';
import { expectEventRows, seedEvents } from './support/eventList';
import {
  expect,
  getButton,
  openTab,
  pressDialogButton,
  setControls,
  test,
} from './support/fixtures';

async function shareExport(page, formatName, buttonName = 'Share') {
  await page.getByRole('radio', { name: formatName }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressDialogButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('an administrator exports the period of Summary in every format while offline', async ({
  openDevice,
  server,
  team,
}) => {
  await seedEvents(server, team);
  const page = await openDevice({ session: team.admin });
  await openTab(page, 'Events');
  await page.getByRole('searchbox').fill('rescue power');
  await expectEventRows(page, ['Clemenceau']);
  await setControls(page, { isAirplaneMode: true });
  await openTab(page, 'Summary');
  await page.getByRole('radio', { name: '7 days' }).click();
  await getButton(page, 'Export').click();
  await expect(page.getByRole('dialog')).toContainText(/4 events · 1 action\s*Last 7 days/);

  expect(await shareExport(page, 'Situation report')).toMatch(/Covers: Last 7 days.*EVENTS: 4\n/s);
  const eventsCsv = await shareExport(page, 'Events (CSV)');
  expect(eventsCsv.trimEnd().split('\r\n')).toHaveLength(5);
  expect(eventsCsv).not.toContain('Trápani');
  expect(await shareExport(page, 'Actions (CSV)')).toContain('"Power cut off","Rescue 4"');
  expect(JSON.parse(await shareExport(page, 'GeoJSON')).features).toHaveLength(4);
});

test('the list exports its search results in the language of the user', async ({
  openDevice,
  server,
  team,
}) => {
  await seedEvents(server, team);
  const page = await openDevice({ session: team.admin, preferences: { language: 'pt-BR' } });
  await openTab(page, 'Eventos');
  await page.getByRole('searchbox').fill('familias');
  await expectEventRows(page, ['São João']);
  await getButton(page, 'Exportar').click();
  await expect(page.getByRole('dialog')).toContainText('Busca “familias”');

  const [header, ...rows] = (await shareExport(page, 'Eventos (CSV)', 'Compartilhar'))
    .trimEnd()
    .split('\r\n');

  expect(header).toMatch(/^\ufeff"Referência";"Tipo de evento";/);
  expect(rows).toHaveLength(1);
  expect(rows[0]).toMatch(/"Rua São João, 12";"-34,\d+";"-56,\d+";.*"'- 3 famílias\nNeed insulin"/);
});

test('a responder is offered no export', async ({ openDevice, server, team }) => {
  await seedEvents(server, team);
  const page = await openDevice({ session: team.responder });
  for (const [tabName, role] of [
    ['Events', 'checkbox'],
    ['Summary', 'button'],
  ] as const) {
    await openTab(page, tabName);
    await expect(page.getByRole(role, { name: '3 Open' })).toBeVisible();
    await expect(getButton(page, 'Export')).toBeHidden();
  }
});
