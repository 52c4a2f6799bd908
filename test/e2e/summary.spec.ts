import { buildAction } from '../support/changeBuilders';
import { expectEventRows, getMiddayTimeZone, seedEvents } from './support/eventList';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  openTab,
  setControls,
  test,
} from './support/fixtures';

test('each figure opens exactly the events that it counted, whatever the list showed before', async ({
  openDevice,
  server,
  team,
}) => {
  await seedEvents(server, team);
  const page = await openDevice({ session: team.responder, timezoneId: getMiddayTimeZone() });
  await openTab(page, 'Events');
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await page.getByRole('searchbox').fill('helicopter');

  async function expectFigure(name, expectedRows) {
    await getButton(page, name).click();
    await expectEventRows(page, expectedRows);
    await expect(page.getByText(`${expectedRows.length} of 5 events`)).toBeVisible();
    await expect(getButton(page, /^Remove filter/).first()).toBeVisible();
    await openTab(page, 'Summary');
  }

  await openTab(page, 'Summary');
  await expectFigure('3 Open', ['Atahona', 'Bolocua', 'São João']);
  await expectFigure('22 Homeless', ['Bolocua', 'Clemenceau', 'São João']);
  await expectFigure('At closed events 9', ['Trápani']);
  await expectFigure('1 severe event has no action yet It has waited 3 hours.', ['Bolocua']);
  await expectFigure('Flood 3', ['Atahona', 'Clemenceau', 'São João']);
  await expectFigure('Critical 2', ['Bolocua', 'Trápani']);
  await expectFigure(/: 2$/, ['Atahona', 'Bolocua']);
  await getButton(page, 'Earlier days').click();
  await expect(getButton(page, 'Earlier days')).toBeDisabled();
  await expectFigure(/: 1$/, ['Trápani']);

  await page.getByRole('radio', { name: '24 hours' }).click();
  await expectFigure('Flood 1', ['Atahona']);
});

test('the figures follow a colleague’s work, and say when they may be out of date', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Summary');
  await expect(page.getByText('Nothing to summarise yet')).toBeVisible();

  const { bolocua } = await seedEvents(server, team);
  await expect(page.getByText('1 severe event has no action yet')).toBeVisible();
  await server.pushChanges(team.colleague, [buildAction(bolocua.id, 'Engine on site')]);
  await expect(page.getByText('No severe event is waiting for a first action')).toBeVisible();
  await expect(page.getByText(/^Last sync .*\d\d:\d\d$/)).toBeVisible();

  await setControls(page, { isAirplaneMode: true });
  await page.reload();
  await openTab(page, 'Summary');
  await expect(page.getByText('These figures may be out of date')).toBeVisible();
  await expect(getButton(page, '2 In response')).toBeVisible();
});

for (const theme of ['light', 'dark'] as const) {
  test(`Summary and the export sheet are accessible in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    await seedEvents(server, team);
    const page = await openDevice({ session: team.admin, preferences: { theme } });
    await expectSynced(page);
    await openTab(page, 'Summary');
    await expect(getButton(page, '3 Open')).toBeVisible();
    await expectNoAxeViolations(page);
    await getButton(page, 'Export').click();
    await expectNoAxeViolations(page);
  });
}
