import type { Page } from '@playwright/test';
import { type Coordinates, getBoundsCenter, getDistanceM } from '@reliefmark/domain';
import { DEMO_TOWN_CENTER } from '../../dev/demoTown/center';
import { buildCreate } from '../support/changeBuilders';
import { fillRequiredFields, saveEvent, waitForServerEvent } from './support/eventForm';
import {
  expect,
  expectNoAxeViolations,
  expectSynced,
  getButton,
  openTab,
  setControls,
  test,
} from './support/fixtures';
import {
  clearViewedTiles,
  countRenderedEvents,
  dragMap,
  getMap,
  getMapCenter,
  getMapZoom,
  hasRenderedStreets,
  listRenderedFeatures,
  listRenderedPins,
  panMapTo,
  tapPin,
  waitForMapIdle,
} from './support/map';

async function expectMapCenter(page: Page, center: Coordinates, toleranceM = 1) {
  await expect
    .poll(async () => getDistanceM(await getMapCenter(page), center))
    .toBeLessThan(toleranceM);
}

test('acceptance 4: a new responder sees the map on their position, no pins and an empty list', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await expectSynced(page);

  await expectMapCenter(page, DEMO_TOWN_CENTER);
  await expect.poll(() => hasRenderedStreets(page)).toBe(true);
  await expect.poll(() => listRenderedFeatures(page, 'device-dot')).toHaveLength(1);
  await expect.poll(() => listRenderedFeatures(page, 'accuracy-fill')).not.toHaveLength(0);
  expect(await countRenderedEvents(page)).toBe(0);
  await openTab(page, 'Events');
  await expect(page.getByText('No events yet – tap +Add on the map')).toBeVisible();
});

test('the map follows the device until it is dragged, and again after recentring', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await expectMapCenter(page, DEMO_TOWN_CENTER);
  const secondPosition = { lat: -34.852, lng: -56.197 };
  await setControls(page, { position: secondPosition });
  await expectMapCenter(page, secondPosition);

  await dragMap(page, 60, 0);
  const draggedCenter = await getMapCenter(page);
  const thirdPosition = { lat: draggedCenter.lat + 0.003, lng: draggedCenter.lng };
  await setControls(page, { position: thirdPosition });
  await expect
    .poll(async () => (await listRenderedFeatures(page, 'device-dot'))[0]?.y ?? NaN)
    .toBeLessThan(300);
  await waitForMapIdle(page);
  expect(await getMapCenter(page)).toEqual(draggedCenter);

  await getButton(page, 'Centre on my position').click();
  await expectMapCenter(page, thirdPosition);
  await getButton(page, 'Zoom in').click();
  await expect.poll(() => getMapZoom(page)).toBeCloseTo(16);
});

test('with location denied the map shows the region and a banner that opens the settings', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({
    session: team.responder,
    controls: { locationPermission: 'denied' },
  });
  const banner = getButton(page, /^Location off – place pins manually/);
  await expect(banner).toBeVisible();
  await expectMapCenter(page, getBoundsCenter(team.body.regionBounds!), 200);

  await banner.click();
  await expect(banner).toBeHidden();
  await expectMapCenter(page, DEMO_TOWN_CENTER);
});

test('a cold start with no location, network or tiles shows the pins on the grid, and +Add works', async ({
  openDevice,
  server,
  team,
}) => {
  const latitudes = [-34.85, -34.852, -34.855];
  await server.pushChanges(
    team.colleague,
    latitudes.map(lat => buildCreate({ lat })),
  );
  const page = await openDevice({ session: team.responder });
  await expectSynced(page);
  await setControls(page, { isAirplaneMode: true, locationPermission: 'disabled' });
  await clearViewedTiles(page);
  await page.reload();

  await expect(page.getByRole('img', { name: /^One grid square is \d+ m wide$/ })).toBeVisible();
  await expect.poll(() => listRenderedFeatures(page, 'grid-line')).not.toHaveLength(0);
  await expect.poll(() => listRenderedPins(page)).toHaveLength(3);
  expect(await hasRenderedStreets(page)).toBe(false);

  await getButton(page, '+Add').click();
  await getButton(page, 'Confirm pin').click();
  await fillRequiredFields(page);
  await saveEvent(page);
  await expect.poll(() => listRenderedPins(page)).toHaveLength(4);
});

test('a long press past the antimeridian starts an event at the wrapped longitude', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await expectMapCenter(page, DEMO_TOWN_CENTER);
  await panMapTo(page, { lat: -16.8, lng: -180 }, 11);

  // 58 pixels west of the middle are 0.02 degrees at this zoom.
  await page.mouse.move(195 - 58, 390);
  await page.mouse.down();
  await expect(getButton(page, 'Save')).toBeVisible();
  await page.mouse.up();
  await fillRequiredFields(page);
  await saveEvent(page);

  expect(await waitForServerEvent(server, team)).toMatchObject({
    lng: expect.closeTo(179.98, 3),
    locationSource: 'manual',
  });
});

test('lifting the finger after a long press does not click the form', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder, hasTouch: true });
  await expectMapCenter(page, DEMO_TOWN_CENTER);
  const clicks = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('click', () => (counter.count += 1), true);
    return counter;
  });

  const session = await page.context().newCDPSession(page);
  const touchPoints = [{ x: 120, y: 400 }];
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(getButton(page, 'Save')).toBeVisible();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await page.getByRole('radio', { name: 'Flood', exact: true }).click();
  expect(await clicks.jsonValue()).toEqual({ count: 1 });
});

test('a stale or poor fix gives no distance to a pin, and a stale one is explained', async ({
  openDevice,
  server,
  team,
}) => {
  const event = buildCreate({ lat: DEMO_TOWN_CENTER.lat + 0.001 });
  await server.pushChanges(team.colleague, [event]);
  const page = await openDevice({ session: team.responder, controls: { fixAgeMs: 1_200_000 } });
  await expect(page.getByText('The grey dot is your last known position.')).toBeVisible();

  const distance = page.getByText('111 m N', { exact: true });
  await tapPin(page, event.entityId);
  await expect(getButton(page, 'View details')).toBeVisible();
  await expect(distance).toBeHidden();
  await setControls(page, { fixAgeMs: 0 });
  await expect(distance).toBeVisible();
  await setControls(page, { accuracyM: 2000 });
  await expect(distance).toBeHidden();
});

test('with no Mapbox token the map says so, and an event is still recorded', async ({
  openDevice,
  server,
  team,
}) => {
  const page = await openDevice({ session: team.responder, controls: { hasMapboxToken: false } });
  await expect(page.getByText('The map is not set up')).toBeVisible();
  await expect(getButton(page, 'All events')).toBeHidden();
  await expectNoAxeViolations(page);

  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await saveEvent(page);
  expect(await waitForServerEvent(server, team)).toMatchObject({
    ...DEMO_TOWN_CENTER,
    locationSource: 'gps',
  });
});

test('after a restart the map offers an unfinished event until it is saved', async ({
  openDevice,
  team,
}) => {
  const page = await openDevice({ session: team.responder });
  await getButton(page, '+Add').click();
  await fillRequiredFields(page);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.reload();

  const banner = getButton(page, /^You have an unfinished event/);
  await banner.click();
  await saveEvent(page);
  await expect.poll(() => listRenderedPins(page)).toHaveLength(1);
  await expect(banner).toBeHidden();
});

test('bounds and distances take the short way across the antimeridian', async ({
  openDevice,
  server,
  team,
}) => {
  const position = { lat: -16.8, lng: 179.99 };
  const eastEvent = buildCreate({ lat: -16.8, lng: -179.99 });
  await server.pushChanges(team.colleague, [buildCreate(position), eastEvent]);
  const page = await openDevice({ session: team.responder, controls: { position } });
  await expectMapCenter(page, position);

  await getButton(page, 'Fit all events').click();
  await expect.poll(() => listRenderedPins(page)).toHaveLength(2);
  await tapPin(page, eastEvent.entityId);
  await expect(page.getByText('2.1 km E', { exact: true })).toBeVisible();
  expect(await getMapZoom(page)).toBeGreaterThan(12);
});

test('the pins and the camera survive a change of theme', async ({ openDevice, server, team }) => {
  await server.pushChanges(team.colleague, [buildCreate()]);
  const page = await openDevice({ session: team.responder });
  await expect.poll(() => listRenderedPins(page)).toHaveLength(1);

  const lightMap = await getMap(page).elementHandle();
  await page.emulateMedia({ colorScheme: 'dark' });
  await lightMap!.waitForElementState('hidden');
  await expect.poll(() => listRenderedPins(page)).toHaveLength(1);
  await expectMapCenter(page, DEMO_TOWN_CENTER);
});
