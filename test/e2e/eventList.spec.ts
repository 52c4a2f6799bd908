import { getEventReference } from '@reliefmark/domain';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';
import { buildAction, buildCreate, buildDelete } from '../support/changeBuilders';
import { expectEventRows, getEventRows, getPastTimestamp, seedEvents } from './support/eventList';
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

const EMPTY_MESSAGE = 'No events yet – tap +Add on the map';
const NEWEST_FIRST = ['Atahona', 'Bolocua', 'Clemenceau', 'São João', 'Trápani'];

function buildNumberedEvents(length) {
  return Array.from({ length }, (_value, index) =>
    buildCreate({ address: `Millán ${index + 1}` }, getPastTimestamp((index + 1) / 60)),
  );
}

test('the list starts empty and follows what colleagues add, change and delete', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Events');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expectNoAxeViolations(page);

  const create = buildCreate({ homelessCount: 6 });
  await server.pushChanges(team.colleague, [create]);
  await expectEventRows(page, ['Open · 6 homeless']);
  await server.pushChanges(team.colleague, [buildAction(create.id, 'Boat sent')]);
  await expectEventRows(page, ['In response · 6 homeless']);
  await expect(page.getByRole('checkbox', { name: '1 In response' })).toBeVisible();

  await server.pushChanges(team.colleague, [buildDelete(create.id)]);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('search works offline, keeps its focus, and a result opens the event', async ({
  openDevice,
  server,
  team,
}) => {
  const { bolocua } = await seedEvents(server, team);
  const page = await openDevice({ session: team.responder, viewport: { width: 320, height: 568 } });
  await expectSynced(page);
  await setControls(page, { isAirplaneMode: true });
  await openTab(page, 'Events');
  const searchField = page.getByRole('searchbox');

  await searchField.click();
  await page.keyboard.type('SAO insuln');
  await expectEventRows(page, ['Need insulin']);
  await expect(page.getByText('1 of 5 events · Showing results for “insulin”')).toBeVisible();
  await page.keyboard.type(' helicopter');
  await expect(page.getByText('No events match')).toBeVisible();
  await expect(searchField).toBeFocused();

  await searchField.fill('boat team 2');
  await expectEventRows(page, ['Atahona']);
  const reference = getEventReference(bolocua.id);
  await searchField.fill(reference.replace('-', '').replaceAll('0', 'o').replaceAll('1', 'l'));
  await expectEventRows(page, ['Bolocua']);
  await getEventRows(page).click();
  await expect(page.getByRole('heading', { name: reference })).toBeVisible();
});

test('filters combine, and each can be removed', async ({ openDevice, server, team }) => {
  await seedEvents(server, team);
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Events');
  await expectEventRows(page, NEWEST_FIRST);

  await getButton(page, 'Type').click();
  await page.getByRole('checkbox', { name: 'Flood' }).click();
  await page.getByRole('checkbox', { name: 'Storm' }).click();
  await pressDialogButton(page, 'Show 4 events');
  await getButton(page, 'Period').click();
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await expectEventRows(page, ['Atahona', 'Clemenceau', 'São João']);
  await page.getByRole('checkbox', { name: '2 Open' }).click();
  await expectEventRows(page, ['Atahona', 'São João']);
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expectEventRows(page, ['Atahona']);

  await getButton(page, 'Severity').click();
  await page.getByRole('checkbox', { name: '3 · Serious' }).click();
  await pressDialogButton(page, 'Show 0 events');
  await getButton(page, 'Remove filter: Recorded by me').click();
  await expectEventRows(page, ['São João']);
  await getButton(page, 'Clear all').click();
  await expectEventRows(page, NEWEST_FIRST);
});

test('the list sorts by severity, and by distance from where the user is', async ({
  openDevice,
  server,
  team,
}) => {
  await seedEvents(server, team);
  const page = await openDevice({ session: team.responder });
  await openTab(page, 'Events');

  await getButton(page, 'Newest first').click();
  await page.getByRole('radio', { name: 'Most severe first' }).click();
  await expectEventRows(page, ['Bolocua', 'Trápani', 'Clemenceau', 'São João', 'Atahona']);
  await getButton(page, 'Most severe first').click();
  await page.getByRole('radio', { name: 'Nearest first' }).click();
  await expectEventRows(page, ['300 m', '1 km', '2 km', '3 km', '4 km']);

  await setControls(page, { position: { ...DEMO_TOWN_CENTER, lat: DEMO_TOWN_CENTER.lat + 0.05 } });
  await expectEventRows(page, ['Trápani', 'Atahona', 'São João', 'Bolocua', 'Clemenceau']);
  await setControls(page, { locationPermission: 'denied' });
  await expect(page.getByText('Your position is not known')).toBeVisible();
});

test('a long list scrolls its header away, holds its rows still, and reaches its end', async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.colleague, buildNumberedEvents(450));
  const page = await openDevice({ session: team.responder });
  await expectSynced(page);
  await openTab(page, 'Events');
  const list = page.getByTestId('event-list');
  const getAddress = houseNumber => list.getByText(`Millán ${houseNumber}`, { exact: true });
  await expect(getAddress(1)).toBeVisible();

  await list.evaluate(element => (element.scrollTop = 2000));
  await expect(getAddress(24)).toBeInViewport();
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  expect(await getEventRows(page).count()).toBeLessThan(40);
  const expectedBox = await getAddress(24).boundingBox();
  await server.pushChanges(team.colleague, [buildCreate(), buildCreate()]);
  await expect(page.getByRole('checkbox', { name: '452 Open' })).toBeAttached();
  await expect
    .poll(async () => (await getAddress(24).boundingBox()).y)
    .toBeCloseTo(expectedBox.y, -1);

  await expect(async () => {
    await list.evaluate(element => (element.scrollTop = element.scrollHeight));
    await expect(getAddress(450)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await openTab(page, 'Summary');
  await getButton(page, '452 Open').click();
  await expect(page.getByText('452 of 452 events')).toBeInViewport();
  await expect(getAddress(1)).toBeInViewport();
});

test('a first download shows its progress instead of the empty state', async ({
  openDevice,
  server,
  team,
}) => {
  await server.pushChanges(team.colleague, buildNumberedEvents(4));
  const heldRoutes = [];
  const page = await openDevice({
    session: team.responder,
    controls: { isAirplaneMode: true },
    preparePage: newPage => newPage.route('**/sync/pull*', route => void heldRoutes.push(route)),
  });
  async function releasePull(limit) {
    await expect.poll(() => heldRoutes.length).toBe(1);
    const route = heldRoutes.pop();
    const url = new URL(route.request().url());
    url.searchParams.set('limit', limit);
    await route.continue({ url: url.href });
  }
  await openTab(page, 'Events');
  await expect(page.getByText('Your organisation’s events are not downloaded yet')).toBeVisible();

  await setControls(page, { isAirplaneMode: false });
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeHidden();
  await releasePull(2);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '50');
  await expect(getEventRows(page)).toHaveCount(2);
  await releasePull(10);
  await expect(getEventRows(page)).toHaveCount(4);
  await expect(page.getByRole('progressbar')).toBeHidden();
});

for (const theme of ['light', 'dark'] as const) {
  test(`the list and its sheets are accessible in the ${theme} theme`, async ({
    openDevice,
    server,
    team,
  }) => {
    await seedEvents(server, team);
    const page = await openDevice({ session: team.admin, preferences: { theme } });
    await openTab(page, 'Events');
    await expectEventRows(page, NEWEST_FIRST);
    await expectNoAxeViolations(page);

    await getButton(page, 'Newest first').click();
    await expectNoAxeViolations(page);
    await pressDialogButton(page, 'Close');
    await getButton(page, 'Status').click();
    await page.getByRole('checkbox', { name: 'Open', exact: true }).click();
    await expectNoAxeViolations(page);
    await pressDialogButton(page, 'Show 3 events');
    await page.getByRole('searchbox').fill('insulin');
    await expectNoAxeViolations(page);
  });
}
